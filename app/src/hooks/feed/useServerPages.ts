import { SECOND, type Subscription } from '@notice-board/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { clamp, uniq } from 'es-toolkit';
import { useEffect, useMemo, useRef, useState } from 'react';
import { standingFailureOf } from '../../services/http';
import { useFeedInfiniteQuery, type FeedQuery } from '../../sync/feeds';
import type { NoticePages } from './types';

/** Pages that the server selects. They are asked for again when a board changes, and while a search is unfinished. */
export function useServerPages(
  query: FeedQuery | undefined,
  boards: readonly Subscription[],
): NoticePages {
  const feed = useFeedInfiniteQuery(query ?? skipToken);
  const { currentData, isFetching, fetchNextPage, refetch } = feed;
  const failure = standingFailureOf(feed);
  const { searchedSince, complete = true } = currentData?.pages[0] ?? {};
  const isIdle = !feed.isUninitialized && !isFetching;

  const revisions = boards.map(board => board.revision).join();
  const queryKey = JSON.stringify(query);
  const asked = useRef({ queryKey, revisions });
  useEffect(() => {
    if (asked.current.queryKey !== queryKey) {
      asked.current = { queryKey, revisions };
    } else if (isIdle && asked.current.revisions !== revisions) {
      asked.current.revisions = revisions;
      refetch();
    }
  }, [isIdle, queryKey, refetch, revisions]);

  // A search that gets no further is asked after less and less often.
  const movedAt = useRef(0);
  useEffect(() => {
    movedAt.current = Date.now();
  }, [queryKey, searchedSince]);
  const fillsIn = isIdle && !complete && !failure;
  useEffect(() => {
    const gap = clamp((Date.now() - movedAt.current) / 5, SECOND, 10 * SECOND);
    const timer = fillsIn ? setTimeout(refetch, gap) : undefined;
    return () => clearTimeout(timer);
  }, [fillsIn, refetch, feed.fulfilledTimeStamp]);

  // A next page that is asked for during a refetch would be dropped, so the wish is kept.
  const nextCursor = currentData?.pages.at(-1)?.nextCursor;
  const [wantedCursor, setWantedCursor] = useState<string | null>(null);
  const pagesOn = isIdle && !failure && wantedCursor === nextCursor;
  useEffect(() => {
    if (pagesOn) {
      fetchNextPage();
    }
  }, [fetchNextPage, pagesOn]);

  const found = useMemo(() => {
    const items = currentData?.pages.flatMap(page => page.items);
    const lines = new Map(items?.map(item => [item.id, item.matchedLine]));
    return {
      ids: items && uniq(items.map(({ id }) => id)),
      matchedLineOf: (noticeId: string) => lines.get(noticeId),
    };
  }, [currentData]);

  return {
    ...found,
    hasMore: nextCursor !== undefined,
    isLoadingMore: feed.isFetchingNextPage,
    failure,
    loadMore: failure ? refetch : () => setWantedCursor(nextCursor ?? null),
    coverage: searchedSince ? { searchedSince, complete } : undefined,
  };
}
