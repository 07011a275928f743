import { linksOf, menuLabelOf, type Link, type Page } from '../pages/page';
import type { Platform, SiteHome } from '../platform';

export function baseOf(url: URL, platform: Platform): string | undefined {
  const site = platform.siteOf(url);
  return site && `${url.origin}/${site}`;
}

/** A page's links, less those to other sites. A school's own domain and the office's host both count. */
export function ownLinks({ base, platform }: SiteHome, page: Page): Link[] {
  const { host, pathname } = new URL(base);
  const site = pathname.slice(1);
  return linksOf(page).filter(
    ({ url }) =>
      !url ||
      ([host, page.url.host].includes(url.host) &&
        (platform.siteOf(url) ?? site) === site),
  );
}

/** The addresses behind the menu items with such a label. A post's title is no menu item. */
export function menuAddresses(
  home: SiteHome,
  page: Page,
  label: RegExp,
): string[] {
  const addresses = ownLinks(home, page).flatMap(link =>
    link.url &&
    !home.platform.isPost(link.url) &&
    !home.platform.fileAddress.test(link.url.pathname) &&
    label.test(menuLabelOf(link))
      ? link.url.href
      : [],
  );
  return [...new Set(addresses)];
}

/** A menu item that only members may open. */
export function isRestricted({ element: { attribs } }: Link): boolean {
  return (
    attribs.href === '#check' ||
    /menuAccessCheck/.test(`${attribs.href} ${attribs.onclick}`)
  );
}
