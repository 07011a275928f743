import { Counter, Gauge, type Registry } from 'prom-client';
import type { HeldRequests } from './heldRequests';

export interface PushMetrics {
  held: Gauge;
  handedOver: Counter;
  forgotten: Counter;
}

export function createPushMetrics(
  registry: Registry,
  room: HeldRequests,
): PushMetrics {
  const registers = [registry];
  return {
    held: new Gauge({
      name: 'push_held_requests',
      help: 'Syncs that are waiting for a push',
      registers,
      collect() {
        this.set(room.sleeping);
      },
    }),
    handedOver: new Counter({
      name: 'push_handed_over_total',
      help: 'Pushes sent to phones, repeats included',
      registers,
    }),
    forgotten: new Counter({
      name: 'push_forgotten_total',
      help: 'Pushes acknowledged, repeats included, or dropped at hand-over',
      registers,
    }),
  };
}
