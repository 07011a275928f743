import type { Part } from '../layout/parts';

/** A line as the word processor last set it. Files that other programs wrote may have none. */
export interface SetLine {
  firstCharacter: number;
  top: number;
  height: number;
  width: number;
}

/** An object that is anchored in a paragraph, but lies elsewhere on the page. */
export interface Float {
  parts: Part[];
  /** How far under the paragraph's top. */
  offset: number;
}

export interface SetParagraph {
  parts: Part[];
  lines: SetLine[];
  floats: Float[];
}

const USUAL_LINE_HEIGHT = 10;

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
    const [first, ...others] = lines;
    // Where no lines are set, each paragraph counts as a page, so its objects stay with it.
    reach(isSet ? (first?.top ?? lowest + 1) : 0);
    const slack = (first?.height ?? USUAL_LINE_HEIGHT) / 2;
    placed.push({ page, top: lowest, parts });
    for (const float of floats) {
      placed.push({
        page,
        top: lowest + float.offset - Math.min(slack, USUAL_LINE_HEIGHT),
        parts: float.parts,
      });
    }
    others.forEach(line => reach(line.top));
  }
  return {
    parts: placed
      .sort((one, other) => one.page - other.page || one.top - other.top)
      .flatMap(({ parts }) => parts),
    pageCount: isSet ? page : 1,
  };
}
