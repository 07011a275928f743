import { QueuedError } from '../errors';
import type { Asker, Demand } from './demand';
import { Rota } from './rota';
import { Scheduler } from './scheduler';

/** Spends each school server's request rate. */
export class Budget {
  private readonly rota: Rota;
  private readonly schedulers = new Map<string, Scheduler>();
  private closed = false;

  constructor(requestsPerSecond: number) {
    this.rota = new Rota(requestsPerSecond);
  }

  async turn(server: string, host: string, demand: Demand): Promise<void> {
    if (this.closed) {
      throw new QueuedError();
    }
    const scheduler =
      this.schedulers.get(server) ?? new Scheduler(server, this.rota);
    this.schedulers.set(server, scheduler);
    scheduler.hosts.add(host);
    await scheduler.turn(demand);
  }

  busyHosts(asker: Asker): string[] {
    return [...this.schedulers.values()]
      .filter(scheduler => scheduler.isBusyFor(asker))
      .flatMap(scheduler => [...scheduler.hosts]);
  }

  close(): void {
    this.closed = true;
    this.schedulers.forEach(scheduler => scheduler.close());
  }
}
