import type { Notice, Subscription } from '@notice-board/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { useCallback, useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { standingFailureOf, type Failure } from '../../services/http';
import { useAppSelector } from '../../store';
import { backend } from '../../sync/backend';
import { selectIsOffline, selectUnreadIds } from '../../store/selectors';

export interface NoticeListState {
  /** Undefined until the first page is here. */
  ids: string[] | undefined;
  hasMore: boolean;
  failure: Failure | undefined;
  /** Fetches the next page, or tries again what failed. */
  loadMore: () => void;
}

function useBoardPages({ boardId, revision }: Subscription): NoticeListState {
  const board = useAppSelector(state => state.cache.boards[boardId]);
  const first = backend.useFirstPageQuery(
    board ? skipToken : { boardId, revision },
  );
  const [fetchLater, later] = backend.useLazyLaterPageQuery();
  const cursor = board?.nextCursor;
  const hasBoard = board !== undefined;
  const { refetch } = first;
  return {
    ids: board?.ids,
    hasMore: cursor !== undefined,
    failure: standingFailureOf(board ? later : first),
    loadMore: useCallback(
      () => (hasBoard ? cursor && fetchLater({ boardId, cursor }) : refetch()),
      [boardId, cursor, fetchLater, hasBoard, refetch],
    ),
  };
}

function useServerSearch(boardId: string, q: string): NoticeListState {
  const search = backend.useNoticeSearchInfiniteQuery(
    q ? { boardId, q } : skipToken,
  );
  const { currentData, hasNextPage, fetchNextPage, refetch } = search;
  return {
    ids: currentData?.pages.flatMap(page => page.items),
    hasMore: hasNextPage,
    failure: standingFailureOf(search),
    loadMore: currentData ? fetchNextPage : refetch,
  };
}

function mentions(notice: Notice | undefined, query: string): boolean {
  const text = `${notice?.title} ${notice?.bodyText}`.toLowerCase();
  return query
    .toLowerCase()
    .split(/\s+/)
    .every(word => text.includes(word));
}

/** The rows of a board under a search and the unread filter. Offline, the search looks through the cache. */
export function useNoticeList(
  board: Subscription,
  query: string,
  unreadOnly: boolean,
): NoticeListState {
  const isOffline = useAppSelector(selectIsOffline);
  const pages = useBoardPages(board);
  const found = useServerSearch(board.boardId, isOffline ? '' : query);
  const source = query && !isOffline ? found : pages;
  const searchesCache = query !== '' && isOffline;

  const ids = useAppSelector(state => {
    const unread = unreadOnly && new Set(selectUnreadIds(state, [board]));
    const matching = searchesCache
      ? source.ids?.filter(id => mentions(state.cache.notices[id], query))
      : source.ids;
    return unread ? matching?.filter(id => unread.has(id)) : matching;
  }, shallowEqual);
  const unreadCount = useAppSelector(state =>
    unreadOnly ? selectUnreadIds(state, [board]).length : Infinity,
  );
  // No unread notice lies below the oldest recent one, so the school's archive is left alone.
  const isPastUnread =
    unreadOnly && source.ids?.includes(board.recentNoticeIds.at(-1) ?? '');
  const hasMore =
    source.hasMore &&
    !searchesCache &&
    !isPastUnread &&
    (ids?.length ?? 0) < unreadCount;

  // A page may add no unread row, and then no scrolling would ask for the next.
  const { loadMore } = source;
  const seeksUnread = unreadOnly && hasMore && !source.failure;
  const loadedCount = source.ids?.length;
  useEffect(() => {
    if (seeksUnread) {
      loadMore();
    }
  }, [loadMore, loadedCount, seeksUnread]);

  return { ...source, ids, hasMore };
}
