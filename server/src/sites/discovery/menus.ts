import { ancestorsOf, firstTextOf } from '../../html/dom';
import { menuLabelOf } from '../pages/labels';
import { linksOf, type Link } from '../pages/links';
import type { Page } from '../pages/page';
import type { SiteHome } from '../platform';

/** Parts of a school that have boards of the same names as its own, and archives. */
export const SIDE_MATTER =
  /교육청|방과후|늘봄|돌봄|유치원|행정|운영위|학부모회|학생회|학생자치|동아리|동문|동창|도서|급식|영양|보건|기숙사|입학|이전|지난|^구가정/;

/** A page's links, less those to other sites. A school's own domain and the office's host both count. */
export function ownLinks(
  { origin, site, platform }: SiteHome,
  page: Page,
): Link[] {
  const hosts = [new URL(origin).host, page.url.host];
  return linksOf(page).filter(
    ({ url }) =>
      !url ||
      (hosts.includes(url.host) && (platform.siteOf(url) || site) === site),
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
    !home.platform.files.download.test(link.url.pathname) &&
    label.test(menuLabelOf(link))
      ? link.url.href
      : [],
  );
  return [...new Set(addresses)];
}

/** The labels of the list items that a link stands in, nearest first and without spaces. */
export function menusAbove({ element }: Link): string[] {
  return ancestorsOf(element)
    .filter(({ name }) => name === 'li')
    .map(item => firstTextOf(item).replaceAll(' ', ''));
}

/** A menu item that only members may open. */
export function isRestricted({ element, script }: Link): boolean {
  return (
    element.attribs.href === '#check' ||
    /menuAccessCheck|alert\(.*(권한|로그인|회원)/.test(script)
  );
}
