import {
  addDays,
  LIMITS,
  seoulDate,
  type BoardSummary,
} from '@notice-board/contract';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database';

const UNREAD_DAYS_BEFORE_FOLLOWING = 7;

type Summary = Pick<
  BoardSummary,
  'newestNotice' | 'recentNoticeIds' | 'recentNotices'
>;

export interface FollowedBoard {
  boardId: string;
  revision: number;
  followedAt: number;
}

async function readSummary(
  db: Db,
  boardId: string,
  since: string,
): Promise<Summary> {
  const standing = db
    .selectFrom('notices')
    .where('boardId', '=', boardId)
    .where('withdrawn', '=', 0)
    .orderBy('sortKey', 'desc');
  const [newest, recent] = await Promise.all([
    standing
      .select(['id', 'title', 'postedAt', 'edited', 'sortKey as order'])
      .limit(1)
      .executeTakeFirst(),
    standing
      .select(['id', 'sortKey as order'])
      .where('sortKey', '>=', since)
      .limit(LIMITS.recentNoticeIds)
      .execute(),
  ]);
  return {
    newestNotice: newest
      ? { ...newest, edited: newest.edited === 1, preview: '' }
      : null,
    recentNotices: recent.map(notice => ({
      ...notice,
      version: 1,
      contentKey: '',
    })),
    recentNoticeIds: recent.map(notice => notice.id),
  };
}

/** A board's followers all ask at once after a push, and the answer holds until its revision changes. */
export function createSummaries(
  db: Db,
): (board: FollowedBoard) => Promise<Summary> {
  const summaries = new LRUCache<string, Summary, () => Promise<Summary>>({
    maxSize: 200_000,
    sizeCalculation: summary => 10 + summary.recentNoticeIds.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stale, { context: read }) => read(),
  });
  return ({ boardId, revision, followedAt }) => {
    const since = addDays(seoulDate(followedAt), -UNREAD_DAYS_BEFORE_FOLLOWING);
    return summaries.forceFetch(`${boardId} ${revision} ${since}`, {
      context: () => readSummary(db, boardId, since),
    });
  };
}
