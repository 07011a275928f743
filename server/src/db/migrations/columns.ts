import type { CreateTableBuilder } from 'kysely';

type Table = CreateTableBuilder<string, string>;
type ColumnType = 'text' | 'integer' | 'bigint' | 'bytea';

/** Adds columns in the given order. Only those whose type ends in `?` may be null. */
export function columns(
  types: Record<string, ColumnType | `${ColumnType}?`>,
): (table: Table) => Table {
  return table =>
    Object.entries(types).reduce(
      (built, [name, type]) =>
        built.addColumn(name, type.replace('?', '') as ColumnType, column =>
          type.endsWith('?') ? column : column.notNull(),
        ),
      table,
    );
}
