import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

export function visibleLength(text: string): number {
  return countGraphemes(text.normalize('NFC'));
}

/** The first `length` visible characters: an emoji or a syllable is never split. */
export function cutToLength(text: string, length: number): string {
  const kept: string[] = [];
  for (const character of splitGraphemes(text.normalize('NFC'))) {
    if (kept.length === length) {
      break;
    }
    kept.push(character);
  }
  return kept.join('');
}

// Hangul fillers and the empty Braille cell are letters and signs that draw nothing.
const BLANK = /^[\s\u2800\p{Default_Ignorable_Code_Point}\p{M}]*$/u;

// One visible character can hold any number of combining marks, so code units are capped too.
const CODE_UNITS_PER_CHARACTER = 20;

/** One line that a person typed, trimmed and composed. */
export function typedLineSchema(least: number, most: number): z.ZodString {
  const lengthRule = `must be ${least} to ${most} characters`;
  return z
    .string()
    .max(most * CODE_UNITS_PER_CHARACTER, { error: lengthRule, abort: true })
    .trim()
    .normalize('NFC')
    .refine(
      text => !/[\p{Cc}\p{Cs}]/u.test(text),
      'must not hold control characters',
    )
    .refine(text => least === 0 || !BLANK.test(text), {
      error: lengthRule,
      abort: true,
    })
    .refine(text => {
      const length = visibleLength(text);
      return length >= least && length <= most;
    }, lengthRule);
}
