import { readPackageFile } from '../packageFile';
import type { Point } from './geometry';
import type { Page } from './page';
import { copyIn, floats, integers, pdfium } from './pdfium';

const FONT_FILE =
  '@expo-google-fonts/nanum-gothic/400Regular/NanumGothic_400Regular.ttf';
const TRUE_TYPE = 2;
// PDFium's own fonts reach as far as the punctuation.
const FIRST_MISSING = '\u2100';

interface Character {
  text: number;
  index: number;
  object: number;
  letter: string;
  origin: Point;
}

function withCopy<Result>(
  bytes: Uint8Array,
  use: (address: number) => Result,
): Result {
  const address = copyIn(bytes);
  const result = use(address);
  pdfium.wasmExports.free(address);
  return result;
}

/** A PDF may count on the reader's own Korean fonts. PDFium has none here, and would leave those letters blank. */
export class SpareFont {
  private handle = 0;

  redraw(page: Page, { text, index, object, letter, origin }: Character): void {
    if (letter < FIRST_MISSING) {
      return;
    }
    if (!this.handle) {
      const font = readPackageFile(FONT_FILE);
      this.handle = withCopy(font, address =>
        pdfium._FPDFText_LoadFont(
          page.document,
          address,
          font.length,
          TRUE_TYPE,
          1,
        ),
      );
    }
    const copy = pdfium._FPDFPageObj_CreateTextObj(
      page.document,
      this.handle,
      pdfium._FPDFText_GetFontSize(text, index),
    );
    const [a, b, c, d] = floats(to =>
      pdfium._FPDFText_GetMatrix(text, index, to),
    );
    const [red, green, blue, alpha] = integers((...slots) =>
      pdfium._FPDFPageObj_GetFillColor(object, ...slots),
    );
    withCopy(Buffer.from(`${letter}\0`, 'utf16le'), address =>
      pdfium._FPDFText_SetText(copy, address),
    );
    pdfium._FPDFPageObj_SetFillColor(copy, red, green, blue, alpha);
    pdfium._FPDFPageObj_Transform(copy, a, b, c, d, ...origin);
    pdfium._FPDFPage_InsertObject(page.handle, copy);
  }

  close(): void {
    pdfium._FPDFFont_Close(this.handle);
  }
}
