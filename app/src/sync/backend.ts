import type {
  List,
  MealList,
  NewStudent,
  School,
  SchoolClass,
  SchoolQuery,
} from '@notice-board/contract';
import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';
import { BACKEND_CALLS } from '../services/endpoints';
import type { Call, Failure } from '../services/http';
import { laterMiddleware } from '../store';
import { cache, mealKey } from '../store/cache';
import { slices } from '../store/state';
import { callBackend } from './callBackend';
import {
  fetchFirstPage,
  fetchLaterPage,
  type BoardRevision,
} from './fetchNotices';
import { saveStudent } from './saveStudent';

export const backend = createApi({
  reducerPath: 'backend',
  baseQuery: callBackend as BaseQueryFn<Call, unknown, Failure>,
  refetchOnMountOrArgChange: true,
  // In seconds. A call that waits in the server's line gives up its place this long after its screen closed.
  keepUnusedDataFor: 5,
  endpoints: build => ({
    // Aborting the mutation would end it while a request that may yet succeed is on its way.
    saveStudent: build.mutation<
      null,
      NewStudent & { leavesLine?: AbortSignal }
    >({
      queryFn: ({ leavesLine, ...form }, { endpoint, signal }) =>
        saveStudent(form, { endpoint, signal: leavesLine ?? signal }),
    }),
    schools: build.query<List<School>, SchoolQuery>({
      query: BACKEND_CALLS.schools,
    }),
    classes: build.query<List<SchoolClass>, string>({
      query: BACKEND_CALLS.classes,
    }),
    meals: build.query<null, { schoolId: string; sunday: string }>({
      async queryFn({ schoolId, sunday }, asker) {
        const { data: week, error } = await callBackend<MealList>(
          BACKEND_CALLS.meals(schoolId, sunday),
          asker,
        );
        if (error) {
          return { error };
        }
        const key = mealKey(schoolId, sunday);
        asker.dispatch(cache.actions.mealsFetched({ key, week }));
        return { data: null };
      },
    }),
    firstPage: build.query<null, BoardRevision>({ queryFn: fetchFirstPage }),
    laterPage: build.query<null, { boardId: string; cursor: string }>({
      queryFn: fetchLaterPage,
    }),
  }),
});

slices.inject(backend);
laterMiddleware.addMiddleware(backend.middleware);

/** For a fetch that no screen watches. */
export const IN_BACKGROUND = { subscribe: false, forceRefetch: true };
