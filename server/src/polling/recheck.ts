import type { Attachment } from '@notice-board/contract';
import type { Context } from '../context';
import type { NoticeRow } from '../db/tables/notices';
import { replacePictures } from '../attachments/pictures';
import { asSourceError, SourceError } from '../sites/errors';
import { changeBoard, updateBoard } from '../boards/store';
import {
  fullTitle,
  NO_BODY,
  readContent,
  type Content,
} from '../notices/content';
import { nextCheck } from './schedule';

/** What a parent would call the notice's content. Addresses and markup can change by themselves. */
function wording({
  pageTitle,
  bodyText,
  bodyHtml,
  attachments,
}: Content['columns']): string {
  const fileNames = (JSON.parse(attachments) as Attachment[]).map(
    file => file.name,
  );
  return JSON.stringify([
    pageTitle,
    bodyText,
    bodyHtml.match(/<s>.*?<\/s>|<img src="[^"]*"/g),
    fileNames,
  ]);
}

function changesFrom(
  { columns }: Content,
  notice: NoticeRow,
): Partial<NoticeRow> | undefined {
  if (notice.bodyPending) {
    return { ...columns, title: fullTitle(notice.title, columns.pageTitle) };
  }
  const keys = Object.keys(columns) as (keyof typeof columns)[];
  if (keys.every(key => columns[key] === notice[key])) {
    return undefined;
  }
  return {
    ...columns,
    ...(notice.title === notice.pageTitle && { title: columns.pageTitle }),
    ...(wording(columns) !== wording(notice) && { edited: 1 }),
  };
}

/** A broken site can say "not found" of everything, so the board must answer and must not list the post. */
async function isDeleted(
  { sites }: Context,
  error: SourceError,
  listUrl: string | null,
  sourcePostId: string,
): Promise<boolean> {
  const list =
    error.reason === 'removed' && listUrl
      ? await sites.background.readList(listUrl).catch(asSourceError)
      : error;
  return (
    !(list instanceof SourceError) &&
    list.posts.every(post => post.sourcePostId !== sourcePostId)
  );
}

/** Reads a notice's own page again, for its missing body, an edit or its deletion. It never alerts. */
export async function recheckNotice(
  context: Context,
  id: string,
): Promise<void> {
  const { db, sites, log } = context;
  const notice = await db
    .selectFrom('notices')
    .innerJoin('boards', 'boards.id', 'notices.boardId')
    .selectAll('notices')
    .select(['boardKey', 'locator'])
    .where('notices.id', '=', id)
    .executeTakeFirst();
  if (!notice) {
    return;
  }
  const read = await readContent(
    sites.background,
    log,
    { url: notice.sourceUrl, postedAt: notice.postedAt },
    notice.pictureSalt,
  );
  const content = read instanceof SourceError ? undefined : read;
  const withdrawn =
    read instanceof SourceError &&
    (await isDeleted(context, read, notice.locator, notice.sourcePostId));
  const changes = withdrawn
    ? { ...NO_BODY, withdrawn: 1, bodyPending: 0, pinned: 0 }
    : content && changesFrom(content, notice);
  const checkAt = withdrawn
    ? null
    : nextCheck(context, { ...notice, ...changes });

  await changeBoard(context, notice.boardId, async (trx, board) => {
    // The post may have been given another id meanwhile.
    const { numUpdatedRows } = await trx
      .updateTable('notices')
      .set({ ...changes, checkAt })
      .where('id', '=', id)
      .where('currentPostId', '=', notice.sourcePostId)
      .executeTakeFirst();
    if (changes && numUpdatedRows > 0) {
      await replacePictures(trx, id, content?.pictures);
      await updateBoard(trx, board, { revision: board.revision + 1 });
    }
  });
}
