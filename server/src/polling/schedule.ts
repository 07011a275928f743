import {
  addDays,
  DAY,
  MINUTE,
  postedDate,
  SECOND,
  seoulDate,
  type SeoulDate,
} from '@notice-board/contract';
import { clamp } from 'es-toolkit';
import { sql, type RawBuilder } from 'kysely';
import type { Context } from '../context';
import type { NoticeRow } from '../db/tables/notices';

const OLD_POST_DAYS = 14;
const WATCHED_DAYS = 3;
const BODY_RETRIED_FOR = 30 * DAY;
// In poll intervals: an hour and a day, at the usual ten minutes.
const LONGEST_BACK_OFF = 6;
const LONGEST_CHECK_GAP = 144;

type Timing = Pick<Context, 'settings' | 'clock'>;

export function pollInterval({ settings }: Pick<Context, 'settings'>): number {
  return Math.round(settings.POLL_INTERVAL_SECONDS * SECOND);
}

/** How long claimed work is left to its process. Work that is done twice only costs a request. */
export function leaseEnd(context: Timing): number {
  return context.clock.now() + clamp(pollInterval(context), 3 * SECOND, MINUTE);
}

/** The next instant that falls on the board's pollOffsetMs. */
export function nextRegularPoll(context: Timing): RawBuilder<number> {
  const [now, interval] = [context.clock.now(), pollInterval(context)].map(
    value => sql`cast(${value} as bigint)`,
  );
  return sql`${now} + ${interval} - (${now} - "pollOffsetMs") % ${interval}`;
}

export function retryAfterFailures(context: Timing, failures: number): number {
  return (
    context.clock.now() +
    pollInterval(context) * Math.min(2 ** (failures - 1), LONGEST_BACK_OFF)
  );
}

/** A post dated before this is old news, however new its id. */
export function oldestNewsDate(lastPolledAt: number): SeoulDate {
  return addDays(seoulDate(lastPolledAt), -OLD_POST_DAYS);
}

/** A recent post is read again at widening gaps: after 20 minutes, then 1, 3, 9, 27 and 51 hours. */
export function nextCheck(
  context: Timing,
  {
    postedAt,
    storedAt,
    bodyPending,
  }: Pick<NoticeRow, 'postedAt' | 'storedAt' | 'bodyPending'>,
): number | null {
  const now = context.clock.now();
  const interval = pollInterval(context);
  const age = now - storedAt;
  const isWatched = bodyPending
    ? age < BODY_RETRIED_FOR
    : age < WATCHED_DAYS * DAY &&
      postedDate(postedAt) >= addDays(seoulDate(storedAt), -WATCHED_DAYS);
  return isWatched
    ? now +
        Math.min(
          (bodyPending ? 1 : 2) * Math.max(age, interval),
          LONGEST_CHECK_GAP * interval,
        )
    : null;
}
