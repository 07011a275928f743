import {
  boardKindSchema,
  followsClass,
  type Student,
} from '@notice-board/contract';
import { groupBy, pick, sortBy, uniqBy } from 'es-toolkit';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import { FILTER_COLUMNS, titleFilterOf } from '../db/titleFilter';
import { storedLunches } from '../meals/weeks';
import { createSummaries } from '../notices/summaries';

/** Gives the reader of all that a device's Home shows. */
export function createHomeReader(
  context: Context,
): (deviceKey: number) => Promise<Student[]> {
  const { db } = context;
  const summarize = createSummaries(db);
  const readRows = prepared(db, (deviceKeys: number[]) =>
    db
      .selectFrom('students')
      .innerJoin('schools', 'schools.id', 'students.schoolId')
      .leftJoin('classes', 'classes.id', 'students.classId')
      .innerJoin('subscriptions', join =>
        join
          .onRef('subscriptions.deviceKey', '=', 'students.deviceKey')
          .onRef('subscriptions.studentId', '=', 'students.id'),
      )
      .innerJoin('boards', 'boards.id', 'subscriptions.boardId')
      .select([
        'students.id',
        'position',
        'label',
        'students.schoolId',
        'students.classId',
        'createdAt',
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
      .where('students.deviceKey', 'in', deviceKeys),
  );

  return async deviceKey => {
    const rows = sortBy(await readRows([deviceKey]), [
      'position',
      row => boardKindSchema.options.indexOf(row.kind),
    ]);
    if (rows.length === 0) {
      return [];
    }
    const [lunches, boards] = await Promise.all([
      storedLunches(
        context,
        rows.map(row => row.schoolId),
      ),
      Promise.all(
        rows.map(async row => ({ ...row, summary: await summarize(row) })),
      ),
    ]);
    const boardsByStudent = groupBy(boards, row => row.position);
    return uniqBy(rows, row => row.position).map(row => ({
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
      lunch: lunches.get(row.schoolId) ?? null,
      subscriptions: (boardsByStudent[row.position] ?? []).map(board => ({
        id: board.subscriptionId,
        ...titleFilterOf(board),
        extra: followsClass(row.type) && board.kind !== 'classNotice',
        followedAt: new Date(board.followedAt).toISOString(),
        pushEnabled: board.pushEnabled === 1,
        ...pick(board, ['boardId', 'kind', 'status', 'reason', 'revision']),
        ...board.summary,
      })),
    }));
  };
}
