import { searchForm, type AttachmentContent } from '@notice-board/contract';

const LEAST_SHARED = 0.85;
const PAGE_NUMBER = /^\s*(-\s*\d+\s*-|\d+\s*\/\s*\d+|\d)\s*$/gm;
/** A whole number, with the syllable that says what it counts. */
const FIGURE = /\d+(?:[,:]\d+)*[가-힣]?/g;

export type NamedLetter = { name: string } & Pick<
  AttachmentContent,
  'kind' | 'text'
>;

const stemOf = (name: string): string =>
  searchForm(name.replace(/(\.(hwpx?|pdf))+$/i, ''));

/** Pairs of letters, since a PDF wraps and orders the same words in its own way. */
function pairsOf(text: string): Set<string> {
  const letters = searchForm(text).replace(/[^\p{L}]/gu, '');
  return new Set(
    letters
      .split('')
      .slice(1)
      .map((letter, index) => letters[index] + letter),
  );
}

// A lone digit may be a list's number, which only one of the two spells out.
const figuresOf = (text: string): string[] =>
  (text.replace(PAGE_NUMBER, '').match(FIGURE) ?? []).filter(
    figure => figure.length > 1,
  );

function holdsFiguresOf(text: string, other: string): boolean {
  const numbers = new Set(text.match(/\d+(?:[,:]\d+)*/g));
  const form = searchForm(text);
  return figuresOf(other).every(
    figure => form.includes(figure) && numbers.has(figure.replace(/\D$/, '')),
  );
}

/** Whether a PDF only repeats a Hangul file. One other fee, date or grade makes it a letter of its own. */
export function isPrintOf(pdf: NamedLetter, original: NamedLetter): boolean {
  if (pdf.kind !== 'pdf' || !original.kind?.startsWith('hwp')) {
    return false;
  }
  const [printed, written] = [pairsOf(pdf.text), pairsOf(original.text)];
  if (printed.size === 0) {
    return stemOf(pdf.name) === stemOf(original.name);
  }
  const shared = [...printed].filter(pair => written.has(pair)).length;
  return (
    shared >= LEAST_SHARED * Math.max(printed.size, written.size) &&
    holdsFiguresOf(pdf.text, original.text)
  );
}
