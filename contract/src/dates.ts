import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** A calendar day in Seoul, `YYYY-MM-DD`. */
export type SeoulDate = string;

const DATE_FORMAT = 'YYYY-MM-DD';
// Korea has no daylight saving, so no zone database is needed on the phone.
const SEOUL_OFFSET = 9 * HOUR;

export function seoulDate(instant: number): SeoulDate {
  return new Date(instant + SEOUL_OFFSET)
    .toISOString()
    .slice(0, DATE_FORMAT.length);
}

export function seoulMidnight(date: SeoulDate): number {
  return dayjs.utc(date).valueOf() - SEOUL_OFFSET;
}

export function addDays(date: SeoulDate, days: number): SeoulDate {
  return dayjs.utc(date).add(days, 'day').format(DATE_FORMAT);
}

/** The Sunday that opens the date's week, as school sites count weeks. */
export function weekStart(date: SeoulDate): SeoulDate {
  return dayjs.utc(date).day(0).format(DATE_FORMAT);
}

export function weekFrom(sunday: SeoulDate): SeoulDate[] {
  return Array.from({ length: 7 }, (_, day) => addDays(sunday, day));
}

/** The school year starts on 1 March. */
export function schoolYearAt(instant: number): number {
  return dayjs
    .utc(instant + SEOUL_OFFSET)
    .subtract(2, 'month')
    .year();
}
