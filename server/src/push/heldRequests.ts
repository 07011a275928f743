import { setTimeout } from 'node:timers/promises';
import { chunk } from 'es-toolkit';
import { isQuiet, type QuietColumns } from './quietHours';

// A phone that changes network leaves its last request behind, and nothing tells us.
const REQUESTS_PER_DEVICE = 4;
// Other calls get their turn while a whole province is released at 07:00. At this pace 100,000 phones take a minute.
const RELEASE = { perStep: 20, restMs: 10 };

export interface Waiter {
  readonly deviceKey: number;
  /** Something changed since it last began to look for pushes. */
  woken: boolean;
  dismissed: boolean;
  resume: (() => void) | undefined;
}

/** The open syncs of this process. One enters before it first looks, so no wake-up passes it by. */
export class HeldRequests {
  sleeping = 0;
  private readonly byDevice = new Map<number, Waiter[]>();
  private readonly inQuietHours = new Map<Waiter, QuietColumns>();

  enter(deviceKey: number): Waiter {
    const waiter: Waiter = {
      deviceKey,
      woken: false,
      dismissed: false,
      resume: undefined,
    };
    const waiters = this.byDevice.get(deviceKey)?.concat(waiter) ?? [waiter];
    this.byDevice.set(deviceKey, waiters);
    waiters.slice(0, -REQUESTS_PER_DEVICE).forEach(this.dismiss);
    return waiter;
  }

  /** Resolves once the waiter is woken or dismissed. */
  sleep(waiter: Waiter, heldBy: QuietColumns | undefined): Promise<void> {
    this.sleeping += 1;
    if (heldBy) {
      this.inQuietHours.set(waiter, heldBy);
    }
    return new Promise(resolve => {
      waiter.resume = resolve;
    });
  }

  readonly wake = (waiter: Waiter): void => {
    waiter.woken = true;
    if (waiter.resume) {
      this.sleeping -= 1;
      this.inQuietHours.delete(waiter);
      waiter.resume();
      waiter.resume = undefined;
    }
  };

  readonly dismiss = (waiter: Waiter): void => {
    waiter.dismissed = true;
    const others = this.byDevice
      .get(waiter.deviceKey)
      ?.filter(other => other !== waiter);
    if (others?.length) {
      this.byDevice.set(waiter.deviceKey, others);
    } else {
      this.byDevice.delete(waiter.deviceKey);
    }
    this.wake(waiter);
  };

  has(deviceKey: number): boolean {
    return this.byDevice.has(deviceKey);
  }

  waitersOf(deviceKeys: readonly number[] | 'all'): Waiter[] {
    return deviceKeys === 'all'
      ? [...this.byDevice.values()].flat()
      : deviceKeys.flatMap(key => this.byDevice.get(key) ?? []);
  }

  /** In the order of their rows, so that a step reads and writes few pages. */
  async wakeAfterQuietHours(now: number): Promise<void> {
    const released: Waiter[] = [];
    this.inQuietHours.forEach((hours, waiter) => {
      if (!isQuiet(hours, now)) {
        released.push(waiter);
      }
    });
    released.sort((a, b) => a.deviceKey - b.deviceKey);
    for (const waiters of chunk(released, RELEASE.perStep)) {
      if (waiters.some(waiter => !waiter.dismissed)) {
        waiters.forEach(this.wake);
        await setTimeout(RELEASE.restMs);
      }
    }
  }
}
