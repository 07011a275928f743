import { readFileSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { hasSharedData, sharedDataPath } from '../support/sharedData';
import { read, rowsIn, squeezed } from './support';

const expected = hasSharedData
  ? JSON.parse(readFileSync(sharedDataPath('letters', 'expected.json'), 'utf8'))
  : { 'each letter': {} };

function holdsInOrder(cells: string[], wanted: string[]) {
  let from = 0;
  return wanted.every(
    words =>
      (from =
        1 +
        cells.findIndex(
          (cell, index) =>
            index >= from && squeezed(cell).includes(squeezed(words)),
        )) > 0,
  );
}

describe.skipIf(!hasSharedData)('real letters', () => {
  test.each(Object.entries(expected))(
    '%s',
    async (file, { kind, pages, phrases, rows, links }) => {
      const letter = await read(readFileSync(sharedDataPath('letters', file)));

      expect(letter.kind).toBe(kind);
      expect(letter.pages).toHaveLength(pages ?? 0);
      expect(letter.links.toSorted()).toEqual(links.toSorted());
      expect(
        phrases.filter(
          phrase => !squeezed(letter.text).includes(squeezed(phrase)),
        ),
      ).toEqual([]);
      const tableRows = rowsIn(letter.html);
      expect(
        rows.filter(row => !tableRows.some(cells => holdsInOrder(cells, row))),
      ).toEqual([]);
      // None of them strikes anything out, and none opens with its letterhead.
      expect(letter.html).not.toMatch(/<s>|\p{Co}/u);
      expect(letter.text.slice(0, 100)).not.toMatch(/발행처|교무실/);
    },
  );
});
