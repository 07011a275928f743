import {
  matchedLine,
  searchForm,
  type Notice,
  type NoticeList,
} from '@notice-board/contract';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import { fileTextsOf } from '../attachments/noticeTexts';
import type { Db } from '../db/database';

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
