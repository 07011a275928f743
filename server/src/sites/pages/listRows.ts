import { isTag, type AnyNode, type Element } from 'domhandler';
import { prevElementSibling } from 'domutils';
import { compact, groupBy, mapValues, once } from 'es-toolkit';
import {
  ancestorsOf,
  elementsIn,
  enclosing,
  hasClass,
  isNamed,
  isWithin,
  piecesOf,
  siblingsAfter,
  textOf,
  tidy,
  type Piece,
} from '../../html/dom';
import type { Platform, PostLink } from '../platform';
import { findDate, readDate } from './dates';
import {
  DATE_LABEL,
  DATE_LABELS,
  FACT_LABELS,
  HEADING_TAGS,
  withoutEllipsis,
  onlyLabel,
  isBadge,
  textWithoutBadges,
} from './labels';
import { targetsBelow } from './links';

const PIN_LABEL =
  /^\[?((통합|전체|상단)? ?(공지|고정)(사항|글)?|필독|notice)\]?$/i;
const FILE_BUTTON = /^(첨부 ?파일|다운로드|미리 ?보기)$/;
const OPEN_BUTTON =
  /^((더|자세히|상세|내용|본문)? ?보기|바로 ?가기|more)[ +>]*$/i;
const LINE_TAGS = [...HEADING_TAGS, 'p'];
const ROW_NUMBER = /^(?!0\d{3})[\d,]+$/;
const COLUMN_LABEL = onlyLabel(`${FACT_LABELS}|번호|제목`);
const LEADING_DATE_LABEL = new RegExp(`^(${DATE_LABELS}) ?:? ?`);
// Longer than `김** | 2026.05.13 | 조회 31`, a text is a preview of the post, whose dates mean other things.
const LONGEST_FACT_LINE = 50;
const MOST_LINKS_IN_ROW = 12;

export interface Row extends PostLink {
  /** The row's element, or the first of the siblings that make it up. */
  top: AnyNode;
  title: string;
  postedAt: string | undefined;
  hasYear: boolean;
  numbered: boolean;
  markedAsPinned: boolean;
}

export interface Surroundings {
  platform: Platform;
  now: number;
  /** The cells that stand under a date heading. */
  dateCells: Set<Element>;
}

function dateAmong(
  pieces: Piece[],
  { now, dateCells }: Surroundings,
): string | undefined {
  const named = pieces.filter(
    ({ node, text }, index) =>
      LEADING_DATE_LABEL.test(text) ||
      DATE_LABEL.test(pieces[index - 1]?.text ?? '') ||
      dateCells.has(enclosing(node, 'td') as Element),
  );
  const alone = ({ text }: Piece): string | undefined =>
    readDate(text.replace(LEADING_DATE_LABEL, ''), now);
  const short = pieces.filter(({ text }) => text.length <= LONGEST_FACT_LINE);

  // A bare `3-2` comes last, as it may be the author's class.
  return (
    named.map(alone).find(Boolean) ??
    short
      .filter(({ text }) => findDate(text))
      .map(alone)
      .find(Boolean) ??
    short.map(({ text }) => findDate(text)).findLast(Boolean) ??
    short.map(alone).findLast(Boolean)
  );
}

/** Ever wider runs of nodes around the link that hold no other post. */
function* extentsOf(
  link: PostLink,
  postsBelow: Map<AnyNode, Set<string>>,
): Generator<[Element, ...AnyNode[]]> {
  let top = link.element;
  for (const ancestor of ancestorsOf(top)) {
    if (
      top.name === 'tr' ||
      isNamed(ancestor, 'body', 'main', 'nav') ||
      postsBelow.get(ancestor)?.size !== 1 ||
      elementsIn(ancestor, 'a').length > MOST_LINKS_IN_ROW
    ) {
      break;
    }
    top = ancestor;
    yield [top];
  }
  const term = top.name === 'dd' && prevElementSibling(top);
  if (term && term.name === 'dt') {
    yield [top, term];
  }
  if (top.name !== 'li') {
    yield [top, ...siblingsAfter(top, sibling => postsBelow.has(sibling))];
  }
}

/** A link's tooltip may hold what its text lost to a cut, or to a bracket that reads as a tag. */
function wholeTitle(shown: string, { attribs }: Element): string {
  const tooltip = tidy(attribs.title ?? '');
  const stem = withoutEllipsis(shown);
  const isWhole =
    stem === shown
      ? tidy(tooltip.replace(/<[a-z][^<>]*>/gi, '')) === shown
      : tooltip.startsWith(stem) && !/(보기|이동|열림)\)?$/.test(tooltip);
  return isWhole ? tooltip : shown;
}

