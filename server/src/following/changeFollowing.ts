import { sortBy } from 'es-toolkit';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { isSqlite } from '../db/prepared';
import type { BoardRow } from '../db/tables/notices';
import { ApiError } from '../http/errors';
import type { BoardIdentity } from '../boards/lookUp';
import { createBoards, lockBoards, startOrStopPolling } from '../boards/store';
import { forgetUnfollowedPushes } from '../push/queue';

interface Scope {
  deviceKey: number;
  /** All of the device's students when missing. */
  studentId?: string;
  joining?: BoardIdentity[];
}

/**
 * Runs a change to what a device follows. One device's changes take turns, and afterwards the
 * boards that it touched are polled only if someone follows them.
 */
export function changeFollowing(
  context: Context,
  { deviceKey, studentId, joining = [] }: Scope,
  change: (trx: Db, boards: BoardRow[]) => Promise<unknown>,
): Promise<void> {
  return context.db.transaction().execute(async trx => {
    await trx
      .selectFrom('devices')
      .select('key')
      .where('key', '=', deviceKey)
      .$if(!isSqlite(trx), query => query.forUpdate())
      .executeTakeFirstOrThrow(() => new ApiError('unknown_device'));
    const followed = await trx
      .selectFrom('subscriptions')
      .innerJoin('boards', 'boards.id', 'subscriptions.boardId')
      .select('boardKey')
      .where('deviceKey', '=', deviceKey)
      .$if(studentId !== undefined, query =>
        query.where('studentId', '=', studentId ?? ''),
      )
      .execute();
    if (joining.length > 0) {
      await createBoards(trx, context, sortBy(joining, ['boardKey']));
    }
    const boardKeys = [...followed, ...joining].map(board => board.boardKey);
    await change(trx, await lockBoards(trx, { boardKeys }));
    for (const board of await lockBoards(trx, { boardKeys })) {
      await startOrStopPolling(trx, context, board);
    }
    await forgetUnfollowedPushes(trx, deviceKey);
  });
}
