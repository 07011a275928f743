import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { noop } from 'es-toolkit';
import { store } from '../store';
import { cache } from '../store/cache';
import { family } from '../store/family';
import { homeAnswered } from '../store/homeAnswered';
import { keptNotices, selectKeptNotices } from '../store/keptNotices';
import { noticesRenamed } from '../store/noticesRenamed';
import { selectStudents, selectSubscriptions } from '../store/selectors';
import { settings } from '../store/settings';
import type { State } from '../store/state';
import { backend, IN_BACKGROUND } from './backend';
import { fetchNotice } from './fetchNotices';
import { keepLettersOffline } from './offlineLetters';
import { matchReminders } from './reminders';
import { syncFamily } from './syncFamily';

export const reactions = createListenerMiddleware<State>();

reactions.startListening({
  matcher: isAnyOf(
    family.actions.deleted,
    family.actions.alertsChanged,
    settings.actions.quietTimesChosen,
    settings.actions.permissionAnswered,
  ),
  effect: async () => {
    await syncFamily();
  },
});

reactions.startListening({
  matcher: isAnyOf(homeAnswered, family.actions.saved, family.actions.deleted),
  effect: () => {
    store.dispatch(cache.actions.narrowedTo(selectStudents(store.getState())));
  },
});

reactions.startListening({
  actionCreator: homeAnswered,
  effect: () => {
    const renamed = Object.values(store.getState().family.boards)
      .flat()
      .flatMap(({ boardId, recentNotices, formerIds }) =>
        recentNotices.flatMap(({ id, order }) => {
          const formerId = formerIds?.[order];
          return formerId ? { formerId, id, boardId } : [];
        }),
      );
    if (renamed.length > 0) {
      store.dispatch(noticesRenamed(renamed));
    }
  },
});

// Each board's newest notices are on the phone before they are opened.
reactions.startListening({
  actionCreator: homeAnswered,
  effect: () => {
    const state = store.getState();
    const { boards, revisions } = state.cache;
    for (const { boardId, revision, status } of selectSubscriptions(state)) {
      const isCurrent = boards[boardId] && revisions[boardId] === revision;
      if (status !== 'pending' && !isCurrent) {
        store.dispatch(
          backend.endpoints.firstPage.initiate(
            { boardId, revision },
            IN_BACKGROUND,
          ),
        );
      }
    }
  },
});

// A kept notice outlasts the cache, so it keeps its own account of the board's changes.
reactions.startListening({
  actionCreator: homeAnswered,
  effect: async () => {
    const state = store.getState();
    for (const { notice, revision: checked } of selectKeptNotices(state)) {
      const revision = selectSubscriptions(state).find(
        board => board.boardId === notice.boardId,
      )?.revision;
      if (
        revision !== undefined &&
        revision !== checked &&
        !(await fetchNotice(notice.id)).error
      ) {
        store.dispatch(
          keptNotices.actions.checked({ noticeId: notice.id, revision }),
        );
      }
    }
  },
});

// A deleted child's kept notices go with it, unless a sibling follows their board.
reactions.startListening({
  actionCreator: family.actions.deleted,
  effect: ({ payload: deletedId }) => {
    const state = store.getState();
    for (const kept of selectKeptNotices(state).filter(
      ({ studentId }) => studentId === deletedId,
    )) {
      const sibling = selectStudents(state).find(({ subscriptions }) =>
        subscriptions.some(board => board.boardId === kept.notice.boardId),
      );
      store.dispatch(
        sibling
          ? keptNotices.actions.restored({ ...kept, studentId: sibling.id })
          : keptNotices.actions.done(kept.notice.id),
      );
    }
  },
});

reactions.startListening({
  predicate: (_action, now, before) =>
    now.keptNotices !== before.keptNotices ||
    now.family.children !== before.family.children ||
    now.settings.pushToken !== before.settings.pushToken,
  effect: () => matchReminders().catch(noop),
});

reactions.startListening({
  matcher: isAnyOf(
    cache.actions.firstPageFetched,
    cache.actions.noticesFetched,
    cache.actions.narrowedTo,
    keptNotices.actions.kept,
  ),
  effect: keepLettersOffline,
});
