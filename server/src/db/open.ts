import { existsSync } from 'node:fs';
import { Migrator } from 'kysely';
import type { Logger } from 'pino';
import { isPostgresUrl } from '../settings';
import type { Database, Db } from './database';
import { MIGRATIONS } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

/** Leaves the schema as it is. */
export async function connect(url: string, log: Logger): Promise<Database> {
  return isPostgresUrl(url) ? openPostgres(url, log) : openSqlite(url);
}

/** Tells whether an older schema was upgraded. */
export async function migrate(db: Db): Promise<boolean> {
  const { error, results = [] } = await new Migrator({
    db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    throw error;
  }
  return results.length > 0 && results.length < Object.keys(MIGRATIONS).length;
}

/** Connects and brings the schema up to date. */
export async function openDatabase(
  url: string,
  log: Logger,
): Promise<Database> {
  const database = await connect(url, log);
  const upgraded = await migrate(database.db).catch(async error => {
    await database.close();
    throw error;
  });
  // An older release's deleted rows may still lie in the free space.
  if (upgraded) {
    await database.upkeep
      .compact()
      .catch(error =>
        log.warn({ err: error }, 'could not compact the upgraded database'),
      );
  }
  return database;
}

/** A mistyped path must not pass for an empty database. */
export function refuseMissingDatabase(url: string): void {
  if (!isPostgresUrl(url) && !existsSync(url)) {
    throw new Error(
      `There is no database at ${url}. Set DATABASE_URL as for serve.`,
    );
  }
}

export function openExistingDatabase(
  url: string,
  log: Logger,
): Promise<Database> {
  refuseMissingDatabase(url);
  return openDatabase(url, log);
}
