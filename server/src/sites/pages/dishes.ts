import type { MealType, SeoulDate } from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import type { SiteMeal } from '../types';

const ALLERGEN = String.raw`(?:1\d|[1-9])`;
const BRACKETED = new RegExp(
  String.raw`\( ?(${ALLERGEN}(?: ?[.,] ?${ALLERGEN})*)[.,]? ?\)\**$`,
);
// Without brackets only a dot tells allergens from a number in the name, such as 공통양념1.
const BARE = new RegExp(
  String.raw`(?<![\d.])((?:${ALLERGEN}\.)+${ALLERGEN}?)$`,
);
const KCAL =
  /^[^\d]{0,12}(\d[\d,]*(?:\.\d+)?) ?(?:kcal\)?|(?:\/ ?[\d.,]+ ?){2,})$/i;
const NOT_A_DISH =
  /^\*? ?(에너지|열량) ?\/|^\[?(조식|중식|석식)\]?$|(식단|급식|정보)[이가] 없습니다|^[-*\s]*$/;
const LONGEST_LINE = 300;
const MEAL_LABELS: [MealType, RegExp][] = [
  ['breakfast', /조식|아침/],
  ['lunch', /중식|점심/],
  ['dinner', /석식|저녁/],
];

export interface Dish {
  name: string;
  allergens: number[];
}

const ascending = (numbers: number[]): number[] =>
  uniq(numbers).sort((a, b) => a - b);

export function readDish(line: string): Dish {
  const listed = BRACKETED.exec(line) ?? BARE.exec(line);
  return {
    name: line.slice(0, listed?.index).replace(/[\s*]+$/, ''),
    allergens: ascending(listed?.[1]?.match(/\d+/g)?.map(Number) ?? []),
  };
}

export function mealTypeOf(label: string): MealType | undefined {
  return MEAL_LABELS.find(([, pattern]) => pattern.test(label))?.[0];
}

/** One meal from its lines, or none when they name no dish. */
export function readMeal(
  date: SeoulDate,
  mealType: MealType,
  lines: string[],
): SiteMeal[] {
  const dishes: Dish[] = [];
  let kcal: number | null = null;
  for (const line of lines.map(whole => whole.slice(0, LONGEST_LINE))) {
    const energy =
      /^[*([ ]*(\d|열량|칼로리|에너지)/.test(line) && KCAL.exec(line)?.[1];
    const dish = readDish(line);
    if (energy) {
      kcal ??= Number(energy.replaceAll(',', '')) || null;
    } else if (!dish.name) {
      // The numbers of the dish above, wrapped onto their own line.
      dishes.at(-1)?.allergens.push(...dish.allergens);
    } else if (!NOT_A_DISH.test(line)) {
      dishes.push(dish);
    }
  }
  const dishAllergens = dishes.map(dish => dish.allergens);
  return dishes.length > 0
    ? [
        {
          date,
          mealType,
          dishes: dishes.map(dish => dish.name),
          dishAllergens,
          allergens: ascending(dishAllergens.flat()),
          kcal,
        },
      ]
    : [];
}
