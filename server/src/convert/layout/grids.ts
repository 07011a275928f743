import { uniq } from 'es-toolkit';
import { cutWhere, overlapping } from '../cutWhere';
import { cellOf, isFilled, type GridCell } from './parts';

// Nobody could write in a smaller cell.
const SMALLEST_BLANK = 11;

/** An empty cell that a parent fills in, or whose emptiness says something. */
export const isBlankToFill = (cell: GridCell): boolean =>
  cell.ruled &&
  Math.min(cell.width, cell.height) >= SMALLEST_BLANK &&
  !isFilled(cell);

/** Gives a function that tells how many distinct `starts` lie before an edge. */
function counterOf(starts: number[]): (edge: number) => number {
  const sorted = uniq(starts).sort((one, other) => one - other);
  return edge => {
    let low = 0;
    for (let high = sorted.length; low < high;) {
      const middle = (low + high) >> 1;
      if ((sorted[middle] ?? edge) < edge) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low;
  };
}

/** Drops the rows and columns in which only spacers and ornaments begin, and numbers the rest from 0. */
export function withoutSpacers(cells: GridCell[]): GridCell[] {
  const needed = cells.filter(cell => isFilled(cell) || isBlankToFill(cell));
  const rowsBefore = counterOf(needed.map(cell => cell.row));
  const columnsBefore = counterOf(needed.map(cell => cell.column));
  return cells
    .map(cell => {
      const row = rowsBefore(cell.row);
      const column = columnsBefore(cell.column);
      return cellOf(cell, {
        row,
        column,
        rowspan: rowsBefore(cell.row + cell.rowspan) - row,
        colspan: columnsBefore(cell.column + cell.colspan) - column,
      });
    })
    .filter(cell => cell.rowspan > 0 && cell.colspan > 0)
    .sort((one, other) => one.row - other.row || one.column - other.column);
}

/** The cells come row by row. */
export const rowsOf = (cells: GridCell[]): GridCell[][] =>
  cutWhere(cells, (before, cell) => before.row !== cell.row);

/** Runs of rows that merged cells hold together. */
export const bandsOf = (cells: GridCell[]): GridCell[][] =>
  overlapping(
    cells,
    cell => cell.row,
    cell => cell.row + cell.rowspan,
  );

/** The same for bands that are parted alike. */
export const columnsOf = (band: GridCell[] = []): string =>
  uniq(band.map(cell => cell.column))
    .sort()
    .join();
