import { weekFrom } from '@notice-board/contract';
import type { Clock } from '../context';
import { textOf } from '../html/dom';
import { yieldToEventLoop } from '../util/waiting';
import { findClassBoard, listClasses } from './discovery/classes';
import { openHome } from './discovery/home';
import { findSchoolBoards } from './discovery/schoolBoards';
import { fingerprintOf, hasFingerprint } from './pages/fingerprint';
import { readListPage } from './pages/list';
import { linksOf, parsePage, type Page } from './pages/page';
import { readPostPage } from './pages/post';
import { whyMissing } from './pages/refusal';
import type { OpenPage } from './platform';
import { platformAt } from './platforms';
import { asSourceError } from './errors';
import type { Answer, Fetch } from './http/types';
import type { FirstPage, SiteReader } from './types';

function offersPage(list: Page, pageNo: number): boolean {
  return linksOf(list).some(
    ({ element }) => textOf(element) === String(pageNo),
  );
}

/** Joins fetching to the pure parsers. */
export function createSiteReader(fetch: Fetch, clock: Clock): SiteReader {
  const parse = (answer: Answer): Promise<Page> =>
    yieldToEventLoop().then(() => parsePage(answer));
  const open: OpenPage = request => fetch(request).then(parse);

  async function firstPageOf(
    listUrl: string,
    answer: Answer,
  ): Promise<FirstPage> {
    const platform = platformAt(listUrl);
    const first = await parse(answer);
    // A removed board often leads to the home page, whose boxes of newest posts are not the board.
    if (
      answer.url !== listUrl &&
      /\/((main|index)\.do|login[^/]*)?$/i.test(first.url.pathname) &&
      !platform.boardAt(first.url)
    ) {
      throw whyMissing(first, 'list of posts');
    }
    const posts = readListPage(first, platform, clock.now());
    let latest = first;
    return {
      posts,
      fingerprint: fingerprintOf(answer.bytes, platform, posts),
      async readPage(pageNo) {
        if (pageNo === 1) {
          return posts;
        }
        const previous = latest;
        try {
          latest = await open(platform.pageRequest(first, pageNo));
          return readListPage(latest, platform, clock.now());
        } catch (error) {
          // Some sites answer with an error past their last page.
          if (
            ['removed', 'notUnderstood'].includes(
              asSourceError(error).reason,
            ) &&
            !offersPage(previous, pageNo)
          ) {
            return [];
          }
          throw error;
        }
      },
    };
  }

  return {
    findSchoolBoards: async homepageUrl =>
      findSchoolBoards(await openHome(homepageUrl, open), open),
    listClasses: async homepageUrl =>
      listClasses(await openHome(homepageUrl, open), open, clock.now()),
    findClassBoard: async url =>
      findClassBoard(await open({ url }), platformAt(url)),
    readList: async url => firstPageOf(url, await fetch({ url })),
    async readListIfChanged(url, fingerprint) {
      const answer = await fetch({ url });
      return fingerprint &&
        hasFingerprint(answer.bytes, platformAt(url), fingerprint)
        ? null
        : firstPageOf(url, answer);
    },
    readPost: async url =>
      readPostPage(await open({ url }), platformAt(url), clock.now()),
    async readMeals(homepageUrl, sunday) {
      const home = await openHome(homepageUrl, open);
      return home.platform.readMeals(home, weekFrom(sunday), open);
    },
    readFile: async (url, maxBytes) => (await fetch({ url }, maxBytes)).bytes,
  };
}
