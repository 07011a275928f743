import { textOf } from '../html/dom';
import { asSourceError } from './errors';
import type { Answer } from './http/types';
import { fingerprintOf } from './pages/fingerprint';
import { readListPage } from './pages/list';
import { linksOf } from './pages/links';
import type { Page } from './pages/page';
import { isPassing, whyMissing } from './pages/refusal';
import type { Platform } from './platform';
import { parseInTurn, type Visit } from './session';
import type { FirstPage, ListedPost } from './types';

function offersPage(list: Page, pageNo: number): boolean {
  return linksOf(list).some(
    ({ element }) => textOf(element) === String(pageNo),
  );
}

/** It keeps bytes, since a parsed page is many times larger and hundreds of polls may be waiting for their posts. */
function pageReader(
  visit: Visit,
  platform: Platform,
  first: Answer,
  firstPosts: ListedPost[],
): FirstPage['readPage'] {
  const pages = [firstPosts];
  let latest = first;
  return async pageNo => {
    if (pageNo === 1) {
      return firstPosts;
    }
    const previous = latest;
    try {
      const answer = await platform.fetchLaterPage(
        visit,
        await parseInTurn(first),
        pageNo,
      );
      const page = await parseInTurn(answer);
      latest = answer;
      const above = pages.slice(0, pageNo - 1).flat();
      const listed = readListPage(page, platform, visit.now, above);
      pages[pageNo - 1] = listed;
      return listed;
    } catch (error) {
      const failure = asSourceError(error);
      // Some sites answer with an error past their last page.
      if (
        ['removed', 'notUnderstood'].includes(failure.reason) &&
        !isPassing(failure) &&
        !offersPage(await parseInTurn(previous), pageNo)
      ) {
        return [];
      }
      throw failure;
    }
  };
}

/** Reads what `fetchList` gave for the locator. */
export async function readFirstPage(
  visit: Visit,
  platform: Platform,
  locator: string,
  answer: Answer,
): Promise<FirstPage> {
  const first = await parseInTurn(answer);
  // A removed board often leads to the home page, whose boxes of newest posts are not the board.
  if (
    answer.url !== locator &&
    /\/((main|index)\.do|login[^/]*)?$/i.test(first.url.pathname) &&
    !platform.boardAt(first.url)
  ) {
    throw whyMissing(first, 'list of posts');
  }
  const posts = readListPage(first, platform, visit.now);
  return {
    posts,
    fingerprint: fingerprintOf(answer.bytes, platform, posts),
    readPage: pageReader(visit, platform, answer, posts),
  };
}
