import { decode as decodeBmp } from 'bmp-ts';
import sharp, { type Sharp } from 'sharp';
import { pictureTypeOf } from '../formatOf';
import { MOST_PIXELS } from '../limits';
import type { Area } from '../types';
import { unknownFormat, UnreadableFile } from '../unreadable';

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

/** How a letter shows a picture. */
export interface View {
  /** In shares of its width and height. */
  crop?: Area;
  /** Clockwise, in degrees. */
  turn?: number;
}

const WHOLE: Area = { left: 0, top: 0, right: 1, bottom: 1 };

export async function toPixels(picture: Sharp): Promise<Pixels> {
  const { data, info } = await picture
    .toColourspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

/** Upright, on white, at the share of its size that `scaleFor` asks for. */
export async function decodePicture(
  bytes: Uint8Array,
  scaleFor: (width: number, height: number) => number,
  { crop = WHOLE, turn = 0 }: View = {},
): Promise<Pixels> {
  const type = await pictureTypeOf(bytes);
  if (!type) {
    throw unknownFormat();
  }
  const picture =
    type === 'bmp'
      ? openBmp(bytes)
      : sharp(bytes, {
          limitInputPixels: false,
          failOn: 'truncated',
          autoOrient: true,
        });
  const whole = (await picture.metadata()).autoOrient;
  if (whole.width * whole.height > MOST_PIXELS) {
    throw new UnreadableFile(
      'tooLarge',
      `The picture has over ${MOST_PIXELS / 1e6} million pixels.`,
    );
  }
  const left = Math.floor(crop.left * whole.width);
  const top = Math.floor(crop.top * whole.height);
  const width = Math.ceil(crop.right * whole.width) - left;
  const height = Math.ceil(crop.bottom * whole.height) - top;
  // An uncropped JPEG is shrunk while it is decoded.
  if (width < whole.width || height < whole.height) {
    picture.extract({ left, top, width, height });
  }
  const scale = scaleFor(width, height);
  const pixels = await toPixels(
    picture
      .flatten({ background: 'white' })
      .resize(Math.round(width * scale) || 1, Math.round(height * scale) || 1, {
        fit: 'fill',
      }),
  );
  const quarterTurns = Math.round(turn / 90) % 4;
  return quarterTurns
    ? toPixels(fromPixels(pixels).rotate(90 * quarterTurns))
    : pixels;
}
