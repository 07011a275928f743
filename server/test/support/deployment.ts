import { startProvince } from '@notice-board/stand-in';
import { pino } from 'pino';
import { expect, onTestFinished } from 'vitest';
import { importProvince } from '../../src/cli/importProvince';
import { openDatabase } from '../../src/db/open';
import { createTestDatabase } from './database';
import { startServe } from './process';
import { registerPhone } from './server';

/** Real `serve` processes on the real clock, polling every second, and a parent who follows some classes. */
export async function deploy({
  classCount = 1,
  postgresUrl = undefined,
  environment = {},
  wrapper = [],
} = {}) {
  const database = await createTestDatabase(postgresUrl);
  const province = await startProvince({ clock: Date });
  const processes = [];
  onTestFinished(async () => {
    await Promise.all([
      ...processes.map(serve => serve.stop('SIGKILL')),
      province.close(),
    ]);
    await database.drop();
  });
  const connection = await openDatabase(
    database.url,
    pino({ level: 'silent' }),
  );
  await importProvince(connection, province).finally(connection.close);

  /** The phone calls the process that was started last. */
  const start = async (more = {}) => {
    processes.push(
      await startServe(
        {
          DATABASE_URL: database.url,
          POLL_INTERVAL_SECONDS: '1',
          ...environment,
          ...more,
        },
        wrapper,
      ),
    );
    return processes.at(-1);
  };
  const serve = await start();
  const phone = await registerPhone(() => processes.at(-1).url);
  await phone.call('PUT', '/devices/me/quiet-hours', {
    enabled: false,
    start: '22:00',
    end: '07:00',
    timeZone: 'UTC',
  });
  const school = province.schools.elementary;
  const labels = school.classes.slice(-classCount).map(page => page.label);
  for (const label of labels) {
    await phone.addStudent('민준', school.id, label);
  }
  const subscriptions = async () =>
    (await phone.call('GET', '/students')).body.items.flatMap(
      student => student.subscriptions,
    );
  await expect
    .poll(subscriptions)
    .toMatchObject(labels.map(() => ({ status: 'ok' })));

  const alerts = new Map();
  /** Syncs as the app does, showing each id once. Gives the titles of all the alerts so far, sorted. */
  const collectAlerts = async (wait = 0) => {
    const { body } = await phone.call('POST', '/push/sync', { wait });
    body.items.forEach(push => alerts.set(push.id, push.body));
    await phone.call('POST', '/push/sync', {
      ack: body.items.map(push => push.id),
    });
    return [...alerts.values()].sort();
  };
  return {
    database,
    province,
    serve,
    start,
    phone,
    subscriptions,
    collectAlerts,
    boards: labels.map(label => school.board(label)),
  };
}
