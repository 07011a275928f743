import {
  DAY,
  HOUR,
  weekFrom,
  weekStart,
  type SeoulDate,
} from '@notice-board/contract';
import type { Context } from '../context';
import { prepared } from '../db/prepared';
import type { MealWeekRow } from '../db/tables/meals';
import type { Entry } from '../directory/entries';
import { readMenu } from '../menus/store';
import { visitForMeals } from '../menus/visit';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, SourceError } from '../sites/errors';
import { isPassing } from '../sites/pages/refusal';
import type { MealSpan } from '../sites/types';
import { isAmong, looksPosted, schoolDaysFrom, sundaysOf } from './days';

const MENU_TRUSTED_FOR = 7 * DAY;
const LEAST_LOOK_UP_GAP = HOUR;

/** Goes straight to the stored meal page, and back to the school's menus only when that no longer reads. */
async function readSpan(
  context: Context,
  school: Entry,
  sunday: SeoulDate,
  demand: Demand,
): Promise<MealSpan> {
  const reader = context.sites.reader(demand);
  const stored = await readMenu(context, school, 'mealMenu');
  if (stored && stored.age < MENU_TRUSTED_FOR) {
    const { found, age } = stored;
    const span =
      'reason' in found
        ? new SourceError(found.reason, found.message)
        : await reader.readMeals(found, sunday).catch(asSourceError);
    if (!(span instanceof SourceError)) {
      return span;
    }
    if (age < LEAST_LOOK_UP_GAP || isPassing(span)) {
      throw span;
    }
  }
  const { mealMenu } = await visitForMeals(context, school, demand);
  return mealMenu instanceof SourceError
    ? Promise.reject(mealMenu)
    : reader.readMeals(mealMenu, sunday);
}

/** Reads the week from the school's site, and stores it with every other whole week that came on the same pages. */
export function readWeek(
  context: Context,
  school: Entry,
  sunday: SeoulDate,
  demand: Demand,
): Promise<MealWeekRow> {
  const { db, clock, sites } = context;
  return sites.share(`meals ${school.id} ${sunday}`, demand, async joint => {
    // Another parent's read may have ended since this one looked.
    const latest = await storedWeek(context, school, sunday);
    if (latest && latest.expiresAt > clock.now()) {
      return latest;
    }
    const span = await readSpan(context, school, sunday, joint);
    const fetchedAt = clock.now();
    const rowOf = (start: SeoulDate): MealWeekRow => {
      const meals = span.meals
        .filter(({ date }) => weekStart(date) === start)
        .map(meal => ({ schoolId: school.id, ...meal }));
      return {
        schoolId: school.id,
        sunday: start,
        meals: JSON.stringify(meals),
        fetchedAt,
        expiresAt:
          fetchedAt + (looksPosted(meals, schoolDaysFrom(start)) ? DAY : HOUR),
      };
    };
    const whole = sundaysOf(span).filter(start =>
      weekFrom(start).every(day => isAmong(day, span)),
    );
    await db
      .insertInto('mealWeeks')
      .values(whole.map(rowOf))
      .onConflict(conflict =>
        conflict.columns(['schoolId', 'sunday']).doUpdateSet(({ ref }) => ({
          meals: ref('excluded.meals'),
          fetchedAt: ref('excluded.fetchedAt'),
          expiresAt: ref('excluded.expiresAt'),
        })),
      )
      .execute();
    return rowOf(sunday);
  });
}

const readStored = prepared(
  (db, { schoolId, sunday }: Pick<MealWeekRow, 'schoolId' | 'sunday'>) =>
    db
      .selectFrom('mealWeeks')
      .selectAll()
      .where('schoolId', '=', schoolId)
      .where('sunday', '=', sunday),
);

export async function storedWeek(
  { db }: Context,
  school: Entry,
  sunday: SeoulDate,
): Promise<MealWeekRow | undefined> {
  return (await readStored(db, { schoolId: school.id, sunday }))[0];
}
