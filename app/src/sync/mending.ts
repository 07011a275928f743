import { cutToLength, LIMITS, type Home } from '@notice-board/contract';
import { omit, pick } from 'es-toolkit';
import { i18n } from '../i18n';
import type { Call, Failure } from '../services/http';
import { store } from '../store';
import { serverCopy } from '../store/serverCopy';
import type { Caller } from './caller';
import { differences, type Difference } from './differences';

const STAND_IN_MARK = ' *';
// A server that loses its data just after a change has not ignored it.
const MOST_ACCEPTANCES = 2;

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

interface Attempt {
  /** Undefined when the server accepted the call. */
  failure: Failure | undefined;
  acceptances: number;
  tookSecondBest: boolean;
}

const keyOf = ({ call }: Difference): string => JSON.stringify(call);

/** Makes the server's copy match the parent's choices, over as many rounds as help. */
export class Mending {
  private attempts: Record<string, Attempt> = {};

  constructor(private readonly caller: Caller) {}

  /** Tells whether the server accepted anything, so that its copy is worth reading again. */
  async round(copy: Home): Promise<boolean> {
    const found = differences(store.getState(), copy);
    // A call that did its work may be needed again, when a switch is tapped back and forth.
    this.attempts = pick(this.attempts, found.map(keyOf));
    this.report(found);
    let hasChanged = false;
    for (const difference of found) {
      hasChanged = (await this.mend(difference)) || hasChanged;
      if (store.getState().connection.offline) {
        break;
      }
    }
    if (!hasChanged && !this.caller.isErased) {
      this.report(differences(store.getState(), copy));
    }
    return hasChanged;
  }

  private async mend(difference: Difference): Promise<boolean> {
    const before = this.attempts[keyOf(difference)];
    if (before?.acceptances === MOST_ACCEPTANCES) {
      return false;
    }
    const { error: failure } = await this.caller.send(difference.call);
    const other =
      failure &&
      !before?.tookSecondBest &&
      secondBest(difference.call, failure);
    const tookOther = other ? !(await this.caller.send(other)).error : false;
    this.attempts[keyOf(difference)] = {
      failure,
      acceptances: (before?.acceptances ?? 0) + Number(!failure),
      tookSecondBest: before?.tookSecondBest || tookOther,
    };
    return !failure || tookOther;
  }

  private refusalOf(difference: Difference): string | undefined {
    const attempt = this.attempts[keyOf(difference)];
    if (attempt?.acceptances === MOST_ACCEPTANCES) {
      return i18n.t('settings.ignored');
    }
    // An earlier refusal stands while it is tried again, so that its banner does not flicker.
    return attempt?.failure && isRefusal(difference.call, attempt.failure)
      ? attempt.failure.message
      : store.getState().serverCopy.unapplied[difference.subject]?.refusal;
  }

  private report(found: Difference[]): void {
    const unapplied = found.map(difference => [
      difference.subject,
      { refusal: this.refusalOf(difference), isAbsent: difference.isAbsent },
    ]);
    store.dispatch(serverCopy.actions.compared(Object.fromEntries(unapplied)));
  }
}
