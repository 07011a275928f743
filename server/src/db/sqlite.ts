import { EventEmitter } from 'node:events';
import Sqlite from 'better-sqlite3';
import { Kysely } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Database, Tables } from './database';
import { TunedSqliteDialect } from './sqliteDialect';
import { SqliteLog } from './sqliteLog';
import { sqliteUpkeep } from './sqliteUpkeep';

export function openSqliteFile(
  path: string,
  options?: Sqlite.Options,
): Sqlite.Database {
  try {
    const file = new Sqlite(path, options);
    // A file that is no database fails only when it is read.
    file.pragma('schema_version');
    return file;
  } catch (cause) {
    const { message } = cause as Error;
    throw new Error(
      message.includes('Could not locate the bindings file')
        ? 'npm did not build better-sqlite3. Install the package again with --allow-scripts=better-sqlite3.'
        : `Cannot use the database ${path}: ${message}`,
      { cause },
    );
  }
}

export function openSqlite(path: string): Database {
  const file = openSqliteFile(path);
  const log = new SqliteLog(file);
  file.pragma('foreign_keys = ON');
  file.pragma('secure_delete = ON');

  const statements = new LRUCache<string, Sqlite.Statement>({
    max: 500,
    maxSize: 1_000_000,
    sizeCalculation: (_statement, text) => text.length,
    // A plain BEGIN fails at its first write, without waiting, while an import holds the lock.
    memoMethod: text =>
      file.prepare(text === 'begin' ? 'begin immediate' : text),
  });
  const db = new Kysely<Tables>({
    dialect: new TunedSqliteDialect({
      database: {
        prepare: text => statements.memo(text),
        close: () => file.close(),
      },
    }),
  });
  const events = new EventEmitter();
  return {
    db,
    signals: {
      send: (name, keys) => events.emit(name, keys),
      listen: (name, listener) => events.on(name, listener),
    },
    upkeep: sqliteUpkeep(file, db, log),
    close: () => log.close().finally(() => db.destroy()),
  };
}
