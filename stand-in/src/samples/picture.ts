import { encode } from 'fast-png';

const [WIDTH, HEIGHT] = [1200, 640];

export function hillsUnderSun(x: number, y: number): number[] {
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

export function drawPng(
  width: number,
  height: number,
  paint: (x: number, y: number) => number[],
): Buffer {
  const data = new Uint8Array(width * height * 3);
  for (let pixel = 0; pixel < width * height; pixel++) {
    data.set(paint(pixel % width, Math.floor(pixel / width)), pixel * 3);
  }
  return Buffer.from(encode({ width, height, channels: 3, data }));
}

export const drawPicture = (): Buffer => drawPng(WIDTH, HEIGHT, hillsUnderSun);
