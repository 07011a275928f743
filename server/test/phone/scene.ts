import { randomUUID } from 'node:crypto';
import { copyFileSync, rmSync } from 'node:fs';
import { onTestFinished } from 'vitest';
import { backUp } from '../../src/cli/backup';
import { importProvince } from '../../src/cli/importProvince';
import { createTestDatabase } from '../support/database';
import { serverForTest } from '../support/scene';
import { phoneWithId } from '../support/server';
import { RunningApp } from './runningApp';

/** The real server on a SQLite file that can be backed up and restored, and the app of one parent. */
export async function serverAndApp() {
  const database = await createTestDatabase('');
  const server = await serverForTest({
    database,
    environment: { DEVICE_REQUESTS_PER_MINUTE: '1000000' },
  });
  await importProvince(server.context, server.province);
  const takeBackup = () => {
    const file = `${database.url}.${randomUUID()}`;
    backUp(database.url, file);
    return file;
  };
  const emptyDatabase = takeBackup();
  const app = await new RunningApp(server.url).restart();
  onTestFinished(async () => {
    await app.untilIdle();
    app.run.kill();
  });
  await app.choose(code => code.settings.actions.permissionAnswered('sync'));
  await app.untilIdle();

  return {
    server,
    app,
    takeBackup,
    emptyDatabase,
    /** Calls the API as the app's device, past the app. */
    asDevice: (id = app.state.device.id) => phoneWithId(() => server.url, id),
    async restore(backup) {
      await app.untilIdle();
      await server.restart(() => {
        ['-wal', '-shm'].forEach(end =>
          rmSync(database.url + end, { force: true }),
        );
        copyFileSync(backup, database.url);
      });
    },
  };
}
