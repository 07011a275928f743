import { SECOND } from '@notice-board/contract';
import { delay, noop } from 'es-toolkit';
import type { Call, Outcome } from '../services/http';
import { store } from '../store';
import { connection } from '../store/connection';
import { Caller } from './caller';
import { syncFamily } from './syncFamily';

/** Whoever wants the answer. RTK Query aborts the signal once no screen asks any more. */
export interface Asker {
  endpoint: string;
  signal: AbortSignal;
}

/** Tries again once a forgotten device is restored, and for as long as someone waits in the server's line. */
export async function insist<Data>(
  attempt: (caller: Caller) => Promise<Outcome<Data>>,
  asker?: Asker,
): Promise<Outcome<Data>> {
  const caller = new Caller();
  let outcome = await attempt(caller);
  if (outcome.error?.code === 'unknown_device') {
    await syncFamily();
    outcome = await attempt(caller);
  }
  if (!asker || outcome.error?.code !== 'queued') {
    return outcome;
  }
  const { endpoint, signal } = asker;
  store.dispatch(connection.actions.joinedLine(endpoint));
  while (outcome.error?.code === 'queued') {
    await delay(outcome.error.retryAfterMs ?? SECOND, { signal }).catch(noop);
    if (signal.aborted) {
      break;
    }
    outcome = await attempt(caller);
  }
  store.dispatch(connection.actions.leftLine(endpoint));
  return outcome;
}

/** Every call but those of `syncFamily` goes through here. */
export function callBackend<Data>(
  call: Call,
  asker?: Asker,
): Promise<Outcome<Data>> {
  return insist(caller => caller.send<Data>(call), asker);
}
