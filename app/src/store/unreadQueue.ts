import { createSelector } from '@reduxjs/toolkit';
import { sortBy, uniqBy } from 'es-toolkit';
import { selectStudents } from './selectors';
import type { State } from './state';
import { selectUnreadNotices } from './unread';

export interface QueuedNotice {
  noticeId: string;
  studentId: string;
  boardId: string;
  order: string;
}

/** The family's unread notices, oldest first. One that siblings share stands once, under the first of them. */
export const selectUnreadQueue = createSelector(
  [selectStudents, (state: State) => state.readMarks],
  (students, readMarks): QueuedNotice[] => {
    const queue = students.flatMap(student =>
      student.subscriptions.flatMap(board =>
        selectUnreadNotices({ readMarks }, [board]).map(({ id, order }) => ({
          noticeId: id,
          studentId: student.id,
          boardId: board.boardId,
          order,
        })),
      ),
    );
    return sortBy(
      uniqBy(queue, ({ noticeId }) => noticeId),
      ['order'],
    );
  },
);
