import { SECOND, type List, type Push } from '@notice-board/contract';
import { AppState, Platform } from 'react-native';
import { store } from '../../store';
import { backend, IN_BACKGROUND } from '../../sync/backend';
import { callBackend } from '../../sync/callBackend';
import { sendSettings } from '../../sync/catchUp';
import { SLOW_CALL } from '../http';
import { onNetworkChange, stopAll } from '../lifecycle';
import { durableStorage } from '../storage';
import { Handlers, type PushGateway } from './gateway';
import { SeenIds } from './seenIds';
import { Listener } from './listener';
import { notifier } from './notifier';
import { SyncRoutine } from './syncRoutine';
import { onTap } from './taps';
import { addToTray } from './tray';

// With no vendor there is no address to send to: the token only says that this phone syncs.
const TOKEN = 'sync';
const MOST_PREFETCHED = 60;

const messages = new Handlers();
let prefetching: Promise<unknown> = Promise.resolve();

/** A fetch that is already under way may be out of date, so a new one follows it. */
async function refetchStudents(): Promise<void> {
  await store.dispatch(
    backend.util.getRunningQueryThunk('students', undefined),
  );
  await store.dispatch(
    backend.endpoints.students.initiate(undefined, IN_BACKGROUND),
  );
}

/** So that a tap opens the notice at once, offline too. */
async function prefetch(pushes: Push[]): Promise<void> {
  const { notice } = backend.endpoints;
  await Promise.all(
    pushes
      .slice(-MOST_PREFETCHED)
      .map(push =>
        store.dispatch(notice.initiate(push.data.noticeId, IN_BACKGROUND)),
      ),
  );
  await refetchStudents();
}

/** A hidden browser tab counts as open, as nothing else would listen or alert for it. */
const isOpen = (state: string | null | undefined): boolean =>
  state !== 'background' || Platform.OS === 'web';

const routine = new SyncRoutine({
  shown: new SeenIds(durableStorage, 'v1/shownPushes'),
  isWanted: push => !store.getState().readMarks[push.data.noticeId],
  async sync(request, signal) {
    const { data, error } = await callBackend<List<Push>>(
      {
        url: '/push/sync',
        method: 'POST',
        data: request,
        timeout: request.wait * SECOND + SLOW_CALL,
        signal,
      },
      store,
    );
    return error ? Promise.reject(error) : data.items;
  },
  async show(pushes) {
    // Without permission the open app still shows its own alert.
    if (await notifier.isAllowed({ prompt: false })) {
      await addToTray(pushes, { aloud: AppState.currentState !== 'active' });
    } else if (!isOpen(AppState.currentState)) {
      throw new Error(
        'Nothing can show the pushes, so they stay on the server.',
      );
    }
    if (isOpen(AppState.currentState)) {
      pushes.forEach(messages.fire);
    }
    prefetching = Promise.all([prefetching, prefetch(pushes)]).then(
      () => undefined,
    );
  },
});

export const listener = new Listener(routine);

/** Gives the way to stop. */
export function keepListening(): () => void {
  const reconnect = (): void => listener.reconnect();
  reconnect();
  return stopAll(listener.hold(), onNetworkChange(reconnect));
}

/** For a runner that has only moments. */
export async function syncOnce(signal: AbortSignal): Promise<void> {
  await routine.run(0, signal);
  await prefetching;
  // A restore or a setting that failed must not wait for the app to be opened.
  if (store.getState().family.unrestoredIds.length > 0) {
    await refetchStudents();
  }
  await sendSettings(store);
}

function listenWhileOpen(): () => void {
  let release: (() => void) | undefined;
  const follow = (state: string | null | undefined): void => {
    if (isOpen(state)) {
      release ??= keepListening();
    } else {
      release?.();
      release = undefined;
    }
  };
  follow(AppState.currentState);
  const changes = AppState.addEventListener('change', follow);
  return () => {
    changes.remove();
    release?.();
  };
}

export const phoneGateway: PushGateway = {
  register: async (options = { prompt: true }) =>
    (await notifier.isAllowed(options)) ? TOKEN : null,
  onOpen: onTap,
  onMessage: handler => stopAll(messages.subscribe(handler), listenWhileOpen()),
};
