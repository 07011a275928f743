import type { SearchCoverage, Student } from '@notice-board/contract';
import type { Failure } from '../../services/http';

/** Whose notices a list shows: one board's, one student's or the whole family's. */
export interface FeedScope {
  studentId?: Student['id'];
  boardId?: string;
}

export interface NoticePages {
  /** Undefined until the first page is here. */
  ids: string[] | undefined;
  /** More rows may come, from the server or from the letters that the phone stores. */
  isAwaited?: boolean;
  hasMore: boolean;
  isLoadingMore: boolean;
  failure: Failure | undefined;
  /** Fetches the next page, or tries again what failed. */
  loadMore: () => void;
  /** With a search. */
  matchedLineOf?: (noticeId: string) => string | undefined;
  /** How far back a search has got, or that it only saw what the phone holds. */
  coverage?: SearchCoverage | 'stored';
}
