import {
  addDays,
  postedDate,
  seoulDate,
  type SeoulDate,
} from '@notice-board/contract';
import type { BoardRow } from '../db/tables/notices';
import type { ListedPost } from '../sites/types';
import {
  inSequence,
  serialOf,
  type Listing,
  type StoredNotice,
} from './listing';
import type { Matching } from './matchPosts';

const OLD_POST_DAYS = 14;

/** A post dated before this is old news, however new its id. */
export function oldestNewsDate(lastPolledAt: number): SeoulDate {
  return addDays(seoulDate(lastPolledAt), -OLD_POST_DAYS);
}

/** The posts that all of a board's followers are alerted to. */
export function findNews(
  { lastPolledAt, polledUpTo }: Pick<BoardRow, 'lastPolledAt' | 'polledUpTo'>,
  { posts, firstPageSize }: Listing,
  { known, hasItsId }: Matching,
  oldestHeld?: StoredNotice,
): Set<ListedPost> {
  if (lastPolledAt === null) {
    return new Set();
  }
  const since = oldestNewsDate(lastPolledAt);
  const held = inSequence(posts).flatMap(post => {
    const notice = known.get(post);
    return notice ? { post, notice } : [];
  });
  const newestPolled = held.find(
    ({ notice }) => notice.position <= polledUpTo,
  )?.post;
  const lowestKnown = held.at(-1)?.post;
  // Without ids, a post amid the known ones may be one of ours under a corrected title.
  const idsTell = held.every(({ notice }) => hasItsId(notice));

  return new Set(
    posts.filter((post, index) => {
      if (known.has(post) || postedDate(post.postedAt) < since) {
        return false;
      }
      const isAbove = (other: ListedPost): boolean =>
        post.pinned
          ? serialOf(post) > serialOf(other)
          : index < posts.indexOf(other);
      const wasThereAllAlong =
        oldestHeld &&
        hasItsId(oldestHeld) &&
        serialOf(post) < serialOf(oldestHeld) &&
        !(lowestKnown && isAbove(lowestKnown));
      const isOnTop = !newestPolled || isAbove(newestPolled);
      return (
        !wasThereAllAlong && (isOnTop || (idsTell && index < firstPageSize))
      );
    }),
  );
}
