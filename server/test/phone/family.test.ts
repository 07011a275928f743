import { HOUR } from '@notice-board/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createTestClock } from '../support/clock';
import { postMany } from '../support/scene';
import { serverAndApp } from './scene';

const OFFLINE = () => Array(100).fill('requestLost');
const AFTERNOON = { enabled: true, start: '14:00', end: '18:00' };

/** A parent whose 민준 is in 3학년 2반, after that board's first read. */
async function parentOfOne(prepare?) {
  const scene = await serverAndApp();
  const { server, app, asDevice } = scene;
  const school = server.province.schools.elementary;
  const board = school.board('3학년 2반');
  prepare?.(board);
  const save = async (id, label, className, rest = {}) => {
    const classId = await asDevice().classId(school.id, className);
    const { error } = await app.call('saveStudent', {
      id,
      label,
      schoolId: school.id,
      classId,
      ...rest,
    });
    expect(error).toBeUndefined();
    await app.untilIdle();
  };
  const pollAndWake = async () => {
    await server.poll();
    await server.runJobs();
    await app.wakeUp();
  };
  await save('a', '민준', '3학년 2반');
  await server.runJobs();
  await app.wakeUp();
  const { boardId } = app.students[0].subscriptions[0];
  return {
    ...scene,
    school,
    board,
    boardId,
    save,
    pollAndWake,
    copy: async () => (await asDevice().call('GET', '/students')).body,
    rows: () =>
      app.state.cache.boards[boardId].ids.map(
        id => app.state.cache.notices[id],
      ),
    switchOff: () =>
      app.choose(({ family }) =>
        family.actions.alertsChanged({
          studentId: 'a',
          kind: 'classNotice',
          pushEnabled: false,
        }),
      ),
  };
}

const labelsOf = students => students.map(student => student.label);

test('a restore leaves the family as the parent left it, on the server too', async () => {
  const { app, save, takeBackup, restore, copy } = await parentOfOne();
  const backup = takeBackup();
  await app.choose(({ family }) => family.actions.deleted('a'));
  await save('b', '서연', '1학년 1반');
  await app.restart();
  await restore(backup);
  await app.wakeUp();
  expect(labelsOf(app.students)).toEqual(['서연']);
  expect(labelsOf((await copy()).items)).toEqual(['서연']);
});

test('twins whose names were swapped since the backup get them back', async () => {
  const { app, save, takeBackup, restore, copy } = await parentOfOne();
  await save('b', '서준', '3학년 2반');
  const backup = takeBackup();
  await save('a', '첫째', '3학년 2반');
  await save('b', '민준', '3학년 2반');
  await save('a', '서준', '3학년 2반');
  await restore(backup);
  await app.wakeUp();
  expect(labelsOf((await copy()).items)).toEqual(['서준', '민준']);
  expect(app.state.serverCopy.unapplied).toEqual({});
});

test.each(['restored', 'emptied'])(
  'posts from before and after the database is %s are listed, alert once and keep their marks',
  async mishap => {
    const scene = await parentOfOne();
    const { app, board, pollAndWake, rows } = scene;
    const backup =
      mishap === 'restored' ? scene.takeBackup() : scene.emptyDatabase;
    board.post({ title: 'A' });
    await pollAndWake();
    const [notice] = rows();
    await app.choose(code => code.readMarks.actions.read([notice]));
    await scene.restore(backup);
    await app.wakeUp();
    await scene.server.runJobs();
    board.post({ title: 'B' });
    await pollAndWake();
    expect(
      rows()
        .slice(0, 2)
        .map(({ id, title }) => [
          title,
          app.code.selectIsUnread(app.state, id),
        ]),
    ).toEqual([
      ['B', true],
      ['A', false],
    ]);
    expect(app.alerts).toEqual(['A', 'B']);
  },
);

test('a post made while the database has lost the child alerts, and that day’s known posts do not', async () => {
  vi.useFakeTimers({
    toFake: ['Date'],
    now: createTestClock().now(),
    shouldAdvanceTime: true,
  });
  onTestFinished(() => void vi.useRealTimers());
  const { server, app, board, pollAndWake, restore, emptyDatabase } =
    await parentOfOne(own => own.post({ title: '등록 전' }));
  board.post({ title: 'A' });
  await pollAndWake();
  await restore(emptyDatabase);
  board.post({ title: 'B' });
  await app.restart();
  await app.wakeUp();
  await server.runJobs();
  await pollAndWake();
  expect(app.alerts).toEqual(['A', 'B']);
});

test('quiet hours that were moved offline hold the post that was made meanwhile', async () => {
  const { server, app, board, pollAndWake } = await parentOfOne();
  app.fates = OFFLINE();
  await app.choose(code => code.settings.actions.quietTimesChosen(AFTERNOON));
  board.post({ title: '새 글' });
  await pollAndWake();
  await app.restart();
  app.fates = [];
  await app.wakeUp();
  expect(app.alerts).toEqual([]);
  server.clock.advance(3 * HOUR);
  await app.wakeUp();
  expect(app.alerts).toEqual(['새 글']);
});

