import { MINUTE, SECOND } from '@notice-board/contract';
import { delay, noop } from 'es-toolkit';
import type { SyncRoutine } from './syncRoutine';

// Under the minute after which proxies commonly cut a silent request.
const HOLD_SECONDS = 50;
const LONGEST_PAUSE = 60 * SECOND;
// A request's own timeout does not count the time that the phone sleeps.
const REQUEST_OVERDUE = 3 * MINUTE;
const PAUSE_OVERDUE = 5 * SECOND;

/** Has `retry` called after this long, unless it is set again first. Timers may stand still in the background. */
export type SetAlarm = (milliseconds: number) => void;

/** Keeps one held request open for as long as any runner wants it. */
export class Listener {
  private readonly holders = new Set<{ setAlarm?: SetAlarm }>();
  private isLooping = false;
  private failures = 0;
  private attempt = new AbortController();

  constructor(private readonly routine: Pick<SyncRoutine, 'run'>) {}

  get isListening(): boolean {
    return this.holders.size > 0;
  }

  /** Gives the way to let go. */
  hold(setAlarm?: SetAlarm): () => void {
    const holder = { setAlarm };
    this.holders.add(holder);
    if (!this.isLooping) {
      this.loop();
    }
    return () => {
      this.holders.delete(holder);
      if (!this.isListening) {
        this.reconnect();
      }
    };
  }

  /** Drops the request, which may be dead without our knowing, or ends the pause. */
  retry(): void {
    this.attempt.abort();
  }

  /** Retries, and forgets the failures so far. */
  reconnect(): void {
    this.failures = 0;
    this.retry();
  }

  private setAlarms(milliseconds: number): void {
    this.holders.forEach(holder => holder.setAlarm?.(milliseconds));
  }

  private async loop(): Promise<void> {
    this.isLooping = true;
    while (this.isListening) {
      this.attempt = new AbortController();
      const { signal } = this.attempt;
      const startedAt = Date.now();
      this.setAlarms(REQUEST_OVERDUE);
      const failed = await this.routine.run(HOLD_SECONDS, signal).then(
        () => false,
        () => !signal.aborted,
      );
      this.failures = failed ? this.failures + 1 : 0;
      if (failed || Date.now() - startedAt < SECOND) {
        // The jitter keeps a province's phones from all coming back at once.
        const pause =
          Math.min(SECOND * 2 ** this.failures, LONGEST_PAUSE) *
          (0.25 + 0.75 * Math.random());
        this.setAlarms(pause + PAUSE_OVERDUE);
        await delay(pause, { signal }).catch(noop);
      }
    }
    this.isLooping = false;
  }
}
