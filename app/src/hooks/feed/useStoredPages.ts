import {
  matchedLine,
  matchesQuery,
  type Notice,
  type Subscription,
} from '@notice-board/contract';
import { orderBy } from 'es-toolkit';
import { useMemo } from 'react';
import { useAppSelector } from '../../store';
import type { FeedQuery } from '../../sync/feeds';
import type { NoticePages } from './types';

function textOf({ bodyText, preview, attachments }: Notice): string {
  return [bodyText, preview, ...attachments.map(file => file.name)].join('\n');
}

/** Answers a query from the notices that the phone holds. */
export function useStoredPages(
  query: FeedQuery | undefined,
  boards: readonly Subscription[],
): Pick<NoticePages, 'matchedLines'> & { ids: string[] } {
  const notices = useAppSelector(state => query && state.cache.notices);
  const { q, pinned } = query ?? {};
  return useMemo(() => {
    const boardIds = new Set(boards.map(board => board.boardId));
    const found = Object.values(notices ?? {}).filter(
      notice =>
        boardIds.has(notice.boardId) &&
        (!pinned || notice.pinned) &&
        (!q || matchesQuery(`${notice.title}\n${textOf(notice)}`, q)),
    );
    return {
      ids: orderBy(found, ['order'], ['desc']).map(({ id }) => id),
      matchedLines: Object.fromEntries(
        q ? found.map(hit => [hit.id, matchedLine(textOf(hit), q)]) : [],
      ),
    };
  }, [boards, notices, pinned, q]);
}
