import type { AnyNode, Element } from 'domhandler';
import { elementsIn, enclosing, isWithin, textOf, tidy } from '../../html/dom';
import type { Link } from './links';

export const DATE_LABELS =
  '등록일시|등록일자|등록일|작성일시|작성일자|작성일|게시일자|게시일|날짜';
export const AUTHOR_LABELS = '작성자|등록자|글쓴이|이름';
export const FACT_LABELS = `${DATE_LABELS}|${AUTHOR_LABELS}|조회수|조회|수정일|추천수`;

/** Matches a text that is only one of the labels. */
export function onlyLabel(labels: string): RegExp {
  return new RegExp(`^(?:${labels}) ?:?$`);
}

export const TITLE_LABEL = onlyLabel('(?:글 ?)?제 ?목');
export const DATE_LABEL = onlyLabel(DATE_LABELS);

export const BOARD_BUTTON = /^(목록|리스트|[▲▼△▽ ]*(이전|다음) ?글)/;

/** The parts of a page that surround its content. */
export const SURROUNDINGS = ['nav', 'aside', 'footer'];
export const HEADING_TAGS = ['h2', 'h3', 'h4', 'h5', 'h6', 'dt'];

const BADGE =
  /^([[(]?(새 ?글|새로운 ?글|new|n|hot|첨부 ?파일( ?있음)?|파일 ?첨부|비밀글)[\])]?|[[(]\d+[\])])$/i;

export function isBadge(text: string): boolean {
  return BADGE.test(text);
}

/** A badge is an element of its own, so the same word typed by a teacher stays. */
export function textWithoutBadges(element: Element, label?: RegExp): string {
  const bare = textOf(element.children, child => {
    const text = textOf(child);
    return isBadge(text) || Boolean(label?.test(text));
  });
  return (
    bare.replace(/^(새글|새로운 글) | (새글|새로운 글)$/g, '') ||
    textOf(element)
  );
}

export function labelOf(element: Element): string {
  const { title, alt } = element.attribs;
  const label =
    textWithoutBadges(element) ||
    tidy(elementsIn(element, 'img')[0]?.attribs.alt || alt || title || '');
  return label
    .replace(/\s*\(?(새 ?창(으로)? ?(열림|열기)?|바로 ?가기|더 ?보기)\)?$/, '')
    .replace(/^[^\p{L}\p{N}(]+|[^\p{L}\p{N})]+$/gu, '');
}

/** A menu label, without the spaces that designers put between its syllables. */
export function menuLabelOf({ element }: Pick<Link, 'element'>): string {
  return labelOf(element).replaceAll(' ', '');
}

/** Lists cut long titles short. */
export function withoutEllipsis(title: string): string {
  return title.replace(/\ufffd? ?(\.{2,3}|…)$/, '');
}

/** The `th` or `dt` around a text, where it belongs with the post's heading and not to what a teacher pasted. */
export function skinsLabelCell(
  text: AnyNode,
  heading: AnyNode,
): Element | undefined {
  const cell = enclosing(text, 'th', 'dt');
  const box =
    cell &&
    (cell.name === 'th'
      ? enclosing(cell, 'table')
      : enclosing(cell, 'dl')?.parent);
  return box && isWithin(heading, box) ? cell : undefined;
}
