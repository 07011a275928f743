import { setImmediate } from 'node:timers/promises';
import { DAY } from '@notice-board/contract';
import type { Context } from '../context';

const KEPT_AFTER_LAST_FOLLOWER = 30 * DAY;

/** One board at a time, with its notices and their pictures, so that other calls get their turn. */
export async function purgeUnfollowedBoards({
  db,
  clock,
}: Context): Promise<void> {
  const cutoff = clock.now() - KEPT_AFTER_LAST_FOLLOWER;
  for (const { boardKey } of await db
    .selectFrom('boards')
    .select('boardKey')
    .where('unfollowedAt', '<=', cutoff)
    .execute()) {
    await db
      .deleteFrom('boards')
      .where('boardKey', '=', boardKey)
      .where('unfollowedAt', '<=', cutoff)
      .execute();
    await setImmediate();
  }
}
