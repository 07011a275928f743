import { clamp, Mutex, noop, Semaphore } from 'es-toolkit';
import type { Context } from '../context';
import { yieldToEventLoop, within } from './waiting';

// Few at a time keeps the API quick. Work that waits on a slow site soon gives up its place.
const PLACES = 6;
const PLACE_HELD_MS = 30;
const MOST_IN_FLIGHT = 2000;

interface Source<Item> {
  /** Leases due items, leaving out those on the hosts. */
  claim(count: number, exceptHosts: string[]): Promise<Item[]>;
  /** Calls `onIdle` when all that is left is to wait for a commit. */
  work(item: Item, onIdle: () => void): Promise<unknown>;
}

/** Works off what is due, a batch at a time, no faster than the school servers' turns come up. */
export class LeasedJobRunner<Item extends { id: string }> {
  private readonly inFlight = new Map<string, Promise<unknown>>();
  private readonly claiming = new Mutex();
  private readonly places = new Semaphore(PLACES);
  private nextRound?: Promise<void>;

  constructor(
    private readonly context: Context,
    private readonly stopping: AbortSignal,
    private readonly source: Source<Item>,
  ) {}

  /** Resolves once all that was due is done. */
  async run(): Promise<void> {
    // However many timers fire during a long round, only one more round waits behind it.
    await (this.nextRound ??= this.claiming.acquire().then(() => {
      this.nextRound = undefined;
      return this.startDue().finally(() => this.claiming.release());
    }));
    await Promise.all(this.inFlight.values());
  }

  /** Joins the work on the item if it is under way. */
  start(item: Item, onIdle: () => void = noop): Promise<unknown> {
    const work =
      this.inFlight.get(item.id) ??
      this.source
        .work(item, onIdle)
        .catch(error =>
          this.context.log.error({ err: error, id: item.id }, 'polling failed'),
        )
        .finally(() => this.inFlight.delete(item.id));
    this.inFlight.set(item.id, work);
    return work;
  }

  private async startDue(): Promise<void> {
    const { settings, sites } = this.context;
    const batchSize = Math.ceil(
      clamp(settings.SOURCE_REQUESTS_PER_SECOND, 4, 50),
    );
    while (!this.stopping.aborted && this.inFlight.size < MOST_IN_FLIGHT) {
      const batch = await this.source.claim(batchSize, sites.busyHosts());
      for (const item of batch.filter(({ id }) => !this.inFlight.has(id))) {
        await this.places.acquire();
        await yieldToEventLoop();
        const idle = new Promise<void>(
          onIdle => void this.start(item, onIdle).then(() => onIdle()),
        );
        void within(PLACE_HELD_MS, idle).then(() => this.places.release());
      }
      if (batch.length < batchSize) {
        return;
      }
    }
  }
}
