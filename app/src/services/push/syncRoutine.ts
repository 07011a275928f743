import type { Push, PushSync } from '@notice-board/contract';
import { oneAtATime } from '../../utils/oneAtATime';
import type { SeenIds } from './seenIds';

export interface SyncPorts {
  /** Rejects when no answer comes. */
  sync(request: PushSync, signal: AbortSignal): Promise<Push[]>;
  /** Gets the pushes oldest first. */
  show(pushes: Push[]): Promise<void>;
  isWanted(push: Push): boolean;
  shown: SeenIds;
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
    const { shown, isWanted, show } = this.ports;
    const fresh = (await shown.unknownAmong(pushes)).filter(isWanted);
    if (fresh.length > 0) {
      await show(fresh);
      await shown.add(fresh);
    }
  }
}
