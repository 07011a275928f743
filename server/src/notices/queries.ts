import {
  noticeSchema,
  type List,
  type Notice,
  type NoticeQuery,
} from '@notice-board/contract';
import { pick } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../db/database';
import type { BoardRow, NoticeRow } from '../db/tables/notices';
import { ApiError } from '../http/errors';

const COLUMNS = noticeSchema
  .keyof()
  .exclude([
    'preview',
    'links',
    'bodyTooLarge',
    'order',
    'hasUnlistedFiles',
    'version',
    'contentKey',
    'earlier',
  ]).options;
const CURSOR = /^([\d-]+)\.([\w-]+)$/;

function toNotice(
  row: Pick<NoticeRow, (typeof COLUMNS)[number] | 'sortKey'>,
): Notice {
  return {
    ...pick(row, COLUMNS),
    preview: '',
    links: [],
    bodyTooLarge: false,
    order: row.sortKey,
    hasUnlistedFiles: false,
    version: 1,
    contentKey: '',
    earlier: [],
    attachments: JSON.parse(row.attachments),
    bodyPending: row.bodyPending === 1,
    pinned: row.pinned === 1,
    edited: row.edited === 1,
    withdrawn: row.withdrawn === 1,
  };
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
  return toNotice(
    await db
      .selectFrom('notices')
      .select([...COLUMNS, 'sortKey'])
      .where('id', '=', id)
      .where('boardId', 'in', followed)
      .executeTakeFirstOrThrow(notFound),
  );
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
    items: page.map(toNotice),
    nextCursor:
      last && (rows.length > limit || floor)
        ? `${last.sortKey}.${last.id}`
        : undefined,
  };
}
