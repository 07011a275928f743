import {
  noticeSchema,
  type List,
  type Notice,
  type NoticeQuery,
} from '@notice-board/contract';
import { pick } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import { presentAttachments } from '../attachments/present';
import type { Db } from '../db/database';
import type { BoardRow, NoticeRow } from '../db/tables/notices';
import { ApiError } from '../http/errors';

const COLUMNS = noticeSchema
  .keyof()
  .exclude(['links', 'order', 'attachments']).options;
const CURSOR = /^([\d-]+)\.([\w-]+)$/;

async function toNotices(
  db: Db,
  rows: Pick<NoticeRow, (typeof COLUMNS)[number] | 'sortKey'>[],
): Promise<Notice[]> {
  const shown = await presentAttachments(db, rows);
  return rows.map(row => ({
    ...pick(row, COLUMNS),
    ...shown(row),
    bodyTooLarge: row.bodyTooLarge === 1,
    order: row.sortKey,
    hasUnlistedFiles: row.hasUnlistedFiles === 1,
    earlier: JSON.parse(row.earlier),
    bodyPending: row.bodyPending === 1,
    pinned: row.pinned === 1,
    edited: row.edited === 1,
    withdrawn: row.withdrawn === 1,
  }));
}

const notFound = (): ApiError => new ApiError('not_found');

export function findFollowedBoard(
  db: Db,
  deviceKey: number,
  boardId: string,
): Promise<BoardRow> {
  return db
    .selectFrom('subscriptions')
    .innerJoin('boards', 'boards.id', 'subscriptions.boardId')
    .selectAll('boards')
    .where('deviceKey', '=', deviceKey)
    .where('boardId', '=', boardId)
    .executeTakeFirstOrThrow(notFound);
}

export async function findFollowedNotice(
  db: Db,
  deviceKey: number,
  id: string,
): Promise<Notice> {
  const followed = db
    .selectFrom('subscriptions')
    .select('boardId')
    .where('deviceKey', '=', deviceKey);
  const [notice] = await toNotices(db, [
    await db
      .selectFrom('notices')
      .select([...COLUMNS, 'sortKey'])
      .where('id', '=', id)
      .where('boardId', 'in', followed)
      .executeTakeFirstOrThrow(notFound),
  ]);
  return notice as Notice;
}

/**
 * A page of stored notices, newest first, none below `floor`. The cursor names a place in the order,
 * so a post that arrives between two pages causes no gap and no repeat.
 */
export async function readNoticePage(
  db: Db,
  boardId: string,
  floor: string,
  { cursor, limit, q = '' }: NoticeQuery,
): Promise<List<Notice>> {
  let query = db
    .selectFrom('notices')
    .select([...COLUMNS, 'sortKey'])
    .where('boardId', '=', boardId)
    .where('sortKey', '>=', floor);
  if (cursor) {
    const [, sortKey, id] = CURSOR.exec(cursor) ?? [];
    if (!id) {
      throw new ApiError(
        'invalid_request',
        'cursor: must be the nextCursor of an earlier page',
      );
    }
    query = query.where(sql<SqlBool>`("sortKey", id) < (${sortKey}, ${id})`);
  }
  // Korean joins particles to its words, so each word is looked for inside longer ones.
  for (const word of q.split(/\s+/).filter(Boolean)) {
    query = query.where(
      sql<SqlBool>`lower(title || ' ' || "bodyText") like lower(${`%${word.replace(/[!%_]/g, '!$&')}%`}) escape '!'`,
    );
  }
  const rows = await query
    .orderBy('sortKey', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
  const page = rows.slice(0, limit);
  const last = page.at(-1);
  return {
    items: await toNotices(db, page),
    nextCursor:
      last && (rows.length > limit || floor)
        ? `${last.sortKey}.${last.id}`
        : undefined,
  };
}
