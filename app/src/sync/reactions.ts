import { createListenerMiddleware, isAnyOf } from '@reduxjs/toolkit';
import { backend, IN_BACKGROUND } from './backend';
import { cache } from '../store/cache';
import { sendSettings } from './catchUp';
import { family } from '../store/family';
import { settings } from '../store/settings';
import { stateOf } from '../store/state';

export const reactions = createListenerMiddleware();

reactions.startListening({
  matcher: isAnyOf(
    family.actions.fetched,
    family.actions.saved,
    family.actions.deleted,
  ),
  effect: (_action, access) => {
    access.dispatch(cache.actions.narrowedTo(stateOf(access).family.students));
  },
});

// Each board's newest notices are on the phone before they are opened.
reactions.startListening({
  actionCreator: family.actions.fetched,
  effect: ({ payload: { students } }, access) => {
    for (const { boardId, revision, status } of students.flatMap(
      student => student.subscriptions,
    )) {
      if (
        status !== 'pending' &&
        stateOf(access).cache.boards[boardId]?.firstPage.revision !== revision
      ) {
        access.dispatch(
          backend.endpoints.firstPage.initiate(
            { boardId, revision },
            IN_BACKGROUND,
          ),
        );
      }
    }
  },
});

reactions.startListening({
  predicate: action =>
    family.actions.fetched.match(action) ||
    (settings.actions.changed.match(action) &&
      ('quiet' in action.payload || 'pushToken' in action.payload)),
  effect: (_action, access) => sendSettings(access),
});

// Whichever call learnt that the server forgot the device, fetching the students restores them.
reactions.startListening({
  actionCreator: family.actions.forgottenByServer,
  effect: (_action, access) => {
    access.dispatch(
      backend.endpoints.students.initiate(undefined, IN_BACKGROUND),
    );
  },
});
