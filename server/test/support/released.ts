import { once } from 'node:events';
import { copyFileSync, readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { gunzipSync } from 'node:zlib';
import { retry } from 'es-toolkit';
import { onTestFinished } from 'vitest';
import { isPostgresUrl } from '../../src/settings';
import { createTestDatabase, runOnPostgres } from './database';

const pathOf = name =>
  join(import.meta.dirname, '../../../releases/0.1.0', name);

export const RELEASED = {
  stoppedAt: '2026-05-13T15:50:00+09:00',
  deviceIds: [
    '11111111-1111-4111-8111-111111111111',
    '22222222-2222-4222-8222-222222222222',
  ],
};

/** A database as release 0.1.0 left it. */
export async function createReleasedDatabase(postgresUrl?) {
  const database = await createTestDatabase(postgresUrl);
  if (isPostgresUrl(database.url)) {
    await runOnPostgres(
      database.url,
      readFileSync(pathOf('postgres.sql'), 'utf8'),
    );
  } else {
    copyFileSync(pathOf('sqlite.db'), database.url);
  }
  return database;
}

/** The school sites as that release last read them. Set `rewrite` to change a page. */
export async function replayReleasedSites() {
  const answers = JSON.parse(gunzipSync(readFileSync(pathOf('site.json.gz'))));
  const sites = { rewrite: page => page };
  const server = createServer(async (request, response) => {
    const pageNo = new URLSearchParams(await text(request)).get('currPage');
    const answer = answers[[request.url, pageNo].filter(Boolean).join(' ')];
    response
      .writeHead(answer?.status ?? 404, { 'content-type': answer?.type ?? '' })
      .end(
        answer?.base64
          ? Buffer.from(answer.base64, 'base64')
          : sites.rewrite(answer?.text ?? ''),
      );
  });
  // The stored addresses name this port, so two test runs take turns on it.
  await retry(() => once(server.listen(28471, '127.0.0.1'), 'listening'), {
    delay: 200,
    retries: 500,
  });
  onTestFinished(() => server.close().closeAllConnections());
  return sites;
}
