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
