import { open, type FileHandle } from 'node:fs/promises';
import cacache, { type CacheObject } from 'cacache';
import { groupBy, Mutex, sumBy, uniqBy } from 'es-toolkit';
import { isPostgresUrl, type Settings } from '../settings';

// Making room lists every file, so it frees enough to be rare.
const FULL_AFTER_EVICTION = 0.9;

// cacache's published types lack what `put` always records, and an option of `rm.entry`.
type Entry = CacheObject & { size: number };
const removeEntry: (
  folder: string,
  key: string,
  options: { removeFully: boolean },
) => Promise<unknown> = cacache.rm.entry;

/** The caller closes it. */
export interface OpenFile {
  handle: FileHandle;
  size: number;
}

/** Files that can be made again, on this process's disk. Under its quota, those unused longest go first. */
export class FileStore {
  private readonly folder: string;
  private readonly quota: number;
  private readonly writing = new Mutex();
  private readonly openedAt = new Map<string, number>();
  /** Not known before the first listing. */
  private usedBytes = Infinity;

  constructor({ FILES_FOLDER, FILES_QUOTA_MB, DATABASE_URL }: Settings) {
    this.folder =
      FILES_FOLDER ??
      `${isPostgresUrl(DATABASE_URL) ? 'notice-board' : DATABASE_URL}-files`;
    this.quota = FILES_QUOTA_MB * 2 ** 20;
  }

  put(key: string, bytes: Uint8Array): Promise<void> {
    return this.inTurn(async () => {
      if (bytes.length > this.quota) {
        throw new Error('FILES_QUOTA_MB has no room for a single picture.');
      }
      if (this.usedBytes + bytes.length > this.quota) {
        await this.keepOnly(
          await this.list(),
          this.quota * FULL_AFTER_EVICTION - bytes.length,
        );
      }
      await cacache.put(this.folder, key, bytes);
      this.usedBytes += bytes.length;
    });
  }

  async open(key: string): Promise<OpenFile | undefined> {
    const entry = (await cacache.get.info(this.folder, key)) as Entry | null;
    // cacache's own stream reads a whole file at once, which each slow reader would hold.
    const handle =
      entry &&
      (await open(entry.path).catch(error =>
        error.code === 'ENOENT' ? undefined : Promise.reject(error),
      ));
    if (!entry || !handle) {
      return undefined;
    }
    // A power cut can leave a file short, and cacache never writes over one.
    if ((await handle.stat()).size !== entry.size) {
      await handle.close();
      await cacache.rm.content(this.folder, entry.integrity);
      return undefined;
    }
    this.openedAt.set(key, Date.now());
    return { handle, size: entry.size };
  }

  async sizeInBytes(): Promise<number> {
    const files = uniqBy(await this.list(), entry => entry.integrity);
    return sumBy(files, file => file.size);
  }

  /** Removes the files whose keys `findUnwanted` gives back. */
  sweep(findUnwanted: (keys: string[]) => Promise<string[]>): Promise<void> {
    return this.inTurn(async () => {
      const entries = await this.list();
      const unwanted = await findUnwanted(entries.map(entry => entry.key));
      await this.keepOnly(entries, this.quota, new Set(unwanted));
    });
  }

  private async inTurn(work: () => Promise<void>): Promise<void> {
    await this.writing.acquire();
    await work().finally(() => this.writing.release());
  }

  private async list(): Promise<Entry[]> {
    return Object.values(await cacache.ls(this.folder)) as Entry[];
  }

  private async keepOnly(
    entries: Entry[],
    room: number,
    unwanted = new Set<string>(),
  ): Promise<void> {
    const usedAt = ({ key, time }: CacheObject): number =>
      Math.max(time, this.openedAt.get(key) ?? 0);
    entries.sort((one, other) => usedAt(other) - usedAt(one));
    let keptBytes = 0;
    // Keys with the same bytes share one file.
    for (const sharing of Object.values(
      groupBy(entries, entry => entry.integrity),
    )) {
      const [{ size, integrity }] = sharing as [Entry];
      const stays =
        keptBytes + size <= room &&
        sharing.some(({ key }) => !unwanted.has(key));
      if (stays) {
        keptBytes += size;
      } else {
        await cacache.rm.content(this.folder, integrity);
      }
      for (const { key } of sharing) {
        if (!stays || unwanted.has(key)) {
          await removeEntry(this.folder, key, { removeFully: true });
          this.openedAt.delete(key);
        }
      }
    }
    this.usedBytes = keptBytes;
  }
}
