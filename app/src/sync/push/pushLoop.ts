import {
  HOUR,
  type List,
  type Push,
  type PushSync,
} from '@notice-board/contract';
import { AppState, Platform } from 'react-native';
import { BACKEND_CALLS } from '../../services/endpoints';
import { onNetworkChange, stopAll } from '../../services/lifecycle';
import { Handlers } from '../../services/push/gateway';
import { notifier } from '../../services/push/notifier';
import { addToTray } from '../../services/push/tray';
import { store } from '../../store';
import { alertLog } from '../../store/alertLog';
import { connection } from '../../store/connection';
import { delivery } from '../../store/delivery';
import { writeDurableState } from '../../store/persistence';
import {
  selectHasUnsent,
  selectHoldsPushes,
  selectLastRefresh,
} from '../../store/selectors';
import { selectWasRead } from '../../store/unread';
import { Caller } from '../caller';
import { fetchNotice } from '../fetchNotices';
import { keepLettersOffline } from '../offlineLetters';
import { syncFamily, untilSynced } from '../syncFamily';
import { Listener, type SetAlarm } from './listener';
import { SyncRoutine } from './syncRoutine';

const MOST_PREFETCHED = 60;

export const messages = new Handlers();
let prefetching: Promise<unknown> = Promise.resolve();

/** So that a tap opens the notice at once, offline too. */
async function prefetch(pushes: Push[]): Promise<void> {
  await Promise.all(
    pushes.slice(-MOST_PREFETCHED).map(push => fetchNotice(push.data.noticeId)),
  );
  await syncFamily();
}

/** A hidden browser tab counts as open, as nothing else would listen or alert for it. */
export const isOpen = (state: string | null | undefined): boolean =>
  state !== 'background' || Platform.OS === 'web';

function isSyncDue(): boolean {
  const state = store.getState();
  const age = Date.now() - (selectLastRefresh(state) ?? 0);
  return !state.connection.isAnswered || selectHasUnsent(state) || age > HOUR;
}

function refuseWhileBehind(): void {
  if (selectHoldsPushes(store.getState())) {
    throw new Error('The server lacks a change, so its pushes wait there.');
  }
}

/** Notes that the server answered, and gives the pushes in what it said. */
function heard(answers: List<Push>[]): Push[] {
  store.dispatch(
    delivery.actions.heard({
      at: Date.now(),
      isOpen: isOpen(AppState.currentState),
    }),
  );
  return answers.flatMap(answer => answer.items);
}

/** The parent's changes reach the server first, since it decides what is due. */
async function askForPushes(
  request: PushSync,
  signal: AbortSignal,
  onPushes: (soFar: Push[]) => void,
): Promise<Push[]> {
  if (isSyncDue()) {
    await untilSynced();
  }
  if (isSyncDue()) {
    const failure = await syncFamily();
    // A fault in the server's Home alone must not stop the alerts.
    if (failure && (failure.status ?? 0) < 500) {
      throw failure;
    }
  }
  refuseWhileBehind();
  const caller = new Caller();
  const call =
    request.wait > 0
      ? BACKEND_CALLS.pushStream(request, events => {
          if (!caller.isErased) {
            onPushes(heard(events));
          }
        })
      : BACKEND_CALLS.pushSync(request.ack);
  const { data, error } = await caller.send<List<Push> | List<Push>[]>({
    ...call,
    signal,
  });
  if (error) {
    // The server may come back from a backup.
    if (!signal.aborted) {
      store.dispatch(connection.actions.doubted());
    }
    throw error;
  }
  return heard([data].flat());
}

async function show(pushes: Push[]): Promise<void> {
  refuseWhileBehind();
  // Without permission the open app still shows its own alert.
  if (await notifier.isAllowed({ prompt: false })) {
    await addToTray(pushes, { aloud: AppState.currentState !== 'active' });
  } else if (!isOpen(AppState.currentState)) {
    throw new Error('Nothing can show the pushes, so they stay on the server.');
  }
  if (isOpen(AppState.currentState)) {
    pushes.forEach(messages.fire);
  }
  prefetching = Promise.all([prefetching, prefetch(pushes)]).then(
    () => undefined,
  );
}

const routine = new SyncRoutine({
  sync: askForPushes,
  show,
  isNews: ({ id, data }) =>
    !store.getState().alertLog.shownPushes.includes(id) &&
    !selectWasRead(store.getState(), data.noticeId),
  recordShown(ids) {
    store.dispatch(alertLog.actions.shown(ids));
    return writeDurableState();
  },
});

export const listener = new Listener(routine);

/** Gives the way to stop. */
export function keepListening(setAlarm?: SetAlarm): () => void {
  const reconnect = (): void => listener.reconnect();
  reconnect();
  return stopAll(listener.hold(setAlarm), onNetworkChange(reconnect));
}

/** For a runner that has only moments. */
export async function syncOnce(signal: AbortSignal): Promise<void> {
  // With nobody listening, the server may have been restored unnoticed.
  if (!listener.isListening) {
    store.dispatch(connection.actions.doubted());
  }
  await routine.run(0, signal);
  await prefetching;
  await keepLettersOffline();
}
