import type { Block, Cell } from './blocks';

/** Nothing for a table that holds nothing. */
export function tableBlock(rows: Cell[][]): Block | undefined {
  const [first, second] = rows.flat().filter(cell => cell.blocks.length > 0);
  return (
    first && {
      type: 'table',
      // Empty cells around a single one are only its ornament.
      rows: second ? rows : [[{ ...first, colspan: 1, rowspan: 1 }]],
    }
  );
}

// Cells further right are not merged downwards, which keeps a hostile table's cost in step with its size.
const MOST_COLUMNS = 30;

export interface PlacedCell {
  cell: Cell;
  column: number;
  /** It began in a row above. */
  continued: boolean;
}

/** Each row with all the cells that lie in it, from left to right. */
export function placeCells(rows: Cell[][]): PlacedCell[][] {
  let above: (PlacedCell & { rowsLeft: number })[] = [];
  return rows.map(cells => {
    const row: typeof above = [];
    let column = 0;
    for (const cell of cells) {
      for (
        let next = above[0];
        next && next.column <= column;
        next = above[0]
      ) {
        row.push(next);
        above.shift();
        column = Math.max(column, next.column + next.cell.colspan);
      }
      row.push({ cell, column, continued: false, rowsLeft: cell.rowspan });
      column += cell.colspan;
    }
    row.push(...above);
    above = row
      .filter(placed => placed.rowsLeft > 1 && placed.column < MOST_COLUMNS)
      .map(placed => ({
        cell: placed.cell,
        column: placed.column,
        continued: true,
        rowsLeft: placed.rowsLeft - 1,
      }));
    return row;
  });
}