test('a switch carries over to another class, and through a school with no such board', async () => {
  const { server, app, save, switchOff, copy } = await parentOfOne();
  const isOff = [
    { subscriptions: [{ kind: 'classNotice', pushEnabled: false }] },
  ];
  await switchOff();
  await save('a', '민준', '4학년 1반');
  expect([app.students, (await copy()).items]).toMatchObject([isOff, isOff]);
  await app.call('saveStudent', {
    id: 'a',
    label: '민준',
    schoolId: server.province.schools.middle.id,
  });
  expect(app.students[0].subscriptions.map(board => board.pushEnabled)).toEqual(
    [true, true],
  );
  await save('a', '민준', '1학년 1반');
  expect([app.students, (await copy()).items]).toMatchObject([isOff, isOff]);
});

test('a child that cannot be restored stays, with the refusal, until its school answers again', async () => {
  const { server, app, school, restore, emptyDatabase, copy } =
    await parentOfOne();
  school.fault = 'login';
  await restore(emptyDatabase);
  await app.wakeUp();
  expect(labelsOf(app.students)).toEqual(['민준']);
  expect(app.state.serverCopy.unapplied).toEqual({
    'child/a': { isAbsent: true, refusal: expect.stringContaining('학교') },
  });
  expect(app.code.selectIsUpToDate(app.state)).toBe(false);

  school.fault = undefined;
  server.clock.advance(HOUR);
  await app.wakeUp();
  expect(labelsOf((await copy()).items)).toEqual(['민준']);
  expect(app.code.selectIsUpToDate(app.state)).toBe(true);
});

test('an extra board that the school has dropped does not keep the class from being restored', async () => {
  const scene = await parentOfOne();
  const { app, school, board } = scene;
  const { body } = await scene
    .asDevice()
    .call('GET', `/schools/${school.id}/boards`);
  const letters = body.items.find(({ kind }) => kind === 'homeLetter');
  await scene.save('a', '민준', '3학년 2반', { extraBoardIds: [letters.id] });
  school.boards.splice(school.boards.indexOf(school.board('가정통신문')), 1);
  await scene.restore(scene.emptyDatabase);
  await app.wakeUp();
  await scene.server.runJobs();
  board.post({ title: '새 글' });
  await scene.pollAndWake();
  expect(app.alerts).toEqual(['새 글']);
  expect(app.state.serverCopy.unapplied['child/a'].refusal).toBeTruthy();
});

test('loaded rows and kept notices follow corrections and withdrawals, with no second alert', async () => {
  let older;
  const scene = await parentOfOne(board => (older = postMany(board, 25)));
  const { server, app, board, boardId, pollAndWake, rows } = scene;
  const fee = board.post({ title: '체험학습비', body: '10,000원' });
  await pollAndWake();
  await app.call('laterPage', {
    boardId,
    cursor: app.state.cache.boards[boardId].nextCursor,
  });
  const rowOf = post => rows().find(({ title }) => title === post.title);
  await app.choose(code => code.readMarks.actions.read(rows()));
  await app.choose(code =>
    code.keptNotices.actions.kept({ notice: rowOf(fee), studentId: 'a' }),
  );

  fee.body = '15,000원';
  older[0].body = '8시 40분까지';
  board.remove(older[2]);
  for (let hour = 0; hour < 4; hour += 1) {
    server.clock.advance(HOUR);
    await pollAndWake();
  }
  expect([fee, older[0], older[2]].map(rowOf)).toMatchObject([
    { bodyText: '15,000원' },
    { bodyText: '8시 40분까지' },
    { withdrawn: true },
  ]);
  expect(
    app.code.selectUnreadIds(app.state, app.students[0].subscriptions),
  ).toEqual([fee, older[0]].map(post => rowOf(post).id));
  expect(
    app.code.selectKeptNotices(app.state).map(app.code.isCorrectedSinceKept),
  ).toEqual([true]);
  expect(app.alerts).toEqual(['체험학습비']);
});

test.each(['answerLost', 'requestLost', 'killed'])(
  'Delete my data leaves no trace, though its call ends as %s',
  async fate => {
    const { server, app, board, pollAndWake, asDevice, rows } =
      await parentOfOne();
    board.post({ title: '새 글' });
    await pollAndWake();
    const traces = [app.state.device.id, '민준', rows()[0].id];
    await app.code.eraseEverything();
    app.fates = [fate, fate];
    await app.wakeUp();
    await app.restart();
    app.fates = [];
    await app.wakeUp();

    expect((await asDevice(traces[0]).call('GET', '/students')).status).toBe(
      401,
    );
    expect(
      await server.context.db.selectFrom('students').selectAll().execute(),
    ).toEqual([]);
    const stored = JSON.stringify(
      [...app.databases.values()].map(texts => [...texts]),
    );
    expect(traces.filter(trace => stored.includes(trace))).toEqual([]);
  },
);
