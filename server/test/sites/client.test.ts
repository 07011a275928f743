import { gzipSync } from 'node:zlib';
import { HOUR, MINUTE } from '@notice-board/contract';
import ipaddr from 'ipaddr.js';
import { expect, onTestFinished, test, vi } from 'vitest';
import { QueuedError } from '../../src/sites/errors';
import { isPublicAddress } from '../../src/sites/http/addresses';
import { isListedHost } from '../../src/sites/http/robots';
import { locationAt } from '../../src/sites/platforms';
import { createSiteReader } from '../../src/sites/siteReader';
import { clientForTest, siteThat } from './loopbackSite';

function readerForTest(environment?) {
  const { client, clock } = clientForTest(environment);
  return createSiteReader(client.fetch.bind(client, { lane: 'poll' }), clock);
}

test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
  'by default no request goes to %s',
  async host => {
    const { textAt } = clientForTest({ ALLOW_PRIVATE_SOURCES: '' });
    const answer = vi.fn();
    const url = await siteThat(answer);
    await expect(textAt(url.replace('127.0.0.1', host))).rejects.toThrow(
      'private address',
    );
    expect(answer).not.toHaveBeenCalled();
  },
);

test('a public site cannot redirect us to a private address', async () => {
  // One spelling of our own server's address passes for a public one. The other stays what it is.
  const { process: parse } = ipaddr;
  const disguise = vi
    .spyOn(ipaddr, 'process')
    .mockImplementation(address =>
      address === '127.0.0.1'
        ? { range: () => 'unicast' }
        : parse.call(ipaddr, address),
    );
  onTestFinished(() => disguise.mockRestore());
  const asked = [];
  const url = await siteThat((response, request) => {
    asked.push(request.url);
    const location = `http://[::ffff:127.0.0.1]:${request.socket.localPort}/inside`;
    response.writeHead(302, { location }).end();
  });
  const { textAt } = clientForTest({ ALLOW_PRIVATE_SOURCES: '' });
  await expect(textAt(url)).rejects.toThrow(
    '[::ffff:7f00:1] is a private address',
  );
  expect(asked).toEqual(['/a/M01/list']);
});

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

test('robots.txt binds, for files and after a redirect too, unless the operator has listed the host', async () => {
  const postUrl = await siteThat(
    (response, { url }) =>
      url === '/download'
        ? response.writeHead(302, { location: '/upload/letter.hwp' }).end()
        : response.end('letter'),
    'User-agent: *\nDisallow: /upload/',
  );
  const read = (path, environment?) =>
    readerForTest(environment).readFile(
      locationAt(postUrl),
      { url: new URL(path, postUrl).href, postUrl },
      100,
    );
  for (const path of ['/upload/letter.hwp', '/download']) {
    await expect(read(path)).rejects.toMatchObject({ reason: 'robots' });
    expect(
      String((await read(path, { ROBOTS_EXEMPT_HOSTS: '127.0.0.1' })).bytes),
    ).toBe('letter');
  }
});

test('a listed *.example.kr covers the hosts below it, and no others', () => {
  const hosts = [
    'a.example.kr',
    'b.a.example.kr',
    'one.test',
    'example.kr',
    'notexample.kr',
    'a.example.kr.test',
    'a.one.test',
  ];
  expect(
    hosts.filter(host => isListedHost(host, ['*.example.kr', 'one.test'])),
  ).toEqual(hosts.slice(0, 3));
});

test.each([
  [503, '3600', HOUR, 1],
  [503, 'Wed, 13 May 2026 07:00:00 GMT', HOUR, 1],
  [429, '3600', HOUR, 2],
  [429, '', MINUTE, 2],
])(
  '%i with Retry-After "%s" stops that school alone for %i ms, and divides its server’s rate by %i',
  async (status, retryAfter, wait, slowdown) => {
    const { client, clock, textAt } = clientForTest();
    const answer = vi
      .fn((response, request) => response.end(request.headers['user-agent']))
      .mockImplementationOnce(response =>
        response.writeHead(status, { 'retry-after': retryAfter }).end(),
      );
    const url = await siteThat(answer);
    await expect(textAt(url)).rejects.toMatchObject({
      retryAt: clock.now() + wait,
    });
    clock.advance(wait - 1);
    await expect(textAt(url.replace('M01', 'M02'))).rejects.toThrow(
      'asked us to wait',
    );
    expect(answer).toHaveBeenCalledOnce();
    expect(await textAt(url.replace('/a/', '/b/'))).toMatch(
      /^Mozilla\/5.0 \(compatible; SchoolNoticeBoard\//,
    );
    expect(client.budget.pauses.slowdownOf('127.0.0.1')).toBe(slowdown);
    clock.advance(1);
    await textAt(url);
    expect(answer).toHaveBeenCalledTimes(3);
    expect(client.budget.pauses.slowdownOf('127.0.0.1')).toBe(1);
  },
);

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
  await expect(
    readerForTest().readList(locationAt(await siteThat(answer))),
  ).rejects.toThrow(message);
});

test('the deadline covers the whole answer', async () => {
  const { textAt } = clientForTest({ SOURCE_TIMEOUT_SECONDS: '0.2' });
  await expect(
    textAt(await siteThat(response => response.write('<html>'))),
  ).rejects.toThrow('did not answer within 0.2 s');
});

test('a request that is cut off is made once more, in a turn of its own', async () => {
  const { client, textAt } = clientForTest({
    ROBOTS_EXEMPT_HOSTS: '127.0.0.1',
  });
  const turn = vi.spyOn(client.budget, 'turn');
  const answer = vi
    .fn(response => response.end('page'))
    .mockImplementationOnce(response => response.destroy());
  expect(await textAt(await siteThat(answer))).toBe('page');
  expect(turn).toHaveBeenCalledTimes(2);
});

test('a request that our shutdown ends is not the site’s failure', async () => {
  const { client, textAt } = clientForTest();
  await expect(textAt(await siteThat(() => client.close()))).rejects.toThrow(
    QueuedError,
  );
});
