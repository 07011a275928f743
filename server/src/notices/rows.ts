import { FIRST_VERSION, type EarlierContent } from '@notice-board/contract';
import { pick } from 'es-toolkit';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { prepared } from '../db/prepared';
import type { NoticeRow } from '../db/tables/notices';
import { shortHash } from '../util/shortHash';
import { NO_CONTENT, type Content } from './content';
import type { AddedPost } from './reconcile';
import { freshAtOf, nextReread } from './schedule';
import { fullTitle } from './titles';

const MOST_EARLIER = 10;

const readNotice = prepared((db, { id }: { id: string }) =>
  db.selectFrom('notices').selectAll().where('id', '=', id),
);

export async function noticeWithId(
  db: Db,
  id: string,
): Promise<NoticeRow | undefined> {
  return (await readNotice(db, { id }))[0];
}

export const updateNotice = prepared(
  (db, { id, ...changes }: Partial<NoticeRow> & Pick<NoticeRow, 'id'>) =>
    db.updateTable('notices').set(changes).where('id', '=', id),
);

/** A notice of which only the list's facts are known, and whose body nobody has asked for. */
export function listedNotice(
  boardId: string,
  post: AddedPost,
  now: number,
): NoticeRow {
  const { id, sourcePostId, position, sortKey, postedAt, title } = post;
  return {
    id,
    boardId,
    sourcePostId,
    currentPostId: sourcePostId,
    sourceUrl: post.url,
    position,
    sortKey,
    postedAt,
    title,
    pinned: Number(post.pinned),
    edited: 0,
    version: FIRST_VERSION,
    earlier: '[]',
    revision: 0,
    unlisted: 0,
    withdrawn: 0,
    missingSince: null,
    storedAt: now,
    freshAt: freshAtOf(post, now),
    checkAt: null,
    leasedUntil: 0,
    openedAt: 0,
    failingSince: null,
    pageGone: 0,
    ...NO_CONTENT,
  };
}

/** The version follows the clock, so a restore repeats none. */
function asCorrected(
  notice: NoticeRow,
  earlier: EarlierContent,
  now: number,
): Partial<NoticeRow> {
  return {
    edited: 1,
    version: Math.max(notice.version + 1, now),
    earlier: JSON.stringify(
      [earlier, ...JSON.parse(notice.earlier)].slice(0, MOST_EARLIER),
    ),
  };
}

/** Where a post's page cannot be read its title is all that parents have, so only the list can tell of a correction. */
export function withListedTitle(
  notice: NoticeRow,
  title: string,
  now: number,
): Partial<NoticeRow> {
  if (!notice.bodyPending || fullTitle(notice.title, title) === title) {
    return {};
  }
  const earlier = {
    ...pick(notice, ['contentKey', 'title', 'bodyText']),
    fileNames: [],
    picturesChanged: false,
    replacedFileNames: [],
  };
  return { ...asCorrected(notice, earlier, now), contentKey: shortHash(title) };
}

/** What a notice's row takes from a good read of its own page. */
export function withContent(
  context: Context,
  notice: NoticeRow,
  { columns, earlier }: Content,
): Partial<NoticeRow> {
  const now = context.clock.now();
  const { pageTitle, bodyTooLarge } = columns;
  return {
    ...columns,
    title:
      notice.title === notice.pageTitle
        ? pageTitle
        : fullTitle(notice.title, pageTitle),
    ...(earlier && asCorrected(notice, earlier, now)),
    ...(bodyTooLarge === 1 && { openedAt: now }),
    withdrawn: 0,
    missingSince: null,
    failingSince: null,
    pageGone: 0,
    checkAt: nextReread(context, { ...notice, bodyTooLarge }),
  };
}
