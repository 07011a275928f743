import { setImmediate } from 'node:timers/promises';
import { clamp, Mutex } from 'es-toolkit';
import type { Context } from '../../context';
import { within } from '../../waiting';

// After this long, the slow sites of one batch no longer hold up the next.
const WAIT_FOR_BATCH_MS = 250;
const MOST_IN_FLIGHT = 2000;

interface Source<Item> {
  /** Leases due items, leaving out those on the hosts. */
  claim(count: number, exceptHosts: string[]): Promise<Item[]>;
  work(item: Item): Promise<unknown>;
}

/** Works off what is due, a batch at a time, no faster than the school servers' turns come up. */
export class DueWork<Item extends { id: string }> {
  private readonly inFlight = new Map<string, Promise<unknown>>();
  private readonly claiming = new Mutex();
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
  start(item: Item): Promise<unknown> {
    const work =
      this.inFlight.get(item.id) ??
      this.source
        .work(item)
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
      const started = batch
        .filter(item => !this.inFlight.has(item.id))
        .map(item => this.start(item));
      if (batch.length < batchSize) {
        return;
      }
      await within(WAIT_FOR_BATCH_MS, Promise.all(started));
      await setImmediate();
    }
  }
}
