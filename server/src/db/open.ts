import { Migrator } from 'kysely';
import type { Logger } from 'pino';
import { isPostgresUrl } from '../settings';
import type { Database } from './database';
import { MIGRATIONS } from './migrations';
import { openPostgres } from './postgres';
import { openSqlite } from './sqlite';

/** Leaves the schema as it is. */
export async function connect(url: string, log: Logger): Promise<Database> {
  return isPostgresUrl(url) ? openPostgres(url, log) : openSqlite(url);
}

/** Connects and brings the schema up to date. */
export async function openDatabase(
  url: string,
  log: Logger,
): Promise<Database> {
  const database = await connect(url, log);
  const { error } = await new Migrator({
    db: database.db,
    provider: { getMigrations: async () => MIGRATIONS },
  }).migrateToLatest();
  if (error) {
    await database.close();
    throw error;
  }
  return database;
}
