import { createCipheriv } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { saveAs, writeHwpx, type SampleLetter } from '@notice-board/stand-in';
import CFB from 'cfb';
import { findAll, textContent } from 'domutils';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { parseDocument } from 'htmlparser2';
import PdfDocument from 'pdfkit';
import { readPackageFile } from '../../src/convert/packageFile';
import { readLetter } from '../../src/convert/readLetter';

export const read = (bytes: Uint8Array) => readLetter(bytes, '/pictures/');

export const squeezed = (text: string) => text.replace(/\s/g, '');

export const letterOf = (...body: SampleLetter['body']) => ({
  title: '가을 운동회 안내',
  body,
});

/** The text of each cell, row by row. */
export const rowsIn = (html: string) =>
  findAll(({ name }) => name === 'tr', parseDocument(html).children).map(row =>
    row.children.map(textContent),
  );

export const asHwp = (hwpx: Uint8Array) =>
  saveAs(hwpx, document => document.exportHwp());

export function editHwpx(
  hwpx: Uint8Array,
  part: 'section0' | 'header',
  edit: (xml: string) => string,
) {
  const files = unzipSync(hwpx);
  const path = `Contents/${part}.xml`;
  return zipSync({ ...files, [path]: strToU8(edit(strFromU8(files[path]))) });
}

/** A letter with this in one run of its own, between the lines 앞 and 뒤. */
export const hwpxWithRun = (xml: string) =>
  editHwpx(writeHwpx(letterOf('앞', '@', '뒤')), 'section0', section =>
    section.replace('<hp:t>@</hp:t>', xml),
  );

export function editHwp(
  hwp: Uint8Array,
  edit: (stream: (name: string) => Buffer) => Record<string, Buffer>,
) {
  const file = CFB.read(Buffer.from(hwp), { type: 'buffer' });
  for (const [path, bytes] of Object.entries(
    edit(name => CFB.find(file, name).content),
  )) {
    CFB.utils.cfb_add(file, path, bytes);
  }
  return CFB.write(file, { type: 'buffer' });
}

/** Gives the paragraphs with these words a record of ranges that were deleted while changes were tracked. */
export const withDeletions = (
  hwp: Uint8Array,
  ranges: Record<string, number[][]>,
) =>
  editHwp(hwp, stream => {
    let section = inflateRawSync(stream('Section0'));
    for (const [words, pairs] of Object.entries(ranges)) {
      const text = Buffer.from(`${words}\r`, 'utf16le');
      const end = section.indexOf(text) + text.length;
      const record = new Uint32Array([
        70 | (1 << 10) | ((12 * pairs.length) << 20),
        ...pairs.flatMap(pair => [...pair, 0x11000001]),
      ]);
      section = Buffer.concat([
        section.subarray(0, end),
        Buffer.from(record.buffer),
        section.subarray(end),
      ]);
    }
    return { '/BodyText/Section0': deflateRawSync(section) };
  });

/** Scrambles the text with a key that is hidden by C's `rand`, as Hancom's format for distribution says. */
export const forDistribution = (hwp: Uint8Array) =>
  editHwp(hwp, stream => {
    let seed = 0;
    const rand = () =>
      ((seed = Math.imul(seed, 214013) + 2531011) >>> 16) & 0x7fff;
    const mask = [];
    while (mask.length < 256) {
      const byte = rand() & 0xff;
      mask.push(...Array((rand() & 0xf) + 1).fill(byte));
    }
    const cipher = createCipheriv(
      'aes-128-ecb',
      Buffer.from(mask.slice(4, 20)),
      null,
    );
    const keyRecord = Buffer.alloc(4 + 256);
    keyRecord.writeUInt32LE(28 | (256 << 20));
    stream('FileHeader')[36] |= 4;
    return {
      '/ViewText/Section0': Buffer.concat([
        keyRecord,
        cipher.update(stream('Section0')),
        cipher.final(),
      ]),
      '/BodyText/Section0': Buffer.alloc(8),
    };
  });

/** An HWP 3 file of one line in ASCII. */
export function writeHwp3(line: string) {
  const head = Buffer.alloc(30 + 128 + 1008 + 7 * 2 + 2);
  head.write('HWP Document File V3.00 \x1a\x01\x02\x03\x04\x05');
  head.writeUInt16LE(21047, 36);
  head.writeUInt16LE(14882, 38);
  const paragraph = Buffer.alloc(43 + 187 + 14);
  paragraph.writeUInt16LE(line.length + 1, 1);
  paragraph.writeUInt16LE(1, 3);
  paragraph.writeUInt16LE(250, 12);
  return Buffer.concat([
    head,
    paragraph,
    Buffer.from(`${line}\r`, 'utf16le'),
    Buffer.alloc(43 + 16),
  ]);
}

export function drawPdf(draw: (pdf: typeof PdfDocument) => void): Buffer {
  const pdf = new PdfDocument({ size: 'A4', margin: 57 });
  draw(
    pdf.font(
      readPackageFile(
        '@expo-google-fonts/nanum-gothic/400Regular/NanumGothic_400Regular.ttf',
      ),
    ),
  );
  pdf.end();
  return pdf.read();
}

/** A one-page PDF from its content stream, with a Korean font that it names and does not embed. */
export const rawPdf = (content: string, filter = '') =>
  Buffer.from(
    `%PDF-1.4
1 0 obj<</Type/Catalog/Pages 2 0 R>>endobj
2 0 obj<</Type/Pages/Kids[3 0 R]/Count 1>>endobj
3 0 obj<</Type/Page/Parent 2 0 R/MediaBox[0 0 595 842]/Contents 4 0 R/Resources<</Font<</F 5 0 R>>>>>>endobj
4 0 obj<</Length ${content.length}${filter}>>stream
${content}
endstream endobj
5 0 obj<</Type/Font/Subtype/Type0/BaseFont/HYGoThic-Medium/Encoding/UniKS-UCS2-H/DescendantFonts[<</Type/Font
/Subtype/CIDFontType0/BaseFont/HYGoThic-Medium/CIDSystemInfo<</Registry(Adobe)/Ordering(Korea1)/Supplement 1>>>>]>>endobj
trailer<</Root 1 0 R>>
%%EOF`,
    'latin1',
  );
