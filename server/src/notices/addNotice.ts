import { wordsOfUnread, writeSearchTexts } from '../attachments/noticeTexts';
import { addAttachment } from '../attachments/store';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { NoticeRow } from '../db/tables/notices';
import { previewOf } from '../documents/preview';
import type { Content } from './content';
import { withContent } from './rows';

const insertNotice = prepared((db, row: NoticeRow) =>
  db.insertInto('notices').values(row),
);

/** Stores a listed notice, with the content of its page if that was read. Gives the title that it is stored under. */
export async function addNotice(
  trx: Db,
  context: Context,
  listed: NoticeRow,
  content?: Content,
): Promise<string> {
  if (!content) {
    await insertNotice(trx, listed);
    return listed.title;
  }
  const row = { ...listed, ...withContent(context, listed, content) };
  const files = wordsOfUnread(content.attachments);
  row.preview = previewOf({ ...row, ...files });
  await insertNotice(trx, row);
  for (const attachment of content.attachments) {
    await addAttachment(trx, row.id, attachment);
  }
  await writeSearchTexts(trx, row, files);
  return row.title;
}
