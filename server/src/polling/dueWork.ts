import { uniq } from 'es-toolkit';
import { sql, type SelectQueryBuilder, type SqlBool } from 'kysely';
import { claimPolls, claimSweeps, renewPollLeases } from '../boards/store';
import type { Context } from '../context';
import type { Tables } from '../db/database';
import { isSqlite } from '../db/prepared';
import type { BoardRow } from '../db/tables/notices';
import { sweepBoard } from '../notices/laterPages';
import { rereadNotice } from '../notices/reread';
import { asSourceError, ignoreQueued } from '../sites/errors';
import type { Claim, LeasedJobs } from '../util/leasedJobRunner';
import type { Poll } from './poller';

// A shorter one names its boards, which spares a pass over all of them.
const LONG_BACKLOG = 500;

export function duePolls(context: Context, poll: Poll): LeasedJobs<BoardRow> {
  const demand = { lane: 'poll' } as const;
  return {
    busyHosts: () => context.sites.busyHosts(demand),
    claim: claim => claimPolls(context, claim),
    renew: (ids, leasedUntil) => renewPollLeases(context, ids, leasedUntil),
    work: (board, onIdle) =>
      poll(board, demand, { onIdle }).catch(ignoreQueued),
  };
}

export function dueSweeps(context: Context): LeasedJobs<BoardRow> {
  const demand = { lane: 'background', purpose: 'sweeps' } as const;
  return {
    busyHosts: () => context.sites.busyHosts(demand),
    claim: claim => claimSweeps(context, claim),
    work: board =>
      sweepBoard(context, board, demand)
        .catch(asSourceError)
        .catch(ignoreQueued),
  };
}

/**
 * The notices whose own page is due, on boards that are followed and answering. The newest come
 * first, so when turns are short it is the week-old posts that wait.
 */
export function duePages(
  context: Context,
  purpose: 'bodies' | 'rereads',
): LeasedJobs<{ id: string }> {
  const { db, clock } = context;
  const demand = { lane: 'background', purpose } as const;
  const unlocked = db
    .selectFrom('notices')
    .select('id')
    .$if(!isSqlite(db), query => query.forUpdate().skipLocked());
  const lease = (
    ids: SelectQueryBuilder<Tables, 'notices', { id: string }>,
    leasedUntil: number,
  ): Promise<{ id: string }[]> =>
    db
      .updateTable('notices')
      .set({ leasedUntil })
      .where('id', 'in', ids)
      .returning('id')
      .execute();

  async function claim({
    count,
    exceptHosts,
    leasedUntil,
  }: Claim): Promise<{ id: string }[]> {
    const now = clock.now();
    const isDue = sql<SqlBool>`"bodyPending" = ${Number(purpose === 'bodies')} and "checkAt" <= ${now} and notices."leasedUntil" <= ${now}`;
    const someDue = await db
      .selectFrom('notices')
      .select('boardId')
      .where(isDue)
      .limit(LONG_BACKLOG)
      .execute();
    if (someDue.length === 0) {
      return [];
    }
    const isOnBoard = sql<SqlBool>`"boardId" = boards.id`;
    const open = db
      .selectFrom('boards')
      .select('boards.id')
      .where('status', '=', 'ok')
      .where('unfollowedAt', 'is', null)
      .$if(someDue.length < LONG_BACKLOG, query =>
        query.where('boards.id', 'in', uniq(someDue.map(row => row.boardId))),
      )
      .$if(exceptHosts.length > 0, query =>
        query.where('host', 'not in', exceptHosts),
      );
    // Asking the boards first spares a pass over the whole backlog of a server that has no turns.
    // PostgreSQL would turn an EXISTS back into that pass.
    const withWork = await open
      .where(
        db
          .selectFrom('notices')
          .select('boardId')
          .where(isOnBoard)
          .where(isDue)
          .limit(1),
        'is not',
        null,
      )
      .limit(count)
      .execute();
    if (withWork.length === 0) {
      return [];
    }
    const due = unlocked.where(isDue).where(({ eb, exists }) =>
      withWork.length < count
        ? eb(
            'boardId',
            'in',
            withWork.map(board => board.id),
          )
        : exists(open.where(isOnBoard)),
    );
    return lease(due.orderBy('freshAt', 'desc').limit(count), leasedUntil);
  }

  return {
    busyHosts: () => context.sites.busyHosts(demand),
    claim,
    renew: async (ids, leasedUntil) =>
      void (await lease(
        unlocked.where('id', 'in', ids).where('leasedUntil', '>', 0),
        leasedUntil,
      )),
    work: ({ id }) => rereadNotice(context, id, demand).catch(ignoreQueued),
  };
}
