import { seoulDate, type SeoulDate } from '@notice-board/contract';
import { at, isEqual } from 'es-toolkit';
import { certainMealMenu, findMealMenu } from '../discovery/mealMenus';
import type { MealPages, MealsByDay } from '../platform';
import type { Visit } from '../session';
import { readMealPage, type MealPage } from './mealPage';

/** Sunday is 0. */
const LIKELIEST_DAYS_FIRST = [3, 1, 5, 2, 4, 0, 6];

async function openDay(
  visit: Visit,
  menu: string,
  date: SeoulDate,
): Promise<MealPage> {
  return readMealPage(
    await visit.open({ url: `${menu}?ymd=${date.replaceAll('-', '')}` }),
    date,
  );
}

export const meals: MealPages = {
  find: async (visit, home) =>
    certainMealMenu(home) ??
    findMealMenu(home, menu =>
      openDay(visit, menu, seoulDate(visit.now)).then(() => menu),
    ),

  /** A day gets a request of its own only when the month's calendar tells less than its page would. */
  async read(visit, menu, week) {
    const byDay: MealsByDay = new Map();
    for (const date of at(week, LIKELIEST_DAYS_FIRST)) {
      if (byDay.has(date)) {
        continue;
      }
      const { listed, calendar } = await openDay(visit, menu, date);
      const tellsAll = listed.length > 0 && isEqual(listed, calendar.get(date));
      byDay.set(date, listed.length > 0 ? listed : (calendar.get(date) ?? []));
      // A calendar without meals may only be a date picker, so a second empty day has to agree.
      const showsMeals =
        [...calendar.values()].flat().length > 0 ||
        (byDay.size > 1 && [...byDay.values()].flat().length === 0);
      for (const [day, shown] of showsMeals ? calendar : []) {
        if (!byDay.has(day) && shown.every(({ kcal }) => kcal || tellsAll)) {
          byDay.set(day, shown);
        }
      }
    }
    return byDay;
  },
};
