export interface MealTables {}
