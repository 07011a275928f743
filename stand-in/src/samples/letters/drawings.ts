import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';
import { drawPng, hillsUnderSun } from '../picture';

const [BLACK, WHITE, NAVY] = [
  [0, 0, 0],
  [255, 255, 255],
  [30, 70, 140],
];
const QUIET_MODULES = 4;

prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      createRequire(import.meta.url).resolve(
        'zxing-wasm/writer/zxing_writer.wasm',
      ),
    ).buffer,
  },
});

/** A QR code's colour at a point, given in shares of its side. */
export type QrCode = (across: number, down: number) => number[];

export async function qrCodeOf(text: string): Promise<QrCode> {
  const { data, width } = (await writeBarcode(text, { format: 'QRCode' }))
    .symbol;
  const moduleAt = (share: number): number =>
    Math.floor(share * (width + 2 * QUIET_MODULES)) - QUIET_MODULES;
  return (across, down) => {
    const [x, y] = [moduleAt(across), moduleAt(down)];
    return x >= 0 && x < width && data[y * width + x] === 0 ? BLACK : WHITE;
  };
}

export const drawQrCode = (code: QrCode, side = 300): Buffer =>
  drawPng(side, side, (x, y) => code(x / side, y / side));

export const drawPoster = (code: QrCode): Buffer =>
  drawPng(720, 1000, (x, y) => {
    const [across, down] = [(x - 230) / 260, (y - 680) / 260];
    return Math.min(across, down) >= 0 && Math.max(across, down) < 1
      ? code(across, down)
      : hillsUnderSun(x + 400, y);
  });

export const drawCrest = (): Buffer =>
  drawPng(120, 120, (x, y) => {
    const distance = Math.hypot(x - 60, y - 60);
    return (distance > 48 && distance < 58) ||
      Math.abs(x - 60) + Math.abs(y - 60) < 34
      ? NAVY
      : WHITE;
  });
