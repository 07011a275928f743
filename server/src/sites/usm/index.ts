import { textOf } from '../../html/dom';
import { linksOf } from '../pages/links';
import { boardSource, MOST_POST_BYTES, type Platform } from '../platform';
import { CLASS_HOME, CLASS_POST, MENU, SCHOOL_POST } from './addresses';
import { classes } from './classes';
import { meals } from './meals';
import { postLinks } from './postLinks';

const LAST_TWO = /^(.*[=/])2(?=$|[&/#])/;

/** Jeonbuk, Chungbuk and Ulsan. */
export const usm: Platform = {
  name: 'usm',
  hints: { title: ['tch-tit'], body: ['tch-ctnt'], pinnedRow: ['tch-ann'] },
  postIdPattern: /\/view\/[^"'?;>]{1,200}/g,
  postLinks,
  classes,
  meals,
  siteOf: ({ pathname }) =>
    [MENU, SCHOOL_POST, CLASS_HOME, CLASS_POST]
      .map(form => form.exec(pathname)?.[1])
      .find(Boolean),
  isPost: ({ pathname }) =>
    SCHOOL_POST.test(pathname) || CLASS_POST.test(pathname),
  postIdOn: ({ url: { pathname } }) =>
    (SCHOOL_POST.exec(pathname) ?? CLASS_POST.exec(pathname))?.at(-1) ?? '',
  files: {
    paths: ['/_cmm/fileDownload/', '/files/'],
    download: /\/fileDownload\//i,
  },

  boardAt({ origin, pathname }) {
    const [, site, menu] = MENU.exec(pathname) ?? [];
    return menu
      ? boardSource('usm', menu, `${origin}/${site}/${menu}/list`)
      : undefined;
  },

  fetchList: (visit, url) => visit.fetch({ url }),
  fetchPost: (visit, { url }) => visit.fetch({ url }, MOST_POST_BYTES),

  fetchLaterPage(visit, firstPage, pageNo) {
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
    return visit.fetch({
      url:
        second?.url?.href.replace(
          LAST_TWO,
          (_all, before) => before + pageNo,
        ) ?? usual.href,
    });
  },
};
