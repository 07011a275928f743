import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { DAY } from '@notice-board/contract';
import { expect, test } from 'vitest';
import { importProvince } from '../../src/cli/importProvince';
import { createReleasedDatabase, RELEASED } from '../support/released';
import { followedClass, serverForTest } from '../support/scene';
import { phoneWithId } from '../support/server';

const studentsOf = async phone =>
  (await phone.call('GET', '/students')).body.items;

test('of 12 class students saved at one moment, 10 are kept', async () => {
  const server = await serverForTest();
  const { elementary } = server.province.schools;
  const phone = await server.newPhone({ locale: 'en' });
  const saves = await Promise.all(
    [...'abcdefghijkl'].map(label =>
      phone.addStudent(label, elementary.id, '3학년 2반'),
    ),
  );
  expect(saves.filter(save => save.status !== 201)).toEqual(
    Array(2).fill({
      status: 409,
      body: {
        code: 'class_board_limit',
        message: 'Up to 10 class notice boards.',
      },
    }),
  );

  const [{ id, label, schoolId, classId }] = await studentsOf(phone);
  expect(
    (await phone.call('POST', '/students', { id, label, schoolId, classId }))
      .status,
  ).toBe(201);
  const moved = await phone.call('PUT', `/students/${id}`, {
    label,
    schoolId,
    classId: await phone.classId(schoolId, '4학년 1반'),
  });
  expect(moved).toMatchObject({ status: 200, body: { grade: 4, classNo: 1 } });
  expect(await studentsOf(phone)).toHaveLength(10);
});

test('siblings at one school use one of the 10 school slots', async () => {
  const server = await serverForTest();
  const schools = [...'가나다라마바사아자차카'].map(letter =>
    server.province.addSchool({ name: `${letter}중학교`, type: 'middle' }),
  );
  await importProvince(server.context, server.province);
  const phone = await server.newPhone({ locale: 'en' });
  for (const school of schools.slice(0, 10)) {
    await phone.addStudent('첫째', school.id);
  }
  expect((await phone.addStudent('둘째', schools[0].id)).status).toBe(201);
  expect(await phone.addStudent('셋째', schools[10].id)).toMatchObject({
    status: 409,
    body: { message: 'Up to 10 school announcement boards.' },
  });
});

test('the same label, school and class is refused, however the label is spelled', async () => {
  const { phone, school } = await followedClass();
  expect(
    await phone.addStudent(' 민준 '.normalize('NFD'), school.id, '3학년 2반'),
  ).toMatchObject({ status: 409, body: { code: 'duplicate_student' } });
});

test('an edit looks the boards up again, and keeps their push switches', async () => {
  const server = await serverForTest();
  const { middle } = server.province.schools;
  const phone = await server.newPhone();
  const { body: student } = await phone.addStudent('서연', middle.id);
  await phone.call('PATCH', `/subscriptions/${student.subscriptions[1].id}`, {
    pushEnabled: false,
  });
  middle.board('가정통신문').changeId();
  const { body } = await phone.call('PUT', `/students/${student.id}`, {
    label: '서연이',
    schoolId: middle.id,
  });
  expect(body.subscriptions).toMatchObject([
    {
      kind: 'schoolNotice',
      pushEnabled: true,
      boardId: student.subscriptions[0].boardId,
    },
    {
      kind: 'homeLetter',
      pushEnabled: false,
      boardId: student.subscriptions[1].boardId,
    },
  ]);
  expect(
    await server.context.db
      .selectFrom('boards')
      .select('publicUrl')
      .where('kind', '=', 'homeLetter')
      .execute(),
  ).toEqual([
    {
      publicUrl: expect.stringContaining(String(middle.board('가정통신문').id)),
    },
  ]);
});

test('a board that the menu no longer names is left within a day, though it still answers', async () => {
  const { server, school, pollForAlerts, subscription } = await followedClass();
  const [old, next] = school.classPage('3학년 2반').boards;
  next.posts = [];
  [old.label, next.label] = ['1학기 기록', '알림장'];
  next.post({ title: '2학기 첫 알림장' });
  const alerts = [];
  for (let hour = 0; hour < 24; hour++) {
    server.clock.advance(DAY / 24);
    alerts.push(...(await pollForAlerts()));
  }
  expect((await subscription()).newestNotice.title).toBe('2학기 첫 알림장');
  expect(alerts).toEqual(['2학기 첫 알림장']);
});

