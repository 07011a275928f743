import type { ServerResponse } from 'node:http';
import {
  LIMITS,
  SECOND,
  type Push,
  type PushSync,
} from '@notice-board/contract';
import { chunk, partition, sumBy } from 'es-toolkit';
import type { Context } from '../context';
import { batched } from '../util/batched';
import { yieldToEventLoop } from '../util/waiting';
import { ApiError } from '../http/errors';
import type { DevicePushes } from './devicePushes';
import { selectDuePushes, type DuePushes } from './duePushes';
import { createPushMetrics, type PushMetrics } from './metrics';
import { pendingPushesBesides } from './pending';
import { forgetPushes } from './queue';
import { HeldRequests } from './heldRequests';
import { LastLooks } from './lastLooks';

// A class's followers fit one batch, and other calls wait little for it.
const READING = { maxBatchSize: 100 };
// Each batch is a commit, and on PostgreSQL that waits for the disk.
const FORGETTING = { maxBatchSize: 250, restMs: 15 };
const DEVICES_PER_AUDIT_STEP = 200;
const RETRY_AFTER_SECONDS = 30;

export interface Receiver {
  /** The phone waits for as long as this is open. */
  response: ServerResponse;
  /** Whether it goes on waiting after the first pushes. */
  takesMore: boolean;
  take(pushes: Push[]): void;
}

export class Delivery {
  readonly room = new HeldRequests();
  private readonly lastLooks = new LastLooks();
  private stopped = false;
  private readonly metrics: PushMetrics;
  private readonly read = batched(READING, (sent: readonly DevicePushes[]) =>
    pendingPushesBesides(this.context.db, sent),
  );
  private readonly forget = batched(
    FORGETTING,
    async (pushes: readonly DevicePushes[]) => {
      await forgetPushes(this.context.db, pushes);
      this.metrics.forgotten.inc(sumBy(pushes, each => each.noticeIds.length));
      return pushes.map(() => undefined);
    },
  );

  constructor(private readonly context: Context) {
    const { room } = this;
    this.metrics = createPushMetrics(context.metrics, room);
    context.signals.listen('pushesChanged', keys => this.wake(keys));
    // The phone of an erased device learns of it from its next sync.
    context.signals.listen('devicesChanged', keys =>
      room.waitersOf(keys).forEach(room.dismiss),
    );
  }

  /** Forgets what the phone acknowledges, and hands over each due push once, until the wait is over. */
  async sync(
    deviceKey: number,
    { ack, wait }: PushSync,
    receiver: Receiver,
  ): Promise<void> {
    if (ack.length > 0) {
      await this.forget({ deviceKey, noticeIds: ack });
      this.lastLooks.acknowledge(deviceKey, ack);
    }
    const sent: string[] = [];
    const { response, takesMore } = receiver;
    if (wait === 0 || response.destroyed) {
      return this.handOver(await this.look(deviceKey, sent), sent, receiver);
    }
    const waiter = this.room.enter(deviceKey);
    const leave = (): void => this.room.dismiss(waiter);
    const timer = setTimeout(leave, wait * SECOND);
    response.on('close', leave);
    try {
      while (!waiter.dismissed) {
        waiter.woken = false;
        let known = this.lastLooks.idle(deviceKey, this.context.clock.now());
        if (!known) {
          const found = await this.look(deviceKey, sent);
          this.handOver(found, sent, receiver);
          if (sent.length === LIMITS.pushBatchSize) {
            return;
          }
          known = { handedOver: [...sent], heldBy: found.heldBy };
          if (!waiter.woken) {
            this.lastLooks.record(deviceKey, known);
          }
          if (sent.length > 0 && !takesMore) {
            return;
          }
        }
        if (!waiter.woken) {
          this.refuseUnlessRoom();
          await this.room.sleep(waiter, known.heldBy);
        }
      }
    } finally {
      clearTimeout(timer);
      leave();
    }
  }

  /** Finds what a lost signal would leave waiting, as when a process dies just after its commit. */
  async audit(): Promise<void> {
    const { db, clock } = this.context;
    for (const keys of chunk(
      this.lastLooks.deviceKeys(),
      DEVICES_PER_AUDIT_STEP,
    )) {
      if (this.stopped) {
        return;
      }
      const [waiting, gone] = partition(keys, key => this.room.has(key));
      this.lastLooks.forget(gone);
      const pending = await pendingPushesBesides(
        db,
        waiting.map(deviceKey => ({
          deviceKey,
          noticeIds: this.lastLooks.handedOver(deviceKey),
        })),
      );
      const now = clock.now();
      this.wake(
        waiting.filter(
          (_key, index) =>
            selectDuePushes(pending[index] ?? [], now).due.length > 0,
        ),
      );
      await yieldToEventLoop();
    }
  }

  stop(): void {
    this.stopped = true;
    this.room.waitersOf('all').forEach(this.room.dismiss);
  }

  private wake(deviceKeys: readonly number[] | 'all'): void {
    this.lastLooks.forget(deviceKeys);
    this.room.waitersOf(deviceKeys).forEach(this.room.wake);
  }

  private async look(deviceKey: number, sent: string[]): Promise<DuePushes> {
    const outcome = selectDuePushes(
      await this.read({ deviceKey, noticeIds: sent }),
      this.context.clock.now(),
    );
    if (outcome.unwanted.length > 0) {
      await this.forget({ deviceKey, noticeIds: outcome.unwanted });
    }
    return outcome;
  }

  /** No more in all than the phone's next sync can acknowledge. */
  private handOver(
    { due }: DuePushes,
    sent: string[],
    receiver: Receiver,
  ): void {
    const pushes = due.slice(0, LIMITS.pushBatchSize - sent.length);
    if (pushes.length > 0) {
      pushes.forEach(push => sent.push(push.id));
      this.metrics.handedOver.inc(pushes.length);
      receiver.take(pushes);
    }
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
