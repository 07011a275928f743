import { wordsOf, type Span } from './parts';

export const NO_BREAK = '\u00a0';
const LONGEST_LEADER = 6;

const LETTER = '[가-힣一-鿿]';
const SPACED_OUT = new RegExp(
  `(?<![\\p{L}\\d])${LETTER}(?: +${LETTER}(?![\\p{L}\\d]))+`,
  'gu',
);
// These stand apart because each is a choice, or follows a blank.
const SEPARATE_WORDS =
  /^([월화수목금토일]+|년월일?|시분|반번|남[여녀]|상중?하|유무|[초중고]+|가부|찬반|만세)$/;
const STROKE = /[-=_.․·‧∙•‥…⋯ㆍ~*━─―—–－┈═✂✄]/g;
const LEADER = new RegExp(
  `(${STROKE.source})(?: ?\\1){${LONGEST_LEADER},}`,
  'g',
);

/** Rewrites each character of each match, so that every one keeps its format. */
function rewrite(
  spans: Span[],
  pattern: RegExp,
  writerFor: (
    match: RegExpExecArray,
  ) => ((character: string, offset: number) => string) | undefined,
): Span[] {
  const words = wordsOf(spans);
  const matches = [...words.matchAll(pattern)];
  if (matches.length === 0) {
    return spans;
  }
  const characters = words.split('');
  for (const match of matches) {
    const write = writerFor(match);
    for (let offset = 0; write && offset < match[0].length; offset++) {
      characters[match.index + offset] = write(match[0].charAt(offset), offset);
    }
  }
  let end = 0;
  return spans.map(span => ({
    ...span,
    text: characters.slice(end, (end += span.text.length)).join(''),
  }));
}

/** 가 정 통 신 문 and 일    시: are one word each, but 할 수 is two. */
function isOneWord({ 0: spaced, index, input }: RegExpExecArray): boolean {
  const word = spaced.replaceAll(' ', '');
  const before = input.slice(Math.max(0, index - 40), index);
  const after = input.slice(index + spaced.length, index + spaced.length + 40);
  const opensLine = /^\P{L}*(\p{L}[.)]\P{L}*)?$/u.test(before);
  return (
    !SEPARATE_WORDS.test(word) &&
    (word.length >= 6 ||
      (opensLine && /^[^\p{L}\d]*($|\()/u.test(after)) ||
      ((opensLine || before.endsWith('  ')) && /^ *[:：]/.test(after)))
  );
}

/** Undoes what writers do with spaces and dashes to fill a sheet of paper. */
export function closeUp(written: Span[]): Span[] {
  let spans = written.map(span => {
    const text = span.text.replaceAll('\t', '    ').replace(/[^\S ]/g, ' ');
    // Underlined spaces are a blank to write on.
    return {
      ...span,
      text: span.format.underline ? text.replace(/ {4,}/g, '_____') : text,
    };
  });
  spans = rewrite(spans, SPACED_OUT, match =>
    isOneWord(match) ? character => character.trim() : undefined,
  );
  spans = rewrite(
    spans,
    LEADER,
    () => (character, offset) => (offset < LONGEST_LEADER ? character : ''),
  );
  return rewrite(
    spans,
    /^ +| {3,}/g,
    ({ index }) =>
      () =>
        index === 0 ? '' : NO_BREAK,
  );
}

/** For a typed line across the page, its words: 절취선, or none. */
export function ruleWords(spans: Span[]): string | undefined {
  const letters = wordsOf(spans).replace(/\s+/g, '');
  const words = letters.replace(STROKE, '').replace(/^[<([]|[>)\]]$/g, '');
  return letters.length - words.length > 2 * LONGEST_LEADER &&
    /^(절취선?|자르는[선곳])?$/.test(words)
    ? words
    : undefined;
}
