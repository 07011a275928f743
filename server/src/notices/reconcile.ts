import { postedDate, seoulDate } from '@notice-board/contract';
import { dropWhile, minBy, sortBy } from 'es-toolkit';
import type { BoardProgress, BoardRow, NoticeRow } from '../db/tables/notices';
import type { ListedPost } from '../sites/types';
import { shortHash } from '../util/shortHash';
import {
  inSequence,
  serialOf,
  type Listing,
  type StoredNotice,
} from './listing';
import { matchPosts } from './matchPosts';
import { findNews } from './news';
import { placePosts } from './placePosts';
import { progressAfter } from './progress';
import { fullTitle } from './titles';

type Board = BoardProgress & Pick<BoardRow, 'boardKey' | 'lastPolledAt'>;

export interface AddedPost extends ListedPost {
  id: string;
  position: number;
  sortKey: string;
  isNews: boolean;
}

export interface Reconciliation {
  /** Oldest first. */
  added: AddedPost[];
  /** By notice id. */
  changes: Map<string, Partial<NoticeRow>>;
  /** Every stored post id is void, and `changes` gives the new ones that are known. */
  renumbered: boolean;
  listed: Set<StoredNotice>;
  /** The list lacks these at their place. Only a notice's own page can confirm that it is gone. */
  lacking: Set<StoredNotice>;
  /** The listed ones that the list marks as private. */
  locked: Set<StoredNotice>;
  /** The list ends in a notice that an earlier poll saw, so no news lies further down. */
  isCaughtUp: boolean;
  /** By its serial number the last row is newer than all that earlier polls saw, so news may lie further down. */
  endsInNewPost: boolean;
  /** Notices came back or got new ids, as those on later pages may have. */
  callsForSweep: boolean;
  /** The positions between which the board was read. */
  readFrom: number;
  readDownTo: number;
  progress: BoardProgress;
}

/** A mistyped year must not keep a notice on top of the timeline. */
export function sortKeyOf(post: ListedPost, now: number): string {
  const [date] = [postedDate(post.postedAt), seoulDate(now)].sort();
  return date + serialOf(post);
}

/** Made of nothing that a correction or our database decides, so a post gets the same id again after a restore. */
function idOf(boardKey: string, post: ListedPost, taken: Set<string>): string {
  const id = shortHash(boardKey, post.sourcePostId, postedDate(post.postedAt));
  return taken.has(id) ? shortHash(id, post.title, post.url) : id;
}

/** A list with no years reads later as time passes or rows go, which must not make an old notice look new. */
function isRedated(notice: StoredNotice, post: ListedPost): boolean {
  const stored = postedDate(notice.postedAt);
  const listed = postedDate(post.postedAt);
  return post.lacksYear && listed.endsWith(stored.slice('YYYY'.length))
    ? listed < stored
    : listed !== stored;
}

/** What the list says anew of a stored notice. Its own page is then read for the rest. */
function changesTo(
  notice: StoredNotice,
  post: ListedPost,
  hasItsId: boolean,
  { revision }: Listing,
  now: number,
): Partial<NoticeRow> {
  const { sourcePostId, postedAt, url } = post;
  const title = fullTitle(post.title, notice.title);
  return {
    ...(Number(post.pinned) !== notice.pinned && {
      pinned: Number(post.pinned),
    }),
    ...(url !== notice.sourceUrl && {
      sourceUrl: url,
      ...(post.locked && { checkAt: now }),
    }),
    ...(isRedated(notice, post) && {
      postedAt,
      sortKey: sortKeyOf(post, now),
      checkAt: now,
    }),
    ...(!hasItsId && { currentPostId: sourcePostId }),
    ...(sourcePostId !== notice.sourcePostId && {
      sourcePostId,
      sortKey: sortKeyOf(post, now),
      checkAt: now,
    }),
    // Its own page may have given a newer title while the list was being read.
    ...(title !== notice.title && {
      ...(notice.revision <= revision && { title }),
      checkAt: now,
    }),
    ...(notice.unlisted === 1 &&
      !post.locked && { unlisted: 0, missingSince: null }),
    ...(notice.withdrawn === 1 &&
      !post.locked && { withdrawn: 0, checkAt: now }),
  };
}

