import { DAY, DEFAULT_QUIET_HOURS, MINUTE } from '@notice-board/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { isQuiet } from '../../src/push/quietHours';
import { untilHeld } from '../support/heldRequests';
import { followedClass } from '../support/scene';

const NIGHT = '2026-05-13T23:00:00+09:00';
const MORNING = '2026-05-14T07:00:00+09:00';

const sync = async (phone, request = {}) =>
  (await phone.call('POST', '/push/sync', request)).body.items;

async function withHeldPush() {
  const scene = await followedClass({ now: NIGHT });
  scene.board.post({ title: '밤 소식' });
  await scene.server.poll();
  return scene;
}

test('twins get one push that names both, cut after 60 whole characters', async () => {
  const { server, phone, school, board, student } = await followedClass();
  await phone.addStudent('서연', school.id, '3학년 2반');
  board.post({ title: `${'가'.repeat(59)}👨‍👩‍👧 더` });
  await server.poll();
  const [push, ...others] = await sync(phone);
  expect(others).toEqual([]);
  expect(push).toMatchObject({
    title: '민준, 서연 · 알림장',
    body: `${'가'.repeat(59)}👨‍👩‍👧`,
    data: { studentId: student.id },
  });
  expect(
    (await phone.call('GET', `/notices/${push.data.noticeId}`)).status,
  ).toBe(200);
});

test('a push is sent until it is acknowledged, for 7 days at most', async () => {
  const { server, phone, board } = await followedClass();
  ['하나', '둘'].forEach(title => board.post({ title }));
  await server.poll();
  const [first, second] = await sync(phone);
  expect(await sync(phone)).toEqual([first, second]);
  expect(await sync(await server.newPhone(), { ack: [second.id] })).toEqual([]);
  expect(await sync(phone, { ack: [first.id] })).toEqual([second]);
  server.clock.advance(7 * DAY);
  await server.runJob('purge-pushes');
  expect(
    await server.context.db.selectFrom('pushes').selectAll().execute(),
  ).toEqual([]);
});

test.each([
  ['nothing pending', () => followedClass()],
  ['a push held for the night', withHeldPush],
])(
  'renewing a held request with %s asks the database nothing',
  async (_name, start) => {
    const { server, phone } = await start();
    sync(phone, { wait: 50 }).catch(() => {});
    await untilHeld(server.context);
    await server.context.db.schema.dropTable('pushes').execute();
    expect(await sync(phone, { wait: 0.01 })).toEqual([]);
    expect((await phone.call('POST', '/push/sync', {})).status).toBe(500);
  },
);

test('a waiting phone gets a push whose signal was lost', async () => {
  const { server, phone, board } = await followedClass();
  const waiting = sync(phone, { wait: 50 });
  await untilHeld(server.context);
  server.context.signals.send = () => {};
  board.post({ title: '소식' });
  await server.poll();
  await untilHeld(server.context);
  await server.runJob('audit-pushes');
  expect(await waiting).toMatchObject([{ body: '소식' }]);
});

test('a waiting phone is woken at the end of quiet hours, also after a restart', async () => {
  const { server, phone } = await withHeldPush();
  await server.restart();
  const waiting = sync(phone, { wait: 50 });
  await untilHeld(server.context);
  server.clock.set(MORNING);
  await server.runJob('release-quiet-pushes');
  expect(await waiting).toMatchObject([{ body: '밤 소식' }]);
});

test('a server that is never idle still ends quiet hours', async () => {
  const { server, phone } = await withHeldPush();
  const waiting = sync(phone, { wait: 50 });
  await untilHeld(server.context);
  server.clock.set(MORNING);
  let turn;
  const spin = () => (turn = setImmediate(spin));
  spin();
  onTestFinished(() => clearImmediate(turn));
  await server.runJob('release-quiet-pushes');
  expect(await waiting).toMatchObject([{ body: '밤 소식' }]);
});

test.each([
  { enabled: false },
  { start: '01:00', end: '05:00' },
  { timeZone: 'Europe/Berlin' },
  { timeZone: 'GMT-07:00' },
])('changing quiet hours to %j releases a held push at once', async change => {
  const { server, phone } = await withHeldPush();
  const waiting = sync(phone, { wait: 50 });
  await untilHeld(server.context);
  await phone.call('PUT', '/devices/me/quiet-hours', {
    ...DEFAULT_QUIET_HOURS,
    ...change,
  });
  expect(await waiting).toHaveLength(1);
});

test.each([
  [
    'deleted',
    ({ phone, student }) => phone.call('DELETE', `/students/${student.id}`),
  ],
  [
    'moved',
    ({ phone, student, server }) =>
      phone.call('PUT', `/students/${student.id}`, {
        label: '민준',
        schoolId: server.province.schools.middle.id,
      }),
  ],
  [
    'muted',
    ({ phone, student }) =>
      phone.call('PATCH', `/subscriptions/${student.subscriptions[0].id}`, {
        pushEnabled: false,
      }),
  ],
])('a held push never shows once its student is %s', async (_name, act) => {
  const scene = await withHeldPush();
  await act(scene);
  scene.server.clock.set(MORNING);
  expect(await sync(scene.phone)).toEqual([]);
});

test('a held push takes the label and the language of its hand-over', async () => {
  const { server, phone, student } = await withHeldPush();
  await phone.call('PUT', `/students/${student.id}`, {
    ...student,
    label: 'Min',
  });
  await phone.call('POST', '/devices', {
    id: phone.id,
    platform: 'ios',
    locale: 'en',
  });
  server.clock.set(MORNING);
  expect(await sync(phone)).toMatchObject([{ title: 'Min · Class notice' }]);
});

test('quiet hours run from their start up to their end, on a 24-hour dial', () => {
  const minute = fc
    .integer({ min: 0, max: 47 })
    .map(halfHours => halfHours * 30);
  const spell = minutes =>
    new Date(minutes * MINUTE).toISOString().slice(11, 16);
  fc.assert(
    fc.property(minute, minute, minute, (start, end, now) => {
      const sinceStart = time => (time - start + 1440) % 1440;
      const hours = {
        quietEnabled: 1,
        quietStart: spell(start),
        quietEnd: spell(end),
        timeZone: 'Asia/Seoul',
      };
      expect(isQuiet(hours, Date.parse(`2026-05-13T${spell(now)}+09:00`))).toBe(
        sinceStart(now) < sinceStart(end),
      );
    }),
    { seed: 5, numRuns: 1000 },
  );
});
