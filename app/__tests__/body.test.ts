import { colord } from 'colord';
import fc from 'fast-check';
import { legible, tint } from '../src/components/body/colours';
import { portionsOf } from '../src/components/body/portions';
import {
  bandsOf,
  columnWidths,
  extent,
  placeCells,
} from '../src/components/body/tableGrid';
import { withoutTags } from '../src/components/body/topLevelBlocks';
import { resizeMethodFor } from '../src/utils/pictureStrips';

const colour = fc
  .tuple(fc.nat(255), fc.nat(255), fc.nat(255))
  .map(([r, g, b]) => colord({ r, g, b }).toHex());

test.each(['light', 'dark'])(
  'in %s, any teacher’s colour reads on any teacher’s background, and red stays red',
  scheme => {
    fc.assert(
      fc.property(colour, colour, (text, background) => {
        expect(
          colord(legible(text, scheme)).contrast(tint(background, scheme)),
        ).toBeGreaterThanOrEqual(4.5);
      }),
      { seed: 10, numRuns: 300 },
    );
    expect(colord(legible('#ff0000', scheme)).toHsl()).toMatchObject({
      h: 0,
      s: 100,
    });
  },
);

test('cells are placed past those that span down, in bands that no cell crosses', () => {
  const cell = (rowspan = 1, colspan = 1) => ({ rowspan, colspan });
  const bands = bandsOf(
    placeCells([[cell(1, 3)], [cell(), cell(2), cell()], [cell(), cell()]]),
  );
  expect(
    bands.map(band => band.map(({ row, column }) => `${row}${column}`)),
  ).toEqual([['00'], ['00', '01', '02', '10', '12']]);
});

test('columns fill the width, and give each cell at least the width that it can be read at', () => {
  const span = fc.integer({ min: 1, max: 3 });
  const cell = fc
    .tuple(
      span,
      span,
      fc.integer({ min: 14, max: 90 }),
      fc.nat(90),
      fc.nat(400),
    )
    .map(([colspan, rowspan, tight, more, rest]) => ({
      colspan,
      rowspan,
      tight,
      easy: tight + more,
      whole: tight + more + rest,
    }));
  fc.assert(
    fc.property(
      fc.array(fc.array(cell, { minLength: 2, maxLength: 5 }), {
        minLength: 1,
      }),
      fc.integer({ min: 200, max: 600 }),
      (rows, available) => {
        const cells = placeCells(rows);
        const widths = columnWidths(cells, available);
        expect(extent(widths, 0, widths.length)).toBeGreaterThan(
          available - 0.01,
        );
        cells.forEach(({ column, colspan, tight }) =>
          expect(extent(widths, column, colspan)).toBeGreaterThan(tight - 0.01),
        );
      },
    ),
    { seed: 11 },
  );
});

const LONG = '수학 익힘책 42쪽부터 43쪽까지 풀어 오기';
const markersOf = html =>
  [
    ...portionsOf(html, Infinity).inSight.matchAll(/"hanging"><p>(.*?)<\/p>/g),
  ].map(([, marker]) => withoutTags(marker).trim());

test('typed numbers and bullets hang, and dates, decimals and centred lines do not', () => {
  const starts = [
    '1. ',
    '12)',
    '(가) ',
    '  나. ',
    '※',
    '- ',
    '<b>3</b>. ',
    '5. 14.(목) ',
    '1.5배 ',
    '-3도 ',
    '2026. ',
  ];
  const lines = starts.map(start => start + LONG).join('<br />');
  expect(markersOf(`<p>${lines}</p>`)).toEqual([
    '1.',
    '12)',
    '(가)',
    '나.',
    '※',
    '-',
    '3.',
  ]);
  expect(markersOf(`<p style="text-align:center">${lines}</p>`)).toEqual([]);
});

test('a body keeps every character through its portions, and a long one is not drawn at once', () => {
  const run = fc.constantFrom(
    '1. ',
    '가',
    '. ',
    '※ ',
    '&lt;9회&gt;',
    '😀',
    LONG,
    `<b>2. ${LONG}</b>`,
    '<s>나</s>',
    '<br />',
  );
  const block = fc
    .tuple(
      fc.array(run),
      fc.constantFrom(
        '<p>@</p>',
        '<h3>@</h3><hr />',
        '<table><tr><td><p>@</p><img src="/a" /></td></tr></table>',
      ),
    )
    .map(([runs, frame]) => frame.replace('@', runs.join('')));
  const textOf = html => withoutTags(html).replace(/\s/g, '');
  fc.assert(
    fc.property(fc.array(block, { maxLength: 30, size: 'max' }), blocks => {
      const { inSight, rest } = portionsOf(blocks.join(''), Infinity);
      expect(textOf(inSight + rest)).toBe(textOf(blocks.join('')));
      expect(rest).toMatch(
        blocks.length > 22
          ? /^<(p|div|h3|hr|table)\b/
          : /^($|<(p|div|h3|hr|table)\b)/,
      );
    }),
    { seed: 14 },
  );
});

test('a long table is drawn by rows: a screenful, then as many as were asked for', () => {
  const table = `<table>${'<tr><td>가</td><td>1</td></tr>'.repeat(1000)}</table>`;
  const rowsIn = html => html.split('</tr>').length - 1;
  const { glimpse, rest, hasMore } = portionsOf(table, 600);
  expect([rowsIn(glimpse), rowsIn(rest), hasMore]).toEqual([15, 400, true]);
  expect(portionsOf(table, 1500).hasMore).toBe(false);
});

test('Android samples a picture unless that would blur it and the bitmaps fit the budget', () => {
  const zoomed = { width: 2340, height: 3000 };
  expect([
    resizeMethodFor({ width: 330, height: 400 }, 1),
    resizeMethodFor(zoomed, 6),
    resizeMethodFor(zoomed, 7),
  ]).toEqual(['resize', 'none', 'scale']);
});
