import { enclosing, isNamed, type Piece } from '../../html/dom';
import { findDate, readDate } from './dates';
import {
  AUTHOR_LABELS,
  DATE_LABELS,
  FACT_LABELS,
  onlyLabel,
  SURROUNDINGS,
} from './labels';

const STARTS_WITH_LABEL = new RegExp(`^[|·/ ]*(${FACT_LABELS})(?![가-힣])`);
const ENDS_WITH_LABEL = new RegExp(`(^| )(${FACT_LABELS}) ?:?$`);
const AFTER_DATE_LABEL = new RegExp(`(?:^| )(?:${DATE_LABELS}) ?:? ?(\\d.*)`);
const AUTHOR = new RegExp(
  `(?:${AUTHOR_LABELS}) ?:?(.*?)(?: [|·/](?: |$)|(?<= )(?:${FACT_LABELS})(?![가-힣])|$)`,
);
const LABEL_KINDS = [
  AUTHOR_LABELS,
  DATE_LABELS,
  '조회',
  '수정일',
  '추천수',
].map(labels => new RegExp(labels));
const SEPARATOR = /^[|·/:]$/;
const TIME_ALONE = /^\d\d:\d\d(:\d\d)?$/;
const OTHER_LABEL = onlyLabel('첨부 ?파일|내용|제목');
const LONGEST_FACT_LINE = 80;
const PIECES_PER_FACT = 4;

/** The run of labelled values that heads a post: 작성자, 등록일, 조회수. */
export interface PostFacts {
  author: string;
  postedAt: string;
  /** Where the run starts and ends among the page's pieces. */
  first: number;
  last: number;
}

function labelledDateAt(
  texts: string[],
  index: number,
  now: number,
): string | undefined {
  if (!LABEL_KINDS[1]?.test(texts[index] ?? '')) {
    return undefined;
  }
  const value =
    AFTER_DATE_LABEL.exec(
      texts.slice(index, index + PIECES_PER_FACT).join(' '),
    )?.[1] ?? '';
  return (
    findDate(value.slice(0, '2026년 12월 31일 (목) 오후 11:59:59'.length)) ??
    readDate(value.split(' ')[0] ?? '', now)
  );
}

/** Each label counts once, so a title or body that opens with 날짜 or 이름 stays whole. */
function addsLabel(text: string, run: string): boolean {
  const label = STARTS_WITH_LABEL.exec(text)?.[1] ?? '';
  return LABEL_KINDS.some(kind => kind.test(label) && !kind.test(run));
}

/** A title such as `날짜 2026.03.09`, just above the post's own 등록일. */
function isDateTitle(texts: string[], index: number): boolean {
  return (
    /^날짜.*\d/.test(texts[index] ?? '') &&
    texts
      .slice(index + 1, index + 1 + PIECES_PER_FACT)
      .some(text => /등록일|작성일/.test(text))
  );
}

function startOfRun(texts: string[], dateIndex: number): number {
  let first = dateIndex;
  for (
    let index = first - 1;
    index >= Math.max(0, first - PIECES_PER_FACT);
    index--
  ) {
    const run = texts.slice(first, dateIndex + 1).join(' ');
    first = addsLabel(texts[index] ?? '', run) ? index : first;
  }
  return first;
}

function endOfRun(texts: string[], first: number, dateIndex: number): number {
  let last = dateIndex;
  for (let index = last + 1; index < texts.length; index++) {
    const text = texts[index] ?? '';
    const run = texts.slice(first, index).join(' ');
    const isValue =
      (ENDS_WITH_LABEL.test(run) && !OTHER_LABEL.test(text)) ||
      (index <= dateIndex + 2 && TIME_ALONE.test(text));
    if (text && (addsLabel(text, run) || isValue)) {
      last = index;
    } else if (!SEPARATOR.test(text) || index > last + 1) {
      break;
    }
  }
  return last;
}

export function findPostFacts(
  pieces: Piece[],
  now: number,
): PostFacts | undefined {
  const lines = pieces.map(({ text, node }) =>
    text.length > LONGEST_FACT_LINE || isNamed(node.parent, 'caption')
      ? ''
      : text,
  );
  const texts = lines.map((text, index) =>
    isDateTitle(lines, index) ? '' : text,
  );
  for (const [index, { node }] of pieces.entries()) {
    const postedAt = labelledDateAt(texts, index, now);
    if (postedAt && !enclosing(node, ...SURROUNDINGS)) {
      const first = startOfRun(texts, index);
      const last = endOfRun(texts, first, index);
      const author =
        AUTHOR.exec(texts.slice(first, last + 1).join(' '))?.[1]?.trim() ?? '';
      return { author, postedAt, first, last };
    }
  }
  return undefined;
}
