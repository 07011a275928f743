import { elementsIn } from '../../html/dom';
import { webUrl } from '../../html/urls';
import { linksOf } from '../pages/links';
import { fieldOf, type Page } from '../pages/page';
import { LITERAL, scriptsIn, stringsIn, unquote } from '../pages/scripts';

const FORWARD = new RegExp(
  String.raw`location(?:\.href)?\s*(?:=|\.replace\(|\.assign\()\s*(${LITERAL}(?:\s*\+\s*${LITERAL})*)(?!\s*\+)`,
  'g',
);
const SETS_COOKIE = new RegExp(
  String.raw`document\.cookie\s*=\s*(${LITERAL})`,
  'g',
);
const SETS_NAME = new RegExp(
  String.raw`\b(?:sysId|siteId|site|id)['"]?\s*[=:]\s*(${LITERAL})`,
  'gi',
);
const FOR_PHONES = /^m\.|\/(m|mobile)(\/|$)/i;
const HOME_PATH = /\/(main|index)\.do$/;
const NO_SITE = /^(sso|login|common|intro|index|main|m|mobile)$/i;

function scriptOf({ root }: Page): string {
  return `${scriptsIn(root)};${elementsIn(root, 'body')[0]?.attribs.onload}`;
}

const literalsAfter = (form: RegExp, page: Page): string[] =>
  [...scriptOf(page).matchAll(form)].map(([, literal = '']) =>
    unquote(literal),
  );

export const cookiesSetBy = (stub: Page): string[] =>
  literalsAfter(SETS_COOKIE, stub);

/** Where a stub says that it leads, likeliest first. */
export function waysOn(stub: Page): URL[] {
  const refresh = elementsIn(stub.root, 'meta').find(meta =>
    /refresh/i.test(meta.attribs['http-equiv'] ?? ''),
  );
  const addresses = [
    /url\s*=\s*['"]?([^'"]+)/i.exec(refresh?.attribs.content ?? '')?.[1],
    // The last one first, as earlier ones tend to stand in a branch for phones.
    ...[...scriptOf(stub).matchAll(FORWARD)]
      .map(([, literals = '']) => stringsIn(literals).join(''))
      .reverse(),
    ...elementsIn(stub.root, 'frame', 'iframe').map(
      ({ attribs }) => attribs.src,
    ),
    ...linksOf(stub).flatMap(({ url }) =>
      url?.host === stub.url.host && HOME_PATH.test(url.pathname)
        ? url.href
        : [],
    ),
    ...(refresh || /location\.reload/.test(scriptOf(stub))
      ? [stub.url.href]
      : []),
  ];
  return addresses
    .flatMap(address => webUrl(address || undefined, stub.url) ?? [])
    .filter(
      ({ host, pathname }) =>
        !/blank/.test(pathname) && !FOR_PHONES.test(host + pathname),
    );
}

/** Where the platforms keep a home page, by the school ids in the stubs and in the addresses passed through. */
export function usualHomes(passed: URL[], stubs: Page[]): URL[] {
  const named = [
    ...passed.flatMap(url =>
      [
        url.searchParams.get('sysId') ?? '',
        url.pathname.split('/')[1] ?? '',
      ].map(id => ({ url, id })),
    ),
    ...stubs.flatMap(stub =>
      [fieldOf(stub, 'sysId'), ...literalsAfter(SETS_NAME, stub)].map(id => ({
        url: stub.url,
        id,
      })),
    ),
  ].filter(({ id }) => /^[\w-]+$/.test(id) && !NO_SITE.test(id));
  return [
    ...named.map(({ url, id }) => new URL(`/${id}/main.do`, url)),
    // On a host that many schools share, these would be the office's own.
    ...passed
      .slice(0, 1)
      .filter(({ pathname }) => /^\/(\w+\.\w+)?$/.test(pathname))
      .flatMap(url =>
        [
          `/${url.hostname.replace(/^www\.|\..*/g, '')}/main.do`,
          '/main.do',
        ].map(path => new URL(path, url)),
      ),
  ];
}
