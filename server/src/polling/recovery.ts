import { memoize } from 'es-toolkit';
import { wakeBoards } from '../boards/store';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import { intervals } from '../util/intervals';

// Each of the boards that then recover would wake the ones that still fail.
const INTERVALS_BETWEEN_WAKES = 0.1;

/** Gives the way to have a server's failed boards tried again, once one that failed alike has recovered. */
export function createWaker(
  context: Context,
): (recovered: BoardRow) => Promise<void> {
  const { db, clock, sites } = context;
  const wokenAt = new Map<string, number>();
  // A board that was never found has no host of its own.
  const boards = db
    .selectFrom('boards')
    .innerJoin('schools', 'schools.id', 'boards.schoolId')
    .select(['boards.id', 'host', 'homepageUrl']);

  return async ({ id, reason }) => {
    const { host = '' } =
      (await boards.where('boards.id', '=', id).executeTakeFirst()) ?? {};
    const server = await sites.serverOf(host);
    const now = clock.now();
    if (
      now - (wokenAt.get(server) ?? 0) <
      intervals(context, INTERVALS_BETWEEN_WAKES)
    ) {
      return;
    }
    wokenAt.set(server, now);
    const failed = await boards
      .where('reason', 'in', ['siteDown', reason])
      .where('nextPollAt', '>', now)
      .execute();
    const serverOf = memoize((name: string) => sites.serverOf(name));
    const servers = await Promise.all(
      failed.map(board =>
        serverOf(board.host || (URL.parse(board.homepageUrl)?.hostname ?? '')),
      ),
    );
    await wakeBoards(
      context,
      failed
        .filter((_board, index) => servers[index] === server)
        .map(board => board.id),
    );
  };
}
