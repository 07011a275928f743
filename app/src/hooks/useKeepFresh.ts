import { SECOND } from '@notice-board/contract';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { followPhoneLanguage } from '../i18n';
import { onNetworkChange, onResume, stopAll } from '../services/lifecycle';
import { store, useAppSelector } from '../store';
import { connection } from '../store/connection';
import { selectHasUnsent, selectSubscriptions } from '../store/selectors';
import type { State } from '../store/state';
import { syncFamily } from '../sync/syncFamily';

const RETRY_GAP = 20 * SECOND;
// Corrections, withdrawals and posts in quiet hours come with no push.
const USUAL_GAP = 30 * SECOND;

function selectRefreshGap(state: State): number {
  const statuses = selectSubscriptions(state).map(board => board.status);
  if (state.connection.offline) {
    return RETRY_GAP;
  }
  if (!state.connection.isAnswered || selectHasUnsent(state)) {
    return 3 * SECOND;
  }
  if (statuses.includes('pending')) {
    return SECOND;
  }
  return statuses.includes('unavailable') ? RETRY_GAP : USUAL_GAP;
}

function resume(): void {
  followPhoneLanguage();
  store.dispatch(connection.actions.doubted());
  syncFamily();
}

/** Syncs at start, on resume, when the network returns, and now and then while the app is open. */
export function useKeepFresh(): void {
  const gap = useAppSelector(selectRefreshGap);

  useEffect(() => {
    const since = Date.now();
    let timer = setTimeout(function tick() {
      if (AppState.currentState !== 'background') {
        syncFamily();
      }
      // What drags on is asked after less and less often.
      const eased = Math.min((Date.now() - since) / 10, RETRY_GAP);
      timer = setTimeout(tick, Math.max(gap, eased));
    }, gap);
    return () => clearTimeout(timer);
  }, [gap]);

  useEffect(() => {
    syncFamily();
    return stopAll(
      onResume(resume),
      onNetworkChange(isConnected =>
        isConnected ? syncFamily() : store.dispatch(connection.actions.lost()),
      ),
    );
  }, []);
}
