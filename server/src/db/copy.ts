import { noop, sumBy } from 'es-toolkit';
import { sql } from 'kysely';
import {
  postgresLoader,
  sqliteLoader,
  type AnyDb,
  type BulkLoader,
  type Row,
} from './bulkLoaders';
import type { Database } from './database';
import { isSqlite } from './prepared';
import { tablesInOrder, type TableShape } from './tableOrder';

const ROWS_PER_INSERT = 500;
const BYTES_PER_INSERT = 4 * 1024 * 1024;
// A row with bytes can hold a whole picture.
const ROWS_PER_READ = { withBytes: 5, withoutBytes: 200 };

export type Progress = (table: string, copied: number, total: number) => void;

const untyped = ({ db }: Database): AnyDb => db as unknown as AnyDb;

const sizeOf = (row: Row): number =>
  sumBy(Object.values(row), value =>
    typeof value === 'string' || Buffer.isBuffer(value) ? value.length : 0,
  );

async function countRows(db: AnyDb, table: string): Promise<number> {
  const { count } = await db
    .selectFrom(table)
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** The tables with rows, but for those that starting a server fills. */
export async function tablesWithData(database: Database): Promise<string[]> {
  const db = untyped(database);
  const names: string[] = [];
  for (const { name, schema, isView } of await db.introspection.getTables()) {
    if (
      !isView &&
      !['directory', 'ratePlans'].includes(name) &&
      (await countRows(schema ? db.withSchema(schema) : db, name)) > 0
    ) {
      names.push(name);
    }
  }
  return names;
}

async function* batchesOf(
  db: AnyDb,
  { name, hasBytes }: TableShape,
): AsyncGenerator<Row[]> {
  let batch: Row[] = [];
  let size = 0;
  for await (const row of db
    .selectFrom(name)
    .selectAll()
    .stream(ROWS_PER_READ[hasBytes ? 'withBytes' : 'withoutBytes'])) {
    size += sizeOf(row);
    if (batch.push(row) === ROWS_PER_INSERT || size >= BYTES_PER_INSERT) {
      yield batch;
      [batch, size] = [[], 0];
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}

async function copyTable(
  source: AnyDb,
  target: AnyDb,
  loader: BulkLoader,
  table: TableShape,
  onProgress: Progress,
): Promise<void> {
  const total = await countRows(source, table.name);
  await target.deleteFrom(table.name).execute();
  let copied = 0;
  let writing: Promise<void> | undefined;
  // The next batch is read while this one is written.
  for await (const rows of batchesOf(source, table)) {
    await writing;
    writing = loader
      .insert(table, rows)
      .then(() => onProgress(table.name, (copied += rows.length), total));
    writing.catch(noop);
  }
  await writing;
  const arrived = await countRows(target, table.name);
  if (arrived !== total) {
    throw new Error(
      `${arrived} of the ${total} rows of ${table.name} arrived, so nothing was kept.`,
    );
  }
}

/** Copies one snapshot in one transaction. Both databases must have the latest schema. */
export async function copyRows(
  from: Database,
  to: Database,
  onProgress: Progress,
): Promise<void> {
  const tables = (await tablesInOrder()).filter(
    ({ name }) => name !== 'ratePlans',
  );
  await untyped(from)
    .connection()
    .execute(async source => {
      await sql
        .raw(
          isSqlite(from.db)
            ? 'begin deferred'
            : 'begin isolation level repeatable read',
        )
        .execute(source);
      await untyped(to)
        .transaction()
        .execute(target => {
          const loader = (isSqlite(to.db) ? sqliteLoader : postgresLoader)(
            target,
          );
          return loader.around(tables, async () => {
            for (const table of tables) {
              await copyTable(source, target, loader, table, onProgress);
            }
          });
        })
        .finally(() => sql`rollback`.execute(source));
    });
}
