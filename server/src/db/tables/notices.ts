import type {
  BoardKind,
  BoardSummary,
  UnavailableReason,
} from '@notice-board/contract';
import type { ContentColumns } from './attachments';

export interface BoardRow {
  /** Stays the same wherever the school moves the board. */
  id: string;
  /** What the board is to a parent, such as a school's home letters. It never changes. */
  boardKey: string;
  schoolId: string;
  kind: BoardKind;
  classId: string | null;
  /** These three are null until the board is found on the site. */
  platform: string | null;
  locator: string | null;
  publicUrl: string | null;
  host: string;
  lookedUpAt: number;
  status: BoardSummary['status'];
  reason: UnavailableReason | null;
  failures: number;
  revision: number;
  fingerprint: string | null;
  /** Its polls fall at this offset into each interval, which spreads the boards evenly. */
  pollOffsetMs: number;
  /** Null while nobody follows it. During a poll, the end of the lease. */
  nextPollAt: number | null;
  /** Null until the first successful read since it gained its first follower. */
  lastPolledAt: number | null;
  unfollowedAt: number | null;
  /** When a pull to refresh last had it polled early. */
  hurriedAt: number;
  /** The sort key down to which no post is missing. Empty when the site has no older ones. */
  completeDownTo: string;
}

export interface NoticeRow extends ContentColumns {
  id: string;
  boardId: string;
  sourcePostId: string;
  /** Its `sourcePostId` while that is valid, and null once the site has renumbered its posts. */
  currentPostId: string | null;
  /** The date, then the site's own sequence. */
  sortKey: string;
  postedAt: string;
  title: string;
  pinned: number;
  edited: number;
  version: number;
  /** JSON: what it said before each correction, newest first. */
  earlier: string;
  /** The board's revision at its last change. */
  revision: number;
  withdrawn: number;
  storedAt: number;
  /** When its own page is next read. */
  checkAt: number | null;
  sourceUrl: string;
}

export interface NoticeTables {
  boards: BoardRow;
  notices: NoticeRow;
}
