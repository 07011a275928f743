import {
  addDays,
  LIMITS,
  type List,
  type MealList,
  type NewStudent,
  type Notice,
  type School,
  type SchoolClass,
  type SchoolQuery,
  type Subscription,
} from '@notice-board/contract';
import type { UnknownAction } from '@reduxjs/toolkit';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { Call, Failure, Outcome } from '../services/http';
import { cache, mealKey } from '../store/cache';
import { callBackend } from './callBackend';
import { restoreStudents } from './catchUp';
import { family } from '../store/family';
import { selectRecentIds } from '../store/selectors';
import { stateOf, type StoreAccess } from '../store/state';
import { deleteStudent, fetchStudents, saveStudent } from './studentCalls';

/** Makes a call, and puts its answer where the phone keeps it. */
async function callAndKeep<Data>(
  call: Call,
  access: StoreAccess,
  keep: (data: Data) => UnknownAction,
): Promise<Outcome<null>> {
  const { data, error } = await callBackend<Data>(call, access);
  if (error) {
    return { error };
  }
  access.dispatch(keep(data));
  return { data: null };
}

function pageCall(
  boardId: string,
  params?: { cursor?: string; q?: string },
): Call {
  return {
    url: `/boards/${boardId}/notices`,
    params: { limit: LIMITS.noticePageSize, ...params },
  };
}

export const backend = createApi({
  reducerPath: 'backend',
  baseQuery: callBackend as BaseQueryFn<Call, unknown, Failure>,
  tagTypes: ['Students'],
  refetchOnMountOrArgChange: true,
  endpoints: build => ({
    students: build.query<null, void>({
      providesTags: ['Students'],
      queryFn: async (_none, access) => {
        const outcome = await fetchStudents(access);
        return !outcome.error && (await restoreStudents(access))
          ? fetchStudents(access)
          : outcome;
      },
    }),
    saveStudent: build.mutation<null, NewStudent>({
      invalidatesTags: ['Students'],
      queryFn: saveStudent,
    }),
    deleteStudent: build.mutation<null, string>({
      invalidatesTags: ['Students'],
      queryFn: deleteStudent,
    }),
    switchPush: build.mutation<null, Pick<Subscription, 'id' | 'pushEnabled'>>({
      queryFn: ({ id, ...data }, access) =>
        callAndKeep(
          { url: `/subscriptions/${id}`, method: 'PATCH', data },
          access,
          family.actions.pushSwitched,
        ),
    }),
    pollBoards: build.mutation<unknown, void>({
      query: () => ({ url: '/boards/refresh', method: 'POST', data: {} }),
    }),

    schools: build.query<List<School>, SchoolQuery>({
      query: params => ({ url: '/schools', params }),
    }),
    classes: build.query<List<SchoolClass>, string>({
      query: schoolId => ({ url: `/schools/${schoolId}/classes` }),
    }),
    meals: build.query<null, { schoolId: string; sunday: string }>({
      queryFn: ({ schoolId, sunday }, access) =>
        callAndKeep<MealList>(
          {
            url: `/schools/${schoolId}/meals`,
            params: { from: sunday, to: addDays(sunday, 6) },
          },
          access,
          week =>
            cache.actions.mealsFetched({
              key: mealKey(schoolId, sunday),
              week,
            }),
        ),
    }),

    firstPage: build.query<null, Pick<Subscription, 'boardId' | 'revision'>>({
      queryFn: (board, access) =>
        callAndKeep<List<Notice>>(pageCall(board.boardId), access, page =>
          cache.actions.firstPageFetched({
            ...board,
            page,
            recentIds: selectRecentIds(stateOf(access), board.boardId),
          }),
        ),
    }),
    laterPage: build.query<null, { boardId: string; cursor: string }>({
      queryFn: ({ boardId, cursor }, access) =>
        callAndKeep<List<Notice>>(pageCall(boardId, { cursor }), access, page =>
          cache.actions.laterPageFetched({ boardId, cursor, page }),
        ),
    }),
    notice: build.query<null, string>({
      queryFn: (id, access) =>
        callAndKeep<Notice>(
          { url: `/notices/${encodeURIComponent(id)}` },
          access,
          notice => cache.actions.noticesFetched([notice]),
        ),
    }),
    noticeSearch: build.infiniteQuery<
      List<string>,
      { boardId: string; q: string },
      string
    >({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: page => page.nextCursor,
      },
      queryFn: async (
        { queryArg: { boardId, q }, pageParam: cursor },
        access,
      ) => {
        const { data, error } = await callBackend<List<Notice>>(
          pageCall(boardId, { q, cursor }),
          access,
        );
        if (error) {
          return { error };
        }
        access.dispatch(cache.actions.noticesFetched(data.items));
        return {
          data: { ...data, items: data.items.map(notice => notice.id) },
        };
      },
    }),
  }),
});

/** For a fetch that no screen watches. */
export const IN_BACKGROUND = { subscribe: false, forceRefetch: true };
