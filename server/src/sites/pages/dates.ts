import { addDays, seoulDate, type SeoulDate } from '@notice-board/contract';
import { range } from 'es-toolkit';
import { z } from 'zod';

const DAY_WITH_YEAR = String.raw`(?<!\d)(?<year>\d{4}|\d{2}) ?[-./년] ?(?<month>\d{1,2}) ?[-./월] ?(?<day>\d{1,2})(?!\d)[.일]?`;
const DAY_WITHOUT_YEAR = String.raw`(?<month>\d{1,2}) ?[-./월] ?(?<day>\d{1,2})[.일]?`;
const WEEKDAY = String.raw`(?: ?\(?[월화수목금토일](?:요일)?\)?(?![가-힣]))?`;
const TIME = String.raw`(?:(?<half>오전|오후) ?)?(?<hour>[01]?\d|2[0-3]):(?<minute>[0-5]\d)(?::(?<second>[0-5]\d)(?:\.\d)?)?`;
const AFTER_DAY = `${WEEKDAY}(?:[ T]?${TIME})?`;

const ANYWHERE = new RegExp(DAY_WITH_YEAR + AFTER_DAY);
const ALONE = [
  DAY_WITH_YEAR + AFTER_DAY,
  DAY_WITHOUT_YEAR + AFTER_DAY,
  TIME,
].map(form => new RegExp(`^[[(]?${form}[\\])]?$`));

const YEARS_BETWEEN_LEAPS = 4;

const calendarDay = z.iso.date();
const pad = (value: string | number): string => String(value).padStart(2, '0');

type Parts = Record<string, string | undefined>;

const exists = (date: SeoulDate): boolean =>
  calendarDay.safeParse(date).success;

/** The last time that a day, given as `MM-DD`, came round. 29 February may lie years back. */
export function lastOccurrence(
  monthAndDay: string,
  notAfter: SeoulDate,
): SeoulDate | undefined {
  return range(YEARS_BETWEEN_LEAPS + 1)
    .map(back => `${parseInt(notAfter, 10) - back}-${monthAndDay}`)
    .find(date => date <= notAfter && exists(date));
}

function dayOf(
  { year, month, day }: Parts,
  now: number,
): SeoulDate | undefined {
  if (!month || !day) {
    return seoulDate(now);
  }
  const monthAndDay = `${pad(month)}-${pad(day)}`;
  return year
    ? [`${year.padStart(4, '20')}-${monthAndDay}`].find(exists)
    : // A day's grace, as the site's clock may be ahead of ours.
      lastOccurrence(monthAndDay, addDays(seoulDate(now), 1));
}

function postedAtOf(parts: Parts | undefined, now: number): string | undefined {
  const date = parts && dayOf(parts, now);
  if (!date) {
    return undefined;
  }
  const { half, hour = '0', minute = '00', second = '00' } = parts;
  const time = `${pad(half ? (Number(hour) % 12) + (half === '오후' ? 12 : 0) : hour)}:${minute}:${second}`;
  return time === '00:00:00' ? date : `${date}T${time}+09:00`;
}

/** Reads a text that is nothing but a date, or a time of today, into the form of `Notice.postedAt`. */
export function readDate(text: string, now: number): string | undefined {
  return postedAtOf(
    ALONE.map(form => form.exec(text)?.groups).find(Boolean),
    now,
  );
}

/** The first date with a year anywhere in the text. */
export function findDate(text: string): string | undefined {
  return postedAtOf(ANYWHERE.exec(text)?.groups, 0);
}
