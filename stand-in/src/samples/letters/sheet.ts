import { drawCrest } from './drawings';

export interface Words {
  text: string;
  look?: 'bold' | 'red' | 'struck' | 'title';
}

export interface Line {
  words: Words[];
  /** A numbered line counts on by itself. */
  set?: 'centred' | 'numbered';
}

/** A square PNG, with its side in points. */
export interface Picture {
  picture: Uint8Array;
  side: number;
}

/** `'^'` joins a cell to the one above it, and `'<'` to the one on its left. */
export interface Table {
  rows: (string | Picture)[][];
}

export type Item = string | Line | Picture | Table;

export interface SampleLetter {
  title: string;
  body: Item[];
  /** Printed under a cut line. */
  replySlip?: Item[];
}

export const TEXT_WIDTH = 480;
export const ROW_HEIGHT = 26;
export const sizeOf = (look: Words['look']): number =>
  look === 'title' ? 18 : 11;

export const centred = (text: string, look?: Words['look']): Line => ({
  words: [{ text, look }],
  set: 'centred',
});

/** Everything on the paper, as schools set it: a letterhead first, and the principal last. */
export const sheetOf = ({ title, body, replySlip }: SampleLetter): Item[] => [
  {
    rows: [
      [
        { picture: drawCrest(), side: 44 },
        '가 정 통 신 문',
        '꿈을 키우는 행복한 학교',
      ],
      ['교무실: 063-000-0000   행정실: 063-000-0001', '<', '<'],
    ],
  },
  '',
  centred(title, 'title'),
  '',
  ...body,
  '',
  centred('학 교 장', 'title'),
  ...(replySlip
    ? [
        '',
        centred(`${'-'.repeat(30)} 절 취 선 ${'-'.repeat(30)}`),
        ...replySlip,
      ]
    : []),
];

export interface TableCell {
  content: string | Picture;
  row: number;
  column: number;
  rowspan: number;
  colspan: number;
  left: number;
  top: number;
  width: number;
  height: number;
}

export function cellsOf({ rows }: Table): TableCell[] {
  const heights = rows.map(cells =>
    Math.max(
      ...cells.map(cell =>
        typeof cell === 'string' ? ROW_HEIGHT : cell.side + 8,
      ),
    ),
  );
  const heightOf = (from: number, to: number): number =>
    heights.slice(from, to).reduce((sum, height) => sum + height, 0);
  const spanOver = (following: unknown[], mark: string): number =>
    1 + [...following, undefined].findIndex(cell => cell !== mark);
  return rows.flatMap((cells, row) =>
    cells.flatMap((content, column) => {
      const rowspan = spanOver(
        rows.slice(row + 1).map(below => below[column]),
        '^',
      );
      const colspan = spanOver(cells.slice(column + 1), '<');
      const unit = TEXT_WIDTH / cells.length;
      return content === '^' || content === '<'
        ? []
        : {
            content,
            row,
            column,
            rowspan,
            colspan,
            left: column * unit,
            top: heightOf(0, row),
            width: colspan * unit,
            height: heightOf(row, row + rowspan),
          };
    }),
  );
}

export const heightOfTable = (cells: TableCell[]): number =>
  Math.max(...cells.map(({ top, height }) => top + height));
