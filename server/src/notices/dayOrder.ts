import { postedDate } from '@notice-board/contract';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { BoardRow } from '../db/tables/notices';
import { serialOf } from './listing';
import type { AddedPost } from './reconcile';

// All of a class's families, and enough of a school's to meet its other boards.
const FOLLOWERS_LOOKED_AT = 40;

interface Top {
  latest: string | null;
  /** Of the notices that were stored before the news can have been posted. */
  earlier: string | null;
}

/** The top sort keys of the board, and of those that its followers see beside it. */
const topsBeside = prepared(
  (db, { boardId, polledAt }: { boardId: string; polledAt: number }) => {
    const followers = db
      .selectFrom('subscriptions')
      .select('deviceKey')
      .where('boardId', '=', boardId)
      .limit(FOLLOWERS_LOOKED_AT);
    const followed = db
      .selectFrom('subscriptions')
      .select('boardId')
      .distinct()
      .where('deviceKey', 'in', followers);
    return db.selectFrom(followed.as('followed')).select(({ selectFrom }) => {
      const top = selectFrom('notices')
        .select('sortKey')
        .whereRef('notices.boardId', '=', 'followed.boardId')
        .orderBy('sortKey', 'desc')
        .limit(1);
      return [
        top.as('latest'),
        top.where('storedAt', '<=', polledAt).as('earlier'),
      ];
    });
  },
);

function isMisplaced(post: AddedPost, { latest, earlier }: Top): boolean {
  const serial = serialOf(post);
  const followsStamped =
    latest?.startsWith(postedDate(post.sortKey)) &&
    (latest.length > post.sortKey.length || latest === post.sortKey);
  return followsStamped || (earlier ?? '').slice(-serial.length) >= serial;
}

/**
 * Serial numbers order one day's posts only among boards that share a counter. Where they do not,
 * this gives the news sort keys that put the time of this poll first.
 */
export async function inOrderOfArrival(
  trx: Db,
  { clock }: Context,
  board: BoardRow,
  added: AddedPost[],
): Promise<AddedPost[]> {
  const news = added.filter(post => post.isNews);
  const tops =
    news.length > 0
      ? await topsBeside(trx, {
          boardId: board.id,
          polledAt: board.lastPolledAt ?? 0,
        })
      : [];
  const stamped = (post: AddedPost): AddedPost => ({
    ...post,
    sortKey: postedDate(post.sortKey) + clock.now() + serialOf(post),
  });
  return news.some(post => tops.some(top => isMisplaced(post, top)))
    ? added.map(post => (post.isNews ? stamped(post) : post))
    : added;
}
