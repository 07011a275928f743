import type { SeoulDate } from '@notice-board/contract';
import type { Element } from 'domhandler';
import { uniq, uniqBy } from 'es-toolkit';
import {
  elementsIn,
  enclosing,
  hasClass,
  isNamed,
  linesOf,
  siblingsAfter,
  textOf,
} from '../../html/dom';
import { calendarCells, dayNumberOf } from '../pages/calendar';
import { mealTypeOf, readMeal } from '../pages/dishes';
import { SURROUNDINGS } from '../pages/labels';
import type { Page } from '../pages/page';
import { whyMissing } from '../pages/refusal';
import type { SiteMeal } from '../types';

export interface MealPage {
  /** From the asked day's own list. */
  listed: SiteMeal[];
  /** The days of the month's calendar beside it, less those that it marks and does not spell out. */
  calendar: Map<SeoulDate, SiteMeal[]>;
}

function mealUnder(term: Element, date: SeoulDate): SiteMeal[] {
  const mealType = mealTypeOf(textOf(term));
  const details = elementsIn(
    siblingsAfter(term, node => isNamed(node, 'dt')),
    'dd',
  );
  const items = details
    .map(detail => elementsIn(detail, 'li'))
    .find(found => found.length > 0);
  const energy = linesOf(details).filter(line => /kcal/i.test(line));
  return mealType
    ? readMeal(date, mealType, uniq([...linesOf(items ?? details), ...energy]))
    : [];
}

function mealsUnder(terms: Element[], date: SeoulDate): SiteMeal[] {
  return uniqBy(
    terms.flatMap(term => mealUnder(term, date)),
    meal => meal.mealType,
  );
}

export function readMealPage(page: Page, date: SeoulDate): MealPage {
  const terms = elementsIn(page.root, 'dt').filter(
    term => mealTypeOf(textOf(term)) && !enclosing(term, ...SURROUNDINGS),
  );
  if (
    page.cutShort.length > 0 ||
    (terms.length === 0 &&
      !/(식단|급식)\S* ?\S* 없습니다/.test(textOf(page.root)))
  ) {
    throw whyMissing(page, 'meals');
  }
  const calendar: MealPage['calendar'] = new Map();
  for (const [day, cell] of calendarCells(page, date, terms)) {
    const meals = mealsUnder(elementsIn(cell, 'dt'), day);
    if (meals.length > 0 || !hasClass(cell, ['tch-has'])) {
      calendar.set(day, meals);
    }
  }
  return {
    calendar,
    listed: mealsUnder(
      terms.filter(term => !dayNumberOf(enclosing(term, 'td'))),
      date,
    ),
  };
}
