import type { Size } from '../layout/parts';
import type { Area } from '../types';

export type Point = [x: number, y: number];
export type Matrix = [number, number, number, number, number, number];
export type Placing = (x: number, y: number) => Point;

export const within =
  (outer: Placing, [a, b, c, d, e, f]: Matrix): Placing =>
  (x, y) =>
    outer(a * x + c * y + e, b * x + d * y + f);

export const between = ([x1, y1]: Point, [x2, y2]: Point): Area => ({
  left: Math.min(x1, x2),
  top: Math.min(y1, y2),
  right: Math.max(x1, x2),
  bottom: Math.max(y1, y2),
});

export const around = (areas: Area[]): Area =>
  areas.reduce(
    (all, area) => ({
      left: Math.min(all.left, area.left),
      top: Math.min(all.top, area.top),
      right: Math.max(all.right, area.right),
      bottom: Math.max(all.bottom, area.bottom),
    }),
    { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity },
  );

export const overlapOf = (one: Area, other: Area): Area => ({
  left: Math.max(one.left, other.left),
  top: Math.max(one.top, other.top),
  right: Math.min(one.right, other.right),
  bottom: Math.min(one.bottom, other.bottom),
});

export const sizeOf = ({ left, top, right, bottom }: Area): Size => ({
  width: right - left,
  height: bottom - top,
});

export const shortSideOf = (area: Area): number =>
  Math.min(sizeOf(area).width, sizeOf(area).height);

export const extentOf = (area: Area): number =>
  sizeOf(area).width * sizeOf(area).height;

export const middleOf = ({ left, top, right, bottom }: Area): Point => [
  (left + right) / 2,
  (top + bottom) / 2,
];

export const contains = (
  { left, top, right, bottom }: Area,
  [x, y]: Point,
): boolean => x >= left && x < right && y >= top && y < bottom;

export const touches = (one: Area, other: Area, slack: number): boolean =>
  one.left <= other.right + slack &&
  other.left <= one.right + slack &&
  one.top <= other.bottom + slack &&
  other.top <= one.bottom + slack;

/** Groups the items that belong together, directly or through others. */
export function clusters<Item>(
  items: Item[],
  belong: (one: Item, other: Item) => boolean,
): Item[][] {
  const loose = new Set(items);
  const groups: Item[][] = [];
  for (const first of loose) {
    const group = [first];
    loose.delete(first);
    for (const member of group) {
      for (const other of loose) {
        if (belong(member, other)) {
          loose.delete(other);
          group.push(other);
        }
      }
    }
    groups.push(group);
  }
  return groups;
}
