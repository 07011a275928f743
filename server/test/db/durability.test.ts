import { copyFileSync, readFileSync } from 'node:fs';
import { DEFAULT_QUIET_HOURS } from '@notice-board/contract';
import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';
import { followedClass } from '../support/scene';

test('no save is confirmed until it is on the disk, and reading needs no disk', async () => {
  const { server, phone, student } = await followedClass();
  server.context.upkeep.syncToDisk = () => Promise.reject(new Error('EIO'));
  const statusOf = async (...call) => (await phone.call(...call)).status;
  expect(await statusOf('GET', '/students')).toBe(200);
  expect(await statusOf('POST', '/push/sync', { ack: ['a'] })).toBe(200);
  for (const save of [
    ['POST', '/devices', { id: phone.id, platform: 'ios' }],
    ['PUT', '/devices/me/quiet-hours', DEFAULT_QUIET_HOURS],
    ['POST', '/students', student],
    ['PUT', `/students/${student.id}`, student],
    [
      'PATCH',
      `/subscriptions/${student.subscriptions[0].id}`,
      { pushEnabled: false },
    ],
    ['DELETE', `/students/${student.id}`],
    ['DELETE', '/devices/me'],
  ]) {
    expect(await statusOf(...save), save.join(' ')).toBe(500);
  }
});

test.skipIf(process.env.TEST_POSTGRES_URL)(
  'a checkpoint brings a poll into the database’s own file, and an erasure beside it still empties the log',
  async () => {
    const { server, phone, board } = await followedClass();
    const path = server.context.settings.DATABASE_URL;
    board.post({ title: '새 소식' });
    await server.poll();
    await server.runJob('checkpoint');
    copyFileSync(path, `${path}.copy`);
    const copy = new Sqlite(`${path}.copy`);
    expect(copy.prepare('select title from notices').pluck().all()).toContain(
      '새 소식',
    );
    copy.close();

    await Promise.all([
      server.runJob('checkpoint'),
      phone.call('DELETE', '/devices/me'),
    ]);
    expect(readFileSync(`${path}-wal`).includes('민준')).toBe(false);
  },
);
