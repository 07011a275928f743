import { z } from 'zod';
import type { SeoulDate } from './dates';
import type { Locale } from './devices';
import { LIMITS } from './limits';
import { typedLineSchema } from './text';

export const boardKindSchema = z.enum([
  'classNotice',
  'schoolNotice',
  'homeLetter',
]);
export type BoardKind = z.infer<typeof boardKindSchema>;

export const BOARD_KIND_NAMES: Record<Locale, Record<BoardKind, string>> = {
  ko: {
    classNotice: '알림장',
    schoolNotice: '공지사항',
    homeLetter: '가정통신문',
  },
  en: {
    classNotice: 'Class notice',
    schoolNotice: 'School notice',
    homeLetter: 'Home letter',
  },
};

export const attachmentSchema = z.object({ name: z.string(), url: z.string() });
export type Attachment = z.infer<typeof attachmentSchema>;

export const noticeSchema = z.object({
  id: z.string(),
  boardId: z.string(),
  sourcePostId: z.string(),
  sourceUrl: z.string(),
  title: z.string(),
  /** Pictures are `/pictures/{token}`, relative to the backend. */
  bodyHtml: z.string(),
  bodyText: z.string(),
  /** The post's own page could not be read yet, so only the list's facts are known. */
  bodyPending: z.boolean(),
  author: z.string(),
  /** `2027-01-06T14:30:00+09:00`, or `2027-01-06` when the site gives no time. */
  postedAt: z.string(),
  attachments: z.array(attachmentSchema),
  pinned: z.boolean(),
  edited: z.boolean(),
  /** The school deleted the post: its body and attachments are empty. */
  withdrawn: z.boolean(),
});
export type Notice = z.infer<typeof noticeSchema>;

export function postedDate(postedAt: string): SeoulDate {
  return postedAt.slice(0, 'YYYY-MM-DD'.length);
}

export const noticeQuerySchema = z.object({
  cursor: z.string().max(300).optional(),
  limit: z.coerce
    .number()
    .int()
    .min(1)
    .max(LIMITS.noticePageMaxSize)
    .default(LIMITS.noticePageSize),
  q: typedLineSchema(0, LIMITS.queryMaxLength).optional(),
});
export type NoticeQuery = z.infer<typeof noticeQuerySchema>;
