import { textOf } from '../../html/dom';
import { linksOf } from '../pages/page';
import type { Platform } from '../platform';
import { CLASS_HOME, CLASS_POST, MENU, SCHOOL_POST } from './addresses';
import { readMeals } from './meals';
import { postLinks } from './postLinks';

const LAST_TWO = /^(.*[=/])2(?=$|[&/#])/;

/** Jeonbuk, Chungbuk and Ulsan. */
export const usm: Platform = {
  name: 'usm',
  hints: { title: ['tch-tit'], body: ['tch-ctnt'], pinnedRow: ['tch-ann'] },
  postIdPattern: /\/view\/[\w./-]+/g,
  postLinks,
  readMeals,
  siteOf: ({ pathname }) =>
    [MENU, SCHOOL_POST, CLASS_HOME, CLASS_POST]
      .map(form => form.exec(pathname)?.[1])
      .find(Boolean),
  isPost: ({ pathname }) =>
    SCHOOL_POST.test(pathname) || CLASS_POST.test(pathname),
  fileAddress: /\/fileDownload\//i,

  boardAt({ origin, pathname }) {
    const [, site, menu] = MENU.exec(pathname) ?? [];
    return menu
      ? { sourceId: menu, listUrl: `${origin}/${site}/${menu}/list` }
      : undefined;
  },

  classAt({ pathname }) {
    const [, , year, code] = CLASS_HOME.exec(pathname) ?? [];
    return code
      ? { sourceId: `${year}/${code}`, schoolYear: Number(year) }
      : undefined;
  },

  classBoardAmong(links, home) {
    const code =
      /G\d{6,}/.exec(home.url.href)?.[0] ??
      CLASS_HOME.exec(home.url.pathname)?.[3];
    const urls = links.flatMap(({ url }) =>
      code && url?.host === home.url.host ? url : [],
    );
    const url =
      urls.find(({ href }) => href.split(/\W/).includes(code ?? '')) ??
      urls.find(
        ({ href, pathname }) =>
          !/G\d{6,}/.test(href) && !/^\/[^/]+\/M[A-Z\d]+/.test(pathname),
      );
    return url && { sourceId: url.pathname + url.search, listUrl: url.href };
  },

  pageRequest(firstPage, pageNo) {
    // A class board's paging is unknown, so its own link to page 2 is the pattern.
    const second = linksOf(firstPage).find(
      ({ element, url }) =>
        url?.host === firstPage.url.host &&
        LAST_TWO.test(url.href) &&
        !usm.isPost(url) &&
        /^\[?2\]?$/.test(textOf(element)),
    );
    const usual = new URL(firstPage.url);
    usual.searchParams.set('s_idx', String(pageNo));
    return {
      url:
        second?.url?.href.replace(
          LAST_TWO,
          (_all, before) => before + pageNo,
        ) ?? usual.href,
    };
  },
};
