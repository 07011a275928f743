import LinkifyIt from 'linkify-it';
import type { Run } from './blocks';

export const LINK_SCHEMES = ['http', 'https', 'mailto', 'tel'];

const linkify = new LinkifyIt();
// Hangul is left out, or the particle in `https://forms.example/a를` would join the address.
const ASCII_WORD = /[!-~]{8,2000}/g;

/** Where a link leads, unless a phone cannot or should not open it. */
export function linkAddress(
  href: string | undefined,
  postUrl?: string,
): string | undefined {
  const url =
    href?.trim() && !href.trim().startsWith('#')
      ? URL.parse(href.replace(/^\s*www\./, 'http://www.'), postUrl)
      : null;
  return url && LINK_SCHEMES.includes(url.protocol.slice(0, -1))
    ? url.href
    : undefined;
}

/** Makes links of the addresses that were pasted as plain text. */
export function withLinks({ text, format }: Run): Run[] {
  const runs: Run[] = [];
  let done = 0;
  for (const word of format.href ? [] : text.matchAll(ASCII_WORD)) {
    for (const match of (/:\/\/|www\.|@/.test(word[0]) &&
      linkify.match(word[0])) ||
      []) {
      runs.push(
        { text: text.slice(done, word.index + match.index), format },
        {
          text: match.raw,
          format: { ...format, href: linkAddress(match.url) },
        },
      );
      done = word.index + match.lastIndex;
    }
  }
  return [...runs, { text: text.slice(done), format }].filter(run => run.text);
}
