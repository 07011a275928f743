import type {
  BoardKind,
  BoardSummary,
  SeoulDate,
  UnavailableReason,
} from '@notice-board/contract';
import type { ContentColumns } from './attachments';

/** How much of a board's list we hold. */
export interface BoardProgress {
  /** The top position at the last poll that stored all of the news. */
  polledUpTo: number;
  /** The position down to which no post is missing. Null when the site has no older ones. */
  completeDownTo: number | null;
  /** The date from which on no post is missing. Empty when we hold them all, and null when not known. */
  listedSince: SeoulDate | null;
}

export interface BoardRow extends BoardProgress {
  /** Stays the same wherever the school moves the board. */
  id: string;
  /** What the board is to a parent, such as a school's home letters. */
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
  /** The failure in words, for the operator. */
  cause: string | null;
  failingSince: number | null;
  /** The due polls that have failed in a row. */
  failures: number;
  /** The site asked us to wait until then. */
  retryAt: number;
  revision: number;
  fingerprint: string | null;
  /** Its polls fall at this offset into each interval, which spreads the boards evenly. */
  pollOffsetMs: number;
  /** Null while nobody follows it. */
  nextPollAt: number | null;
  /** Until then its due poll is left to the process that claimed it. */
  leasedUntil: number;
  /** Null until the first successful read since it gained its first follower. */
  lastPolledAt: number | null;
  /** When all the pages that we hold are next compared with the site's. */
  sweepAt: number | null;
  unfollowedAt: number | null;
  /** When a pull to refresh last had it polled early. */
  hurriedAt: number;
}

export interface NoticeRow extends ContentColumns {
  id: string;
  boardId: string;
  sourcePostId: string;
  /** Its `sourcePostId` while that is valid, and null once the site has renumbered its posts. */
  currentPostId: string | null;
  sourceUrl: string;
  /** Its place in the site's own order. The higher one is nearer the top. */
  position: number;
  /** The date, then the serial number. It orders the notices of different boards. */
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
  /** The list lacks it at its place. */
  unlisted: number;
  withdrawn: number;
  /** When both the list and its own page first lacked it. Once it is withdrawn, when that was. */
  missingSince: number | null;
  storedAt: number;
  /** Its age, which sets how often it is read again, counts from here. */
  freshAt: number;
  /** When its own page is next read. */
  checkAt: number | null;
  leasedUntil: number;
  /** When its page was last read, or is booked to be, because a parent opened it. */
  openedAt: number;
  /** Since when its own page has given no content. */
  failingSince: number | null;
  /** The page said that the post is deleted or private. */
  pageGone: number;
}

export interface NoticeTables {
  boards: BoardRow;
  notices: NoticeRow;
}
