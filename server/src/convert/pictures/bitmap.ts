import sharp, { type Sharp } from 'sharp';

const INFO_HEADER_BYTES = 40;
const HEADERS_BYTES = 14 + INFO_HEADER_BYTES;
const UNCOMPRESSED = 0;

/** Rows of colours in `step` bytes each, of which the first three count. */
interface Rows {
  bytes: Buffer;
  width: number;
  height: number;
  step: number;
  /** Where the top row begins, and how far on the next does. */
  top: number;
  stride: number;
  isBlueFirst: boolean;
}

/** Crests are stored so, in ten million pixels, and bmp-ts makes a call for each. */
function plainRows(bytes: Buffer): Rows | undefined {
  const start = bytes.readUInt32LE(10);
  const width = bytes.readInt32LE(18);
  const height = bytes.readInt32LE(22);
  const step = bytes.readUInt16LE(28) / 8;
  const rowBytes = 4 * Math.ceil((width * step) / 4);
  const isPlain =
    bytes.readUInt32LE(14) === INFO_HEADER_BYTES &&
    bytes.readUInt32LE(30) === UNCOMPRESSED &&
    (step === 3 || step === 4) &&
    Math.min(width, height) > 0 &&
    start >= HEADERS_BYTES &&
    start + rowBytes * height <= bytes.length;
  const top = start + rowBytes * (height - 1);
  return isPlain
    ? { bytes, width, height, step, top, stride: -rowBytes, isBlueFirst: true }
    : undefined;
}

async function decodedRows(file: Buffer): Promise<Rows> {
  const { decode } = await import('bmp-ts');
  const { data, width, height } = decode(file, { toRGBA: true });
  return {
    bytes: data,
    width,
    height,
    step: 4,
    top: 0,
    stride: 4 * width,
    isBlueFirst: false,
  };
}

function toRgb(rows: Rows): Uint8Array {
  const { bytes, width, height, step, top, stride } = rows;
  const red = rows.isBlueFirst ? 2 : 0;
  const rgb = new Uint8Array(3 * width * height);
  for (let row = 0, to = 0; row < height; row++) {
    const end = to + 3 * width;
    for (let from = top + row * stride; to < end; from += step, to += 3) {
      rgb[to] = bytes[from + red] ?? 0;
      rgb[to + 1] = bytes[from + 1] ?? 0;
      rgb[to + 2] = bytes[from + 2 - red] ?? 0;
    }
  }
  return rgb;
}

/** sharp reads no BMP. A bitmap's alpha is left out, since most leave it at zero. */
export async function openBitmap(bytes: Uint8Array): Promise<Sharp> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const rows = plainRows(file) ?? (await decodedRows(file));
  return sharp(toRgb(rows), {
    raw: { width: rows.width, height: rows.height, channels: 3 },
  });
}
