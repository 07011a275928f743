import type { List, SchoolBoard } from '@notice-board/contract';
import { BACKEND_CALLS } from '../services/endpoints';
import { backend } from './backend';

export const { useSchoolBoardsQuery } = backend.injectEndpoints({
  endpoints: build => ({
    schoolBoards: build.query<List<SchoolBoard>, string>({
      query: BACKEND_CALLS.schoolBoards,
    }),
  }),
});
