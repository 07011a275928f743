import { sum } from 'es-toolkit';

interface Span {
  colspan: number;
  rowspan: number;
}

export interface Position extends Span {
  row: number;
  column: number;
}

/** The widths at which content can just be read, reads well, and does not wrap at all. */
export interface WidthNeed {
  tight: number;
  easy: number;
  whole: number;
}

export function eachNeed<Value>(
  read: (need: keyof WidthNeed) => Value,
): Record<keyof WidthNeed, Value> {
  return { tight: read('tight'), easy: read('easy'), whole: read('whole') };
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

/** Fills the available width if the table can be read within it, and else runs wider. */
export function columnWidths(
  cells: (Position & WidthNeed)[],
  available: number,
): number[] {
  const { tight, easy, whole } = eachNeed(need => columnsFor(cells, need));
  if (tight.length === 1) {
    return [available];
  }
  const grow = (from: number[], towards: number[]): number[] => {
    const claims = from.map((width, index) =>
      Math.max(0, (towards[index] ?? 0) - width),
    );
    return from.map(
      (width, index) =>
        width + ((available - sum(from)) * (claims[index] ?? 0)) / sum(claims),
    );
  };
  if (sum(whole) <= available) {
    return whole.map(width => (width * available) / sum(whole));
  }
  if (sum(easy) <= available) {
    return grow(easy, whole);
  }
  return sum(tight) <= available ? grow(tight, easy) : easy;
}
