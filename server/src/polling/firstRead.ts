import {
  postedDate,
  SECOND,
  seoulDate,
  type SeoulDate,
} from '@notice-board/contract';
import { groupBy, mapValues } from 'es-toolkit';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow } from '../db/tables/notices';
import type { AddedPost } from '../notices/reconcile';
import { queuePushes } from '../push/queue';

// A first read that comes later than this may find posts that were made while the parent was following.
const PROMPT_READ = 10 * SECOND;

/** Device keys, by the day of their save. */
export type KeptWaiting = Record<SeoulDate, number[]>;

/** The devices for which a board's first read, made at `readAt`, comes late. */
export async function keptWaiting(
  db: Db,
  board: BoardRow,
  readAt: number,
): Promise<KeptWaiting> {
  if (board.lastPolledAt !== null) {
    return {};
  }
  const saves = await db
    .selectFrom('subscriptions')
    .select(({ fn }) => ['deviceKey', fn.min('savedAt').as('savedAt')])
    .where('boardId', '=', board.id)
    .where('savedAt', '<', readAt - PROMPT_READ)
    .groupBy('deviceKey')
    .execute();
  return mapValues(
    groupBy(saves, save => seoulDate(save.savedAt)),
    ofDay => ofDay.map(save => save.deviceKey),
  );
}

export function firstDayOwed(waiting: KeptWaiting): SeoulDate | undefined {
  return Object.keys(waiting).sort()[0];
}

export function isOwed(post: AddedPost, day: SeoulDate | undefined): boolean {
  return day !== undefined && postedDate(post.postedAt) >= day;
}

/** Alerts each device to the posts dated from the day of its save. Gives the devices that got a push. */
export async function queueOwedPushes(
  trx: Db,
  context: Context,
  boardId: string,
  added: AddedPost[],
  waiting: KeptWaiting,
): Promise<number[]> {
  const alerted: number[][] = [];
  for (const [day, deviceKeys] of Object.entries(waiting)) {
    const owed = added.filter(post => isOwed(post, day));
    alerted.push(await queuePushes(trx, context, boardId, owed, deviceKeys));
  }
  return alerted.flat();
}
