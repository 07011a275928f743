import type { Student, Subscription } from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import type { State } from './state';

export const selectStudents = (state: State): Student[] =>
  state.family.students;

export const selectIsOffline = (state: State): boolean =>
  state.connection.offline;

export function selectStudent(
  state: State,
  id: string | undefined,
): Student | undefined {
  return state.family.students.find(student => student.id === id);
}

/** The board's notices that can be unread, newest first. */
export function selectRecentIds(state: State, boardId: string): string[] {
  return uniq(
    state.family.students
      .flatMap(student => student.subscriptions)
      .filter(subscription => subscription.boardId === boardId)
      .flatMap(subscription => subscription.recentNoticeIds),
  );
}

/** Newest first within each board. A board that siblings share counts once. */
export function selectUnreadIds(
  state: State,
  subscriptions: readonly Subscription[],
): string[] {
  return uniq(
    subscriptions.flatMap(({ recentNoticeIds }) =>
      recentNoticeIds.filter(id => !state.readMarks[id]),
    ),
  );
}
