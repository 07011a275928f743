import { followsClass, type NewStudent } from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import { findClass } from '../boards/classes';
import {
  boardsOf,
  boardsOnOffer,
  type BoardIdentity,
  type OfferedBoard,
} from '../boards/lookUp';
import { boardIdOf } from '../boards/store';
import type { Context } from '../context';
import type { ClassRow } from '../db/tables/classes';
import type { Entry } from '../directory/entries';
import { ApiError } from '../http/errors';
import type { Demand } from '../sites/budget/demand';

export type ExtraBoard = BoardIdentity & { id: string } & Partial<
    Pick<OfferedBoard, 'location'>
  >;

export interface ChosenBoards {
  schoolClass?: ClassRow;
  /** The class's board, or the two of a middle or high school. */
  own: BoardIdentity[];
  extras: ExtraBoard[];
}

const invalid = (detail: string): ApiError =>
  new ApiError('invalid_request', detail);

/** A middle or high school offers none, since it is followed as a whole. */
export async function extraBoardsOf(
  context: Context,
  school: Entry,
  demand: Demand,
): Promise<(OfferedBoard & ExtraBoard)[]> {
  const offered = followsClass(school.type)
    ? await boardsOnOffer(context, school, demand)
    : [];
  return offered.map(board => ({ ...board, id: boardIdOf(board) }));
}

/** One that the student follows needs no word from the school's site, which may be down. */
async function chooseExtras(
  context: Context,
  deviceKey: number,
  school: Entry,
  { id, extraBoardIds }: NewStudent,
  demand: Demand,
): Promise<ExtraBoard[]> {
  const followed: ExtraBoard[] = await context.db
    .selectFrom('subscriptions')
    .innerJoin('boards', 'boards.id', 'subscriptions.boardId')
    .select(['boards.id', 'boardKey', 'schoolId', 'kind', 'classId'])
    .where('deviceKey', '=', deviceKey)
    .where('studentId', '=', id)
    .where('schoolId', '=', school.id)
    .where('kind', '!=', 'classNotice')
    .execute();
  if (!extraBoardIds) {
    return followed;
  }
  const pickFrom = (boards: ExtraBoard[]): ExtraBoard[] | undefined => {
    const picked = uniq(extraBoardIds).map(wanted =>
      boards.find(board => board.id === wanted),
    );
    return picked.every(board => board !== undefined) ? picked : undefined;
  };
  const extras =
    pickFrom(followed) ??
    pickFrom([...followed, ...(await extraBoardsOf(context, school, demand))]);
  if (!extras) {
    throw invalid('extraBoardIds: must be boards that the school offers');
  }
  return extras;
}

/** Checks a parent's choice against what the school has. */
export async function chooseBoards(
  context: Context,
  deviceKey: number,
  school: Entry,
  student: NewStudent,
  demand: Demand,
): Promise<ChosenBoards> {
  const { classId, extraBoardIds } = student;
  if (!followsClass(school.type)) {
    if (classId || extraBoardIds?.length) {
      throw invalid(
        `${classId ? 'classId' : 'extraBoardIds'}: a ${school.type} school is followed as a whole`,
      );
    }
    return { own: boardsOf(school.id, null), extras: [] };
  }
  const [schoolClass, extras] = await Promise.all([
    classId ? findClass(context, school, classId, demand) : undefined,
    chooseExtras(context, deviceKey, school, student, demand),
  ]);
  if (!schoolClass && (classId || extras.length === 0)) {
    throw invalid('classId: must be one of the school’s classes');
  }
  return {
    schoolClass,
    own: schoolClass ? boardsOf(school.id, schoolClass.id) : [],
    extras,
  };
}
