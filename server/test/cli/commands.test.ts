import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { startProvince } from '@notice-board/stand-in';
import { omit } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { databaseName } from '../../src/cli/databaseName';
import { startTimers } from '../../src/cli/timers';
import { connect } from '../../src/db/open';
import { deploy } from '../support/deployment';
import { runCommand } from '../support/process';
import { scratchFolder } from '../support/scratch';

async function provinceForTest() {
  const province = await startProvince({ clock: Date });
  onTestFinished(() => province.close());
  return province;
}

test('wrong settings stop the start, each by name', async () => {
  const { code, stderr } = await runCommand(['serve'], {
    PORT: 'eighty',
    POLL_INTERVAL_SECONDS: '0',
    DATABASE_URL: 'mysql://db',
  });
  expect(code).toBe(1);
  expect(stderr).toMatch(/PORT[^]*DATABASE_URL[^]*POLL_INTERVAL_SECONDS/);
});

test('the command gives Node the size of its young generation', async () => {
  const { stdout } = await runCommand(['--help'], {
    NODE_OPTIONS: '--import=data:text/javascript,console.log(process.execArgv)',
  });
  expect(stdout).toContain('--max-semi-space-size=16');
});

test('import-schools reports what it did', async () => {
  const folder = scratchFolder();
  const file = join(folder, 'schools.csv');
  writeFileSync(file, (await provinceForTest()).directoryFiles()[0]);
  const { stdout } = await runCommand(
    ['import-schools', file, '--region', 'P10'],
    { DATABASE_URL: join(folder, 'db.sqlite') },
  );
  expect(stdout).toContain('Imported 10 schools for P10: 10 added');
  expect(stdout).toContain('no usable phone: 1 (한울학교)');
  expect(stdout).toContain(`Database: ${join(folder, 'db.sqlite')}`);
});

test('status does not pass the empty database that a refused import leaves', async () => {
  const folder = scratchFolder();
  const run = (...words) =>
    runCommand(words, { DATABASE_URL: join(folder, 'db.sqlite') });
  const importFrom = file => run('import-schools', file, '--region', 'P10');
  expect((await importFrom(folder)).stderr).toContain(`no file at ${folder}`);
  expect((await importFrom(import.meta.filename)).code).toBe(1);
  expect(await run('status')).toMatchObject({
    code: 1,
    stdout: expect.stringContaining('Run import-schools'),
  });
});

test('a database is named without its password', () => {
  expect(
    databaseName({
      DATABASE_URL: 'postgres://a:secret@db:5432/notices?password=secret',
    }),
  ).toBe('postgres://db:5432/notices');
});

test('serve answers its waiting phones when it stops, keeps metrics off the public port, and logs no label or id', async () => {
  const { serve, phone, database, province } = await deploy();
  const { db, close } = await connect(database.url);
  await db.schema
    .createIndex('oneOfEachLabel')
    .on('students')
    .column('label')
    .unique()
    .execute()
    .finally(close);
  expect(
    (await phone.addStudent('민준', province.schools.middle.id)).status,
  ).toBe(500);
  expect((await phone.call('GET', '/metrics')).status).toBe(404);
  const waiting = phone.call('POST', '/push/sync', { wait: 55 });
  await expect.poll(() => serve.metric('push_held_requests')).toBe(1);
  expect(await serve.stop()).toBe(0);
  expect(await waiting).toEqual({ status: 200, body: { items: [] } });
  expect(JSON.stringify(serve.logs)).toMatch(/unique/i);
  expect(JSON.stringify(serve.logs)).not.toMatch(
    new RegExp(`민준|${phone.id}`),
  );
});

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'a backup of a running server restores its students and pending pushes',
  async () => {
    const { serve, start, database, boards, subscriptions, collectAlerts } =
      await deploy();
    boards[0].post({ title: '백업 전의 글' });
    await expect
      .poll(subscriptions)
      .toMatchObject([{ newestNotice: { title: '백업 전의 글' } }]);
    // Old posts' bodies are still being read, which changes these two.
    const before = (await subscriptions()).map(board =>
      omit(board, ['revision', 'recentNotices']),
    );
    const copy = join(scratchFolder(), 'copy.sqlite');
    const backUp = () =>
      runCommand(['backup', copy], { DATABASE_URL: database.url });
    expect((await backUp()).code).toBe(0);
    expect((await backUp()).stderr).toContain('exists already');

    await serve.stop();
    await start({ DATABASE_URL: copy });
    expect(await subscriptions()).toMatchObject(before);
    expect(await collectAlerts()).toEqual(['백업 전의 글']);
  },
);

test('a pass that throws does not stop the next', async () => {
  vi.useFakeTimers();
  onTestFinished(vi.useRealTimers);
  const run = vi.fn().mockRejectedValue(new Error('broken'));
  const stop = startTimers([{ name: 'poll', everyMs: 1000, run }], {
    error: vi.fn(),
  });
  await vi.advanceTimersByTimeAsync(2000);
  await stop();
  expect(run).toHaveBeenCalledTimes(3);
});
