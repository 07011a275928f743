import type { BoardKind, Locale } from '@notice-board/contract';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../db/database';
import { isSqlite, prepared } from '../db/prepared';
import { FILTER_COLUMNS, type FilterColumns } from '../db/titleFilter';
import type { DevicePushes } from './queue';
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

/** Each value of the JSON object `asked` lists a device's key, and then the notice ids to leave out. */
const readPending = prepared((db, { asked }: { asked: string }) => {
  const entries = sql.raw(isSqlite(db) ? 'json_each' : 'jsonb_each');
  const isNotLeftOut = isSqlite(db)
    ? sql<SqlBool>`instr(asked.value, json_quote(pushes."noticeId")) = 0`
    : sql<SqlBool>`not asked.value ? pushes."noticeId"`;
  return db
    .selectFrom(sql<{ key: string }>`${entries}(${asked})`.as('asked'))
    .innerJoin('pushes', join =>
      join
        .on('pushes.deviceKey', '=', sql`cast(asked.value ->> 0 as integer)`)
        .on(isNotLeftOut),
    )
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
      'asked.key as asker',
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
    .where(eb => eb('notices.withdrawn', '=', eb.lit(0)))
    .orderBy('pushes.queuedAt')
    .orderBy('pushes.position')
    .orderBy('students.position');
});

/** Gives each device's rows but those of the named notices, oldest push first. */
export async function pendingPushesBesides(
  db: Db,
  leftOut: readonly DevicePushes[],
): Promise<PendingPushRow[][]> {
  const asked = leftOut.map(each => [each.deviceKey, ...each.noticeIds]);
  const rowsOfEach = leftOut.map((): PendingPushRow[] => []);
  const rows = await readPending(db, { asked: JSON.stringify({ ...asked }) });
  rows.forEach(row => rowsOfEach[Number(row.asker)]?.push(row));
  return rowsOfEach;
}
