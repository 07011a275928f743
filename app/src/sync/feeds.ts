import type { NoticeList, SearchCoverage } from '@notice-board/contract';
import { BACKEND_CALLS } from '../services/endpoints';
import { cache } from '../store/cache';
import { backend } from './backend';
import { callBackend } from './callBackend';

/** One board, else one student's boards, else the whole family's. */
export interface FeedQuery {
  boardId?: string;
  studentId?: string;
  q?: string;
  pinned?: true;
}

interface FeedPage extends Partial<SearchCoverage> {
  /** The notices themselves are in the cache, where corrections reach them. */
  items: { id: string; matchedLine?: string }[];
  nextCursor?: string;
}

export const { useFeedInfiniteQuery } = backend.injectEndpoints({
  endpoints: build => ({
    feed: build.infiniteQuery<FeedPage, FeedQuery, string | null>({
      infiniteQueryOptions: {
        initialPageParam: null,
        getNextPageParam: page => page.nextCursor,
      },
      // A page that outlived "Clear cache" would name notices that are gone.
      keepUnusedDataFor: 0,
      queryFn: async (
        { queryArg: { boardId, studentId, q, pinned }, pageParam },
        access,
      ) => {
        const cursor = pageParam ?? undefined;
        const { data, error } = await callBackend<NoticeList>(
          boardId
            ? BACKEND_CALLS.boardNotices(boardId, { cursor, q, pinned })
            : BACKEND_CALLS.timeline({ cursor, q, studentId }),
          access,
        );
        if (error) {
          return { error };
        }
        const rows = data.items.map(({ matchedLine, ...notice }) => ({
          notice,
          item: { id: notice.id, matchedLine },
        }));
        access.dispatch(
          cache.actions.noticesFetched(rows.map(row => row.notice)),
        );
        return { data: { ...data, items: rows.map(row => row.item) } };
      },
    }),
  }),
});
