import PQueue from 'p-queue';
import { MEGABYTE, MOST_WORKER_BYTES } from './limits';
import type { Tasks } from './tasks';
import { UnreadableFile } from './unreadable';
import type { Reply, Request } from './worker';
import { WorkerProcess } from './workerProcess';

const WORKERS = 2;
const IDLE_MS = 30_000;
// WebAssembly never returns memory, so a worker that has grown is replaced.
const MOST_RESIDENT_BYTES = 200 * MEGABYTE;

/** Runs tasks in worker processes, which start on demand and leave when idle. */
export class Converter {
  private readonly queue = new PQueue({ concurrency: WORKERS });
  private readonly closing = new AbortController();
  private readonly workers = new Set<WorkerProcess>();
  private readonly idle = new Map<WorkerProcess, NodeJS.Timeout>();

  /** Rejects with `UnreadableFile` when the input is at fault. Any other failure may pass. */
  run<Task extends keyof Tasks>(
    task: Task,
    inputs: Parameters<Tasks[Task]>,
    { parentWaits = false } = {},
  ): ReturnType<Tasks[Task]> {
    return this.queue.add(() => this.perform({ task, inputs }), {
      priority: Number(parentWaits),
    }) as ReturnType<Tasks[Task]>;
  }

  async close(): Promise<void> {
    this.closing.abort(new Error('The converter is closed.'));
    await Promise.all([...this.workers].map(worker => this.dismiss(worker)));
  }

  private async perform(request: Request): Promise<unknown> {
    // The one that worked last goes on, so that the other can leave.
    const warm = [...this.idle.keys()].at(-1);
    // A worker's end may be an earlier file's doing or the machine's, so only a second one counts.
    const reply =
      (await this.attempt(request, warm)) ?? (await this.attempt(request));
    if (!reply) {
      this.closing.signal.throwIfAborted();
      throw new UnreadableFile(
        'tooLarge',
        `The file needs over ${MOST_WORKER_BYTES / MEGABYTE} MB to read, or crashes its reader.`,
      );
    }
    if ('refusal' in reply) {
      throw new UnreadableFile(reply.refusal.reason, reply.refusal.message);
    }
    return reply.result;
  }

  private async attempt(
    request: Request,
    warm?: WorkerProcess,
  ): Promise<Reply | undefined> {
    this.closing.signal.throwIfAborted();
    const worker = warm ?? new WorkerProcess();
    this.wake(worker);
    this.workers.add(worker);
    let reply: Reply | undefined;
    try {
      reply = await worker.ask(request);
      return reply;
    } catch (error) {
      throw this.closing.signal.reason ?? error;
    } finally {
      if (
        reply &&
        reply.residentBytes <= MOST_RESIDENT_BYTES &&
        worker.isAlive
      ) {
        this.idle.set(
          worker,
          setTimeout(() => void this.dismiss(worker), IDLE_MS),
        );
      } else {
        await this.dismiss(worker);
      }
    }
  }

  private wake(worker: WorkerProcess): void {
    clearTimeout(this.idle.get(worker));
    this.idle.delete(worker);
  }

  private dismiss(worker: WorkerProcess): Promise<void> {
    this.wake(worker);
    this.workers.delete(worker);
    return worker.end();
  }
}
