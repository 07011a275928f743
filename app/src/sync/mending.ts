import { cutToLength, LIMITS, type Home } from '@notice-board/contract';
import { omit } from 'es-toolkit';
import { i18n } from '../i18n';
import type { Call, Failure } from '../services/http';
import { store } from '../store';
import { serverCopy } from '../store/serverCopy';
import type { Caller } from './caller';
import { differences } from './differences';

const STAND_IN_MARK = ' *';

/** Asking again soon would not help. A row that is gone is found missing by the next comparison. */
const isRefusal = (call: Call, { offline, status, code }: Failure): boolean =>
  !offline &&
  status !== 429 &&
  code !== 'unknown_device' &&
  (code !== 'not_found' || call.method === 'POST');

/** A save that is nearly right, so that the child's notices arrive meanwhile. */
function secondBest(call: Call, { code }: Failure): Call | undefined {
  const { label, classId, extraBoardIds } = call.data ?? {};
  // Twins whose names were swapped each duplicate the other's old row, until one steps aside.
  if (code === 'duplicate_student') {
    const start = cutToLength(label, LIMITS.labelLength - STAND_IN_MARK.length);
    return { ...call, data: { ...call.data, label: start + STAND_IN_MARK } };
  }
  return code === 'invalid_request' && classId && extraBoardIds.length > 0
    ? { ...call, data: omit(call.data, ['extraBoardIds']) }
    : undefined;
}

/** One attempt to make the server's copy match the parent's choices, over as many rounds as help. */
export class Mending {
  /** By call, as JSON. Undefined for one that the server accepted. */
  private readonly failures = new Map<string, Failure | undefined>();

  constructor(private readonly caller: Caller) {}

  /** Tells whether the server accepted anything, so that its copy is worth reading again. */
  async round(copy: Home): Promise<boolean> {
    this.report(copy);
    let hasChanged = false;
    for (const { call } of differences(store.getState(), copy)) {
      hasChanged = (await this.apply(call)) || hasChanged;
      if (store.getState().connection.offline) {
        break;
      }
    }
    if (!hasChanged && !this.caller.isErased) {
      this.report(copy);
    }
    return hasChanged;
  }

  private async apply(call: Call, isSecondBest = false): Promise<boolean> {
    if (this.wasAccepted(call)) {
      return false;
    }
    const { error } = await this.caller.send(call);
    this.failures.set(JSON.stringify(call), error);
    const other = error && !isSecondBest && secondBest(call, error);
    return other ? this.apply(other, true) : !error;
  }

  private wasAccepted(call: Call): boolean {
    const key = JSON.stringify(call);
    return this.failures.has(key) && !this.failures.get(key);
  }

  private report(copy: Home): void {
    const state = store.getState();
    const unapplied = differences(state, copy).map(
      ({ subject, call, isAbsent }) => {
        const failure = this.failures.get(JSON.stringify(call));
        // An earlier refusal stands while it is tried again, so that its banner does not flicker.
        let refusal = state.serverCopy.unapplied[subject]?.refusal;
        if (this.wasAccepted(call)) {
          refusal = i18n.t('settings.ignored');
        } else if (failure && isRefusal(call, failure)) {
          refusal = failure.message;
        }
        return [subject, { refusal, isAbsent }];
      },
    );
    store.dispatch(serverCopy.actions.compared(Object.fromEntries(unapplied)));
  }
}
