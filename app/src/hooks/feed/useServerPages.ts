import { SECOND, type Subscription } from '@notice-board/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { uniq } from 'es-toolkit';
import { useEffect, useMemo, useRef } from 'react';
import { standingFailureOf } from '../../services/http';
import { useFeedInfiniteQuery, type FeedQuery } from '../../sync/feeds';
import type { NoticePages } from './types';

const FILL_IN_GAP = 1.5 * SECOND;

/** Pages that the server selects. They are asked for again when a board changes, and while a search is unfinished. */
export function useServerPages(
  query: FeedQuery | undefined,
  boards: readonly Subscription[],
): NoticePages {
  const feed = useFeedInfiniteQuery(query ?? skipToken);
  const { currentData, isFetching, hasNextPage, fetchNextPage, refetch } = feed;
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

  const fillsIn = isIdle && !complete && !failure;
  useEffect(() => {
    const timer = fillsIn ? setTimeout(refetch, FILL_IN_GAP) : undefined;
    return () => clearTimeout(timer);
  }, [fillsIn, refetch, feed.fulfilledTimeStamp]);

  const found = useMemo(() => {
    const items = currentData?.pages.flatMap(page => page.items);
    return {
      ids: items && uniq(items.map(({ id }) => id)),
      matchedLines: Object.fromEntries(
        items?.map(({ id, matchedLine }) => [id, matchedLine]) ?? [],
      ),
    };
  }, [currentData]);

  return {
    ...found,
    hasMore: Boolean(currentData) && hasNextPage,
    failure,
    loadMore:
      currentData && (!failure || feed.isFetchNextPageError)
        ? fetchNextPage
        : refetch,
    coverage: searchedSince ? { searchedSince, complete } : undefined,
  };
}
