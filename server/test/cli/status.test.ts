import { expect, test } from 'vitest';
import { runCommand } from '../support/process';
import { followedClass } from '../support/scene';

test('status names what fails, by school, and exits 1 until it is mended', async () => {
  const { server, school, board, phone } = await followedClass({
    now: new Date().toISOString(),
  });
  const status = (...words) =>
    runCommand(['status', ...words], { DATABASE_URL: server.databaseUrl });
  await phone.addStudent('쌍둥이', school.id, '3학년 2반');
  await (await server.newPhone()).addStudent('서연', school.id, '3학년 2반');
  board.fault = 'login';
  await server.poll();
  const since = new Date(server.clock.now()).toISOString();
  await server.poll();

  const { code, stdout } = await status('--json');
  expect(code).toBe(1);
  expect(JSON.parse(stdout).failing).toMatchObject([
    {
      school: '가람초등학교',
      board: '3학년 2반 알림장',
      reason: 'loginNeeded',
      since,
      followers: 2,
    },
  ]);
  expect((await status()).stdout).toMatch(
    /^가람초등학교 \(9900001\)\n {2}3학년 2반 알림장: loginNeeded[^]*1 of 1[^]*database (?!0\.0)[\d.]+ MB/,
  );

  board.fault = undefined;
  await server.poll();
  await server.poll();
  expect(await status()).toMatchObject({
    code: 0,
    stdout: expect.stringMatching(/^0 of 1/),
  });
});

test('status fails when nothing is polling, or there is no database', async () => {
  const { server } = await followedClass();
  expect(
    await runCommand(['status'], { DATABASE_URL: server.databaseUrl }),
  ).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('stalled'),
  });
  expect(
    (await runCommand(['status'], { DATABASE_URL: 'absent.sqlite' })).stderr,
  ).toContain('There is no database');
});
