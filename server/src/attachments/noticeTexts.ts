import { searchForm } from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import type { Db } from '../db/database';
import { previewOf } from '../documents/preview';

// A letter has about a thousand. A handbook of hundreds of pages would slow every search of its board.
const MOST_CHARACTERS_OF_LETTERS = 200_000;

/** Writes a notice's preview and search text anew, from its body and the letters that are ready. */
export async function writeNoticeTexts(
  trx: Db,
  noticeId: string,
): Promise<void> {
  const notice = await trx
    .selectFrom('notices')
    .select(['title', 'bodyText', 'preview'])
    .where('id', '=', noticeId)
    .executeTakeFirstOrThrow();
  const files = await trx
    .selectFrom('attachments')
    .leftJoin('conversions', 'conversions.digest', 'attachments.digest')
    .select(['name', 'text'])
    .where('noticeId', '=', noticeId)
    .where('role', '=', 'file')
    .orderBy('position')
    .execute();
  const names = files.map(file => file.name);
  const letters = uniq(files.flatMap(file => file.text || []));

  const preview = previewOf({ ...notice, letters, fileNames: names });
  if (preview !== notice.preview) {
    await trx
      .updateTable('notices')
      .set({ preview })
      .where('id', '=', noticeId)
      .execute();
  }

  const fileText = [
    ...names,
    letters.join('\n').slice(0, MOST_CHARACTERS_OF_LETTERS),
  ]
    .join('\n')
    .trim();
  const texts = {
    fileText,
    searchForm: searchForm(notice.bodyText + fileText),
  };
  await trx
    .insertInto('noticeTexts')
    .values({ noticeId, ...texts })
    .onConflict(conflict => conflict.column('noticeId').doUpdateSet(texts))
    .execute();
}

export async function eraseNoticeTexts(
  trx: Db,
  noticeId: string,
): Promise<void> {
  await trx
    .deleteFrom('noticeTexts')
    .where('noticeId', '=', noticeId)
    .execute();
}
