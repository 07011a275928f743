import {
  LIMITS,
  passesFilter,
  type BoardSummary,
} from '@notice-board/contract';
import { omit } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import type { Db } from '../db/database';
import { titleFilterOf, type FilterColumns } from '../db/titleFilter';
import { unreadSince } from './schedule';

// The newest nearly always heads the card, so the second look is rare.
const HEADLINE_LOOKS = [1, 200];

type Summary = Pick<
  BoardSummary,
  'newestNotice' | 'recentNoticeIds' | 'recentNotices'
>;

export interface FollowedBoard extends FilterColumns {
  boardId: string;
  revision: number;
  followedAt: number;
}

async function readSummary(
  db: Db,
  board: FollowedBoard,
  since: string,
): Promise<Summary> {
  const filter = titleFilterOf(board);
  const isWanted = ({ title }: { title: string }): boolean =>
    passesFilter(title, filter);
  const standing = db
    .selectFrom('notices')
    .select(['id', 'title', 'sortKey as order'])
    .where('boardId', '=', board.boardId)
    .where('withdrawn', '=', 0);
  const readNewest = async (): Promise<Summary['newestNotice']> => {
    for (const count of HEADLINE_LOOKS) {
      const newest = (
        await standing
          .select(['postedAt', 'preview', 'edited'])
          .orderBy('position', 'desc')
          .limit(count)
          .execute()
      ).find(isWanted);
      if (newest) {
        return { ...newest, edited: newest.edited === 1 };
      }
    }
    return null;
  };
  const recent = (
    await standing
      .select(['version', 'contentKey'])
      .where('sortKey', '>=', since)
      .orderBy('sortKey', 'desc')
      .limit(LIMITS.recentNoticeIds)
      .execute()
  ).filter(isWanted);
  return {
    newestNotice: await readNewest(),
    recentNoticeIds: recent.map(notice => notice.id),
    recentNotices: recent.map(notice => omit(notice, ['title'])),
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
  return board => {
    const { boardId, revision, followedAt, onlyGrade, mutedWords } = board;
    const since = unreadSince(followedAt);
    return summaries.forceFetch(
      [boardId, revision, since, onlyGrade, mutedWords].join(' '),
      { context: () => readSummary(db, board, since) },
    );
  };
}
