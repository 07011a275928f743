import { followsClass, type Student } from '@notice-board/contract';
import { shallowEqual } from 'react-redux';
import { OFFERS } from '../../constants/offers';
import { useRefresh, type RefreshState } from '../../hooks/useRefresh';
import { useTranslation } from '../../i18n';
import { postUndoToast } from '../../services/undoToast';
import { useAppDispatch, useAppSelector } from '../../store';
import {
  keptNotices,
  selectKeptNotices,
  type KeptNotice,
} from '../../store/keptNotices';
import {
  selectIsDismissed,
  selectIsFamilyUnknown,
  selectIsOffline,
  selectAreCurrent,
  selectStudents,
  selectSubscriptions,
} from '../../store/selectors';
import { settings } from '../../store/settings';
import { selectUnreadIds } from '../../store/unread';

interface HomeState {
  students: Student[];
  /** The stored children could not be read, and the server has not answered yet. */
  isFamilyUnknown: boolean;
  isOffline: boolean;
  refresh: RefreshState;
  unreadCount: number;
  /** Every board is known to be current. Only then may Home say that all is read. */
  isCertain: boolean;
  kept: KeptNotice[];
  tickOff: (kept: KeptNotice) => void;
  /** The children whose parent has never been shown the school-wide boards. */
  unoffered: Student[];
  dismissOffer: () => void;
}

export function useHome(): HomeState {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const students = useAppSelector(selectStudents);
  const boards = useAppSelector(selectSubscriptions);
  const unoffered = useAppSelector(
    state =>
      students.filter(
        ({ id, schoolType, subscriptions }) =>
          followsClass(schoolType) &&
          !subscriptions.some(board => board.extra) &&
          !selectIsDismissed(state, OFFERS.schoolBoards(id)),
      ),
    shallowEqual,
  );

  return {
    students,
    isFamilyUnknown: useAppSelector(selectIsFamilyUnknown),
    isOffline: useAppSelector(selectIsOffline),
    refresh: useRefresh(),
    unreadCount: useAppSelector(state => selectUnreadIds(state, boards).length),
    isCertain: useAppSelector(state => selectAreCurrent(state, boards)),
    kept: useAppSelector(selectKeptNotices),
    tickOff: kept => {
      dispatch(keptNotices.actions.done(kept.notice.id));
      postUndoToast(t('home.tickedOff'), () =>
        dispatch(keptNotices.actions.restored(kept)),
      );
    },
    unoffered,
    dismissOffer: () =>
      unoffered.forEach(({ id }) =>
        dispatch(settings.actions.offerDismissed(OFFERS.schoolBoards(id))),
      ),
  };
}
