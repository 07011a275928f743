import { postedDate, type SeoulDate } from '@notice-board/contract';
import { nextElementSibling } from 'domutils';
import { uniq } from 'es-toolkit';
import { elementsIn, isNamed, isWithin, linesOf, textOf } from '../../html/dom';
import { findMealMenu } from '../discovery/mealMenus';
import { calendarCells, monthsAround } from '../pages/calendar';
import { findDate } from '../pages/dates';
import { energyLine, mealTypeOf, readMeal } from '../pages/dishes';
import { postLikeLinks } from '../pages/links';
import { fieldOf, type Page } from '../pages/page';
import { whyMissing } from '../pages/refusal';
import { callsTo, scriptsIn } from '../pages/scripts';
import { mealsByDay, type MealPages } from '../platform';
import type { Visit } from '../session';
import type { SiteMeal } from '../types';

const DETAIL = '/dggb/module/mlsv/selectMlsvDetailPopup.do';
// Not the commas between allergens, nor others in brackets.
const BETWEEN_DISHES = /,(?![^(]{0,100}\))(?!(?<=\d,)\d\d?(?:[,.]|$))/;

function readDetail(page: Page, date: SeoulDate): SiteMeal[] {
  const linesBeside = (label: string): string[] | undefined => {
    const cell = elementsIn(page.root, 'th').find(th => textOf(th) === label);
    return cell && linesOf(nextElementSibling(cell) ?? []);
  };
  const mealType = mealTypeOf(linesBeside('급식')?.[0] ?? '');
  const dishes = linesBeside('식단');
  const shownDate = findDate(linesBeside('급식일')?.[0] ?? '') ?? date;
  if (
    !mealType ||
    !dishes ||
    postedDate(shownDate) !== date ||
    page.cutShort.some(node => isNamed(node, 'table'))
  ) {
    throw whyMissing(page, `meal of ${date}`);
  }
  return readMeal(date, mealType, [
    ...dishes
      .flatMap(line => line.split(BETWEEN_DISHES))
      .map(dish => dish.trim()),
    energyLine(linesBeside('칼로리')?.[0] ?? ''),
  ]);
}

/** The ids of each day's meals, in the month that starts on `first`. */
async function readMonth(
  visit: Visit,
  { origin, pathname, searchParams }: URL,
  first: SeoulDate,
): Promise<[SeoulDate, string[]][]> {
  const [srhMlsvYear = '', srhMlsvMonth = ''] = first.split('-');
  const month = { srhMlsvYear, srhMlsvMonth };
  const page = await visit.open({
    url: origin + pathname,
    form: {
      viewType: 'calendar',
      arrMlsvId: '0',
      ...Object.fromEntries(searchParams),
      ...month,
    },
  });
  const links = postLikeLinks(page, /fnDetail\(/);
  const cells = calendarCells(
    page,
    first,
    links.map(({ element }) => element),
  );
  const isAnotherMonth = Object.entries(month).some(
    ([name, value]) => Number(fieldOf(page, name) || value) !== Number(value),
  );
  if (cells.size === 0 || isAnotherMonth || page.cutShort.length > 0) {
    throw whyMissing(page, 'meal calendar for the month');
  }
  return [...cells].map(([date, cell]) => [
    date,
    uniq(
      links
        .filter(({ element }) => isWithin(element, cell))
        .flatMap(({ script }) => callsTo('fnDetail', script)[0]?.[0] ?? []),
    ),
  ]);
}

export const meals: MealPages = {
  find: (visit, home) =>
    findMealMenu(home, async url => {
      const page = await visit.open({ url });
      const script = scriptsIn(page.root);
      if (!fieldOf(page, 'srhMlsvYear') && !/srhMlsv|MlsvDetail/.test(script)) {
        throw whyMissing(page, 'meal calendar');
      }
      const siteId =
        fieldOf(page, 'siteId') || (/SEI_\d+/.exec(script)?.[0] ?? '');
      return `${page.url.origin}${page.url.pathname}?${new URLSearchParams({ siteId })}`;
    }),

  async read(visit, locator, week) {
    const url = new URL(DETAIL, locator).href;
    const found: SiteMeal[] = [];
    for (const [first = ''] of monthsAround(week)) {
      for (const [date, ids] of await readMonth(
        visit,
        new URL(locator),
        first,
      )) {
        for (const mlsvId of week.includes(date) ? ids : []) {
          found.push(
            ...readDetail(await visit.open({ url, form: { mlsvId } }), date),
          );
        }
      }
    }
    return mealsByDay(week, found);
  },
};
