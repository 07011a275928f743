import type { Home } from '@notice-board/contract';
import { BACKEND_CALLS } from '../services/endpoints';
import { NO_ANSWER, send, type Failure, type Outcome } from '../services/http';
import { store } from '../store';
import { connection } from '../store/connection';
import { device } from '../store/device';
import { homeAnswered } from '../store/homeAnswered';
import { writeDurableState } from '../store/persistence';
import { selectLastRefresh } from '../store/selectors';
import { sharingNextRun } from '../utils/oneAtATime';
import { Caller } from './caller';
import { registrationOf } from './differences';
import { withFamilyLock } from './familyLock';
import { silenceKnownNotices } from './lostBoards';
import { Mending } from './mending';

/** A Wi-Fi sign-in page may answer in JSON too. */
async function askForHome(caller: Caller): Promise<Outcome<Home>> {
  const outcome = await caller.send<Home>(BACKEND_CALLS.home());
  return outcome.error || outcome.data?.device ? outcome : NO_ANSWER;
}

/** Registers a device that the server does not know. */
async function fetchHome(caller: Caller): Promise<Outcome<Home>> {
  if (selectLastRefresh(store.getState()) !== null) {
    const outcome = await askForHome(caller);
    if (outcome.error?.code !== 'unknown_device') {
      return outcome;
    }
  }
  // The id is on the phone before the server hears of it.
  await writeDurableState();
  const { error } = await caller.send(
    BACKEND_CALLS.register(registrationOf(store.getState())),
  );
  return error ? { error } : askForHome(caller);
}

async function mendServer(
  caller: Caller,
  mending: Mending,
): Promise<Failure | undefined> {
  const { children } = store.getState().family;
  const { data: copy, error } = await fetchHome(caller);
  if (error) {
    if (error.offline && !caller.isErased) {
      store.dispatch(connection.actions.lost());
    }
    return error;
  }
  const isWorthReadingAgain = await withFamilyLock(async () => {
    // A save or an erasure overtook the answer.
    if (caller.isErased || store.getState().family.children !== children) {
      return true;
    }
    silenceKnownNotices(copy);
    store.dispatch(homeAnswered(copy));
    return mending.round(copy);
  });
  return isWorthReadingAgain ? mendServer(caller, mending) : undefined;
}

async function eraseOnServer(): Promise<void> {
  const { id: presentId, erasedIds } = store.getState().device;
  for (const id of erasedIds.filter(erased => erased !== presentId)) {
    const { error } = await send(BACKEND_CALLS.eraseDevice(), id);
    if (!error || error.code === 'unknown_device') {
      store.dispatch(device.actions.erasureEnded(id));
    }
  }
}

const runInTurn = sharingNextRun(async () => {
  const caller = new Caller();
  const [failure] = await Promise.all([
    mendServer(caller, new Mending(caller)),
    eraseOnServer(),
  ]);
  return failure;
});

let latestRun: Promise<Failure | undefined> | undefined;

/** Loads Home, and makes the server's copy match the parent's choices. Gives the failure, when Home could not be loaded. */
export function syncFamily(): Promise<Failure | undefined> {
  latestRun = runInTurn();
  return latestRun;
}

/** Waits for the runs that were asked for already, and starts none. */
export async function untilSynced(): Promise<void> {
  await latestRun;
}
