import { setImmediate } from 'node:timers/promises';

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
