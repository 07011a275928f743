import type { ServerResponse } from 'node:http';
import { SECOND, type Push, type PushSync } from '@notice-board/contract';
import type { Context } from '../context';
import { batched } from '../util/batched';
import { ApiError } from '../http/errors';
import { selectDuePushes, type DuePushes } from './duePushes';
import { createPushMetrics, type PushMetrics } from './metrics';
import { pendingPushReader, type PendingPushRow } from './pending';
import { forgetPushes, type DevicePushes } from './queue';
import { HeldRequests } from './heldRequests';

// Small, so that other calls get their turn while a whole province is released at 07:00.
const READING = { maxBatchSize: 20 };
// Each batch is a commit, which waits for the disk.
const FORGETTING = { maxBatchSize: 120, restMs: 15 };
const RETRY_AFTER_SECONDS = 30;

export class Delivery {
  readonly room = new HeldRequests();
  private stopped = false;
  private readonly metrics: PushMetrics;
  private readonly read: (deviceKey: number) => Promise<PendingPushRow[]>;
  private readonly forget = batched(
    FORGETTING,
    async (pushes: readonly DevicePushes[]) => {
      this.metrics.forgotten.inc(await forgetPushes(this.context, pushes));
      return pushes.map(() => undefined);
    },
  );

  constructor(private readonly context: Context) {
    const { room } = this;
    this.metrics = createPushMetrics(context.metrics, room);
    this.read = batched(READING, pendingPushReader(context.db));
    context.signals.listen('pushesChanged', keys =>
      room.waitersOf(keys).forEach(room.wake),
    );
    // The phone of an erased device learns of it from its next sync.
    context.signals.listen('devicesChanged', keys =>
      room.waitersOf(keys).forEach(room.dismiss),
    );
  }

  async sync(
    deviceKey: number,
    { ack, wait }: PushSync,
    response: ServerResponse,
  ): Promise<Push[]> {
    if (ack.length > 0) {
      await this.forget({ deviceKey, noticeIds: ack });
    }
    if (wait === 0 || response.destroyed) {
      return (await this.look(deviceKey)).due;
    }
    const waiter = this.room.enter(deviceKey);
    const leave = (): void => this.room.dismiss(waiter);
    const timer = setTimeout(leave, wait * SECOND);
    response.on('close', leave);
    try {
      while (!waiter.dismissed) {
        waiter.woken = false;
        const { due, heldBy } = await this.look(deviceKey);
        if (due.length > 0) {
          return due;
        }
        if (!waiter.woken) {
          this.refuseUnlessRoom();
          await this.room.sleep(waiter, heldBy);
        }
      }
      return [];
    } finally {
      clearTimeout(timer);
      leave();
    }
  }

  stop(): void {
    this.stopped = true;
    this.room.waitersOf('all').forEach(this.room.dismiss);
  }

  private async look(deviceKey: number): Promise<DuePushes> {
    const outcome = selectDuePushes(
      await this.read(deviceKey),
      this.context.clock.now(),
    );
    if (outcome.unwanted.length > 0) {
      await this.forget({ deviceKey, noticeIds: outcome.unwanted });
    }
    if (outcome.due.length > 0) {
      this.metrics.handedOver.inc(outcome.due.length);
    }
    return outcome;
  }

  /** An empty answer would bring the phone straight back, while a refusal makes it back off. */
  private refuseUnlessRoom(): void {
    const { MAX_HELD_REQUESTS } = this.context.settings;
    if (this.stopped) {
      throw new ApiError('busy');
    }
    if (this.room.sleeping >= MAX_HELD_REQUESTS) {
      throw new ApiError('rate_limited', `${MAX_HELD_REQUESTS} held requests`, {
        retryAfterSeconds: RETRY_AFTER_SECONDS,
      });
    }
  }
}
