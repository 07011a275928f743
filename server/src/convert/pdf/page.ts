import type { Pixels } from '../pictures/decode';
import type { Area } from '../types';
import { sizeOf, within, type Placing, type Point } from './geometry';
import { integers, pdfium } from './pdfium';

const WHITE = 0xffffffff;
const [WITH_ANNOTATIONS, AS_RGBA] = [0x1, 0x10];
// PDFium places points on whole pixels only, so it is asked about a magnified page.
const MAGNIFIED = 1000;

/** An open page, as it is seen: upright, and measured in points from its top left corner. */
export class Page {
  readonly handle: number;
  readonly area: Area;
  readonly place: Placing;

  constructor(
    readonly document: number,
    index: number,
  ) {
    this.handle = pdfium._FPDF_LoadPage(document, index);
    if (!this.handle) {
      throw new Error(`Page ${index + 1} is missing`);
    }
    const right = pdfium._FPDF_GetPageWidth(this.handle);
    const bottom = pdfium._FPDF_GetPageHeight(this.handle);
    const seen = (x: number, y: number): Point => {
      const [across, down] = integers((toX, toY) =>
        pdfium._FPDF_PageToDevice(
          this.handle,
          0,
          0,
          right * MAGNIFIED,
          bottom * MAGNIFIED,
          0,
          x,
          y,
          toX,
          toY,
        ),
      );
      return [across / MAGNIFIED, down / MAGNIFIED];
    };
    const [[e, f], [a, b], [c, d]] = [seen(0, 0), seen(1, 0), seen(0, 1)];
    const { round } = Math;
    this.area = { left: 0, top: 0, right, bottom };
    this.place = within(
      (x, y) => [x, y],
      [round(a - e), round(b - f), round(c - e), round(d - f), e, f],
    );
  }

  /** Lends out PDFium's own pixels: copies of 12 MB a page would pile up until the worker had to be replaced. */
  async draw<Result>(
    area: Area,
    scale: number,
    use: (pixels: Pixels) => Promise<Result>,
  ): Promise<Result> {
    const pixels = (points: number): number => Math.round(points * scale);
    const width = pixels(sizeOf(area).width) || 1;
    const height = pixels(sizeOf(area).height) || 1;
    const bitmap = pdfium._FPDFBitmap_Create(width, height, 1);
    if (!bitmap) {
      throw new Error('There is no memory to draw the page');
    }
    pdfium._FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE);
    pdfium._FPDF_RenderPageBitmap(
      bitmap,
      this.handle,
      -pixels(area.left),
      -pixels(area.top),
      pixels(this.area.right),
      pixels(this.area.bottom),
      0,
      WITH_ANNOTATIONS | AS_RGBA,
    );
    const start = pdfium._FPDFBitmap_GetBuffer(bitmap);
    const data = pdfium.HEAPU8.subarray(start, start + width * height * 4);
    return use({ data, width, height }).finally(() =>
      pdfium._FPDFBitmap_Destroy(bitmap),
    );
  }

  close(): void {
    pdfium._FPDF_ClosePage(this.handle);
  }
}
