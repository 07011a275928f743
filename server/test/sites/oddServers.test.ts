import { execFileSync, spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createServer as createTlsServer } from 'node:https';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { deflateSync, gzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { runCommand } from '../support/process';
import { clientForTest, listenForTest, siteThat } from './loopbackSite';

const PAGE = '<p>가정통신문</p>';
const read = url =>
  clientForTest({ ROBOTS_EXEMPT_HOSTS: '127.0.0.1' }).textAt(url);
const serverThatSends = bytes =>
  listenForTest(
    createServer(socket => socket.once('data', () => socket.end(bytes))),
  );

test('a cookie that a redirect sets comes back, and only along that chain', async () => {
  const { textAt } = clientForTest();
  let visitors = 0;
  const url = await siteThat((response, { url: location, headers }) =>
    headers.cookie
      ? response.end(headers.cookie)
      : response
          .writeHead(302, {
            location,
            'set-cookie': [
              `visitor=${++visitors}`,
              'foreign=1; Domain=other.test',
              'seen=1',
            ],
          })
          .end(),
  );
  expect(await textAt(url)).toBe('visitor=1; seen=1');
  expect(await textAt(url)).toBe('visitor=2; seen=1');
});

test.each([
  ['raw UTF-8', '/\xed\x95\x99?q=\xea\xb5\x90', '/%ED%95%99?q=%EA%B5%90'],
  ['raw EUC-KR', '/\xc7\xd0?q=\xb1\xb3', '/%C7%D0?q=%B1%B3'],
  ['repeated', ['/first', '/second'], '/first'],
])('a Location that is %s is followed', async (_name, location, expected) => {
  const url = await siteThat((response, request) =>
    request.url.endsWith('list')
      ? response
          .writeHead(302, { location, 'set-cookie': 'name=\xc7\xd0; Path=/' })
          .end()
      : response.end(request.url),
  );
  expect(await read(url)).toBe(expected);
});

test.each([
  ['GZIP', 'whole', gzipSync(PAGE)],
  ['x-gzip', 'whole', gzipSync(PAGE)],
  ['deflate', 'whole', deflateSync(PAGE)],
  ['gzip', 'without its trailer', gzipSync(PAGE).subarray(0, -8)],
  [
    'gzip',
    'followed by a line feed',
    Buffer.concat([gzipSync(PAGE), Buffer.from('\n')]),
  ],
  ['none', 'plain', Buffer.from(PAGE)],
])('a body labelled %s that is %s is read', async (encoding, _name, bytes) => {
  const url = await siteThat(response =>
    response.writeHead(200, { 'content-encoding': encoding }).end(bytes),
  );
  expect(await read(url)).toBe(PAGE);
});

test('text after the end of a gzip body fails with a cause that names the mend', async () => {
  const bytes = Buffer.concat([gzipSync(PAGE), Buffer.from('<!-- 2 ms -->')]);
  const url = await siteThat(response =>
    response.writeHead(200, { 'content-encoding': 'gzip' }).end(bytes),
  );
  await expect(read(url)).rejects.toThrow('text after its end: ask the office');
});

test('100 KB of headers are read', async () => {
  const url = await siteThat(response =>
    response
      .writeHead(200, { 'content-security-policy': 'x'.repeat(100_000) })
      .end(PAGE),
  );
  expect(await read(url)).toBe(PAGE);
});

test.each([
  ['bare line feeds', 'A: 1\nContent-Length: 2\n\nok'],
  ['a folded line', 'A: 1\r\n 2\r\nContent-Length: 2\r\n\r\nok'],
  [
    'a length with chunking',
    'Content-Length: 2\r\nTransfer-Encoding: chunked\r\n\r\n2\r\nok\r\n0\r\n\r\n',
  ],
  ['a repeated length', 'Content-Length: 2\r\nContent-Length: 2\r\n\r\nok'],
  ['a space in a name', 'Cache Control: no\r\nContent-Length: 2\r\n\r\nok'],
])(
  'headers with %s fail with a cause that names the mend',
  async (_name, rest) => {
    const host = await serverThatSends(`HTTP/1.1 200 OK\r\n${rest}`);
    await expect(read(`http://${host}/`)).rejects.toThrow(
      'headers are malformed: ask the office',
    );
  },
);

test('a server that predates secure renegotiation gets past its hello', async () => {
  // A TLS 1.2 ServerHello with no extensions, then the server's own "internal error" alert.
  const hello = `160303002a020000260303${'11'.repeat(32)}00c02f00`;
  const host = await serverThatSends(
    Buffer.from(`${hello}15030300020250`, 'hex'),
  );
  await expect(read(`https://${host}/`)).rejects.toThrow(
    'alert internal error',
  );
});

describe.skipIf(spawnSync('openssl', ['version']).error)('certificates', () => {
  const folder = mkdtempSync(join(tmpdir(), 'notice-board-'));
  const issue = (name, more = '') =>
    execFileSync(
      'openssl',
      `req -x509 -newkey ec -pkeyopt ec_paramgen_curve:P-256 -nodes -subj /CN=${name} -keyout ${name}.key -out ${name}.pem ${more}`
        .trim()
        .split(' '),
      { cwd: folder, stdio: 'pipe' },
    );
  const file = name => readFileSync(join(folder, name), 'utf8');
  const siteWith = async (chain, options = {}) => {
    const identity = {
      key: file(`${chain[0]}.key`),
      cert: chain.map(name => file(`${name}.pem`)).join(''),
    };
    const server = createTlsServer(
      { ...identity, ...options },
      (_request, response) => response.writeHead(418).end(),
    );
    return `https://${await listenForTest(server)}/`;
  };
  const checkTrusting = async url =>
    (
      await runCommand(['check-site', url], {
        ALLOW_PRIVATE_SOURCES: '1',
        NODE_EXTRA_CA_CERTS: join(folder, 'trusted.pem'),
      })
    ).stdout;
  beforeAll(() => {
    issue('root');
    issue('intermediate', '-CA root.pem -CAkey root.key');
    const signed =
      '-CA intermediate.pem -CAkey intermediate.key -addext subjectAltName=';
    issue('school', `${signed}IP:127.0.0.1`);
    issue('other', `${signed}DNS:other.test`);
    writeFileSync(
      join(folder, 'trusted.pem'),
      file('root.pem') + file('intermediate.pem'),
    );
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  test('a missing intermediate is refused, and the mend that the cause names works', async () => {
    const url = await siteWith(['school']);
    await expect(read(url)).rejects.toThrow('NODE_EXTRA_CA_CERTS');
    expect(await checkTrusting(url)).toContain('answered 418');
  });

  test('another host’s certificate is refused', async () => {
    expect(
      await checkTrusting(await siteWith(['other', 'intermediate'])),
    ).toContain('an address that the certificate covers');
  });

  test('TLS 1.0 is refused', async () => {
    const url = await siteWith(['school'], {
      minVersion: 'TLSv1',
      maxVersion: 'TLSv1',
      ciphers: 'DEFAULT@SECLEVEL=0',
    });
    await expect(read(url)).rejects.toThrow('We need TLS 1.2');
  });
});
