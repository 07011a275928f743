import type { Kysely } from 'kysely';
import { columns } from './columns';

export async function up({ schema }: Kysely<unknown>): Promise<void> {
  await schema
    .createTable('classes')
    .$call(
      columns({
        id: 'text',
        schoolId: 'text',
        name: 'text',
        grade: 'integer?',
        classNo: 'integer?',
        schoolYear: 'integer',
        homeUrl: 'text',
      }),
    )
    .addPrimaryKeyConstraint('classesKey', ['id'])
    .execute();

  await schema
    .createTable('boards')
    .$call(
      columns({
        id: 'text',
        slot: 'text',
        schoolId: 'text',
        kind: 'text',
        classId: 'text?',
        listUrl: 'text?',
        host: 'text',
        lookedUpAt: 'bigint',
        status: 'text',
        reason: 'text?',
        failures: 'integer',
        revision: 'bigint',
        fingerprint: 'text?',
        phase: 'bigint',
        nextPollAt: 'bigint?',
        lastPolledAt: 'bigint?',
        unfollowedAt: 'bigint?',
        hurriedAt: 'bigint',
        frontier: 'text',
      }),
    )
    .addPrimaryKeyConstraint('boardsKey', ['id'])
    .addUniqueConstraint('boardsBySlot', ['slot'])
    .execute();
  await schema
    .createIndex('boardsByNextPoll')
    .on('boards')
    .column('nextPollAt')
    .execute();

  await schema
    .createTable('notices')
    // The bodies come last, since SQLite reads a row only as far as it needs.
    .$call(
      columns({
        id: 'text',
        boardId: 'text',
        sourcePostId: 'text',
        listedAs: 'text?',
        sortKey: 'text',
        postedAt: 'text',
        title: 'text',
        pinned: 'integer',
        edited: 'integer',
        withdrawn: 'integer',
        bodyPending: 'integer',
        storedAt: 'bigint',
        checkAt: 'bigint?',
        sourceUrl: 'text',
        pageTitle: 'text',
        author: 'text',
        pictureSalt: 'text',
        attachments: 'text',
        bodyText: 'text',
        bodyHtml: 'text',
      }),
    )
    .addPrimaryKeyConstraint('noticesKey', ['id'])
    .addUniqueConstraint('noticesByPost', ['boardId', 'listedAs'])
    .addForeignKeyConstraint(
      'noticesBoard',
      ['boardId'],
      'boards',
      ['id'],
      key => key.onUpdate('cascade').onDelete('cascade'),
    )
    .execute();
  // Home counts unread notices from this index alone.
  await schema
    .createIndex('noticesInOrder')
    .on('notices')
    .columns(['boardId', 'sortKey', 'id', 'withdrawn'])
    .execute();
  await schema
    .createIndex('noticesByNextCheck')
    .on('notices')
    .column('checkAt')
    .where('checkAt', 'is not', null)
    .execute();
}
