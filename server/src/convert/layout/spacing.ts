import { withoutSpaces, withText, wordsOf, type Span } from './parts';

export const NO_BREAK = '\u00a0';
const LONGEST_LEADER = 6;

const LETTER = '[가-힣一-鿿]';
const SPACED_OUT = new RegExp(
  `${LETTER}(?= )(?<![\\p{L}\\d].)(?: +${LETTER}(?![\\p{L}\\d]))+`,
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
const WIDE_SPACES = /^ +| {3,}/g;
const RULE_CHARACTERS = new RegExp(
  `^(?:${STROKE.source}|[\\s<([>)\\]절취선자르는곳]){${2 * LONGEST_LEADER}}`,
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
  const changes: { at: number; text: string }[] = [];
  // `matchAll` would copy the pattern for each paragraph.
  for (let match; (match = pattern.exec(words));) {
    const write = writerFor(match);
    for (let offset = 0; write && offset < match[0].length; offset++) {
      const text = write(match[0].charAt(offset), offset);
      changes.push({ at: match.index + offset, text });
    }
  }
  if (changes.length === 0) {
    return spans;
  }
  let end = 0;
  let done = 0;
  return spans.map(span => {
    let from = end;
    let text = '';
    end += span.text.length;
    for (let next; (next = changes[done]) && next.at < end; done++) {
      text += words.slice(from, next.at) + next.text;
      from = next.at + 1;
    }
    return withText(span, text + words.slice(from, end));
  });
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
    if (!/[^\S ]| {4}/.test(span.text)) {
      return span;
    }
    const text = span.text.replaceAll('\t', '    ').replace(/[^\S ]/g, ' ');
    // Underlined spaces are a blank to write on.
    return withText(
      span,
      span.format.underline ? text.replace(/ {4,}/g, '_____') : text,
    );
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
    WIDE_SPACES,
    ({ index }) =>
      () =>
        index === 0 ? '' : NO_BREAK,
  );
}

/** For a typed line across the page, its words: 절취선, or none. */
export function ruleWords(spans: Span[]): string | undefined {
  const typed = wordsOf(spans);
  if (!RULE_CHARACTERS.test(typed)) {
    return undefined;
  }
  const letters = withoutSpaces(typed);
  const words = letters.replace(STROKE, '').replace(/^[<([]|[>)\]]$/g, '');
  return letters.length - words.length > 2 * LONGEST_LEADER &&
    /^(절취선?|자르는[선곳])?$/.test(words)
    ? words
    : undefined;
}
