import type { PreparedPicture } from '../types';
import { decodePicture } from './decode';
import { qrLinks } from './qrLinks';
import { cutIntoStrips, phoneScale } from './strips';

const WIDEST = 1600;

export async function preparePicture(
  bytes: Uint8Array,
): Promise<PreparedPicture> {
  const pixels = await decodePicture(bytes, (width, height) =>
    Math.min(1, phoneScale(width, height, WIDEST)),
  );
  const [strips, links] = await Promise.all([
    cutIntoStrips(pixels),
    qrLinks(pixels),
  ]);
  return { strips, links };
}
