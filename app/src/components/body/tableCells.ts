import { sum } from 'es-toolkit';
import type { TNode } from 'react-native-render-html';
import {
  columnsFor,
  eachNeed,
  placeCells,
  type Position,
  type WidthNeed,
} from './tableGrid';

export const CELL_PADDING = 6;
const CELL_FRAME = 2 * CELL_PADDING + 2;
// In em. A longer word may break, and a wordy cell grows towards a square up to this width.
const LONGEST_WHOLE_WORD = 7;
const WIDEST_PROSE = 15;
const LIST_INDENT = 2;
const PICTURE: WidthNeed = { tight: 5, easy: 8, whole: 20 };

export type TableCell = Position & WidthNeed & { tnode: TNode };

/** In em, and on the generous side: a price that breaks across two lines reads as another number. */
function widthOf(text: string): number {
  const count = (characters: RegExp): number =>
    text.length - text.replace(characters, '').length;
  return (
    text.length -
    0.3 * count(/[\dA-Z]/g) -
    0.4 * count(/[a-z]/g) -
    0.58 * count(/[ .,:()/-]/g)
  );
}

const largest = (values: number[]): number =>
  values.reduce((a, b) => Math.max(a, b), 0);

export function textOf(tnode: TNode): string {
  return tnode.type === 'text'
    ? tnode.data
    : tnode.children.map(textOf).join('');
}

function needOf(tnode: TNode, em: number): WidthNeed {
  if (tnode.tagName === 'table') {
    const cells = cellsOf(tnode, em);
    return eachNeed(need => sum(columnsFor(cells, need)) + 1);
  }
  if (tnode.tagName === 'img') {
    return eachNeed(need => PICTURE[need] * em);
  }
  if (tnode.type === 'block') {
    const children = tnode.children.map(child => needOf(child, em));
    const indent = tnode.tagName === 'li' ? LIST_INDENT * em : 0;
    return eachNeed(
      need => indent + largest(children.map(child => child[need])),
    );
  }
  const text = textOf(tnode);
  const line = largest(text.split('\n').map(widthOf));
  const word = Math.min(
    largest(text.split(/[ \n]/).map(widthOf)),
    LONGEST_WHOLE_WORD,
  );
  const prose = Math.min(1.3 * Math.sqrt(widthOf(text)), WIDEST_PROSE, line);
  return {
    tight: Math.max(word, prose * 0.6) * em,
    easy: Math.max(word, prose) * em,
    whole: line * em,
  };
}

/** A table's cells with their places, and their widths as estimated from their text. `em` is the font size. */
export function cellsOf(table: TNode, em: number): TableCell[] {
  return placeCells(
    table.children.map(row =>
      row.children.map(tnode => {
        const content = needOf(tnode, em);
        const { colspan, rowspan } = tnode.attributes;
        return {
          tnode,
          colspan: Number(colspan ?? 1),
          rowspan: Number(rowspan ?? 1),
          ...eachNeed(need => Math.ceil(content[need]) + CELL_FRAME),
        };
      }),
    ),
  );
}
