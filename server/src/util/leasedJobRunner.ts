import { MINUTE, SECOND } from '@notice-board/contract';
import { clamp } from 'es-toolkit';
import PQueue from 'p-queue';
import type { Context } from '../context';
import { intervals } from './intervals';
import { within, yieldToEventLoop } from './waiting';

// Few at a time keeps the API quick. Work that waits on a slow site soon gives up its place.
const PLACES = 6;
const PLACE_HELD_MS = 30;
const MOST_IN_FLIGHT = 2000;

export interface Claim {
  count: number;
  /** Their servers have no turns to spare. */
  exceptHosts: string[];
  leasedUntil: number;
}

export interface LeasedJobs<Item> {
  busyHosts(): string[];
  /** Leases due items that no process holds. If this one dies, the leases run out. */
  claim(claim: Claim): Promise<Item[]>;
  renew?(ids: string[], leasedUntil: number): Promise<void>;
  /** Calls `onIdle` when all that is left is to wait for a commit. */
  work(item: Item, onIdle: () => void): Promise<unknown>;
}

/** Works off what is due, no faster than the school servers' turns come up. */
export class LeasedJobRunner<Item extends { id: string }> {
  private readonly inFlight = new Map<
    string,
    { done: Promise<unknown>; leasedAt: number }
  >();
  private readonly rounds = new PQueue({ concurrency: 1 });
  private readonly places = new PQueue({ concurrency: PLACES });
  private readonly leaseMs: number;

  constructor(
    private readonly context: Context,
    private readonly stopping: AbortSignal,
    private readonly jobs: LeasedJobs<Item>,
  ) {
    this.leaseMs = clamp(intervals(context, 1), 3 * SECOND, MINUTE);
  }

  /** Resolves once all that could be claimed is done. */
  async run(): Promise<void> {
    // However many timers fire during a long round, only one more round waits behind it.
    await (this.rounds.size === 0
      ? this.rounds.add(() => this.startDue())
      : this.rounds.onIdle());
    await Promise.all([...this.inFlight.values()].map(work => work.done));
  }

  private async startDue(): Promise<void> {
    const { settings, clock } = this.context;
    const count = Math.ceil(clamp(settings.SOURCE_REQUESTS_PER_SECOND, 4, 50));
    let batch: Item[];
    do {
      await this.renewLeases();
      if (this.stopping.aborted || this.inFlight.size >= MOST_IN_FLIGHT) {
        return;
      }
      batch = await this.jobs.claim({
        count,
        exceptHosts: this.jobs.busyHosts(),
        leasedUntil: clock.now() + this.leaseMs,
      });
      for (const item of batch.filter(({ id }) => !this.inFlight.has(id))) {
        this.inFlight.set(item.id, {
          done: this.work(item),
          leasedAt: clock.now(),
        });
      }
      await this.places.onEmpty();
    } while (batch.length === count);
  }

  /** So that no lease runs out while its work stands in our own queue. */
  private async renewLeases(): Promise<void> {
    const now = this.context.clock.now();
    const ageing = [...this.inFlight].filter(
      ([, { leasedAt }]) => now - leasedAt > this.leaseMs / 3,
    );
    if (ageing.length > 0) {
      await this.jobs.renew?.(
        ageing.map(([id]) => id),
        now + this.leaseMs,
      );
      ageing.forEach(([, work]) => (work.leasedAt = now));
    }
  }

  private work(item: Item): Promise<unknown> {
    return new Promise(resolve =>
      this.places.add(async () => {
        await yieldToEventLoop();
        await within(
          PLACE_HELD_MS,
          new Promise<void>(onIdle =>
            resolve(this.jobs.work(item, onIdle).finally(onIdle)),
          ),
        );
      }),
    )
      .catch(error =>
        this.context.log.error({ err: error, id: item.id }, 'polling failed'),
      )
      .finally(() => this.inFlight.delete(item.id));
  }
}
