import { addDays, type SeoulDate } from '@notice-board/contract';
import type { Element } from 'domhandler';
import { maxBy, range, uniq } from 'es-toolkit';
import {
  elementsIn,
  enclosing,
  firstTextOf,
  isWithin,
  rowsOf,
} from '../../html/dom';
import { SURROUNDINGS } from './labels';
import type { Page } from './page';

const WEEKDAYS_IN_MONTH = 20;

/** All the days of each month that the week touches. */
export function monthsAround(week: SeoulDate[]): SeoulDate[][] {
  return uniq(week.map(day => day.slice(0, -2))).map(month =>
    range(31)
      .map(days => addDays(`${month}01`, days))
      .filter(day => day.startsWith(month)),
  );
}

export function dayNumberOf(cell: Element | undefined): number {
  return Number(/^\d\d?(?=일?$)/.exec(cell ? firstTextOf(cell) : '')?.[0] ?? 0);
}

/** The longest rising run of days, since a calendar also shows the ends of the months beside it. */
function monthIn(table: Element): Element[] {
  const runs: Element[][] = [];
  let previous = Infinity;
  for (const cell of rowsOf(table).flat().filter(dayNumberOf)) {
    if (dayNumberOf(cell) <= previous) {
      runs.push([]);
    }
    runs.at(-1)?.push(cell);
    previous = dayNumberOf(cell);
  }
  return maxBy(runs, run => run.length) ?? [];
}

/** The cells of the calendar that holds the entries, by their dates in the month of `inMonth`. */
export function calendarCells(
  { root }: Page,
  inMonth: SeoulDate,
  entries: Element[],
): Map<SeoulDate, Element> {
  const months = elementsIn(root, 'table')
    .filter(table => !enclosing(table, ...SURROUNDINGS))
    .map(monthIn);
  const cells =
    months.find(month =>
      month.some(cell => entries.some(entry => isWithin(entry, cell))),
    ) ?? months.find(month => month.length >= WEEKDAYS_IN_MONTH);
  return new Map(
    cells?.map(cell => [
      inMonth.slice(0, -2) + String(dayNumberOf(cell)).padStart(2, '0'),
      cell,
    ]),
  );
}
