import { SECOND } from '@notice-board/contract';
import type Sqlite from 'better-sqlite3';
import { noop } from 'es-toolkit';
import { sql } from 'kysely';
import type { Db, Upkeep } from './database';

/** Without waiting for another process's reader, such as a backup, since that wait would block this whole process. */
function tryToEmptyLog(file: Sqlite.Database): boolean {
  const patience = file.pragma('busy_timeout', { simple: true });
  file.pragma('busy_timeout = 0');
  try {
    return !file.pragma('wal_checkpoint(truncate)', { simple: true });
  } finally {
    file.pragma(`busy_timeout = ${patience}`);
  }
}

/** `secure_delete` zeroes a row where it lay, but the write-ahead log still holds the page as it was. */
export function sqliteUpkeep(file: Sqlite.Database, db: Db): Upkeep {
  let retry: NodeJS.Timeout | undefined;
  const wipeDeleted = (): Promise<void> =>
    db.connection().execute(async () => {
      clearTimeout(retry);
      if (!tryToEmptyLog(file)) {
        retry = setTimeout(() => wipeDeleted().catch(noop), SECOND).unref();
      }
    });
  return {
    wipeDeleted,
    sizeInBytes: async () =>
      Number(file.pragma('page_count', { simple: true })) *
      Number(file.pragma('page_size', { simple: true })),
    compact: () => sql`vacuum`.execute(db).then(wipeDeleted),
  };
}
