import type { Notice, Student, Subscription } from '@notice-board/contract';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { i18n } from '../../i18n';
import { postToast } from '../../services/toasts';
import { store, useAppDispatch, useAppSelector } from '../../store';
import { readMarks } from '../../store/readMarks';
import {
  selectNotice,
  selectStudent,
  selectStudents,
} from '../../store/selectors';
import { selectReadKey } from '../../store/unread';
import type { AppRoutes } from '../../types/navigation';
import type { Letter } from './letters';
import { useIsWatched } from './useIsWatched';
import { useLetters } from './useLetters';
import { useRereading, type Rereading } from './useRereading';

interface NoticeDetailState extends Rereading {
  notice: Notice | undefined;
  student: Student | undefined;
  board: Subscription | undefined;
  letters: Letter[];
  /** The content that this parent had read before opening it now. */
  readKey: string | undefined;
  markUnread: () => void;
}

/** Shows the stored notice at once, has it read again for corrections, and marks what was seen as read. */
export function useNoticeDetail({
  noticeId,
  studentId,
}: AppRoutes['NoticeDetail']): NoticeDetailState {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const notice = useAppSelector(state => selectNotice(state, noticeId));
  const isItsBoard = (subscription: Subscription): boolean =>
    subscription.boardId === notice?.boardId;
  // Twins share one alert, and the one that it names may have been deleted since.
  const student = useAppSelector(
    state =>
      selectStudent(state, studentId) ??
      selectStudents(state).find(other => other.subscriptions.some(isItsBoard)),
  );
  const isWatched = useIsWatched();
  const [readKey] = useState(() => selectReadKey(store.getState(), noticeId));
  const staysUnread = useRef(false);

  useEffect(() => {
    function markRead(): void {
      if (notice && !staysUnread.current) {
        dispatch(readMarks.actions.read([notice]));
      }
    }
    if (isWatched) {
      markRead();
    }
    // On a slow phone, Back can come before the screen counts as watched.
    return navigation.addListener('beforeRemove', markRead);
  }, [dispatch, isWatched, navigation, notice]);

  return {
    ...useRereading(noticeId, notice !== undefined, isWatched),
    notice,
    student,
    board: student?.subscriptions.find(isItsBoard),
    letters: useLetters(notice, isWatched),
    readKey,
    markUnread() {
      if (notice && !staysUnread.current) {
        staysUnread.current = true;
        dispatch(readMarks.actions.unread(notice));
        postToast({ title: i18n.t('detail.markedUnread') });
        navigation.goBack();
      }
    },
  };
}
