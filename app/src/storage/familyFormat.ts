import { z } from 'zod';

// Objects are loose and kinds are plain text, so that what this release does not know is kept.

const alertsSchema = z.looseObject({
  pushEnabled: z.boolean(),
  mutedWords: z.array(z.string()),
});

const childSchema = z.looseObject({
  id: z.string(),
  position: z.number(),
  label: z.string(),
  schoolId: z.string(),
  schoolType: z.string(),
  school: z.looseObject({
    id: z.string(),
    name: z.string(),
    phone: z.string(),
  }),
  classId: z.string().nullable(),
  className: z.string().nullable(),
  grade: z.number().nullable(),
  schoolYear: z.number().nullable(),
  extraBoardIds: z.array(z.string()),
  /** By kind of board, so that a switch outlasts a move to another class or school. */
  alerts: z.record(z.string(), alertsSchema),
  /** By kind of board. */
  followedAt: z.record(z.string(), z.string()),
});

/** Takes a deleted child's key in one write, and stays: a restored server may bring the child back at any time. */
export const DELETED_CHILD = { deleted: true } as const;
export const childOrDeletedSchema = z.union([
  childSchema,
  z.object({ deleted: z.literal(true) }).transform(() => DELETED_CHILD),
]);

const noticeStampSchema = z.looseObject({
  id: z.string(),
  version: z.number(),
  contentKey: z.string(),
  order: z.string(),
});

export const followedBoardSchema = z.looseObject({
  id: z.string(),
  boardId: z.string(),
  kind: z.string(),
  extra: z.boolean(),
  status: z.string(),
  reason: z.string().nullable(),
  revision: z.number(),
  newestNotice: z
    .looseObject({ id: z.string(), title: z.string(), postedAt: z.string() })
    .nullable(),
  recentNotices: z.array(noticeStampSchema),
});

export const deviceSchema = z.looseObject({
  id: z.guid(),
  /** Devices that the parent erased, until the server has confirmed it. */
  erasedIds: z.array(z.string()),
});

export const settingsSchema = z.looseObject({
  /** Missing until the parent or the server has named them. */
  quiet: z
    .looseObject({ enabled: z.boolean(), start: z.string(), end: z.string() })
    .optional(),
  backgroundService: z.boolean(),
  /** Null after a refusal, and missing until the parent has been asked. */
  pushToken: z.string().nullish(),
  dismissedOffers: z.array(z.string()),
});

export const serverCopySchema = z.looseObject({
  lastRefresh: z.number().nullable(),
  inStepAt: z.number().nullish(),
  unapplied: z.record(
    z.string(),
    z.looseObject({
      refusal: z.string().optional(),
      isAbsent: z.boolean().optional(),
    }),
  ),
});

export const readMarkShardSchema = z.record(
  z.string(),
  z.looseObject({ contentKey: z.string(), readAt: z.number() }),
);

export const markedUnreadSchema = z.array(
  noticeStampSchema.extend({ boardId: z.string() }),
);

export const instantSchema = z.number();

export const textListSchema = z.array(z.string());

const READ_MARK_SHARDS = 31;

/** Read marks are spread over several values, so that none is large and a new mark rewrites little. */
export function shardOf(noticeId: string): number {
  let shard = 0;
  for (let index = 0; index < noticeId.length; index += 1) {
    shard = (shard * 3 + noticeId.charCodeAt(index)) % READ_MARK_SHARDS;
  }
  return shard;
}
