import { z } from 'zod';
import { addDays, seoulDate, weekStart, type SeoulDate } from './dates';
import { LIMITS } from './limits';

export const mealTypeSchema = z.enum(['breakfast', 'lunch', 'dinner']);
export type MealType = z.infer<typeof mealTypeSchema>;

export const mealSchema = z.object({
  schoolId: z.string(),
  date: z.string(),
  mealType: mealTypeSchema,
  dishes: z.array(z.string()),
  /** The allergen numbers of each dish, in the order of `dishes`. */
  dishAllergens: z.array(z.array(z.int())),
  allergens: z.array(z.int()),
  kcal: z.number().nullable(),
});
export type Meal = z.infer<typeof mealSchema>;

/** A null `meal` means that the school posted no lunch for the day. */
export const lunchOfDaySchema = z.object({
  date: z.string(),
  meal: mealSchema.nullable(),
});
export type LunchOfDay = z.infer<typeof lunchOfDaySchema>;

const mealDateSchema = z.iso.date().startsWith('20', 'must be in this century');

export const mealQuerySchema = z
  .object({ from: mealDateSchema, to: mealDateSchema })
  .refine(
    ({ from, to }) => from <= to && to < addDays(from, LIMITS.mealRangeDays),
    {
      path: ['to'],
      error: `must be within the ${LIMITS.mealRangeDays} days that start at from`,
    },
  );
export type MealQuery = z.infer<typeof mealQuerySchema>;

export const mealListSchema = z.object({
  items: z.array(mealSchema),
  /** When the school's site was read. */
  fetchedAt: z.string(),
  /** When to ask again. Already past while older meals stand in for ones that are being read, or cannot be. */
  expiresAt: z.string(),
  /** Some of the days are too far from today to be read, so their lack of meals says nothing. */
  outOfReach: z.boolean().optional(),
});
export type MealList = z.infer<typeof mealListSchema>;

const MEAL_REACH_DAYS = 5 * 7;

/** A school's site is asked only for this week and the five on either side. */
export function isMealWeekInReach(sunday: SeoulDate, now: number): boolean {
  const thisWeek = weekStart(seoulDate(now));
  return (
    addDays(thisWeek, -MEAL_REACH_DAYS) <= sunday &&
    sunday <= addDays(thisWeek, MEAL_REACH_DAYS)
  );
}

export function lunchOn(date: string, meals: readonly Meal[]): Meal | null {
  return (
    meals.find(meal => meal.date === date && meal.mealType === 'lunch') ?? null
  );
}
