import { partition, sortBy } from 'es-toolkit';
import {
  BLANK_LINE,
  gridOf,
  isBlank,
  stampWords,
  type GridCell,
  type Part,
} from '../layout/parts';
import { rowsOf } from '../layout/grids';
import type { Area } from '../types';
import { around, contains, middleOf, sizeOf } from './geometry';
import { endsWithSpace, paragraphsFrom } from './paragraphs';
import type { Drawing } from './readDrawing';
import type { Glyph } from './readGlyphs';
import type { Ruling } from './rulings';
import { linesOf, phrasesOf, type Phrase, type TextLine } from './textLines';

const CELL_PADDING = 3;
const NARROWEST_GUTTER = 12;
const NARROWEST_COLUMN = 150;
const FEWEST_COLUMN_PHRASES = 8;

/** A figure or a table, where it lies on the page. */
export interface Placed extends Area {
  part: Part;
}

const sharedGaps = (gaps: Area[], line?: TextLine): Area[] =>
  gaps.filter(gap =>
    line?.gaps.some(other => other.left < gap.right && gap.left < other.right),
  );

/** Lines that part at the same places are a table without lines, or columns. */
const hasColumns = (lines: TextLine[]): boolean =>
  lines.some(({ gaps }, index) => {
    const shared = sharedGaps(gaps, lines[index + 1]);
    return shared.length > 1 || sharedGaps(shared, lines[index + 2]).length > 0;
  });

/** Where all the cells of a row have equally many lines, those may be rows with no line between them. */
const hidesRows = (row: GridCell[]): boolean =>
  row.length > 1 &&
  row.every(
    ({ parts }) => parts.length > 2 && parts.length === row[0]?.parts.length,
  );

/** Lines that share their height stand side by side, or make a fraction. */
const overlap = (lines: TextLine[]): boolean =>
  lines.some(
    ({ top, size }, index) =>
      top + size / 3 < (lines[index - 1]?.bottom ?? -Infinity),
  );

/** Where a page parts from top to bottom into two wide columns. */
function gutterOf(items: Area[]): number | undefined {
  const sorted = sortBy(items, ['left']);
  const all = around(items);
  let reached = -Infinity;
  return sorted.find(({ left, right }, index) => {
    const isGutter =
      left - reached >= NARROWEST_GUTTER &&
      Math.min(index, sorted.length - index) >= FEWEST_COLUMN_PHRASES &&
      Math.min(reached - all.left, all.right - left) >= NARROWEST_COLUMN;
    reached = Math.max(reached, right);
    return isGutter;
  })?.left;
}

/** Sorts a page's letters and figures into its tables, and all of them into reading order. */
export class Arrangement {
  /** Something stands in columns that no lines explain. */
  isUnsure = false;
  private readonly keepsSpaces: boolean;

  constructor(
    private glyphs: Glyph[],
    private placed: Placed[],
    private readonly shades: Drawing['shades'],
  ) {
    this.keepsSpaces = linesOf(phrasesOf(glyphs)).some(endsWithSpace);
  }

  addTable(ruling: Ruling): void {
    const grid = gridOf(
      ruling.cells.map(cell => {
        const isInside = (area: Area): boolean =>
          contains(cell, middleOf(area));
        const [glyphs, otherGlyphs] = partition(this.glyphs, isInside);
        const [placed, otherPlaced] = partition(this.placed, isInside);
        [this.glyphs, this.placed] = [otherGlyphs, otherPlaced];
        const room = {
          ...cell,
          left: cell.left + CELL_PADDING,
          right: cell.right - CELL_PADDING,
        };
        return {
          ...cell,
          ...sizeOf(cell),
          ruled: true,
          shade: this.shades.findLast(
            area =>
              contains(area, middleOf(cell)) &&
              area.left <= room.left &&
              area.right >= room.right,
          )?.shade,
          parts: this.inOrder(phrasesOf(glyphs), placed, room),
        };
      }),
    );
    this.isUnsure ||= rowsOf(grid.cells).some(hidesRows);
    const [stamp] = stampWords(grid) ?? [];
    if (stamp) {
      this.glyphs.push({ ...ruling, ...stamp });
    } else if (!isBlank(grid)) {
      this.placed.push({ ...ruling, part: grid });
    }
  }

  finish(): Part[] {
    return this.inColumns(phrasesOf(this.glyphs), this.placed);
  }

  private inColumns(phrases: Phrase[], placed: Placed[]): Part[] {
    const items = [...phrases, ...placed];
    const gutter = gutterOf(items);
    if (gutter === undefined) {
      return this.inOrder(phrases, placed, around(items));
    }
    this.isUnsure = true;
    return [true, false].flatMap(isLeft => {
      const isOnSide = ({ left }: Area): boolean => left < gutter === isLeft;
      return [
        ...this.inColumns(phrases.filter(isOnSide), placed.filter(isOnSide)),
        BLANK_LINE,
      ];
    });
  }

  private inOrder(phrases: Phrase[], placed: Placed[], room: Area): Part[] {
    let lines = linesOf(phrases);
    this.isUnsure ||= hasColumns(lines) || overlap(lines);
    const parts: Part[] = [];
    for (const { part, bottom } of sortBy(placed, ['top', 'left'])) {
      // Text that runs beside a picture is not cut by it.
      const [above, below] = partition(
        lines,
        line => middleOf(line)[1] < bottom,
      );
      parts.push(...paragraphsFrom(above, room, this.keepsSpaces), part);
      lines = below;
    }
    return [...parts, ...paragraphsFrom(lines, room, this.keepsSpaces)];
  }
}
