import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await db.schema
    .createTable('schools')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('name', 'text', column => column.notNull())
    .addColumn('type', 'text', column => column.notNull())
    .addColumn('phone', 'text', column => column.notNull())
    .addColumn('homepageUrl', 'text', column => column.notNull())
    .addColumn('regionCode', 'text', column => column.notNull())
    .addColumn('address', 'text', column => column.notNull())
    .addColumn('district', 'text', column => column.notNull())
    .addColumn('hostSchoolId', 'text')
    .addColumn('listed', 'integer', column => column.notNull())
    .execute();
  await db.schema
    .createTable('directory')
    .addColumn('revision', 'integer', column => column.notNull())
    .execute();
  await sql`insert into directory (revision) values (0)`.execute(db);
}
