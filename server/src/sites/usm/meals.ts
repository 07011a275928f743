import type { SeoulDate } from '@notice-board/contract';
import type { AnyNode, Element } from 'domhandler';
import { uniq, uniqBy } from 'es-toolkit';
import {
  elementsIn,
  enclosing,
  isNamed,
  linesOf,
  piecesOf,
  siblingsAfter,
  textOf,
} from '../../html/dom';
import { menuAddresses } from '../discovery/menus';
import { mealTypeOf, readMeal } from '../pages/dishes';
import { SURROUNDINGS } from '../pages/labels';
import type { Page } from '../pages/page';
import { whyMissing } from '../pages/refusal';
import type { OpenPage, SiteHome } from '../platform';
import { asSourceError, SourceError } from '../errors';
import type { SiteMeal } from '../types';

/** Best first. The last may also be an ordinary board, such as 급식소식. */
const MENU_LABELS = [
  /식단|(오늘의|이달의|월간|주간)급식/,
  /^(학교)?급식(안내|정보|일정|메뉴|표)?$/,
  /급식/,
];
const MOST_MENUS = 4;

function calendarDayOf(node: AnyNode): number | undefined {
  const cell = enclosing(node, 'td');
  return (
    Number(cell && /^\d\d?(?=일?$)/.exec(piecesOf(cell)[0]?.text ?? '')?.[0]) ||
    undefined
  );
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

/** The day's own list has the calories. The month's calendar beside it stands in when there is none. */
export function readMealDay(page: Page, date: SeoulDate): SiteMeal[] {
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
  const meals = [undefined, Number(date.slice(-2))]
    .flatMap(day => terms.filter(term => calendarDayOf(term) === day))
    .flatMap(term => mealUnder(term, date));
  return uniqBy(meals, meal => meal.mealType);
}

export async function readMeals(
  home: SiteHome,
  week: SeoulDate[],
  open: OpenPage,
): Promise<SiteMeal[]> {
  const lists = MENU_LABELS.flatMap(label =>
    menuAddresses(home, home.page, label),
  ).flatMap(address => home.platform.boardAt(new URL(address))?.listUrl ?? []);
  let refusal: SourceError | undefined;
  for (const list of uniq(lists).slice(0, MOST_MENUS)) {
    const readDays = async (dates: SeoulDate[]): Promise<SiteMeal[]> =>
      (
        await Promise.all(
          dates.map(async date =>
            readMealDay(
              await open({ url: `${list}?ymd=${date.replaceAll('-', '')}` }),
              date,
            ),
          ),
        )
      ).flat();
    const firstDay = await readDays(week.slice(0, 1)).catch(asSourceError);
    if (!(firstDay instanceof SourceError)) {
      return [...firstDay, ...(await readDays(week.slice(1)))];
    }
    refusal ??= firstDay;
  }
  throw (
    refusal ??
    new SourceError('notUnderstood', `Found no meal menu at ${home.page.url}.`)
  );
}
