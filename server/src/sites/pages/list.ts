import type { Element } from 'domhandler';
import {
  ancestorsOf,
  elementsIn,
  enclosing,
  isWithin,
  rowsOf,
  textOf,
} from '../../html/dom';
import type { Platform, PostLink } from '../platform';
import { SourceError } from '../errors';
import type { ListedPost } from '../types';
import { findDate } from './dates';
import { DATE_LABEL, SURROUNDINGS, TITLE_LABEL } from './labels';
import { postsInOrder } from './listOrder';
import { rowsAround } from './listRows';
import type { Page } from './page';
import { cutShortError, refusalIn, statedRefusal, whyMissing } from './refusal';
import { ownWordsOf, sideBoxesOf } from './sideBoxes';
import { withStrayRows } from './strayRows';

const SAYS_EMPTY =
  /(게시물|(?<![댓덧답]|이전 ?|다음 ?)글|자료|데이터|내용|알림장|결과|목록|된 정보)[이가] (없습니다|없어요)|((등록|조회)된 \S+|데이터가|자료가) 존재하지 않/;
const COUNTS_POSTS =
  /(총|전체|total) ?(게시[물글]|글)? ?(건?수)? ?:? ?[1-9][\d,]* ?(건|개(?! ?(학급|반)))/i;
const DENIES_READING = /(접근|읽기|보기|열람) ?권한이 없/;

interface BoardTable {
  table: Element;
  rows: Element[][];
  dateColumn: number;
}

/** The tables that have a board's headings. */
function boardTablesOf({ root }: Page): BoardTable[] {
  return elementsIn(root, 'table').flatMap(table => {
    const [heading = [], ...rows] = rowsOf(table);
    const labels = heading.map(cell =>
      textOf(cell, ({ name }) => name === 'table'),
    );
    const dateColumn = labels.findIndex(label => DATE_LABEL.test(label));
    return labels.some(label => TITLE_LABEL.test(label)) &&
      (dateColumn >= 0 || labels.includes('번호'))
      ? [{ table, rows, dateColumn }]
      : [];
  });
}

export function hasBoardTable(page: Page): boolean {
  return boardTablesOf(page).length > 0;
}

export function saysEmpty(page: Page): boolean {
  return SAYS_EMPTY.test(ownWordsOf(page));
}

/** A box of newest posts stands on a refusal's page too. */
function outsideSideBoxes(links: PostLink[], page: Page): PostLink[] {
  const sideBoxes = sideBoxesOf(page);
  return links.filter(
    ({ element }) => !ancestorsOf(element).some(box => sideBoxes.has(box)),
  );
}

function isEmptyBoard(page: Page, tables: BoardTable[]): boolean {
  if (page.cutShort.length > 0 || COUNTS_POSTS.test(ownWordsOf(page))) {
    return false;
  }
  const inTables = textOf(tables.flatMap(({ rows }) => rows.flat()));
  if (inTables) {
    return (
      SAYS_EMPTY.test(inTables) &&
      !findDate(inTables) &&
      !DENIES_READING.test(ownWordsOf(page)) &&
      refusalIn(inTables)?.reason !== 'loginNeeded'
    );
  }
  return (tables.length > 0 || saysEmpty(page)) && !statedRefusal(page);
}

/**
 * The posts on a board's list page. A page that is not understood throws, and is never an empty
 * board. `above` are the posts of the pages before it.
 */
export function readListPage(
  page: Page,
  platform: Platform,
  now: number,
  above: ListedPost[] = [],
): ListedPost[] {
  const tables = boardTablesOf(page);
  const links = platform
    .postLinks(page)
    .filter(({ element }) => !enclosing(element, ...SURROUNDINGS));
  const tabled = links.filter(({ element }) =>
    tables.some(({ table }) => isWithin(element, table)),
  );
  const tablesHaveRows = tables.some(({ rows }) => rows.length > 0);
  const dateCells = new Set(
    tables.flatMap(({ rows, dateColumn }) =>
      rows.flatMap(cells => cells[dateColumn] ?? []),
    ),
  );
  const around = { platform, now, dateCells };
  const rows = withStrayRows(
    rowsAround(tablesHaveRows ? tabled : outsideSideBoxes(links, page), around),
    page,
    around,
  );
  const dated = rows.filter(row => row.postedAt && row.title);
  if (dated.length === 0) {
    if (isEmptyBoard(page, tables)) {
      return [];
    }
    throw whyMissing(page, 'list of posts');
  }
  const lists = new Set(
    dated.map(({ top }) => enclosing(top, 'table', 'ul', 'ol') ?? top.parent),
  );
  if (
    page.cutShort.some(
      node =>
        lists.has(node as Element) || (!tablesHaveRows && tables.length > 0),
    )
  ) {
    throw cutShortError(page);
  }
  const parents = new Set(dated.map(({ top }) => top.parent));
  const posts = rows.filter(
    row =>
      row.title &&
      (row.postedAt || (!row.markedAsPinned && parents.has(row.top.parent))),
  );
  if (posts.length > 2 * dated.length) {
    throw new SourceError(
      'notUnderstood',
      `Most posts have no date at ${page.url}.`,
    );
  }
  return postsInOrder(posts, above, now);
}
