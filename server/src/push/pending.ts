import type { BoardKind, Locale } from '@notice-board/contract';
import type { Db } from '../db/database';
import { isAmong, prepared } from '../db/prepared';
import { FILTER_COLUMNS, type FilterColumns } from '../db/titleFilter';
import {
  isNamedIn,
  namePushes,
  type DevicePushes,
  type NamedPushes,
} from './devicePushes';
import { QUIET_COLUMNS, type QuietColumns } from './quietHours';

/** A queued push as it stands now, once for each of the device's students on its board. */
export interface PendingPushRow extends QuietColumns, FilterColumns {
  locale: Locale;
  noticeId: string;
  queuedAt: number;
  title: string;
  preview: string;
  kind: BoardKind;
  /** Both null when no student follows the board with push on. */
  studentId: string | null;
  label: string | null;
}

const readPending = prepared((db, { deviceKeys, names }: NamedPushes) =>
  db
    .selectFrom('pushes')
    .innerJoin('devices', 'devices.key', 'pushes.deviceKey')
    .innerJoin('notices', 'notices.id', 'pushes.noticeId')
    .innerJoin('boards', 'boards.id', 'notices.boardId')
    .leftJoin('subscriptions', join =>
      join
        .onRef('subscriptions.deviceKey', '=', 'pushes.deviceKey')
        .onRef('subscriptions.boardId', '=', 'notices.boardId')
        .on(eb => eb('subscriptions.pushEnabled', '=', eb.lit(1))),
    )
    .leftJoin('students', join =>
      join
        .onRef('students.deviceKey', '=', 'subscriptions.deviceKey')
        .onRef('students.id', '=', 'subscriptions.studentId'),
    )
    .select([
      'pushes.deviceKey',
      'devices.locale',
      'pushes.noticeId',
      'pushes.queuedAt',
      'notices.title',
      'notices.preview',
      'boards.kind',
      'subscriptions.studentId',
      'students.label',
      ...FILTER_COLUMNS,
      ...QUIET_COLUMNS,
    ])
    .where(isAmong(db, 'pushes.deviceKey', { integers: deviceKeys }))
    .where(({ not }) => not(isNamedIn(db, names)))
    .where(eb => eb('notices.withdrawn', '=', eb.lit(0)))
    .orderBy('pushes.queuedAt')
    .orderBy('pushes.position')
    .orderBy('students.position'),
);

/** Gives each device's rows but those of the named notices, oldest push first. */
export async function pendingPushesBesides(
  db: Db,
  leftOut: readonly DevicePushes[],
): Promise<PendingPushRow[][]> {
  const byDevice = new Map(
    leftOut.map(({ deviceKey }) => [deviceKey, [] as PendingPushRow[]]),
  );
  const { deviceKeys, names } = namePushes(leftOut);
  const rows = await readPending(db, {
    deviceKeys,
    // What one of a device's requests has had, another may still need.
    names: byDevice.size === leftOut.length ? names : [],
  });
  rows.forEach(row => byDevice.get(row.deviceKey)?.push(row));
  return leftOut.map(
    ({ deviceKey, noticeIds }) =>
      byDevice
        .get(deviceKey)
        ?.filter(row => !noticeIds.includes(row.noticeId)) ?? [],
  );
}