function describe(
  link: PostLink,
  top: AnyNode,
  title: string,
  facts: Piece[],
  around: Surroundings,
): Row {
  const [first] = piecesOf(top).filter(({ text }) => !COLUMN_LABEL.test(text));
  const numbered = facts.some(
    ({ node, text }) => node === first?.node && ROW_NUMBER.test(text),
  );
  const marks = [
    ...facts.map(({ text }) => text),
    ...elementsIn(top, 'img').map(image => image.attribs.alt ?? ''),
  ];
  const isHinted = isTag(top) && hasClass(top, around.platform.hints.pinnedRow);
  const postedAt = dateAmong(facts, around);
  return {
    element: link.element,
    sourcePostId: link.sourcePostId,
    url: link.url,
    locked: link.locked,
    top,
    title: wholeTitle(title, link.element),
    postedAt,
    hasYear: facts.some(({ text }) => findDate(text) === postedAt),
    numbered,
    markedAsPinned:
      isHinted || (!numbered && marks.some(mark => PIN_LABEL.test(mark))),
  };
}

/** A card holds its title and its facts. A title may be a date, so long as another is left. */
function cardIn(card: Element, link: PostLink, around: Surroundings): Row {
  const pieces = piecesOf(card);
  const titles = pieces.filter(
    ({ text }) =>
      !isBadge(text) &&
      ![ROW_NUMBER, PIN_LABEL, COLUMN_LABEL, OPEN_BUTTON].some(form =>
        form.test(text),
      ),
  );
  const boxOf = (
    piece: Piece | undefined,
    tags: string[],
  ): Element | undefined => {
    const box = piece && enclosing(piece.node, ...tags);
    return box && box !== card && isWithin(box, card) ? box : undefined;
  };
  const titledBy = (title: Piece | undefined, line?: Element): Row =>
    describe(
      link,
      card,
      line ? textWithoutBadges(line) : (title?.text ?? ''),
      pieces.filter(piece =>
        line ? !isWithin(piece.node, line) : piece !== title,
      ),
      around,
    );
  const [first, ...later] = titles;
  const likeliestFirst = [
    titles.find(piece => boxOf(piece, HEADING_TAGS)),
    first,
    later.find(piece => boxOf(piece, [...LINE_TAGS, 'dd', 'div', 'strong'])),
  ];
  for (const title of pieces.length > 1 ? compact(likeliestFirst) : []) {
    const row = titledBy(title, boxOf(title, LINE_TAGS));
    const dated = row.postedAt ? row : titledBy(title);
    if (dated.postedAt) {
      return dated;
    }
  }
  return titledBy(first);
}

const isButton = ({ element }: PostLink): boolean =>
  OPEN_BUTTON.test(textOf(element));

/** Of each post's links, those likeliest to be its title: not its files, its preview or a button. */
function titleLinksAmong(links: PostLink[]): PostLink[] {
  const rowOf = ({ element }: PostLink): Element | undefined =>
    enclosing(element, 'tr');
  const inRow = new Map<Element | undefined, number>();
  links.map(rowOf).forEach(row => inRow.set(row, (inRow.get(row) ?? 0) + 1));
  const worded = links.filter(link => {
    const text = textOf(link.element);
    return text && (!FILE_BUTTON.test(text) || inRow.get(rowOf(link)) === 1);
  });
  const rankOf = (link: PostLink): number =>
    isButton(link) ? 2 : Number(!enclosing(link.element, ...HEADING_TAGS));
  const best = mapValues(
    groupBy(worded, link => link.sourcePostId),
    group => Math.min(...new Set(group.map(rankOf))),
  );
  return worded.filter(link => rankOf(link) === best[link.sourcePostId]);
}

/** Finds each link's row from the link outwards: the least that also holds a date. */
export function rowsAround(links: PostLink[], around: Surroundings): Row[] {
  const titled = titleLinksAmong(links);
  const postsBelow = targetsBelow(titled, link => link.sourcePostId);
  // A lone 보기 among other titles is a title.
  const areButtons = titled.every(isButton);
  const wrappers = new Set(
    titled.flatMap(({ element }) => ancestorsOf(element)),
  );
  return titled
    .filter(({ element }) => !wrappers.has(element))
    .flatMap(link => {
      if (areButtons) {
        return (
          [...extentsOf(link, postsBelow)]
            .map(([top]) => cardIn(top, link, around))
            .find(row => row.postedAt && row.title) ?? []
        );
      }
      const card = once(() => cardIn(link.element, link, around));
      const title = textWithoutBadges(link.element);
      let row: Row | undefined;
      for (const nodes of extentsOf(link, postsBelow)) {
        row = describe(
          link,
          nodes[0],
          title,
          piecesOf(nodes).filter(({ node }) => !isWithin(node, link.element)),
          around,
        );
        if (
          row.postedAt ||
          (!enclosing(link.element, 'tr') && card().postedAt)
        ) {
          break;
        }
      }
      return row && (row.postedAt || !card().postedAt) ? row : card();
    });
}
