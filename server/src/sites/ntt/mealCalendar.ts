import {
  postedDate,
  type MealType,
  type SeoulDate,
} from '@notice-board/contract';
import { decodeHTML } from 'entities';
import { attempt, uniqBy } from 'es-toolkit';
import { z } from 'zod';
import { tidy } from '../../html/dom';
import type { Answer } from '../http/types';
import { monthsAround } from '../pages/calendar';
import { findDate } from '../pages/dates';
import { decode } from '../pages/decode';
import { energyLine, mealTypeOf, readMeal } from '../pages/dishes';
import { parsePage } from '../pages/page';
import { whyMissing } from '../pages/refusal';
import { mealsByDay, type MealsByDay } from '../platform';
import type { Visit } from '../session';
import type { SiteMeal } from '../types';
import { siteOf } from './addresses';

export const CALENDAR_PAGE = '/dv/dietView/selectDietCalendarView.do';
export const CALENDAR_ITEMS = 'selectDvList.do';

/** Busan's, then Gyeongnam's. Asked with the other's words, a site says that it has no meals. */
const MEAL_WORDS = [
  ['조식', '중식', '석식'],
  ['아침식사', '점심식사', '저녁식사'],
];

const field = z
  .union([z.string(), z.number()])
  .nullish()
  .transform(value => String(value ?? ''));
const itemsSchema = z.array(
  z.object({ dietSeq: field, dietDate: field, dietCn: field, dietCal: field }),
);

/** The locator carries the words that the calendar's page uses. */
export async function locateCalendar(visit: Visit, url: URL): Promise<string> {
  const source = decode(await visit.fetch({ url: url.href }));
  const used = MEAL_WORDS.filter(words =>
    words.some(word => source.includes(word)),
  );
  const locator = new URL(CALENDAR_ITEMS, url);
  for (const word of (used.length > 0 ? used : MEAL_WORDS).flat()) {
    locator.searchParams.append('dietTy', word);
  }
  return locator.href;
}

function readItems(answer: Answer, mealType: MealType): SiteMeal[] {
  const [, json] = attempt(() => JSON.parse(decode(answer)));
  const { data: items } = itemsSchema.safeParse(json);
  if (!items) {
    throw whyMissing(parsePage(answer), 'meals');
  }
  return items
    .filter(({ dietSeq }) => dietSeq && dietSeq !== 'holiday')
    .flatMap(({ dietDate, dietCn, dietCal }) => {
      const date = findDate(dietDate.replace(/^(\d{4})(\d\d)/, '$1-$2-'));
      if (!date) {
        throw whyMissing(parsePage(answer), 'date of a meal');
      }
      const dishes = dietCn
        .split(/\n|<br ?\/?>/i)
        .map(line => tidy(decodeHTML(line)));
      return readMeal(postedDate(date), mealType, [
        ...dishes,
        energyLine(dietCal),
      ]);
    });
}

export async function readCalendar(
  visit: Visit,
  locator: URL,
  week: SeoulDate[],
): Promise<MealsByDay> {
  const days = monthsAround(week).flat();
  const spell = (date = ''): string => date.replaceAll('-', '/');
  const meals: SiteMeal[] = [];
  for (const dietTy of locator.searchParams.getAll('dietTy')) {
    const answer = await visit.fetch({
      url: locator.origin + locator.pathname,
      form: {
        sysId: siteOf(locator) ?? '',
        monthFirst: spell(days[0]),
        monthEnmt: spell(days.at(-1)),
        dietTy,
      },
    });
    meals.push(...readItems(answer, mealTypeOf(dietTy) ?? 'lunch'));
  }
  return mealsByDay(
    days,
    uniqBy(meals, meal => meal.date + meal.mealType),
  );
}
