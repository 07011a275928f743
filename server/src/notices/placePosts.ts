import { maxBy, memoize, minBy, orderBy, partition } from 'es-toolkit';
import type { BoardRow } from '../db/tables/notices';
import type { ListedPost } from '../sites/types';
import {
  inSequence,
  serialOf,
  type Listing,
  type StoredNotice,
} from './listing';
import type { Matching } from './matchPosts';

// Room for the posts on pages that have not been read.
const UNREAD_PAGES = 100_000;

/** A post or a notice, in a board's order. The higher position is nearer the top. */
interface Place {
  serial: string;
  position: number;
  /** Its position has yet to be set. */
  isNew: boolean;
}

/** The most rows that already stand in the site's order: a longest falling subsequence. */
function alreadyInOrder(rows: Place[]): Set<Place> {
  const lastOfLength: Place[] = [];
  const above = new Map<Place, Place | undefined>();
  for (const row of rows.filter(({ isNew }) => !isNew)) {
    const index = lastOfLength.findLastIndex(
      last => last.position > row.position,
    );
    above.set(row, lastOfLength[index]);
    lastOfLength[index + 1] = row;
  }
  const kept = new Set<Place>();
  for (let row = lastOfLength.at(-1); row; row = above.get(row)) {
    kept.add(row);
  }
  return kept;
}

function highestOlder(
  places: Place[],
  { serial }: Place,
  below = Infinity,
): number | undefined {
  return maxBy(
    places.filter(place => place.serial < serial && place.position < below),
    place => place.position,
  )?.position;
}

/**
 * Gives the listed rows falling positions, and moves as few as it can. Dates play no part, and serial
 * numbers only keep the last rows above the `unlisted` ones that are probably further down.
 */
function placeInSequence(rows: Place[], unlisted: Place[], top: number): void {
  const kept = alreadyInOrder(rows);
  let above = top + rows.length + 1 + (kept.size > 0 ? 0 : UNREAD_PAGES);
  let run: Place[] = [];
  const placeRun = (below = -Infinity): void => {
    const step = Math.min(1, (above - below) / (run.length + 1));
    run.forEach((row, index) => (row.position = above - step * (index + 1)));
  };
  for (const row of rows) {
    if (kept.has(row)) {
      placeRun(row.position);
      [above, run] = [row.position, []];
    } else {
      run.push(row);
    }
  }
  const last = run.at(-1);
  placeRun(last && highestOlder(unlisted, last, above));
}

/** For posts seen only out of their place. One that is older than all the `placed` waits far below them. */
function placeBySerial(
  loose: Place[],
  placed: Place[],
  top: number,
  isWhole: boolean,
): void {
  const others = [...placed];
  for (const row of orderBy(loose, ['serial'], ['desc'])) {
    const below = highestOlder(others, row);
    const above = minBy(
      others.filter(place => place.position > (below ?? -Infinity)),
      place => place.position,
    )?.position;
    if (below !== undefined) {
      row.position =
        above === undefined ? Math.max(top, below) + 1 : (below + above) / 2;
      others.push(row);
    } else if (row.isNew || row.position >= (above ?? Infinity)) {
      row.position =
        (above ?? top + UNREAD_PAGES) - (isWhole ? 1 : UNREAD_PAGES);
      others.push(row);
    }
  }
}

/** Gives the position of each listed post and stored notice, so that they stand in the site's own order. */
export function placePosts(
  {
    polledUpTo,
    completeDownTo,
  }: Pick<BoardRow, 'polledUpTo' | 'completeDownTo'>,
  stored: StoredNotice[],
  { posts, toEnd }: Listing,
  { known, hasItsId }: Matching,
): (row: ListedPost | StoredNotice) => number {
  const placeOfRow = memoize((row: ListedPost | StoredNotice): Place => ({
    serial: serialOf(row),
    position: 'position' in row ? row.position : 0,
    isNew: !('position' in row),
  }));
  known.forEach((notice, post) =>
    placeOfRow.cache.set(
      post,
      Object.assign(placeOfRow(notice), { serial: serialOf(post) }),
    ),
  );
  const listed = new Set(known.values());
  const top = stored.reduce(
    (most, { position }) => Math.max(most, position),
    polledUpTo,
  );
  const sequence = inSequence(posts).map(placeOfRow);
  const unlisted = stored
    .filter(notice => hasItsId(notice) && !listed.has(notice))
    .map(placeOfRow);
  const pinned = posts.filter(post => post.pinned).map(placeOfRow);
  placeInSequence(sequence, unlisted, top);
  const isOvertaken = ({ serial, position }: Place): boolean =>
    sequence.some(
      row => row.isNew && row.serial < serial && row.position >= position,
    );
  const [loose, fixed] = partition(
    [...pinned, ...unlisted],
    place =>
      place.isNew ||
      place.position < (completeDownTo ?? -Infinity) ||
      (pinned.includes(place) && isOvertaken(place)),
  );
  placeBySerial(loose, [...sequence, ...fixed], top, toEnd);
  return row => placeOfRow(row).position;
}
