import DataLoader from 'dataloader';
import { Mutex } from 'es-toolkit';

interface Batching {
  maxBatchSize: number;
  /** A pause after each batch, in which a trickle of calls gathers into the next. */
  restMs?: number;
}

/**
 * Lets many requests share one query. Batches run one at a time, each in its own turn of the
 * event loop, so a crowd neither fills the connection pool nor keeps other calls waiting.
 */
export function batched<Input, Output>(
  { maxBatchSize, restMs }: Batching,
  work: (inputs: readonly Input[]) => Promise<Output[]>,
): (input: Input) => Promise<Output> {
  const turn = new Mutex();
  const release = (): void => turn.release();
  const loader = new DataLoader<Input, Output>(
    inputs =>
      work(inputs).finally(() =>
        restMs ? setTimeout(release, restMs) : release(),
      ),
    {
      cache: false,
      maxBatchSize,
      batchScheduleFn: dispatch =>
        turn.acquire().then(() => setImmediate(dispatch)),
    },
  );
  return input => loader.load(input);
}
