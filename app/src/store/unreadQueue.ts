import { createSelector } from '@reduxjs/toolkit';
import { sortBy, uniqBy } from 'es-toolkit';
import { selectStudents, selectUnreadIds } from './selectors';
import type { State } from './state';

export interface QueuedNotice {
  noticeId: string;
  studentId: string;
  boardId: string;
  order: string;
}

/** The family's unread notices, oldest first. One that siblings share stands once, under the first of them. */
export const selectUnreadQueue = createSelector(
  [(state: State) => state.family, (state: State) => state.readMarks],
  (family, readMarks): QueuedNotice[] => {
    const state = { family, readMarks } as State;
    const queue = selectStudents(state).flatMap(student => {
      const unread = new Set(selectUnreadIds(state, student.subscriptions));
      return student.subscriptions.flatMap(({ boardId, recentNotices }) =>
        recentNotices
          .filter(({ id }) => unread.has(id))
          .map(({ id, order }) => ({
            noticeId: id,
            studentId: student.id,
            boardId,
            order,
          })),
      );
    });
    return sortBy(
      uniqBy(queue, ({ noticeId }) => noticeId),
      ['order'],
    );
  },
);
