import type { Notice, Student, Subscription } from '@notice-board/contract';
import { useEffect } from 'react';
import { useAfterFirstFrame } from '../../hooks/useAfterFirstFrame';
import { failureOf, type Failure } from '../../services/http';
import { useAppDispatch, useAppSelector } from '../../store';
import { backend } from '../../sync/backend';
import { readMarks } from '../../store/readMarks';
import { selectStudent, selectStudents } from '../../store/selectors';
import type { AppRoutes } from '../../types/navigation';

interface NoticeDetailState {
  notice: Notice | undefined;
  student: Student | undefined;
  board: Subscription | undefined;
  failure: Failure | undefined;
  retry: () => void;
}

/** Shows the cached notice at once, fetches it again for edits, and marks it read. */
export function useNoticeDetail({
  noticeId,
  studentId,
}: AppRoutes['NoticeDetail']): NoticeDetailState {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(state => state.cache.notices[noticeId]);
  const isItsBoard = (subscription: Subscription): boolean =>
    subscription.boardId === notice?.boardId;
  // Twins share one alert, and the one that it names may have been deleted since.
  const student = useAppSelector(
    state =>
      selectStudent(state, studentId) ??
      selectStudents(state).find(other => other.subscriptions.some(isItsBoard)),
  );
  const isPainted = useAfterFirstFrame();
  const { failure, refetch } = backend.useNoticeQuery(noticeId, {
    skip: !isPainted,
    selectFromResult: ({ error, isFetching }) => ({
      failure: isFetching ? undefined : error,
    }),
  });

  const isShown = isPainted && notice !== undefined;
  useEffect(() => {
    if (isShown) {
      dispatch(readMarks.actions.marked([noticeId]));
    }
  }, [dispatch, isShown, noticeId]);

  return {
    notice,
    student,
    board: student?.subscriptions.find(isItsBoard),
    failure: failureOf(failure),
    retry: refetch,
  };
}
