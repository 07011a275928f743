import { DAY, type SeoulDate } from '@notice-board/contract';

/** Each meal's dish lines and calories, by its Korean label. */
export type DayMeals = Record<string, { lines: string[]; kcal?: number }>;

const MENUS = [
  '찰보리밥|쇠고기미역국 (5.6.16)|간장찜닭 (5.6.13.15)|시금치나물 (5)|배추김치 (9)|귤',
  '혼합10곡밥 (5)|순두부찌개 (1.5.6.18)|삼치데리야끼구이 (5.6.13)|감자채볶음 (5)|깍두기 (9)',
  '카레라이스 (2.5.6.10.12)|맑은콩나물국 (5)|수제돈가스 (1.2.5.6.10)|양배추샐러드 (1.5)|요구르트65ml (2)',
  '현미밥|들깨수제비 (5.6)|제육볶음 (5.6.10.13)|상추쌈/쌈장 (5.6)|총각김치 (9)',
  '전주비빔밥 (1.5.6.16)|팽이버섯된장국 (5.6)|군만두 (1.5.6.10)|백김치 (9)|사과',
  '기장밥|어묵탕 (1.5.6)|오리훈제볶음 (5.6.13)|무생채|배추김치 (9)|꿀떡 (5)',
];

export function usualMeals(date: SeoulDate, servesDinner: boolean): DayMeals {
  const day = Date.parse(date) / DAY;
  const menu = (turn: number): DayMeals[string] => ({
    lines: MENUS[turn % MENUS.length]?.split('|') ?? [],
    kcal: 560.5 + (turn % 7) * 23,
  });
  const isWeekend = new Date(date).getUTCDay() % 6 === 0;
  return isWeekend
    ? {}
    : { 중식: menu(day), ...(servesDinner && { 석식: menu(day + 3) }) };
}
