import {
  addDays,
  DAY,
  postedDate,
  seoulDate,
  seoulMidnight,
  type SeoulDate,
} from '@notice-board/contract';
import { clamp } from 'es-toolkit';
import type { NoticeRow } from '../db/tables/notices';
import { intervals, type Timing } from '../util/intervals';

// In poll intervals. At the usual ten minutes, a little under an hour and a day, which leaves time to stand in line.
const HOURLY = 5.8;
const DAILY = 142;
// With ten posts to a page, sweeps cost a board about four requests a day however many we hold.
const SWEEP_GAP_PER_NOTICE = 3.6;

const WATCHED_FOR = 7 * DAY;
export const LOOKED_FOR = 30 * DAY;
const UNREAD_DAYS_BEFORE_FOLLOWING = 7;

/** The earliest date of a notice that can be unread. */
export function unreadSince(followedAt: number): SeoulDate {
  return addDays(seoulDate(followedAt), -UNREAD_DAYS_BEFORE_FOLLOWING);
}

/** News is as old as our sight of it, whatever its date says. */
export function freshAtOf(
  { postedAt, isNews }: { postedAt: string; isNews: boolean },
  now: number,
): number {
  return isNews
    ? now
    : Math.min(now, seoulMidnight(postedDate(postedAt)) + DAY);
}

export function nextReread(
  context: Timing,
  { freshAt, bodyTooLarge }: Pick<NoticeRow, 'freshAt' | 'bodyTooLarge'>,
): number | null {
  const now = context.clock.now();
  const age = now - freshAt;
  return age < WATCHED_FOR && !bodyTooLarge
    ? now + intervals(context, age < DAY ? HOURLY : DAILY)
    : null;
}

/** The gaps double, from one interval up to a day. */
function nextRetry(
  context: Timing,
  since: number,
  patience: number,
): number | null {
  const now = context.clock.now();
  return now - since < patience
    ? now + clamp(now - since, intervals(context, 1), intervals(context, DAILY))
    : null;
}

export function nextSweep(context: Timing, noticeCount: number): number {
  const gap = clamp(noticeCount * SWEEP_GAP_PER_NOTICE, DAILY / 2, 7 * DAILY);
  return context.clock.now() + intervals(context, gap);
}

/** Why a post's page gave no content. It is `gone` while the list still has it, and `missing` when the list lacks it too. */
export type Absence = 'failed' | 'gone' | 'missing';

/** A notice is withdrawn when it is missing on two reads an interval apart. */
export function afterAbsence(
  context: Timing,
  notice: NoticeRow,
  absence: Absence,
): Partial<NoticeRow> {
  const now = context.clock.now();
  const interval = intervals(context, 1);
  if (notice.withdrawn) {
    return {
      checkAt: nextRetry(context, notice.missingSince ?? 0, LOOKED_FOR),
    };
  }
  if (absence === 'missing') {
    const missingSince = notice.missingSince ?? now;
    return now - missingSince < interval
      ? {
          missingSince,
          unlisted: 1,
          pageGone: 1,
          checkAt: missingSince + interval,
        }
      : { missingSince: now, withdrawn: 1, checkAt: now + interval };
  }
  const failingSince = notice.failingSince ?? now;
  const retryAt = nextRetry(
    context,
    failingSince,
    absence === 'gone' ? WATCHED_FOR : LOOKED_FOR,
  );
  const rereadAt = notice.bodyPending ? null : nextReread(context, notice);
  return {
    failingSince,
    pageGone: Number(absence === 'gone'),
    checkAt: retryAt && Math.min(retryAt, rereadAt ?? Infinity),
  };
}
