import type { Subscription } from '@notice-board/contract';
import { useAppSelector } from '../../store';
import { selectIsOffline } from '../../store/selectors';
import type { FeedQuery } from '../../sync/feeds';
import type { NoticePages } from './types';
import { useServerPages } from './useServerPages';
import { useStoredPages } from './useStoredPages';

/** The server's answer to a query. Until it comes, or if it cannot, what the phone holds stands in. */
export function useSelectedPages(
  query: FeedQuery | undefined,
  boards: readonly Subscription[],
): NoticePages {
  const isOffline = useAppSelector(selectIsOffline);
  const served = useServerPages(isOffline ? undefined : query, boards);
  const stored = useStoredPages(served.ids ? undefined : query, boards);
  if (served.ids) {
    return served;
  }
  const isAwaited = Boolean(query) && !isOffline && !served.failure;
  return {
    ...served,
    ...stored,
    isAwaited: isAwaited || stored.isAwaited,
    coverage: query?.q && !isAwaited ? 'stored' : undefined,
  };
}
