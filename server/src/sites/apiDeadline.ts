import { MINUTE, SECOND } from '@notice-board/contract';
import { within } from '../util/waiting';
import type { Demand } from './budget/demand';
import { QueuedError, SourceError } from './errors';

// The app takes 15 s of silence for being offline, which a slow school site must not cause.
const PARENT_PATIENCE = 10 * SECOND;
// The app asks again by itself after `queued`. After a failure it is the parent who does.
const TIME_TO_ASK_AGAIN = 10 * SECOND;
const TIME_TO_TRY_AGAIN = 2 * MINUTE;
// An idle server's turns are a few hundredths of a second apart.
const NEGLIGIBLE_WAIT = SECOND;

/** Counts the time during which at least one of its spans is open. */
class Stopwatch {
  private open = 0;
  private total = 0;
  private readAt = 0;

  start(): () => void {
    this.read();
    this.open += 1;
    return () => {
      this.read();
      this.open -= 1;
    };
  }

  read(): number {
    const now = Date.now();
    this.total += this.open > 0 ? now - this.readAt : 0;
    this.readAt = now;
    return this.total;
  }
}

/**
 * Does work on a parent's share of the budget, and gives up in time to answer the phone. The work
 * keeps its place a while longer, so a call that asks again joins it, if it is shared.
 */
export async function withApiDeadline<Result>(
  deviceKey: number,
  work: (demand: Demand) => Promise<Result>,
): Promise<Result> {
  const unwanted = new AbortController();
  const timeAtSite = new Stopwatch();
  const working = work({
    lane: 'parent',
    deviceKey,
    signal: unwanted.signal,
    onAtSite: () => timeAtSite.start(),
  });
  const done = await within(
    PARENT_PATIENCE,
    working.then(result => ({ result })),
  );
  if (done) {
    return done.result;
  }
  const isOurDelay = timeAtSite.read() < PARENT_PATIENCE - NEGLIGIBLE_WAIT;
  setTimeout(
    () => unwanted.abort(),
    isOurDelay ? TIME_TO_ASK_AGAIN : TIME_TO_TRY_AGAIN,
  ).unref();
  throw isOurDelay
    ? new QueuedError()
    : new SourceError('siteDown', 'The school’s site is slow.');
}
