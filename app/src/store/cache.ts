import type { List, MealList, Notice, Student } from '@notice-board/contract';
import {
  createSlice,
  current,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import { isEqual, pickBy, union } from 'es-toolkit';
import { homeAnswered } from './homeAnswered';

const MOST_MEAL_WEEKS = 60;

interface Rows {
  ids: string[];
  nextCursor?: string;
}

export interface CachedBoard extends Rows {
  /** The part that is stored on the phone. */
  firstPage: Rows;
}

export interface Cache {
  notices: Record<string, Notice>;
  boards: Record<string, CachedBoard>;
  /** By board: none of its notices here is older than this revision. */
  revisions: Record<string, number>;
  meals: Record<string, MealList>;
}

export const mealKey = (schoolId: string, sunday: string): string =>
  `${schoolId}/${sunday}`;

const initialState: Cache = {
  notices: {},
  boards: {},
  revisions: {},
  meals: {},
};

/** An unchanged notice keeps its identity, so that it is neither drawn nor stored again. */
function keep(state: Cache, notices: Notice[]): string[] {
  const held = original(state)?.notices;
  for (const notice of notices.filter(
    fetched => !isEqual(held?.[fetched.id], fetched),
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
        payload: { boardId, page, recentIds },
      }: PayloadAction<{
        boardId: string;
        page: List<Notice>;
        recentIds: string[];
      }>,
    ) {
      const firstPage = {
        ids: keep(state, page.items),
        nextCursor: page.nextCursor,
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
    /** The server no longer knows where the loaded pages end. */
    rowsDropped(state, { payload: boardId }: PayloadAction<string>) {
      delete state.boards[boardId];
    },
    mendedTo(
      state,
      { payload }: PayloadAction<{ boardId: string; revision: number }>,
    ) {
      state.revisions[payload.boardId] = payload.revision;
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
      const isFollowed = (_value: unknown, id: string): boolean =>
        boardIds.has(id);
      const narrowed = {
        notices: pickBy(state.notices, notice => boardIds.has(notice.boardId)),
        boards: pickBy(state.boards, isFollowed),
        revisions: pickBy(state.revisions, isFollowed),
        meals: pickBy(state.meals, (_week, key) =>
          students.some(student =>
            key.startsWith(mealKey(student.schoolId, '')),
          ),
        ),
      } as Cache;
      return isEqual(narrowed, state) ? state : narrowed;
    },
    cleared: ({ revisions }) => ({ ...initialState, revisions }),
  },
  extraReducers: builder =>
    builder.addCase(homeAnswered, (state, { payload }) => {
      for (const board of payload.items.flatMap(item => item.subscriptions)) {
        state.revisions[board.boardId] ??= board.revision;
      }
    }),
});
