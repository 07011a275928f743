import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { HOUR } from '@notice-board/contract';
import { expect, onTestFinished, test, vi } from 'vitest';
import { isPublicAddress } from '../../src/sites/http/addresses';
import { sitesForTest } from './support';

async function siteThat(answer) {
  const server = createServer((request, response) =>
    request.url === '/robots.txt'
      ? response.writeHead(404).end()
      : answer(response, request),
  ).listen(0, '127.0.0.1');
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${server.address().port}/a/M01/list`;
}

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'by default no request goes to %s',
  async host => {
    const { sites, province } = await sitesForTest({
      ALLOW_PRIVATE_SOURCES: '',
    });
    province.onRequest = vi.fn();
    await expect(
      sites.readList(province.url.replace('127.0.0.1', host)),
    ).rejects.toThrow('private address');
    expect(province.onRequest).not.toHaveBeenCalled();
  },
);

test('only public addresses count as public', () => {
  const addresses = [
    '10.1.2.3',
    '172.16.0.1',
    '192.168.0.1',
    '169.254.0.1',
    '100.64.0.1',
    '0.0.0.0',
    '::1',
    'fd00::1',
    'fe80::1',
    '::ffff:10.0.0.1',
    '211.1.2.3',
  ];
  expect(addresses.filter(isPublicAddress)).toEqual(['211.1.2.3']);
});

test('robots.txt binds, unless the operator has listed the host', async () => {
  const read = async environment => {
    const { sites, province } = await sitesForTest(environment);
    province.robots = 'User-agent: *\nDisallow: /';
    return sites.listClasses(province.schools.kindergarten.homepageUrl);
  };
  await expect(read({})).rejects.toMatchObject({ reason: 'robots' });
  expect(await read({ ROBOTS_EXEMPT_HOSTS: '127.0.0.1' })).toHaveLength(3);
});

test('no request reaches a site before its Retry-After, and each says who we are', async () => {
  const { sites, province, clock } = await sitesForTest();
  const school = province.schools.kindergarten;
  const read = () => sites.listClasses(school.homepageUrl);
  school.fault = 'slowDown';
  await expect(read()).rejects.toMatchObject({ retryAt: clock.now() + HOUR });
  school.fault = undefined;
  province.onRequest = vi.fn();
  await expect(read()).rejects.toThrow('asked us to wait');
  expect(province.onRequest).not.toHaveBeenCalled();
  clock.advance(HOUR);
  expect(await read()).toHaveLength(3);
  expect(province.onRequest.mock.lastCall[0].headers['user-agent']).toMatch(
    /^Mozilla\/5.0 \(compatible; SchoolNoticeBoard\//,
  );
});

test.each([
  [
    'redirects for ever',
    response => response.writeHead(302, { location: '/again' }).end(),
    'does not lead to a web page',
  ],
  [
    'redirects to another scheme',
    response => response.writeHead(302, { location: 'data:,x' }).end(),
    'does not lead to a web page',
  ],
  [
    'unpacks to over 20 MB',
    response =>
      response
        .writeHead(200, { 'content-encoding': 'gzip' })
        .end(gzipSync(Buffer.alloc(21 * 2 ** 20))),
    'larger than',
  ],
  [
    'nests 501 levels deep',
    response => response.end('<div>'.repeat(501)),
    '500 levels',
  ],
  [
    'has a million elements',
    response => response.end('<br>'.repeat(1e6)),
    'nodes',
  ],
])('an answer that %s is refused', async (_name, answer, message) => {
  const { sites } = await sitesForTest();
  await expect(sites.readList(await siteThat(answer))).rejects.toThrow(message);
});

test('the deadline covers the whole answer', async () => {
  const { sites } = await sitesForTest({ SOURCE_TIMEOUT_SECONDS: '0.2' });
  await expect(
    sites.readList(await siteThat(response => response.write('<html>'))),
  ).rejects.toThrow('did not answer within 0.2 s');
});
