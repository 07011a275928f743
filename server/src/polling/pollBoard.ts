import { LIMITS, seoulMidnight } from '@notice-board/contract';
import { requestAttachments } from '../attachments/requests';
import { changeBoard, recordGoodPolls, recordProgress } from '../boards/store';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import { lacksUnread } from '../notices/laterPages';
import { inSequence } from '../notices/listing';
import { oldestNewsDate } from '../notices/news';
import { PageWalk } from '../notices/pageWalk';
import { rereadNotice } from '../notices/reread';
import { nextSweep, unreadSince } from '../notices/schedule';
import { announceReturn, storeListing } from '../notices/storeListing';
import { queuePushes } from '../push/queue';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, ignoreQueued, SourceError } from '../sites/errors';
import {
  firstDayOwed,
  isOwed,
  keptWaiting,
  queueOwedPushes,
} from './firstRead';
import { openBoard } from './openBoard';
import { readNewPosts } from './readNewPosts';

export type PollOutcome = 'unchanged' | 'changed' | SourceError;

/** A first read fills a phone's first page and finds all that can be unread. A later one finds all of the news. */
function hasEnough(walk: PageWalk, followedAt: number): boolean {
  const { lastPolledAt } = walk.board;
  return (
    walk.meaning.isCaughtUp ||
    (lastPolledAt === null
      ? inSequence(walk.listing.posts).length >= LIMITS.noticePageSize &&
        walk.reaches(unreadSince(followedAt))
      : !walk.meaning.endsInNewPost &&
        walk.reaches(oldestNewsDate(lastPolledAt)))
  );
}

/** Fetches a board's list, reconciles it, and stores the notices with their pushes in one transaction. */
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
  const readAt = clock.now();
  const isFirstRead = board.lastPolledAt === null;
  const waiting = await keptWaiting(db, board, readAt);
  const owedFrom = firstDayOwed(waiting);

  const walk = await PageWalk.from(context, board, first, 'poll');
  const failure = await walk
    .readUntil(() =>
      hasEnough(walk, owedFrom ? seoulMidnight(owedFrom) : readAt),
    )
    .then(() => undefined, asSourceError);
  // The pages that we got are stored, unless only the others can tell who is owed what.
  if (
    failure &&
    (walk.meaning.renumbered || (owedFrom && !walk.reaches(owedFrom)))
  ) {
    return failure;
  }
  const brokenOff = isFirstRead ? undefined : failure;

  // Of old posts only the newest, which Home shows, is read now.
  const { contents, late } = await readNewPosts(
    context,
    board,
    walk.meaning.added.filter(
      (post, index, all) =>
        post.isNews || isOwed(post, owedFrom) || index === all.length - 1,
    ),
  );

  const alerted = await changeBoard(context, board.id, async (trx, locked) => {
    // The board was moved, left or first read meanwhile, so the next poll starts afresh.
    if (
      locked.locator !== board.locator ||
      isFirstRead !== (locked.lastPolledAt === null)
    ) {
      return [];
    }
    const listing = { ...walk.listing, brokenOff: brokenOff !== undefined };
    const { added, progress, callsForSweep } = await storeListing(
      trx,
      context,
      locked,
      listing,
      contents,
    );
    await recordProgress(trx, locked, {
      ...progress,
      fingerprint: brokenOff ? null : first.fingerprint,
      sweepAt:
        callsForSweep ||
        (isFirstRead && (await lacksUnread(trx, board.id, progress, readAt)))
          ? readAt
          : (locked.sweepAt ?? nextSweep(context, walk.pageNo)),
    });
    await recordGoodPolls(trx, context, [board.id]);
    const pushed = added.filter(post => post.isNews || isOwed(post, owedFrom));
    await requestAttachments(
      trx,
      context,
      pushed.map(post => post.id),
    );
    return isFirstRead
      ? queueOwedPushes(trx, context, board.id, pushed, waiting)
      : queuePushes(
          trx,
          context,
          board.id,
          pushed.map(post => post.id),
        );
  });

  if (alerted?.length) {
    signals.send('pushesChanged', alerted);
  }
  for (const [id, read] of late) {
    rereadNotice(context, id, { lane: 'poll' }, read)
      .catch(ignoreQueued)
      .catch(error => log.error({ err: error, id }, 'could not store a post'));
  }
  if (walk.meaning.callsForSweep) {
    await announceReturn(context, board.id);
  }
  return brokenOff ?? 'changed';
}
