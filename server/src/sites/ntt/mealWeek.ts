import type { SeoulDate } from '@notice-board/contract';
import type { Element } from 'domhandler';
import { elementsIn, linesOf, rowsOf, textOf } from '../../html/dom';
import { findDate } from '../pages/dates';
import { mealTypeOf, readMeal } from '../pages/dishes';
import type { Page } from '../pages/page';
import { whyMissing } from '../pages/refusal';
import type { SiteMeal } from '../types';

function mealLines(cell: Element): string[] {
  const all = linesOf(
    cell,
    element =>
      element.name === 'button' ||
      (element.name === 'a' && /보기|정보/.test(textOf(element))),
  );
  const paragraphs = elementsIn(cell, 'p').filter(
    paragraph =>
      !paragraph.attribs.class?.trim() ||
      elementsIn(paragraph, 'br').length > 0,
  );
  const dishes = linesOf(paragraphs);
  return dishes.length > 0
    ? [
        ...dishes,
        ...all.filter(line => /kcal/i.test(line) && !dishes.includes(line)),
      ]
    : all;
}

/** The meals of the asked days. A page that shows another week is refused, not taken for an empty one. */
export function readMealWeek(page: Page, week: SeoulDate[]): SiteMeal[] {
  for (const table of elementsIn(page.root, 'table').filter(
    whole => !page.cutShort.includes(whole),
  )) {
    const rows = rowsOf(table);
    const dates = rows
      .map(cells => cells.flatMap(cell => findDate(textOf(cell)) ?? []))
      .find(found => found.length >= 5);
    if (dates?.some(date => week.includes(date))) {
      return rows.flatMap(cells => {
        const mealType = mealTypeOf(textOf(cells.slice(0, -dates.length)));
        return cells.slice(-dates.length).flatMap((cell, column) => {
          const date = dates[column];
          return mealType && date && week.includes(date)
            ? readMeal(date, mealType, mealLines(cell))
            : [];
        });
      });
    }
  }
  throw whyMissing(page, 'meal table for the week');
}
