import { addDays, postedDate, type SeoulDate } from '@notice-board/contract';
import { minBy } from 'es-toolkit';
import type { BoardProgress } from '../db/tables/notices';
import type { ListedPost } from '../sites/types';
import { inSequence, type Listing, type StoredNotice } from './listing';

// One or two misdated rows at the foot of a page must not pass for how far back it reaches.
const ROWS_THAT_DATE_A_PAGE = 3;

/** The date from which on the rows down to these are all of the board's. */
export function wholeSince(posts: ListedPost[]): SeoulDate | undefined {
  const latest = inSequence(posts)
    .slice(-ROWS_THAT_DATE_A_PAGE)
    .map(post => postedDate(post.postedAt))
    .sort()
    .at(-1);
  return latest && addDays(latest, 1);
}

/** The position at which our part of a board ends. */
export function bottomOf(
  { completeDownTo }: BoardProgress,
  stored: StoredNotice[],
): number {
  return (
    completeDownTo ??
    minBy(stored, notice => notice.position)?.position ??
    Infinity
  );
}

/** How far down the board is whole after a list. With `leavesGap`, unread pages lie between it and the stored notices. */
export function progressAfter(
  board: BoardProgress,
  stored: StoredNotice[],
  { purpose, posts, toEnd }: Listing,
  readDownTo: number,
  leavesGap: boolean,
): Omit<BoardProgress, 'polledUpTo'> {
  const { completeDownTo, listedSince } = board;
  const since = wholeSince(posts);
  // A board that is empty all of a sudden is not believed until its notices are withdrawn.
  if (
    toEnd &&
    (since || stored.every(notice => notice.withdrawn || notice.pinned))
  ) {
    return {
      completeDownTo: null,
      listedSince: listedSince === null && purpose === 'history' ? null : '',
    };
  }
  if (!since) {
    return { completeDownTo, listedSince };
  }
  const bottom = bottomOf(board, stored);
  if (leavesGap || (completeDownTo === null && readDownTo < bottom)) {
    return { completeDownTo: readDownTo, listedSince: since };
  }
  const proven = listedSince ?? (purpose === 'sweep' ? since : null);
  return {
    completeDownTo: readDownTo < bottom ? readDownTo : completeDownTo,
    listedSince: proven && since < proven ? since : proven,
  };
}
