import { SqliteAdapter, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter;
  await db.schema
    .createTable('devices')
    .addColumn('key', 'integer', column =>
      isSqlite
        ? column.primaryKey().autoIncrement()
        : column.primaryKey().generatedAlwaysAsIdentity(),
    )
    .addColumn('idHash', 'text', column => column.notNull().unique())
    .addColumn('platform', 'text', column => column.notNull())
    .addColumn('pushToken', 'text')
    .addColumn('locale', 'text', column => column.notNull())
    .addColumn('quietEnabled', 'integer', column => column.notNull())
    .addColumn('quietStart', 'text', column => column.notNull())
    .addColumn('quietEnd', 'text', column => column.notNull())
    .addColumn('timeZone', 'text', column => column.notNull())
    .addColumn('createdAt', 'bigint', column => column.notNull())
    .addColumn('lastSeenAt', 'bigint', column => column.notNull())
    .execute();
  await db.schema
    .createIndex('devicesByLastSeen')
    .on('devices')
    .column('lastSeenAt')
    .execute();

  await db.schema
    .createTable('students')
    .addColumn('deviceKey', 'integer', column =>
      column.notNull().references('devices.key').onDelete('cascade'),
    )
    .addColumn('id', 'text', column => column.notNull())
    .addColumn('position', 'integer', column => column.notNull())
    .addColumn('label', 'text', column => column.notNull())
    .addColumn('schoolId', 'text', column =>
      column.notNull().references('schools.id'),
    )
    .addColumn('classId', 'text')
    .addColumn('createdAt', 'bigint', column => column.notNull())
    .addPrimaryKeyConstraint('studentsKey', ['deviceKey', 'id'])
    .execute();

  await db.schema
    .createTable('subscriptions')
    .addColumn('id', 'text', column => column.notNull())
    .addColumn('deviceKey', 'integer', column => column.notNull())
    .addColumn('studentId', 'text', column => column.notNull())
    .addColumn('boardId', 'text', column =>
      column.notNull().references('boards.id').onUpdate('cascade'),
    )
    .addColumn('pushEnabled', 'integer', column => column.notNull())
    .addColumn('followedAt', 'bigint', column => column.notNull())
    .addPrimaryKeyConstraint('subscriptionsKey', [
      'deviceKey',
      'boardId',
      'studentId',
    ])
    .addForeignKeyConstraint(
      'subscriptionsStudent',
      ['deviceKey', 'studentId'],
      'students',
      ['deviceKey', 'id'],
      key => key.onDelete('cascade'),
    )
    .execute();
  await db.schema
    .createIndex('subscriptionsByBoard')
    .on('subscriptions')
    .columns(['boardId', 'deviceKey'])
    .execute();
}
