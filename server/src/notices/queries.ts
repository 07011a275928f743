import type { NoticeQuery } from '@notice-board/contract';
import { sql, type SqlBool } from 'kysely';
import { followedBy } from '../boards/followedBy';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { BoardRow, NoticeRow } from '../db/tables/notices';
import { ApiError, firstFound } from '../http/errors';
import { NOTICE_COLUMNS, type ShownRow } from './present';
import { holdsWords } from './search';

interface Followed {
  deviceKey: number;
  id: string;
}

const readBoard = prepared((db, { deviceKey, id }: Followed) =>
  db
    .selectFrom('boards')
    .selectAll()
    .where('id', '=', id)
    .where('id', 'in', followedBy(db, deviceKey)),
);

export async function findFollowedBoard(
  db: Db,
  deviceKey: number,
  id: string,
): Promise<BoardRow> {
  return firstFound(await readBoard(db, { deviceKey, id }));
}

export type FollowedNotice = ShownRow &
  Pick<NoticeRow, 'openedAt' | 'checkAt' | 'failingSince'>;

const readNotice = prepared((db, { deviceKey, id }: Followed) =>
  db
    .selectFrom('notices')
    .select([...NOTICE_COLUMNS, 'openedAt', 'checkAt', 'failingSince'])
    .where('id', '=', id)
    .where('boardId', 'in', followedBy(db, deviceKey)),
);

export async function findFollowedNotice(
  db: Db,
  deviceKey: number,
  id: string,
): Promise<FollowedNotice> {
  return firstFound(await readNotice(db, { deviceKey, id }));
}

/**
 * A page of stored notices in the site's order, and one more if there is one. None is below `floor`.
 * The cursor names a notice, so a post that arrives between two pages causes no gap and no repeat.
 */
export async function readNoticeRows(
  db: Db,
  boardId: string,
  floor: number | null,
  { cursor, limit, changedSince, pinned, q }: NoticeQuery,
): Promise<ShownRow[]> {
  const ofBoard = db.selectFrom('notices').where('boardId', '=', boardId);
  let query = ofBoard.select(NOTICE_COLUMNS);
  if (cursor) {
    const { position } = await ofBoard
      .select('position')
      .where('id', '=', /^[\w-]+$/.test(cursor) ? cursor : '')
      .executeTakeFirstOrThrow(
        () =>
          new ApiError(
            'invalid_request',
            'cursor: must be the nextCursor of an earlier page',
          ),
      );
    query = query.where(
      sql<SqlBool>`("position", id) < (${position}, ${cursor})`,
    );
  }
  if (floor !== null) {
    query = query.where('position', '>=', floor);
  }
  if (changedSince !== undefined) {
    query = query.where('revision', '>', changedSince);
  }
  if (pinned !== undefined) {
    query = query.where('pinned', '=', Number(pinned));
  }
  if (q) {
    query = query.where(holdsWords(q));
  }
  return query
    .orderBy('position', 'desc')
    .orderBy('id', 'desc')
    .limit(limit + 1)
    .execute();
}
