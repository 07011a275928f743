import {
  addDays,
  postedDate,
  seoulDate,
  type SeoulDate,
} from '@notice-board/contract';
import type { ListedPost } from '../types';
import { lastOccurrence } from './dates';
import type { Row } from './listRows';

// A post may be dated a little later than the one above it without being a year older.
const DAYS_OUT_OF_ORDER = 31;

/** A row takes what its own date lacks, the year or all of it, from the post above. */
function dateBelow(above: SeoulDate, { postedAt, hasYear }: Row): string {
  if (!postedAt) {
    return above;
  }
  if (hasYear) {
    return postedAt;
  }
  const latest = addDays(above, DAYS_OUT_OF_ORDER);
  const date = postedDate(postedAt);
  return date <= latest
    ? postedAt
    : postedAt.replace(
        date,
        lastOccurrence(date.slice(-'MM-DD'.length), latest) ?? date,
      );
}

/** Reads what only the order of the rows tells. A pinned post may stand among them twice. */
export function postsInOrder(
  rows: Row[],
  above: ListedPost[],
  now: number,
): ListedPost[] {
  const dates = new Map(
    above.flatMap(post =>
      post.pinned ? [] : [[post.sourcePostId, post.postedAt]],
    ),
  );
  let lastDate = [...dates.values()].at(-1) ?? seoulDate(now);
  const firstNumbered = rows.findIndex(row => row.numbered);
  const posts = new Map<string, ListedPost>();
  rows.forEach((row, index) => {
    const { sourcePostId, title, url } = row;
    const pinned = row.markedAsPinned || index < firstNumbered;
    if (!pinned && !dates.has(sourcePostId)) {
      lastDate = dateBelow(postedDate(lastDate), row);
      dates.set(sourcePostId, lastDate);
    }
    const earlier = posts.get(sourcePostId);
    const postedAt = dates.get(sourcePostId) ?? row.postedAt;
    if (postedAt) {
      posts.set(sourcePostId, {
        sourcePostId,
        title:
          earlier && earlier.title.length > title.length
            ? earlier.title
            : title,
        postedAt,
        pinned: pinned || Boolean(earlier?.pinned),
        url,
        ...(!row.hasYear && { lacksYear: true }),
        ...(row.locked && { locked: true }),
      });
    }
  });
  return [...posts.values()];
}
