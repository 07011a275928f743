import {
  isReadAs,
  type PushPayload,
  type Subscription,
} from '@notice-board/contract';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { uniqBy } from 'es-toolkit';
import { markedKeyOf, type ReadMarks } from './readMarks';
import { selectNotice, selectStudent, selectSubscriptions } from './selectors';
import type { State } from './state';

type Marked = Pick<State, 'readMarks'>;

type Stamps = Subscription['recentNotices'];

// Every mounted card, segment and row asks on every action, so a board is gone through once for each change.
const unreadAmong = weakMapMemoize(
  (readMarks: ReadMarks, notices: Stamps): Stamps => {
    const marked = new Set(readMarks.markedUnread.map(({ id }) => id));
    return notices.filter(
      notice =>
        marked.has(notice.id) ||
        !isReadAs(markedKeyOf(readMarks, notice.id), notice),
    );
  },
);

const unreadOn = weakMapMemoize(
  (readMarks: ReadMarks, subscriptions: readonly Subscription[]): Stamps =>
    uniqBy(
      subscriptions.flatMap(board =>
        unreadAmong(readMarks, board.recentNotices),
      ),
      ({ id }) => id,
    ),
);

/** Newest first within each board. A board that siblings share counts once. */
export const selectUnreadNotices = (
  { readMarks }: Marked,
  subscriptions: readonly Subscription[],
): Stamps => unreadOn(readMarks, subscriptions);

export function selectUnreadIds(
  state: Marked,
  subscriptions: readonly Subscription[],
): string[] {
  return selectUnreadNotices(state, subscriptions).map(({ id }) => id);
}

const selectAllUnreadIds = createSelector(
  [(state: State) => state.readMarks, selectSubscriptions],
  (readMarks, boards) => new Set(selectUnreadIds({ readMarks }, boards)),
);

export const selectIsUnread = (state: State, noticeId: string): boolean =>
  selectAllUnreadIds(state).has(noticeId);

export const selectReadKey = (
  state: State,
  noticeId: string,
): string | undefined => markedKeyOf(state.readMarks, noticeId);

/** In any version: a correction makes a notice unread again, but it is never alerted twice. */
export const selectWasRead = (state: State, noticeId: string): boolean =>
  selectReadKey(state, noticeId) !== undefined;

export const selectIsAlertWanted = (
  state: State,
  { noticeId, studentId }: PushPayload['data'],
): boolean =>
  !selectWasRead(state, noticeId) &&
  !selectNotice(state, noticeId)?.withdrawn &&
  selectStudent(state, studentId) !== undefined;
