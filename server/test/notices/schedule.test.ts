import { HOUR, MINUTE, SECOND } from '@notice-board/contract';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { followedClass, pass, requestsFor } from '../support/scene';

test('a failing board is retried at gaps that grow to an hour', async () => {
  const { server, board } = await followedClass();
  board.fault = 'error';
  const tries = [];
  server.province.onRequest = ({ url }) =>
    url.endsWith(`/${board.id}`) && tries.push(server.clock.now());
  for (let poll = 0; poll < 21; poll++) {
    await server.poll();
  }
  expect(
    tries.slice(1).map((time, index) => (time - tries[index]) / MINUTE),
  ).toEqual([10, 20, 40, 60, 60]);
});

test('a site that never finishes its answer delays no other board', async () => {
  const { server, phone, school, board, subscription } = await followedClass({
    environment: { SOURCE_TIMEOUT_SECONDS: '600' },
  });
  await phone.addStudent('서연', school.id, '1학년 1반');
  await server.runJob('poll');
  board.fault = 'hang';
  for (const title of ['첫 글', '둘째 글']) {
    school.board('1학년 1반').post({ title });
    void server.poll();
    const { body } = await phone.call('POST', '/push/sync', { wait: 50 });
    expect(body.items).toMatchObject([{ body: title }]);
    await phone.takePushes();
  }
  expect((await subscription()).status).toBe('ok');
});

test('pull to refresh polls at once, and at most once in two minutes', async () => {
  const { server, phone, board, subscription } = await followedClass();
  const newestAfterPull = async title => {
    board.post({ title });
    await phone.call('POST', '/boards/refresh');
    return (await subscription()).newestNotice.title;
  };
  expect(await newestAfterPull('하나')).toBe('하나');
  server.clock.advance(MINUTE);
  expect(await newestAfterPull('둘')).toBe('하나');
  server.clock.advance(MINUTE);
  expect(await newestAfterPull('셋')).toBe('셋');
});

test('pulls during an outage do not lengthen the back-off', async () => {
  const { server, school, board, phone } = await followedClass();
  school.fault = 'error';
  await server.poll();
  for (let pull = 0; pull < 4; pull++) {
    await pass(server, 2 * MINUTE);
    await phone.call('POST', '/boards/refresh');
  }
  school.fault = undefined;
  board.post({ title: '복구' });
  await pass(server, 2 * MINUTE);
  expect(await phone.takePushes()).toMatchObject([{ body: '복구' }]);
});

test('one board’s recovery wakes the failed boards of its server, except one that was told to wait', async () => {
  const { server, school, phone } = await followedClass();
  const { middle, nttElementary } = server.province.schools;
  const other = await server.newPhone();
  await other.addStudent('서연', nttElementary.id, '3학년 2반');
  school.fault = middle.fault = 'error';
  await other.addStudent('지우', middle.id);
  nttElementary.fault = 'unavailable';
  await pass(server, HOUR, HOUR, HOUR);

  school.fault = middle.fault = nttElementary.fault = undefined;
  await phone.call('POST', '/boards/refresh');
  await pass(server, SECOND);
  const { items } = (await other.call('GET', '/students')).body;
  expect(
    items.flatMap(child => child.subscriptions).map(board => board.status),
  ).toEqual(['unavailable', 'ok', 'ok']);
});

test('a poll that is under way keeps its lease, and our own shutdown does not blame the board', async () => {
  const { server, board, subscription } = await followedClass({
    environment: { SOURCE_TIMEOUT_SECONDS: '600' },
  });
  const leaseLeft = async () =>
    (
      await server.context.db
        .selectFrom('boards')
        .select('leasedUntil')
        .executeTakeFirst()
    ).leasedUntil - server.clock.now();
  board.fault = 'hang';
  const requests = requestsFor(server, `/${board.id}`);
  const polls = [server.poll()];
  await expect.poll(() => requests).toHaveLength(1);
  server.clock.advance(50 * SECOND);
  polls.push(server.runJob('poll'));
  await expect.poll(leaseLeft).toBe(MINUTE);

  await server.context.sites.close();
  await Promise.all(polls);
  expect((await subscription()).status).toBe('ok');
});

test('a push does not wait for a page that hangs, and that page is asked for once', async () => {
  const { server, board, phone } = await followedClass({
    environment: { SOURCE_TIMEOUT_SECONDS: '600' },
  });
  const slow = board.post({ title: '느린 글', fault: 'hang' });
  board.post({ title: '빠른 글', body: '우산' });
  const requests = requestsFor(server, `/${slow.id}`);
  await server.poll();
  void server.runJob('recheck');
  expect(await phone.takePushes()).toMatchObject([
    { body: '느린 글' },
    { body: '빠른 글', preview: '우산' },
  ]);
  expect(requests).toHaveLength(1);
});

test('health warns when many of the followed boards fail', async () => {
  const { server, school, phone } = await followedClass();
  school.fault = 'error';
  await server.poll();
  expect((await phone.call('GET', '/health')).body.warnings).toEqual([
    expect.stringContaining('1 of 1 followed boards are failing'),
  ]);
});

test('health fails when polling stalls, and names the most overdue board', async () => {
  const { server, phone, subscription } = await followedClass();
  expect(await phone.call('GET', '/health')).toMatchObject({
    status: 200,
    body: { oldestOverdueBoard: null },
  });
  server.clock.advance(HOUR);
  expect(await phone.call('GET', '/health')).toMatchObject({
    status: 503,
    body: {
      status: 'stalled',
      oldestOverdueBoard: { id: (await subscription()).boardId },
    },
  });
  await server.runJob('poll');
  expect((await phone.call('GET', '/health')).status).toBe(200);
});

test('health says when the followed boards cannot fit the interval', async () => {
  const { server, phone } = await followedClass();
  server.context.settings.SOURCE_REQUESTS_PER_SECOND = 0.001;
  await server.runJob('check-capacity');
  expect((await phone.call('GET', '/health')).body.warnings).toEqual([
    expect.stringContaining(
      '1 followed boards on 127.0.0.1 cannot be polled every 600 s',
    ),
  ]);
});

test.each([3, 600])(
  'a correction is found while %i posts of a board that is down are due',
  async count => {
    const { server, board, notices, subscription } = await followedClass();
    const { db } = server.context;
    const post = board.post({ title: '소풍', body: '참가비 10,000원' });
    await server.poll();
    const { boardId } = await subscription();
    const [stored, notice] = await Promise.all([
      db
        .selectFrom('boards')
        .selectAll()
        .where('id', '=', boardId)
        .executeTakeFirst(),
      db
        .selectFrom('notices')
        .selectAll()
        .where('title', '=', '소풍')
        .executeTakeFirst(),
    ]);
    // Its id and its notices' ages put them first in every index.
    await db
      .insertInto('boards')
      .values({ ...stored, id: '0', boardKey: '0', status: 'unavailable' })
      .execute();
    await db
      .insertInto('notices')
      .values(
        range(count).map(id => ({
          ...notice,
          id: `0${id}`,
          boardId: '0',
          currentPostId: null,
          freshAt: 0,
          checkAt: 0,
        })),
      )
      .execute();

    post.body = '참가비 15,000원';
    server.clock.advance(HOUR);
    await server.runJob('recheck');
    expect((await notices())[0].bodyText).toBe('참가비 15,000원');
  },
);
