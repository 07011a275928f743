import { SECOND, type MealList, type SeoulDate } from '@notice-board/contract';
import { useEffect } from 'react';
import { standingFailureOf, type Failure } from '../services/http';
import { useAppSelector } from '../store';
import { mealKey } from '../store/cache';
import { selectLastRefresh } from '../store/selectors';
import { backend } from '../sync/backend';

// The server answers with a stale week at once, and renews it behind the answer.
const TIME_TO_RENEW = 5 * SECOND;

export interface MealWeek {
  week: MealList | undefined;
  failure: Failure | undefined;
  retry: () => void;
}

/** A stale week is fetched again, and still shown. */
export function useMealWeek(
  schoolId: string | undefined,
  sunday: SeoulDate,
): MealWeek {
  const week = useAppSelector(
    state => state.cache.meals[mealKey(schoolId ?? '', sunday)],
  );
  const lastRefresh = useAppSelector(selectLastRefresh);
  const [fetchWeek, query] = backend.useLazyMealsQuery();
  const isDue = !(week && Date.parse(week.expiresAt) > Date.now());

  // Each refresh of Home is another try.
  useEffect(() => {
    if (!schoolId || !isDue) {
      return undefined;
    }
    fetchWeek({ schoolId, sunday });
    const timer = setTimeout(
      () => fetchWeek({ schoolId, sunday }),
      TIME_TO_RENEW,
    );
    return () => clearTimeout(timer);
  }, [fetchWeek, isDue, lastRefresh, schoolId, sunday]);

  const { originalArgs: asked } = query;
  const isAsked = asked?.schoolId === schoolId && asked?.sunday === sunday;
  return {
    week,
    failure: isDue && isAsked ? standingFailureOf(query) : undefined,
    retry: () => schoolId && fetchWeek({ schoolId, sunday }),
  };
}
