import type { NoticeRow } from '../db/tables/notices';
import type { ListedPost } from '../sites/types';

/** What some adjoining pages of a board list. */
export interface Listing {
  /** A poll looks for news, a sweep checks all that we hold, and history reads further down. */
  purpose: 'poll' | 'sweep' | 'history';
  /** Distinct, in the site's order. The pinned ones are always among them. */
  posts: ListedPost[];
  /** How many of the posts stand on page 1. */
  firstPageSize: number;
  fromTop: boolean;
  toEnd: boolean;
  /** The next page failed. */
  brokenOff: boolean;
  /** The board's revision when the reading began. */
  revision: number;
}

export const STORED_COLUMNS = [
  'id',
  'sourcePostId',
  'currentPostId',
  'sourceUrl',
  'title',
  'postedAt',
  'position',
  'pinned',
  'withdrawn',
  'unlisted',
  'revision',
] as const;

/** As much of a notice as a list can be compared with. */
export type StoredNotice = Pick<NoticeRow, (typeof STORED_COLUMNS)[number]>;

/** A post's serial number, in a form that compares as text. */
export function serialOf({
  sourcePostId,
}: Pick<ListedPost, 'sourcePostId'>): string {
  return sourcePostId.padStart(20, '0');
}

/** A pinned post stands out of its place. */
export function inSequence(posts: ListedPost[]): ListedPost[] {
  return posts.filter(post => !post.pinned);
}
