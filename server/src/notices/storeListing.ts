import { chunk } from 'es-toolkit';
import { writeNoticeTexts } from '../attachments/noticeTexts';
import { forgetPostIds, markNoticesChanged } from '../boards/store';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow } from '../db/tables/notices';
import { storeContent, type Content } from './content';
import { inOrderOfArrival } from './dayOrder';
import { STORED_COLUMNS, type Listing, type StoredNotice } from './listing';
import { isShown } from './present';
import { reconcile, type Reconciliation } from './reconcile';
import {
  listedNotice,
  noticeWithId,
  withContent,
  withListedTitle,
} from './rows';

const ROWS_PER_INSERT = 50;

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
    const { title } = change;
    const retitled = title && (await noticeWithId(trx, id));
    await trx
      .updateTable('notices')
      .set({
        ...change,
        ...(retitled && withListedTitle(retitled, title, now)),
      })
      .where('id', '=', id)
      .execute();
    if (retitled && !retitled.bodyPending) {
      await writeNoticeTexts(trx, id);
    }
  }

  const ordered = await inOrderOfArrival(trx, context, board, added);
  const rows = ordered.map(post => {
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
