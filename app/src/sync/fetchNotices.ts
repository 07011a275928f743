import {
  LIMITS,
  type List,
  type Notice,
  type Subscription,
} from '@notice-board/contract';
import { BACKEND_CALLS } from '../services/endpoints';
import type { Outcome } from '../services/http';
import { store } from '../store';
import { cache } from '../store/cache';
import { selectNotice, selectRecentIds } from '../store/selectors';
import { selectIsUnread } from '../store/unread';
import { callBackend, type Asker } from './callBackend';

export type BoardRevision = Pick<Subscription, 'boardId' | 'revision'>;

/** Replaces the notices that the phone holds, wherever they are shown, with their corrections and withdrawals. */
async function mendHeldNotices({
  boardId,
  revision,
}: BoardRevision): Promise<void> {
  const changedSince = store.getState().cache.revisions[boardId] ?? revision;
  let cursor: string | undefined = changedSince < revision ? '' : undefined;
  while (cursor !== undefined) {
    const { data }: Outcome<List<Notice>> = await callBackend(
      BACKEND_CALLS.boardNotices(boardId, {
        changedSince,
        cursor,
        limit: LIMITS.noticePageMaxSize,
      }),
    );
    if (!data) {
      return;
    }
    const held = data.items.filter(({ id }) =>
      selectNotice(store.getState(), id),
    );
    store.dispatch(cache.actions.noticesFetched(held));
    cursor = data.nextCursor;
  }
  store.dispatch(cache.actions.mendedTo({ boardId, revision }));
}

/** Unread notices just past the first page are fetched too, so that they can be read offline. */
async function fetchMoreUnread(boardId: string, asker: Asker): Promise<void> {
  const state = store.getState();
  const cursor = state.cache.boards[boardId]?.firstPage.nextCursor;
  const isAnyMissing = selectRecentIds(state, boardId)
    .slice(0, 2 * LIMITS.noticePageSize)
    .some(id => selectIsUnread(state, id) && !selectNotice(state, id));
  if (cursor && isAnyMissing) {
    await fetchLaterPage({ boardId, cursor }, asker);
  }
}

export async function fetchFirstPage(
  board: BoardRevision,
  asker: Asker,
): Promise<Outcome<null>> {
  const { boardId } = board;
  const { data: page, error } = await callBackend<List<Notice>>(
    BACKEND_CALLS.boardNotices(boardId),
    asker,
  );
  if (error) {
    return { error };
  }
  const recentIds = selectRecentIds(store.getState(), boardId);
  store.dispatch(cache.actions.firstPageFetched({ boardId, page, recentIds }));
  await mendHeldNotices(board);
  await fetchMoreUnread(boardId, asker);
  return { data: null };
}

export async function fetchLaterPage(
  { boardId, cursor }: { boardId: string; cursor: string },
  asker: Asker,
): Promise<Outcome<null>> {
  const { data: page, error } = await callBackend<List<Notice>>(
    BACKEND_CALLS.boardNotices(boardId, { cursor }),
    asker,
  );
  if (error && error.code !== 'invalid_request') {
    return { error };
  }
  store.dispatch(
    page
      ? cache.actions.laterPageFetched({ boardId, cursor, page })
      : cache.actions.rowsDropped(boardId),
  );
  return { data: null };
}

export async function fetchNotice(id: string): Promise<Outcome<null>> {
  const { data, error } = await callBackend<Notice>(BACKEND_CALLS.notice(id));
  if (error) {
    return { error };
  }
  store.dispatch(cache.actions.noticesFetched([data]));
  return { data: null };
}
