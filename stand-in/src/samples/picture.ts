import { encode } from 'fast-png';

const [WIDTH, HEIGHT] = [1200, 640];

function colourAt(x: number, y: number): number[] {
  const hill = (height: number, shift: number): boolean =>
    y > height + 50 * Math.sin(x / 170 + shift);
  if (hill(500, 2)) {
    return [74, 169, 108];
  }
  if (hill(410, 0)) {
    return [143, 209, 150];
  }
  return Math.hypot(x - 930, y - 160) < 80
    ? [255, 206, 84]
    : [190 + y / 12, 224 + y / 24, 255];
}

/** Hills under a sun, as a PNG. */
export function drawPicture(): Buffer {
  const data = new Uint8Array(WIDTH * HEIGHT * 3);
  for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
    data.set(colourAt(pixel % WIDTH, Math.floor(pixel / WIDTH)), pixel * 3);
  }
  return Buffer.from(
    encode({ width: WIDTH, height: HEIGHT, channels: 3, data }),
  );
}
