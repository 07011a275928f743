import { weakMapMemoize } from '@reduxjs/toolkit';
import { groupBy, mapValues, omitBy, sortBy, union } from 'es-toolkit';
import type { z } from 'zod';
import { durableStorage } from '../../storage/databases';
import {
  childOrDeletedSchema,
  DELETED_CHILD,
  deviceSchema,
  followedBoardSchema,
  instantSchema,
  markedUnreadSchema,
  readMarkShardSchema,
  serverCopySchema,
  settingsSchema,
  textListSchema,
} from '../../storage/familyFormat';
import {
  entriesUnder,
  StorageMirror,
  type Entry,
  type StoredValues,
} from '../../storage/mirror';
import { keptNoticeSchema } from '../../storage/noticeFormat';
import type { KeptNotice } from '../keptNotices';
import type { State } from '../state';
import { fitted } from './fitted';

// The next answer from the server replaces these, so their loss is not worth a parent's worry.
const REPLACEABLE =
  /^(followed\/|serverCopy|device|heard|\w+Pushes|unreadable)/;

export const durableMirror = new StorageMirror(durableStorage, {
  keepsUnreadable: true,
});

const fittedKept = weakMapMemoize((kept: KeptNotice) => ({
  ...kept,
  notice: fitted(kept.notice),
}));

/** What matters most comes first, since a full disk may take only the start of a write. */
export function durableEntries(state: State): Entry[] {
  const { family, readMarks } = state;
  return [
    ['device', state.device],
    ...family.deletedIds.map((id): Entry => [`child/${id}`, DELETED_CHILD]),
    ...entriesUnder('child/', family.children),
    ['settings', state.settings],
    ['serverCopy', state.serverCopy],
    ['unreadable', state.storageHealth.unreadable],
    ...entriesUnder(
      'kept/',
      mapValues(state.keptNotices, kept => fittedKept(kept)),
    ),
    ...entriesUnder('readMarks/', readMarks.shards),
    ['markedUnread', readMarks.markedUnread],
    ...entriesUnder('', state.alertLog),
    ['heardClosedAt', state.delivery.heardClosedAt],
    ...Object.entries(family.boards).flatMap(([id, boards]) =>
      entriesUnder(`followed/${id}/`, boards),
    ),
  ];
}

function takeFamily(take: StoredValues['take']): object {
  const all = take('child/', childOrDeletedSchema);
  const children = omitBy(all, child => child === DELETED_CHILD);
  const boards = groupBy(
    sortBy(Object.entries(take('followed/', followedBoardSchema)), [0]),
    ([name]) => name.split('/')[0] ?? '',
  );
  return {
    children,
    boards: mapValues(children, (_child, id) =>
      (boards[id] ?? []).map(([, board]) => board),
    ),
    deletedIds: Object.keys(all).filter(id => !children[id]),
  };
}

/** Rejects when the storage cannot be read at all, since writing over it then would lose it. */
export async function readDurableState(): Promise<Partial<State>> {
  const { take, unreadable } = await durableMirror.read();
  const one = <Value>(
    name: string,
    schema: z.ZodType<Value>,
  ): Value | undefined => take(name, schema)[''];
  const list = (name: string): string[] => one(name, textListSchema) ?? [];
  return {
    device: one('device', deviceSchema),
    family: takeFamily(take),
    settings: one('settings', settingsSchema),
    serverCopy: one('serverCopy', serverCopySchema),
    keptNotices: take('kept/', keptNoticeSchema),
    readMarks: {
      shards: take('readMarks/', readMarkShardSchema),
      markedUnread: one('markedUnread', markedUnreadSchema) ?? [],
    },
    alertLog: {
      shownPushes: list('shownPushes'),
      openedPushes: list('openedPushes'),
    },
    delivery: { heardClosedAt: one('heardClosedAt', instantSchema) ?? 0 },
    storageHealth: {
      unreadable: union(
        list('unreadable'),
        unreadable.filter(name => !REPLACEABLE.test(name)),
      ),
      isWriteFailing: false,
    },
  } as unknown as Partial<State>;
}
