import type { Push, PushSync } from '@notice-board/contract';
import { oneAtATime } from '../../utils/oneAtATime';

export interface SyncPorts {
  /** Rejects when no answer comes. */
  sync(request: PushSync, signal: AbortSignal): Promise<Push[]>;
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
        const pushes = await this.ports.sync(
          { ack: this.toAcknowledge, wait },
          signal,
        );
        await this.showOnce(pushes);
        this.toAcknowledge = pushes.map(push => push.id);
      } while (this.toAcknowledge.length > 0);
    });
  }

  /** Shown before it is recorded: after a kill between the two, the tray replaces it by its id. */
  private async showOnce(pushes: Push[]): Promise<void> {
    const { isNews, show, recordShown } = this.ports;
    const news = pushes.filter(isNews);
    if (news.length > 0) {
      await show(news);
      await recordShown(news.map(push => push.id));
    }
  }
}
