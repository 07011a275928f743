import { webUrl } from '../html/urls';

export const LINK_SCHEMES = ['http', 'https', 'mailto', 'tel'];

/** Where a link leads, unless a phone cannot or should not open it. */
export function linkAddress(
  href: string | undefined,
  postUrl?: string,
): string | undefined {
  const address = href?.trim().replace(/^www\./, 'http://www.');
  const url =
    address && !address.startsWith('#')
      ? (webUrl(address, postUrl) ?? URL.parse(address))
      : null;
  return url && LINK_SCHEMES.includes(url.protocol.slice(0, -1))
    ? url.href
    : undefined;
}
