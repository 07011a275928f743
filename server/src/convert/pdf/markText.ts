import type { TextFormat } from '../../documents/blocks';
import type { Area } from '../types';
import { around, contains, middleOf, touches } from './geometry';
import type { Glyph } from './readGlyphs';
import { isLevel } from './rulings';

// How far down a letter a line runs, in shares of its size.
const STRIKE = [0.3, 0.72] as const;
const UNDERLINE = [0.8, 1.25] as const;
const OVERHANG = 0.7;

export function restyle(glyphs: Glyph[], change: TextFormat): void {
  glyphs.forEach(glyph => (glyph.format = { ...glyph.format, ...change }));
}

export const glyphsIn = (area: Area, glyphs: Glyph[]): Glyph[] =>
  glyphs.filter(glyph => contains(area, middleOf(glyph)));

function crossedBy(
  rule: Area,
  glyphs: Glyph[],
  [from, to]: readonly [number, number],
): Glyph[] {
  const [, y] = middleOf(rule);
  return glyphs.filter(
    ({ left, right, top, size }) =>
      y >= top + from * size &&
      y <= top + to * size &&
      left + right > 2 * rule.left &&
      left + right < 2 * rule.right,
  );
}

/** It begins where its first letter does and ends near its last, which a line that merely passes does not. */
function fits(rule: Area, crossed: Glyph[]): boolean {
  const { left, right } = around(crossed);
  const size = crossed[0]?.size ?? 0;
  return (
    Math.abs(rule.left - left) <= size * OVERHANG &&
    Math.abs(rule.right - right) <= size * OVERHANG
  );
}

/** A PDF underlines and strikes out with plain lines. Marks their letters, and gives the other lines. */
export function markRuledText(glyphs: Glyph[], rules: Area[]): Area[] {
  const uprights = rules.filter(rule => !isLevel(rule));
  return rules.filter(rule => {
    if (!isLevel(rule)) {
      return true;
    }
    const struck = crossedBy(rule, glyphs, STRIKE);
    if (fits(rule, struck)) {
      restyle(struck, { strike: true });
      return false;
    }
    const over = crossedBy(rule, glyphs, UNDERLINE);
    if (
      !fits(rule, over) ||
      uprights.some(upright => touches(upright, rule, 1))
    ) {
      return true;
    }
    restyle(over, { underline: true });
    return false;
  });
}
