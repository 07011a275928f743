import { setImmediate } from 'node:timers/promises';
import { DAY, passesFilter } from '@notice-board/contract';
import { sql } from 'kysely';
import type { Context } from '../context';
import type { Db, Tables } from '../db/database';
import { isAmong, prepared, rowsOf } from '../db/prepared';
import type { NoticeRow } from '../db/tables/notices';
import { FILTER_COLUMNS, titleFilterOf } from '../db/titleFilter';
import {
  isNamedIn,
  namePushes,
  type DevicePushes,
  type NamedPushes,
} from './devicePushes';

export const PUSH_LIFETIME = 7 * DAY;
const DEVICES_PER_PURGE_STEP = 1000;

const readFollowers = prepared((db, { boardId }: { boardId: string }) =>
  db
    .selectFrom('subscriptions')
    .select(['deviceKey', ...FILTER_COLUMNS])
    .where('boardId', '=', boardId)
    .where('pushEnabled', '=', 1),
);

type NewPushes = Omit<Tables['pushes'], 'deviceKey'> & { deviceKeys: number[] };

const insertPushes = prepared(
  (db, { deviceKeys, noticeId, position, queuedAt }: NewPushes) => {
    // SQLite needs the WHERE to tell ON CONFLICT from a join.
    const query = sql`
      insert into pushes ("deviceKey", "noticeId", position, "queuedAt")
      select value, ${noticeId}, cast(${position} as integer), cast(${queuedAt} as bigint)
      from ${rowsOf(db, { integers: deviceKeys })} as devices where true
      on conflict do nothing`;
    return { compile: () => query.compile(db) };
  },
);

/**
 * Queues the notices, given oldest first, once for each device that wants word of them now.
 * After the commit, send `pushesChanged` with the device keys that this gives.
 */
export async function queuePushes(
  trx: Db,
  { clock }: Context,
  boardId: string,
  notices: readonly Pick<NoticeRow, 'id' | 'title'>[],
  onlyDevices?: readonly number[],
): Promise<number[]> {
  if (notices.length === 0) {
    return [];
  }
  const only = onlyDevices && new Set(onlyDevices);
  const followers = (await readFollowers(trx, { boardId })).filter(
    ({ deviceKey }) => only?.has(deviceKey) ?? true,
  );
  const queuedAt = clock.now();
  const alerted = new Set<number>();
  for (const [position, { id: noticeId, title }] of notices.entries()) {
    const deviceKeys = followers
      .filter(follower => passesFilter(title, titleFilterOf(follower)))
      .map(follower => follower.deviceKey);
    await insertPushes(trx, { deviceKeys, noticeId, position, queuedAt });
    deviceKeys.forEach(key => alerted.add(key));
  }
  return [...alerted];
}

const deletePushes = prepared((db, { deviceKeys, names }: NamedPushes) =>
  db
    .deleteFrom('pushes')
    .where(isAmong(db, 'deviceKey', { integers: deviceKeys }))
    .where(isNamedIn(db, names)),
);

export async function forgetPushes(
  db: Db,
  pushes: readonly DevicePushes[],
): Promise<void> {
  await deletePushes(db, namePushes(pushes));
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
