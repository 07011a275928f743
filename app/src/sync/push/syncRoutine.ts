import type { Push, PushSync } from '@notice-board/contract';
import { oneAtATime } from '../../utils/oneAtATime';

export interface SyncPorts {
  /** Gives all the pushes of its answer, and those that come early to `onPushes` too. Rejects when the answer fails. */
  sync(
    request: PushSync,
    signal: AbortSignal,
    onPushes: (soFar: Push[]) => void,
  ): Promise<Push[]>;
  /** False for a push that was shown before, or whose notice was read. */
  isNews(push: Push): boolean;
  /** Gets the pushes oldest first. */
  show(pushes: Push[]): Promise<void>;
  recordShown(ids: string[]): Promise<unknown>;
}

/** Syncs, shows and acknowledges. The open app, the foreground service and background fetch all run this. */
export class SyncRoutine {
  private readonly inTurn = oneAtATime();
  private toAcknowledge: string[] = [];

  constructor(private readonly ports: SyncPorts) {}

  /** Runs until the server has nothing more to give. Runs take turns. */
  run(wait: number, signal: AbortSignal): Promise<void> {
    return this.inTurn(async () => {
      do {
        await this.exchange(wait, signal);
      } while (this.toAcknowledge.length > 0);
    });
  }

  /** A push that cannot be shown ends the request, since only a new one brings it again. */
  private async exchange(wait: number, signal: AbortSignal): Promise<void> {
    const request = new AbortController();
    const end = (): void => request.abort();
    let showing = Promise.resolve();
    const take = (pushes: Push[]): void => {
      showing = showing.then(() => this.showOnce(pushes));
      showing.catch(end);
    };
    signal.addEventListener('abort', end);
    if (signal.aborted) {
      end();
    }
    try {
      const ack = this.toAcknowledge;
      take(await this.ports.sync({ ack, wait }, request.signal, take));
    } finally {
      signal.removeEventListener('abort', end);
      await showing;
    }
  }

  /** Shown before it is recorded: after a kill between the two, the tray knows it by its id. */
  private async showOnce(pushes: Push[]): Promise<void> {
    const { isNews, show, recordShown } = this.ports;
    const news = pushes.filter(isNews);
    if (news.length > 0) {
      await show(news);
      await recordShown(news.map(push => push.id));
    }
    this.toAcknowledge = pushes.map(push => push.id);
  }
}
