import type { Subscription } from '@notice-board/contract';
import { useMemo, useState } from 'react';
import { i18n } from '../../i18n';
import { postUndoToast } from '../../services/undoToast';
import { store, useAppSelector } from '../../store';
import { readMarks } from '../../store/readMarks';
import { selectAreCurrent, selectStudents } from '../../store/selectors';
import { selectUnreadIds, selectUnreadNotices } from '../../store/unread';
import { followersOf, type Followers } from '../../utils/followers';
import { useRefresh, type RefreshState } from '../useRefresh';
import type { FeedScope, NoticePages } from './types';
import { useBoardPages } from './useBoardPages';
import { useOwnGrades } from './useOwnGrades';
import type { SearchText } from './useSearchText';
import { useSelectedPages } from './useSelectedPages';
import { useUnreadPages } from './useUnreadPages';

export type FeedFilter = 'unread' | 'pinned';

export interface NoticeFeed extends SearchText {
  boards: Subscription[];
  followers: Followers;
  pages: NoticePages;
  /** Every board is known to be current, so an empty list means that there is nothing. */
  isCertain: boolean;
  refresh: RefreshState;
  filter: FeedFilter | undefined;
  setFilter: (filter: FeedFilter | undefined) => void;
  pinnedCount: number;
  unreadCount: number;
  markAllRead: () => void;
}

function markAllRead(boards: Subscription[]): void {
  const before = store.getState();
  const unread = selectUnreadNotices(before, boards);
  store.dispatch(readMarks.actions.read(unread));
  postUndoToast(i18n.t('notices.markedAllRead', { count: unread.length }), () =>
    store.dispatch(readMarks.actions.restored(before.readMarks)),
  );
}

/** A list of notices with its search and filters, which stay as they are when the scope changes. */
export function useNoticeFeed(
  { studentId, boardId }: FeedScope,
  { text, setText, query }: SearchText,
  startFilter?: FeedFilter,
): NoticeFeed {
  const students = useAppSelector(selectStudents);
  const followers = useMemo(
    () => followersOf(students, { studentId, boardId }),
    [boardId, studentId, students],
  );
  const boards = useMemo(
    () =>
      Object.values(followers)
        .flat()
        .map(({ board }) => board),
    [followers],
  );
  const [chosenFilter, setFilter] = useState(startFilter);

  const board = boardId && !query ? boards[0] : undefined;
  const whole = useBoardPages(board);
  const pinned = useOwnGrades(
    useSelectedPages(board && { boardId, pinned: true }, boards),
    followers,
  );
  const selected = useSelectedPages(
    board || boards.length === 0
      ? undefined
      : { boardId, studentId, q: query || undefined },
    boards,
  );
  const pinnedCount = pinned.ids?.length ?? 0;
  const filter =
    chosenFilter === 'pinned' && pinnedCount === 0 ? undefined : chosenFilter;
  const ofBoard = filter === 'pinned' ? pinned : whole;

  return {
    boards,
    followers,
    pages: useUnreadPages(
      useOwnGrades(board ? ofBoard : selected, followers),
      filter === 'unread' ? boards : undefined,
    ),
    isCertain: useAppSelector(state => selectAreCurrent(state, boards)),
    refresh: useRefresh(),
    text,
    setText: next => {
      // A filter that was left on would hide most of what a new search finds.
      if (text === '') {
        setFilter(undefined);
      }
      setText(next);
    },
    query,
    filter,
    setFilter,
    pinnedCount,
    unreadCount: useAppSelector(state => selectUnreadIds(state, boards).length),
    markAllRead: () => markAllRead(boards),
  };
}
