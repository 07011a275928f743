import type { Notice } from '@notice-board/contract';
import { pick } from 'es-toolkit';
import { presentAttachments } from '../attachments/present';
import type { Db } from '../db/database';
import type { NoticeRow } from '../db/tables/notices';

const SHOWN_AS_STORED = [
  'id',
  'boardId',
  'sourcePostId',
  'sourceUrl',
  'title',
  'preview',
  'bodyText',
  'author',
  'postedAt',
  'version',
  'contentKey',
] as const;

/** What `presentNotices` needs of each row. */
export const NOTICE_COLUMNS = [
  ...SHOWN_AS_STORED,
  'sortKey',
  'bodyHtml',
  'bodyPending',
  'bodyTooLarge',
  'hasUnlistedFiles',
  'pinned',
  'edited',
  'earlier',
  'withdrawn',
] as const;

export type ShownRow = Pick<NoticeRow, (typeof NOTICE_COLUMNS)[number]>;

// A withdrawn notice keeps its content in the database for a while, in case it comes back.
const HIDDEN = {
  preview: '',
  bodyHtml: '',
  bodyText: '',
  bodyPending: false,
  bodyTooLarge: false,
  links: [],
  attachments: [],
  hasUnlistedFiles: false,
  earlier: [],
} satisfies Partial<Notice>;

export function isShown(column: string): boolean {
  return NOTICE_COLUMNS.some(shown => shown === column);
}

/** The rows as the API gives them, in the same order. */
export async function presentNotices(
  db: Db,
  rows: readonly ShownRow[],
): Promise<Notice[]> {
  const attachmentsOf = await presentAttachments(db, rows);
  return rows.map(row => ({
    order: row.sortKey,
    bodyPending: row.bodyPending === 1,
    bodyTooLarge: row.bodyTooLarge === 1,
    hasUnlistedFiles: row.hasUnlistedFiles === 1,
    pinned: row.pinned === 1,
    edited: row.edited === 1,
    earlier: JSON.parse(row.earlier),
    withdrawn: row.withdrawn === 1,
    ...pick(row, SHOWN_AS_STORED),
    ...attachmentsOf(row),
    ...(row.withdrawn === 1 && HIDDEN),
  }));
}
