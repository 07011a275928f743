import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow } from '../db/tables/notices';
import type { SourceError } from '../sites/errors';
import { nextRegularPoll, retryAfterFailures } from './schedule';

/** Leaves out a board that was left, or lost its fingerprint, while it was being read. */
export async function markPolled(
  db: Db,
  context: Context,
  boardIds: readonly string[],
): Promise<void> {
  const inLockOrder = db
    .selectFrom('boards')
    .select('id')
    .where('id', 'in', boardIds)
    .orderBy('boardKey')
    .forUpdate();
  await db
    .updateTable('boards')
    .set({
      status: 'ok',
      reason: null,
      failures: 0,
      lastPolledAt: context.clock.now(),
      nextPollAt: nextRegularPoll(context),
    })
    .where('id', 'in', context.hasRowLocks ? inLockOrder : boardIds)
    .where('unfollowedAt', 'is', null)
    .where('fingerprint', 'is not', null)
    .execute();
}

export async function markFailed(
  context: Context,
  board: BoardRow,
  { reason, message, retryAt = 0 }: SourceError,
): Promise<void> {
  const failures = board.failures + 1;
  await context.db
    .updateTable('boards')
    .set({
      status: 'unavailable',
      reason,
      failures,
      fingerprint: null,
      nextPollAt: Math.max(retryAfterFailures(context, failures), retryAt),
    })
    .where('id', '=', board.id)
    .where('unfollowedAt', 'is', null)
    .execute();
  if (reason !== board.reason) {
    context.log.warn(
      { boardId: board.id, reason, cause: message },
      'a board became unavailable',
    );
  }
}
