import {
  addDays,
  weekFrom,
  weekStart,
  type Meal,
  type SeoulDate,
} from '@notice-board/contract';

export type Days = Record<'from' | 'to', SeoulDate>;

export const isAmong = (date: SeoulDate, { from, to }: Days): boolean =>
  from <= date && date <= to;

/** The weeks that the days touch. */
export function sundaysOf({ from, to }: Days): SeoulDate[] {
  const sundays = [];
  for (
    let sunday = weekStart(from);
    sunday <= to;
    sunday = addDays(sunday, 7)
  ) {
    sundays.push(sunday);
  }
  return sundays;
}

/** Schools post a month at a time, so a week that spans two may be only half posted. */
export function looksPosted(meals: Meal[], days: SeoulDate[]): boolean {
  const monthOf = (date: SeoulDate): string => date.slice(0, 'YYYY-MM'.length);
  return (
    meals.length > 0 &&
    days.every(day => meals.some(meal => monthOf(meal.date) === monthOf(day)))
  );
}

export const schoolDaysFrom = (sunday: SeoulDate): SeoulDate[] =>
  weekFrom(sunday).slice(1, 6);
