import {
  DAY,
  isMealWeekInReach,
  lunchOn,
  mealTypeSchema,
  type LunchOfDay,
  type Meal,
  type MealList,
  type SeoulDate,
} from '@notice-board/contract';
import { sortBy } from 'es-toolkit';
import type { Context } from '../context';
import type { MealWeekRow } from '../db/tables/meals';
import type { Entry } from '../directory/entries';
import { findSchool } from '../directory/findSchool';
import { withApiDeadline } from '../sites/apiDeadline';
import { asSourceError } from '../sites/errors';
import {
  isAmong,
  looksPosted,
  schoolDaysFrom,
  sundaysOf,
  type Days,
} from './days';
import { readWeek, storedWeek } from './readWeek';

const WEEKS_KEPT_FOR = 60 * DAY;

const mealsOf = (week: MealWeekRow): Meal[] => JSON.parse(week.meals);

/** Tells whether the stored week answers for these days. A stale one that does is renewed behind the answer. */
function serveStored(
  context: Context,
  week: MealWeekRow,
  days: SeoulDate[],
): boolean {
  const { db, clock, sites, log } = context;
  const { schoolId, sunday, expiresAt } = week;
  if (expiresAt > clock.now()) {
    return true;
  }
  const isPosted = looksPosted(mealsOf(week), days);
  if (isPosted) {
    sites.renewBehind(`meals ${schoolId} ${sunday}`, log, async behind =>
      readWeek(context, await findSchool(db, schoolId), sunday, behind),
    );
  }
  return isPosted;
}

function listOf(weeks: MealWeekRow[], days: Days, now: number): MealList {
  const earliest = (...instants: number[]): string =>
    new Date(Math.min(...instants)).toISOString();
  return {
    items: sortBy(
      weeks.flatMap(mealsOf).filter(({ date }) => isAmong(date, days)),
      ['date', meal => mealTypeSchema.options.indexOf(meal.mealType)],
    ),
    fetchedAt: earliest(now, ...weeks.map(week => week.fetchedAt)),
    expiresAt: earliest(now + DAY, ...weeks.map(week => week.expiresAt)),
  };
}

export async function listMeals(
  context: Context,
  school: Entry,
  days: Days,
  deviceKey: number,
): Promise<MealList> {
  const { clock } = context;
  const weeks = new Map<SeoulDate, MealWeekRow>();
  const unread: SeoulDate[] = [];
  const sundays = sundaysOf(days);
  for (const sunday of sundays) {
    const week = await storedWeek(context, school, sunday);
    if (week) {
      weeks.set(sunday, week);
    }
    const asked = schoolDaysFrom(sunday).filter(day => isAmong(day, days));
    if (
      isMealWeekInReach(sunday, clock.now()) &&
      !(week && serveStored(context, week, asked))
    ) {
      unread.push(sunday);
    }
  }
  if (unread.length > 0) {
    await withApiDeadline(deviceKey, async demand => {
      // One after another, since a page may bring the later weeks too.
      for (const sunday of unread) {
        weeks.set(sunday, await readWeek(context, school, sunday, demand));
      }
    }).catch(error =>
      // What was stored stands in when the site fails. With nothing, the failure is the answer.
      unread.every(sunday => weeks.has(sunday))
        ? asSourceError(error)
        : Promise.reject(error),
    );
  }
  return {
    ...listOf([...weeks.values()], days, clock.now()),
    ...(weeks.size < sundays.length && { outOfReach: true }),
  };
}

/** Only from what is stored: Home never waits for a school's site. */
export function storedLunch(
  context: Context,
  week: MealWeekRow,
  date: SeoulDate,
): LunchOfDay | null {
  return serveStored(context, week, [date])
    ? { date, meal: lunchOn(date, mealsOf(week)) }
    : null;
}

export async function purgeOldWeeks({ db, clock }: Context): Promise<void> {
  await db
    .deleteFrom('mealWeeks')
    .where('fetchedAt', '<', clock.now() - WEEKS_KEPT_FOR)
    .execute();
}
