import { z } from 'zod';
import { LIMITS } from './limits';
import { idSchema } from './lists';

export const pushPayloadSchema = z.object({
  title: z.string(),
  body: z.string(),
  data: z.object({ noticeId: z.string(), studentId: z.string() }),
});
export type PushPayload = z.infer<typeof pushPayloadSchema>;

export const pushSchema = pushPayloadSchema.extend({
  id: z.string(),
  /** The expanded text. Empty while the post's body has not been read. */
  preview: z.string(),
});
export type Push = z.infer<typeof pushSchema>;

export const pushSyncSchema = z.object({
  ack: z.array(idSchema).max(LIMITS.pushBatchSize).default([]),
  wait: z.number().min(0).max(LIMITS.pushWaitSeconds).default(0),
});
export type PushSync = z.infer<typeof pushSyncSchema>;
