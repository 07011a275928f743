import { isQuiet, type QuietColumns } from './quietHours';

export interface LastLook {
  /** The ids of all that was due. */
  handedOver: readonly string[];
  heldBy: QuietColumns | undefined;
}

const NOTHING_PENDING: LastLook = { handedOver: [], heldBy: undefined };

/** What each connected device had pending when we last looked, for as long as no signal names it. */
export class LastLooks {
  private readonly byDevice = new Map<number, LastLook>();

  record(deviceKey: number, look: LastLook): void {
    const isEmpty = look.handedOver.length === 0 && !look.heldBy;
    this.byDevice.set(deviceKey, isEmpty ? NOTHING_PENDING : look);
  }

  acknowledge(deviceKey: number, ids: readonly string[]): void {
    const look = this.byDevice.get(deviceKey);
    if (look && !look.heldBy && look.handedOver.every(id => ids.includes(id))) {
      this.byDevice.set(deviceKey, NOTHING_PENDING);
    }
  }

  handedOver(deviceKey: number): readonly string[] {
    return this.byDevice.get(deviceKey)?.handedOver ?? [];
  }

  /** The last look, if it shows that nothing is due now. */
  idle(deviceKey: number, now: number): LastLook | undefined {
    const look = this.byDevice.get(deviceKey);
    return look === NOTHING_PENDING ||
      (look?.heldBy && isQuiet(look.heldBy, now))
      ? look
      : undefined;
  }

  forget(deviceKeys: readonly number[] | 'all'): void {
    if (deviceKeys === 'all') {
      this.byDevice.clear();
    } else {
      deviceKeys.forEach(key => this.byDevice.delete(key));
    }
  }

  deviceKeys(): number[] {
    return [...this.byDevice.keys()];
  }
}
