import { writeNoticeTexts } from '../attachments/noticeTexts';
import { forgetPostIds, raiseRevision } from '../boards/store';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { BoardRow, NoticeRow } from '../db/tables/notices';
import { addNotice } from './addNotice';
import type { Content } from './content';
import { inOrderOfArrival } from './dayOrder';
import { STORED_COLUMNS, type Listing } from './listing';
import { isShown } from './present';
import { reconcile, type AddedPost, type Reconciliation } from './reconcile';
import {
  listedNotice,
  noticeWithId,
  updateNotice,
  withListedTitle,
} from './rows';

export const storedNotices = prepared((db, { boardId }: { boardId: string }) =>
  db
    .selectFrom('notices')
    .select(STORED_COLUMNS)
    .where('boardId', '=', boardId),
);

const isSeen = (change: Partial<NoticeRow>): boolean =>
  Object.keys(change).some(isShown);

/**
 * Brings a locked board's notices in line with a list. `contents` holds the pages that were read, by
 * post id. The added posts that it gives have their whole titles where those pages tell them.
 */
export async function storeListing(
  trx: Db,
  context: Context,
  board: BoardRow,
  listing: Listing,
  contents = new Map<string, Content>(),
): Promise<Reconciliation> {
  const now = context.clock.now();
  const meaning = reconcile(
    board,
    await storedNotices(trx, { boardId: board.id }),
    listing,
    now,
  );
  const { added, changes, renumbered } = meaning;
  const revision =
    added.length > 0 || [...changes.values()].some(isSeen)
      ? await raiseRevision(trx, context, board)
      : board.revision;

  if (renumbered) {
    await forgetPostIds(trx, board.id);
  }
  for (const [id, change] of changes) {
    const { title } = change;
    const retitled = title && (await noticeWithId(trx, id));
    await updateNotice(trx, {
      id,
      ...change,
      ...(isSeen(change) && { revision }),
      ...(retitled && withListedTitle(retitled, title, now)),
    });
    if (retitled && !retitled.bodyPending) {
      await writeNoticeTexts(trx, id);
    }
  }

  const stored: AddedPost[] = [];
  for (const post of await inOrderOfArrival(trx, context, board, added)) {
    const row = listedNotice(board.id, post, now);
    row.revision = revision;
    // Whoever reads history asks for the bodies that they need.
    row.checkAt = listing.purpose === 'history' ? null : now;
    const content = contents.get(post.sourcePostId);
    stored.push({
      ...post,
      title: await addNotice(trx, context, row, content),
    });
  }
  return { ...meaning, added: stored };
}

/** A notice that comes back brings back the pushes that are still owed for it. Call this after the commit. */
export async function announceReturn(
  { db, signals }: Context,
  boardId: string,
): Promise<void> {
  const followers = await db
    .selectFrom('subscriptions')
    .select('deviceKey')
    .where('boardId', '=', boardId)
    .execute();
  signals.send(
    'pushesChanged',
    followers.map(row => row.deviceKey),
  );
}
