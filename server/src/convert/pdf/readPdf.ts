import { Mutex } from 'es-toolkit';
import { MOST_PAGES } from '../limits';
import { lockedFile, UnreadableFile } from '../unreadable';
import { Page } from './page';
import { copyIn, pdfium } from './pdfium';
import { readPage, type ReadPage } from './readPage';
import { SpareFont } from './spareFont';

// PDFium's codes for a password, and for an unknown security scheme.
const LOCKED = [4, 5];

/** PDFium would mend a cut file, and show what is left as if it were all. */
function isCutShort(bytes: Buffer): boolean {
  const end = bytes.lastIndexOf('%%EOF');
  return end < 0 || bytes.includes(' obj', end);
}

async function readPages(bytes: Buffer): Promise<ReadPage[]> {
  if (isCutShort(bytes)) {
    throw new Error('The PDF has no end');
  }
  const copy = copyIn(bytes);
  const document = pdfium._FPDF_LoadMemDocument(copy, bytes.length, 0);
  const spareFont = new SpareFont();
  try {
    if (!document && LOCKED.includes(pdfium._FPDF_GetLastError())) {
      throw lockedFile();
    }
    const count = pdfium._FPDF_GetPageCount(document);
    if (count === 0) {
      throw new Error('The PDF has no pages');
    }
    if (count > MOST_PAGES) {
      throw new UnreadableFile(
        'tooLarge',
        `The PDF has over ${MOST_PAGES} pages.`,
      );
    }
    const pages: ReadPage[] = [];
    for (let index = 0; index < count; index++) {
      const page = new Page(document, index);
      pages.push(await readPage(page, spareFont).finally(() => page.close()));
    }
    return pages;
  } finally {
    spareFont.close();
    pdfium._FPDF_CloseDocument(document);
    pdfium.wasmExports.free(copy);
  }
}

const turn = new Mutex();

/** One at a time, since another file could make PDFium's memory grow while a page's pixels are lent out. */
export async function readPdf(bytes: Buffer): Promise<ReadPage[]> {
  await turn.acquire();
  return readPages(bytes).finally(() => turn.release());
}
