import { sql, SqliteAdapter, type Kysely } from 'kysely';

// One B-tree and no foreign keys, since every push is written once and deleted once.
// A row that outlives its device or notice is never handed over, and expires like any other.
export async function up(db: Kysely<unknown>): Promise<void> {
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  await db.schema
    .createTable('pushes')
    .addColumn('deviceKey', 'integer', column => column.notNull())
    .addColumn('noticeId', 'text', column => column.notNull())
    .addColumn('queuedAt', 'bigint', column => column.notNull())
    .addColumn('position', 'integer', column => column.notNull())
    .addPrimaryKeyConstraint('pushesKey', ['deviceKey', 'noticeId'])
    .modifyEnd(sql.raw(isSqlite ? 'without rowid' : ''))
    .execute();
}
