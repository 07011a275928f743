import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { setImmediate } from 'node:timers/promises';
import { pino } from 'pino';
import { onTestFinished, vi } from 'vitest';
import { perform } from '../../../bench/load/stage';
import { createService } from '../../src/cli/service';
import { Converter } from '../../src/convert/converter';
import { unknownFormat } from '../../src/convert/unreadable';
import { SqliteLog } from '../../src/db/sqliteLog';
import { readSettings } from '../../src/settings';
import { Downloader } from '../../src/sites/http/download';
import { createTestDatabase } from '../support/database';

async function launch(environment) {
  const logs = [];
  const log = pino({}, { write: line => logs.push(JSON.parse(line)) });
  const logDeparture = () => logs.push({ sentAt: Date.now() });
  subscribe('undici:request:create', logDeparture);
  const service = await createService(readSettings(environment), Date, log);
  await service.api.ready();
  service.startJobs();
  return {
    logs,
    stop: () =>
      service
        .close()
        .then(() => unsubscribe('undici:request:create', logDeparture)),
    send: async call => {
      const { statusCode, body } = await service.api.inject(call);
      return { status: statusCode, text: body };
    },
  };
}

/** Performs a load scenario on the whole server. The clock jumps to the next timer whenever nothing else is left to do. */
export async function simulate(scenario, scale, environment) {
  const database = await createTestDatabase('');
  vi.useFakeTimers({
    now: Date.parse('2026-03-03T07:00:00+09:00'),
    toFake: [
      'Date',
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
    ],
  });
  onTestFinished(async () => {
    vi.useRealTimers().restoreAllMocks();
    await database.drop();
  });
  vi.spyOn(AbortSignal, 'timeout').mockImplementation(milliseconds => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), milliseconds);
    return controller.signal;
  });
  // Worker processes and the disk live in real time.
  vi.spyOn(SqliteLog.prototype, 'syncToDisk').mockResolvedValue();
  vi.spyOn(SqliteLog.prototype, 'checkpoint').mockResolvedValue();
  vi.spyOn(Converter.prototype, 'run').mockRejectedValue(unknownFormat());
  const underWay = new Set();
  const holdingTheClock = work => {
    underWay.add(work);
    return work.finally(() => underWay.delete(work));
  };
  const { download } = Downloader.prototype;
  vi.spyOn(Downloader.prototype, 'download').mockImplementation(
    function (exchange) {
      return holdingTheClock(download.call(this, exchange));
    },
  );

  let ended = false;
  const figures = perform(scenario, {
    databaseUrl: database.url,
    scale,
    environment,
    launch: settings => holdingTheClock(launch(settings)),
  });
  Promise.allSettled([figures]).then(() => (ended = true));
  while (!ended) {
    await Promise.allSettled(underWay);
    await setImmediate();
    if (
      underWay.size === 0 &&
      !process.getActiveResourcesInfo().includes('Immediate')
    ) {
      vi.advanceTimersToNextTimer();
    }
  }
  return figures;
}
