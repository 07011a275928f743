import { decodePicture, fromPixels } from './decode';

const LARGEST = { width: 1080, height: 8192 };

/** A very tall picture in one piece, for a phone that does not know of its strips. */
export async function wholePicture(bytes: Uint8Array): Promise<Uint8Array> {
  const pixels = await decodePicture(bytes, (width, height) =>
    Math.min(1, LARGEST.width / width, LARGEST.height / height),
  );
  return fromPixels(pixels).removeAlpha().jpeg().toBuffer();
}
