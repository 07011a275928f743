import { chunk, isEqual, omit, pick } from 'es-toolkit';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { AttachmentRow } from '../db/tables/attachments';

const ROWS_PER_STATEMENT = 200;
// The other columns are the fetching job's, which may have changed them since the post was read.
const READ_WITH_POST = ['position', 'name', 'url', 'host'] as const;

export type AttachmentToStore = Omit<AttachmentRow, 'noticeId'> & {
  /** Of a pasted picture that is not stored yet. */
  pastedBytes?: Buffer;
};

const readAttachments = prepared((db, { noticeId }: { noticeId: string }) =>
  db
    .selectFrom('attachments')
    .selectAll()
    .where('noticeId', '=', noticeId)
    .orderBy('position'),
);

export function attachmentsOf(
  db: Db,
  noticeId: string,
): Promise<AttachmentRow[]> {
  return readAttachments(db, { noticeId });
}

export async function addAttachment(
  trx: Db,
  noticeId: string,
  row: AttachmentToStore,
): Promise<void> {
  await trx
    .insertInto('attachments')
    .values({ ...omit(row, ['pastedBytes']), noticeId })
    .execute();
}

/** Makes these the notice's only pictures and files. */
export async function storeAttachments(
  trx: Db,
  noticeId: string,
  attachments: AttachmentToStore[],
): Promise<void> {
  const leftOver = new Map(
    (await attachmentsOf(trx, noticeId)).map(row => [row.id, row]),
  );
  for (const row of attachments) {
    const stored = leftOver.get(row.id);
    leftOver.delete(row.id);
    if (stored) {
      const changes = {
        ...pick(row, READ_WITH_POST),
        ...(row.checkedAt > stored.checkedAt &&
          pick(row, ['checkedAt', 'validator'])),
      };
      if (!isEqual({ ...stored, ...changes }, { ...stored })) {
        await trx
          .updateTable('attachments')
          .set(changes)
          .where('id', '=', row.id)
          .execute();
      }
    } else {
      await addAttachment(trx, noticeId, row);
    }
  }
  for (const ids of chunk([...leftOver.keys()], ROWS_PER_STATEMENT)) {
    await trx.deleteFrom('attachments').where('id', 'in', ids).execute();
  }
}
