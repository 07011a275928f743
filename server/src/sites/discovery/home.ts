import { groupBy, maxBy } from 'es-toolkit';
import { elementsIn, textOf } from '../../html/dom';
import { webUrl } from '../../html/urls';
import { labelOf } from '../pages/labels';
import { linksOf } from '../pages/links';
import type { Page } from '../pages/page';
import { isPassing, whyMissing } from '../pages/refusal';
import type { SiteHome } from '../platform';
import type { Visit } from '../session';
import { PLATFORMS, UNSUPPORTED_PLATFORM } from '../platforms';
import { asSourceError, SourceError } from '../errors';
import { forwardsOf, usualHomes, waysOn } from '../pages/stubs';

const MOST_STUBS = 5;
// A page with fewer of a site's links may be a stub that carries a banner or two.
const LINKS_OF_A_MENU = 4;

type Recognised = SiteHome & { linkCount: number };

/** The site that the page's links belong to. Banners lead to other schools and to the office. */
function recognise(page: Page): Recognised | undefined {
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
  const linksToThisHost = urls.filter(
    ({ host }) => host === page.url.host,
  ).length;
  const unsupported = urls.filter(url =>
    UNSUPPORTED_PLATFORM.test(url.pathname),
  );
  const own =
    onThisHost.find(
      ({ site }) =>
        site &&
        (page.url.pathname + page.url.search).split(/[/?=&]/).includes(site),
    ) ??
    maxBy(
      onThisHost.length > 0
        ? onThisHost
        : sites.filter(
            ({ linkCount }) => linkCount > Math.max(1, linksToThisHost),
          ),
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

const isOwn = ({ linkCount, origin, page }: Recognised): boolean =>
  linkCount >= LINKS_OF_A_MENU ||
  (new URL(origin).host === page.url.host && forwardsOf(page).length === 0);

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
      if (!(page instanceof SourceError) && recognise(page)) {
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
  let home: Recognised | undefined;
  let failure: SourceError | undefined;
  for await (const page of pagesFrom(visit, homepage)) {
    home = page instanceof SourceError ? undefined : recognise(page);
    if (home && isOwn(home)) {
      break;
    }
    failure =
      page instanceof SourceError
        ? page
        : whyMissing(page, 'links of a known school-site platform');
  }
  return home ?? Promise.reject(failure);
}

export function nameOn({ root }: Page): string {
  const [title] = elementsIn(root, 'title');
  const [heading] = elementsIn(root, 'h1');
  return `${textOf(title?.children ?? [])} ${heading ? labelOf(heading) : ''}`.trim();
}
