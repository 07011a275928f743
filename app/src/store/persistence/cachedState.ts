import type { Notice } from '@notice-board/contract';
import { mapValues, noop, pickBy } from 'es-toolkit';
import { cacheStorage } from '../../storage/databases';
import { entriesUnder, StorageMirror, type Entry } from '../../storage/mirror';
import {
  firstPageSchema,
  mealWeekSchema,
  revisionSchema,
  storedNoticeSchema,
} from '../../storage/noticeFormat';
import type { Cache } from '../cache';
import { selectSubscriptions } from '../selectors';
import type { State } from '../state';
import { fitted } from './fitted';

// Beside its first page, a board keeps this many of the recent notices that were fetched.
const RECENT_NOTICES_KEPT = 60;

export const cacheMirror = new StorageMirror(cacheStorage, {
  keepsUnreadable: false,
  fit: ([name, value]) =>
    name.startsWith('notice/') ? fitted(value as Notice) : value,
});

export function cacheEntries(state: State): Entry[] {
  const { notices, boards, revisions, meals } = state.cache;
  const stored = selectSubscriptions(state)
    .flatMap(({ boardId, recentNoticeIds }) => [
      ...(boards[boardId]?.firstPage.ids ?? []),
      ...recentNoticeIds
        .filter(id => notices[id])
        .slice(0, RECENT_NOTICES_KEPT),
    ])
    .flatMap(id => notices[id] ?? []);
  return [
    ...stored.map((notice): Entry => [`notice/${notice.id}`, notice]),
    ...entriesUnder(
      'board/',
      mapValues(boards, board => board.firstPage),
    ),
    ...entriesUnder('meals/', meals),
    // Last, so that a write cut short never vouches for notices that it did not reach.
    ...entriesUnder('revision/', revisions),
  ];
}

async function readCache(): Promise<Cache> {
  const { take } = await cacheMirror.read();
  const notices = take('notice/', storedNoticeSchema);
  const wholePages = pickBy(take('board/', firstPageSchema), page =>
    page.ids.every(id => notices[id]),
  );
  return {
    notices,
    boards: mapValues(wholePages, firstPage => ({ firstPage, ...firstPage })),
    revisions: take('revision/', revisionSchema),
    meals: take('meals/', mealWeekSchema),
  } as unknown as Cache;
}

/** A database that cannot be read is emptied, or it would spoil every later start and outlast "Clear cache". */
export function readCachedState(): Promise<Cache | undefined> {
  return readCache().catch(async () => {
    await cacheStorage.clear().catch(noop);
    return undefined;
  });
}
