import { decodeHTML } from 'entities';
import { linkAddress } from './links';

const ADDRESS = /https?:\/\/[!-;=?-~]+/g;
const LINK = /<a href="(http[^"]*)">(.*?)<\/a>/gs;
const TAG = /<(\/?\w+)[^>]*>/g;
const TAGS_WITH_MEANING: Record<string, string> = {
  s: '<s>',
  '/s': '</s>',
  td: '<td>',
  th: '<td>',
  img: '<img>',
};

/** Java servers add one to each address, and another on each visit. */
export function withoutSessionIds(html: string): string {
  return html.replace(/;jsessionid=[^?#/"'<\s]*/gi, '');
}

function spellsOut(html: string, href: string): boolean {
  const words = decodeHTML(html.replace(TAG, ''));
  return [words, `http://${words}`].some(
    typed => linkAddress(typed) === decodeHTML(href),
  );
}

/**
 * What a cleaned body says, however it looks: its words, which are struck out, which cell holds them,
 * where pictures stand and where links lead. Every release's cleaner must give the same for one body.
 */
export function wordingOf(bodyHtml: string): string {
  const text = withoutSessionIds(bodyHtml)
    .replace(LINK, (_link, href: string, inside: string) =>
      spellsOut(inside, href) ? inside : ` ${href} ${inside}`,
    )
    .replace(TAG, (_tag, name: string) => TAGS_WITH_MEANING[name] ?? ' ');
  const words = text
    .replace(ADDRESS, '')
    .replace(/\s+/g, '')
    .replace(/<s>((?:<img>)?)<\/s>/g, '$1')
    .replaceAll('</s><s>', '');
  return [words, ...new Set(text.match(ADDRESS))].join('\n');
}
