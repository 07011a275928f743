import type { MealList, SeoulDate } from '@notice-board/contract';
import { useEffect } from 'react';
import { standingFailureOf, type Failure } from '../services/http';
import { useAppSelector } from '../store';
import { backend } from '../sync/backend';
import { mealKey } from '../store/cache';

export interface MealWeek {
  week: MealList | undefined;
  failure: Failure | undefined;
  isFetching: boolean;
  retry: () => void;
}

/** A stale week is fetched again, and still shown. */
export function useMealWeek(
  schoolId: string,
  sunday: SeoulDate,
  isNeeded = true,
): MealWeek {
  const week = useAppSelector(
    state => state.cache.meals[mealKey(schoolId, sunday)],
  );
  const lastRefresh = useAppSelector(state => state.family.lastRefresh);
  const [fetchWeek, query] = backend.useLazyMealsQuery();
  const isDue = isNeeded && !(week && Date.parse(week.expiresAt) > Date.now());

  // Each refresh of Home is another try.
  useEffect(() => {
    if (isDue) {
      fetchWeek({ schoolId, sunday });
    }
  }, [fetchWeek, isDue, lastRefresh, schoolId, sunday]);

  return {
    week,
    isFetching: query.isFetching,
    failure: isDue ? standingFailureOf(query) : undefined,
    retry: () => fetchWeek({ schoolId, sunday }),
  };
}
