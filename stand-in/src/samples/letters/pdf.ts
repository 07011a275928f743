import { createRequire } from 'node:module';
import type PdfDocument from 'pdfkit';
import {
  cellsOf,
  heightOfTable,
  sheetOf,
  sizeOf,
  TEXT_WIDTH,
  type Line,
  type Picture,
  type SampleLetter,
  type Table,
} from './sheet';

const MARGIN = 57;
const FONTS = '@expo-google-fonts/nanum-gothic';

// pdfkit is slow to load, and most runs write no PDF.
const load = createRequire(import.meta.url);

type Pdf = typeof PdfDocument;

function drawLine(pdf: Pdf, { words, set }: Line): void {
  pdf.x = MARGIN;
  words.forEach(({ text, look }, index) =>
    pdf
      .font(
        look === 'bold' || look === 'title' ? 'bold' : 'plain',
        sizeOf(look),
      )
      .fillColor(look === 'red' ? 'red' : 'black')
      .text(text || ' ', {
        width: TEXT_WIDTH,
        lineGap: 5,
        align: set === 'centred' ? 'center' : 'left',
        strike: look === 'struck',
        continued: index < words.length - 1,
      }),
  );
}

/** Gives the top of a space of that height, on a new page if need be. */
function takeRoom(pdf: Pdf, height: number): number {
  if (pdf.y + height > pdf.page.maxY()) {
    pdf.addPage();
  }
  return pdf.y;
}

function drawPicture(
  pdf: Pdf,
  { picture, side }: Picture,
  x: number,
  y: number,
): void {
  pdf.image(Buffer.from(picture), x - side / 2, y - side / 2, {
    width: side,
    height: side,
  });
}

function drawTable(pdf: Pdf, table: Table): void {
  const cells = cellsOf(table);
  const start = takeRoom(pdf, heightOfTable(cells));
  pdf.font('plain', sizeOf(undefined)).fillColor('black');
  for (const { content, left, top, width, height } of cells) {
    const [x, middle] = [MARGIN + left, start + top + height / 2];
    pdf
      .rect(x, start + top, width, height)
      .lineWidth(0.5)
      .stroke('black');
    if (typeof content === 'string') {
      pdf.text(
        content,
        x,
        middle - pdf.heightOfString(content, { width }) / 2,
        { width, align: 'center' },
      );
    } else {
      drawPicture(pdf, content, x + width / 2, middle);
    }
  }
  pdf.y = start + heightOfTable(cells) + 6;
}

export function writePdf(
  letter: SampleLetter,
  options?: PDFKit.PDFDocumentOptions,
): Buffer {
  const Document: Pdf = load('pdfkit');
  const pdf = new Document({
    size: 'A4',
    margin: MARGIN,
    info: { CreationDate: new Date(0) },
    ...options,
  })
    .registerFont(
      'plain',
      load.resolve(`${FONTS}/400Regular/NanumGothic_400Regular.ttf`),
    )
    .registerFont(
      'bold',
      load.resolve(`${FONTS}/700Bold/NanumGothic_700Bold.ttf`),
    );
  let count = 0;
  for (const item of sheetOf(letter)) {
    if (typeof item === 'string') {
      drawLine(pdf, { words: [{ text: item }] });
    } else if ('words' in item) {
      const number = item.set === 'numbered' ? [{ text: `${++count}. ` }] : [];
      drawLine(pdf, { ...item, words: [...number, ...item.words] });
    } else if ('rows' in item) {
      drawTable(pdf, item);
    } else {
      const top = takeRoom(pdf, item.side);
      drawPicture(pdf, item, MARGIN + TEXT_WIDTH / 2, top + item.side / 2);
      pdf.y = top + item.side + 6;
    }
  }
  pdf.end();
  return Buffer.from(pdf.read());
}
