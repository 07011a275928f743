import { FIRST_VERSION } from '@notice-board/contract';
import { chunk } from 'es-toolkit';
import { forgetPostIds, markNoticesChanged } from '../boards/store';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow, NoticeRow } from '../db/tables/notices';
import { fullTitle, NO_CONTENT, storeContent, type Content } from './content';
import { STORED_COLUMNS, type Listing, type StoredNotice } from './listing';
import { isShown } from './present';
import { reconcile, type AddedPost, type Reconciliation } from './reconcile';
import { freshAtOf, nextReread } from './schedule';

const ROWS_PER_INSERT = 50;
const MOST_EARLIER = 10;

export function storedNotices(
  db: Db,
  boardId: string,
): Promise<StoredNotice[]> {
  return db
    .selectFrom('notices')
    .select(STORED_COLUMNS)
    .where('boardId', '=', boardId)
    .execute();
}

/** A notice of which only the list's facts are known, and whose body nobody has asked for. */
export function listedNotice(
  boardId: string,
  post: AddedPost,
  now: number,
): NoticeRow {
  const { id, sourcePostId, position, sortKey, postedAt, title } = post;
  return {
    ...NO_CONTENT,
    id,
    boardId,
    sourcePostId,
    currentPostId: sourcePostId,
    sourceUrl: post.url,
    position,
    sortKey,
    postedAt,
    title,
    pinned: Number(post.pinned),
    edited: 0,
    version: FIRST_VERSION,
    earlier: '[]',
    revision: 0,
    withdrawn: 0,
    missingSince: null,
    storedAt: now,
    freshAt: freshAtOf(post, now),
    checkAt: null,
    leasedUntil: 0,
    openedAt: 0,
    failingSince: null,
    pageGone: 0,
  };
}

/** What a notice's row takes from a good read of its own page. */
export function withContent(
  context: Context,
  notice: NoticeRow,
  { columns, earlier }: Content,
): Partial<NoticeRow> {
  const now = context.clock.now();
  const { pageTitle, bodyTooLarge } = columns;
  return {
    ...columns,
    title:
      notice.title === notice.pageTitle
        ? pageTitle
        : fullTitle(notice.title, pageTitle),
    ...(earlier && {
      edited: 1,
      // It follows the clock, so a restore repeats none.
      version: Math.max(notice.version + 1, now),
      earlier: JSON.stringify(
        [earlier, ...JSON.parse(notice.earlier)].slice(0, MOST_EARLIER),
      ),
    }),
    ...(bodyTooLarge === 1 && { openedAt: now }),
    withdrawn: 0,
    missingSince: null,
    failingSince: null,
    pageGone: 0,
    checkAt: nextReread(context, { ...notice, bodyTooLarge }),
  };
}

/** Brings a locked board's notices in line with a list. `contents` holds the pages that were read, by post id. */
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
    await storedNotices(trx, board.id),
    listing,
    now,
  );
  const { added, changes, renumbered } = meaning;

  if (renumbered) {
    await forgetPostIds(trx, board.id);
  }
  for (const [id, change] of changes) {
    await trx.updateTable('notices').set(change).where('id', '=', id).execute();
  }

  const rows = added.map(post => {
    const row = listedNotice(board.id, post, now);
    const content = contents.get(post.sourcePostId);
    // Whoever reads history asks for the bodies that they need.
    const checkAt = listing.purpose === 'history' ? null : now;
    return {
      ...row,
      checkAt,
      ...(content && withContent(context, row, content)),
    };
  });
  for (const part of chunk(rows, ROWS_PER_INSERT)) {
    await trx.insertInto('notices').values(part).execute();
  }
  for (const { id, sourcePostId } of added) {
    const content = contents.get(sourcePostId);
    if (content) {
      await storeContent(trx, context, id, content);
    }
  }

  await markNoticesChanged(trx, context, board, [
    ...added.map(post => post.id),
    ...[...changes]
      .filter(([, change]) => Object.keys(change).some(isShown))
      .map(([id]) => id),
  ]);
  return meaning;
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
