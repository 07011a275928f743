import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { SECOND } from '@notice-board/contract';
import { startProvince } from '@notice-board/stand-in';
import { EventSourceParserStream } from 'eventsource-parser/stream';
import { pino } from 'pino';
import { importProvince } from '../../src/cli/importProvince';
import { createService } from '../../src/cli/service';
import { readSettings } from '../../src/settings';
import { serveWebApp } from '../../src/cli/webApp';
import { createTestClock } from './clock';
import { createTestDatabase } from './database';

/** A phone that calls the API over HTTP. `getUrl` is asked on each call. */
export function phoneWithId(getUrl, id) {
  const request = (method, path, body?) =>
    fetch(getUrl() + path, {
      method,
      headers: {
        'x-device-id': id,
        connection: 'close',
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    });
  const call = async (method, path, body?) => {
    const response = await request(method, path, body);
    const text = await response.text();
    return { status: response.status, body: text ? JSON.parse(text) : null };
  };

  /** The pushes of each event, as it arrives. */
  async function* stream(body) {
    const events = (await request('POST', '/push/stream', body)).body
      .pipeThrough(new TextDecoderStream())
      .pipeThrough(new EventSourceParserStream());
    for await (const { data } of events) {
      yield JSON.parse(data).items;
    }
  }

  const classId = async (schoolId, className) => {
    const { body } = await call('GET', `/schools/${schoolId}/classes`);
    return body.items.find(item => item.name === className).id;
  };
  const addStudent = async (label, schoolId, className?) =>
    call('POST', '/students', {
      id: randomUUID(),
      label,
      schoolId,
      classId: className && (await classId(schoolId, className)),
    });
  /** The due pushes, acknowledged. */
  const takePushes = async () => {
    const { body } = await call('POST', '/push/sync', { ack: [], wait: 0 });
    await call('POST', '/push/sync', {
      ack: body.items.map(push => push.id),
      wait: 0,
    });
    return body.items;
  };
  return { id, call, stream, classId, addStudent, takePushes };
}

export async function registerPhone(getUrl, registration = {}) {
  const phone = phoneWithId(getUrl, randomUUID());
  await phone.call('POST', '/devices', {
    id: phone.id,
    platform: 'android',
    pushToken: 'token',
    ...registration,
  });
  return phone;
}

/** The real server over HTTP, with the stand-in province imported and a clock moved by hand. */
export async function startTestServer({
  now = undefined,
  environment = {},
  webAppFolder = undefined,
  timers = false,
  database = undefined,
} = {}) {
  const isEmpty = !database;
  const filesFolder = await mkdtemp(join(tmpdir(), 'notice-board-files-'));
  const clock = createTestClock(now);
  database ??= await createTestDatabase();
  const province = await startProvince({ clock });
  const settings = readSettings({
    DATABASE_URL: database.url,
    FILES_FOLDER: filesFolder,
    ALLOW_PRIVATE_SOURCES: '1',
    SOURCE_REQUESTS_PER_SECOND: '1000000',
    ...environment,
  });
  const log = pino({ level: process.env.LOG_LEVEL ?? 'silent' });
  let service;
  const start = async port => {
    service = await createService(settings, clock, log);
    if (webAppFolder) {
      serveWebApp(service.api, webAppFolder);
    }
    if (timers) {
      service.startJobs();
    }
    return service.api.listen({ host: '127.0.0.1', port });
  };
  const url = await start(0);
  if (isEmpty) {
    await importProvince(service.context, province);
  }
  const runJob = name => service.jobs.find(job => job.name === name).run();

  return {
    url,
    clock,
    province,
    get context() {
      return service.context;
    },
    runJob,
    /** One pass of every job, in order. */
    runJobs: async () => {
      for (const job of service.jobs) {
        await job.run();
      }
    },
    /** Lets one poll interval pass, then polls what is due. */
    poll: () => {
      clock.advance(settings.POLL_INTERVAL_SECONDS * SECOND);
      return runJob('poll');
    },
    newPhone: (registration?) => registerPhone(() => url, registration),
    databaseUrl: database.url,
    restart: async (whileStopped?) => {
      await service.close();
      await whileStopped?.();
      await start(Number(new URL(url).port));
    },
    close: async () => {
      await service.close();
      await province.close();
      await database.drop();
      await rm(filesFolder, { recursive: true, force: true });
    },
  };
}
