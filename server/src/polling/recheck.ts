import type { Context } from '../context';
import type { NoticeRow } from '../db/tables/notices';
import { asSourceError, SourceError } from '../sites/errors';
import { changeBoard, locationOf, updateBoard } from '../boards/store';
import {
  fullTitle,
  NO_CONTENT,
  eraseContent,
  storeContent,
  readContent,
  type Content,
} from '../notices/content';
import { nextCheck } from './schedule';

function changesFrom(
  { columns, earlier }: Content,
  notice: NoticeRow,
): Partial<NoticeRow> {
  return {
    ...columns,
    title:
      notice.title === notice.pageTitle
        ? columns.pageTitle
        : fullTitle(notice.title, columns.pageTitle),
    ...(earlier && {
      edited: 1,
      version: notice.version + 1,
      earlier: JSON.stringify([earlier, ...JSON.parse(notice.earlier)]),
    }),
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
  const { db, sites } = context;
  const notice = await db
    .selectFrom('notices')
    .innerJoin('boards', 'boards.id', 'notices.boardId')
    .selectAll('notices')
    .select(['platform', 'locator', 'publicUrl'])
    .where('notices.id', '=', id)
    .executeTakeFirst();
  if (!notice) {
    return;
  }
  const read = await readContent(
    context,
    sites.background,
    locationOf(notice) as never,
    { ...notice, url: notice.sourceUrl },
    notice,
  );
  const content = read instanceof SourceError ? undefined : read;
  const withdrawn =
    read instanceof SourceError &&
    (await isDeleted(context, read, notice.locator, notice.sourcePostId));
  const changes = withdrawn
    ? { ...NO_CONTENT, withdrawn: 1, bodyPending: 0, pinned: 0 }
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
      await (content
        ? storeContent(trx, context, id, content)
        : eraseContent(trx, id));
      await updateBoard(trx, board, {
        revision: board.revision + Number(content?.changed ?? true),
      });
    }
  });
}
