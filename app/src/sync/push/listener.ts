import { SECOND } from '@notice-board/contract';
import { delay, noop } from 'es-toolkit';
import type { SyncRoutine } from './syncRoutine';

// Under the minute after which proxies commonly cut a silent request.
const HOLD_SECONDS = 50;
const LONGEST_PAUSE = 60 * SECOND;

/** Keeps one held request open for as long as any runner wants it. */
export class Listener {
  private holders = 0;
  private isLooping = false;
  private failures = 0;
  private attempt = new AbortController();

  constructor(private readonly routine: Pick<SyncRoutine, 'run'>) {}

  get isListening(): boolean {
    return this.holders > 0;
  }

  /** Gives the way to let go. */
  hold(): () => void {
    this.holders += 1;
    if (!this.isLooping) {
      this.loop();
    }
    return () => {
      this.holders -= 1;
      if (!this.isListening) {
        this.reconnect();
      }
    };
  }

  /** Drops the request, which may be dead without our knowing, or ends the pause. */
  reconnect(): void {
    this.failures = 0;
    this.attempt.abort();
  }

  private async loop(): Promise<void> {
    this.isLooping = true;
    while (this.isListening) {
      this.attempt = new AbortController();
      const { signal } = this.attempt;
      const startedAt = Date.now();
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
        await delay(pause, { signal }).catch(noop);
      }
    }
    this.isLooping = false;
  }
}
