import {
  boardKindSchema,
  followsClass,
  seoulDate,
  weekStart,
  type Home,
} from '@notice-board/contract';
import { groupBy, pick, sortBy, uniqBy } from 'es-toolkit';
import type { Context } from '../context';
import { isAmong, prepared } from '../db/prepared';
import type { MealWeekRow } from '../db/tables/meals';
import { FILTER_COLUMNS, titleFilterOf } from '../db/titleFilter';
import { storedLunch } from '../meals/weeks';
import { createSummaries } from '../notices/summaries';
import { batched } from '../util/batched';
import { CHOICE_COLUMNS, presentChoices, readChoices } from './devices';

// A board's followers all ask at once after a push.
const READING = { maxBatchSize: 16 };
const WEEK_COLUMNS = ['sunday', 'meals', 'fetchedAt', 'expiresAt'] as const;

/** One query, since each costs a round trip on PostgreSQL. */
const readRows = prepared(
  (
    db,
    { sunday, deviceKeys }: { sunday: string; deviceKeys: readonly number[] },
  ) =>
    db
      .selectFrom('students')
      .innerJoin('devices', 'devices.key', 'students.deviceKey')
      .innerJoin('schools', 'schools.id', 'students.schoolId')
      .leftJoin('classes', 'classes.id', 'students.classId')
      .innerJoin('subscriptions', join =>
        join
          .onRef('subscriptions.deviceKey', '=', 'students.deviceKey')
          .onRef('subscriptions.studentId', '=', 'students.id'),
      )
      .innerJoin('boards', 'boards.id', 'subscriptions.boardId')
      .leftJoin('mealWeeks', join =>
        join
          .onRef('mealWeeks.schoolId', '=', 'students.schoolId')
          .on('sunday', '=', sunday),
      )
      .select([...CHOICE_COLUMNS, ...WEEK_COLUMNS])
      .select([
        'students.deviceKey',
        'students.id',
        'position',
        'label',
        'students.schoolId',
        'students.classId',
        'students.createdAt',
      ])
      .select([
        'schools.name',
        'type',
        'phone',
        'homepageUrl',
        'regionCode',
        'address',
        'district',
      ])
      .select([
        'classes.name as className',
        'students.grade',
        'classNo',
        'students.schoolYear',
      ])
      .select([
        'subscriptions.id as subscriptionId',
        'boardId',
        'pushEnabled',
        ...FILTER_COLUMNS,
        'followedAt',
        'kind',
        'status',
        'reason',
        'revision',
      ])
      .where(isAmong(db, 'students.deviceKey', { integers: deviceKeys })),
);

/** Gives the reader of all that a device's Home shows. */
export function createHomeReader(
  context: Context,
): (deviceKey: number) => Promise<Home> {
  const { db } = context;
  const summarize = createSummaries(db);

  const readFamily = batched(READING, async (deviceKeys: readonly number[]) => {
    const today = seoulDate(context.clock.now());
    const rows = await readRows(db, { sunday: weekStart(today), deviceKeys });
    return deviceKeys.map(key => ({
      today,
      found: rows.filter(row => row.deviceKey === key),
    }));
  });

  return async deviceKey => {
    const { today, found } = await readFamily(deviceKey);
    const rows = sortBy(found, [
      'position',
      row => boardKindSchema.options.indexOf(row.kind),
    ]);
    const device = presentChoices(
      rows[0] ?? (await readChoices(db, deviceKey)),
    );
    const boards = await Promise.all(
      rows.map(async row => ({ row, summary: await summarize(row) })),
    );
    const boardsByStudent = groupBy(boards, ({ row }) => row.position);
    const items = uniqBy(rows, row => row.position).map(row => ({
      ...pick(row, [
        'id',
        'label',
        'schoolId',
        'classId',
        'className',
        'grade',
        'classNo',
        'schoolYear',
      ]),
      schoolType: row.type,
      createdAt: new Date(row.createdAt).toISOString(),
      school: {
        id: row.schoolId,
        ...pick(row, [
          'name',
          'type',
          'phone',
          'homepageUrl',
          'regionCode',
          'address',
          'district',
        ]),
      },
      lunch:
        row.meals === null
          ? null
          : storedLunch(context, row as MealWeekRow, today),
      subscriptions: (boardsByStudent[row.position] ?? []).map(
        ({ row: board, summary }) => ({
          id: board.subscriptionId,
          ...titleFilterOf(board),
          extra: followsClass(row.type) && board.kind !== 'classNotice',
          followedAt: new Date(board.followedAt).toISOString(),
          pushEnabled: board.pushEnabled === 1,
          ...pick(board, ['boardId', 'kind', 'status', 'reason', 'revision']),
          ...summary,
        }),
      ),
    }));
    return { items, device };
  };
}
