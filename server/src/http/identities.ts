import { hash } from 'node:crypto';
import { DAY, MINUTE } from '@notice-board/contract';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { isAmong, prepared } from '../db/prepared';
import type { KnownDevice } from './api';
import { batched } from '../util/batched';

/** `lastSeenAt` is written no more often than this, so it can be this far behind. */
export const LAST_SEEN_PRECISION = DAY;
export const REMEMBERED_DEVICES = 200_000;
// Bounds the harm of a signal that another process failed to send.
const REMEMBER_FOR = 30 * MINUTE;
const DEVICES_PER_QUERY = 200;

/** The id is a random UUID, so it needs neither salt nor stretching. */
export function hashDeviceId(id: string): string {
  return hash('sha256', id.toLowerCase(), 'base64url');
}

const readDevices = prepared(
  (db, { idHashes }: { idHashes: readonly string[] }) =>
    db
      .selectFrom('devices')
      .select(['key', 'idHash', 'locale', 'lastSeenAt'])
      .where(isAmong(db, 'idHash', { texts: idHashes })),
);

/** Says which device an id belongs to, from memory for devices that called lately. */
export class Identities {
  private readonly keys = new LRUCache<string, number>({
    max: REMEMBERED_DEVICES,
  });
  private readonly devices = new LRUCache<
    number,
    KnownDevice & { readAt: number }
  >({ max: REMEMBERED_DEVICES });
  private changeCount = 0;

  private readonly load = batched(
    { maxBatchSize: DEVICES_PER_QUERY },
    (idHashes: readonly string[]) => this.read(idHashes),
  );

  constructor(private readonly context: Context) {
    context.signals.listen('devicesChanged', keys => {
      this.changeCount += 1;
      if (keys === 'all') {
        this.devices.clear();
      } else {
        keys.forEach(key => this.devices.delete(key));
      }
    });
  }

  find(id: string): KnownDevice | Promise<KnownDevice | undefined> {
    const idHash = hashDeviceId(id);
    const key = this.keys.get(idHash);
    const device = key === undefined ? undefined : this.devices.get(key);
    return device && this.context.clock.now() - device.readAt < REMEMBER_FOR
      ? device
      : this.load(idHash);
  }

  private async read(
    idHashes: readonly string[],
  ): Promise<(KnownDevice | undefined)[]> {
    const readAt = this.context.clock.now();
    const changesBefore = this.changeCount;
    const rows = await readDevices(this.context.db, { idHashes });
    const found = new Map<string, KnownDevice>();
    for (const { key, idHash, locale } of rows) {
      const device = { key, locale, readAt };
      found.set(idHash, device);
      // A row that was read while a change came in may already be out of date.
      if (this.changeCount === changesBefore) {
        this.keys.set(idHash, key);
        this.devices.set(key, device);
      }
    }
    const behind = rows.filter(
      row => readAt + REMEMBER_FOR - row.lastSeenAt > LAST_SEEN_PRECISION,
    );
    if (behind.length > 0) {
      await this.markSeen(
        behind.map(row => row.key),
        readAt,
      );
    }
    return idHashes.map(idHash => found.get(idHash));
  }

  private async markSeen(keys: number[], lastSeenAt: number): Promise<void> {
    const { db, log } = this.context;
    await db
      .updateTable('devices')
      .set({ lastSeenAt })
      .where('key', 'in', keys)
      .execute()
      // Parents can still read while the disk is full.
      .catch(error =>
        log.warn({ code: error.code }, 'could not mark devices as seen'),
      );
  }
}
