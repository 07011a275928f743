import { DAY } from '@notice-board/contract';
import { expect, test } from 'vitest';
import { followedClass, serverForTest } from '../support/scene';

const boardsOf = async (phone, school) =>
  (await phone.call('GET', `/schools/${school.id}/boards`)).body.items;
const kindsOf = student => student.subscriptions.map(board => board.kind);
const choose = ({ phone, student }, choice) =>
  phone.call('PATCH', `/subscriptions/${student.subscriptions[0].id}`, choice);

test('a school with no class pages is followed by its boards, and siblings share one alert', async () => {
  const server = await serverForTest();
  const school = server.province.schools.classlessElementary;
  const phone = await server.newPhone();
  expect(
    (await phone.call('GET', `/schools/${school.id}/classes`)).status,
  ).toBe(424);
  const letters = (await boardsOf(phone, school)).find(
    board => board.kind === 'homeLetter',
  );
  for (const [id, label] of Object.entries({ a: '민준', b: '서연' })) {
    expect(
      await phone.call('POST', '/students', {
        id,
        label,
        schoolId: school.id,
        extraBoardIds: [letters.id],
      }),
    ).toMatchObject({
      status: 201,
      body: { subscriptions: [{ boardId: letters.id, extra: true }] },
    });
  }
  await server.runJob('poll');
  school
    .board('가정통신문')
    .post({ title: '휴업 안내', body: '<p>내일은 쉽니다.</p>' });
  await server.poll();
  expect(await phone.takePushes()).toMatchObject([
    {
      title: '민준, 서연 · 가정통신문',
      body: '휴업 안내',
      preview: '내일은 쉽니다.',
    },
  ]);
});

test('extra boards use no slot, stay at the same school even while it is down, and go with a move', async () => {
  const { server, phone, school, student } = await followedClass();
  const { classlessElementary, middle } = server.province.schools;
  for (const label of 'abcdefghi') {
    await phone.addStudent(label, school.id, '1학년 1반');
  }
  const idsAt = async place =>
    (await boardsOf(phone, place)).map(board => board.id);
  const save = async edit =>
    (
      await phone.call('POST', '/students', {
        id: student.id,
        label: '민준',
        schoolId: school.id,
        classId: student.classId,
        ...edit,
      })
    ).body;
  const all = ['classNotice', 'schoolNotice', 'homeLetter', 'weeklyPlan'];
  expect(kindsOf(await save({ extraBoardIds: await idsAt(school) }))).toEqual(
    all,
  );
  expect(
    kindsOf(
      await save({
        id: 'eleventh',
        schoolId: classlessElementary.id,
        classId: null,
        extraBoardIds: await idsAt(classlessElementary),
      }),
    ),
  ).toContain('homeLetter');
  school.fault = 'error';
  server.clock.advance(30 * DAY);
  expect(kindsOf(await save({ label: '준이' }))).toEqual(all);
  expect(
    (await save({ schoolId: middle.id, classId: null })).subscriptions,
  ).toMatchObject(Array(2).fill({ extra: false }));
});

test('a weekly plan of another grade neither alerts, counts, heads the card nor joins the timeline', async () => {
  const { server, phone, school, student, pollForAlerts } =
    await followedClass();
  const { id } = (await boardsOf(phone, school)).find(
    board => board.kind === 'weeklyPlan',
  );
  const plans = school.board('주간학습안내');
  plans.posts = [];
  await phone.call('PUT', `/students/${student.id}`, {
    ...student,
    extraBoardIds: [id],
  });
  await server.runJob('poll');
  ['3학년 12주', '4학년 12주'].forEach(title => plans.post({ title }));
  expect(await pollForAlerts()).toEqual(['3학년 12주']);
  expect(
    (await phone.call('GET', '/students')).body.items[0].subscriptions[1],
  ).toMatchObject({
    newestNotice: { title: '3학년 12주' },
    recentNoticeIds: [expect.any(String)],
  });
  expect(
    (await phone.call('GET', '/timeline?limit=1')).body.items,
  ).toMatchObject([{ title: '3학년 12주' }]);
});

test('a muted title stays listed, and does not alert, count or head the card', async () => {
  const scene = await followedClass({
    prepare: ({ board }) => (board.posts = []),
  });
  await choose(scene, { mutedWords: ['채용'] });
  ['휴업 안내', '강사 채 용 공고'].forEach(title =>
    scene.board.post({ title }),
  );
  expect(await scene.pollForAlerts()).toEqual(['휴업 안내']);
  expect(await scene.notices()).toHaveLength(2);
  expect(await scene.subscription()).toMatchObject({
    pushEnabled: true,
    newestNotice: { title: '휴업 안내' },
    recentNoticeIds: [expect.any(String)],
  });
  expect(
    (await choose(scene, { mutedWords: [] })).body.recentNoticeIds,
  ).toHaveLength(2);
  expect(await scene.pollForAlerts()).toEqual([]);
});

test.each([true, false])(
  'a post made while its board is off is never pushed (polled meanwhile: %s)',
  async polled => {
    const scene = await followedClass({ now: '2026-05-13T23:00:00+09:00' });
    await choose(scene, { pushEnabled: false });
    scene.board.post({ title: '꺼 둔 사이의 글' });
    if (polled) {
      await scene.server.poll();
    }
    await choose(scene, { pushEnabled: true });
    scene.board.post({ title: '켠 뒤의 글' });
    scene.server.clock.set('2026-05-14T07:00:00+09:00');
    expect(await scene.pollForAlerts()).toEqual(['켠 뒤의 글']);
  },
);

test('a switch and its muted words carry over to another class and another school', async () => {
  const scene = await followedClass();
  const { server, phone, student } = scene;
  const choice = { pushEnabled: false, mutedWords: ['입찰'] };
  await choose(scene, choice);
  for (const { id: schoolId } of [
    scene.school,
    server.province.schools.nttElementary,
  ]) {
    const classId = await phone.classId(schoolId, '4학년 1반');
    const { body } = await phone.call('PUT', `/students/${student.id}`, {
      label: '민준',
      schoolId,
      classId,
    });
    expect(body.subscriptions).toMatchObject([choice]);
  }
});

test('where a class page serves every year, a student’s year moves only when the parent picks the class again', async () => {
  const { server, phone, school, student } = await followedClass({
    at: 'nttElementary',
    prepare: scene => (scene.school.reusesClassAddresses = true),
  });
  server.clock.set('2027-03-02T09:00:00+09:00');
  school.openSchoolYear(2027);
  const { items } = (await phone.call('GET', `/schools/${school.id}/classes`))
    .body;
  expect(items.find(({ id }) => id === student.classId).schoolYear).toBe(2027);
  const save = async schoolYear =>
    (
      await phone.call('PUT', `/students/${student.id}`, {
        ...student,
        schoolYear,
      })
    ).body.schoolYear;
  expect(await save(undefined)).toBe(2026);
  expect(await save(2027)).toBe(2027);
});
