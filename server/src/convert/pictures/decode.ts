import { decode as decodeBmp } from 'bmp-ts';
import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { MOST_PIXELS } from '../limits';
import { UnreadableFile } from '../unreadable';

// No SVG, which can carry scripts and name other files.
export const PICTURE_TYPES = [
  'jpg',
  'png',
  'apng',
  'gif',
  'webp',
  'bmp',
  'tif',
];

// Each picture is seen once, and the other cores belong to the API.
sharp.cache(false);
sharp.concurrency(1);

/** Opaque RGBA. */
export interface Pixels {
  data: Uint8Array;
  width: number;
  height: number;
}

export const fromPixels = ({ data, width, height }: Pixels): Sharp =>
  sharp(data, { raw: { width, height, channels: 4 } });

function openBmp(bytes: Uint8Array): Sharp {
  const pixels = decodeBmp(
    Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length),
    { toRGBA: true },
  );
  for (let alpha = 3; alpha < pixels.data.length; alpha += 4) {
    pixels.data[alpha] = 255;
  }
  return fromPixels(pixels);
}

/** Upright, on white, at the share of its size that `scaleFor` asks for. */
export async function decodePicture(
  bytes: Uint8Array,
  scaleFor: (width: number, height: number) => number,
): Promise<Pixels> {
  const type = (await fileTypeFromBuffer(bytes))?.ext ?? '';
  if (!PICTURE_TYPES.includes(type)) {
    throw new UnreadableFile('unknownFormat', 'The file is not a picture.');
  }
  const picture =
    type === 'bmp'
      ? openBmp(bytes)
      : sharp(bytes, { limitInputPixels: false, failOn: 'truncated' });
  const { width, height } = (await picture.metadata()).autoOrient;
  if (width * height > MOST_PIXELS) {
    throw new UnreadableFile(
      'tooLarge',
      `The picture has over ${MOST_PIXELS / 1e6} million pixels.`,
    );
  }
  const scale = scaleFor(width, height);
  const { data, info } = await picture
    .autoOrient()
    .flatten({ background: 'white' })
    .resize(Math.ceil(width * scale), Math.ceil(height * scale), {
      fit: 'fill',
    })
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}
