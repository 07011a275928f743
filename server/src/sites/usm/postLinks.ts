import { uniq } from 'es-toolkit';
import { enclosing } from '../../html/dom';
import { SURROUNDINGS } from '../pages/labels';
import { saysEmpty } from '../pages/list';
import { postLikeLinks } from '../pages/links';
import type { Page } from '../pages/page';
import { statedRefusal } from '../pages/refusal';
import type { PostLink } from '../platform';
import { CLASS_HOME, CLASS_POST, MENU, SCHOOL_POST } from './addresses';

type BoardLink = PostLink & { board: string };

function linksOfForm(page: Page, form: RegExp): BoardLink[] {
  return postLikeLinks(page, /\/view\//).flatMap(({ element, url }) => {
    const [board, sourcePostId] =
      (url && form.exec(url.pathname)?.slice(-2)) ?? [];
    return url && board && sourcePostId
      ? [{ element, board, sourcePostId, url: url.origin + url.pathname }]
      : [];
  });
}

/** A class page may also show the newest posts of its other boards, which must never be read. */
function classPostLinks(page: Page): PostLink[] {
  const links = linksOfForm(page, CLASS_POST).filter(
    ({ element }) => !enclosing(element, ...SURROUNDINGS),
  );
  const addressParts = (page.url.pathname + page.url.search).split(/\W/);
  const named = links.filter(({ board }) => addressParts.includes(board));
  if (
    named.length > 0 ||
    CLASS_HOME.test(page.url.pathname + page.url.search) ||
    /\/G\d+\/\d{4,}/.test(page.url.pathname) ||
    saysEmpty(page)
  ) {
    return named;
  }
  const tabled = links.filter(({ element }) => enclosing(element, 'table'));
  return (
    (statedRefusal(page) ? [tabled] : [links, tabled]).find(
      group => uniq(group.map(({ board }) => board)).length === 1,
    ) ?? []
  );
}

export function postLinks(page: Page): PostLink[] {
  const [, site, menu] = MENU.exec(page.url.pathname) ?? [];
  if (!menu) {
    return classPostLinks(page);
  }
  const own = linksOfForm(page, SCHOOL_POST).filter(({ url }) =>
    url.includes(`/${site}/${menu}/view/`),
  );
  return own.length > 0 || /^[A-Z]/.test(menu) ? own : classPostLinks(page);
}
