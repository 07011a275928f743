import { drawQrCode, qrCodeOf } from '@notice-board/stand-in';
import { encode as encodeBmp } from 'bmp-ts';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { read } from './support';

const ADDRESS = 'https://forms.example/d/1FAIpQLSc8bXq0/viewform';
const code = await qrCodeOf(ADDRESS);

const canvas = (width, height, background = 'white') =>
  sharp({ create: { width, height, channels: 4, background } });

const firstPixel = async ({ bytes }) =>
  [...(await sharp(bytes).raw().toBuffer()).subarray(0, 3)].map(level =>
    Math.round(level / 255),
  );

test('a photo is shrunk, turned upright and stripped of its metadata', async () => {
  const photo = await canvas(4000, 3000)
    .withExif({ IFD0: { Artist: 'a teacher' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  const { kind, pictures } = await read(photo);
  const { width, height, exif } = await sharp(pictures[0].bytes).metadata();
  expect([kind, width, height, exif]).toEqual(['image', 1536, 2048, undefined]);
});

test('a very tall picture keeps its width in strips, and a QR code on a cut is read', async () => {
  const tall = await canvas(1000, 5000)
    .composite([{ input: drawQrCode(code, 600), left: 100, top: 1550 }])
    .png()
    .toBuffer();
  const { pictures, links, html } = await read(tall);
  expect(pictures.map(({ width, height }) => [width, height])).toEqual([
    [1000, 1667],
    [1000, 1667],
    [1000, 1666],
  ]);
  expect(html).toMatch(
    /^<figure>(<img src="\/pictures\/\d"[^>]*>){3}<\/figure>$/,
  );
  expect(links).toEqual([ADDRESS]);
});

test('what is transparent turns white, and a bitmap keeps its colours', async () => {
  const clear = await canvas(8, 8, '#00000000').png().toBuffer();
  const red = encodeBmp({
    width: 8,
    height: 8,
    bitPP: 24,
    data: Buffer.alloc(256, Buffer.from([0, 0, 0, 255])),
  }).data;
  expect(await firstPixel((await read(clear)).pictures[0])).toEqual([1, 1, 1]);
  expect(await firstPixel((await read(red)).pictures[0])).toEqual([1, 0, 0]);
});

test.each([
  ['of one pixel a module', () => sharp(drawQrCode(code, 41)).png()],
  ['small and blurred', () => sharp(drawQrCode(code, 410)).resize(72).jpeg()],
  ['without a margin', () => sharp(drawQrCode(code)).trim().gif()],
  ['in grey', () => sharp(drawQrCode(code)).toColourspace('b-w').png()],
  [
    'in print colours',
    () => sharp(drawQrCode(code)).toColourspace('cmyk').jpeg(),
  ],
  ['light on dark', () => sharp(drawQrCode(code)).negate().webp()],
  [
    'small on a large poster',
    () =>
      canvas(3500, 4950)
        .composite([{ input: drawQrCode(code, 180), left: 3000, top: 4500 }])
        .jpeg(),
  ],
])('a QR code %s is read', async (_name, draw) => {
  expect((await read(await draw().toBuffer())).links).toEqual([ADDRESS]);
});

test.each([
  'javascript:alert(1)',
  'intent://scan#Intent;end',
  'WIFI:S:school;P:secret;;',
  'tel:0630000000',
])('a QR code of %s is no link', async text => {
  expect((await read(drawQrCode(await qrCodeOf(text)))).links).toEqual([]);
});
