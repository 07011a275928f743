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

export interface CellPlace {
  row: number;
  column: number;
  rowspan: number;
  colspan: number;
}

export interface GridCell extends Box, CellPlace {}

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

// Parts are made by these functions and not by spreads, so that V8 sees one shape of each.

export const paragraphOf = (
  spans: Span[],
  setting?: Pick<Paragraph, 'align' | 'indent' | 'fillsLine'>,
): Paragraph => ({
  type: 'paragraph',
  spans,
  align: setting?.align,
  indent: setting?.indent ?? 0,
  fillsLine: setting?.fillsLine,
});

export const withText = (span: Span, text: string): Span =>
  span.icon
    ? { ...span, text }
    : { text, format: span.format, size: span.size };

export const cellOf = (
  { width, height, ruled, shade, parts }: Box,
  { row, column, rowspan, colspan }: CellPlace,
): GridCell => ({
  width,
  height,
  ruled,
  shade,
  parts,
  row,
  column,
  rowspan,
  colspan,
});

export function withParts(cell: GridCell, parts: Part[]): GridCell {
  const copy = cellOf(cell, cell);
  copy.parts = parts;
  return copy;
}

export const BLANK_LINE = paragraphOf([]);

export const gridOf = (cells: GridCell[]): Grid => ({ type: 'grid', cells });

export const boxOf = (box: Box): Grid =>
  gridOf([cellOf(box, { row: 0, column: 0, rowspan: 1, colspan: 1 })]);

export const wordsOf = (spans: Span[]): string =>
  spans.reduce((words, span) => words + span.text, '');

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

export function figuresOf(parts: Part[]): Figure[] {
  const figures: Figure[] = [];
  for (const part of leavesOf(parts)) {
    if (part.type === 'figure') {
      figures.push(part);
    } else {
      part.spans.forEach(({ icon }) => icon && figures.push(icon));
    }
  }
  return figures;
}

export const withoutSpaces = (words: string): string =>
  words.replace(/\s+/g, '');

/** The text without its spaces, which letters use for layout. It may stop once it has over `enough`. */
export function lettersOf(parts: Part[], enough = Infinity): string {
  let letters = '';
  for (const part of leavesOf(parts)) {
    if (part.type === 'paragraph' && letters.length <= enough) {
      letters += withoutSpaces(wordsOf(part.spans));
    }
  }
  return letters;
}

export const isLonger = (parts: Part[], letters: number): boolean =>
  lettersOf(parts, letters).length > letters;

export const hasWords = ({ spans }: Pick<Paragraph, 'spans'>): boolean =>
  spans.some(span => span.text.trim());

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
  const counts = new Map<number, number>();
  let left = 0;
  for (const { spans } of paragraphsOf(parts)) {
    for (const { size, text } of spans) {
      const count = text.trim().length;
      counts.set(size, (counts.get(size) ?? 0) + count);
      left += count / 2;
    }
  }
  return (
    [...counts.keys()]
      .sort((one, other) => one - other)
      .find(size => (left -= counts.get(size) ?? 0) < 0) ?? 0
  );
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
