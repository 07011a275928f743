import {
  DAY,
  HOUR,
  lunchOn,
  seoulDate,
  weekFrom,
  weekStart,
  type LunchOfDay,
  type Meal,
  type SeoulDate,
} from '@notice-board/contract';
import type { Context } from '../context';
import type { MealWeekRow } from '../db/tables/meals';
import type { Entry } from '../directory/entries';
import { withApiDeadline } from '../sites/apiDeadline';
import { asSourceError, SourceError } from '../sites/errors';
import { sharedRuns } from '../util/waiting';

const WEEKS_KEPT_FOR = 60 * DAY;

export function mealsOf(week: Pick<MealWeekRow, 'meals'>): Meal[] {
  return JSON.parse(week.meals);
}

/** Schools post a month at a time, so a week that spans two may be only half posted. */
function looksPosted(meals: Meal[], sunday: SeoulDate): boolean {
  const monthOf = (date: SeoulDate): string => date.slice(0, 'YYYY-MM'.length);
  return weekFrom(sunday)
    .slice(1, 6)
    .every(day => meals.some(meal => monthOf(meal.date) === monthOf(day)));
}

export class MealWeeks {
  private readonly share = sharedRuns<MealWeekRow>();

  constructor(private readonly context: Context) {}

  /** A stale week stands in when the site fails. With none, the failure is the answer. */
  async get(school: Entry, sunday: SeoulDate): Promise<MealWeekRow> {
    const stored = await this.stored(school, sunday);
    if (stored && stored.expiresAt > this.context.clock.now()) {
      return stored;
    }
    const week = await withApiDeadline(
      this.share(`${school.id} ${sunday}`, () =>
        this.fetch(school, sunday, stored),
      ),
    ).catch(asSourceError);
    if (week instanceof SourceError) {
      return stored ?? Promise.reject(week);
    }
    return week;
  }

  async purge(): Promise<void> {
    const { db, clock } = this.context;
    await db
      .deleteFrom('mealWeeks')
      .where('fetchedAt', '<', clock.now() - WEEKS_KEPT_FOR)
      .execute();
  }

  private stored(
    school: Entry,
    sunday: SeoulDate,
  ): Promise<MealWeekRow | undefined> {
    return this.context.db
      .selectFrom('mealWeeks')
      .selectAll()
      .where('schoolId', '=', school.id)
      .where('sunday', '=', sunday)
      .executeTakeFirst();
  }

  private async fetch(
    school: Entry,
    sunday: SeoulDate,
    stale: MealWeekRow | undefined,
  ): Promise<MealWeekRow> {
    const { db, clock, sites } = this.context;
    // Another parent's fetch may have ended since this one looked.
    const latest = await this.stored(school, sunday);
    if (latest && latest.fetchedAt !== stale?.fetchedAt) {
      return latest;
    }
    const meals = (await sites.readMeals(school.homepageUrl, sunday)).map(
      meal => ({ schoolId: school.id, ...meal }),
    );
    const fetchedAt = clock.now();
    const week = {
      schoolId: school.id,
      sunday,
      meals: JSON.stringify(meals),
      fetchedAt,
      expiresAt: fetchedAt + (looksPosted(meals, sunday) ? DAY : HOUR),
    };
    await db
      .insertInto('mealWeeks')
      .values(week)
      .onConflict(conflict =>
        conflict.columns(['schoolId', 'sunday']).doUpdateSet(week),
      )
      .execute();
    return week;
  }
}

/** Today's lunch by school, only where a fresh week is stored: Home never waits for a school's site. */
export async function storedLunches(
  { db, clock }: Context,
  schoolIds: string[],
): Promise<Map<string, LunchOfDay>> {
  const date = seoulDate(clock.now());
  const weeks = await db
    .selectFrom('mealWeeks')
    .select(['schoolId', 'meals'])
    .where('schoolId', 'in', schoolIds)
    .where('sunday', '=', weekStart(date))
    .where('expiresAt', '>', clock.now())
    .execute();
  return new Map(
    weeks.map(week => [
      week.schoolId,
      { date, meal: lunchOn(date, mealsOf(week)) },
    ]),
  );
}
