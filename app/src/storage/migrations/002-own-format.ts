import { groupBy } from 'es-toolkit';
import { z } from 'zod';
import type { StoredText } from '../batches';
import { shardOf } from '../familyFormat';

type Value = [name: string, value: unknown];

const datedSchema = z.looseObject({ id: z.string(), postedAt: z.string() });

const studentSchema = z.looseObject({
  id: z.string(),
  createdAt: z.string(),
  subscriptions: z.array(
    z.looseObject({
      kind: z.string(),
      pushEnabled: z.boolean(),
      newestNotice: datedSchema.nullable(),
      recentNoticeIds: z.array(z.string()),
    }),
  ),
});

const familySchema = z.object({
  students: z.array(z.unknown()),
  lastRefresh: z.number().nullable(),
});

// Format 1 knew no content keys. A read mark with none covers a notice until it is corrected.
const UNCORRECTED = { version: 1, contentKey: '' };

function childValues(student: unknown, position: number): Value[] {
  const { data } = studentSchema.safeParse(student);
  if (!data) {
    // It is set aside when it is read, and costs its siblings nothing.
    return [[`child/${position}`, student]];
  }
  const { subscriptions, ...facts } = data;
  const byKind = (valueOf: (pushEnabled: boolean) => unknown): object =>
    Object.fromEntries(
      subscriptions.map(board => [board.kind, valueOf(board.pushEnabled)]),
    );
  const child = {
    ...facts,
    position,
    extraBoardIds: [],
    alerts: byKind(pushEnabled => ({ pushEnabled, mutedWords: [] })),
    followedAt: byKind(() => facts.createdAt),
  };
  return [
    [`child/${facts.id}`, child],
    ...subscriptions.map(
      ({ recentNoticeIds: ids, newestNotice, ...board }, index): Value => [
        `followed/${facts.id}/${index}`,
        {
          ...board,
          extra: false,
          onlyGrade: null,
          mutedWords: [],
          followedAt: facts.createdAt,
          newestNotice: newestNotice && {
            ...newestNotice,
            preview: '',
            edited: false,
            order: newestNotice.postedAt,
          },
          recentNotices: ids.map((id, place) => ({
            id,
            ...UNCORRECTED,
            order: String(ids.length - place).padStart(4, '0'),
          })),
        },
      ],
    ),
  ];
}

function readMarkValues(stored: unknown): Value[] {
  const marks = Object.entries(z.record(z.string(), z.number()).parse(stored));
  return Object.entries(groupBy(marks, ([id]) => shardOf(id))).map(
    ([shard, own]) => [
      `readMarks/${shard}`,
      Object.fromEntries(
        own.map(([id, readAt]) => [id, { contentKey: '', readAt }]),
      ),
    ],
  );
}

function noticeValue(stored: unknown): object {
  const notice = datedSchema
    .extend({ attachments: z.array(z.looseObject({})) })
    .parse(stored);
  return {
    ...notice,
    ...UNCORRECTED,
    order: notice.postedAt,
    preview: '',
    links: [],
    earlier: [],
    hasUnlistedFiles: false,
    bodyTooLarge: false,
    attachments: notice.attachments.map((file, index) => ({
      ...file,
      id: `${notice.id}-${index}`,
      status: 'pending',
      reason: null,
    })),
  };
}

function valuesOf([name, text]: StoredText): Value[] {
  switch (name.split('/')[0]) {
    case 'deviceId':
      return [['device', { id: text, erasedIds: [] }]];
    case 'family': {
      const { students, lastRefresh } = familySchema.parse(JSON.parse(text));
      return [
        ...students.flatMap(childValues),
        ['serverCopy', { lastRefresh, unapplied: {} }],
      ];
    }
    case 'settings': {
      const { quiet, backgroundService, pushToken } = JSON.parse(text);
      return [
        [name, { quiet, backgroundService, pushToken, dismissedOffers: [] }],
      ];
    }
    case 'readMarks':
      return readMarkValues(JSON.parse(text));
    case 'shownPushes':
    case 'openedPushes':
      return [[name, text.split(' ')]];
    case 'notice':
      return [[name, noticeValue(JSON.parse(text))]];
    case 'board': {
      // An older revision has the page fetched again, with what format 1 lacked.
      const { ids, nextCursor, revision } = JSON.parse(text);
      return [
        [name, { ids, nextCursor }],
        [name.replace('board', 'revision'), revision - 1],
      ];
    }
    default:
      return [[name, JSON.parse(text)]];
  }
}

/** Format 1 held the API's own answers, with all children in one value. */
export function toOwnFormat(stored: StoredText): StoredText[] {
  return valuesOf(stored).map(([name, value]) => [name, JSON.stringify(value)]);
}
