import { sql, type Kysely } from 'kysely';
import { moveStoredContent } from './010-stored-content';
import { columns } from './columns';

const NOTICE_COLUMNS = [
  ['bodyTooLarge', 'integer', 0],
  ['hasUnlistedFiles', 'integer', 0],
  ['contentKey', 'text', ''],
  ['sourceKey', 'text', ''],
  ['addressKey', 'text', ''],
  ['preview', 'text', ''],
] as const;

export async function up(db: Kysely<unknown>): Promise<void> {
  const { schema } = db;
  for (const [name, type, initial] of NOTICE_COLUMNS) {
    await schema
      .alterTable('notices')
      .addColumn(name, type, column => column.notNull().defaultTo(initial))
      .execute();
  }

  await schema
    .createTable('attachments')
    .$call(
      columns({
        id: 'text',
        noticeId: 'text',
        role: 'text',
        position: 'integer',
        name: 'text',
        url: 'text',
        host: 'text',
        status: 'text',
        reason: 'text?',
        digest: 'text?',
        validator: 'text?',
        size: 'integer',
        checkedAt: 'bigint',
        failures: 'integer',
        fetchAt: 'bigint?',
        wantedBy: 'bigint?',
        correctionKey: 'text?',
      }),
    )
    .addPrimaryKeyConstraint('attachmentsKey', ['id'])
    .addForeignKeyConstraint(
      'attachmentsNotice',
      ['noticeId'],
      'notices',
      ['id'],
      key => key.onDelete('cascade'),
    )
    .execute();
  await schema
    .createIndex('attachmentsByNotice')
    .on('attachments')
    .column('noticeId')
    .execute();
  await schema
    .createIndex('attachmentsPending')
    .on('attachments')
    .column('noticeId')
    .where(sql.ref('status'), '=', 'pending')
    .execute();
  for (const [name, column] of [
    ['attachmentsByNextFetch', 'fetchAt'],
    ['attachmentsByDigest', 'digest'],
  ] as const) {
    await schema
      .createIndex(name)
      .on('attachments')
      .column(column)
      .where(sql.ref(column), 'is not', null)
      .execute();
  }

  await schema
    .createTable('pastedPictures')
    .$call(
      columns({
        attachmentId: 'text',
        start: 'integer',
        storedAt: 'bigint',
        bytes: 'bytea',
      }),
    )
    .addPrimaryKeyConstraint('pastedPicturesKey', ['attachmentId', 'start'])
    .execute();

  await schema
    .createTable('conversions')
    // The long column comes last, since SQLite reads a row only as far as it needs.
    .$call(
      columns({
        digest: 'text',
        usedAt: 'bigint',
        kind: 'text',
        pagesLead: 'integer',
        links: 'text',
        pictures: 'text',
        pages: 'text',
        packed: 'bytea',
      }),
    )
    .addPrimaryKeyConstraint('conversionsKey', ['digest'])
    .execute();

  await schema
    .createTable('noticeTexts')
    .$call(columns({ noticeId: 'text', searchForm: 'text' }))
    .addPrimaryKeyConstraint('noticeTextsKey', ['noticeId'])
    .addForeignKeyConstraint(
      'noticeTextsNotice',
      ['noticeId'],
      'notices',
      ['id'],
      key => key.onDelete('cascade'),
    )
    .execute();

  await moveStoredContent(db);
  await schema.dropTable('pictures').execute();
  for (const column of ['attachments', 'pictureSalt']) {
    await schema.alterTable('notices').dropColumn(column).execute();
  }
}
