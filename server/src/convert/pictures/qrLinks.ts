import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';
import { webUrl } from '../../html/urls';
import { readPackageFile } from '../packageFile';
import { fromPixels, toPixels, type Pixels } from './decode';
import { LONGEST_SIDE, rowsOf } from './strips';

prepareZXingModule({
  overrides: {
    wasmBinary: readPackageFile('zxing-wasm/reader/zxing_reader.wasm').buffer,
  },
});

const SMALL_SIDE = 300;

async function linksIn(pixels: Pixels): Promise<string[]> {
  const links = new Set<string>();
  // A tall picture is read in overlapping parts, so that no code is cut in all of them.
  const step = LONGEST_SIDE / 2;
  for (let top = 0; top === 0 || top + step < pixels.height; top += step) {
    const { data, width, height } = rowsOf(pixels, top, LONGEST_SIDE);
    const codes = await readBarcodes(
      {
        data: new Uint8ClampedArray(
          data.buffer as ArrayBuffer,
          data.byteOffset,
          data.length,
        ),
        width,
        height,
        colorSpace: 'srgb',
      },
      { formats: ['QRCode'] },
    );
    for (const { text } of codes) {
      const url = webUrl(text.trim().replace(/^www\./i, 'http://www.'));
      if (url) {
        links.add(url.href);
      }
    }
  }
  return [...links];
}

/** The web addresses in a picture's QR codes. Nothing visits them. */
export async function qrLinks(pixels: Pixels): Promise<string[]> {
  const links = await linksIn(pixels);
  // A blurred code with under two pixels to a module is read only once it is enlarged.
  return links.length === 0 &&
    Math.max(pixels.width, pixels.height) < SMALL_SIDE
    ? linksIn(await toPixels(fromPixels(pixels).resize(3 * pixels.width)))
    : links;
}
