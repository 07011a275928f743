import { uniq } from 'es-toolkit';
import { elementsIn } from '../../html/dom';
import { webUrl } from '../../html/urls';
import { linksOf } from './links';
import { fieldOf, type Page } from './page';
import { scriptsIn, stringsIn } from './scripts';

const FORWARD = /location(?:\.href)?\s*(?:=|\.replace\(|\.assign\()\s*/;
const SETS_COOKIE = /document\.cookie\s*=\s*/;
const SETS_SCHOOL_ID = /\b(?:sysId|siteId|site|id)['"]?\s*[=:]\s*/;
const FOR_PHONES = /^m\.|\/(m|mobile)(\/|$)/i;
const MOST_IDS = 3;
const HOME_PATH = /\/(main|index)\.do$/;
const NO_SITE = /^(sso|login|common|intro|index|main|m|mobile)$/i;

function scriptOf({ root }: Page): string {
  return `${scriptsIn(root)};${elementsIn(root, 'body')[0]?.attribs.onload}`;
}

export function cookiesSetBy(stub: Page): string[] {
  return stringsIn(scriptOf(stub), SETS_COOKIE);
}

function pagesAt(addresses: (string | undefined)[], base: URL): URL[] {
  return addresses
    .flatMap(address => webUrl(address || undefined, base) ?? [])
    .filter(
      ({ host, pathname }) =>
        !/blank/.test(pathname) && !FOR_PHONES.test(host + pathname),
    );
}

/** Where a page sends its visitor unasked, likeliest first. */
export function forwardsOf(stub: Page): URL[] {
  const refresh = elementsIn(stub.root, 'meta').find(meta =>
    /refresh/i.test(meta.attribs['http-equiv'] ?? ''),
  );
  const script = scriptOf(stub);
  return pagesAt(
    [
      /url\s*=\s*['"]?([^'"]+)/i.exec(refresh?.attribs.content ?? '')?.[1],
      // The last one first, as earlier ones tend to stand in a branch for phones.
      ...stringsIn(script, FORWARD).reverse(),
      refresh || /location\.reload/.test(script) ? stub.url.href : undefined,
    ],
    stub.url,
  );
}

/** Where a stub leads: by itself, in a frame, or by its link to the home page. */
export function waysOn(stub: Page): URL[] {
  const frames = elementsIn(stub.root, 'frame', 'iframe').map(
    ({ attribs }) => attribs.src,
  );
  const entrances = linksOf(stub).flatMap(({ url }) =>
    url?.host === stub.url.host && HOME_PATH.test(url.pathname) ? url.href : [],
  );
  return [...forwardsOf(stub), ...pagesAt([...frames, ...entrances], stub.url)];
}

/** Not in a folder, as the schools on a shared host are. */
export function isAtRoot({ pathname }: URL): boolean {
  return /^\/(\w+\.\w+)?$/.test(pathname);
}

/** Where the platforms keep a home page, by the school ids in the stubs and in the addresses passed through. */
export function usualHomes(passed: URL[], stubs: [Page, ...Page[]]): URL[] {
  const [{ url: first }] = stubs;
  // On a host that many schools share, its name and its /main.do are the office's.
  const hasOwnHost = isAtRoot(passed[0] ?? first);
  const paths = [
    ...passed.flatMap(url => [
      url.searchParams.get('sysId') ?? '',
      url.pathname.split('/')[1] ?? '',
    ]),
    ...stubs.flatMap(stub => [
      fieldOf(stub, 'sysId'),
      ...stringsIn(scriptOf(stub), SETS_SCHOOL_ID),
    ]),
    hasOwnHost ? first.hostname.replace(/^www\.|\..*/g, '') : '',
  ].flatMap(id =>
    /^[a-z][\w-]*$/i.test(id) && !NO_SITE.test(id) ? `/${id}/main.do` : [],
  );
  return [
    ...uniq(paths).slice(0, MOST_IDS),
    ...(hasOwnHost ? ['/main.do'] : []),
  ].map(path => new URL(path, first));
}
