import { LIMITS, SECOND, type NoticeDetail } from '@notice-board/contract';
import { useReducer, useState } from 'react';
import { BACKEND_CALLS } from '../../services/endpoints';
import type { Failure } from '../../services/http';
import { store } from '../../store';
import { cache } from '../../store/cache';
import { callBackend } from '../../sync/callBackend';
import { useKeepAsking } from './useKeepAsking';

const UNFETCHED_PICTURE = /<img(?![^>]* height=)/;

export interface Rereading {
  failure: Failure | undefined;
  /** Our server or the school's did not answer. */
  hasCheckFailed: boolean;
  retry: () => void;
}

/** Has the server read the post again while it is on the screen, and keeps the answer in the cache. */
export function useRereading(
  noticeId: string,
  isKnown: boolean,
  isWatched: boolean,
): Rereading {
  const [failure, setFailure] = useState<Failure>();
  const [hasSiteFailed, setHasSiteFailed] = useState(false);
  const [tries, countTry] = useReducer((count: number) => count + 1, 0);
  // With nothing to show yet, what the server has stored comes first.
  const wait = isKnown ? LIMITS.noticeWaitSeconds : 0;

  useKeepAsking(isWatched && `${wait} ${tries}`, async signal => {
    const askedAt = Date.now();
    const { data, error } = await callBackend<NoticeDetail>({
      ...BACKEND_CALLS.notice(noticeId, wait),
      signal,
    });
    if (!signal.aborted) {
      setFailure(error);
    }
    if (error) {
      return error.code !== 'not_found';
    }
    const { rereadFailed, ...notice } = data;
    setHasSiteFailed(rereadFailed);
    store.dispatch(cache.actions.noticesFetched([notice]));
    const ranOut = Date.now() - askedAt >= wait * SECOND;
    return ranOut || data.bodyPending || UNFETCHED_PICTURE.test(data.bodyHtml);
  });

  return {
    failure,
    hasCheckFailed: failure !== undefined || hasSiteFailed,
    retry() {
      setFailure(undefined);
      countTry();
    },
  };
}
