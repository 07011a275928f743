import { asyncNoop } from 'es-toolkit';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import Cursor from 'pg-cursor';
import type { Logger } from 'pino';
import type { Database, Tables } from './database';
import { PostgresSignals } from './postgresSignals';

const INT8 = pg.types.builtins.INT8;

export async function openPostgres(
  connectionString: string,
  log: Logger,
): Promise<Database> {
  const types = new pg.TypeOverrides();
  types.setTypeParser(INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
    keepAlive: true,
  });
  // Without listeners a restart of PostgreSQL would end this process. The queries still reject.
  pool.on('error', error =>
    log.warn({ err: error }, 'lost a database connection'),
  );
  pool.on('connect', client => client.on('error', () => {}));

  const signals = new PostgresSignals(pool, log);
  await signals.connect();
  return {
    db: new Kysely<Tables>({
      dialect: new PostgresDialect({ pool, cursor: Cursor }),
    }),
    hasRowLocks: true,
    signals,
    upkeep: {
      wipeDeleted: asyncNoop,
      compact: asyncNoop,
      sizeInBytes: async () =>
        (
          await pool.query(
            'select pg_database_size(current_database()) as size',
          )
        ).rows[0].size,
    },
    close: async () => {
      signals.close();
      await pool.end();
    },
  };
}
