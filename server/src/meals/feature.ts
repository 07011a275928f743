import {
  DAY,
  idParamsSchema,
  mealListSchema,
  mealQuerySchema,
} from '@notice-board/contract';
import type { Context, Feature } from '../context';
import { findSchool } from '../directory/findSchool';
import { listMeals, purgeOldWeeks } from './weeks';

export function mealsFeature(context: Context): Feature {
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
        async ({ device, params, query }) =>
          listMeals(
            context,
            await findSchool(context.db, params.id),
            query,
            device.key,
          ),
      );
    },
    jobs: [
      { name: 'purge-meals', everyMs: DAY, run: () => purgeOldWeeks(context) },
    ],
  };
}
