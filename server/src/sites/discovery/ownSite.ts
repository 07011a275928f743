import { groupBy, sortBy } from 'es-toolkit';
import { elementsIn, textOf } from '../../html/dom';
import { asSourceError, SourceError } from '../errors';
import { labelOf } from '../pages/labels';
import { linksOf } from '../pages/links';
import type { Page } from '../pages/page';
import { isPassing } from '../pages/refusal';
import { isAtRoot } from '../pages/stubs';
import type { SiteHome } from '../platform';
import { PLATFORMS, UNSUPPORTED_PLATFORM } from '../platforms';
import type { Visit } from '../session';

const SCHOOL_NAME = /[가-힣]{2,}(?<!방과후|늘봄|우리)(학교|유치원)/g;
const OFFICE_NAME = /교육(지원)?청/;
const MOST_SITES_ASKED = 3;

export type LinkedSite = SiteHome & { links: URL[] };

export function nameOn({ root }: Page): string {
  const [title] = elementsIn(root, 'title');
  const [heading] = elementsIn(root, 'h1');
  return `${textOf(title?.children ?? [])} ${heading ? labelOf(heading) : ''}`.trim();
}

export function isOnItsHost({ origin, page }: SiteHome): boolean {
  return new URL(origin).host === page.url.host;
}

function isNamedInAddress(home: SiteHome): boolean {
  const { pathname, search } = home.page.url;
  return (
    home.site !== '' &&
    isOnItsHost(home) &&
    (pathname + search).split(/[/?=&]/).includes(home.site)
  );
}

/** The sites that the page may belong to, by its links, likeliest first. */
export function sitesOn(page: Page): LinkedSite[] {
  const urls = linksOf(page).flatMap(({ url }) => url ?? []);
  const sites = Object.values(PLATFORMS).flatMap(platform =>
    Object.entries(
      groupBy(
        urls.filter(url => platform.siteOf(url) !== undefined),
        url => JSON.stringify([url.origin, platform.siteOf(url)]),
      ),
    ).map(([key, links]): LinkedSite => {
      const [origin, site] = JSON.parse(key);
      return { page, platform, origin, site, links };
    }),
  );
  const here = sites.filter(isOnItsHost);
  const linksHere = urls.filter(({ host }) => host === page.url.host);
  const elsewhere = sites.filter(
    ({ links }) => links.length > Math.max(1, linksHere.length),
  );
  const unsupported = (elsewhere.length > 0 ? linksHere : urls).find(url =>
    UNSUPPORTED_PLATFORM.test(url.pathname),
  );
  if (here.length === 0 && unsupported) {
    throw new SourceError(
      'unsupportedPlatform',
      `The site runs on a platform that is not supported (${unsupported.pathname}).`,
    );
  }
  return sortBy(here.length > 0 ? here : elsewhere, [
    site => !isNamedInAddress(site),
    ({ links }) => -links.length,
  ]);
}

/** Opens one of the site's pages to see whose name it bears. */
async function bearsOwnName(visit: Visit, site: LinkedSite): Promise<boolean> {
  const { links, platform, page } = site;
  const url = String(links.find(platform.boardAt) ?? links[0]);
  const linked = await visit.open({ url }).catch(asSourceError);
  if (linked instanceof SourceError && isPassing(linked)) {
    throw linked;
  }
  const name = linked instanceof SourceError ? '' : nameOn(linked);
  const schools = name.match(SCHOOL_NAME);
  if (!schools) {
    return isOnItsHost(site) && !OFFICE_NAME.test(name);
  }
  // One page may put the city before the name.
  const isAmongThem = (own: string): boolean =>
    schools.some(school => school.endsWith(own) || own.endsWith(school));
  return nameOn(page).match(SCHOOL_NAME)?.some(isAmongThem) ?? true;
}

/** Banners lead to the office and to other schools, and can outnumber a school's own links. */
export async function findOwnSite(
  visit: Visit,
  page: Page,
): Promise<LinkedSite | undefined> {
  const sites = sitesOn(page);
  const hasHostToItself = (site: LinkedSite): boolean =>
    sites.length === 1 &&
    isOnItsHost(site) &&
    (site.site === '' || isAtRoot(page.url));
  for (const site of sites.slice(0, MOST_SITES_ASKED)) {
    if (
      isNamedInAddress(site) ||
      hasHostToItself(site) ||
      (await bearsOwnName(visit, site))
    ) {
      return site;
    }
  }
  return undefined;
}
