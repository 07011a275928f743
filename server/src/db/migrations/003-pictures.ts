import type { Kysely } from 'kysely';
import { columns } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('pictures')
    .$call(
      columns({
        token: 'text',
        noticeId: 'text',
        url: 'text?',
        bytes: 'bytea?',
      }),
    )
    .addPrimaryKeyConstraint('picturesKey', ['token'])
    .addForeignKeyConstraint(
      'picturesNotice',
      ['noticeId'],
      'notices',
      ['id'],
      key => key.onDelete('cascade'),
    )
    .execute();
  await schema
    .createIndex('picturesByNotice')
    .on('pictures')
    .column('noticeId')
    .execute();
}
