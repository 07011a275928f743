import { randomInt } from 'node:crypto';
import { DAY, MINUTE } from '@notice-board/contract';
import { chunk } from 'es-toolkit';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Context } from '../context';
import type { Db, Tables } from '../db/database';
import { isAmong, isSqlite, prepared } from '../db/prepared';
import type { BoardProgress, BoardRow } from '../db/tables/notices';
import { SourceError } from '../sites/errors';
import type { BoardLocation, PlatformName } from '../sites/types';
import { intervals } from '../util/intervals';
import type { Claim } from '../util/leasedJobRunner';
import { shortHash } from '../util/shortHash';
import { followedBy } from './followedBy';
import type { BoardIdentity } from './lookUp';

// Every change to a board's row is one of the transitions in this file.

const IDS_PER_STATEMENT = 1000;
const LEAST_GAP_BETWEEN_PULLS = 2 * MINUTE;
const LONGEST_BACK_OFF_INTERVALS = 6;

const NO_FAILURE = {
  reason: null,
  cause: null,
  failingSince: null,
  failures: 0,
  retryAt: 0,
};

type BoardIds = SelectQueryBuilder<Tables, 'boards', { id: string }>;

/** Leaves out the boards that another process is changing, so that a change to many waits for none. */
function unlockedBoards({ db }: Context): BoardIds {
  return db
    .selectFrom('boards')
    .select('id')
    .$if(!isSqlite(db), query => query.forUpdate().skipLocked());
}

const updateBoard = prepared(
  (db, { id, ...changes }: Partial<BoardRow> & Pick<BoardRow, 'id'>) =>
    db.updateTable('boards').set(changes).where('id', '=', id),
);

async function update(
  db: Db,
  board: BoardRow,
  changes: Partial<BoardRow>,
): Promise<BoardRow> {
  await updateBoard(db, { ...changes, id: board.id });
  return { ...board, ...changes };
}

function updateAll(
  { db }: Context,
  ids: BoardIds,
  changes: Partial<BoardRow>,
): Promise<BoardRow[]> {
  return db
    .updateTable('boards')
    .set(changes)
    .where('id', 'in', ids)
    .returningAll()
    .execute();
}

/** The id that a board gets when it is first stored. One that is stored keeps its own. */
export function boardIdOf({ boardKey, schoolId, kind }: BoardIdentity): string {
  return `${schoolId}-${kind}-${shortHash(boardKey)}`;
}

export function locationOf({
  platform,
  locator,
  publicUrl,
}: Pick<BoardRow, keyof BoardLocation>): BoardLocation {
  if (platform === null || locator === null || publicUrl === null) {
    throw new SourceError('removed', 'The board has not been found yet.');
  }
  return { platform: platform as PlatformName, locator, publicUrl };
}

const readBoard = prepared((db, { id }: { id: string }) =>
  db.selectFrom('boards').selectAll().where('id', '=', id),
);

export async function boardWithId(
  db: Db,
  id: string,
): Promise<BoardRow | undefined> {
  return (await readBoard(db, { id }))[0];
}

/** Every change to a board, its followers or its notices takes this lock first. */
export const lockBoards = prepared(
  (trx, named: { boardKeys: string[] } | { ids: string[] }) =>
    trx
      .selectFrom('boards')
      .selectAll()
      .where(
        'ids' in named
          ? isAmong(trx, 'id', { texts: named.ids })
          : isAmong(trx, 'boardKey', { texts: named.boardKeys }),
      )
      .orderBy('boardKey')
      .$if(!isSqlite(trx), query => query.forUpdate()),
);

