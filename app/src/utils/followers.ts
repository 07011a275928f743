import type { Student, Subscription } from '@notice-board/contract';
import { groupBy, orderBy } from 'es-toolkit';

export interface Follower {
  student: Student;
  /** The child's place in the family. */
  place: number;
  board: Subscription;
}

/** By board id. Siblings may share a board. */
export type Followers = Record<string, Follower[]>;

export function followersOf(
  students: readonly Student[],
  only: { studentId?: string; boardId?: string },
): Followers {
  return groupBy(
    students
      .flatMap((student, place) =>
        student.subscriptions.map(board => ({ student, place, board })),
      )
      .filter(
        ({ student, board }) =>
          student.id === (only.studentId ?? student.id) &&
          board.boardId === (only.boardId ?? board.boardId),
      ),
    ({ board }) => board.boardId,
  );
}

/** The board with the latest notice comes first. */
export function byNewestNotice(
  boards: readonly Subscription[],
): Subscription[] {
  return orderBy(boards, [board => board.newestNotice?.order ?? ''], ['desc']);
}
