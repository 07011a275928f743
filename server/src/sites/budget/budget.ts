import type { Clock } from '../../context';
import { QueuedError } from '../errors';
import type { Asker, Demand } from './demand';
import { Pace } from './pace';
import { Pauses } from './pauses';
import { Rota } from './rota';
import { Scheduler } from './scheduler';
import type { Wants } from './shares';

/** Spends each school server's request rate. */
export class Budget {
  readonly rota = new Rota();
  readonly pauses: Pauses;
  private readonly schedulers = new Map<string, Scheduler>();
  private closed = false;

  constructor(
    private readonly requestsPerSecond: number,
    clock: Clock,
  ) {
    this.pauses = new Pauses(clock);
  }

  async turn(server: string, host: string, demand: Demand): Promise<void> {
    if (this.closed) {
      throw new QueuedError();
    }
    const scheduler =
      this.schedulers.get(server) ?? this.createScheduler(server);
    this.schedulers.set(server, scheduler);
    scheduler.hosts.add(host);
    await scheduler.turn(demand);
  }

  busyHosts(asker: Asker): string[] {
    return [...this.schedulers.values()]
      .filter(scheduler => scheduler.isBusyFor(asker))
      .flatMap(scheduler => [...scheduler.hosts]);
  }

  /** By server, leaving out the idle ones. */
  wants(): Record<string, Wants> {
    return Object.fromEntries(
      [...this.schedulers]
        .map(([server, scheduler]) => [server, scheduler.wants()] as const)
        .filter(([, wants]) =>
          Object.values(wants).some(({ part }) => part > 0),
        ),
    );
  }

  close(): void {
    this.closed = true;
    this.schedulers.forEach(scheduler => scheduler.close());
  }

  private createScheduler(server: string): Scheduler {
    const { rota, pauses } = this;
    const pace = new Pace(this.requestsPerSecond, {
      isOurs: (turn, at) =>
        turn % pauses.slowdownOf(server) === 0 && rota.holds(server, turn, at),
      catchUpMs: () => rota.catchUpMs(),
    });
    return new Scheduler(pace, () => rota.sharesAt(server));
  }
}