export async function createBoards(
  trx: Db,
  { clock }: Context,
  boards: BoardIdentity[],
): Promise<void> {
  await trx
    .insertInto('boards')
    .values(
      boards.map(board => ({
        id: boardIdOf(board),
        boardKey: board.boardKey,
        schoolId: board.schoolId,
        kind: board.kind,
        classId: board.classId,
        ...NO_FAILURE,
        status: 'pending',
        host: '',
        lookedUpAt: 0,
        hurriedAt: 0,
        leasedUntil: 0,
        polledUpTo: 0,
        revision: clock.now(),
        pollOffsetMs: randomInt(DAY),
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Starts or ends the polling of a locked board, to match whether anyone follows it now. */
export async function startOrStopPolling(
  trx: Db,
  { clock }: Context,
  board: BoardRow,
): Promise<void> {
  const now = clock.now();
  const follower = await trx
    .selectFrom('subscriptions')
    .select('id')
    .where('boardId', '=', board.id)
    .limit(1)
    .executeTakeFirst();
  if (!follower) {
    await update(trx, board, {
      nextPollAt: null,
      sweepAt: null,
      unfollowedAt: now,
    });
  } else if (board.nextPollAt === null) {
    await update(trx, board, {
      ...NO_FAILURE,
      status: 'pending',
      nextPollAt: now,
      unfollowedAt: null,
      lastPolledAt: null,
      fingerprint: null,
    });
  } else if (board.fingerprint === null && board.status !== 'pending') {
    await update(trx, board, {
      nextPollAt: Math.max(now, board.retryAt),
      failures: Math.max(0, board.failures - 1),
    });
  }
}

/** Points a locked board at where it was found. */
export async function setBoardLocation(
  trx: Db,
  { clock }: Context,
  board: BoardRow,
  { platform, locator, publicUrl }: BoardLocation,
): Promise<BoardRow> {
  const hasMoved = locator !== board.locator;
  if (hasMoved) {
    await forgetPostIds(trx, board.id);
  }
  return update(trx, board, {
    platform,
    locator,
    publicUrl,
    host: new URL(locator).hostname,
    lookedUpAt: clock.now(),
    ...(hasMoved && { fingerprint: null }),
  });
}

/** Has a locked board that is followed looked up again by a poll, which comes now. */
export async function requestLookUp(
  trx: Db,
  { clock }: Context,
  board: BoardRow,
): Promise<void> {
  await update(trx, board, {
    lookedUpAt: 0,
    nextPollAt: board.nextPollAt && Math.max(clock.now(), board.retryAt),
  });
}

export async function recordFailedLookUp(
  { db, clock }: Context,
  board: BoardRow,
): Promise<void> {
  await update(db, board, { lookedUpAt: clock.now() });
}

/** From here on the stored notices are recognised by title and date, until they have ids again. */
export async function forgetPostIds(trx: Db, boardId: string): Promise<void> {
  await trx
    .updateTable('notices')
    .set({ currentPostId: null })
    .where('boardId', '=', boardId)
    .execute();
}

function dueBoards(
  context: Context,
  column: 'nextPollAt' | 'sweepAt',
  { count, exceptHosts }: Claim,
): BoardIds {
  return unlockedBoards(context)
    .where(column, '<=', context.clock.now())
    .$if(exceptHosts.length > 0, query =>
      query.where('host', 'not in', exceptHosts),
    )
    .orderBy(column)
    .limit(count);
}

export function claimPolls(
  context: Context,
  claim: Claim,
): Promise<BoardRow[]> {
  const due = dueBoards(context, 'nextPollAt', claim).where(
    'leasedUntil',
    '<=',
    context.clock.now(),
  );
  return updateAll(context, due, { leasedUntil: claim.leasedUntil });
}

export async function renewPollLeases(
  context: Context,
  ids: string[],
  leasedUntil: number,
): Promise<void> {
  const held = unlockedBoards(context)
    .where('id', 'in', ids)
    .where('leasedUntil', '>', 0);
  await updateAll(context, held, { leasedUntil });
}

/** Gives a device's boards for polling now, each at most once in two minutes however many parents pull. */
export function requestEarlyPoll(
  context: Context,
  deviceKey: number,
): Promise<BoardRow[]> {
  const now = context.clock.now();
  const rested = unlockedBoards(context)
    .where('id', 'in', followedBy(context.db, deviceKey))
    .where('hurriedAt', '<=', now - LEAST_GAP_BETWEEN_PULLS)
    .where('retryAt', '<=', now);
  return updateAll(context, rested, { hurriedAt: now });
}

interface GoodPolls {
  boardIds: readonly string[];
  lastPolledAt: number;
  intervalMs: number;
}

const updatePolled = prepared(
  (db, { boardIds, lastPolledAt, intervalMs }: GoodPolls) => {
    const [now, interval] = [lastPolledAt, intervalMs].map(
      value => sql`cast(${value} as bigint)`,
    );
    const isPolled = isAmong(db, 'id', { texts: boardIds });
    const inLockOrder = db
      .selectFrom('boards')
      .select('id')
      .where(isPolled)
      .orderBy('boardKey')
      .forUpdate();
    return db
      .updateTable('boards')
      .set({
        ...NO_FAILURE,
        status: 'ok',
        lastPolledAt,
        leasedUntil: 0,
        nextPollAt: sql`${now} + ${interval} - (${now} - "pollOffsetMs") % ${interval}`,
      })
      .where(eb => (isSqlite(db) ? isPolled : eb('id', 'in', inLockOrder)))
      .where('unfollowedAt', 'is', null)
      .where('fingerprint', 'is not', null);
  },
);

/** Leaves out a board that was left, or lost its fingerprint, while it was being read. */
export async function recordGoodPolls(
  db: Db,
  context: Context,
  boardIds: readonly string[],
): Promise<void> {
  await updatePolled(db, {
    boardIds,
    lastPolledAt: context.clock.now(),
    intervalMs: intervals(context, 1),
  });
}

/** Only a poll that was due sets the next try, so a parent's pull never lengthens the back-off. */
export async function recordFailedPoll(
  context: Context,
  board: BoardRow,
  { reason, message, retryAt = 0 }: SourceError,
  { wasDue }: { wasDue: boolean },
): Promise<void> {
  const now = context.clock.now();
  const backOff = intervals(
    context,
    Math.min(2 ** board.failures, LONGEST_BACK_OFF_INTERVALS),
  );
  await context.db
    .updateTable('boards')
    .set({
      status: 'unavailable',
      reason,
      cause: message,
      failingSince: board.failingSince ?? now,
      retryAt,
      fingerprint: null,
      ...(wasDue && {
        failures: board.failures + 1,
        nextPollAt: Math.max(now + backOff, retryAt),
        leasedUntil: 0,
      }),
    })
    .where('id', '=', board.id)
    .where('unfollowedAt', 'is', null)
    .execute();
}

/** Has boards that wait out a back-off tried now, as far as their sites allow. The early try does not count against them. */
export async function wakeBoards(
  context: Context,
  boardIds: string[],
): Promise<void> {
  const now = context.clock.now();
  for (const ids of chunk(boardIds, IDS_PER_STATEMENT)) {
    const waiting = unlockedBoards(context)
      .where('id', 'in', ids)
      .where('nextPollAt', '>', now)
      .where('retryAt', '<=', now);
    await context.db
      .updateTable('boards')
      .set({ nextPollAt: now, failures: sql`failures - sign(failures)` })
      .where('id', 'in', waiting)
      .execute();
  }
}

/** How far a locked board has been read. The fingerprint is null until a poll has stored all of the news. */
export async function recordProgress(
  trx: Db,
  board: BoardRow,
  progress: BoardProgress & Partial<Pick<BoardRow, 'fingerprint' | 'sweepAt'>>,
): Promise<void> {
  await update(trx, board, progress);
}

/** A sweep that fails, or dies with its process, is due again after the longest back-off. */
export function claimSweeps(
  context: Context,
  claim: Claim,
): Promise<BoardRow[]> {
  return updateAll(
    context,
    dueBoards(context, 'sweepAt', claim).where('status', '=', 'ok'),
    {
      sweepAt:
        context.clock.now() + intervals(context, LONGEST_BACK_OFF_INTERVALS),
    },
  );
}

/** Phones fetch the notices that bear the revision which this gives. It follows the clock, so a restore repeats none. */
export async function raiseRevision(
  trx: Db,
  { clock }: Context,
  board: BoardRow,
): Promise<number> {
  const revision = Math.max(board.revision + 1, clock.now());
  await update(trx, board, { revision });
  return revision;
}

/** Has phones fetch a notice of a locked board again. */
export async function markNoticeChanged(
  trx: Db,
  context: Context,
  board: BoardRow,
  noticeId: string,
): Promise<void> {
  await trx
    .updateTable('notices')
    .set({ revision: await raiseRevision(trx, context, board) })
    .where('id', '=', noticeId)
    .execute();
}

/** With its notices, unless it has been followed since. */
export async function deleteUnfollowedBoard(
  db: Db,
  id: string,
  since: number,
): Promise<void> {
  await db
    .deleteFrom('boards')
    .where('id', '=', id)
    .where('unfollowedAt', '<=', since)
    .execute();
}
