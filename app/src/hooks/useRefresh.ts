import { useState } from 'react';
import type { RefreshState } from '../components/shared/Refresh';
import { failureOf } from '../services/http';
import { useAppDispatch } from '../store';
import { backend, IN_BACKGROUND } from '../sync/backend';

/** Has the server read all the boards now, then reloads them. */
export function useRefresh(): RefreshState {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const { pollBoards, students } = backend.endpoints;

  async function onRefresh(): Promise<void> {
    setRefreshing(true);
    const { error } = await dispatch(
      pollBoards.initiate(undefined, { track: false }),
    );
    if (!failureOf(error)?.offline) {
      await dispatch(students.initiate(undefined, IN_BACKGROUND));
    }
    setRefreshing(false);
  }
  return { refreshing, onRefresh };
}
