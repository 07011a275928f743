import { DAY, seoulDate } from '@notice-board/contract';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow, NoticeRow } from '../db/tables/notices';
import { findSchool } from '../directory/findSchool';
import { batched } from '../util/batched';
import { queuePushes } from '../push/queue';
import { asSourceError, SourceError } from '../sites/errors';
import type { FirstPage, ListedPost, SiteReader } from '../sites/types';
import type { BoardFinder } from '../boards/lookUp';
import { changeBoard, setBoardLocation, updateBoard } from '../boards/store';
import {
  isBelowFrontier,
  lastInSequence,
  sortKeyOf,
} from '../notices/matchPosts';
import { readUnstored, storePosts, type Stored } from '../notices/storePosts';
import { readNewPages } from './readNewPages';
import { markFailed, markPolled } from './outcomes';
import { oldestNewsDate } from './schedule';

// Nearly every poll finds nothing new, and these share their commits.
const UNCHANGED = { maxBatchSize: 200, restMs: 40 };

// So a board may have moved this long before we learn of it.
const LOOK_UP_GAP = DAY;

export type PollOutcome = 'unchanged' | 'changed' | 'failed';

/** The added notices that parents are alerted to. */
function newsAmong(
  { added, recognisedUpTo }: Stored,
  { lastPolledAt, completeDownTo }: BoardRow,
): string[] {
  if (lastPolledAt === null) {
    return [];
  }
  const isNews = ({ sortKey }: NoticeRow): boolean =>
    recognisedUpTo === undefined
      ? sortKey >= oldestNewsDate(lastPolledAt) &&
        !isBelowFrontier(sortKey, completeDownTo)
      : // When ids no longer tell what is new, only the date and the order can.
        sortKey >= seoulDate(lastPolledAt - LOOK_UP_GAP) &&
        sortKey > recognisedUpTo;
  return added.filter(isNews).map(notice => notice.id);
}

/** Unpins what is no longer pinned, and has the page of a post that left its place read. Tells whether a notice changed. */
async function noteAbsences(
  trx: Db,
  now: number,
  boardId: string,
  posts: ListedPost[],
  { unlisted }: Stored,
): Promise<boolean> {
  const last = lastInSequence(posts);
  const vanished = unlisted.filter(
    notice =>
      !notice.withdrawn &&
      (!last || notice.pinned || notice.sortKey > sortKeyOf(last)),
  );
  for (const { id } of vanished) {
    await trx
      .updateTable('notices')
      .set({ checkAt: now })
      .where('id', '=', id)
      .execute();
  }
  const pinnedIds = posts
    .filter(post => post.pinned)
    .map(post => post.sourcePostId);
  const { numUpdatedRows } = await trx
    .updateTable('notices')
    .set({ pinned: 0 })
    .where('boardId', '=', boardId)
    .where('pinned', '=', 1)
    .where('currentPostId', 'not in', ['', ...pinnedIds])
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

export class BoardPoller {
  private readonly markUnchanged = batched(
    UNCHANGED,
    async (ids: readonly string[]) => {
      await markPolled(this.context.db, this.context, ids);
      return [...ids];
    },
  );

  constructor(
    private readonly context: Context,
    private readonly finder: BoardFinder,
    private readonly stopping: AbortSignal,
  ) {}

  async poll(claimed: BoardRow, onIdle: () => void): Promise<PollOutcome> {
    const isLookUpDue =
      claimed.locator === null ||
      this.context.clock.now() - claimed.lookedUpAt >= LOOK_UP_GAP;
    let board = claimed;
    let outcome =
      board.locator === null
        ? undefined
        : await this.read(board, board.locator).catch(asSourceError);
    // A site that has only just gone down has not moved its board.
    if (
      isLookUpDue ||
      (outcome instanceof SourceError &&
        (outcome.reason !== 'siteDown' || board.failures > 0))
    ) {
      const found = await this.finder.find(
        await findSchool(this.context.db, board.schoolId),
        board,
      );
      if (found instanceof SourceError) {
        outcome ??= found;
      } else {
        board =
          (await changeBoard(this.context, board.id, (trx, locked) =>
            setBoardLocation(trx, this.context, locked, found),
          )) ?? board;
        outcome =
          board.locator === claimed.locator
            ? outcome
            : await this.read(board, found.listUrl).catch(asSourceError);
      }
    }
    if (outcome === 'unchanged') {
      onIdle();
      await this.markUnchanged(board.id);
    }
    if (!(outcome instanceof SourceError)) {
      return outcome ?? 'unchanged';
    }
    // A request that our own shutdown cut off says nothing of the site.
    if (!this.stopping.aborted) {
      await markFailed(this.context, board, outcome);
    }
    return 'failed';
  }

  private async read(board: BoardRow, listUrl: string): Promise<PollOutcome> {
    const { sites } = this.context;
    const reader = board.status === 'pending' ? sites : sites.background;
    const first = await reader.readListIfChanged(listUrl, board.fingerprint);
    if (!first) {
      return 'unchanged';
    }
    await this.store(board, reader, first);
    return 'changed';
  }

  /** The notices, their pushes and the board's progress are one transaction. */
  private async store(
    claimed: BoardRow,
    reader: SiteReader,
    first: FirstPage,
  ): Promise<void> {
    const { context } = this;
    const { posts, completeDownTo, failure } = await readNewPages(
      context.db,
      claimed,
      first,
    );
    const reading = await readUnstored(context, reader, claimed, {
      posts,
      fromTop: true,
    });
    const alerted = await changeBoard(
      context,
      claimed.id,
      async (trx, board) => {
        const stored = await storePosts(trx, context, board, reading);
        const unpinned = await noteAbsences(
          trx,
          context.clock.now(),
          board.id,
          posts,
          stored,
        );
        await updateBoard(trx, board, {
          revision: board.revision + Number(stored.changed || unpinned),
          completeDownTo: completeDownTo ?? board.completeDownTo,
          fingerprint: failure ? null : first.fingerprint,
        });
        await markPolled(trx, context, [board.id]);
        return queuePushes(trx, context, board.id, newsAmong(stored, board));
      },
    );
    if (alerted?.length) {
      context.signals.send('pushesChanged', alerted);
    }
    if (failure) {
      throw failure;
    }
  }
}
