import { LIMITS, type Subscription } from '@notice-board/contract';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store';
import { selectNotice } from '../../store/selectors';
import { selectUnreadIds, selectUnreadNotices } from '../../store/unread';
import type { NoticePages } from './types';

/** Narrows the pages to their unread notices, which end where the last one is found. Without boards it does nothing. */
export function useUnreadPages(
  pages: NoticePages,
  boards: readonly Subscription[] | undefined,
): NoticePages {
  const { ids: loaded, loadMore } = pages;
  const unreadIds = useAppSelector(
    state => selectUnreadIds(state, boards ?? []),
    shallowEqual,
  );
  const ids = useMemo(() => {
    const unread = new Set(unreadIds);
    return loaded?.filter(id => unread.has(id));
  }, [loaded, unreadIds]);

  const lastPage = loaded?.slice(-LIMITS.noticePageSize) ?? [];

  // The school's archive is left alone once a whole page is older than what is missing. One row may be misdated.
  const hasMore = useAppSelector(state => {
    const found = new Set(ids);
    return (
      pages.hasMore &&
      selectUnreadNotices(state, boards ?? []).some(
        ({ id, order }) =>
          !found.has(id) &&
          lastPage.some(row => order < (selectNotice(state, row)?.order ?? '')),
      )
    );
  });

  // With few rows, or after a page that added none, no scrolling would ask for the next.
  const isStalled =
    !ids ||
    ids.length < LIMITS.noticePageSize ||
    !lastPage.includes(ids.at(-1) ?? '');
  const seeksUnread = hasMore && isStalled && !pages.failure;
  useEffect(() => {
    if (seeksUnread) {
      loadMore();
    }
  }, [loadMore, loaded, seeksUnread]);

  return boards ? { ...pages, ids, hasMore } : pages;
}
