import {
  addDays,
  DAY,
  idParamsSchema,
  mealListSchema,
  mealQuerySchema,
  mealTypeSchema,
  weekStart,
} from '@notice-board/contract';
import { sortBy } from 'es-toolkit';
import type { Context, Feature } from '../context';
import { findSchool } from '../directory/findSchool';
import { mealsOf, MealWeeks } from './weeks';

const earliest = (instants: number[]): string =>
  new Date(Math.min(...instants)).toISOString();

export function mealsFeature(context: Context): Feature {
  const mealWeeks = new MealWeeks(context);
  return {
    deviceRoutes: api => {
      api.get(
        '/schools/:id/meals',
        {
          schema: {
            summary: 'A school’s meals between two dates',
            params: idParamsSchema,
            querystring: mealQuerySchema,
            response: { 200: mealListSchema },
          },
        },
        async ({ params, query: { from, to } }) => {
          const school = await findSchool(context.db, params.id);
          const sundays: string[] = [];
          for (
            let sunday = weekStart(from);
            sunday <= to;
            sunday = addDays(sunday, 7)
          ) {
            sundays.push(sunday);
          }
          const weeks = await Promise.all(
            sundays.map(sunday => mealWeeks.get(school, sunday)),
          );
          const meals = weeks
            .flatMap(mealsOf)
            .filter(({ date }) => from <= date && date <= to);
          return {
            items: sortBy(meals, [
              'date',
              meal => mealTypeSchema.options.indexOf(meal.mealType),
            ]),
            fetchedAt: earliest(weeks.map(week => week.fetchedAt)),
            expiresAt: earliest(weeks.map(week => week.expiresAt)),
          };
        },
      );
    },
    jobs: [{ name: 'purge-meals', everyMs: DAY, run: () => mealWeeks.purge() }],
  };
}
