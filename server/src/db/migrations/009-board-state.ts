import { sql, type ColumnDataType, type Kysely } from 'kysely';

type Column = [name: string, type: ColumnDataType, fallback?: string | number];

// A column without a fallback may be null.
const ADDED: Record<string, Column[]> = {
  boards: [
    ['platform', 'text'],
    ['publicUrl', 'text'],
  ],
  notices: [
    ['version', 'bigint', 1],
    ['revision', 'bigint', 0],
    ['earlier', 'text', '[]'],
  ],
};

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  await schema
    .alterTable('boards')
    .renameColumn('listUrl', 'locator')
    .execute();
  for (const [table, columns] of Object.entries(ADDED)) {
    for (const [name, type, fallback] of columns) {
      await schema
        .alterTable(table)
        .addColumn(name, type, column =>
          fallback === undefined
            ? column
            : column.notNull().defaultTo(fallback),
        )
        .execute();
    }
  }
  await sql`
    update boards
    set "publicUrl" = locator,
      platform = case when locator like '%/na/ntt/%' then 'ntt' else 'usm' end
    where locator is not null`.execute(db);
}
