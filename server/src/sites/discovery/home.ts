import { webUrl } from '../../html/urls';
import type { Page } from '../pages/page';
import { isPassing, whyMissing } from '../pages/refusal';
import type { SiteHome } from '../platform';
import type { Visit } from '../session';
import { asSourceError, SourceError } from '../errors';
import { forwardsOf, usualHomes, waysOn } from '../pages/stubs';
import { findOwnSite, isOnItsHost, sitesOn, type LinkedSite } from './ownSite';

const MOST_STUBS = 5;
// A page with fewer of a site's links may be a stub that carries a banner or two.
const LINKS_OF_A_MENU = 4;

const isHome = (site: LinkedSite): boolean =>
  site.links.length >= LINKS_OF_A_MENU ||
  (isOnItsHost(site) && forwardsOf(site.page).length === 0);

/** The first page, the stubs that it leads through, and then the usual addresses of a home page. */
async function* pagesFrom(
  visit: Visit,
  homepage: URL,
): AsyncGenerator<Page | SourceError> {
  const { cookies } = visit.session;
  const tried = new Set<string>();
  // An address is worth another try once the site has given us a cookie.
  const attemptAt = (url: URL): string =>
    `${url} ${cookies.getCookiesSync(url.href).map(({ key }) => key)}`;
  const isNew = (url: URL): boolean => !tried.has(attemptAt(url));
  const open = (url: URL): Promise<Page | SourceError> => {
    tried.add(attemptAt(url));
    return visit.open({ url: url.href }).catch(asSourceError);
  };

  const passed: URL[] = [];
  const stubs: Page[] = [];
  let next: URL | undefined = homepage;
  while (next && stubs.length <= MOST_STUBS) {
    passed.push(next);
    const page = await open(next);
    yield page;
    if (page instanceof SourceError) {
      break;
    }
    passed.push(page.url);
    stubs.push(page);
    next = waysOn(page).find(isNew);
  }
  const [first, ...later] = stubs;
  // A site that is down is not asked for more.
  if (
    first &&
    (waysOn(first).length > 0 || !isPassing(whyMissing(first, 'home page')))
  ) {
    for (const url of usualHomes(passed, [first, ...later]).filter(isNew)) {
      const page = await open(url);
      if (!(page instanceof SourceError) && sitesOn(page).length > 0) {
        yield page;
      }
    }
  }
}

/** Finds the school's real home page, and tells its platform. It runs no script and sends no form. */
export async function openHome(
  visit: Visit,
  homepageUrl: string,
): Promise<SiteHome> {
  const homepage = webUrl(homepageUrl);
  if (!homepage) {
    throw new SourceError(
      'removed',
      'The directory has no homepage for this school.',
    );
  }
  let home: LinkedSite | undefined;
  let failure: SourceError | undefined;
  for await (const page of pagesFrom(visit, homepage)) {
    home =
      page instanceof SourceError ? undefined : await findOwnSite(visit, page);
    if (home && isHome(home)) {
      break;
    }
    failure =
      page instanceof SourceError
        ? page
        : whyMissing(page, 'links of a known school-site platform');
  }
  return home ?? Promise.reject(failure);
}
