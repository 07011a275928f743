import { readFileSync } from 'node:fs';
import { startProvince } from '@notice-board/stand-in';
import { onTestFinished } from 'vitest';
import { readSettings } from '../../src/settings';
import { locationAt } from '../../src/sites/platforms';
import { createSchoolSites } from '../../src/sites/schoolSites';
import { createSiteReader } from '../../src/sites/siteReader';
import { SourceError } from '../../src/sites/errors';
import { createTestClock } from '../support/clock';
import { sharedDataPath } from '../support/sharedData';

function withShorthands(reader) {
  return {
    ...reader,
    findSchoolBoards: async url =>
      (await reader.openSite(url)).findSchoolBoards(),
    listClasses: async url => (await reader.openSite(url)).listClasses(),
  };
}

export async function sitesForTest(environment = {}) {
  const clock = createTestClock();
  const province = await startProvince({ clock });
  const settings = readSettings({
    ALLOW_PRIVATE_SOURCES: '1',
    SOURCE_REQUESTS_PER_SECOND: '100000',
    ...environment,
  });
  const sites = createSchoolSites({ settings, clock });
  onTestFinished(() => Promise.all([sites.close(), province.close()]));
  return {
    sites: withShorthands(sites.reader({ lane: 'poll' })),
    province,
    clock,
  };
}

export const ORIGIN = 'https://school.test';

export const link = (href, label) => `<a href="${href}">${label}</a>`;

/** A reader of pages that are given by their path, as text, bytes or a function of the request. Boards and posts are named by address. */
export function readerOf(pages) {
  const asked = [];
  const reader = createSiteReader(async request => {
    const { url } = request;
    const path = url.replace(ORIGIN, '');
    asked.push(path);
    const page =
      typeof pages[path] === 'function' ? pages[path](request) : pages[path];
    if (page === undefined) {
      throw new SourceError('removed', url);
    }
    return page.bytes ? { url, ...page } : { url, bytes: Buffer.from(page) };
  }, createTestClock());
  return {
    ...withShorthands(reader),
    asked,
    readList: url => reader.readList(locationAt(url)),
    readListIfChanged: (url, fingerprint) =>
      reader.readListIfChanged(locationAt(url), fingerprint),
    readPost: (url, listed = {}) =>
      reader.readPost(locationAt(url), { url, ...listed }),
  };
}

/** The captured lists and posts, each with an address of its form. */
export const REAL_PAGES = {
  'ntt-list.html': '/a/na/ntt/selectNttList.do?bbsId=1',
  'ntt-list-daegu.html': '/a/na/ntt/selectNttList.do?bbsId=1',
  'ntt-post.html': '/a/na/ntt/selectNttInfo.do?bbsId=1',
  'boardcnts-list.html': '/boardCnts/list.do?boardID=1595&m=0301&s=a',
  'boardcnts-post.html': '/boardCnts/view.do?boardID=37778&boardSeq=9669994',
  'dggb-list.html': '/dggb/module/board/selectBoardListAjax.do',
  'dggb-post.html': '/dggb/module/board/selectBoardDetailAjax.do',
};

export const realPage = file =>
  readFileSync(sharedDataPath('pages', file), 'utf8');
