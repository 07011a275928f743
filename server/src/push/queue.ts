import { setImmediate } from 'node:timers/promises';
import { DAY } from '@notice-board/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/database';

export const PUSH_LIFETIME = 7 * DAY;
const DEVICES_PER_PURGE_STEP = 1000;

export interface DevicePushes {
  deviceKey: number;
  noticeIds: readonly string[];
}

/**
 * Queues the notices, given oldest first, once for each device that follows the board.
 * After the commit, send `pushesChanged` with the device keys that this gives.
 */
export async function queuePushes(
  trx: Db,
  { clock }: Context,
  boardId: string,
  noticeIds: readonly string[],
): Promise<number[]> {
  if (noticeIds.length === 0) {
    return [];
  }
  const queuedAt = clock.now();
  const followers = trx
    .selectFrom('subscriptions')
    .select('deviceKey')
    .where('boardId', '=', boardId)
    .groupBy('deviceKey');
  for (const [position, noticeId] of noticeIds.entries()) {
    await trx
      .insertInto('pushes')
      .columns(['deviceKey', 'noticeId', 'queuedAt', 'position'])
      .expression(
        followers.select(({ cast, val }) => [
          val(noticeId).as('noticeId'),
          cast(val(queuedAt), 'bigint').as('queuedAt'),
          cast(val(position), 'integer').as('position'),
        ]),
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
  return (await followers.execute()).map(row => row.deviceKey);
}

/** The keys travel as one JSON value, so any number of them is one short statement. */
export async function forgetPushes(
  { db, hasRowLocks: isPostgres }: Context,
  pushes: readonly DevicePushes[],
): Promise<number> {
  const keys = pushes.flatMap(({ deviceKey, noticeIds }) =>
    noticeIds.map(noticeId => [deviceKey, noticeId]),
  );
  const elements = sql.raw(isPostgres ? 'jsonb_array_elements' : 'json_each');
  const { numAffectedRows } = await sql`
    delete from pushes where ("deviceKey", "noticeId") in (
      select cast(value ->> 0 as integer), value ->> 1
      from ${elements}(${JSON.stringify(keys)})
    )`.execute(db);
  return Number(numAffectedRows);
}

/** So that following a board again does not bring back what was held when the device left it. */
export async function forgetUnfollowedPushes(
  trx: Db,
  deviceKey: number,
): Promise<void> {
  await trx
    .deleteFrom('pushes')
    .where('deviceKey', '=', deviceKey)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('notices')
            .innerJoin(
              'subscriptions',
              'subscriptions.boardId',
              'notices.boardId',
            )
            .select('notices.id')
            .whereRef('notices.id', '=', 'pushes.noticeId')
            .where('subscriptions.deviceKey', '=', deviceKey),
        ),
      ),
    )
    .execute();
}

/** Walks the queue in short steps, which spares each push an index by age. */
export async function purgeExpiredPushes({
  db,
  clock,
}: Context): Promise<void> {
  const { lastKey } = await db
    .selectFrom('pushes')
    .select(({ fn }) => fn.max<number | null>('deviceKey').as('lastKey'))
    .executeTakeFirstOrThrow();
  for (let from = 0; from < (lastKey ?? 0); from += DEVICES_PER_PURGE_STEP) {
    await db
      .deleteFrom('pushes')
      .where('deviceKey', '>', from)
      .where('deviceKey', '<=', from + DEVICES_PER_PURGE_STEP)
      .where('queuedAt', '<=', clock.now() - PUSH_LIFETIME)
      .execute();
    await setImmediate();
  }
}
