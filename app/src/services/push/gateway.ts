import type { PushPayload } from '@notice-board/contract';

export type PushHandler = (payload: PushPayload) => void;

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

  readonly fire = (payload: PushPayload): void =>
    this.all.forEach(handler => handler(payload));
}
