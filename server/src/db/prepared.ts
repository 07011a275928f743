import {
  sql,
  SqliteAdapter,
  type Compilable,
  type CompiledQuery,
  type RawBuilder,
  type SqlBool,
} from 'kysely';
import type { Db } from './database';

class StandIn {
  constructor(readonly name: string) {}
}

/** Among other things it has no `FOR UPDATE`, and needs none, as it runs one transaction at a time. */
export function isSqlite(db: Db): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

type List = { texts: readonly string[] } | { integers: readonly number[] };

/** For a prepared query: a list as rows with one `value`, so that one statement serves every length. */
export function rowsOf(db: Db, list: List): RawBuilder<unknown> {
  const [values, type] =
    'texts' in list ? [list.texts, 'text'] : [list.integers, 'integer'];
  return isSqlite(db)
    ? sql`(select value from json_each(${values}))`
    : sql`(select unnest(cast(${values} as ${sql.raw(type)}[])) as value)`;
}

/** PostgreSQL looks an array's values up in an index, whatever it believes of the table's size. */
export function isAmong(
  db: Db,
  column: string,
  list: List,
): RawBuilder<SqlBool> {
  return isSqlite(db)
    ? sql`${sql.ref(column)} in ${rowsOf(db, list)}`
    : sql`${sql.ref(column)} = any(array${rowsOf(db, list)})`;
}

/**
 * For a frequent query, since building one costs more than running it. It is built once for each
 * set of inputs, with stand-ins for their values, so `build` may only bind them and never read them.
 */
export function prepared<Inputs extends object, Row>(
  build: (db: Db, inputs: Inputs) => Compilable<Row>,
): (db: Db, inputs: Inputs) => Promise<Row[]> {
  const queries = new Map<string, CompiledQuery<Row>>();
  return async (db, inputs) => {
    const values = inputs as Record<string, unknown>;
    const names = Object.keys(values).filter(
      name => values[name] !== undefined,
    );
    const takesJson = isSqlite(db);
    const shape = `${takesJson} ${names.join()}`;
    let query = queries.get(shape);
    if (!query) {
      const standIns = names.map(name => [name, new StandIn(name)]);
      query = build(db, Object.fromEntries(standIns)).compile();
      queries.set(shape, query);
    }
    const parameters = query.parameters.map(bound => {
      const value = bound instanceof StandIn ? values[bound.name] : bound;
      return takesJson && Array.isArray(value) ? JSON.stringify(value) : value;
    });
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}
