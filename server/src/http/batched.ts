import DataLoader from 'dataloader';
import { Mutex } from 'es-toolkit';

/**
 * Lets many requests share one query. Batches run one at a time, each in its own turn of the
 * event loop, so a crowd neither fills the connection pool nor keeps other calls waiting.
 */
export function batched<Input, Output>(
  maxBatchSize: number,
  work: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const turn = new Mutex();
  const loader = new DataLoader<Input, Output>(
    inputs => work(inputs).finally(() => turn.release()),
    {
      cache: false,
      maxBatchSize,
      batchScheduleFn: dispatch =>
        turn.acquire().then(() => setImmediate(dispatch)),
    },
  );
  return input => loader.load(input);
}
