import {
  DEFAULT_QUIET_HOURS,
  type Notice,
  type Student,
  type Subscription,
} from '@notice-board/contract';
import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import { orderBy, sortBy, unionBy, uniq } from 'es-toolkit';
import { shallowEqual } from 'react-redux';
import { amendSummary } from './boardSummary';
import type { Child, FollowedBoard } from './child';
import type { ReadMarks } from './readMarks';
import type { Unapplied } from './serverCopy';
import { quietTimesOf, type QuietTimes } from './settings';
import type { State } from './state';
import { heldChildren } from './storageHealth';

const DEFAULT_QUIET_TIMES = quietTimesOf(DEFAULT_QUIET_HOURS);

const studentOf = weakMapMemoize(
  (
    child: Child,
    markedUnread: ReadMarks['markedUnread'],
    ...boards: FollowedBoard[]
  ): Student => ({
    ...child,
    subscriptions: boards.map(board => {
      const own = markedUnread.filter(
        ({ boardId }) => boardId === board.boardId,
      );
      const recentNotices = unionBy(
        board.recentNotices,
        orderBy(own, ['order'], ['desc']),
        ({ id }) => id,
      );
      return {
        ...board,
        ...child.alerts[board.kind],
        recentNotices,
        recentNoticeIds: recentNotices.map(({ id }) => id),
      };
    }),
  }),
);

/** The parent's choices, with the latest that is known of each board. */
export const selectStudents = createSelector(
  [
    (state: State) => state.family,
    (state: State) => state.readMarks.markedUnread,
    (state: State) => state.cache.notices,
    (state: State) => state.cache.revisions,
  ],
  ({ children, boards }, markedUnread, notices, revisions): Student[] =>
    sortBy(Object.values(children), ['position']).map(child =>
      studentOf(
        child,
        markedUnread,
        ...(boards[child.id] ?? []).map(board =>
          amendSummary(
            board,
            { ...board, ...child.alerts[board.kind] },
            { notices, revisions },
          ),
        ),
      ),
    ),
  // A page of notices that changes no summary redraws no screen.
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

export const selectSubscriptions = createSelector(
  [selectStudents],
  (students): Subscription[] =>
    students.flatMap(student => student.subscriptions),
);

export function selectStudent(
  state: State,
  id: string | undefined,
): Student | undefined {
  return selectStudents(state).find(student => student.id === id);
}

/** The board's notices that the server counts as recent, newest first. */
export function selectRecentIds(state: State, boardId: string): string[] {
  return uniq(
    Object.values(state.family.boards)
      .flat()
      .filter(board => board.boardId === boardId)
      .flatMap(board => board.recentNotices.map(({ id }) => id)),
  );
}

export const selectNotice = (state: State, id: string): Notice | undefined =>
  state.cache.notices[id] ?? state.keptNotices[id]?.notice;

export const selectQuietTimes = (state: State): QuietTimes =>
  state.settings.quiet ?? DEFAULT_QUIET_TIMES;

export const selectIsDismissed = (state: State, offer: string): boolean =>
  state.settings.dismissedOffers.includes(offer);

export const selectIsOffline = (state: State): boolean =>
  state.connection.offline;

export const selectLastRefresh = (state: State): number | null =>
  state.serverCopy.lastRefresh;

export const selectIsWaitingInLine = (
  state: State,
  endpoint: string,
): boolean => Boolean(state.connection.waiting[endpoint]);

const someUnapplied = (
  state: State,
  test: (change: Unapplied) => unknown,
): boolean =>
  Object.values(state.serverCopy.unapplied).some(
    change => change && test(change),
  );

export const selectIsUpToDate = (state: State): boolean =>
  state.connection.isAnswered &&
  !someUnapplied(state, change => change.isAbsent || change.refusal);

/** Only then may a screen say that these boards have nothing new. */
export const selectAreCurrent = (
  state: State,
  boards: Subscription[],
): boolean =>
  selectIsUpToDate(state) && boards.every(({ status }) => status === 'ok');

export const selectHasUnsent = (state: State): boolean =>
  state.device.erasedIds.length > 0 ||
  someUnapplied(state, change => !change.refusal);

/** The server might alert against the parent's wishes. A child that it lacks brings no alert, and a refusal must not silence the rest. */
export const selectHoldsPushes = (state: State): boolean =>
  someUnapplied(state, change => !change.refusal && !change.isAbsent);

/** Stored children could not be read, and the server has not been heard yet. */
export const selectIsFamilyUnknown = (state: State): boolean =>
  !state.connection.isAnswered &&
  state.storageHealth.unreadable.some(heldChildren);
