import { MINUTE } from '@notice-board/contract';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';

const LEAST_GAP = 2 * MINUTE;

/** Gives a device's boards for polling now, each at most once in two minutes however many parents pull. */
export function requestEarlyPoll(
  { db, clock, hasRowLocks }: Context,
  deviceKey: number,
): Promise<BoardRow[]> {
  const now = clock.now();
  const rested = db
    .selectFrom('boards')
    .select('id')
    .where(
      'id',
      'in',
      db
        .selectFrom('subscriptions')
        .select('boardId')
        .where('deviceKey', '=', deviceKey),
    )
    .where('hurriedAt', '<=', now - LEAST_GAP)
    .$if(hasRowLocks, query => query.forUpdate().skipLocked());
  return db
    .updateTable('boards')
    .set({ hurriedAt: now })
    .where('id', 'in', rested)
    .returningAll()
    .execute();
}
