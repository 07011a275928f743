import { z } from 'zod';

/** A file as the school's page names it. */
export const attachmentSchema = z.object({ name: z.string(), url: z.string() });
export type Attachment = z.infer<typeof attachmentSchema>;

export const attachmentStatusSchema = z.enum([
  'pending',
  'ready',
  'unreadable',
]);
export type AttachmentStatus = z.infer<typeof attachmentStatusSchema>;

export const unreadableReasonSchema = z.enum([
  'locked',
  'damaged',
  'tooLarge',
  'unknownFormat',
  'empty',
  'loginNeeded',
  'robots',
  'removed',
  'siteDown',
]);
export type UnreadableReason = z.infer<typeof unreadableReasonSchema>;

export const noticeAttachmentSchema = attachmentSchema.extend({
  id: z.string(),
  status: attachmentStatusSchema,
  reason: unreadableReasonSchema.nullable(),
});
export type NoticeAttachment = z.infer<typeof noticeAttachmentSchema>;

export const attachmentContentSchema = noticeAttachmentSchema
  .pick({ status: true, reason: true })
  .extend({
    /** Told from the bytes. Null unless the file is ready. */
    kind: z.enum(['hwp', 'hwpx', 'pdf', 'image']).nullable(),
    html: z.string(),
    text: z.string(),
    /** A PDF's pages as pictures, at addresses relative to the backend. */
    pages: z.array(
      z.object({ url: z.string(), width: z.int(), height: z.int() }),
    ),
    /** Reflow would scramble a table, or the pages are scans. */
    pagesLead: z.boolean(),
    /** The web addresses in its QR codes. */
    links: z.array(z.string()),
  });
export type AttachmentContent = z.infer<typeof attachmentContentSchema>;
