import { imageDimensionsFromData } from 'image-dimensions';
import type { Size } from './pictureStrips';

/** The server drops a picture's metadata, so its size comes well within this much Base64. */
const HEADER_LENGTH = 4096;

/** Android's `Image.getSize` rejects a data URL. */
export function sizeOfDataUrl(url: string): Size {
  const start = url.indexOf(',') + 1;
  const header = atob(url.slice(start, start + HEADER_LENGTH));
  const size = imageDimensionsFromData(
    Uint8Array.from(header, byte => byte.charCodeAt(0)),
  );
  if (!size) {
    throw new Error('The picture has no size.');
  }
  return size;
}
