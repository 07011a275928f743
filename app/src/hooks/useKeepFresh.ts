import { MINUTE, SECOND } from '@notice-board/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { followPhoneLanguage } from '../i18n';
import { onNetworkChange, onResume, stopAll } from '../services/lifecycle';
import { useAppDispatch, useAppSelector } from '../store';
import { backend } from '../sync/backend';
import { connection } from '../store/connection';
import type { State } from '../store/state';

const RETRY_GAP = 20 * SECOND;

function selectRefreshGap(state: State): number {
  if (state.connection.offline) {
    return RETRY_GAP;
  }
  const isFirstReadDue = state.family.students.some(student =>
    student.subscriptions.some(({ status }) => status === 'pending'),
  );
  return isFirstReadDue ? SECOND : 5 * MINUTE;
}

/** Fetches Home's data at start, on resume, when the network returns, and now and then while the app is open. */
export function useKeepFresh(): void {
  const dispatch = useAppDispatch();
  const gap = useAppSelector(selectRefreshGap);
  const { refetch } =
    backend.endpoints.students.useQuerySubscription(undefined);

  useEffect(() => {
    const since = Date.now();
    let timer = setTimeout(function tick() {
      if (AppState.currentState !== 'background') {
        refetch();
      }
      // A first read that drags on is asked after less and less often.
      const eased = Math.min((Date.now() - since) / 10, RETRY_GAP);
      timer = setTimeout(tick, Math.max(gap, eased));
    }, gap);
    return () => clearTimeout(timer);
  }, [gap, refetch]);

  useEffect(
    () =>
      stopAll(
        onResume(() => {
          followPhoneLanguage();
          refetch();
        }),
        onNetworkChange(isConnected =>
          isConnected
            ? refetch()
            : dispatch(connection.actions.judged({ offline: true })),
        ),
      ),
    [dispatch, refetch],
  );
}
