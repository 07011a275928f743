import { HOUR, MINUTE } from '@notice-board/contract';
import { expect, test } from 'vitest';
import { followedClass } from '../support/scene';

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
