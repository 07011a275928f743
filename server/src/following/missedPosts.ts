import { seoulDate } from '@notice-board/contract';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { PUSH_LIFETIME, queuePushes } from '../push/queue';

/**
 * For the subscriptions that a save has just brought back. They count as saved when the phone last
 * heard of them, which a board's first read goes by. What was stored since is queued here.
 */
export async function oweMissedPosts(
  trx: Db,
  context: Context,
  save: { deviceKey: number; studentId: string; at: number },
  heardAt: number,
): Promise<void> {
  const now = context.clock.now();
  const restored = await trx
    .selectFrom('subscriptions')
    .select(['id', 'deviceKey', 'boardId', 'followedAt'])
    .where('deviceKey', '=', save.deviceKey)
    .where('studentId', '=', save.studentId)
    .where('savedAt', '>=', save.at)
    .execute();
  for (const { id, deviceKey, boardId, followedAt } of restored) {
    const savedAt = Math.max(
      Math.min(heardAt, now),
      followedAt,
      now - PUSH_LIFETIME,
    );
    await trx
      .updateTable('subscriptions')
      .set({ savedAt })
      .where('id', '=', id)
      .execute();
    const missed = await trx
      .selectFrom('notices')
      .select(['id', 'title'])
      .where('boardId', '=', boardId)
      .where('sortKey', '>=', seoulDate(savedAt))
      .where('storedAt', '>', savedAt)
      .orderBy('position')
      .execute();
    await queuePushes(trx, context, boardId, missed, [deviceKey]);
  }
}
