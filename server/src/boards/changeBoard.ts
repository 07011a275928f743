import PQueue from 'p-queue';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow } from '../db/tables/notices';
import { lockBoards } from './store';

// Fewer than the pool's connections, so that calls still get one when many boards have news at once.
const CHANGES_AT_ONCE = 4;

const queues = new WeakMap<Db, PQueue>();

/** Runs a change under the board's lock, unless the board has been purged. */
export function changeBoard<Result>(
  { db }: Context,
  boardId: string,
  change: (trx: Db, board: BoardRow) => Promise<Result>,
): Promise<Result | undefined> {
  const queue = queues.get(db) ?? new PQueue({ concurrency: CHANGES_AT_ONCE });
  queues.set(db, queue);
  return queue.add(() =>
    db.transaction().execute(async trx => {
      const [board] = await lockBoards(trx, { ids: [boardId] });
      return board && change(trx, board);
    }),
  );
}
