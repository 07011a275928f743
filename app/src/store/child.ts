import type {
  AlertChoice,
  BoardKind,
  Student,
  Subscription,
} from '@notice-board/contract';
import { isEqual, mapValues, keyBy, omit, pick } from 'es-toolkit';

/** A student as the parent chose it, with what the server last said of its school and class. */
export interface Child extends Omit<Student, 'subscriptions'> {
  position: number;
  extraBoardIds: string[];
  alerts: Partial<Record<BoardKind, AlertChoice>>;
  followedAt: Partial<Record<BoardKind, string>>;
}

export interface FollowedBoard extends Omit<Subscription, 'recentNoticeIds'> {
  /** After the board's id changed: the ids that its notices had, by their `order`, which stays. */
  formerIds?: Record<string, string>;
}

export function followedBoardOf(
  told: Subscription,
  before: FollowedBoard | undefined,
): FollowedBoard {
  const board = omit(told, ['recentNoticeIds']);
  const replaced =
    before?.boardId === told.boardId ? [] : (before?.recentNotices ?? []);
  const formerIds = {
    ...before?.formerIds,
    ...Object.fromEntries(replaced.map(({ order, id }) => [order, id])),
  };
  return Object.keys(formerIds).length > 0 ? { ...board, formerIds } : board;
}

export const alertsOf = (board: AlertChoice): AlertChoice =>
  pick(board, ['pushEnabled', 'mutedWords']);

export const extraBoardIdsOf = ({ subscriptions }: Student): string[] =>
  subscriptions.filter(board => board.extra).map(board => board.boardId);

export function childOf(student: Student, position: number): Child {
  const { subscriptions, ...facts } = student;
  const byKind = keyBy(subscriptions, board => board.kind);
  return {
    ...facts,
    position,
    extraBoardIds: extraBoardIdsOf(student),
    alerts: mapValues(byKind, alertsOf),
    followedAt: mapValues(byKind, board => board.followedAt),
  };
}

type Placed = Pick<Student, 'schoolId' | 'classId' | 'schoolYear' | 'grade'>;

/** A class brings its own grade, and a school year belongs to a class or a grade. */
export function placementOf({
  schoolId,
  classId,
  schoolYear,
  grade,
}: Placed): Pick<Placed, 'schoolId'> & Partial<Placed> {
  if (classId) {
    return { schoolId, classId, schoolYear };
  }
  return grade ? { schoolId, grade, schoolYear } : { schoolId };
}

export const isSamePlace = (one: Placed, other: Placed): boolean =>
  isEqual(placementOf(one), placementOf(other));
