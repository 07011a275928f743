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
import { useLetterTexts } from './useLetterTexts';

/** Answers a query from the notices that the phone holds. */
export function useStoredPages(
  query: FeedQuery | undefined,
  boards: readonly Subscription[],
): Pick<NoticePages, 'matchedLines' | 'isAwaited'> & { ids: string[] } {
  const notices = useAppSelector(state => query && state.cache.notices);
  const { q, pinned } = query ?? {};
  const letters = useLetterTexts(q ? notices : undefined);
  return useMemo(() => {
    const textOf = (notice: Notice): string =>
      [
        notice.bodyText,
        letters?.get(notice),
        notice.preview,
        ...notice.attachments.map(file => file.name),
      ].join('\n');
    const boardIds = new Set(boards.map(board => board.boardId));
    const found = Object.values(notices ?? {}).filter(
      notice =>
        boardIds.has(notice.boardId) &&
        (!pinned || notice.pinned) &&
        (!q || matchesQuery(`${notice.title}\n${textOf(notice)}`, q)),
    );
    return {
      ids: orderBy(found, ['order'], ['desc']).map(({ id }) => id),
      isAwaited: Boolean(q) && !letters,
      matchedLines: Object.fromEntries(
        q ? found.map(hit => [hit.id, matchedLine(textOf(hit), q)]) : [],
      ),
    };
  }, [boards, letters, notices, pinned, q]);
}
