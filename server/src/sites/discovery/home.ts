import { groupBy, maxBy } from 'es-toolkit';
import { elementsIn } from '../../html/dom';
import { webUrl } from '../../html/urls';
import { linksOf, type Page } from '../pages/page';
import { scriptsOf, whyMissing } from '../pages/refusal';
import type { SiteHome } from '../platform';
import type { Visit } from '../session';
import { PLATFORMS, UNSUPPORTED_PLATFORM } from '../platforms';
import { SourceError } from '../errors';

const MOST_STUBS = 5;
// A page with fewer of a site's links may be a stub that carries a banner or two.
const LINKS_OF_A_MENU = 4;

/** The site that the page's links belong to. Banners lead to other schools and to the office. */
function recognise(page: Page): (SiteHome & { linkCount: number }) | undefined {
  const urls = linksOf(page).flatMap(({ url }) => url ?? []);
  const sites = Object.values(PLATFORMS).flatMap(platform => {
    const homes = urls.flatMap(url => {
      const site = platform.siteOf(url);
      return site === undefined
        ? []
        : { page, platform, origin: url.origin, site };
    });
    return Object.values(
      groupBy(homes, ({ origin, site }) => `${origin} ${site}`),
    ).flatMap(([home, ...others]) =>
      home ? { ...home, linkCount: 1 + others.length } : [],
    );
  });
  const onThisHost = sites.filter(
    ({ origin }) => new URL(origin).host === page.url.host,
  );
  const unsupported = urls.filter(url =>
    UNSUPPORTED_PLATFORM.test(url.pathname),
  );
  const own =
    onThisHost.find(({ site }) =>
      `${page.url.pathname}/`.startsWith(`/${site}/`),
    ) ??
    maxBy(
      onThisHost.length > 0
        ? onThisHost
        : sites.filter(({ linkCount }) => linkCount > 1),
      ({ linkCount }) => linkCount,
    );
  if (
    onThisHost.length === 0 &&
    unsupported.some(url => !own || url.host === page.url.host)
  ) {
    throw new SourceError(
      'unsupportedPlatform',
      `The site runs on a platform that is not supported (${unsupported[0]?.pathname}).`,
    );
  }
  return own;
}

function forwardingAddress(page: Page): URL | undefined {
  const refresh = elementsIn(page.root, 'meta').find(meta =>
    /refresh/i.test(meta.attribs['http-equiv'] ?? ''),
  );
  const script = `${scriptsOf(page)} ${elementsIn(page.root, 'body')[0]?.attribs.onload}`;
  // The last one, as earlier ones tend to stand in a branch for phones.
  const scripted = [
    ...script.matchAll(
      /location(?:\.href)?\s*(?:=|\.replace\(|\.assign\()\s*['"]([^'"]+)/g,
    ),
  ].at(-1)?.[1];
  return webUrl(
    /url\s*=\s*['"]?([^'"]+)/i.exec(refresh?.attribs.content ?? '')?.[1] ??
      scripted,
    page.url,
  );
}

function entranceOf(page: Page): URL | undefined {
  const frames = elementsIn(page.root, 'frame', 'iframe').flatMap(
    frame => webUrl(frame.attribs.src || undefined, page.url) ?? [],
  );
  return (
    frames.find(url => !/blank/.test(url.pathname)) ??
    linksOf(page).find(
      ({ url }) =>
        url?.host === page.url.host && /\/(main|index)\.do$/.test(url.pathname),
    )?.url
  );
}

/** Follows stub first pages to the school's real home page, and tells its platform. */
export async function openHome(
  visit: Visit,
  homepageUrl: string,
): Promise<SiteHome> {
  if (!homepageUrl) {
    throw new SourceError(
      'removed',
      'The directory has no homepage for this school.',
    );
  }
  const visited = new Set([homepageUrl]);
  let page = await visit.open({ url: homepageUrl });
  for (;;) {
    const home = recognise(page);
    const isOwn =
      home &&
      (home.linkCount >= LINKS_OF_A_MENU ||
        new URL(home.origin).host === page.url.host);
    const next = isOwn
      ? undefined
      : (forwardingAddress(page) ?? entranceOf(page))?.href;
    if (!next || visited.has(next) || visited.size > MOST_STUBS) {
      if (!home) {
        throw whyMissing(page, 'links of a known school-site platform');
      }
      return home;
    }
    visited.add(next);
    page = await visit.open({ url: next });
  }
}
