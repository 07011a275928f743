import type { Picture, TextFormat } from '../../documents/blocks';
import type { PreparedPicture } from '../types';

/** Sizes are in points throughout. */
export interface Size {
  width: number;
  height: number;
}

export interface Span {
  text: string;
  format: TextFormat;
  size: number;
  /** A picture that stands in the line. Its span has no text. */
  icon?: Figure;
}

export interface Paragraph {
  type: 'paragraph';
  spans: Span[];
  align?: TextFormat['align'];
  indent: number;
  /** Its last line reaches the margin, so the writer may have broken it by hand. */
  fillsLine?: boolean;
}

export interface Figure extends Size {
  type: 'figure';
  /** The same for figures that show the same. */
  key: string;
  /** What it takes in the file, which tells what preparing it will cost. */
  storedBytes: number;
  prepare(): Promise<PreparedPicture>;
}

/** A figure as the phone gets it, with the links in its QR codes. */
export type ShownPicture = Picture & Size & { links: string[] };

export interface Box extends Size {
  shade?: string;
  /** It has lines around it. */
  ruled: boolean;
  parts: Part[];
}

export interface GridCell extends Box {
  row: number;
  column: number;
  rowspan: number;
  colspan: number;
}

/** A table as it was drawn, which may be a frame, an ornament or a text box. */
export interface Grid {
  type: 'grid';
  /** Row by row. */
  cells: GridCell[];
}

/** A piece of a printed page, before it is reflowed for a phone. */
export type Part = Paragraph | Figure | Grid;

export interface PrintedLetter {
  parts: Part[];
  /** Running headers and footers. */
  margins: Part[];
  pageCount: number;
}

export const paragraphOf = (spans: Span[]): Paragraph => ({
  type: 'paragraph',
  spans,
  indent: 0,
});

export const BLANK_LINE = paragraphOf([]);

export const gridOf = (cells: GridCell[]): Grid => ({ type: 'grid', cells });

export const boxOf = (box: Box): Grid =>
  gridOf([{ ...box, row: 0, column: 0, rowspan: 1, colspan: 1 }]);

export const wordsOf = (spans: Span[]): string =>
  spans.map(span => span.text).join('');

/** Paragraphs and figures at any depth, in reading order. */
export function leavesOf(
  parts: Part[],
  leaves: (Paragraph | Figure)[] = [],
): (Paragraph | Figure)[] {
  for (const part of parts) {
    if (part.type === 'grid') {
      part.cells.forEach(cell => leavesOf(cell.parts, leaves));
    } else {
      leaves.push(part);
    }
  }
  return leaves;
}

export const paragraphsOf = (parts: Part[]): Paragraph[] =>
  leavesOf(parts).filter(part => part.type === 'paragraph');

export const figuresOf = (parts: Part[]): Figure[] =>
  leavesOf(parts).flatMap(part =>
    part.type === 'figure' ? part : part.spans.flatMap(span => span.icon ?? []),
  );

/** The text without its spaces, which letters use for layout. */
export const lettersOf = (parts: Part[]): string =>
  paragraphsOf(parts)
    .map(({ spans }) => wordsOf(spans))
    .join('')
    .replace(/\s+/g, '');

export const isBlank = (part: Part): boolean =>
  part.type === 'grid'
    ? !part.cells.some(isFilled)
    : part.type === 'paragraph' &&
      !part.spans.some(span => span.icon ?? span.text.trim());

export const isFilled = (cell: GridCell): boolean => !cell.parts.every(isBlank);

const SPACE: Span = { text: ' ', format: {}, size: 0 };

/** All the words as one line. */
export const inOneLine = (parts: Part[]): Span[] =>
  paragraphsOf(parts)
    .filter(paragraph => !isBlank(paragraph))
    .flatMap(({ spans }) => [SPACE, ...spans])
    .slice(1);

/** The type size of the middle letter, when all are sorted by size. */
export function usualSize(parts: Part[]): number {
  const spans = paragraphsOf(parts)
    .flatMap(paragraph => paragraph.spans)
    .map(({ size, text }) => ({ size, count: text.trim().length }))
    .sort((one, other) => one.size - other.size);
  let left = spans.reduce((sum, { count }) => sum + count, 0) / 2;
  return spans.find(({ count }) => (left -= count) < 0)?.size ?? 0;
}

const LONGEST_STAMP = 8;
const WIDEST_STAMP = 80;

/** A word in a small box of its own, such as 직인생략 beside the principal's name, as words of that line. */
export function stampWords(part: Part): Span[] | undefined {
  const [cell, other] = part.type === 'grid' ? part.cells : [];
  if (
    !cell ||
    other ||
    cell.width > WIDEST_STAMP ||
    figuresOf([part]).length > 0
  ) {
    return undefined;
  }
  const letters = lettersOf([part]);
  return letters && letters.length <= LONGEST_STAMP
    ? [{ text: ` [${letters}] `, format: {}, size: usualSize([part]) }]
    : undefined;
}
