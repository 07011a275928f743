import { DAY, HOUR } from '@notice-board/contract';
import { describe, expect, test } from 'vitest';
import { followedClass } from '../support/scene';

const mealsOf = ({ phone, school }, week = 'from=2026-05-10&to=2026-05-16') =>
  phone.call('GET', `/schools/${school.id}/meals?${week}`);

describe.each(['elementary', 'nttElementary'])('on the site of %s', at => {
  test('three meals on a Saturday all come, in order, with allergens and calories', async () => {
    const scene = await followedClass({ at });
    const saturday = {
      석식: { lines: ['<청포도>'] },
      중식: { lines: ['현미밥5.6.18', '배추김치(1) (9)'], kcal: 1304 },
      조식: { lines: ['죽'], kcal: 557.2 },
    };
    scene.school.mealsOn = date => (date === '2026-05-16' ? saturday : {});
    expect((await mealsOf(scene)).body.items).toMatchObject([
      {
        date: '2026-05-16',
        mealType: 'breakfast',
        dishes: ['죽'],
        kcal: 557.2,
      },
      {
        mealType: 'lunch',
        dishes: ['현미밥', '배추김치(1)'],
        allergens: [5, 6, 9, 18],
        kcal: 1304,
      },
      { mealType: 'dinner', dishes: ['<청포도>'], allergens: [], kcal: null },
    ]);
  });

  test('a failed fetch says so, and a stale week stands in when there is one', async () => {
    const scene = await followedClass({ at });
    const { body: fresh } = await mealsOf(scene);
    scene.school.fault = 'maintenance';
    scene.server.clock.advance(2 * DAY);
    expect((await mealsOf(scene)).body).toEqual(fresh);
    expect(await mealsOf(scene, 'from=2026-05-17&to=2026-05-23')).toMatchObject(
      { status: 424, body: { reason: 'siteDown' } },
    );
  });
});

test('many parents at once cause one fetch, which lasts 24 hours and reaches Home', async () => {
  const scene = await followedClass({ at: 'nttElementary' });
  let fetches = 0;
  scene.server.province.onRequest = ({ url }) =>
    (fetches += url.includes('foodmenu'));
  const lunch = async () =>
    (await scene.phone.call('GET', '/students')).body.items[0].lunch;
  expect(await lunch()).toBeNull();
  await Promise.all(Array.from({ length: 30 }, () => mealsOf(scene)));
  expect(await lunch()).toMatchObject({
    date: '2026-05-13',
    meal: { mealType: 'lunch' },
  });
  scene.server.clock.advance(DAY - 1);
  await mealsOf(scene);
  expect(fetches).toBe(1);
  scene.server.clock.advance(1);
  await mealsOf(scene);
  expect(fetches).toBe(2);
});

test.each([
  ['an empty week', '2026-06-01'],
  ['a week whose second month is not posted', '2026-07-01'],
])('%s is kept for an hour', async (_name, postedUntil) => {
  const scene = await followedClass();
  const { mealsOn } = scene.school;
  const week = 'from=2026-06-28&to=2026-07-04';
  scene.school.mealsOn = date => (date < postedUntil ? mealsOn(date) : {});
  expect((await mealsOf(scene, week)).body.items.length).toBeLessThan(5);
  scene.school.mealsOn = mealsOn;
  scene.server.clock.advance(HOUR);
  expect((await mealsOf(scene, week)).body.items).toHaveLength(5);
});
