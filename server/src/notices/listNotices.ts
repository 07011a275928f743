import type { Notice, NoticeList, NoticeQuery } from '@notice-board/contract';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import { withApiDeadline } from '../sites/apiDeadline';
import { QueuedError, SourceError } from '../sites/errors';
import { coverHistory } from './history';
import { readOlderPosts } from './laterPages';
import { presentNotices } from './present';
import { findFollowedBoard, readNoticeRows } from './queries';
import { withMatchedLines } from './search';

/** Has the bodies of notices that a parent is shown read, if nobody has asked for them yet. */
export async function requestBodies(
  { db, clock }: Context,
  notices: readonly Notice[],
): Promise<void> {
  const ids = notices
    .filter(notice => notice.bodyPending)
    .map(notice => notice.id);
  if (ids.length > 0) {
    await db
      .updateTable('notices')
      .set({ checkAt: clock.now() })
      .where('id', 'in', ids)
      .where('checkAt', 'is', null)
      .where('failingSince', 'is', null)
      .execute();
  }
}

/** A page of a board. Unless it is filtered, it is filled from the school's site where it reaches past what is stored. */
export async function listNotices(
  context: Context,
  deviceKey: number,
  followed: BoardRow,
  query: NoticeQuery,
): Promise<NoticeList> {
  const { db } = context;
  const { q, changedSince, pinned, limit } = query;
  // Before the rows are read, so that it claims nothing that they lack.
  const coverage = q ? await coverHistory(context, [followed.id]) : undefined;
  let floor =
    q || changedSince !== undefined || pinned ? null : followed.completeDownTo;
  let rows = await readNoticeRows(db, followed.id, floor, query);

  if (floor !== null && rows.length < limit) {
    await withApiDeadline(deviceKey, async demand => {
      let board = followed;
      while (floor !== null && rows.length < limit) {
        const ledFurther =
          board.lastPolledAt !== null &&
          (await readOlderPosts(context, board, demand));
        board = await findFollowedBoard(db, deviceKey, board.id);
        const lower = ledFurther ? board.completeDownTo : null;
        [floor, rows] = [
          lower,
          await readNoticeRows(db, board.id, lower, query),
        ];
      }
    }).catch(error => {
      if (
        rows.length === 0 ||
        !(error instanceof SourceError || error instanceof QueuedError)
      ) {
        throw error;
      }
    });
  }

  const hasMore = floor !== null || rows.length > limit;
  const items = await presentNotices(db, rows.slice(0, limit));
  if (changedSince === undefined) {
    await requestBodies(context, items);
  }
  return {
    items: q ? await withMatchedLines(db, items, q) : items,
    nextCursor: hasMore ? items.at(-1)?.id : undefined,
    ...coverage,
  };
}
