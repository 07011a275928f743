import { LIMITS, postedDate } from '@notice-board/contract';
import type { Db } from '../db/database';
import type { BoardRow } from '../db/tables/notices';
import { asSourceError, type SourceError } from '../sites/errors';
import type { FirstPage, ListedPost } from '../sites/types';
import { PageWalk } from '../notices/pageWalk';
import { oldestNewsDate } from './schedule';

const MOST_PAGES = 100;

export interface NewPages {
  posts: ListedPost[];
  /** Set when the posts read do not reach down to the stored ones. */
  completeDownTo?: string;
  /** A later page failed, so new posts may be missing. */
  failure?: SourceError;
}

/** A notice that a broken-off poll stored does not show that the ones below it are stored too. */
async function wasPolledBefore(
  db: Db,
  { id, lastPolledAt }: BoardRow,
  post: ListedPost,
): Promise<boolean> {
  const notice = await db
    .selectFrom('notices')
    .select('storedAt')
    .where('boardId', '=', id)
    .where('currentPostId', '=', post.sourcePostId)
    .executeTakeFirst();
  return notice !== undefined && notice.storedAt <= (lastPolledAt ?? Infinity);
}

/** Pages on until a page ends in a known post. A first read stops once it can fill a phone's first page. */
export async function readNewPages(
  db: Db,
  board: BoardRow,
  first: FirstPage,
): Promise<NewPages> {
  const { lastPolledAt } = board;
  const walk = new PageWalk(first);
  for (let pageNo = 1; pageNo <= MOST_PAGES && !walk.ended; pageNo++) {
    const failure = await walk
      .read(pageNo)
      .then(() => undefined, asSourceError);
    if (failure && lastPolledAt !== null) {
      return { posts: walk.posts, failure };
    }
    const { last } = walk;
    if (last && !walk.ended && (await wasPolledBefore(db, board, last))) {
      return { posts: walk.posts };
    }
    const hasEnough =
      lastPolledAt === null
        ? walk.posts.filter(post => !post.pinned).length >=
          LIMITS.noticePageSize
        : last && postedDate(last.postedAt) < oldestNewsDate(lastPolledAt);
    if (failure || hasEnough) {
      break;
    }
  }
  return { posts: walk.posts, completeDownTo: walk.completeDownTo };
}
