import { concatMap } from '../concatMap';
import type { Part } from '../layout/parts';

/** A line as the word processor last set it. Files that other programs wrote may have none. */
export interface SetLine {
  firstCharacter: number;
  top: number;
  width: number;
}

/** An object that is anchored in a paragraph, but lies elsewhere on the page. */
export interface Float {
  parts: Part[];
  /** How far under the paragraph's top. */
  offset: number;
  height: number;
  /** Something stands before it in its paragraph. */
  follows: boolean;
}

export interface SetParagraph {
  parts: Part[];
  lines: SetLine[];
  floats: Float[];
}

// An object this near a paragraph's top counts as level with it.
const SLACK = 8;

function topOf(
  { offset, height, follows }: Float,
  paragraphTop: number,
  lineAbove: number,
): number {
  const hasPushedText =
    paragraphTop - lineAbove >= offset + height && height > 4 * SLACK;
  if (Math.abs(offset) > SLACK && !(hasPushedText && offset > 0)) {
    return paragraphTop + offset - SLACK;
  }
  return follows && !hasPushedText ? paragraphTop : paragraphTop - 1;
}

/** Puts floating objects where the eye meets them. A line above the one before it begins a page. */
export function inReadingOrder(paragraphs: SetParagraph[]): {
  parts: Part[];
  pageCount: number;
} {
  const isSet = paragraphs.some(({ lines }) =>
    lines.some(line => line.top > 0),
  );
  const placed: { page: number; top: number; parts: Part[] }[] = [];
  let [page, lowest] = [1, -1];
  const reach = (top: number): void => {
    page += Number(top < lowest || (top === 0 && lowest === 0));
    lowest = top;
  };
  for (const { parts, lines, floats } of paragraphs) {
    const previous = lowest;
    // Where no lines are set, each paragraph counts as a page, so its objects stay with it.
    reach(isSet ? (lines[0]?.top ?? lowest + 2) : 0);
    placed.push({ page, top: lowest, parts });
    for (const float of floats) {
      placed.push({
        page,
        top: topOf(float, lowest, previous < lowest ? previous : 0),
        parts: float.parts,
      });
    }
    lines.forEach((line, index) => index > 0 && reach(line.top));
  }
  placed.sort((one, other) => one.page - other.page || one.top - other.top);
  return {
    parts: concatMap(placed, ({ parts }) => parts),
    pageCount: isSet ? page : 1,
  };
}