/** Decides what a list means: which posts are new, which are news, and what became of the stored ones. */
export function reconcile(
  board: Board,
  stored: StoredNotice[],
  listing: Listing,
  now: number,
): Reconciliation {
  const { purpose, fromTop, toEnd, brokenOff } = listing;
  const oldestHeld = minBy(
    stored.filter(
      ({ position }) => position >= (board.completeDownTo ?? Infinity),
    ),
    notice => notice.position,
  );
  const matching = matchPosts(listing, stored, oldestHeld);
  const { known, renumbered, hasItsId } = matching;
  const news = findNews(board, listing, matching, oldestHeld);

  // Only a poll stores news, with its pushes. And rows can be placed only from the top or from a known one.
  const storable = listing.posts.filter(
    post => purpose === 'poll' || !news.has(post),
  );
  const sequence = dropWhile(
    inSequence(storable),
    post => !fromTop && !known.has(post),
  );
  const posts = [...storable.filter(post => post.pinned), ...sequence];
  const positionOf = placePosts(board, stored, { ...listing, posts }, matching);

  const taken = new Set(stored.map(notice => notice.id));
  const added = posts
    .filter(post => !known.has(post))
    .map(post => ({
      ...post,
      id: idOf(board.boardKey, post, taken),
      position: positionOf(post),
      sortKey: sortKeyOf(post, now),
      isNews: news.has(post),
    }));

  const [first, last] = [sequence[0], sequence.at(-1)];
  const lastNotice = last && known.get(last);
  const readFrom = fromTop ? Infinity : first ? positionOf(first) : -Infinity;
  const readDownTo = last ? positionOf(last) : Infinity;
  const meetsNoNotice = !sequence.some(post => known.has(post));
  const shouldBeListed = (notice: StoredNotice): boolean =>
    positionOf(notice) <= readFrom &&
    (toEnd ||
      positionOf(notice) >= readDownTo ||
      (meetsNoNotice &&
        last !== undefined &&
        hasItsId(notice) &&
        serialOf(notice) > serialOf(last)));
  const listed = new Set(known.values());
  const lacking = new Set(
    stored.filter(notice => !listed.has(notice) && shouldBeListed(notice)),
  );

  const postOf = new Map([...known].map(([post, notice]) => [notice, post]));
  const locked = new Set(stored.filter(notice => postOf.get(notice)?.locked));
  const changes = new Map<string, Partial<NoticeRow>>();
  for (const notice of stored) {
    const post = postOf.get(notice);
    // The page of an unlisted post may go on answering, so after one look it is left to the sweeps.
    const isInDoubt =
      lacking.has(notice) &&
      !notice.withdrawn &&
      (!notice.unlisted || purpose === 'sweep');
    const change = {
      ...(positionOf(notice) !== notice.position && {
        position: positionOf(notice),
      }),
      ...(post && changesTo(notice, post, hasItsId(notice), listing, now)),
      ...(!post && notice.pinned === 1 && { pinned: 0, checkAt: now }),
      ...(isInDoubt && { unlisted: 1, checkAt: now }),
    };
    if (Object.keys(change).length > 0) {
      changes.set(notice.id, change);
    }
  }

  return {
    added: sortBy(added, ['position']),
    changes,
    renumbered,
    listed,
    lacking,
    locked,
    isCaughtUp:
      lastNotice !== undefined &&
      hasItsId(lastNotice) &&
      lastNotice.position <= board.polledUpTo,
    endsInNewPost:
      last !== undefined &&
      stored.every(
        notice =>
          notice.position > board.polledUpTo ||
          (hasItsId(notice) && serialOf(notice) < serialOf(last)),
      ),
    callsForSweep: [...listed].some(
      notice => !hasItsId(notice) || (notice.unlisted && !locked.has(notice)),
    ),
    readFrom,
    readDownTo,
    progress: {
      polledUpTo:
        purpose === 'poll' && !brokenOff
          ? Math.max(board.polledUpTo, ...posts.map(positionOf))
          : board.polledUpTo,
      ...progressAfter(
        board,
        stored,
        { ...listing, posts },
        readDownTo,
        fromTop && !brokenOff && !lastNotice,
      ),
    },
  };
}
