import { setImmediate } from 'node:timers/promises';
import { DAY } from '@notice-board/contract';
import { changeBoard } from '../boards/changeBoard';
import { deleteUnfollowedBoard } from '../boards/store';
import type { Context } from '../context';
import { eraseContent, NO_CONTENT } from '../notices/content';
import { LOOKED_FOR } from '../notices/schedule';

const KEPT_AFTER_LAST_FOLLOWER = 30 * DAY;

// Both go one row at a time, so that other calls get their turn.

export async function purgeUnfollowedBoards({
  db,
  clock,
}: Context): Promise<void> {
  const cutoff = clock.now() - KEPT_AFTER_LAST_FOLLOWER;
  for (const { id } of await db
    .selectFrom('boards')
    .select('id')
    .where('unfollowedAt', '<=', cutoff)
    .execute()) {
    await deleteUnfollowedBoard(db, id, cutoff);
    await setImmediate();
  }
}

export async function eraseWithdrawnNotices(context: Context): Promise<void> {
  const cutoff = context.clock.now() - LOOKED_FOR;
  const expired = await context.db
    .selectFrom('notices')
    .select(['id', 'boardId'])
    .where('missingSince', '<=', cutoff)
    .where('withdrawn', '=', 1)
    .execute();
  for (const { id, boardId } of expired) {
    await changeBoard(context, boardId, async trx => {
      const { numUpdatedRows } = await trx
        .updateTable('notices')
        .set({
          ...NO_CONTENT,
          earlier: '[]',
          missingSince: null,
          checkAt: null,
        })
        .where('id', '=', id)
        .where('missingSince', '<=', cutoff)
        .executeTakeFirst();
      if (numUpdatedRows > 0) {
        await eraseContent(trx, id);
      }
    });
    await setImmediate();
  }
}
