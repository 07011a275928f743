import type { Subscription } from '@notice-board/contract';
import { skipToken } from '@reduxjs/toolkit/query';
import { pick } from 'es-toolkit';
import { useCallback } from 'react';
import { standingFailureOf } from '../../services/http';
import { useAppSelector } from '../../store';
import { backend } from '../../sync/backend';
import type { NoticePages } from './types';

/** A board's own pages, of which the phone already holds the first. */
export function useBoardPages(board: Subscription | undefined): NoticePages {
  const boardId = board?.boardId ?? '';
  const cached = useAppSelector(state => state.cache.boards[boardId]);
  const first = backend.useFirstPageQuery(
    board && !cached ? pick(board, ['boardId', 'revision']) : skipToken,
  );
  const [fetchLater, later] = backend.useLazyLaterPageQuery();
  const cursor = cached?.nextCursor;
  const isCached = cached !== undefined;
  const { refetch } = first;
  const laterFailure =
    later.originalArgs?.boardId === boardId &&
    later.originalArgs.cursor === cursor
      ? standingFailureOf(later)
      : undefined;
  return {
    ids: cached?.ids,
    hasMore: cursor !== undefined,
    isLoadingMore: later.isFetching,
    failure: cached ? laterFailure : standingFailureOf(first),
    loadMore: useCallback(
      () => (isCached ? cursor && fetchLater({ boardId, cursor }) : refetch()),
      [boardId, cursor, fetchLater, isCached, refetch],
    ),
  };
}
