import { randomUUID } from 'node:crypto';
import { followsClass, SECOND, type NewStudent } from '@notice-board/contract';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { Entry } from '../directory/entries';
import { findSchool } from '../directory/findSchool';
import { ApiError } from '../http/errors';
import type { Classes } from '../boards/classes';
import { BoardFinder, boardsOf } from '../boards/lookUp';
import { setBoardLocation } from '../boards/store';
import { withApiDeadline } from '../sites/apiDeadline';
import { SourceError } from '../sites/errors';
import { within } from '../util/waiting';
import { changeFollowing } from './changeFollowing';
import { refuseOverLimits } from './limits';

// After this the student is saved anyway, and the poller finds the boards.
const WAIT_FOR_LOOK_UP = 4 * SECOND;

export class StudentSaver {
  private readonly finder: BoardFinder;

  constructor(
    private readonly context: Context,
    private readonly classes: Classes,
  ) {
    this.finder = new BoardFinder(context.sites, classes);
  }

  /** Saving an id again replaces that student, which makes a retry harmless. */
  async save(
    deviceKey: number,
    student: NewStudent,
    { mustExist }: { mustExist: boolean },
  ): Promise<void> {
    const { context } = this;
    const { id, label, schoolId } = student;
    const school = await findSchool(context.db, schoolId);
    const classId = await this.classIdOf(school, student);
    const joining = boardsOf(schoolId, classId);
    const sources = new Map(
      await Promise.all(
        joining.map(
          async board =>
            [
              board.boardKey,
              await within(WAIT_FOR_LOOK_UP, this.finder.find(school, board)),
            ] as const,
        ),
      ),
    );

    await changeFollowing(
      context,
      { deviceKey, studentId: id, joining },
      async (trx, boards) => {
        const all = await trx
          .selectFrom('students')
          .innerJoin('schools', 'schools.id', 'students.schoolId')
          .select([
            'students.id',
            'position',
            'label',
            'schoolId',
            'classId',
            'type as schoolType',
          ])
          .where('deviceKey', '=', deviceKey)
          .execute();
        const others = all.filter(other => other.id !== id);
        if (mustExist && others.length === all.length) {
          throw new ApiError('not_found', 'student');
        }
        refuseOverLimits(
          { label, schoolId, classId, schoolType: school.type },
          others,
        );
        await trx
          .insertInto('students')
          .values({
            deviceKey,
            id,
            label,
            schoolId,
            classId,
            position: Math.max(0, ...all.map(other => other.position)) + 1,
            createdAt: context.clock.now(),
          })
          .onConflict(conflict =>
            conflict
              .columns(['deviceKey', 'id'])
              .doUpdateSet({ label, schoolId, classId }),
          )
          .execute();

        const boardIds: string[] = [];
        for (const board of boards.filter(({ boardKey }) =>
          sources.has(boardKey),
        )) {
          const source = sources.get(board.boardKey);
          boardIds.push(
            source && !(source instanceof SourceError)
              ? (await setBoardLocation(trx, context, board, source)).id
              : board.id,
          );
        }
        await this.subscribe(trx, deviceKey, id, boardIds);
      },
    );
  }

  private async classIdOf(
    school: Entry,
    { classId }: NewStudent,
  ): Promise<string | null> {
    if (!followsClass(school.type)) {
      if (classId) {
        throw new ApiError(
          'invalid_request',
          `classId: a ${school.type} school is followed as a whole`,
        );
      }
      return null;
    }
    if (
      !classId ||
      !(await withApiDeadline(this.classes.find(school, classId)))
    ) {
      throw new ApiError(
        'invalid_request',
        'classId: must be one of the school’s classes',
      );
    }
    return classId;
  }

  /** A board that the student already follows keeps its push switch. */
  private async subscribe(
    trx: Db,
    deviceKey: number,
    studentId: string,
    boardIds: string[],
  ): Promise<void> {
    await trx
      .deleteFrom('subscriptions')
      .where('deviceKey', '=', deviceKey)
      .where('studentId', '=', studentId)
      .where('boardId', 'not in', boardIds)
      .execute();
    await trx
      .insertInto('subscriptions')
      .values(
        boardIds.map(boardId => ({
          id: randomUUID(),
          deviceKey,
          studentId,
          boardId,
          pushEnabled: 1,
          followedAt: this.context.clock.now(),
        })),
      )
      .onConflict(conflict => conflict.doNothing())
      .execute();
  }
}
