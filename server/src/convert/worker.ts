import { Worker } from 'node:worker_threads';
import { tasks, type Tasks } from './tasks';
import { UnreadableFile } from './unreadable';

export interface Request {
  task: keyof Tasks;
  inputs: unknown[];
}

type Outcome =
  { result: unknown } | { refusal: Pick<UnreadableFile, 'reason' | 'message'> };

export type Reply = Outcome & { residentBytes: number };

async function perform({ task, inputs }: Request): Promise<Outcome> {
  try {
    return { result: await Reflect.apply(tasks[task], tasks, inputs) };
  } catch (error) {
    const { reason, message } =
      error instanceof UnreadableFile
        ? error
        : new UnreadableFile(
            'damaged',
            `The file is cut short or damaged (${String(error).slice(0, 200)}).`,
          );
    return { refusal: { reason, message } };
  }
}

new Worker(new URL('watchdog.js', import.meta.url)).unref();
// A signal to the whole process group must not pass for a crash. The server ends its workers itself.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});
process.on('message', async (request: Request) => {
  const outcome = await perform(request);
  process.send?.({
    ...outcome,
    residentBytes: process.memoryUsage.rss(),
  } satisfies Reply);
});
process.send?.('started');
