import { LIMITS, seoulMidnight } from '@notice-board/contract';
import { union } from 'es-toolkit';
import { requestAttachments } from '../attachments/requests';
import { changeBoard } from '../boards/changeBoard';
import { recordGoodPolls, recordProgress } from '../boards/store';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow } from '../db/tables/notices';
import { lacksUnread } from '../notices/laterPages';
import { inSequence, type Listing } from '../notices/listing';
import { oldestNewsDate } from '../notices/news';
import { PageWalk } from '../notices/pageWalk';
import type { AddedPost } from '../notices/reconcile';
import { rereadNotice } from '../notices/reread';
import { freshAtOf, nextSweep, unreadSince } from '../notices/schedule';
import { announceReturn, storeListing } from '../notices/storeListing';
import { queuePushes } from '../push/queue';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, ignoreQueued, SourceError } from '../sites/errors';
import {
  firstDayOwed,
  isOwed,
  keptWaiting,
  queueOwedPushes,
  type KeptWaiting,
} from './firstRead';
import { openBoard } from './openBoard';
import { readNewPosts, type NewPages } from './readNewPosts';

const USUAL_PAGE_SIZE = 10;

export type PollOutcome = 'unchanged' | 'changed' | SourceError;

interface FetchedPosts {
  listing: Listing;
  fingerprint: string;
  contents: NewPages['contents'];
  readAt: number;
}

const isPushed = (post: AddedPost, waiting: KeptWaiting): boolean =>
  post.isNews || isOwed(post, firstDayOwed(waiting));

/** A first read fills a phone's first page and finds all that can be unread. A later one finds all of the news. */
function hasEnough(walk: PageWalk, savedAt: number): boolean {
  const { board, stored, listing, meaning } = walk;
  if (meaning.isCaughtUp) {
    // A short page is probably the last, and then the notices below it are gone.
    return (
      listing.posts.length >= USUAL_PAGE_SIZE ||
      stored.every(
        notice => notice.unlisted || notice.position >= meaning.readDownTo,
      )
    );
  }
  return board.lastPolledAt === null
    ? inSequence(listing.posts).length >= LIMITS.noticePageSize &&
        walk.reaches(unreadSince(savedAt))
    : !meaning.endsInNewPost &&
        walk.reaches(oldestNewsDate(board.lastPolledAt));
}

/** The notices, their pushes and the board's progress are one transaction. Gives the devices that got a push. */
async function storePoll(
  trx: Db,
  context: Context,
  board: BoardRow,
  { listing, fingerprint, contents, readAt }: FetchedPosts,
): Promise<number[]> {
  const now = context.clock.now();
  const isFirstRead = board.lastPolledAt === null;
  const { added, progress, callsForSweep } = await storeListing(
    trx,
    context,
    board,
    listing,
    contents,
  );
  const sweepsNow =
    callsForSweep ||
    (isFirstRead && (await lacksUnread(trx, board.id, progress, now)));
  await recordProgress(trx, board, {
    ...progress,
    fingerprint: listing.brokenOff ? null : fingerprint,
    sweepAt: sweepsNow
      ? now
      : (board.sweepAt ?? nextSweep(context, added.length)),
  });
  await recordGoodPolls(trx, context, [board.id]);

  // More parents may have saved a child while the board was being read.
  const waiting = await keptWaiting(trx, board, readAt);
  const pushed = added.filter(post => isPushed(post, waiting));
  const ofToday = added.filter(post => freshAtOf(post, now) === now);
  await requestAttachments(
    trx,
    context,
    union(pushed, ofToday)
      .filter(post => contents.get(post.sourcePostId)?.attachments.length)
      .map(post => post.id),
  );
  return isFirstRead
    ? queueOwedPushes(trx, context, board.id, pushed, waiting)
    : queuePushes(trx, context, board.id, pushed);
}

/** Fetches a board's list and its new posts, stores them, and wakes the phones that are owed a push. */
export async function pollBoard(
  context: Context,
  claimed: BoardRow,
  demand: Demand,
): Promise<PollOutcome> {
  const { db, clock, signals, log } = context;
  const { board, first } = await openBoard(context, claimed, demand);
  if (!first || first instanceof SourceError) {
    return first ?? 'unchanged';
  }
  const isFirstRead = board.lastPolledAt === null;
  const readAt = clock.now();
  const waiting = await keptWaiting(db, board, readAt);
  const owedFrom = firstDayOwed(waiting);

  const walk = await PageWalk.from(context, board, first, 'poll');
  const savedAt = owedFrom ? seoulMidnight(owedFrom) : clock.now();
  const failure = await walk
    .readUntil(() => hasEnough(walk, savedAt))
    .then(() => undefined, asSourceError);
  // The pages that we got are stored, unless only the others can tell who is owed what.
  if (
    failure &&
    (walk.meaning.renumbered || (owedFrom && !walk.reaches(owedFrom)))
  ) {
    return failure;
  }
  const brokenOff = failure !== undefined && !isFirstRead;

  // Of the posts that alert nobody only the newest, which Home shows, is read now.
  const { added, callsForSweep } = walk.meaning;
  const toRead = added.filter(
    post => isPushed(post, waiting) || post === added.at(-1),
  );
  const { contents, late } = await readNewPosts(context, board, toRead);

  const listing = { ...walk.listing, brokenOff };
  const fetched = {
    listing,
    fingerprint: first.fingerprint,
    contents,
    readAt,
  };
  const alerted = await changeBoard(context, board.id, async (trx, locked) =>
    // If the board was moved, left or first read meanwhile, the next poll starts afresh.
    locked.locator === board.locator &&
    (locked.lastPolledAt === null) === isFirstRead
      ? storePoll(trx, context, locked, fetched)
      : [],
  );

  if (alerted?.length) {
    signals.send('pushesChanged', alerted);
  }
  if (callsForSweep) {
    await announceReturn(context, board.id);
  }
  for (const [id, read] of late) {
    rereadNotice(context, id, { lane: 'poll' }, read)
      .catch(ignoreQueued)
      .catch(error => log.error({ err: error, id }, 'could not store a post'));
  }
  return brokenOff ? failure : 'changed';
}
