import { groupBy, uniq } from 'es-toolkit';
import { overlapping } from '../cutWhere';
import { isFilled, type GridCell } from './parts';

// Nobody could write in a smaller cell.
const SMALLEST_BLANK = 11;

const AXES = [
  ['row', 'rowspan'],
  ['column', 'colspan'],
] as const;

/** An empty cell that a parent fills in, or whose emptiness says something. */
export const isBlankToFill = (cell: GridCell): boolean =>
  cell.ruled &&
  Math.min(cell.width, cell.height) >= SMALLEST_BLANK &&
  !isFilled(cell);

/** Drops the rows and columns in which only spacers and ornaments begin, and numbers the rest from 0. */
export function withoutSpacers(cells: GridCell[]): GridCell[] {
  const needed = cells.filter(cell => isFilled(cell) || isBlankToFill(cell));
  return AXES.reduce((kept, [start, span]) => {
    const edges = uniq(
      kept.flatMap(cell => [cell[start], cell[start] + cell[span]]),
    ).sort((one, other) => one - other);
    const isStart = new Set(needed.map(cell => cell[start]));
    let count = 0;
    const startsBefore = new Map(
      edges.map(edge => [edge, isStart.has(edge) ? count++ : count]),
    );
    return kept.flatMap(cell => {
      const from = startsBefore.get(cell[start]) ?? 0;
      const to = startsBefore.get(cell[start] + cell[span]) ?? 0;
      return to > from ? { ...cell, [start]: from, [span]: to - from } : [];
    });
  }, cells).sort(
    (one, other) => one.row - other.row || one.column - other.column,
  );
}

export const rowsOf = (cells: GridCell[]): GridCell[][] =>
  Object.values(groupBy(cells, cell => cell.row));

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
