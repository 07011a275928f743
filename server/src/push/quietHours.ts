import { MINUTE, type QuietHours } from '@notice-board/contract';
import { LRUCache } from 'lru-cache';
import type { Tables } from '../db/database';

export const QUIET_COLUMNS = [
  'quietEnabled',
  'quietStart',
  'quietEnd',
  'timeZone',
] as const;
export type QuietColumns = Pick<
  Tables['devices'],
  (typeof QUIET_COLUMNS)[number]
>;

export function toQuietColumns({
  enabled,
  start,
  end,
  timeZone,
}: QuietHours): QuietColumns {
  return {
    quietEnabled: Number(enabled),
    quietStart: start,
    quietEnd: end,
    timeZone,
  };
}

export function fromQuietColumns(columns: QuietColumns): QuietHours {
  return {
    enabled: columns.quietEnabled === 1,
    start: columns.quietStart,
    end: columns.quietEnd,
    timeZone: columns.timeZone,
  };
}

export function isTimeZone(name: string): boolean {
  try {
    wallClockIn(name, 0);
    return true;
  } catch {
    return false;
  }
}

/** The start is quiet and the end is not, so equal times hold nothing. */
export function isQuiet(
  { quietEnabled, quietStart, quietEnd, timeZone }: QuietColumns,
  instant: number,
): boolean {
  if (!quietEnabled) {
    return false;
  }
  const time = wallClockIn(timeZone, instant);
  return quietStart <= quietEnd
    ? quietStart <= time && time < quietEnd
    : quietStart <= time || time < quietEnd;
}

const wallClocks = new LRUCache<string, { minute: number; time: string }>({
  max: 1000,
});

/** `HH:mm`. Asking the zone database is slow, so each zone is asked once a minute. */
function wallClockIn(timeZone: string, instant: number): string {
  const minute = Math.floor(instant / MINUTE);
  const known = wallClocks.get(timeZone);
  if (known?.minute === minute) {
    return known.time;
  }
  const time = new Date(instant).toLocaleTimeString('en-GB', {
    timeZone,
    timeStyle: 'short',
  });
  wallClocks.set(timeZone, { minute, time });
  return time;
}
