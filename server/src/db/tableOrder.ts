import { sql } from 'kysely';
import { migrate } from './open';
import { openSqlite } from './sqlite';

export interface TableShape {
  name: string;
  hasBytes: boolean;
}

/** Our tables, each after those that it refers to. They are read off a fresh schema, so none is forgotten. */
export async function tablesInOrder(): Promise<TableShape[]> {
  const { db, close } = openSqlite(':memory:');
  await migrate(db);
  const tables = await db.introspection.getTables();
  const { rows: references } = await sql<{ child: string; parent: string }>`
    select name as child, "table" as parent
    from sqlite_schema, pragma_foreign_key_list(name)
    where type = 'table'`.execute(db);
  await close();

  const depthOf = (name: string): number =>
    Math.max(
      0,
      ...references
        .filter(({ child }) => child === name)
        .map(({ parent }) => 1 + depthOf(parent)),
    );
  return tables
    .toSorted((a, b) => depthOf(a.name) - depthOf(b.name))
    .map(({ name, columns }) => ({
      name,
      hasBytes: columns.some(column => column.dataType === 'bytea'),
    }));
}
