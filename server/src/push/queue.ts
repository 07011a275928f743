import { setImmediate } from 'node:timers/promises';
import { DAY, passesFilter } from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { FILTER_COLUMNS, titleFilterOf } from '../db/titleFilter';

export const PUSH_LIFETIME = 7 * DAY;
const DEVICES_PER_PURGE_STEP = 1000;

export interface DevicePushes {
  deviceKey: number;
  noticeIds: readonly string[];
}

/** The rows travel as one JSON value, so any number of them is one short statement. */
function rowsOf(
  { hasRowLocks: isPostgres }: Context,
  rows: (string | number)[][],
): RawBuilder<unknown> {
  const elements = sql.raw(isPostgres ? 'jsonb_array_elements' : 'json_each');
  return sql`${elements}(${JSON.stringify(rows)})`;
}

/**
 * Queues the notices, given oldest first, once for each device that wants word of them now.
 * After the commit, send `pushesChanged` with the device keys that this gives.
 */
export async function queuePushes(
  trx: Db,
  context: Context,
  boardId: string,
  noticeIds: readonly string[],
  onlyDevices?: readonly number[],
): Promise<number[]> {
  if (noticeIds.length === 0) {
    return [];
  }
  const followers = await trx
    .selectFrom('subscriptions')
    .select(['deviceKey', ...FILTER_COLUMNS])
    .where('boardId', '=', boardId)
    .where('pushEnabled', '=', 1)
    .$if(onlyDevices !== undefined, query =>
      query.where('deviceKey', 'in', [0, ...(onlyDevices ?? [])]),
    )
    .execute();
  const notices = await trx
    .selectFrom('notices')
    .select(['id', 'title'])
    .where('id', 'in', noticeIds)
    .execute();
  const rows = notices.flatMap(({ id, title }) => {
    const position = noticeIds.indexOf(id);
    return followers
      .filter(follower => passesFilter(title, titleFilterOf(follower)))
      .map(({ deviceKey }): [number, string, number] => [
        deviceKey,
        id,
        position,
      ]);
  });
  // SQLite needs the WHERE to tell ON CONFLICT from a join.
  await sql`
    insert into pushes ("deviceKey", "noticeId", position, "queuedAt")
    select cast(value ->> 0 as integer), value ->> 1, cast(value ->> 2 as integer),
      cast(${context.clock.now()} as bigint)
    from ${rowsOf(context, rows)} where true
    on conflict do nothing`.execute(trx);
  return uniq(rows.map(([deviceKey]) => deviceKey));
}

export async function forgetPushes(
  context: Context,
  pushes: readonly DevicePushes[],
): Promise<number> {
  const keys = pushes.flatMap(({ deviceKey, noticeIds }) =>
    noticeIds.map(noticeId => [deviceKey, noticeId]),
  );
  const { numAffectedRows } = await sql`
    delete from pushes where ("deviceKey", "noticeId") in (
      select cast(value ->> 0 as integer), value ->> 1
      from ${rowsOf(context, keys)}
    )`.execute(context.db);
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
