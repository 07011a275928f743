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
  unavailable: response =>
    response.writeHead(503, { 'retry-after': '3600' }).end(),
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
  datedMaintenance: page(
    '<div><h1>시스템 점검 안내</h1><p>작성자 : 관리자 | 작성일 : 2026.05.13</p><div>더 나은 서비스를 위해 점검하고 있습니다.</div></div>',
  ),
  private: page(
    `<script>alert('비공개 설정된 글입니다.'); history.back();</script>`,
  ),
  deleted: page('<p>삭제되었거나 존재하지 않는 게시물입니다.</p>'),
  toList: (response, location = '/') =>
    response.writeHead(302, { location }).end(),
  redesigned: page('<div id="app"></div><script src="/app.js"></script>'),
  otherPlatform: page('<a href="/xboard/board.php?tbnum=1">공지사항</a>'),
} satisfies Record<
  string,
  (response: ServerResponse, listAddress?: string) => unknown
>;

export type Fault = keyof typeof FAULTS;
