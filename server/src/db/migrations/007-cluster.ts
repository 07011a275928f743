import type { Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('processes')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('seenAt', 'bigint', column => column.notNull())
    .execute();
}
