import type { List, SchoolBoard } from '@notice-board/contract';
import { ENDPOINTS } from '../services/endpoints';
import { backend } from './backend';

export const { useSchoolBoardsQuery } = backend.injectEndpoints({
  endpoints: build => ({
    schoolBoards: build.query<List<SchoolBoard>, string>({
      query: ENDPOINTS.schoolBoards,
    }),
  }),
});
