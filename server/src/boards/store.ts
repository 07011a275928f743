import { randomInt } from 'node:crypto';
import { DAY } from '@notice-board/contract';
import { chunk } from 'es-toolkit';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow } from '../db/tables/notices';
import { shortHash } from '../util/shortHash';
import { SourceError } from '../sites/errors';
import type { BoardSource } from '../sites/types';
import type { BoardIdentity } from './lookUp';

const IDS_PER_STATEMENT = 1000;

/** The id that a board gets when it is first stored. One that is stored keeps its own. */
export function boardIdOf({ boardKey, schoolId, kind }: BoardIdentity): string {
  return `${schoolId}-${kind}-${shortHash(boardKey)}`;
}

export function locationOf({
  platform,
  locator,
  publicUrl,
}: Pick<BoardRow, 'platform' | 'locator' | 'publicUrl'>): Record<
  'platform' | 'locator' | 'publicUrl',
  string
> {
  if (platform === null || locator === null || publicUrl === null) {
    throw new SourceError('removed', 'The board has not been found yet.');
  }
  return { platform, locator, publicUrl };
}

/** Every change to a board, its followers or its notices takes this lock first. */
export function lockBoards(
  trx: Db,
  { hasRowLocks }: Context,
  boardKeys: string[],
): Promise<BoardRow[]> {
  return trx
    .selectFrom('boards')
    .selectAll()
    .where('boardKey', 'in', ['', ...boardKeys])
    .orderBy('boardKey')
    .$if(hasRowLocks, query => query.forUpdate())
    .execute();
}

export async function updateBoard(
  db: Db,
  board: BoardRow,
  changes: Partial<BoardRow>,
): Promise<BoardRow> {
  await db
    .updateTable('boards')
    .set(changes)
    .where('boardKey', '=', board.boardKey)
    .execute();
  return { ...board, ...changes };
}

/** Runs a change under the board's lock, unless the board has been purged. */
export function changeBoard<Result>(
  { db, hasRowLocks }: Context,
  boardId: string,
  change: (trx: Db, board: BoardRow) => Promise<Result>,
): Promise<Result | undefined> {
  return db.transaction().execute(async trx => {
    const board = await trx
      .selectFrom('boards')
      .selectAll()
      .where('id', '=', boardId)
      .$if(hasRowLocks, query => query.forUpdate())
      .executeTakeFirst();
    return board && change(trx, board);
  });
}

/** Raises a locked board's revision, so that phones fetch the notices again. It follows the clock, so a restore repeats none. */
export async function markNoticesChanged(
  trx: Db,
  { clock }: Context,
  board: BoardRow,
  noticeIds: readonly string[],
): Promise<void> {
  const revision = Math.max(board.revision + 1, clock.now());
  for (const ids of chunk(noticeIds, IDS_PER_STATEMENT)) {
    await updateBoard(trx, board, { revision });
    await trx
      .updateTable('notices')
      .set({ revision })
      .where('id', 'in', ids)
      .execute();
  }
}

export async function createBoards(
  trx: Db,
  { clock }: Context,
  boards: BoardIdentity[],
): Promise<void> {
  // The revision starts at the time, so that a phone's copy from before a purge never looks current.
  const fresh = {
    host: '',
    lookedUpAt: 0,
    hurriedAt: 0,
    status: 'pending',
    failures: 0,
    revision: clock.now(),
    completeDownTo: '',
  } as const;
  await trx
    .insertInto('boards')
    .values(
      boards.map(board => ({
        ...board,
        ...fresh,
        id: boardIdOf(board),
        pollOffsetMs: randomInt(DAY),
      })),
    )
    .onConflict(conflict => conflict.doNothing())
    .execute();
}

/** Points a locked board at where it was found. Followers and their push switches move with it. */
export async function setBoardLocation(
  trx: Db,
  { clock }: Context,
  board: BoardRow,
  { listUrl }: BoardSource,
): Promise<BoardRow> {
  const place = {
    platform: listUrl.includes('/na/ntt/') ? 'ntt' : 'usm',
    locator: listUrl,
    publicUrl: listUrl,
    host: new URL(listUrl).hostname,
    lookedUpAt: clock.now(),
  };
  if (listUrl === board.locator) {
    return updateBoard(trx, board, place);
  }
  await forgetPostIds(trx, board.id);
  return updateBoard(trx, board, {
    ...place,
    fingerprint: null,
  });
}

/** From here on the stored notices are recognised by title and date, until they have ids again. */
export async function forgetPostIds(trx: Db, boardId: string): Promise<void> {
  await trx
    .updateTable('notices')
    .set({ currentPostId: null, checkAt: null, pinned: 0 })
    .where('boardId', '=', boardId)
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
    await updateBoard(trx, board, { nextPollAt: null, unfollowedAt: now });
  } else if (board.nextPollAt === null) {
    await updateBoard(trx, board, {
      nextPollAt: now,
      unfollowedAt: null,
      lastPolledAt: null,
      fingerprint: null,
      status: 'pending',
      reason: null,
      failures: 0,
    });
  } else if (board.fingerprint === null && board.status !== 'pending') {
    await updateBoard(trx, board, { nextPollAt: now });
  }
}
