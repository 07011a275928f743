import { drawPoster, qrCodeOf } from '@notice-board/stand-in';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { drawPdf, rawPdf, read, rowsIn } from './support';

const FEES = [
  ['항목', '금액', '기한'],
  ['버스비', '9,000원', '5월 1일'],
  ['체험비', '6,000원', '5월 8일'],
];

const drawFees = pdf =>
  FEES.forEach((row, y) =>
    row.forEach((cell, x) => pdf.text(cell, 70 + 150 * x, 106 + 24 * y)),
  );

test('text is read from the top, whatever the order of drawing, on every page', async () => {
  const letter = await read(
    drawPdf(pdf =>
      pdf
        .text('둘째 줄', 57, 120)
        .text('첫째 줄', 57, 100)
        .addPage()
        .text('셋째 줄'),
    ),
  );
  expect(letter).toMatchObject({
    text: '첫째 줄\n둘째 줄\n\n셋째 줄',
    pageCount: 2,
    pagesLead: false,
  });
  expect(await sharp(letter.pages[1].bytes).metadata()).toMatchObject({
    format: 'jpeg',
    width: 1448,
    height: 2048,
  });
});

test('files that are read at once give what each gives alone', async () => {
  const small = drawPdf(pdf => pdf.addPage({ size: [200, 2000] }).text('첫째'));
  // It makes PDFium's memory grow.
  const large = Buffer.concat([drawPdf(drawFees)], 29 * 2 ** 20);
  const files = [small, large, small];
  const together = await Promise.all(files.map(read));
  for (const [index, file] of files.entries()) {
    expect(together[index]).toEqual(await read(file));
  }
});

test('lines wrapped inside a word are rejoined, even before 다.', async () => {
  const start =
    '학부모님의 관심에 늘 감사드리며 이번 학기에도 아래와 같이 방과후 수업을';
  const lines = [
    `${start} 운영하니 참가신`,
    `청서를 ${start} 엽니`,
    '다. 감사합니다.',
    '가. 대상',
  ];
  const { text } = await read(
    drawPdf(pdf => lines.forEach(line => pdf.text(line))),
  );
  expect(text).toBe(`${lines.slice(0, 3).join('')}\n\n가. 대상`);
});

test('a table that is open at its sides is still a table', async () => {
  const letter = await read(
    drawPdf(pdf => {
      [100, 124, 148, 172].forEach(y =>
        pdf.moveTo(60, y).lineTo(510, y).stroke(),
      );
      [210, 360].forEach(x => pdf.rect(x, 100, 0.5, 72).fill());
      drawFees(pdf);
    }),
  );
  expect(rowsIn(letter.html)).toEqual(FEES);
  expect(letter.pagesLead).toBe(false);
});

test('a page that is stored on its side is read as it is seen', async () => {
  const letter = await read(
    drawPdf(pdf => {
      pdf.page.dictionary.data.Rotate = 90;
      pdf
        .transform(0, -1, 1, 0, 0, 842)
        .text('첫째 줄', 57, 100)
        .text('둘째 줄');
    }),
  );
  expect(letter).toMatchObject({
    text: '첫째 줄\n둘째 줄',
    pagesLead: false,
    pages: [{ width: 2048 }],
  });
});

test('the pages lead where a table has no lines', async () => {
  const letter = await read(drawPdf(drawFees));
  expect(letter.pagesLead).toBe(true);
  expect(letter.text).toMatch(/^버스비 +9,000원 +5월 1일$/m);
});

test('a scan is shown as its pages, and its QR code is read', async () => {
  const poster = drawPoster(await qrCodeOf('https://survey.example/1'));
  expect(
    await read(drawPdf(pdf => pdf.image(poster, 0, 0, { width: 595 }))),
  ).toMatchObject({
    html: '',
    pagesLead: true,
    pages: [{ height: 2048 }],
    links: ['https://survey.example/1'],
  });
});

test('a line that only passes over words does not cancel them, and a link keeps its address', async () => {
  const { text } = await read(
    drawPdf(pdf => {
      pdf
        .text('학교 정문', 200, 100)
        .moveTo(100, 107)
        .lineTo(400, 107)
        .stroke();
      pdf.text('신청하기', 200, 120, { link: 'https://forms.example/a' });
    }),
  );
  expect(text).toBe('학교 정문\n신청하기 (https://forms.example/a)');
});

test('Hangul in a font that the PDF does not embed is drawn', async () => {
  const { text, pages } = await read(
    rawPdf('BT /F 40 Tf 100 700 Td <C6B4B3D9D68C> Tj ET'),
  );
  expect(text).toBe('운동회');
  expect((await sharp(pages[0].bytes).stats()).channels[0].min).toBeLessThan(
    50,
  );
});
