import type { PreparedPicture } from '../types';
import { decodePicture, type Pixels, type View } from './decode';
import { qrLinks } from './qrLinks';
import { cutIntoStrips, phoneScale } from './strips';

const WIDEST = 1600;

export async function preparePixels(pixels: Pixels): Promise<PreparedPicture> {
  const [strips, links] = await Promise.all([
    cutIntoStrips(pixels),
    qrLinks(pixels),
  ]);
  return { strips, links };
}

export const decodeForPhone = (
  bytes: Uint8Array,
  view?: View,
): Promise<Pixels> =>
  decodePicture(
    bytes,
    (width, height) => Math.min(1, phoneScale(width, height, WIDEST)),
    view,
  );

export const preparePicture = async (
  bytes: Uint8Array,
  view?: View,
): Promise<PreparedPicture> => preparePixels(await decodeForPhone(bytes, view));
