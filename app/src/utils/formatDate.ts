import { addDays, postedDate, type SeoulDate } from '@notice-board/contract';
import dayjs from 'dayjs';
import 'dayjs/locale/ko';
import { currentLocale, i18n } from '../i18n';

const PATTERNS = {
  ko: {
    monthDay: 'M월 D일',
    short: 'M월 D일 (ddd)',
    long: 'M월 D일 dddd',
    withYear: 'YYYY년 M월 D일 (ddd)',
  },
  en: {
    monthDay: 'MMM D',
    short: 'ddd, MMM D',
    long: 'dddd, MMMM D',
    withYear: 'ddd, MMM D, YYYY',
  },
};

export function formatDay(
  date: SeoulDate,
  pattern: keyof typeof PATTERNS.ko,
): string {
  const locale = currentLocale();
  return dayjs(date).locale(locale).format(PATTERNS[locale][pattern]);
}

/** The date, with its year only when that differs. */
export function formatNearDay(date: SeoulDate, today: SeoulDate): string {
  return formatDay(
    date,
    dayjs(date).isSame(today, 'year') ? 'short' : 'withYear',
  );
}

/** For lists: "Today", "Yesterday" or the date. */
export function formatPostedDay(postedAt: string, today: SeoulDate): string {
  const date = postedDate(postedAt);
  if (date === today) {
    return i18n.t('common.today');
  }
  if (date === addDays(today, -1)) {
    return i18n.t('common.yesterday');
  }
  return formatNearDay(date, today);
}

/** The whole date, and Seoul's time when the school's site gave one. */
export function formatPostedAt(postedAt: string): string {
  const day = formatDay(postedDate(postedAt), 'withYear');
  const time = /T(\d\d:\d\d)/.exec(postedAt)?.[1];
  return time ? `${day} ${time}` : day;
}

/** The time on the phone's own clock, after the date when that is not today. */
export function formatUpdatedAt(instant: number, now: number): string {
  const updated = dayjs(instant);
  const time = updated.format('HH:mm');
  return updated.isSame(now, 'day')
    ? time
    : `${formatDay(updated.format('YYYY-MM-DD'), 'monthDay')} ${time}`;
}
