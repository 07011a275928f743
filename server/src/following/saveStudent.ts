import { SECOND, type NewStudent } from '@notice-board/contract';
import { findBoard, type BoardIdentity } from '../boards/lookUp';
import { requestLookUp, setBoardLocation } from '../boards/store';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ClassRow } from '../db/tables/classes';
import type { Entry } from '../directory/entries';
import { findSchool } from '../directory/findSchool';
import { ApiError } from '../http/errors';
import { withApiDeadline } from '../sites/apiDeadline';
import { ignoreQueued, SourceError } from '../sites/errors';
import type { BoardSource } from '../sites/types';
import { within } from '../util/waiting';
import { changeFollowing } from './changeFollowing';
import { chooseBoards } from './chosenBoards';
import { refuseOverLimits } from './limits';
import { oweMissedPosts } from './missedPosts';
import { subscribe } from './subscriptions';

// After this the student is saved anyway, and the poller finds the boards.
const WAIT_FOR_LOOK_UP = 4 * SECOND;

async function lookUp(
  context: Context,
  deviceKey: number,
  school: Entry,
  board: BoardIdentity,
): Promise<BoardSource | undefined> {
  const healthyClassBoard = await context.db
    .selectFrom('boards')
    .select('id')
    .where('boardKey', '=', board.boardKey)
    .where('kind', '=', 'classNotice')
    .where('status', '=', 'ok')
    .where('unfollowedAt', 'is', null)
    .executeTakeFirst();
  if (healthyClassBoard) {
    return undefined;
  }
  const found = await within(
    WAIT_FOR_LOOK_UP,
    findBoard(context, school, board, {
      lane: 'parent',
      deviceKey,
      signal: AbortSignal.timeout(WAIT_FOR_LOOK_UP),
    }).catch(ignoreQueued),
  );
  return found instanceof SourceError ? undefined : found;
}

async function writeStudent(
  trx: Db,
  { clock }: Context,
  deviceKey: number,
  { id, label, grade, schoolYear }: NewStudent,
  {
    school,
    schoolClass,
    mustExist,
  }: { school: Entry; schoolClass?: ClassRow; mustExist: boolean },
): Promise<void> {
  const all = await trx
    .selectFrom('students')
    .innerJoin('schools', 'schools.id', 'students.schoolId')
    .selectAll('students')
    .select('type as schoolType')
    .where('deviceKey', '=', deviceKey)
    .execute();
  const before = all.find(other => other.id === id);
  if (mustExist && !before) {
    throw new ApiError('not_found', 'student');
  }
  const classId = schoolClass?.id ?? null;
  const facts = {
    label,
    schoolId: school.id,
    classId,
    grade: grade ?? null,
    schoolYear:
      schoolYear ??
      (before?.classId === classId ? before : schoolClass)?.schoolYear ??
      null,
  };
  refuseOverLimits(
    { ...facts, schoolType: school.type },
    all.filter(other => other !== before),
  );
  await trx
    .insertInto('students')
    .values({
      deviceKey,
      id,
      ...facts,
      position: Math.max(0, ...all.map(other => other.position)) + 1,
      createdAt: clock.now(),
    })
    .onConflict(conflict =>
      conflict.columns(['deviceKey', 'id']).doUpdateSet(facts),
    )
    .execute();
}

/** Saving an id again replaces that student, which makes a retry harmless. */
export async function saveStudent(
  context: Context,
  deviceKey: number,
  asked: NewStudent,
  { mustExist }: { mustExist: boolean },
): Promise<void> {
  const school = await findSchool(context.db, asked.schoolId);
  const { schoolClass, own, extras } = await withApiDeadline(
    deviceKey,
    demand => chooseBoards(context, deviceKey, school, asked, demand),
  );
  const student = {
    ...asked,
    grade: schoolClass ? schoolClass.grade : asked.grade,
  };
  const chosen = [
    ...extras,
    ...(await Promise.all(
      own.map(async board => ({
        ...board,
        location: await lookUp(context, deviceKey, school, board),
      })),
    )),
  ];
  const locations = new Map(
    chosen.map(board => [board.boardKey, board.location]),
  );

  await changeFollowing(
    context,
    { deviceKey, studentId: student.id, joining: chosen },
    async (trx, locked) => {
      await writeStudent(trx, context, deviceKey, student, {
        school,
        schoolClass,
        mustExist,
      });
      const boards = locked.filter(board => locations.has(board.boardKey));
      for (const board of boards) {
        const location = locations.get(board.boardKey);
        // An extra board's place comes from a stored menu, which may be older than the board's own.
        const isOwn = own.some(({ boardKey }) => boardKey === board.boardKey);
        if (location && (isOwn || board.locator === null)) {
          await setBoardLocation(trx, context, board, location);
        } else if (isOwn && board.kind !== 'classNotice') {
          await requestLookUp(trx, context, board);
        }
      }
      const save = {
        deviceKey,
        studentId: student.id,
        at: context.clock.now(),
      };
      await subscribe(trx, context, deviceKey, student, boards);
      if (asked.heardAt) {
        await oweMissedPosts(trx, context, save, Date.parse(asked.heardAt));
      }
    },
  );
  if (asked.heardAt) {
    context.signals.send('pushesChanged', [deviceKey]);
  }
}
