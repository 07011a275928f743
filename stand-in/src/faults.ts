import type { ServerResponse } from 'node:http';
import { Readable } from 'node:stream';

const HTML = { 'content-type': 'text/html; charset=utf-8' };

const page =
  (body: string) =>
  (response: ServerResponse): unknown =>
    response.writeHead(200, HTML).end(`<html><body>${body}</body></html>`);

function* paragraphsForever(): Generator<Buffer> {
  const chunk = Buffer.from('<p>끝없는 답</p>'.repeat(3000));
  for (;;) {
    yield chunk;
  }
}

/** The ways in which a real site fails. */
export const FAULTS = {
  error: response => response.writeHead(500).end(),
  gone: response => response.writeHead(404).end(),
  slowDown: response =>
    response.writeHead(429, { 'retry-after': '3600' }).end(),
  hang: response => response.writeHead(200, HTML).write('<html>'),
  endless: response =>
    Readable.from(paragraphsForever()).pipe(response.writeHead(200, HTML)),
  blank: page(''),
  login: page(
    `<script>alert('로그인이 필요합니다.'); history.back();</script>`,
  ),
  maintenance: page(
    '<h1>시스템 점검 중입니다</h1><p>이용에 불편을 드려 죄송합니다.</p>',
  ),
  redesigned: page('<div id="app"></div><script src="/app.js"></script>'),
  otherPlatform: page('<a href="/boardCnts/list.do?boardID=1">공지사항</a>'),
} satisfies Record<string, (response: ServerResponse) => unknown>;

export type Fault = keyof typeof FAULTS;
