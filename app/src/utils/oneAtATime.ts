import { Mutex } from 'es-toolkit';

/** Gives a runner whose tasks take turns, in the order they were asked for. */
export function oneAtATime(): <Result>(
  task: () => Promise<Result>,
) => Promise<Result> {
  const turn = new Mutex();
  return async task => {
    await turn.acquire();
    try {
      return await task();
    } finally {
      turn.release();
    }
  };
}

/** Runs take turns. One that is under way may be out of date, so callers share the run that follows it. */
export function sharingNextRun<Result>(
  run: () => Promise<Result>,
): () => Promise<Result> {
  const inTurn = oneAtATime();
  let next: Promise<Result> | undefined;
  return () =>
    (next ??= inTurn(() => {
      next = undefined;
      return run();
    }));
}
