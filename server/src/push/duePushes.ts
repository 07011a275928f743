import {
  BOARD_KIND_NAMES,
  cutToLength,
  LIMITS,
  passesFilter,
  type Push,
} from '@notice-board/contract';
import { LRUCache } from 'lru-cache';
import { titleFilterOf } from '../db/titleFilter';
import type { PendingPushRow } from './pending';
import { PUSH_LIFETIME } from './queue';
import { isQuiet, type QuietColumns } from './quietHours';

export interface DuePushes {
  due: Push[];
  /** Notices that nobody on the device wants word of any more. */
  unwanted: string[];
  /** Set while quiet hours hold pushes back. */
  heldBy?: QuietColumns;
}

// Every follower of a board gets the same cut of the same title.
const bodies = new LRUCache<string, string>({
  max: 10_000,
  memoMethod: title => cutToLength(title, LIMITS.pushBodyLength),
});

/** Decides what one device is told now. Twins share a push that names both. */
export function selectDuePushes(
  rows: readonly PendingPushRow[],
  now: number,
): DuePushes {
  const [first] = rows;
  if (!first || isQuiet(first, now)) {
    return { due: [], unwanted: [], heldBy: first };
  }
  const wanted = new Map<
    string,
    { row: PendingPushRow; studentId: string; labels: string[] }
  >();
  for (const row of rows) {
    const { noticeId, studentId, label } = row;
    if (
      studentId !== null &&
      label !== null &&
      now - row.queuedAt < PUSH_LIFETIME &&
      passesFilter(row.title, titleFilterOf(row))
    ) {
      const push = wanted.get(noticeId) ?? { row, studentId, labels: [] };
      push.labels.push(label);
      wanted.set(noticeId, push);
    }
  }
  const due = [...wanted.values()].map(({ row, studentId, labels }) => ({
    id: row.noticeId,
    title: `${labels.join(', ')} · ${BOARD_KIND_NAMES[row.locale][row.kind]}`,
    body: bodies.memo(row.title),
    preview: row.preview,
    data: { noticeId: row.noticeId, studentId },
  }));
  const unwanted = rows.map(row => row.noticeId).filter(id => !wanted.has(id));
  return { due, unwanted };
}
