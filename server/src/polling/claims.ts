import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import { leaseEnd } from './schedule';

/** Each process takes boards that no other is taking. If it dies, their leases run out. */
export function claimBoards(
  context: Context,
  count: number,
  exceptHosts: string[],
): Promise<BoardRow[]> {
  const { db, clock, hasRowLocks } = context;
  const due = db
    .selectFrom('boards')
    .select('id')
    .where('nextPollAt', '<=', clock.now())
    .$if(exceptHosts.length > 0, query =>
      query.where('host', 'not in', exceptHosts),
    )
    .orderBy('nextPollAt')
    .limit(count)
    .$if(hasRowLocks, query => query.forUpdate().skipLocked());
  return db
    .updateTable('boards')
    .set({ nextPollAt: leaseEnd(context) })
    .where('id', 'in', due)
    .returningAll()
    .execute();
}

/** The notices whose own page is due to be read, on boards that are followed and answering. */
export function claimNotices(
  context: Context,
  count: number,
  exceptHosts: string[],
): Promise<{ id: string }[]> {
  const { db, clock, hasRowLocks } = context;
  const due = db
    .selectFrom('notices')
    .select('notices.id')
    .where('checkAt', '<=', clock.now())
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('boards')
          .select('boards.id')
          .whereRef('boards.id', '=', 'notices.boardId')
          .where('status', '=', 'ok')
          .where('unfollowedAt', 'is', null)
          .$if(exceptHosts.length > 0, query =>
            query.where('host', 'not in', exceptHosts),
          ),
      ),
    )
    .orderBy('checkAt')
    .limit(count)
    .$if(hasRowLocks, query => query.forUpdate().skipLocked());
  return db
    .updateTable('notices')
    .set({ checkAt: leaseEnd(context) })
    .where('id', 'in', due)
    .returning('id')
    .execute();
}
