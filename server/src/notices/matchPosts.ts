import { postedDate } from '@notice-board/contract';
import { groupBy, sortBy } from 'es-toolkit';
import type { ListedPost } from '../sites/types';
import {
  inSequence,
  serialOf,
  type Listing,
  type StoredNotice,
} from './listing';
import { fullTitle } from './titles';

export interface Matching {
  known: Map<ListedPost, StoredNotice>;
  /** The site lists our notices again, and none under its old id. */
  renumbered: boolean;
  /** The notice's id still means something on the site. */
  hasItsId(notice: StoredNotice): boolean;
}

const dateOf = ({ postedAt }: { postedAt: string }): string =>
  postedDate(postedAt);

const sharesTitle = (post: ListedPost, { title }: StoredNotice): boolean =>
  title === fullTitle(post.title, title);

function isRenumbered(
  { posts, fromTop }: Listing,
  stored: StoredNotice[],
): boolean {
  const byDate = groupBy(
    stored.filter(notice => notice.currentPostId !== null),
    dateOf,
  );
  const keptIds = inSequence(posts).flatMap(post =>
    (byDate[dateOf(post)] ?? [])
      .filter(notice => sharesTitle(post, notice))
      .map(notice => notice.currentPostId === post.sourcePostId),
  );
  return fromTop && keptIds.length > 0 && !keptIds.includes(true);
}

/**
 * A post is known by its id. Once the site has moved the board or given out new ids, it is known by
 * its date with its title or former id. `oldestHeld` is where our part of a longer history ends.
 */
export function matchPosts(
  listing: Listing,
  stored: StoredNotice[],
  oldestHeld?: StoredNotice,
): Matching {
  const renumbered = isRenumbered(listing, stored);
  const hasItsId = (notice: StoredNotice): boolean =>
    !renumbered && notice.currentPostId !== null;
  const orphans = new Set(stored.filter(notice => !hasItsId(notice)));
  const known = new Map<ListedPost, StoredNotice>();
  const pair = (post: ListedPost, notice?: StoredNotice): void => {
    if (notice) {
      known.set(post, notice);
      orphans.delete(notice);
    }
  };

  const byId = groupBy(renumbered ? [] : stored, notice => notice.sourcePostId);
  for (const post of listing.posts) {
    const bearers = byId[post.sourcePostId] ?? [];
    pair(
      post,
      bearers.find(hasItsId) ??
        bearers.find(notice => dateOf(notice) === dateOf(post)),
    );
  }

  // Namesakes pair up oldest first, except on a day of which one side has only the newest.
  const partDays = [
    oldestHeld,
    !listing.toEnd && inSequence(listing.posts).at(-1),
  ].map(edge => edge && dateOf(edge));
  const orphansByDate = groupBy(sortBy([...orphans], ['position']), dateOf);
  const unknown = sortBy(
    listing.posts.filter(post => !known.has(post)),
    [serialOf],
  );
  for (const [date, posts] of Object.entries(groupBy(unknown, dateOf))) {
    const notices = orphansByDate[date] ?? [];
    if (partDays.includes(date)) {
      posts.reverse();
      notices.reverse();
    }
    for (const post of posts) {
      pair(
        post,
        notices.find(
          notice => orphans.has(notice) && sharesTitle(post, notice),
        ),
      );
    }
  }
  return { known, renumbered, hasItsId };
}
