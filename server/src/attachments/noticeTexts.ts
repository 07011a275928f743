import { searchForm } from '@notice-board/contract';
import { groupBy, mapValues, uniq } from 'es-toolkit';
import type { Db, Tables } from '../db/database';
import { prepared } from '../db/prepared';
import type { AttachmentRow } from '../db/tables/attachments';
import type { NoticeRow } from '../db/tables/notices';
import { previewOf } from '../documents/preview';
import { unpackLetter } from './packedLetter';
import { sketchOf } from './sketches';

// A letter has about a thousand. A handbook of hundreds of pages would slow every search of its board.
const MOST_CHARACTERS_SEARCHED = 200_000;

interface FileWords {
  fileNames: string[];
  letters: string[];
}

async function fileWordsOf(
  db: Db,
  noticeIds: string[],
): Promise<Record<string, FileWords>> {
  const files = await db
    .selectFrom('attachments')
    .leftJoin('conversions', 'conversions.digest', 'attachments.digest')
    .select(['noticeId', 'name', 'packed'])
    .where('noticeId', 'in', ['', ...noticeIds])
    .where('role', '=', 'file')
    .orderBy('position')
    .execute();
  return mapValues(
    groupBy(files, file => file.noticeId),
    own => ({
      fileNames: own.map(file => file.name),
      letters: uniq(
        own.flatMap(({ packed }) => (packed ? unpackLetter(packed).text : [])),
      ),
    }),
  );
}

const searchedText = ({ fileNames, letters }: FileWords): string =>
  [...fileNames, ...letters].join('\n').slice(0, MOST_CHARACTERS_SEARCHED);

/** The names of each notice's files, and the text of its letters. */
export async function fileTextsOf(
  db: Db,
  noticeIds: string[],
): Promise<Record<string, string>> {
  return mapValues(await fileWordsOf(db, noticeIds), searchedText);
}

/** Of attachments that have not been fetched yet. */
export function wordsOfUnread(
  attachments: Pick<AttachmentRow, 'role' | 'name'>[],
): FileWords {
  const files = attachments.filter(({ role }) => role === 'file');
  return { fileNames: files.map(file => file.name), letters: [] };
}

const upsertText = prepared((db, row: Tables['noticeTexts']) =>
  db
    .insertInto('noticeTexts')
    .values(row)
    .onConflict(conflict =>
      conflict
        .column('noticeId')
        .doUpdateSet(eb => ({ searchForm: eb.ref('excluded.searchForm') })),
    ),
);

const upsertSketch = prepared((db, row: Tables['noticeSketches']) =>
  db
    .insertInto('noticeSketches')
    .values(row)
    .onConflict(conflict =>
      conflict
        .columns(['boardId', 'noticeId'])
        .doUpdateSet(eb => ({ sketch: eb.ref('excluded.sketch') })),
    ),
);

const WORDED_COLUMNS = [
  'id',
  'boardId',
  'title',
  'pageTitle',
  'bodyText',
] as const;

export async function writeSearchTexts(
  trx: Db,
  notice: Pick<NoticeRow, (typeof WORDED_COLUMNS)[number]>,
  files: FileWords,
): Promise<void> {
  const { id: noticeId, boardId } = notice;
  const text = searchForm(notice.bodyText + searchedText(files));
  await upsertText(trx, { noticeId, searchForm: text });
  const sketch = sketchOf([
    searchForm(notice.title),
    searchForm(notice.pageTitle),
    text,
  ]);
  await upsertSketch(trx, { boardId, noticeId, sketch });
}

/** Writes a notice's preview and search text anew, from its body and the letters that are ready. */
export async function writeNoticeTexts(
  trx: Db,
  noticeId: string,
): Promise<void> {
  const notice = await trx
    .selectFrom('notices')
    .select([...WORDED_COLUMNS, 'preview'])
    .where('id', '=', noticeId)
    .executeTakeFirstOrThrow();
  const files =
    (await fileWordsOf(trx, [noticeId]))[noticeId] ?? wordsOfUnread([]);

  const preview = previewOf({ ...notice, ...files });
  if (preview !== notice.preview) {
    await trx
      .updateTable('notices')
      .set({ preview })
      .where('id', '=', noticeId)
      .execute();
  }
  await writeSearchTexts(trx, notice, files);
}

export async function eraseNoticeTexts(
  trx: Db,
  noticeId: string,
): Promise<void> {
  await trx
    .deleteFrom('noticeTexts')
    .where('noticeId', '=', noticeId)
    .execute();
  await trx
    .deleteFrom('noticeSketches')
    .where(
      'boardId',
      '=',
      trx.selectFrom('notices').select('boardId').where('id', '=', noticeId),
    )
    .where('noticeId', '=', noticeId)
    .execute();
}
