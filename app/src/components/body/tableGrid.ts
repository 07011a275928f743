import { sum } from 'es-toolkit';

export interface Span {
  colspan: number;
  rowspan: number;
}

export interface Position extends Span {
  row: number;
  column: number;
}

/** The least width at which content still reads well, and the width at which none of it wraps. */
export interface WidthNeed {
  least: number;
  most: number;
}

/** Gives each cell its place, as a browser does: past those that span down from above. */
export function placeCells<Cell extends Span>(
  rows: Cell[][],
): (Cell & Position)[] {
  const freeFromRow: number[] = [];
  return rows.flatMap((cells, row) => {
    let next = 0;
    return cells.map(cell => {
      while ((freeFromRow[next] ?? 0) > row) {
        next += 1;
      }
      const column = next;
      for (; next < column + cell.colspan; next++) {
        freeFromRow[next] = Math.max(
          freeFromRow[next] ?? 0,
          row + cell.rowspan,
        );
      }
      return { ...cell, row, column };
    });
  });
}

/** Splits placed cells into runs of rows that no cell spans across. Rows count from each band's top. */
export function bandsOf<Cell extends Position>(cells: Cell[]): Cell[][] {
  const bands: Cell[][] = [];
  let [top, end] = [0, 0];
  for (const cell of cells) {
    if (cell.row >= end) {
      top = cell.row;
      bands.push([]);
    }
    end = Math.max(end, cell.row + cell.rowspan);
    bands.at(-1)?.push({ ...cell, row: cell.row - top });
  }
  return bands;
}

export const extent = (tracks: number[], start: number, span: number): number =>
  sum(tracks.slice(start, start + span));

/** The sizes of rows or columns that give each item its size. What a spanning item lacks is shared out. */
export function fitTracks(
  items: { start: number; span: number; size: number }[],
): number[] {
  const tracks = Array<number>(
    items.reduce((count, { start, span }) => Math.max(count, start + span), 0),
  ).fill(0);
  for (const { start, span, size } of [...items].sort(
    (a, b) => a.span - b.span,
  )) {
    const share = Math.max(0, size - extent(tracks, start, span)) / span;
    for (let index = start; index < start + span; index++) {
      tracks[index] = (tracks[index] ?? 0) + share;
    }
  }
  return tracks;
}

export function columnsFor(
  cells: (Position & WidthNeed)[],
  need: keyof WidthNeed,
): number[] {
  return fitTracks(
    cells.map(cell => ({
      start: cell.column,
      span: cell.colspan,
      size: cell[need],
    })),
  );
}

/** Fills the available width if the table reads well within it, and else runs wider. */
export function columnWidths(
  cells: (Position & WidthNeed)[],
  available: number,
): number[] {
  const least = columnsFor(cells, 'least');
  const spare = available - sum(least);
  if (least.length === 1) {
    return [available];
  }
  if (spare < 0) {
    return least;
  }
  const most = columnsFor(cells, 'most');
  const claims =
    sum(most) > available
      ? most.map((width, index) => Math.max(0, width - (least[index] ?? 0)))
      : most;
  const base = sum(most) > available ? least : most;
  return base.map(
    (width, index) =>
      width +
      ((available - sum(base)) * (claims[index] ?? 0)) / (sum(claims) || 1),
  );
}
