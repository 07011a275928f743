import { addDays, weekStart, type SeoulDate } from '@notice-board/contract';
import { chunk, range } from 'es-toolkit';
import { each } from './skins';

/** Six weeks around a month, given as `YYYY-MM`. Only its own days have entries. */
export function monthCalendar(
  month: string,
  entriesOn: (date: SeoulDate) => string,
): string {
  const first = weekStart(`${month}-01`);
  const days = range(42).map(day => addDays(first, day));
  const cell = (date: SeoulDate): string =>
    `<td><span>${Number(date.slice(-2))}</span>${date.startsWith(month) ? entriesOn(date) : ''}</td>`;
  return `<table>${each(chunk(days, 7), week => `<tr>${each(week, cell)}</tr>`)}</table>`;
}
