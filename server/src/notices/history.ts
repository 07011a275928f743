import {
  addDays,
  postedDate,
  schoolYearAt,
  SECOND,
  seoulDate,
  type SearchCoverage,
  type SeoulDate,
} from '@notice-board/contract';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';
import { requestAttachments } from '../attachments/requests';
import { boardWithId } from '../boards/store';
import type { Context } from '../context';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, ignoreQueued } from '../sites/errors';
import { intervals } from '../util/intervals';
import { readOlderPosts, sweepBoard } from './laterPages';
import { rereadNotice } from './reread';

const LEAST_DAYS_SEARCHED = 90;
const WANTED_FOR = 30 * SECOND;
const BODIES_AT_ONCE = 5;
// A letter that was asked for is fetched even if the search has ended.
const LETTERS_AHEAD = 30;
// A post whose page has failed for this long is searched by its title alone, as a private one is.
const INTERVALS_TO_GIVE_UP = 6;

interface Unsearched {
  id: string;
  boardId: string;
  sortKey: string;
  bodyPending: number;
  failingSince: number | null;
}

/** The start of the school year, and at least 90 days ago. */
function searchHorizon(now: number): SeoulDate {
  const [yearStart, least] = [
    `${schoolYearAt(now)}-03-01`,
    addDays(seoulDate(now), -LEAST_DAYS_SEARCHED),
  ];
  return yearStart < least ? yearStart : least;
}

/** The notices whose body or letters have yet to be read, newest first. */
function unsearchedNotices(
  context: Context,
  boardIds: readonly string[],
  since: SeoulDate,
): Promise<Unsearched[]> {
  const standing = context.db
    .selectFrom('notices')
    .select(['id', 'boardId', 'sortKey', 'bodyPending', 'failingSince'])
    .where('boardId', 'in', ['', ...boardIds])
    .where('sortKey', '>=', since)
    .where('withdrawn', '=', 0);
  const givenUpAt =
    context.clock.now() - intervals(context, INTERVALS_TO_GIVE_UP);
  return standing
    .where('bodyPending', '=', sql.lit(1))
    .where('pageGone', '=', 0)
    .where(({ eb, or }) =>
      or([eb('failingSince', 'is', null), eb('failingSince', '>', givenUpAt)]),
    )
    .unionAll(
      standing.where(({ exists, selectFrom }) =>
        exists(
          selectFrom('attachments')
            .select('noticeId')
            .whereRef('noticeId', '=', 'notices.id')
            .where('role', '=', sql.lit('file' as const))
            .where('status', '=', sql.lit('pending' as const)),
        ),
      ),
    )
    .orderBy('sortKey', 'desc')
    .execute();
}

/** From the newest back, so that what has been searched is always one stretch of time. */
async function readBack(
  context: Context,
  boardId: string,
  since: SeoulDate,
  demand: Demand,
): Promise<void> {
  const { db } = context;
  for (let goesOn = true; goesOn;) {
    const [withoutBody, withLetters] = partition(
      await unsearchedNotices(context, [boardId], since),
      notice => notice.bodyPending === 1,
    );
    await requestAttachments(
      db,
      context,
      withLetters.slice(0, LETTERS_AHEAD).map(({ id }) => id),
    );
    // A page that has failed is tried again at its own time.
    const untried = withoutBody
      .filter(notice => notice.failingSince === null)
      .slice(0, BODIES_AT_ONCE);
    const board = await boardWithId(db, boardId);
    if (untried.length > 0) {
      await Promise.all(
        untried.map(({ id }) => rereadNotice(context, id, demand)),
      );
    } else if (board?.listedSince === null) {
      return sweepBoard(context, board, demand);
    } else {
      goesOn =
        board !== undefined &&
        board.listedSince > since &&
        (await readOlderPosts(context, board, demand));
    }
  }
}

/** Tells how far back a search of the boards is whole, and has them read further back for as long as it is asked. */
export async function coverHistory(
  context: Context,
  boardIds: readonly string[],
): Promise<SearchCoverage> {
  const { db, clock, sites, log } = context;
  const since = searchHorizon(clock.now());
  const tomorrow = addDays(seoulDate(clock.now()), 1);
  const boards = await db
    .selectFrom('boards')
    .select(['id', 'status', 'reason', 'lastPolledAt', 'listedSince'])
    .where('id', 'in', ['', ...boardIds])
    .execute();
  const unsearched = await unsearchedNotices(context, boardIds, since);

  let searchedSince = since;
  for (const { id, status, reason, lastPolledAt, listedSince } of boards) {
    // A board that the school does not show has nothing to be searched.
    if (lastPolledAt === null && reason !== null && reason !== 'siteDown') {
      continue;
    }
    const newest = unsearched.find(notice => notice.boardId === id);
    const limits = [
      lastPolledAt === null ? tomorrow : (listedSince ?? tomorrow),
      newest ? addDays(postedDate(newest.sortKey), 1) : since,
    ].filter(date => date > since);
    searchedSince = [searchedSince, ...limits].sort().at(-1) ?? since;
    if (limits.length > 0 && status === 'ok') {
      const demand = {
        lane: 'background',
        purpose: 'history',
        signal: AbortSignal.timeout(WANTED_FOR),
      } as const;
      sites
        .share(`history ${id}`, demand, joint =>
          readBack(context, id, since, joint),
        )
        .catch(asSourceError)
        .catch(ignoreQueued)
        .catch(error =>
          log.error({ err: error, id }, 'could not read history'),
        );
    }
  }
  return {
    searchedSince: searchedSince < tomorrow ? searchedSince : tomorrow,
    complete: searchedSince === since,
  };
}
