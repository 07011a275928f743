import { maxBy, median, sortBy, windowed } from 'es-toolkit';
import { withCommonGlyphs } from '../../documents/glyphs';
import type { Span } from '../layout/parts';
import type { Area } from '../types';
import { around, middleOf, sizeOf } from './geometry';
import type { Glyph } from './readGlyphs';

// Gaps are in shares of the type size.
const WORD_GAP = 0.17;
const WIDE_GAP = 2.2;

/** Letters that follow each other closely on one baseline. */
export interface Phrase extends Area {
  glyphs: Glyph[];
}

export interface TextLine extends Area {
  spans: Span[];
  size: number;
  /** Where its phrases stand far apart, as the columns of a table do. */
  gaps: Area[];
}

export const isInk = (glyph: Glyph): boolean => glyph.text.trim() !== '';

const areLevel = (one: Area, other: Area): boolean =>
  Math.abs(middleOf(one)[1] - middleOf(other)[1]) <=
  Math.max(sizeOf(one).height, sizeOf(other).height) * 0.5;

const gapBetween = (one: Glyph, next: Glyph): number =>
  (next.left - one.right) / Math.max(one.size, next.size);

/** Writers squeeze a line to make it fit, and its spaces shrink with it. */
const letterGap = (glyphs: Glyph[]): number =>
  Math.min(
    0,
    median(
      windowed(glyphs, 2).map(([one, next]) =>
        one && next ? gapBetween(one, next) : 0,
      ),
    ) || 0,
  );

export function phrasesOf(glyphs: Glyph[]): Phrase[] {
  const phrases: Glyph[][] = [];
  let last: Glyph | undefined;
  for (const glyph of glyphs) {
    const gap =
      last && areLevel(last, glyph) ? gapBetween(last, glyph) : Infinity;
    const follows = gap > -1.5 && gap < WIDE_GAP;
    if (!follows && isInk(glyph)) {
      phrases.push([glyph]);
    } else if (follows) {
      phrases.at(-1)?.push(glyph);
    }
    last = isInk(glyph) ? glyph : last;
  }
  return phrases.map(members => ({
    ...around(members.filter(isInk)),
    glyphs: members,
  }));
}

/** Latin letters borrowed from another font stand unevenly, and a space would break an address. */
const isInAddress = (word: string, next: Glyph): boolean =>
  /(^|[:(])ht$|(http|www)[!-~]*$/.test(word + next.text);

function lineOf(phrases: Phrase[]): TextLine {
  const spans: Span[] = [];
  const gaps: Area[] = [];
  let last: Glyph | undefined;
  let hasSpace = false;
  let word = '';
  const add = (text: string, { format, size }: Glyph): void => {
    const open = spans.at(-1);
    word = text.trim() && word.slice(-200) + text;
    if (open?.format === format) {
      open.text += text;
    } else {
      spans.push({ text, format, size });
    }
  };
  const glyphs = sortBy(phrases, ['left']).flatMap(phrase => phrase.glyphs);
  const wordGap = letterGap(glyphs) + WORD_GAP;
  for (const glyph of glyphs) {
    if (!isInk(glyph)) {
      hasSpace = true;
      continue;
    }
    const gap = last ? gapBetween(last, glyph) : 0;
    if (last && gap >= WIDE_GAP) {
      add('    ', last);
      gaps.push({ ...glyph, left: last.right, right: glyph.left });
    } else if (
      last &&
      (hasSpace || gap >= wordGap + (isInAddress(word, glyph) ? WORD_GAP : 0))
    ) {
      add(' ', last);
    }
    add(glyph.text, glyph);
    [last, hasSpace] = [glyph, false];
  }
  if (last && hasSpace) {
    add(' ', last);
  }
  return {
    ...around(phrases),
    spans: spans.map(span => ({ ...span, text: withCommonGlyphs(span.text) })),
    size: maxBy(spans, span => span.text.length)?.size ?? 0,
    gaps,
  };
}

/** From top to bottom, whatever the order of drawing. */
export function linesOf(phrases: Phrase[]): TextLine[] {
  const rows: Phrase[][] = [];
  for (const phrase of sortBy(phrases, [area => middleOf(area)[1]])) {
    const row = rows.at(-1);
    const widest = row && maxBy(row, member => sizeOf(member).width);
    if (widest && areLevel(widest, phrase)) {
      row.push(phrase);
    } else {
      rows.push([phrase]);
    }
  }
  return rows.map(lineOf);
}
