import {
  matchedLine,
  searchForm,
  searchWords,
  type Notice,
  type NoticeList,
} from '@notice-board/contract';
import {
  sql,
  type RawBuilder,
  type SelectQueryBuilder,
  type SqlBool,
} from 'kysely';
import { fileTextsOf } from '../attachments/noticeTexts';
import { mayHoldWords } from '../attachments/sketches';
import type { Context } from '../context';
import type { Db, Tables } from '../db/database';

const FIRST_LOOK_PAGES = 6;

type SortedIds = SelectQueryBuilder<Tables, 'notices', { id: string }>;

const containing = (word: string): string =>
  `%${word.replace(/[!%_]/g, '!$&')}%`;

/** For a query on `notices`: each word stands in the title, the body, a file's name or a letter. */
export function holdsWords(query: string): RawBuilder<SqlBool> {
  const conditions = query
    .split(/\s+/)
    .filter(searchForm)
    .map(
      word => sql`(
        lower(replace(notices.title, ' ', '')) like lower(${containing(word)}) escape '!'
        or (select "searchForm" from "noticeTexts" where "noticeId" = notices.id)
          like ${containing(searchForm(word))} escape '!')`,
    );
  return sql`(${sql.join([sql`notices.withdrawn = 0`, ...conditions], sql` and `)})`;
}

/** For a query on the boards' `notices`: rules out nearly all that lack the words, and reads none of them. */
function isCandidate(
  db: Db,
  boardIds: string[],
  query: string,
): RawBuilder<SqlBool> {
  const ids = db
    .selectFrom('noticeSketches')
    .select('noticeId as id')
    .where('boardId', 'in', boardIds)
    .where(mayHoldWords(db, searchWords(query)))
    .unionAll(
      db
        .selectFrom('notices')
        .select('id')
        .where('boardId', 'in', boardIds)
        .where('bodyPending', '=', sql.lit(1)),
    );
  // Without IS TRUE, either database would fetch the row of every candidate.
  return sql`(id in ${ids}) is true`;
}

/** The ids of the first notices that hold the words, among the boards' notices by falling sort key and id. */
export async function firstHolding(
  context: Context,
  sorted: SortedIds,
  boardIds: string[],
  query: string,
  count: number,
): Promise<string[]> {
  // The inner limit has the ids sorted first, so texts are read only until the page is full.
  const among = async (ids: SortedIds, most: number): Promise<string[]> => {
    const rows = await context.db
      .selectFrom(ids.select('sortKey').limit(most).as('sorted'))
      .select('id')
      .where(
        sql<SqlBool>`(select ${holdsWords(query)} from notices where notices.id = sorted.id)`,
      )
      .orderBy('sortKey', 'desc')
      .orderBy('id', 'desc')
      .limit(count)
      .execute();
    return rows.map(row => row.id);
  };
  // Sketches would rule out little for a common word, but the newest notices fill its page.
  const newest = await among(sorted, FIRST_LOOK_PAGES * count);
  return newest.length === count
    ? newest
    : among(
        sorted.where(isCandidate(context.db, boardIds, query)),
        Number.MAX_SAFE_INTEGER,
      );
}

export async function withMatchedLines(
  db: Db,
  notices: Notice[],
  query: string,
): Promise<NoticeList['items']> {
  const fileTexts = await fileTextsOf(
    db,
    notices.map(notice => notice.id),
  );
  return notices.map(notice => ({
    ...notice,
    matchedLine: matchedLine(
      `${notice.bodyText}\n${fileTexts[notice.id] ?? ''}`,
      query,
    ),
  }));
}
