import type { BoardKind, Locale } from '@notice-board/contract';
import type { Compilable } from 'kysely';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import { FILTER_COLUMNS, type FilterColumns } from '../db/titleFilter';
import { QUIET_COLUMNS, type QuietColumns } from './quietHours';

/** A queued push as it stands now, once for each of the device's students on its board. */
export interface PendingPushRow extends QuietColumns, FilterColumns {
  deviceKey: number;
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

function pendingQuery(
  db: Db,
  deviceKeys: number[],
): Compilable<PendingPushRow> {
  return db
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
    .where('pushes.deviceKey', 'in', deviceKeys)
    .where(eb => eb('notices.withdrawn', '=', eb.lit(0)))
    .orderBy('pushes.deviceKey')
    .orderBy('pushes.queuedAt')
    .orderBy('pushes.position')
    .orderBy('students.position');
}

/** Gives each device's rows, oldest push first. */
export function pendingPushReader(
  db: Db,
): (deviceKeys: readonly number[]) => Promise<PendingPushRow[][]> {
  const read = prepared(db, (deviceKeys: number[]) =>
    pendingQuery(db, deviceKeys),
  );
  return async deviceKeys => {
    const rows = await read(deviceKeys);
    const byDevice = new Map(
      deviceKeys.map(key => [key, [] as PendingPushRow[]]),
    );
    rows.forEach(row => byDevice.get(row.deviceKey)?.push(row));
    return deviceKeys.map(key => byDevice.get(key) ?? []);
  };
}
