import { partition, range, sortBy } from 'es-toolkit';
import { overlapping } from '../cutWhere';
import type { GridCell } from '../layout/parts';
import type { Area } from '../types';
import {
  around,
  between,
  clusters,
  extentOf,
  middleOf,
  sizeOf,
  touches,
  type Point,
} from './geometry';

// Lines this close are one: double borders, and the dashes of a dashed one.
const SLACK = 3;
const SHORTEST_RULE = 6;
const MOST_CELLS = 4000;

export type RuledCell = Area &
  Pick<GridCell, 'row' | 'column' | 'rowspan' | 'colspan'>;

export interface Ruling extends Area {
  cells: RuledCell[];
}

export const isLevel = (rule: Area): boolean =>
  sizeOf(rule).width >= sizeOf(rule).height;

const flip = ({ left, top, right, bottom }: Area): Area => ({
  left: top,
  top: left,
  right: bottom,
  bottom: right,
});

const joinLevel = (pieces: Area[]): Area[] =>
  overlapping(
    pieces,
    piece => middleOf(piece)[1],
    piece => middleOf(piece)[1] + 0.5,
  )
    .flatMap(row =>
      overlapping(
        row,
        piece => piece.left,
        piece => piece.right + SLACK,
      ),
    )
    .map(around)
    .filter(rule => sizeOf(rule).width >= SHORTEST_RULE);

/** Whole lines, from the pieces in which they are drawn. */
export function joinRules(pieces: Area[]): Area[] {
  const [level, upright] = partition(pieces, isLevel);
  return [...joinLevel(level), ...joinLevel(upright.map(flip)).map(flip)];
}

export const passThrough = (rules: Area[], point: Point): boolean =>
  rules.some(rule => touches(rule, between(point, point), SLACK));

const distinct = (places: number[]): number[] =>
  overlapping(
    places,
    place => place,
    place => place + SLACK,
  ).map(([first = 0]) => first);

function cellsOf(rules: Area[]): RuledCell[] {
  const [level, upright] = partition(rules, isLevel);
  // Many tables are open at the sides.
  const { left, top, right, bottom } = around(rules);
  const xs = distinct([left, right, ...upright.map(rule => rule.left)]);
  const ys = distinct([top, bottom, ...level.map(rule => rule.top)]);
  const [columns, rows] = [xs.length - 1, ys.length - 1];
  const at = (places: number[], index: number): number =>
    ((places[Math.floor(index)] ?? 0) + (places[Math.ceil(index)] ?? 0)) / 2;
  const point = (column: number, row: number): Point => [
    at(xs, column),
    at(ys, row),
  ];
  const isOpen = (lines: Area[], column: number, row: number): boolean =>
    !passThrough(lines, point(column, row));
  const covered = new Set<number>();
  const cells: RuledCell[] = [];
  for (const index of range(columns * rows > MOST_CELLS ? 0 : columns * rows)) {
    if (covered.has(index)) {
      continue;
    }
    const [row, column] = [Math.floor(index / columns), index % columns];
    let [colspan, rowspan] = [1, 1];
    while (
      column + colspan < columns &&
      !covered.has(index + colspan) &&
      isOpen(upright, column + colspan, row + 0.5)
    ) {
      colspan++;
    }
    while (
      row + rowspan < rows &&
      range(colspan).every(step =>
        isOpen(level, column + step + 0.5, row + rowspan),
      )
    ) {
      rowspan++;
    }
    range(rowspan * colspan).forEach(step =>
      covered.add(
        index + Math.floor(step / colspan) * columns + (step % colspan),
      ),
    );
    cells.push({
      row,
      column,
      rowspan,
      colspan,
      ...between(point(column, row), point(column + colspan, row + rowspan)),
    });
  }
  return cells;
}

/** The tables and boxes that a page's lines draw, inner ones first. */
export function findRulings(rules: Area[]): Ruling[] {
  return sortBy(
    clusters(rules, (one, other) => touches(one, other, SLACK / 2))
      .filter(
        group => group.filter(isLevel).length >= 2 && !group.every(isLevel),
      )
      .map(group => ({ ...around(group), cells: cellsOf(group) })),
    [extentOf],
  );
}
