import { postedDate } from '@notice-board/contract';
import { partition, sortBy } from 'es-toolkit';
import type { Db } from '../db/database';
import type { NoticeRow } from '../db/tables/notices';
import type { ListedPost } from '../sites/types';
import { fullTitle } from './content';

const COLUMNS = [
  'id',
  'currentPostId',
  'sortKey',
  'postedAt',
  'title',
  'pinned',
  'withdrawn',
  'sourceUrl',
] as const;
export type KnownNotice = Pick<NoticeRow, (typeof COLUMNS)[number]>;

export function sortKeyOf({ postedAt, sourcePostId }: ListedPost): string {
  return postedDate(postedAt) + sourcePostId.padStart(20, '0');
}

/** The post lies below those that we hold by its date and by its serial number, so it was there all along. */
export function isBelowFrontier(
  sortKey: string,
  completeDownTo: string,
): boolean {
  const serialIn = (key: string): string => key.slice(postedDate(key).length);
  return (
    sortKey < completeDownTo && serialIn(sortKey) < serialIn(completeDownTo)
  );
}

export function lastInSequence(posts: ListedPost[]): ListedPost | undefined {
  return posts.findLast(post => !post.pinned);
}

/** The stored notices that the listed posts could be, or that should stand among them. */
export function noticesNear(
  db: Db,
  boardId: string,
  posts: ListedPost[],
): Promise<KnownNotice[]> {
  const from = postedDate(lastInSequence(posts)?.postedAt ?? '');
  // SQL has no empty list.
  const ids = ['', ...posts.map(post => post.sourcePostId)];
  return db
    .selectFrom('notices')
    .select(COLUMNS)
    .where('boardId', '=', boardId)
    .where(eb =>
      eb.or([
        eb('sortKey', '>=', from),
        eb('pinned', '=', 1),
        eb('currentPostId', 'is', null),
        eb('currentPostId', 'in', ids),
      ]),
    )
    .orderBy('sortKey')
    .execute();
}

export interface Listing {
  posts: ListedPost[];
  /** It starts at page 1, so it should hold some of the stored notices. */
  fromTop: boolean;
}

export interface Matching {
  known: Map<ListedPost, KnownNotice>;
  /** Oldest first. */
  fresh: ListedPost[];
  /** The site lists our notices again, and none under its old id. */
  renumbered: boolean;
}

/** A post is known by its id, or by its title and date once the site has given out new ids. */
export function matchPosts(
  { posts, fromTop }: Listing,
  notices: KnownNotice[],
  completeDownTo: string,
): Matching {
  const byId = new Map(notices.map(notice => [notice.currentPostId, notice]));
  const idsHold =
    !fromTop || posts.some(post => !post.pinned && byId.has(post.sourcePostId));
  const listedIds = new Set(posts.map(post => post.sourcePostId));
  const orphans = new Set(
    notices.filter(
      ({ currentPostId }) =>
        currentPostId === null || (!idsHold && !listedIds.has(currentPostId)),
    ),
  );
  const matching: Matching = { known: new Map(), fresh: [], renumbered: false };
  // Namesakes pair up oldest first, but of the completeDownTo's day we hold only the newest.
  const [ofPartDay, ofWholeDays] = partition(
    sortBy(posts, [sortKeyOf]),
    post => postedDate(post.postedAt) === postedDate(completeDownTo),
  );
  for (const post of [...ofPartDay.reverse(), ...ofWholeDays]) {
    const isTwin = (notice: KnownNotice): boolean =>
      postedDate(notice.postedAt) === postedDate(post.postedAt) &&
      notice.title === fullTitle(post.title, notice.title);
    const notice =
      byId.get(post.sourcePostId) ??
      [...orphans].filter(isTwin).at(ofPartDay.includes(post) ? -1 : 0);
    if (notice) {
      matching.known.set(post, notice);
      matching.renumbered ||=
        notice.currentPostId !== null && orphans.has(notice) && !post.pinned;
      orphans.delete(notice);
    } else {
      matching.fresh.push(post);
    }
  }
  return { ...matching, fresh: sortBy(matching.fresh, [sortKeyOf]) };
}
