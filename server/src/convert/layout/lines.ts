import { memoize } from 'es-toolkit';
import {
  hasWords,
  paragraphOf,
  withoutSpaces,
  wordsOf,
  type Paragraph,
  type Part,
  type Span,
} from './parts';

const MARKER =
  /^\s*(\(?(\d{1,2}|[가나다라마바사아자차카타파하ㄱ-ㅎa-zA-Z])\)|(\d{1,2}|[가나다라마바사아자차카타파하ㄱ-ㅎa-zA-ZⅠ-Ⅻ])\.(?! ?\d{1,2}\.)|[-–―*※·ㆍ•∙‣⁃ㅇ→⇒\p{So}\p{No}])/u;
const LABEL = /^[^:：.]{0,12}[가-힣][:：]/;
// Particles and connectives, after which a sentence has to go on.
const UNFINISHED = /([은는을를의에와과로고며여서및,]|[위대관통]한|[하되]도록)$/;
const TAB_SPACES = 4;
const [FIRST_NARROW, LAST_NARROW] = [0x20, 0x10ff];

type Line = Pick<Paragraph, 'spans'>;

export const endsWord = (text: string): boolean =>
  UNFINISHED.test(text.trimEnd().slice(-3));

const kindOf = memoize((marker: string) =>
  marker
    .replace(/\d+/, '1')
    .replace(/[가-힣]/, '가')
    .replace(/[a-z]/i, 'a')
    .replace(/\p{Nl}/u, 'Ⅰ')
    .replace(/\p{No}/u, '①'),
);

/** The kind of number or bullet that it begins with: the same for 1. and 2., and for ① and ②. */
export function markerOf({ spans }: Line): string | undefined {
  const typed = MARKER.exec(wordsOf(spans))?.[1];
  return spans[0]?.icon?.key ?? (typed && kindOf(typed));
}

const isItem = (line: Line): boolean => markerOf(line) !== undefined;

/** It begins as a line of its own does: with a number, a bullet or a label. */
export const beginsAnew = (line: Line): boolean =>
  isItem(line) || LABEL.test(withoutSpaces(wordsOf(line.spans)));

/** An estimate: Hangul is as wide as it is high, and most else half as wide. */
export function printedWidth(spans: Span[]): number {
  let width = 0;
  for (const { text, size } of spans) {
    let halves = 2 * text.length;
    for (let at = 0; at < text.length; at++) {
      const code = text.charCodeAt(at);
      halves -= Number(code >= FIRST_NARROW && code <= LAST_NARROW);
    }
    width += (size * halves) / 2;
  }
  return width;
}

/** Where its first word stands, whether a margin or spaces put it there. */
export function startOf({ indent, spans }: Paragraph): number {
  let spaces = 0;
  for (const { text } of spans) {
    const count = text.length - text.trimStart().length;
    for (let at = 0; at < count; at++) {
      spaces += text[at] === '\t' ? TAB_SPACES : 1;
    }
    if (count < text.length) {
      break;
    }
  }
  return indent + (spaces * (spans[0]?.size ?? 0)) / 2;
}

function goesOn(above: Paragraph, line: Paragraph): boolean {
  if (!above.fillsLine || above.align || line.align || !hasWords(line)) {
    return false;
  }
  const words = wordsOf(above.spans).trimEnd();
  // Spaces tuck the sentence's end under the first word of its item.
  const hangs =
    /^(?![다요음함임됨])[가-힣]/.test(words.slice(-1)) &&
    startOf(line) > startOf(above) &&
    /^ +\S.{0,50}(니다|세요)\.? *$/.test(wordsOf(line.spans));
  return (endsWord(words) || hangs) && !beginsAnew(line);
}

/** Joins the sentences that a writer broke at the paper's edge. */
export function rejoinBrokenLines(parts: Part[]): Part[] {
  const joined: Part[] = [];
  parts.forEach((part, index) => {
    const [above, open] = [parts[index - 1], joined.at(-1)];
    if (part.type !== 'paragraph') {
      joined.push(part);
    } else if (
      above?.type === 'paragraph' &&
      open?.type === 'paragraph' &&
      goesOn(above, part)
    ) {
      const first = part.spans.findIndex(span => span.text.trim());
      open.spans.push(
        ...part.spans
          .slice(first)
          .map((span, place) =>
            place === 0 ? { ...span, text: ` ${span.text.trimStart()}` } : span,
          ),
      );
    } else {
      joined.push(paragraphOf(part.spans.slice(), part));
    }
  });
  return joined;
}
