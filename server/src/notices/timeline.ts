import {
  isForGrade,
  type Timeline,
  type TimelineQuery,
} from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import { sql, type SqlBool } from 'kysely';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { isAmong, prepared } from '../db/prepared';
import { ApiError } from '../http/errors';
import { withApiDeadline } from '../sites/apiDeadline';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, QueuedError } from '../sites/errors';
import { coverHistory } from './history';
import { readOlderPosts } from './laterPages';
import { requestBodies } from './listNotices';
import { NOTICE_COLUMNS, presentNotices, type ShownRow } from './present';
import { firstHolding, withMatchedLines } from './search';

const CURSOR = /^([\d-]+)\.([\w-]+)$/;

interface Follower {
  studentId: string;
  boardId: string;
  onlyGrade: number | null;
}

const followersOn = prepared((db, { deviceKey }: { deviceKey: number }) =>
  db
    .selectFrom('subscriptions')
    .innerJoin('students', join =>
      join
        .onRef('students.deviceKey', '=', 'subscriptions.deviceKey')
        .onRef('students.id', '=', 'subscriptions.studentId'),
    )
    .select(['studentId', 'boardId', 'onlyGrade'])
    .where('subscriptions.deviceKey', '=', deviceKey)
    .orderBy('position'),
);

function studentsOf(
  { boardId, title }: Pick<ShownRow, 'boardId' | 'title'>,
  followers: Follower[],
): string[] {
  return followers
    .filter(row => row.boardId === boardId && isForGrade(title, row.onlyGrade))
    .map(row => row.studentId);
}

async function plansOfOtherGrades(
  db: Db,
  followers: Follower[],
): Promise<string[]> {
  const boardIds = followers
    .filter(row => row.onlyGrade !== null)
    .map(row => row.boardId);
  const plans =
    boardIds.length > 0
      ? await db
          .selectFrom('notices')
          .select(['id', 'boardId', 'title'])
          .where('boardId', 'in', boardIds)
          .execute()
      : [];
  return plans
    .filter(plan => studentsOf(plan, followers).length === 0)
    .map(plan => plan.id);
}

/** One row more than the page holds. The cursor names a place in the order, so a new post causes no gap and no repeat. */
async function readRows(
  context: Context,
  followers: Follower[],
  { cursor, limit, q }: TimelineQuery,
): Promise<ShownRow[]> {
  const { db } = context;
  const [, sortKey, id] = CURSOR.exec(cursor ?? '') ?? [];
  if (cursor && !id) {
    throw new ApiError(
      'invalid_request',
      'cursor: must be the nextCursor of an earlier page',
    );
  }
  const boardIds = ['', ...followers.map(row => row.boardId)];
  // The ids are sorted apart from the rows, whose bodies are large.
  const sorted = db
    .selectFrom('notices')
    .select('id')
    .where('boardId', 'in', boardIds)
    .where('id', 'not in', ['', ...(await plansOfOtherGrades(db, followers))])
    .$if(Boolean(id), query =>
      query.where(sql<SqlBool>`("sortKey", id) < (${sortKey}, ${id})`),
    )
    .orderBy('sortKey', 'desc')
    .orderBy('id', 'desc');
  const ids = q
    ? ['', ...(await firstHolding(context, sorted, boardIds, q, limit + 1))]
    : sorted.limit(limit + 1);
  return db
    .selectFrom('notices')
    .select(NOTICE_COLUMNS)
    .where('id', 'in', ids)
    .orderBy('sortKey', 'desc')
    .orderBy('id', 'desc')
    .execute();
}

/** The answering boards with posts that we have not listed, each with the sort key down to which it is whole. */
const partlyListed = prepared((db, { boardIds }: { boardIds: string[] }) =>
  db
    .selectFrom('boards')
    .innerJoin('notices', join =>
      join
        .onRef('notices.boardId', '=', 'boards.id')
        .onRef('notices.position', '=', 'boards.completeDownTo'),
    )
    .selectAll('boards')
    .select('sortKey as floor')
    .where(isAmong(db, 'boards.id', { texts: boardIds }))
    .where('status', '=', 'ok')
    .orderBy('floor', 'desc'),
);

/** A page never passes posts that a board has and we lack: they are listed first, or the page ends above them. */
async function readWholePage(
  context: Context,
  deviceKey: number,
  followers: Follower[],
  query: TimelineQuery,
): Promise<{ rows: ShownRow[]; siteHasMore?: boolean }> {
  const { db } = context;
  const readable = new Set(followers.map(row => row.boardId));
  let rows: ShownRow[] = [];
  let floor = '';
  const fill = async (demand: Demand): Promise<void> => {
    const boards = await partlyListed(db, { boardIds: [...readable] });
    rows = await readRows(context, followers, query);
    floor = boards[0]?.floor ?? '';
    const last = rows[query.limit - 1]?.sortKey ?? '';
    const lacking = boards.filter(board => board.floor > last);
    await Promise.all(
      lacking.map(async board => {
        if (
          (await readOlderPosts(context, board, demand).catch(
            asSourceError,
          )) !== true
        ) {
          readable.delete(board.id);
        }
      }),
    );
    return lacking.length > 0 ? fill(demand) : undefined;
  };
  try {
    await withApiDeadline(deviceKey, fill).catch(asSourceError);
    return { rows, siteHasMore: floor !== '' };
  } catch (error) {
    const whole = rows.filter(row => row.sortKey >= floor);
    if (error instanceof QueuedError && whole.length > 0) {
      return { rows: whole, siteHasMore: true };
    }
    throw error;
  }
}

/** The notices of all of a device's boards, or of one student's, newest first and each once. */
export async function readTimeline(
  context: Context,
  deviceKey: number,
  query: TimelineQuery,
): Promise<Timeline> {
  const { db } = context;
  const { q, limit, studentId } = query;
  const family = await followersOn(db, { deviceKey });
  const followers = family.filter(
    row => !studentId || row.studentId === studentId,
  );
  // Before the rows are read, so that it claims nothing that they lack.
  const coverage = q
    ? await coverHistory(context, uniq(followers.map(row => row.boardId)))
    : undefined;
  const { rows, siteHasMore } = q
    ? { rows: await readRows(context, followers, query) }
    : await readWholePage(context, deviceKey, followers, query);

  const notices = await presentNotices(db, rows.slice(0, limit));
  await requestBodies(context, notices);
  const last = notices.at(-1);
  return {
    items: (q ? await withMatchedLines(db, notices, q) : notices).map(
      notice => ({
        ...notice,
        studentIds: studentsOf(notice, family),
      }),
    ),
    nextCursor:
      last && (rows.length > limit || siteHasMore)
        ? `${last.order}.${last.id}`
        : undefined,
    ...coverage,
  };
}
