import { performance } from 'node:perf_hooks';
import { setImmediate, setTimeout as sleep } from 'node:timers/promises';

const REST = { idleMs: 6, napMs: 4, mostNaps: 10 };

/** The work's result, or undefined once the time is up. The work itself goes on. */
export function within<Result>(
  milliseconds: number,
  work: Promise<Result>,
): Promise<Result | undefined> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, milliseconds, undefined);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Callers that ask for the same key at the same time share one run. */
export function sharedRuns<Result>(): (
  key: string,
  run: () => Promise<Result>,
) => Promise<Result> {
  const running = new Map<string, Promise<Result>>();
  return (key, run) => {
    const shared = running.get(key) ?? run().finally(() => running.delete(key));
    running.set(key, shared);
    return shared;
  };
}

let lastTurn = Promise.resolve();

/** For work that blocks for milliseconds: calls that are waiting get two turns of the event loop before each piece. */
export function yieldToEventLoop(): Promise<void> {
  lastTurn = lastTurn.then(() => setImmediate()).then(() => setImmediate());
  return lastTurn;
}

/** For long work in steps, which then takes only time that calls leave over. A thread that never idles holds it up for a few naps at most. */
export async function untilThreadHasRested(): Promise<void> {
  const idleMs = (): number => performance.eventLoopUtilization().idle;
  const enough = idleMs() + REST.idleMs;
  for (let nap = 0; nap < REST.mostNaps && idleMs() < enough; nap++) {
    await sleep(REST.napMs);
  }
}
