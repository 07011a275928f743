import type { Student, Subscription } from '@notice-board/contract';
import { useState } from 'react';
import {
  ALL,
  type UnreadSegmentsProps,
} from '../../components/notices/UnreadSegments';
import { useNoticeFeed, type NoticeFeed } from '../../hooks/feed/useNoticeFeed';
import { useSearchText } from '../../hooks/feed/useSearchText';
import { useTranslation } from '../../i18n';
import { useAppDispatch, useAppSelector } from '../../store';
import { family } from '../../store/family';
import { selectStudents } from '../../store/selectors';
import { selectUnreadIds } from '../../store/unread';
import { boardName } from '../../utils/describe';
import { byNewestNotice, followersOf } from '../../utils/followers';

interface NoticeListState {
  student: Student | undefined;
  /** Undefined while a search covers all the student's boards. */
  board: Subscription | undefined;
  feed: NoticeFeed;
  segments: UnreadSegmentsProps;
  hasSiblings: boolean;
  muting: {
    isOpen: boolean;
    setOpen: (isOpen: boolean) => void;
    setWords: (words: string[]) => void;
  };
}

export function useNoticeList(studentId: string): NoticeListState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const students = useAppSelector(selectStudents);
  const student = students.find(({ id }) => id === studentId);
  const boards = student?.subscriptions ?? [];
  // It opens on the board that headed the card, unless only others have something unread.
  const [browsedId, setBrowsedId] = useState(
    useAppSelector(state => {
      const ranked = byNewestNotice(boards);
      return (
        ranked.find(each => selectUnreadIds(state, [each]).length > 0) ??
        ranked[0]
      )?.boardId;
    }),
  );
  const [isMuting, setMuting] = useState(false);

  // Each search starts on all the boards, since a parent seldom knows which one holds the letter.
  const search = useSearchText();
  const isSearching = search.query !== '' && boards.length > 1;
  const [isNarrowed, setNarrowed] = useState(false);
  if (isNarrowed && !isSearching) {
    setNarrowed(false);
  }
  const board =
    isSearching && !isNarrowed
      ? undefined
      : (boards.find(({ boardId }) => boardId === browsedId) ?? boards[0]);
  const feed = useNoticeFeed({ studentId, boardId: board?.boardId }, search);

  return {
    student,
    board,
    feed,
    segments: {
      options: [
        ...(isSearching
          ? [{ value: ALL, label: t('notices.all'), boards }]
          : []),
        ...boards.map(each => ({
          value: each.boardId,
          label: boardName(each.kind),
          boards: [each],
        })),
      ],
      selected: board?.boardId ?? ALL,
      onSelect: boardId => {
        setNarrowed(boardId !== ALL);
        setBrowsedId(boardId || browsedId);
      },
    },
    hasSiblings: students.length > 1,
    muting: {
      isOpen: isMuting,
      setOpen: setMuting,
      // For siblings too, or the board would go on alerting in their name.
      setWords: mutedWords =>
        followersOf(students, {})[board?.boardId ?? '']?.forEach(follower =>
          dispatch(
            family.actions.alertsChanged({
              studentId: follower.student.id,
              kind: follower.board.kind,
              mutedWords,
            }),
          ),
        ),
    },
  };
}
