import { hash } from 'node:crypto';
import type { ServerResponse } from 'node:http';
import type { Post, PostFile } from './board';
import type { School } from './school';
import type { Place } from './sites/pages';

const USUAL_BYTES = Buffer.from('가상의 학교가 올린 첨부파일입니다.');
// Seoul's addresses name the post's files and the place among them apart.
const KEY = /(\d{6})(\d{12})(\d{12})(?:&fileSn=)?(\d\d?)/;

function filesOf({ files }: Post): PostFile[] {
  return files.map(file =>
    typeof file === 'string' ? { name: file, bytes: USUAL_BYTES } : file,
  );
}

/** Each of a post's files, with the 32 digits that stand for it in an address. */
export function keyedFiles(
  { school, board }: Place,
  post: Post,
): { name: string; key: string }[] {
  const pad = (number: number, width: number): string =>
    String(number).padStart(width, '0');
  return filesOf(post).map(({ name }, index) => ({
    name,
    key:
      pad(school.number, 6) +
      pad(board.id, 12) +
      pad(post.id, 12) +
      pad(index, 2),
  }));
}

/** Undefined when the address is no file's, and null when its file is gone. */
export function fileAt(
  { href }: URL,
  schools: School[],
): PostFile | null | undefined {
  const [, number, boardId = 0, postId, index = 0] =
    KEY.exec(href)?.map(Number) ?? [];
  if (!number) {
    return undefined;
  }
  const post = schools[number - 1]
    ?.boardWithId(boardId)
    ?.board.posts.find(({ id }) => id === postId);
  return (post && filesOf(post)[index]) ?? null;
}

export function downloadHeaders(name: string): Record<string, string> {
  return {
    'content-type': name.endsWith('.txt')
      ? 'text/plain; charset=utf-8'
      : 'application/octet-stream',
    'content-disposition': `inline; filename*=UTF-8''${encodeURIComponent(name)}`,
  };
}

export function sendFile(
  response: ServerResponse,
  bytes: Uint8Array,
  headers: Record<string, string>,
): void {
  const etag = `"${hash('sha1', bytes)}"`;
  const isKnown = response.req.headers['if-none-match'] === etag;
  response
    .writeHead(isKnown ? 304 : 200, { ...headers, etag })
    .end(isKnown ? undefined : bytes);
}
