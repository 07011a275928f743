import { LIMITS } from '@notice-board/contract';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import { SourceError } from '../sites/errors';
import { changeBoard, updateBoard } from '../boards/store';
import { sortKeyOf } from './matchPosts';
import { PageWalk } from './pageWalk';
import { readUnstored, storePosts } from './storePosts';

const MOST_PAGES = 30;

/** Stores, without alerts, the next posts below those that we hold. Gives the board's new completeDownTo. */
export async function storeOlderPosts(
  context: Context,
  board: BoardRow,
): Promise<string> {
  const { db, sites } = context;
  const first = await sites.readList(board.locator ?? '');
  const { held } = await db
    .selectFrom('notices')
    .select(({ fn }) => fn.countAll<number>().as('held'))
    .where('boardId', '=', board.id)
    .where('sortKey', '>=', board.completeDownTo)
    .where('withdrawn', '=', 0)
    .executeTakeFirstOrThrow();

  // Posts come and go, so the page that our oldest stands on is a guess. Step back until one overlaps.
  let pageNo =
    Math.max(
      1,
      Math.ceil(
        held / Math.max(1, first.posts.filter(post => !post.pinned).length),
      ),
    ) + 1;
  let walk: PageWalk;
  do {
    walk = new PageWalk(first);
    await walk.read(--pageNo);
  } while (
    pageNo > 1 &&
    !walk.posts.some(
      post => !post.pinned && sortKeyOf(post) >= board.completeDownTo,
    )
  );

  // A post above the completeDownTo, or a pinned one, may be news, which only a poll may store.
  const older = (): typeof walk.posts =>
    walk.posts
      .slice(
        walk.posts.findLastIndex(
          post => sortKeyOf(post) >= board.completeDownTo,
        ) + 1,
      )
      .filter(post => !post.pinned);
  for (
    const lastPage = pageNo + MOST_PAGES;
    !walk.ended && older().length < LIMITS.noticePageSize && pageNo < lastPage;
  ) {
    await walk.read(++pageNo);
  }
  if (walk.completeDownTo >= board.completeDownTo) {
    throw new SourceError(
      'notUnderstood',
      'The board’s older pages lead nowhere.',
    );
  }
  const reading = await readUnstored(context, sites, board, {
    posts: older(),
    fromTop: false,
  });
  await changeBoard(context, board.id, async (trx, locked) => {
    await storePosts(trx, context, locked, reading);
    await updateBoard(trx, locked, {
      completeDownTo:
        locked.completeDownTo === board.completeDownTo
          ? walk.completeDownTo
          : locked.completeDownTo,
    });
  });
  return walk.completeDownTo;
}
