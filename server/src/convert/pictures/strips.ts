import type { Strip } from '../types';
import { fromPixels, type Pixels } from './decode';

/** Android halves a picture with a longer side, which blurs its writing. */
export const LONGEST_SIDE = 2048;
// A picture of a taller shape is read by scrolling, so it keeps a phone's width.
const TALLEST_SHAPE = 2.4;
const STRIP_WIDTH = 1080;
const MOST_STRIPS = 12;

/** The scale at which a picture fills what a phone can show of it. */
export function phoneScale(
  width: number,
  height: number,
  widest: number,
): number {
  return height > width * TALLEST_SHAPE
    ? Math.min(STRIP_WIDTH / width, (MOST_STRIPS * LONGEST_SIDE) / height)
    : Math.min(widest / width, LONGEST_SIDE / height);
}

export function rowsOf(
  { data, width }: Pixels,
  top: number,
  count: number,
): Pixels {
  const rows = data.subarray(top * width * 4, (top + count) * width * 4);
  return { data: rows, width, height: rows.length / width / 4 };
}

async function encode(pixels: Pixels): Promise<Strip> {
  const { data, info } = await fromPixels(pixels)
    .removeAlpha()
    .jpeg({ quality: 80 })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, width: info.width, height: info.height };
}

export async function cutIntoStrips(pixels: Pixels): Promise<Strip[]> {
  const step = Math.ceil(
    pixels.height / Math.ceil(pixels.height / LONGEST_SIDE),
  );
  const strips: Strip[] = [];
  for (let top = 0; top < pixels.height; top += step) {
    strips.push(await encode(rowsOf(pixels, top, step)));
  }
  return strips;
}
