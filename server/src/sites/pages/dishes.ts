import type { MealType, SeoulDate } from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import type { SiteMeal } from '../types';

const ALLERGEN = String.raw`(?:1\d|[1-9])`;
const BRACKETED = String.raw`[([（] ?${ALLERGEN}(?:(?: ?[.,·] ?| )${ALLERGEN})*[.,]? ?[)\]）]`;
const CIRCLED = '[①-⑲]';
/** The first of each other run of numbers in circles or brackets, and the one of ① to ⑲ that it stands for. */
const OTHER_RUNS = {
  '⑴': '①',
  '⓫': '⑪',
  '⓵': '①',
  '❶': '①',
  '➀': '①',
  '➊': '①',
};
const ALLERGENS = new RegExp(
  [
    // Just before another list, a lone number is part of the name: 배추김치(1) (9).
    String.raw`(?!\(\d\) ?${BRACKETED})${BRACKETED}`,
    String.raw`\((?:${CIRCLED}[., ]*)+\)|${CIRCLED}(?:[., ]*${CIRCLED})*\.?`,
    // Without brackets only dots or commas tell allergens from a number in the name, such as 공통양념1.
    String.raw`(?<![\d.,(])(?:${ALLERGEN}[.,])+${ALLERGEN}?(?=$| ?[*/&+(]|(?<=\.) )`,
  ]
    .map(form => String.raw`[ *]*(?:${form})`)
    .join('|'),
  'g',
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

function inPlainCircle(mark: string): string {
  const [first = mark, plain = mark] =
    Object.entries(OTHER_RUNS).findLast(([start]) => start <= mark) ?? [];
  return String.fromCharCode(
    plain.charCodeAt(0) + mark.charCodeAt(0) - first.charCodeAt(0),
  );
}

export function readDish(typed: string): Dish {
  const line = typed.replace(/[⑴-⒆⓫-⓳⓵-⓾❶-➓]/g, inPlainCircle);
  const marks =
    line
      .match(ALLERGENS)
      ?.join()
      .match(/\d+|[①-⑲]/g) ?? [];
  return {
    name: line
      .replace(ALLERGENS, (list, at) =>
        /[가-힣]/.test(line.charAt(at + list.length)) ? ' ' : '',
      )
      .replace(/[\s*]+$/, '')
      .trim(),
    allergens: ascending(marks.map(mark => Number(mark.normalize('NFKC')))),
  };
}

/** Spells a field that holds the calories, with or without their unit, as a meal's line. */
export function energyLine(field: string): string {
  return `${/\d[\d,]*(\.\d+)?/.exec(field)?.[0] ?? 0} kcal`;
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
