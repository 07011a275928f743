import {
  LIMITS,
  passesFilter,
  type BoardSummary,
} from '@notice-board/contract';
import { omit } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import { LRUCache } from 'lru-cache';
import type { Db, Tables } from '../db/database';
import { prepared } from '../db/prepared';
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

function standingOn(
  db: Db,
  boardId: string,
): SelectQueryBuilder<
  Tables,
  'notices',
  Record<'id' | 'title' | 'order', string>
> {
  return db
    .selectFrom('notices')
    .select(['id', 'title', 'sortKey as order'])
    .where('boardId', '=', boardId)
    .where('withdrawn', '=', sql.lit(0));
}

const readNewest = prepared(
  (db, { boardId, count }: { boardId: string; count: number }) =>
    standingOn(db, boardId)
      .select(['postedAt', 'preview', 'edited'])
      .orderBy('position', 'desc')
      .limit(count),
);

const readRecent = prepared(
  (db, { boardId, since }: { boardId: string; since: string }) =>
    standingOn(db, boardId)
      .select(['version', 'contentKey'])
      .where('sortKey', '>=', since)
      .orderBy('sortKey', 'desc')
      .limit(sql.lit(LIMITS.recentNoticeIds)),
);

async function readSummary(
  db: Db,
  board: FollowedBoard,
  since: string,
): Promise<Summary> {
  const filter = titleFilterOf(board);
  const isWanted = ({ title }: { title: string }): boolean =>
    passesFilter(title, filter);
  const { boardId } = board;
  const findNewest = async (): Promise<Summary['newestNotice']> => {
    for (const count of HEADLINE_LOOKS) {
      const newest = (await readNewest(db, { boardId, count })).find(isWanted);
      if (newest) {
        return { ...newest, edited: newest.edited === 1 };
      }
    }
    return null;
  };
  const recent = (await readRecent(db, { boardId, since })).filter(isWanted);
  return {
    newestNotice: await findNewest(),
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
