import { mealListSchema, noticeSchema } from '@notice-board/contract';
import { mapValues, noop, omitBy } from 'es-toolkit';
import type { z } from 'zod';
import { cacheStorage, durableStorage } from '../services/storage';
import { StorageMirror, type Entry } from '../services/storageMirror';
import { firstPageSchema } from './cache';
import { familySchema } from './family';
import { readMarksSchema } from './readMarks';
import { settingsSchema } from './settings';
import type { State } from './state';

const KEPT_SCHEMAS = {
  family: familySchema,
  readMarks: readMarksSchema,
  settings: settingsSchema,
};
// Beside its first page, a board keeps this many of the recent notices that were fetched.
const RECENT_NOTICES_KEPT = 60;

const kept = new StorageMirror(durableStorage);
const cached = new StorageMirror(cacheStorage);

function cacheEntries({ cache, family }: State): Entry[] {
  const noticeIds = family.students
    .flatMap(student => student.subscriptions)
    .flatMap(({ boardId, recentNoticeIds }) => [
      ...(cache.boards[boardId]?.firstPage.ids ?? []),
      ...recentNoticeIds.slice(0, RECENT_NOTICES_KEPT),
    ]);
  return [
    ...noticeIds
      .filter(id => cache.notices[id])
      .map((id): Entry => [`v1/notice/${id}`, cache.notices[id]]),
    ...Object.entries(cache.boards).map(([id, board]): Entry => [
      `v1/board/${id}`,
      board.firstPage,
    ]),
    ...Object.entries(cache.meals).map(([key, week]): Entry => [
      `v1/meals/${key}`,
      week,
    ]),
  ];
}

async function readCache(): Promise<State['cache']> {
  const take = await cached.read(await cacheStorage.getAllKeys());
  const notices = take('v1/notice/', noticeSchema);
  const wholePages = Object.entries(take('v1/board/', firstPageSchema)).filter(
    ([, page]) => page.ids.every(id => notices[id]),
  );
  return {
    notices,
    boards: Object.fromEntries(
      wholePages.map(([id, firstPage]) => [id, { firstPage, ...firstPage }]),
    ),
    meals: take('v1/meals/', mealListSchema),
  };
}

/** Otherwise one unreadable value would spoil every later start, and outlast "Clear cache". */
async function discardCache(): Promise<undefined> {
  await cacheStorage.clear().catch(noop);
}

/** Rejects only when the kept storage cannot be read, since writing over it then would lose it. */
export async function readStoredState(): Promise<Partial<State>> {
  const take = await kept.read(
    Object.keys(KEPT_SCHEMAS).map(name => `v1/${name}`),
  );
  const slices = mapValues(
    KEPT_SCHEMAS,
    (schema: z.ZodType, name) => take(`v1/${name}`, schema)[''],
  );
  return omitBy(
    { ...slices, cache: await readCache().catch(discardCache) },
    slice => slice === undefined,
  ) as Partial<State>;
}

export function storeKeptState(getState: () => State): Promise<void> {
  return kept.write(() =>
    Object.keys(KEPT_SCHEMAS).map(name => [
      `v1/${name}`,
      getState()[name as keyof State],
    ]),
  );
}

export function storeCache(getState: () => State): Promise<void> {
  return cached.write(() => cacheEntries(getState()));
}
