import { SECOND } from '@notice-board/contract';
import type Sqlite from 'better-sqlite3';
import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db, Upkeep } from './database';
import type { SqliteLog } from './sqliteLog';

/** `secure_delete` zeroes a row where it lay, but the write-ahead log still holds the page as it was. */
export function sqliteUpkeep(
  file: Sqlite.Database,
  db: Db,
  log: SqliteLog,
): Upkeep {
  let retry: NodeJS.Timeout | undefined;
  const wipeDeleted = async (): Promise<void> => {
    // Before the connection is taken, so that other calls go on meanwhile.
    await log.untilCopied();
    await db.connection().execute(async () => {
      clearTimeout(retry);
      if (!(await log.tryToEmpty())) {
        retry = setTimeout(() => wipeDeleted().catch(noop), SECOND).unref();
      }
    });
  };
  return {
    wipeDeleted,
    syncToDisk: () => log.syncToDisk(),
    checkpoint: () => log.checkpoint(),
    sizeInBytes: async () =>
      Number(file.pragma('page_count', { simple: true })) *
      Number(file.pragma('page_size', { simple: true })),
    compact: () => sql`vacuum`.execute(db).then(wipeDeleted),
  };
}
