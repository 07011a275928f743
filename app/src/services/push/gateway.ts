import type { Push, PushPayload } from '@notice-board/contract';

export type PushHandler = (
  payload: PushPayload & Partial<Pick<Push, 'preview'>>,
) => void;

/** Subscribing gives the way to unsubscribe. */
export interface PushGateway {
  /** Null when permission is denied. With `prompt` off it only checks. */
  register(options?: { prompt: boolean }): Promise<string | null>;
  onMessage(handler: PushHandler): () => void;
  onOpen(handler: PushHandler): () => void;
}

export class Handlers {
  readonly all = new Set<PushHandler>();

  readonly subscribe = (handler: PushHandler): (() => void) => {
    this.all.add(handler);
    return () => this.all.delete(handler);
  };

  readonly fire: PushHandler = payload =>
    this.all.forEach(handler => handler(payload));
}
