import { setImmediate } from 'node:timers/promises';
import {
  DAY,
  DEFAULT_QUIET_HOURS,
  zoneName,
  type DeviceRegistration,
  type Home,
  type QuietHours,
} from '@notice-board/contract';
import type { Context } from '../context';
import type { Db, Tables } from '../db/database';
import { ApiError } from '../http/errors';
import { hashDeviceId, LAST_SEEN_PRECISION } from '../http/identities';
import {
  fromQuietColumns,
  isTimeZone,
  QUIET_COLUMNS,
  toQuietColumns,
} from '../push/quietHours';
import { changeFollowing } from './changeFollowing';

const KEPT_UNSEEN_FOR = 180 * DAY;

export async function registerDevice(
  { db, clock, signals }: Context,
  { id, ...facts }: DeviceRegistration,
): Promise<void> {
  const now = clock.now();
  const { key } = await db
    .insertInto('devices')
    .values({
      ...facts,
      ...toQuietColumns(DEFAULT_QUIET_HOURS),
      idHash: hashDeviceId(id),
      createdAt: now,
      lastSeenAt: now,
    })
    .onConflict(conflict =>
      conflict.column('idHash').doUpdateSet({ ...facts, lastSeenAt: now }),
    )
    .returning('key')
    .executeTakeFirstOrThrow();
  signals.send('devicesChanged', [key]);
}

export async function setQuietHours(
  { db, signals }: Context,
  deviceKey: number,
  hours: QuietHours,
): Promise<void> {
  const timeZone = zoneName(hours.timeZone);
  if (!isTimeZone(timeZone)) {
    throw new ApiError(
      'invalid_request',
      'timeZone: must be a zone name such as Asia/Seoul',
    );
  }
  await db
    .updateTable('devices')
    .set(toQuietColumns({ ...hours, timeZone }))
    .where('key', '=', deviceKey)
    .execute();
  signals.send('pushesChanged', [deviceKey]);
}

export const CHOICE_COLUMNS = [
  'pushToken',
  'locale',
  ...QUIET_COLUMNS,
] as const;
type ChoiceColumns = Pick<Tables['devices'], (typeof CHOICE_COLUMNS)[number]>;

export function readChoices(db: Db, deviceKey: number): Promise<ChoiceColumns> {
  return db
    .selectFrom('devices')
    .select(CHOICE_COLUMNS)
    .where('key', '=', deviceKey)
    .executeTakeFirstOrThrow(() => new ApiError('unknown_device'));
}

export function presentChoices(columns: ChoiceColumns): Home['device'] {
  const { pushToken, locale } = columns;
  return { pushToken, locale, quietHours: fromQuietColumns(columns) };
}

/** With `seenBefore`, a device that has called since is spared. */
export async function eraseDevice(
  context: Context,
  deviceKey: number,
  seenBefore = Number.MAX_SAFE_INTEGER,
): Promise<void> {
  await changeFollowing(context, { deviceKey }, trx =>
    trx
      .deleteFrom('devices')
      .where('key', '=', deviceKey)
      .where('lastSeenAt', '<=', seenBefore)
      .execute(),
  );
  context.signals.send('devicesChanged', [deviceKey]);
}

export async function eraseUnseenDevices(context: Context): Promise<void> {
  const cutoff = context.clock.now() - KEPT_UNSEEN_FOR - LAST_SEEN_PRECISION;
  for (const { key } of await context.db
    .selectFrom('devices')
    .select('key')
    .where('lastSeenAt', '<=', cutoff)
    .execute()) {
    // Another process may have got there first.
    await eraseDevice(context, key, cutoff).catch(error =>
      error instanceof ApiError ? undefined : Promise.reject(error),
    );
    await setImmediate();
  }
}
