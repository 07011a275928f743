import { z } from 'zod';

export const errorCodeSchema = z.enum([
  'invalid_request',
  'unknown_device',
  'not_found',
  'class_board_limit',
  'school_board_limit',
  'student_limit',
  'duplicate_student',
  'too_large',
  'rate_limited',
  // No failure: the work waits for its turn at the school's server, and the caller asks again.
  'queued',
  'source_unavailable',
  'busy',
  'internal',
]);
export type ErrorCode = z.infer<typeof errorCodeSchema>;

/** Why a school site, or one board on it, cannot be read. */
export const unavailableReasonSchema = z.enum([
  'siteDown',
  'removed',
  'loginNeeded',
  'robots',
  'unsupportedPlatform',
  'notUnderstood',
]);
export type UnavailableReason = z.infer<typeof unavailableReasonSchema>;

export const errorBodySchema = z.object({
  code: errorCodeSchema,
  /** In the device's language, fit to show. */
  message: z.string(),
  /** With `source_unavailable`, which is a 424: the app takes a 5xx for being offline. */
  reason: unavailableReasonSchema.optional(),
});
export type ErrorBody = z.infer<typeof errorBodySchema>;
