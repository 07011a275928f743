import { LIMITS, type Subscription } from '@notice-board/contract';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector } from '../../store';
import { selectNotice } from '../../store/selectors';
import { selectUnreadIds, selectUnreadNotices } from '../../store/unread';
import type { NoticePages } from './types';

/** Narrows the pages to their unread notices, and reads on until it has them all. Without boards it does nothing. */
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

  // The school's archive is left alone once a whole page is older than what is missing. One row may be misdated.
  const hasMore = useAppSelector(state => {
    const lastPage = loaded?.slice(-LIMITS.noticePageSize) ?? [];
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

  // A page may add no unread row, and then no scrolling would ask for the next.
  const seeksUnread = hasMore && !pages.failure;
  useEffect(() => {
    if (seeksUnread) {
      loadMore();
    }
  }, [loadMore, loaded, seeksUnread]);

  return boards ? { ...pages, ids, hasMore } : pages;
}
