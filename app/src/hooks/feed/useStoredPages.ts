import {
  matchedLine,
  matchesQuery,
  searchForm,
  type Notice,
  type Subscription,
} from '@notice-board/contract';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useAppSelector } from '../../store';
import type { FeedQuery } from '../../sync/feeds';
import type { NoticePages } from './types';
import { useLetterTexts } from './useLetterTexts';

const textOf = (notice: Notice, letters = ''): string =>
  [
    notice.bodyText,
    letters,
    notice.preview,
    ...notice.attachments.map(file => file.name),
  ].join('\n');

// Each pause in typing searches every notice again, and a text without its spaces is much quicker to search.
const searchFormOf = weakMapMemoize((notice: Notice): string =>
  searchForm(`${notice.title}\n${textOf(notice)}`),
);

/** Answers a query from the notices that the phone holds. */
export function useStoredPages(
  query: FeedQuery | undefined,
  boards: readonly Subscription[],
): Pick<NoticePages, 'matchedLineOf' | 'isAwaited'> & { ids: string[] } {
  const notices = useAppSelector(state => query && state.cache.notices);
  const { q, pinned } = query ?? {};
  const letters = useLetterTexts(q ? notices : undefined);
  return useMemo(() => {
    const boardIds = new Set(boards.map(board => board.boardId));
    const found = Object.values(notices ?? {}).filter(
      notice =>
        boardIds.has(notice.boardId) &&
        (!pinned || notice.pinned) &&
        (!q ||
          matchesQuery(searchFormOf(notice) + (letters?.get(notice) ?? ''), q)),
    );
    return {
      ids: orderBy(found, ['order'], ['desc']).map(({ id }) => id),
      isAwaited: Boolean(q) && !letters,
      matchedLineOf: id => {
        const hit = notices?.[id];
        return q && hit && matchedLine(textOf(hit, letters?.get(hit)), q);
      },
    };
  }, [boards, letters, notices, pinned, q]);
}
