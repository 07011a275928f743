import { LIMITS, type SeoulDate } from '@notice-board/contract';
import { changeBoard } from '../boards/changeBoard';
import { locationOf, recordProgress } from '../boards/store';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardProgress, BoardRow, NoticeRow } from '../db/tables/notices';
import type { Demand } from '../sites/budget/demand';
import type { Listing, StoredNotice } from './listing';
import { PageWalk } from './pageWalk';
import { bottomOf } from './progress';
import type { Reconciliation } from './reconcile';
import { nextSweep, unreadSince } from './schedule';
import { announceReturn, storeListing } from './storeListing';

// The reads of a board's list that are no poll, and alert nobody.

async function walkAndStore(
  context: Context,
  board: BoardRow,
  demand: Demand,
  purpose: Exclude<Listing['purpose'], 'poll'>,
  steer: (walk: PageWalk) => Promise<void>,
): Promise<Reconciliation> {
  const first = await context.sites.reader(demand).readList(locationOf(board));
  const walk = await PageWalk.from(context, board, first, purpose);
  await steer(walk);
  await changeBoard(context, board.id, async (trx, locked) => {
    // What a poll stored meanwhile is newer than what was read here.
    const isStale =
      locked.fingerprint !== board.fingerprint ||
      locked.locator !== board.locator;
    if (!isStale && locked.lastPolledAt !== null) {
      const { progress, callsForSweep } = await storeListing(
        trx,
        context,
        locked,
        walk.listing,
      );
      await recordProgress(trx, locked, {
        ...progress,
        ...(callsForSweep && { sweepAt: context.clock.now() }),
        ...(purpose === 'sweep' && {
          sweepAt: nextSweep(context, walk.stored.length),
        }),
      });
    }
  });
  if (walk.meaning.callsForSweep) {
    await announceReturn(context, board.id);
  }
  return walk.meaning;
}

/** Stores the next posts below those that we hold. Tells whether that led any further. */
export function readOlderPosts(
  context: Context,
  board: BoardRow,
  demand: Demand,
): Promise<boolean> {
  const floor = board.completeDownTo ?? Infinity;
  return context.sites.share(`older posts ${board.id}`, demand, async joint => {
    const { progress } = await walkAndStore(
      context,
      board,
      joint,
      'history',
      async walk => {
        await walk.skipTo(floor);
        await walk.readUntil(
          ({ added, listed }) =>
            added.length +
              [...listed].filter(
                notice => !notice.pinned && notice.position < floor,
              ).length >=
            LIMITS.noticePageSize,
        );
      },
    );
    return progress.completeDownTo !== floor;
  });
}

/** The earliest date of a notice that can be unread for one of a board's followers. */
async function unreadHorizon(
  db: Db,
  boardId: string,
  now: number,
): Promise<SeoulDate> {
  const { followedAt } = await db
    .selectFrom('subscriptions')
    .select(({ fn }) => fn.min<number | null>('followedAt').as('followedAt'))
    .where('boardId', '=', boardId)
    .executeTakeFirstOrThrow();
  return unreadSince(followedAt ?? now);
}

/** Posts that would be unread lie below those that we hold, as when a phone restores a child. */
export async function lacksUnread(
  db: Db,
  boardId: string,
  { listedSince }: BoardProgress,
  now: number,
): Promise<boolean> {
  return (
    listedSince === null ||
    listedSince > (await unreadHorizon(db, boardId, now))
  );
}

/** Compares all that we hold with the site's list, and reads on to the oldest post that can be unread. */
export async function sweepBoard(
  context: Context,
  board: BoardRow,
  demand: Demand,
): Promise<void> {
  const since = await unreadHorizon(context.db, board.id, context.clock.now());
  await walkAndStore(context, board, demand, 'sweep', walk => {
    const bottom = bottomOf(board, walk.stored);
    return walk.readUntil(
      ({ readDownTo, progress }) =>
        readDownTo <= bottom &&
        progress.completeDownTo !== null &&
        walk.reaches(since),
    );
  });
}

/** Whether the list pages around a notice's place lack it, or have locked it since its page was read. */
export async function listLacks(
  context: Context,
  board: BoardRow,
  { id, position, bodyPending }: NoticeRow,
  demand: Demand,
): Promise<boolean> {
  const isAmong = (notices: Set<StoredNotice>): boolean =>
    [...notices].some(notice => notice.id === id);
  const isSettled = ({ listed, lacking }: Reconciliation): boolean =>
    isAmong(listed) || isAmong(lacking);
  const { lacking, locked } = await walkAndStore(
    context,
    board,
    demand,
    'history',
    async walk => {
      if (!isSettled(walk.meaning)) {
        await walk.skipTo(Math.max(position, board.completeDownTo ?? position));
        await walk.readUntil(isSettled);
      }
    },
  );
  return isAmong(lacking) || (!bodyPending && isAmong(locked));
}
