import type { List, MealList, Notice, Student } from '@notice-board/contract';
import { createSlice, current, type PayloadAction } from '@reduxjs/toolkit';
import { isEqual, pickBy, union } from 'es-toolkit';
import { z } from 'zod';

const MOST_MEAL_WEEKS = 60;

const pageSchema = z.object({
  ids: z.array(z.string()),
  nextCursor: z.string().optional(),
});
export const firstPageSchema = pageSchema.extend({ revision: z.number() });

export interface CachedBoard extends z.infer<typeof pageSchema> {
  /** The part that is stored on the phone. */
  firstPage: z.infer<typeof firstPageSchema>;
}

export interface Cache {
  notices: Record<string, Notice>;
  boards: Record<string, CachedBoard>;
  meals: Record<string, MealList>;
}

export const mealKey = (schoolId: string, sunday: string): string =>
  `${schoolId}/${sunday}`;

const initialState: Cache = { notices: {}, boards: {}, meals: {} };

/** An unchanged notice keeps its identity, so that it is neither drawn nor stored again. */
function keep(state: Cache, notices: Notice[]): string[] {
  for (const notice of notices.filter(
    fetched => !isEqual(state.notices[fetched.id], fetched),
  )) {
    state.notices[notice.id] = notice;
  }
  return notices.map(notice => notice.id);
}

/** A new post with an earlier date lands among the pages that are already here. */
function skipsAny(ids: string[], recentIds: string[]): boolean {
  const listed = new Set(ids);
  const found = recentIds.map(id => listed.has(id));
  return found.slice(0, found.lastIndexOf(true) + 1).includes(false);
}

export const cache = createSlice({
  name: 'cache',
  initialState,
  reducers: {
    noticesFetched(state, { payload }: PayloadAction<Notice[]>) {
      keep(state, payload);
    },
    /** Pages that were scrolled to stay, as long as the new first page joins up with them. */
    firstPageFetched(
      state,
      {
        payload: { boardId, revision, page, recentIds },
      }: PayloadAction<{
        boardId: string;
        revision: number;
        page: List<Notice>;
        recentIds: string[];
      }>,
    ) {
      const firstPage = {
        ids: keep(state, page.items),
        nextCursor: page.nextCursor,
        revision,
      };
      const before = state.boards[boardId];
      const join = before?.ids.indexOf(firstPage.ids.at(-1) ?? '') ?? -1;
      const ids = union(firstPage.ids, before?.ids.slice(join) ?? []);
      state.boards[boardId] =
        before && join >= 0 && page.nextCursor && !skipsAny(ids, recentIds)
          ? { firstPage, ids, nextCursor: before.nextCursor }
          : { firstPage, ...firstPage };
    },
    laterPageFetched(
      state,
      {
        payload: { boardId, cursor, page },
      }: PayloadAction<{ boardId: string; cursor: string; page: List<Notice> }>,
    ) {
      const board = state.boards[boardId];
      if (board?.nextCursor === cursor) {
        board.ids = union(board.ids, keep(state, page.items));
        board.nextCursor = page.nextCursor;
      }
    },
    mealsFetched(
      state,
      {
        payload: { key, week },
      }: PayloadAction<{ key: string; week: MealList }>,
    ) {
      delete state.meals[key];
      state.meals = Object.fromEntries(
        [...Object.entries(state.meals), [key, week]].slice(-MOST_MEAL_WEEKS),
      );
    },
    narrowedTo(draft, { payload: students }: PayloadAction<Student[]>) {
      const state = current(draft);
      const boardIds = new Set(
        students.flatMap(student =>
          student.subscriptions.map(({ boardId }) => boardId),
        ),
      );
      return {
        notices: pickBy(state.notices, notice => boardIds.has(notice.boardId)),
        boards: pickBy(state.boards, (_board, boardId) =>
          boardIds.has(boardId),
        ),
        meals: pickBy(state.meals, (_week, key) =>
          students.some(student =>
            key.startsWith(mealKey(student.schoolId, '')),
          ),
        ),
      } as Cache;
    },
    cleared: () => initialState,
  },
});