test.each([
  ['error', 'siteDown'],
  ['otherPlatform', 'unsupportedPlatform'],
])(
  'a student is saved while the site fails (%s), and the boards are found once it is back',
  async (fault, reason) => {
    const server = await serverForTest();
    const { high } = server.province.schools;
    const phone = await server.newPhone();
    high.fault = fault;
    await phone.addStudent('지우', high.id);
    await server.runJob('poll');
    expect((await studentsOf(phone))[0].subscriptions).toMatchObject(
      Array(2).fill({ status: 'unavailable', reason }),
    );
    high.fault = undefined;
    await server.poll();
    expect((await studentsOf(phone))[0].subscriptions).toMatchObject(
      Array(2).fill({ status: 'ok' }),
    );
    expect((await phone.takePushes()).map(push => push.body).sort()).toEqual(
      ['공지사항', '가정통신문']
        .map(label => high.board(label).posts[0].title)
        .sort(),
    );
  },
);

test('a school and its attached kindergarten each offer only their own classes', async () => {
  const server = await serverForTest();
  const phone = await server.newPhone();
  const [school, kindergarten] = (await phone.call('GET', '/schools?q=가람초'))
    .body.items;
  const classNames = async ({ id }) =>
    (await phone.call('GET', `/schools/${id}/classes`)).body.items.map(
      item => item.name,
    );
  expect(await classNames(kindergarten)).toEqual(['햇살반', '새싹반']);
  expect(await classNames(school)).toEqual(
    Array(18).fill(expect.stringMatching(/^\d학년 \d반$/)),
  );
  const { body } = await phone.addStudent('막내', kindergarten.id, '햇살반');
  expect(
    (
      await phone.call(
        'GET',
        `/boards/${body.subscriptions[0].boardId}/notices`,
      )
    ).body.items[0].title,
  ).toBe('숲 놀이 가는 날');
});

test('last year’s classes give way to the new ones on 1 March', async () => {
  const server = await serverForTest({ now: '2027-02-25T12:00:00+09:00' });
  const { special } = server.province.schools;
  special.openSchoolYear(2027);
  const phone = await server.newPhone();
  const years = async () => [
    ...new Set(
      (
        await phone.call('GET', `/schools/${special.id}/classes`)
      ).body.items.map(item => item.schoolYear),
    ),
  ];
  expect(await years()).toEqual([2027, 2026]);
  server.clock.set('2027-03-01T00:00:00+09:00');
  expect(await years()).toEqual([2027]);
});

test('another device’s student and subscription answer 404', async () => {
  const { server, phone, student } = await followedClass();
  const before = await studentsOf(phone);
  const stranger = await server.newPhone();
  const answers = [
    await stranger.call('PUT', `/students/${student.id}`, student),
    await stranger.call('DELETE', `/students/${student.id}`),
    await stranger.call(
      'PATCH',
      `/subscriptions/${student.subscriptions[0].id}`,
      { pushEnabled: false },
    ),
  ];
  expect(answers.map(answer => answer.status)).toEqual([404, 404, 404]);
  expect(await studentsOf(phone)).toEqual(before);
});

test('erasing a device leaves nothing of it, and its id was never stored', async () => {
  const { server, phone, board } = await followedClass();
  board.post({ title: '글' });
  await server.poll();
  const rows = async () =>
    (
      await Promise.all(
        ['devices', 'students', 'subscriptions', 'pushes'].map(table =>
          server.context.db.selectFrom(table).selectAll().execute(),
        ),
      )
    ).flat();
  expect(await rows()).toHaveLength(4);
  expect(JSON.stringify(await rows())).not.toContain(phone.id);
  await phone.call('DELETE', '/devices/me');
  expect(await rows()).toEqual([]);
  expect((await phone.call('GET', '/students')).status).toBe(401);
});

test.skipIf(process.env.TEST_POSTGRES_URL).each([
  ['a new database', () => undefined],
  ['one that 0.1.0 wrote', createReleasedDatabase],
])('erased labels cannot be read in the files of %s', async (_name, create) => {
  const database = await create();
  const server = await serverForTest({ database });
  const phone = database
    ? phoneWithId(() => server.url, RELEASED.deviceIds[0])
    : await server.newPhone();
  const schoolId = server.province.schools.otherMiddle.id;
  for (const label of ['옛이름', '민준']) {
    await phone.call('POST', '/students', { id: 'a', label, schoolId });
  }
  const folder = dirname(server.context.settings.DATABASE_URL);
  const readable = () =>
    readdirSync(folder).flatMap(
      file =>
        readFileSync(join(folder, file), 'utf8').match(/옛이름|민준|서연/g) ??
        [],
    );
  expect(readable()).toContain('민준');
  await phone.call('DELETE', '/devices/me');
  expect(readable()).toEqual([]);
});

test('a device that is unseen for 180 days is erased', async () => {
  const { server, phone } = await followedClass();
  const active = await server.newPhone();
  server.clock.advance(179 * DAY);
  await server.runJob('purge-devices');
  expect((await active.call('GET', '/students')).status).toBe(200);
  server.clock.advance(2 * DAY);
  await server.runJob('purge-devices');
  expect((await active.call('GET', '/students')).status).toBe(200);
  expect((await phone.call('GET', '/students')).status).toBe(401);
});
