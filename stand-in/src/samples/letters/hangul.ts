import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { HwpDocument, initSync } from '@rhwp/core';
import { escapeUTF8 } from 'entities';
import { mapValues, once } from 'es-toolkit';
import { strToU8, zipSync } from 'fflate';
import { HEADER, LOOKS, NAMESPACES, RULED, SETTINGS } from './hwpxStyles';
import {
  cellsOf,
  centred,
  heightOfTable,
  sheetOf,
  TEXT_WIDTH,
  type Item,
  type Line,
  type Picture,
  type SampleLetter,
  type Table,
} from './sheet';

const A4 =
  '<hp:secPr><hp:pagePr landscape="WIDELY" width="59528" height="84188"><hp:margin header="0" footer="0" gutter="0" left="5700" right="5700" top="5700" bottom="5700"/></hp:pagePr></hp:secPr>';
// The same words always make the same bytes.
const WRITTEN_AT = new Date(2026, 2, 2);

const sized = (width: number, height: number): string =>
  `width="${Math.round(width * 100)}" height="${Math.round(height * 100)}"`;

const inLine = (width: number, height: number): string =>
  `<hp:sz ${sized(width, height)} widthRelTo="ABSOLUTE" heightRelTo="ABSOLUTE"/><hp:pos treatAsChar="1" vertRelTo="PARA" horzRelTo="PARA"/>`;

const run = (content: string, look = 0): string =>
  `<hp:run charPrIDRef="${look}">${content}</hp:run>`;

const paragraph = (runs: string, set?: Line['set']): string =>
  `<hp:p paraPrIDRef="${SETTINGS.indexOf(set)}" styleIDRef="0">${runs}</hp:p>`;

function pictureXml(
  { picture, side }: Picture,
  pictures: Uint8Array[],
): string {
  return `<hp:pic><hp:orgSz ${sized(side, side)}/><hp:curSz ${sized(side, side)}/><hc:img binaryItemIDRef="image${pictures.push(picture)}"/>${inLine(side, side)}</hp:pic>`;
}

function tableXml(table: Table, pictures: Uint8Array[]): string {
  const cells = cellsOf(table);
  const rows = table.rows.map(() => '');
  for (const {
    content,
    row,
    column,
    rowspan,
    colspan,
    width,
    height,
  } of cells) {
    rows[row] += [
      `<hp:tc borderFillIDRef="${RULED}"><hp:subList vertAlign="CENTER">`,
      itemXml(
        typeof content === 'string' ? centred(content) : content,
        pictures,
      ),
      `</hp:subList><hp:cellAddr colAddr="${column}" rowAddr="${row}"/>`,
      `<hp:cellSpan colSpan="${colspan}" rowSpan="${rowspan}"/><hp:cellSz ${sized(width, height)}/></hp:tc>`,
    ].join('');
  }
  return `<hp:tbl rowCnt="${rows.length}" colCnt="${table.rows[0]?.length}" borderFillIDRef="${RULED}">${inLine(TEXT_WIDTH, heightOfTable(cells))}${rows.map(row => `<hp:tr>${row}</hp:tr>`).join('')}</hp:tbl>`;
}

function itemXml(item: Item, pictures: Uint8Array[]): string {
  if (typeof item === 'string') {
    return itemXml({ words: [{ text: item }] }, pictures);
  }
  if ('words' in item) {
    return paragraph(
      item.words
        .map(({ text, look }) =>
          run(`<hp:t>${escapeUTF8(text)}</hp:t>`, LOOKS.indexOf(look)),
        )
        .join(''),
      item.set,
    );
  }
  return paragraph(
    run('rows' in item ? tableXml(item, pictures) : pictureXml(item, pictures)),
    'centred',
  );
}

export function writeHwpx(letter: SampleLetter): Buffer {
  const pictures: Uint8Array[] = [];
  const body = sheetOf(letter)
    .map(item => itemXml(item, pictures))
    .join('');
  const stored = pictures.map((bytes, index) => ({
    id: `image${index + 1}`,
    path: `BinData/image${index + 1}.png`,
    bytes,
  }));
  const manifest = [
    ...['header', 'section0'].map(
      id =>
        `<opf:item id="${id}" href="Contents/${id}.xml" media-type="application/xml"/>`,
    ),
    ...stored.map(
      ({ id, path }) =>
        `<opf:item id="${id}" href="${path}" media-type="image/png" isEmbeded="1"/>`,
    ),
  ];
  const documents = {
    'META-INF/container.xml':
      '<container xmlns="urn:oasis:names:tc:opendocument:xmlns:container"><rootfiles><rootfile full-path="Contents/content.hpf" media-type="application/hwpml-package+xml"/></rootfiles></container>',
    'Contents/content.hpf': `<opf:package xmlns:opf="http://www.idpf.org/2007/opf/"><opf:manifest>${manifest.join('')}</opf:manifest><opf:spine><opf:itemref idref="header"/><opf:itemref idref="section0"/></opf:spine></opf:package>`,
    'Contents/header.xml': HEADER,
    'Contents/section0.xml': `<hs:sec ${NAMESPACES}>${paragraph(run(A4))}${body}</hs:sec>`,
  };
  return Buffer.from(
    zipSync(
      {
        mimetype: [strToU8('application/hwp+zip'), { level: 0 }],
        ...mapValues(documents, xml =>
          strToU8(`<?xml version="1.0" encoding="UTF-8"?>${xml}`),
        ),
        ...Object.fromEntries(stored.map(({ path, bytes }) => [path, bytes])),
      },
      { mtime: WRITTEN_AT },
    ),
  );
}

const loadRhwp = once(() =>
  initSync({
    module: readFileSync(
      createRequire(import.meta.url).resolve('@rhwp/core/rhwp_bg.wasm'),
    ),
  }),
);

/** Opens a letter in rhwp, a word processor, to save it in another form. */
export function saveAs(
  file: Uint8Array,
  save: (document: HwpDocument) => Uint8Array,
): Buffer {
  loadRhwp();
  const document = new HwpDocument(file);
  try {
    return Buffer.from(save(document));
  } finally {
    document.free();
  }
}

export const writeHwp = (letter: SampleLetter): Buffer =>
  saveAs(writeHwpx(letter), document => document.exportHwp());
