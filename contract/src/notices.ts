import { z } from 'zod';
import { noticeAttachmentSchema } from './attachments';
import type { SeoulDate } from './dates';
import { LIMITS } from './limits';
import { listOf } from './lists';
import { typedLineSchema } from './text';

export const earlierContentSchema = z.object({
  contentKey: z.string(),
  title: z.string(),
  bodyText: z.string(),
  fileNames: z.array(z.string()),
  /** The correction also added, removed or replaced a picture. */
  picturesChanged: z.boolean(),
  /** The files that it replaced under the same name. */
  replacedFileNames: z.array(z.string()),
});
export type EarlierContent = z.infer<typeof earlierContentSchema>;

export const noticeSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  sourcePostId: z.string(),
  sourceUrl: z.string(),
  title: z.string(),
  /** The start of the teacher's words, or a file's name when there are none. */
  preview: z.string(),
  /** Pictures are `/pictures/{token}`, relative to the backend. */
  bodyHtml: z.string(),
  bodyText: z.string(),
  /** The post's own page could not be read yet, so only the list's facts are known. */
  bodyPending: z.boolean(),
  /** Only the start of the body, or none of it, is here. */
  bodyTooLarge: z.boolean(),
  /** The web addresses in the QR codes of the body's pictures. */
  links: z.array(z.string()),
  author: z.string(),
  /** `2027-01-06T14:30:00+09:00`, or `2027-01-06` when the site gives no time. */
  postedAt: z.string(),
  /** Sorts the notices of different boards as text: a later notice has the greater one. */
  order: z.string(),
  attachments: z.array(noticeAttachmentSchema),
  /** The post shows files whose addresses could not be read. */
  hasUnlistedFiles: z.boolean(),
  pinned: z.boolean(),
  edited: z.boolean(),
  /** 1 as first stored. Each correction raises it to a value that it never had. */
  version: z.int(),
  /** The same for the same content, in any database. Empty while it is not known. */
  contentKey: z.string(),
  /** What it said before each correction, newest first. */
  earlier: z.array(earlierContentSchema),
  /** The school deleted the post: its body and attachments are empty. */
  withdrawn: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

export const FIRST_VERSION = 1;

/**
 * Whether a read mark, which holds the content key that was read, covers the notice as it is now.
 * Where either key is not known, only a correction makes the notice unread again.
 * A key's tail tells of replaced files, which an emptied database knows nothing of.
 */
export function isReadAs(
  markedKey: string | undefined,
  { version, contentKey }: Pick<Notice, 'version' | 'contentKey'>,
): boolean {
  return (
    markedKey !== undefined &&
    (markedKey === contentKey ||
      (version === FIRST_VERSION &&
        (!markedKey || markedKey.startsWith(contentKey))))
  );
}

export function postedDate(postedAt: string): SeoulDate {
  return postedAt.slice(0, 'YYYY-MM-DD'.length);
}

export const timelineQuerySchema = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.noticePageMaxSize)
    .default(LIMITS.noticePageSize),
  q: typedLineSchema(0, LIMITS.queryMaxLength).optional(),
  /** Only this student's boards. */
  studentId: z.string().max(100).optional(),
});
export type TimelineQuery = z.infer<typeof timelineQuerySchema>;

export const noticeQuerySchema = timelineQuerySchema
  .omit({ studentId: true })
  .extend({
    /** Only the notices that were added or changed after this revision of the board. */
    changedSince: z.coerce.number().int().min(0).optional(),
    pinned: z.stringbool().optional(),
  });
export type NoticeQuery = z.infer<typeof noticeQuerySchema>;

export const noticeDetailQuerySchema = z.object({
  /** Seconds to wait for the post to be read again. */
  wait: z.coerce.number().min(0).max(LIMITS.noticeWaitSeconds).default(0),
});

export const noticeDetailSchema = noticeSchema.extend({
  /** The latest reading of its page failed, so a correction may have been missed. */
  rereadFailed: z.boolean(),
});
export type NoticeDetail = z.infer<typeof noticeDetailSchema>;

const listedNoticeSchema = noticeSchema.extend({
  /** With `q`: the words around the first match. */
  matchedLine: z.string().optional(),
});

export const searchCoverageSchema = z.object({
  /** Every post from this date on has been searched. */
  searchedSince: z.string(),
  /** False while older posts are being read, and asking again gives more. */
  complete: z.boolean(),
});
export type SearchCoverage = z.infer<typeof searchCoverageSchema>;

const withQuery = searchCoverageSchema.partial().shape;

export const noticeListSchema = listOf(listedNoticeSchema).extend(withQuery);
export type NoticeList = z.infer<typeof noticeListSchema>;

export const timelineSchema = listOf(
  listedNoticeSchema.extend({ studentIds: z.array(z.string()) }),
).extend(withQuery);
export type Timeline = z.infer<typeof timelineSchema>;
