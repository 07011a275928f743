import { once } from 'node:events';
import { createServer } from 'node:http';
import { onTestFinished } from 'vitest';
import { readSettings } from '../../src/settings';
import { SiteClient } from '../../src/sites/http/client';
import { createTestClock } from '../support/clock';

/** Gives `host:port`. */
export async function listenForTest(server) {
  const sockets = [];
  server.on('connection', socket => sockets.push(socket.on('error', () => {})));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.close();
    sockets.forEach(socket => socket.destroy());
  });
  return `127.0.0.1:${server.address().port}`;
}

export async function siteThat(answer, robots = '') {
  const server = createServer((request, response) =>
    request.url === '/robots.txt'
      ? response.end(robots)
      : answer(response, request),
  );
  return `http://${await listenForTest(server)}/a/M01/list`;
}

export function clientForTest(environment = {}) {
  const clock = createTestClock();
  const settings = readSettings({
    ALLOW_PRIVATE_SOURCES: '1',
    SOURCE_REQUESTS_PER_SECOND: '100000',
    ...environment,
  });
  const client = new SiteClient({ settings, clock });
  onTestFinished(() => client.close());
  const textAt = async url =>
    (await client.fetch({ lane: 'poll' }, { url })).bytes.toString();
  return { client, clock, textAt };
}
