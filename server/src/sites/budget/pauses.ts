import type { Clock } from '../../context';

const MOST_HALVINGS = 4;

/** A site's request that we stay away for a while. */
export interface Pause {
  site: string;
  until: number;
  /** Set for a 429, which speaks for the site's whole server. */
  slowsServer: string | null;
}

export class Pauses {
  private readonly bySite = new Map<string, Pause>();

  constructor(private readonly clock: Clock) {}

  add(pause: Pause): void {
    if (pause.until > (this.endOf(pause.site) ?? this.clock.now())) {
      this.bySite.set(pause.site, pause);
    }
  }

  endOf(site: string): number | undefined {
    if ((this.bySite.get(site)?.until ?? Infinity) <= this.clock.now()) {
      this.bySite.delete(site);
    }
    return this.bySite.get(site)?.until;
  }

  all(): Pause[] {
    return [...this.bySite.values()].filter(({ site }) => this.endOf(site));
  }

  /** What the server's rate is divided by. Each of its sites that has answered 429 halves it. */
  slowdownOf(server: string): number {
    const refusals = this.all().filter(pause => pause.slowsServer === server);
    return 2 ** Math.min(refusals.length, MOST_HALVINGS);
  }
}
