import { addDays, weekFrom } from '@notice-board/contract';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ORIGIN, readerOf, sitesForTest } from './support';

const TYPES = { 조식: 'breakfast', 중식: 'lunch', 석식: 'dinner' };

test.each([
  ['usm', 'usm', undefined, 1],
  ['ntt', 'ntt', undefined, 1],
  ['Busan', 'ntt', ['조식', '중식', '석식'], 3],
  ['Gyeongnam', 'ntt', ['아침식사', '점심식사', '저녁식사'], 3],
  ['Seoul', 'dggb', undefined, 6],
])(
  'any week of meals comes back from %s, and a usual one costs few requests',
  async (_name, platform, labels, usualCost) => {
    const { sites, province } = await sitesForTest();
    const school = province.addSchool({
      name: '시험중학교',
      type: 'middle',
      platform,
    });
    school.mealCalendarLabels = labels;
    const menu = await (
      await sites.openSite(school.homepageUrl)
    ).findMealMenu();
    let requests = 0;
    province.onRequest = () => requests++;
    await sites.readMeals(menu, '2026-05-10');
    expect(requests).toBe(usualCost);

    const days = fc.array(fc.subarray(Object.keys(TYPES)), {
      minLength: 7,
      maxLength: 7,
    });
    await fc.assert(
      fc.asyncProperty(fc.nat(60), days, async (weeksOn, served) => {
        const week = weekFrom(addDays('2026-03-29', 7 * weeksOn));
        const labelsOn = date => served[week.indexOf(date)] ?? [];
        school.mealsOn = date =>
          Object.fromEntries(
            labelsOn(date).map(label => [
              label,
              { lines: [`${date} ${label} 밥`, '국 (5,6)'], kcal: 1200.5 },
            ]),
          );
        const { from, to, meals } = await sites.readMeals(menu, week[0]);
        expect([from <= week[0], week[6] <= to]).toEqual([true, true]);
        const spell = meal =>
          [
            meal.date,
            meal.mealType,
            meal.dishes,
            meal.allergens,
            meal.kcal,
          ].join();
        expect(meals.map(spell).sort()).toEqual(
          week
            .flatMap(date =>
              labelsOn(date).map(
                label =>
                  `${date},${TYPES[label]},${date} ${label} 밥,국,5,6,1200.5`,
              ),
            )
            .sort(),
        );
      }),
      { seed: 14, numRuns: 15, examples: [[0, Array(7).fill(['중식'])]] },
    );
  },
);

const lunch = (...lines) =>
  `<dl><dt>중식</dt><dd><ul><li>${lines.join('</li><li>')}</li></ul></dd></dl>`;

test.each([
  ['lacks the calories', [11, 12], () => lunch('국수'), 3],
  ['is only a date picker', [11, 12], () => '', 7],
  ['is empty in the holidays', [], () => '', 2],
])(
  'a usm calendar that %s loses nothing',
  async (_name, served, entry, requests) => {
    const cells = range(1, 32).map(
      day =>
        `<td><span>${day}</span>${served.includes(day) ? entry() : ''}</td>`,
    );
    const reader = readerOf(
      Object.fromEntries(
        range(10, 17).map(day => [
          `/s/M05/list?ymd=202605${day}`,
          `${served.includes(day) ? lunch('국수', '600/20/100/2') : '식단이 없습니다.'}<table><tr>${cells.join('')}</tr></table>`,
        ]),
      ),
    );
    const { meals } = await reader.readMeals(
      { platform: 'usm', locator: `${ORIGIN}/s/M05/list` },
      '2026-05-10',
    );
    expect(meals).toMatchObject(
      served.map(day => ({
        date: `2026-05-${day}`,
        dishes: ['국수'],
        kcal: 600,
      })),
    );
    expect(reader.asked).toHaveLength(requests);
  },
);
