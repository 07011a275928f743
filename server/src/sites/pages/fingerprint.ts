import { hash } from 'node:crypto';
import type { Platform } from '../platform';
import type { ListedPost } from '../types';

const LONGEST_LINK = 1500;
const WHOLE_PAGE = 'page:';

/** As `split` would, without making the pieces. */
function countPieces(text: string, separator: string): number {
  let count = 1;
  for (let at = -1; (at = text.indexOf(separator, at + 1)) >= 0;) {
    count += 1;
  }
  return count;
}

/** Each post link's id and text, cut from the bytes with no decoding or parsing. */
function linkTexts(bytes: Buffer, { postIdPattern }: Platform): string {
  const source = bytes.toString('latin1');
  // The count shows a new row whose link has an unknown form.
  let texts = `${countPieces(source, '</a>')} links`;
  for (const { 0: id, index } of source.matchAll(postIdPattern)) {
    const rest = source.slice(index + id.length, index + LONGEST_LINK);
    const text = rest.slice(
      rest.indexOf('>'),
      Math.max(rest.indexOf('</a>'), 0),
    );
    // Where the link wraps its whole row, a number that ends an element may be the view count.
    texts += id + text.replace(/\d[\d,]{0,12}\s*</g, '<');
  }
  return texts;
}

const ofLinks = (texts: string): string => hash('sha1', texts, 'base64url');
const ofPage = (bytes: Buffer): string =>
  WHOLE_PAGE + hash('sha1', bytes, 'base64url');

/** The links alone stand for the page only when they account for every post that parsing found. */
export function fingerprintOf(
  bytes: Buffer,
  platform: Platform,
  posts: ListedPost[],
): string {
  const texts = linkTexts(bytes, platform);
  return posts.length > 0 &&
    posts.every(post => texts.includes(post.sourcePostId))
    ? ofLinks(texts)
    : ofPage(bytes);
}

export function hasFingerprint(
  bytes: Buffer,
  platform: Platform,
  fingerprint: string,
): boolean {
  return (
    fingerprint ===
    (fingerprint.startsWith(WHOLE_PAGE)
      ? ofPage(bytes)
      : ofLinks(linkTexts(bytes, platform)))
  );
}
