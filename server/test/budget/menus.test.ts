import { randomUUID } from 'node:crypto';
import { DAY, HOUR } from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { importOverrides } from '../../src/directory/importOverrides';
import { serverForTest } from '../support/scene';
import { holdRequests, requestsDuring } from './siteRequests';

async function atSchool(name, options?) {
  const server = await serverForTest(options);
  const school = server.province.schools[name];
  const phone = await server.newPhone();
  const get = async path =>
    (await phone.call('GET', `/schools/${school.id}/${path}`)).body.items;
  return { server, school, phone, get };
}

test.each(['elementary', 'nttElementary'])(
  'classes, boards and meals of %s cost one visit to its home page, and no request after a restart',
  async name => {
    const { server, get } = await atSchool(name);
    const askAll = async () => {
      const lists = await Promise.all([
        get('classes'),
        get('classes'),
        get('boards'),
      ]);
      lists.push(await get('meals?from=2026-05-10&to=2026-05-16'));
      lists.forEach(list => expect(list.length).toBeGreaterThan(1));
    };
    const addresses = await requestsDuring(server, askAll);
    expect(
      addresses.filter(address =>
        /^\/school\d+\/(index|main)\.do/.test(address),
      ),
    ).toHaveLength(1);
    await server.restart();
    expect(await requestsDuring(server, askAll)).toEqual([]);
  },
);

test('a stale class list answers at once, and is renewed behind the answer', async () => {
  const { server, school, get } = await atSchool('elementary');
  const before = await get('classes');
  school.classes.pop();
  server.clock.advance(30 * DAY);
  const release = holdRequests();
  expect(await get('classes')).toEqual(before);
  release();
  await server.context.sites.settled();
  expect(await get('classes')).toEqual(before.slice(0, -1));
});

test.each([
  ['2026-05-13', DAY],
  ['2026-03-03', HOUR],
])(
  'a class list stored on %s costs no request for %i ms',
  async (now, freshFor) => {
    const { server, get } = await atSchool('elementary', { now });
    const ask = () => requestsDuring(server, () => get('classes'));
    await ask();
    server.clock.advance(freshFor - 1);
    expect(await ask()).toEqual([]);
    server.clock.advance(1);
    expect(await ask()).not.toEqual([]);
  },
);

test.each(['error', 'maintenance', 'blank'])(
  'what is stored outlasts a failing site (%s)',
  async fault => {
    const { server, school, get } = await atSchool('elementary');
    const lists = () => Promise.all([get('classes'), get('boards')]);
    const before = await lists();
    school.fault = fault;
    server.clock.advance(DAY);
    expect(await requestsDuring(server, lists)).not.toEqual([]);
    expect(await lists()).toEqual(before);
  },
);

test('last year’s classes are offered only after a new look for this year’s', async () => {
  const { server, school, get } = await atSchool('elementary');
  const years = async () =>
    uniq((await get('classes')).map(found => found.schoolYear));
  server.clock.set('2027-03-02T08:00:00+09:00');
  expect(await years()).toEqual([2026]);
  school.openSchoolYear(2027);
  server.clock.advance(DAY);
  expect(await years()).toEqual([2027]);
});

test('a list that was read from a wrong homepage is not served once that is mended', async () => {
  const { server, school, get } = await atSchool('elementary');
  expect(await get('classes')).toHaveLength(18);
  const { homepageUrl } = server.province.schools.nttElementary;
  await server.context.db
    .updateTable('schools')
    .set({ homepageUrl })
    .where('id', '=', school.id)
    .execute();
  expect(await get('classes')).toHaveLength(12);
});

test('each save at a middle school looks at its menus again, once for both boards', async () => {
  const { server, school, phone } = await atSchool('middle');
  for (const label of ['민준', '서연']) {
    const addresses = await requestsDuring(server, () =>
      phone.addStudent(label, school.id),
    );
    expect(
      addresses.filter(address => address.endsWith('index.do')),
    ).toHaveLength(1);
  }
});

test('a board that the operator names is offered and read though the home page is unreadable', async () => {
  const { server, school, phone, get } = await atSchool('elementary');
  const address = server.province.listUrlOf(school, school.board('가정통신문'));
  const rows = [
    'schoolId,field,value',
    `${school.id},homepage,${server.province.url}/nowhere`,
    `${school.id},homeLetter,${address}`,
  ];
  await importOverrides(server.context.db, Buffer.from(rows.join('\n')));
  const offered = await get('boards');
  expect(offered).toMatchObject([{ kind: 'homeLetter' }]);
  await phone.call('POST', '/students', {
    id: randomUUID(),
    label: '민준',
    schoolId: school.id,
    extraBoardIds: [offered[0].id],
  });
  await server.runJob('poll');
  expect(
    (await phone.call('GET', '/students')).body.items[0].subscriptions,
  ).toMatchObject([{ status: 'ok' }]);
});
