import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readMealWeek } from '../../src/sites/ntt/mealWeek';
import { readDish } from '../../src/sites/pages/dishes';
import { parsePage } from '../../src/sites/pages/page';
import { hasSharedData, sharedDataPath } from '../support/sharedData';

const pageOf = html =>
  parsePage({ url: 'https://school.test/', bytes: Buffer.from(html) });

test.each([
  ['국 (5.6.16)', '국', [5, 6, 16]],
  ['국(5.6.16)', '국', [5, 6, 16]],
  ['나물(5.)', '나물', [5]],
  ['국* (5)', '국', [5]],
  ['현미밥5.6.18', '현미밥', [5, 6, 18]],
  [
    '새우튀김 (1.5.6.9)*타르타르소스 (1.2)',
    '새우튀김*타르타르소스',
    [1, 2, 5, 6, 9],
  ],
  ['배추김치(9)/딸기우유(2)', '배추김치/딸기우유', [2, 9]],
  ['돈가스1.2.5.&소스12.', '돈가스&소스', [1, 2, 5, 12]],
  ['요거트(2)(100ml)', '요거트(100ml)', [2]],
  ['국[5 6]', '국', [5, 6]],
  ['밥5,6,13', '밥', [5, 6, 13]],
  ['국⑤⑥', '국', [5, 6]],
  ['국➀➄➉⑬', '국', [1, 5, 10, 13]],
  ['국❶❿⓫⓳/우유➋', '국/우유', [1, 2, 10, 11, 19]],
  ['국⑸⒃⓺', '국', [5, 6, 16]],
  ['국 (⑤,⑲)/우유②', '국/우유', [2, 5, 19]],
  ['배추김치(1) (9)', '배추김치(1)', [9]],
  ...[
    '혼합10곡밥',
    '요구르트65ml',
    '공통양념1',
    '<청포도>',
    '우유(200)',
    '주스1.5L',
  ].map(line => [line, line, []]),
])('%s is %s with allergens %j', (line, name, allergens) => {
  expect(readDish(line)).toEqual({ name, allergens });
});

test('any allergens come back from any spelling', () => {
  const spelling = fc.constantFrom(' (#)', '(#)', '(#.)', '* (#)', '#.');
  fc.assert(
    fc.property(
      fc.uniqueArray(fc.integer({ min: 1, max: 19 }), { minLength: 1 }),
      spelling,
      (numbers, form) => {
        expect(
          readDish(`김밥(소)${form.replace('#', numbers.join('.'))}`),
        ).toEqual({
          name: '김밥(소)',
          allergens: numbers.toSorted((a, b) => a - b),
        });
      },
    ),
    { seed: 3 },
  );
});

test.skipIf(!hasSharedData)(
  'every real dish line is spelled again by its name and allergens',
  () => {
    const read = file =>
      JSON.parse(readFileSync(sharedDataPath('meals', file), 'utf8'));
    const lines = [
      ...read('ntt-dishes.json').flatMap(meal => meal.menu.split('\n')),
      ...[1, 2].flatMap(part =>
        Object.values(read(`usm-dishes-${part}.json`)).flat(),
      ),
    ];
    expect(lines.length).toBeGreaterThan(400);
    for (const line of lines) {
      const { name, allergens } = readDish(line);
      expect(name).not.toMatch(/\([\d.]+\)|\*$/);
      expect(
        allergens.length > 0 ? `${name} (${allergens.join('.')})` : name,
      ).toBe(line.replaceAll('*', '').replace(/ +\(/, ' ('));
    }
  },
);

test.skipIf(!hasSharedData)(
  'a real week page gives its meals, and is refused for another week',
  () => {
    const page = pageOf(readFileSync(sharedDataPath('meals/ntt-week.html')));
    const meals = readMealWeek(page, ['2024-05-06']);
    expect(
      meals.map(meal => [meal.mealType, meal.dishes[1]]).slice(0, 2),
    ).toEqual([
      ['breakfast', '맑은감자국'],
      ['lunch', '계란떡국'],
    ]);
    expect(() => readMealWeek(page, ['2024-06-03'])).toThrow(
      'Found no meal table',
    );
  },
);
