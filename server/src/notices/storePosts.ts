import { postedDate } from '@notice-board/contract';
import { chunk, range } from 'es-toolkit';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { BoardRow, NoticeRow } from '../db/tables/notices';
import { SourceError } from '../sites/errors';
import { within } from '../util/waiting';
import { shortHash } from '../util/shortHash';
import type { ListedPost, SiteReader } from '../sites/types';
import { forgetPostIds, locationOf } from '../boards/store';
import {
  fullTitle,
  NO_CONTENT,
  readContent,
  storeContent,
  type Content,
} from './content';
import {
  matchPosts,
  noticesNear,
  sortKeyOf,
  type KnownNotice,
  type Listing,
} from './matchPosts';
import { nextCheck } from '../polling/schedule';

const ROWS_PER_INSERT = 50;

export interface FetchedPosts extends Listing {
  /** Of the posts that were not stored yet. */
  contents: Map<string, Content>;
}

export interface Stored {
  /** Oldest first. */
  added: NoticeRow[];
  /** The notices near the listed posts that the list no longer has. */
  unlisted: KnownNotice[];
  /** Set when all stored notices had lost their ids: the sort key of the newest that was recognised. */
  recognisedUpTo?: string;
  changed: boolean;
}

/** The contents that could be read soon, by post id. The rest are read later. */
async function readContents(
  context: Context,
  reader: SiteReader,
  board: BoardRow,
  posts: ListedPost[],
): Promise<Map<string, Content>> {
  const waiting = [...posts];
  const contents = new Map<string, Content>();
  const work = async (): Promise<void> => {
    for (let post = waiting.shift(); post; post = waiting.shift()) {
      const content = await readContent(
        context,
        reader,
        locationOf(board) as never,
        post,
      );
      if (!(content instanceof SourceError)) {
        contents.set(post.sourcePostId, content);
      }
    }
  };
  await within(4000, Promise.all(range(4).map(work)));
  waiting.length = 0;
  return new Map(contents);
}

/** The slow part of storing posts, which is done before the transaction. */
export async function readUnstored(
  context: Context,
  reader: SiteReader,
  board: BoardRow,
  listing: Listing,
): Promise<FetchedPosts> {
  const { fresh } = matchPosts(
    listing,
    await noticesNear(context.db, board.id, listing.posts),
    board.completeDownTo,
  );
  return {
    ...listing,
    contents: await readContents(context, reader, board, fresh.reverse()),
  };
}

function rowOf(
  context: Context,
  boardId: string,
  post: ListedPost,
  content: Content | undefined,
): NoticeRow {
  const { sourcePostId, title, postedAt, url } = post;
  const storedAt = context.clock.now();
  const columns = { ...NO_CONTENT, postedAt, ...content?.columns };
  return {
    ...columns,
    id: shortHash(boardId, sourcePostId, postedDate(postedAt), title),
    boardId,
    sourcePostId,
    currentPostId: sourcePostId,
    sortKey: sortKeyOf(post),
    sourceUrl: url,
    title: fullTitle(title, columns.pageTitle),
    pinned: Number(post.pinned),
    edited: 0,
    version: 1,
    earlier: '[]',
    revision: 0,
    withdrawn: 0,
    storedAt,
    checkAt: content ? nextCheck(context, { ...columns, storedAt }) : storedAt,
  };
}

/** What the list says anew of a stored notice. Its own page is then read for the rest. */
function changesTo(
  notice: KnownNotice,
  post: ListedPost,
  now: number,
): Partial<NoticeRow> {
  const { sourcePostId, url } = post;
  const title = fullTitle(post.title, notice.title);
  return {
    ...(post.pinned && !notice.pinned && { pinned: 1 }),
    ...(url !== notice.sourceUrl && { sourceUrl: url }),
    ...(sourcePostId !== notice.currentPostId && {
      sourcePostId,
      currentPostId: sourcePostId,
      sortKey: sortKeyOf(post),
      checkAt: now,
    }),
    ...(title !== notice.title && { title, checkAt: now }),
    ...(notice.withdrawn === 1 && {
      withdrawn: 0,
      bodyPending: 1,
      checkAt: now,
    }),
  };
}

/** Brings a locked board's notices in line with the listed posts. */
export async function storePosts(
  trx: Db,
  context: Context,
  board: BoardRow,
  reading: FetchedPosts,
): Promise<Stored> {
  const { posts, contents } = reading;
  const near = await noticesNear(trx, board.id, posts);
  const { known, fresh, renumbered } = matchPosts(
    reading,
    near,
    board.completeDownTo,
  );
  if (renumbered) {
    await forgetPostIds(trx, board.id);
    near.forEach(notice =>
      Object.assign(notice, { currentPostId: null, pinned: 0 }),
    );
  }
  let changed = fresh.length > 0;
  for (const [post, notice] of known) {
    const changes = changesTo(notice, post, context.clock.now());
    if (Object.keys(changes).length > 0) {
      await trx
        .updateTable('notices')
        .set(changes)
        .where('id', '=', notice.id)
        .execute();
      changed = true;
    }
  }
  const rows = fresh.map(post =>
    rowOf(context, board.id, post, contents.get(post.sourcePostId)),
  );
  const added: NoticeRow[] = [];
  for (const part of chunk(rows, ROWS_PER_INSERT)) {
    const inserted = await trx
      .insertInto('notices')
      .values(part)
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .execute();
    added.push(...part.filter(row => inserted.some(({ id }) => id === row.id)));
  }
  for (const { id, sourcePostId } of added) {
    const content = contents.get(sourcePostId);
    if (content) {
      await storeContent(trx, context, id, content);
    }
  }
  const listed = new Set(known.values());
  return {
    added,
    unlisted: near.filter(
      notice => notice.currentPostId !== null && !listed.has(notice),
    ),
    recognisedUpTo:
      near.length > 0 && near.every(notice => notice.currentPostId === null)
        ? ['', ...[...known.keys()].map(sortKeyOf)].sort().at(-1)
        : undefined,
    changed,
  };
}
