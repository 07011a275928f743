export interface MealWeekRow {
  schoolId: string;
  sunday: string;
  /** JSON. */
  meals: string;
  fetchedAt: number;
  expiresAt: number;
}

export interface MealTables {
  mealWeeks: MealWeekRow;
}
