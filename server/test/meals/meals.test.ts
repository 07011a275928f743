import { addDays, DAY, HOUR } from '@notice-board/contract';
import { describe, expect, test } from 'vitest';
import { holdRequests, requestsDuring } from '../budget/siteRequests';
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
    expect(await mealsOf(scene, 'from=2026-06-07&to=2026-06-13')).toMatchObject(
      { status: 424, body: { reason: 'notUnderstood' } },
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
  await scene.server.context.sites.settled();
  expect(fetches).toBe(2);
});

test.each([
  ['an empty week', '2026-06-01'],
  ['a week whose second month is not posted', '2026-07-01'],
])('%s is kept for an hour', async (_name, postedUntil) => {
  const scene = await followedClass({ now: '2026-06-17T15:00:00+09:00' });
  const { mealsOn } = scene.school;
  const week = 'from=2026-06-28&to=2026-07-04';
  scene.school.mealsOn = date => (date < postedUntil ? mealsOn(date) : {});
  expect((await mealsOf(scene, week)).body.items.length).toBeLessThan(5);
  scene.school.mealsOn = mealsOn;
  scene.server.clock.advance(HOUR);
  expect((await mealsOf(scene, week)).body.items).toHaveLength(5);
});

test('yesterday’s week answers at once, on Home too, and is renewed behind the answer', async () => {
  const scene = await followedClass();
  const { server, school, phone } = scene;
  const lunch = async () =>
    (await phone.call('GET', '/students')).body.items[0].lunch.meal.dishes;
  const { body: yesterdays } = await mealsOf(scene);
  server.clock.advance(DAY);
  school.mealsOn = () => ({ 중식: { lines: ['새 식단'] } });
  const release = holdRequests();
  expect(await lunch()).toEqual(
    yesterdays.items.find(({ date }) => date === '2026-05-14').dishes,
  );
  expect((await mealsOf(scene)).body).toEqual(yesterdays);
  release();
  await server.context.sites.settled();
  expect(await lunch()).toEqual(['새 식단']);
});

test('while its site fails, a stale week is tried once an interval, however many ask', async () => {
  const scene = await followedClass();
  await mealsOf(scene);
  scene.server.clock.advance(DAY);
  scene.school.fault = 'error';
  const ask = () => requestsDuring(scene.server, () => mealsOf(scene));
  expect(await ask()).toHaveLength(1);
  expect(await ask()).toEqual([]);
});

test.each([
  ['2026-03-29', 0],
  ['2026-04-05', 1],
  ['2026-06-14', 1],
  ['2026-06-21', 0],
])('the week of %s costs %i requests on 13 May', async (sunday, cost) => {
  const scene = await followedClass({ at: 'nttElementary' });
  const ask = () => mealsOf(scene, `from=${sunday}&to=${addDays(sunday, 6)}`);
  expect(await requestsDuring(scene.server, ask)).toHaveLength(cost);
  const { items, outOfReach } = (await ask()).body;
  expect([items.length, outOfReach]).toEqual(cost ? [5, undefined] : [0, true]);
});

test('a meal page that has moved is found again', async () => {
  const scene = await followedClass();
  const { server } = scene;
  const found = JSON.stringify({
    platform: 'usm',
    locator: `${server.province.url}/former/M1/list`,
  });
  await server.context.db
    .updateTable('siteMenus')
    .set({ found })
    .where('part', '=', 'mealMenu')
    .execute();
  server.clock.advance(HOUR);
  expect((await mealsOf(scene)).body.items).toHaveLength(5);
});
