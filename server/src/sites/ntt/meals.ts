import { ownLinks } from '../discovery/menus';
import { mealsByDay, type MealPages } from '../platform';
import {
  CALENDAR_ITEMS,
  CALENDAR_PAGE,
  locateCalendar,
  readCalendar,
} from './mealCalendar';
import { readMealWeek } from './mealWeek';

const WEEK_PAGE = '/ad/fm/foodmenu/selectFoodMenuView.do';

export const meals: MealPages = {
  async find(visit, home) {
    const urls = ownLinks(home, home.page).flatMap(({ url }) => url ?? []);
    const [week, calendar] = [WEEK_PAGE, CALENDAR_PAGE].map(page =>
      urls.find(({ pathname }) => pathname.endsWith(page)),
    );
    return calendar && !week
      ? locateCalendar(visit, calendar)
      : (week?.href ?? `${home.origin}/${home.site}${WEEK_PAGE}`);
  },

  async read(visit, url, week) {
    if (url.includes(CALENDAR_ITEMS)) {
      return readCalendar(visit, new URL(url), week);
    }
    // Wednesday lies in the same week whether the site starts its weeks on Sunday or on Monday.
    const [, , , schDt = ''] = week;
    const page = await visit.open({ url, form: { schDt } });
    return mealsByDay(week, readMealWeek(page, week));
  },
};
