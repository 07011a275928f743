import { useState } from 'react';
import { BACKEND_CALLS } from '../services/endpoints';
import { NO_ANSWER } from '../services/http';
import { callBackend } from '../sync/callBackend';
import { syncFamily } from '../sync/syncFamily';

export interface RefreshState {
  refreshing: boolean;
  onRefresh: () => void;
}

/** Has the server read all the boards now, then reloads them. */
export function useRefresh(): RefreshState {
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    if ((await callBackend(BACKEND_CALLS.pollBoards())) !== NO_ANSWER) {
      await syncFamily();
    }
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
