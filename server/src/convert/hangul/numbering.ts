import { NUMERALS } from '../../documents/listMarkers';
import type { NumberLevel } from './styles';

type Numerals = (count: number) => string;

const series =
  (first: string, length: number): Numerals =>
  count =>
    count >= 1 && count <= length
      ? String.fromCharCode(first.charCodeAt(0) + count - 1)
      : '';

export const circled = series('①', 20);

/** By their names in HWPX, in the order of their codes in HWP. */
const NUMERALS_BY_NAME = new Map<string, Numerals>([
  ['DIGIT', String],
  ['CIRCLED_DIGIT', circled],
  ['ROMAN_CAPITAL', NUMERALS['upper-roman']],
  ['ROMAN_SMALL', NUMERALS['lower-roman']],
  ['LATIN_CAPITAL', NUMERALS['upper-alpha']],
  ['LATIN_SMALL', NUMERALS['lower-alpha']],
  ['CIRCLED_LATIN_CAPITAL', series('Ⓐ', 26)],
  ['CIRCLED_LATIN_SMALL', series('ⓐ', 26)],
  [
    'HANGUL_SYLLABLE',
    count =>
      '가나다라마바사아자차카타파하거너더러머버서어저처커터퍼허'.charAt(
        count - 1,
      ),
  ],
  ['CIRCLED_HANGUL_SYLLABLE', series('㉮', 14)],
  ['HANGUL_JAMO', NUMERALS['hangul-consonant']],
  ['CIRCLED_HANGUL_JAMO', series('㉠', 14)],
  ['HANGUL_PHONETIC', count => '일이삼사오육칠팔구십'.charAt(count - 1)],
  ['IDEOGRAPH', count => '一二三四五六七八九十'.charAt(count - 1)],
  ['CIRCLED_IDEOGRAPH', series('㊀', 10)],
]);

export const NUMERALS_NAMES = [...NUMERALS_BY_NAME.keys()];

/** Counts the paragraphs of one numbering, whose numbers are not in the text. */
export class Numbering {
  private readonly counts: number[] = [];

  constructor(private readonly levels: NumberLevel[]) {}

  next(level: number): string {
    const { pattern, start } = this.levels[level] ?? {};
    if (pattern === undefined || start === undefined) {
      return '';
    }
    this.counts[level] = (this.counts[level] ?? start - 1) + 1;
    this.counts.length = level + 1;
    const path = (): string =>
      Array.from(this.counts, (_, outer) => this.spell(outer)).join('.');
    return pattern.replace(/\^([\dnN])/g, (_, sign: string) =>
      /\d/.test(sign)
        ? this.spell(Number(sign) - 1)
        : path() + (sign === 'N' ? '.' : ''),
    );
  }

  private spell(level: number): string {
    const { numerals = '', start = 1 } = this.levels[level] ?? {};
    const count = this.counts[level] ?? start;
    return NUMERALS_BY_NAME.get(numerals)?.(count) || String(count);
  }
}
