import type { Home } from '@notice-board/contract';
import { ENDPOINTS } from '../services/endpoints';
import { send, type Outcome } from '../services/http';
import { store } from '../store';
import { connection } from '../store/connection';
import { device } from '../store/device';
import { homeAnswered } from '../store/homeAnswered';
import { writeDurableState } from '../store/persistence';
import { selectLastRefresh } from '../store/selectors';
import { oneAtATime } from '../utils/oneAtATime';
import { Caller } from './caller';
import { registrationOf } from './differences';
import { withFamilyLock } from './familyLock';
import { Mending } from './mending';

async function fetchHome(caller: Caller): Promise<Outcome<Home>> {
  if (selectLastRefresh(store.getState()) !== null) {
    const outcome = await caller.send<Home>(ENDPOINTS.home());
    if (outcome.error?.code !== 'unknown_device') {
      return outcome;
    }
  }
  // The id is on the phone before the server hears of it.
  await writeDurableState();
  const { error } = await caller.send(
    ENDPOINTS.register(registrationOf(store.getState())),
  );
  return error ? { error } : caller.send(ENDPOINTS.home());
}

/** Tells whether another round is needed. */
async function readAndMend(caller: Caller, mending: Mending): Promise<boolean> {
  const { children } = store.getState().family;
  const { data: copy, error } = await fetchHome(caller);
  if (error) {
    if (error.offline && !caller.isErased) {
      store.dispatch(connection.actions.lost());
    }
    return false;
  }
  return withFamilyLock(async () => {
    if (caller.isErased) {
      return false;
    }
    // A save overtook the answer.
    if (store.getState().family.children !== children) {
      return true;
    }
    store.dispatch(homeAnswered(copy));
    return mending.round(copy);
  });
}

async function mendServer(): Promise<void> {
  const caller = new Caller();
  const mending = new Mending(caller);
  let isUnsettled = true;
  while (isUnsettled) {
    isUnsettled = await readAndMend(caller, mending);
  }
}

async function eraseOnServer(): Promise<void> {
  const { id: presentId, erasedIds } = store.getState().device;
  for (const id of erasedIds.filter(erased => erased !== presentId)) {
    const { error } = await send(ENDPOINTS.eraseDevice(), id);
    if (!error || error.code === 'unknown_device') {
      store.dispatch(device.actions.erasureEnded(id));
    }
  }
}

const inTurn = oneAtATime();
let next: Promise<unknown> | undefined;

/**
 * Loads Home, and makes the server's copy match the parent's choices. A run that is under way may
 * be out of date, so callers share the one that follows it.
 */
export async function syncFamily(): Promise<void> {
  next ??= inTurn(() => {
    next = undefined;
    return Promise.all([eraseOnServer(), mendServer()]);
  });
  await next;
}
