import { SECOND } from '@notice-board/contract';

export type Urgency = 'parentWaiting' | 'background';

const BUSY_BACKLOG = 2 * SECOND;
const LONGEST_PARENT_BACKLOG = 60 * SECOND;
// Timers fire a little late. Without this allowance a high rate could never be reached.
const TIMER_SLACK_MS = 4;

interface Line extends Record<Urgency, (() => void)[]> {
  hosts: Set<string>;
  nextTurnAt: number;
  turnsGiven: number;
  timer?: NodeJS.Timeout;
}

/** Spaces out the requests to each server. */
export class Pacer {
  private readonly lines = new Map<string, Line>();

  constructor(public requestsPerSecond: number) {}

  turn(server: string, host: string, urgency: Urgency): Promise<void> {
    const line = this.lines.get(server) ?? {
      parentWaiting: [],
      background: [],
      hosts: new Set(),
      nextTurnAt: 0,
      turnsGiven: 0,
    };
    this.lines.set(server, line);
    line.hosts.add(host);
    return new Promise(resolve => {
      line[urgency].push(resolve);
      if (!line.timer) {
        this.giveTurns(line);
      }
    });
  }

  /** So many parents' requests are in line that another would never be answered in time. */
  isSwamped(server: string): boolean {
    return (
      (this.lines.get(server)?.parentWaiting.length ?? 0) * this.gap >
      LONGEST_PARENT_BACKLOG
    );
  }

  busyHosts(): string[] {
    return [...this.lines.values()]
      .filter(line => line.background.length * this.gap > BUSY_BACKLOG)
      .flatMap(line => [...line.hosts]);
  }

  releaseAll(): void {
    this.requestsPerSecond = Infinity;
    this.lines.forEach(line => {
      clearTimeout(line.timer);
      line.nextTurnAt = 0;
      this.giveTurns(line);
    });
  }

  private get gap(): number {
    return SECOND / this.requestsPerSecond;
  }

  private giveTurns(line: Line): void {
    line.timer = undefined;
    const { parentWaiting, background } = line;
    while (parentWaiting.length + background.length > 0) {
      const now = performance.now();
      if (line.nextTurnAt > now) {
        line.timer = setTimeout(
          () => this.giveTurns(line),
          line.nextTurnAt - now,
        );
        return;
      }
      line.nextTurnAt =
        Math.max(line.nextTurnAt, now - TIMER_SLACK_MS) + this.gap;
      // Parents get three turns in four, so that a crowd of them cannot stop the polling.
      const [first, second] =
        ++line.turnsGiven % 4
          ? [parentWaiting, background]
          : [background, parentWaiting];
      (first.shift() ?? second.shift())?.();
    }
  }
}
