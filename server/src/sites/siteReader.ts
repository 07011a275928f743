import { addDays, weekFrom, type SeoulDate } from '@notice-board/contract';
import type { Clock } from '../context';
import { yieldToEventLoop } from '../util/waiting';
import { findClassBoard, listClasses } from './discovery/classes';
import { openHome } from './discovery/home';
import { nameOn } from './discovery/ownSite';
import { findSchoolBoards } from './discovery/schoolBoards';
import { SourceError } from './errors';
import { readFirstPage } from './firstPage';
import type { Fetch } from './http/types';
import { hasFingerprint } from './pages/fingerprint';
import { ONLY_LISTED } from './pages/strayRows';
import { parsePost } from './parsePost';
import { supported, type MealsByDay } from './platform';
import { locationAt, PLATFORMS } from './platforms';
import { createSessions, Visit } from './session';
import type {
  BoardLocation,
  FileAddress,
  MealSpan,
  SchoolSite,
  SiteReader,
} from './types';

function fileHeaders({
  url,
  postUrl,
  validator,
}: FileAddress): Record<string, string> {
  const condition = /GMT$/.test(validator ?? '')
    ? 'if-modified-since'
    : 'if-none-match';
  return {
    // Picture hosts refuse the visitors of other sites.
    ...(URL.parse(url)?.host === URL.parse(postUrl)?.host && {
      referer: postUrl,
    }),
    ...(validator && { [condition]: validator }),
  };
}

function spanAround(day: SeoulDate, byDay: MealsByDay): MealSpan {
  const edge = (date: SeoulDate, step: number): SeoulDate =>
    byDay.has(addDays(date, step)) ? edge(addDays(date, step), step) : date;
  const [from, to] = [edge(day, -1), edge(day, 1)];
  const meals = [...byDay.values()]
    .flat()
    .filter(({ date }) => from <= date && date <= to)
    .sort((a, b) => a.date.localeCompare(b.date));
  return { from, to, meals };
}

/** Joins each platform's requests to the pure parsers. */
export function createSiteReader(
  fetch: Fetch,
  clock: Clock,
  sessions = createSessions(),
): SiteReader {
  const visitTo = ({ locator }: Pick<BoardLocation, 'locator'>): Visit =>
    new Visit(fetch, clock.now(), sessions.memo(locator));

  async function openSite(homepageUrl: string): Promise<SchoolSite> {
    const visit = new Visit(fetch, clock.now());
    const home = await openHome(visit, homepageUrl);
    const platform = home.platform.name;
    return {
      platform,
      url: home.page.url.href,
      name: nameOn(home.page),
      findSchoolBoards: () => findSchoolBoards(visit, home),
      listClasses: () => listClasses(visit, home),
      findMealMenu: async () => ({
        platform,
        locator: await supported(home.platform, 'meals').find(visit, home),
      }),
    };
  }

  const reader: SiteReader = {
    openSite,
    findClassBoard: async (url, label) =>
      findClassBoard(
        await new Visit(fetch, clock.now()).open({ url }),
        PLATFORMS[locationAt(url).platform],
        label,
      ),
    async readList(board) {
      const [visit, platform] = [visitTo(board), PLATFORMS[board.platform]];
      const answer = await platform.fetchList(visit, board.locator);
      return readFirstPage(visit, platform, board.locator, answer);
    },
    async readListIfChanged(board, fingerprint) {
      const [visit, platform] = [visitTo(board), PLATFORMS[board.platform]];
      const answer = await platform.fetchList(visit, board.locator);
      return fingerprint && hasFingerprint(answer.bytes, platform, fingerprint)
        ? null
        : readFirstPage(visit, platform, board.locator, answer);
    },
    async fetchPost(board, post) {
      if (post.url.endsWith(ONLY_LISTED)) {
        throw new SourceError('removed', 'The post has no page that we know.');
      }
      return PLATFORMS[board.platform].fetchPost(
        visitTo(board),
        post,
        board.locator,
      );
    },
    async readPost(board, post) {
      const answer = await reader.fetchPost(board, post);
      await yieldToEventLoop();
      return parsePost(board, post, answer, clock.now());
    },
    async readMeals(menu, sunday) {
      const pages = supported(PLATFORMS[menu.platform], 'meals');
      const week = weekFrom(sunday);
      return spanAround(
        sunday,
        await pages.read(visitTo(menu), menu.locator, week),
      );
    },
    async readFile(board, file, maxBytes) {
      const { bytes, validator, notModified } = await visitTo(board).fetch(
        { url: file.url, headers: fileHeaders(file) },
        maxBytes,
      );
      return notModified ? null : { bytes, validator: validator ?? null };
    },
  };
  return reader;
}
