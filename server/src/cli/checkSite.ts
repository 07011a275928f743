import { appendFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { seoulDate, weekStart } from '@notice-board/contract';
import { normalizeHomepage } from '../directory/homepage';
import { textOf } from '../html/dom';
import { webUrl } from '../html/urls';
import { SiteClient } from '../sites/http/client';
import { createSiteReader } from '../sites/siteReader';
import { asSourceError, SourceError } from '../sites/errors';
import type { Answer, Fetch } from '../sites/http/types';
import type { BoardSource, SiteReader } from '../sites/types';
import type { Settings } from '../settings';

const POSTS_SHOWN = 3;

/** Prints what a step found, or why it failed. */
async function step<Result>(
  name: string,
  work: Promise<Result | SourceError>,
  describe: (result: Result) => string,
): Promise<Result | undefined> {
  const result = await work.catch(asSourceError);
  if (result instanceof SourceError) {
    console.log(`${name}: FAILED (${result.reason}). ${result.message}`);
    return undefined;
  }
  console.log(`${name}: ${describe(result)}`);
  return result;
}

/** Undefined when the site has no such board, else whether it could be read. */
async function checkBoard(
  reader: SiteReader,
  name: string,
  search: Promise<BoardSource | SourceError>,
): Promise<boolean | undefined> {
  const board = await step(name, search, found => found.publicUrl);
  if (!board) {
    return undefined;
  }
  const list = await step('  Posts', reader.readList(board), ({ posts }) =>
    [
      `${posts.length} on page 1`,
      ...posts
        .toSorted((a, b) => b.postedAt.localeCompare(a.postedAt))
        .slice(0, POSTS_SHOWN)
        .map(post => `    ${post.postedAt}  ${post.title}`),
    ].join('\n'),
  );
  const newest = list?.posts.find(post => !post.pinned);
  const post =
    newest &&
    (await step(
      '  Newest post',
      reader.readPost(board, newest),
      ({ author, body, attachments }) =>
        `by ${author || 'no one named'}, ${textOf(body).length} characters, ${attachments.length} files`,
    ));
  return Boolean(newest ? post : list);
}

/** Fetches each page once, and keeps a copy when a folder is named. */
function recording(client: SiteClient, folder: string | undefined): Fetch {
  const answers = new Map<string, Answer>();
  return async (request, maxBytes) => {
    const key = JSON.stringify([request.url, request.form]);
    const known = answers.get(key);
    const answer =
      known ?? (await client.fetch({ lane: 'poll' }, request, maxBytes));
    answers.set(key, answer);
    if (folder && !known) {
      const file = `${String(answers.size).padStart(2, '0')}.html`;
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, file), answer.bytes);
      await appendFile(join(folder, 'pages.tsv'), `${file}\t${answer.url}\n`);
    }
    return answer;
  };
}

async function report(url: string, fetch: Fetch): Promise<boolean> {
  const reader = createSiteReader(fetch, Date);
  const site = await step(
    'Platform',
    reader.openSite(url),
    home => `${home.platform}, at ${home.url}`,
  );
  if (!site) {
    return false;
  }
  const boards = site.findSchoolBoards();
  const outcomes = [
    await checkBoard(
      reader,
      'School notices (공지사항)',
      boards.then(found => found.schoolNotice),
    ),
    await checkBoard(
      reader,
      'Home letters (가정통신문)',
      boards.then(found => found.homeLetter),
    ),
  ];
  const [first] =
    (await step(
      'Classes',
      site.listClasses(),
      all => `${all.length} (${all.map(({ name }) => name).join(', ')})`,
    )) ?? [];
  if (first) {
    outcomes.push(
      await checkBoard(
        reader,
        `Class notices (알림장) of ${first.name}`,
        reader.findClassBoard(first.homeUrl),
      ),
    );
  } else {
    console.log('  A middle or high school needs none.');
  }
  const sunday = weekStart(seoulDate(Date.now()));
  await step(
    'Meals this week',
    site
      .findMealMenu()
      .then(menu => reader.readMeals(menu, sunday))
      .then(({ meals }) =>
        meals.filter(({ date }) => weekStart(date) === sunday),
      ),
    meals =>
      [
        meals.length,
        ...meals.map(
          meal =>
            `    ${meal.date}  ${meal.mealType}: ${meal.dishes.join(', ')}`,
        ),
      ].join('\n'),
  );
  return outcomes.includes(true) && !outcomes.includes(false);
}

/** Passes when the site has a board to follow, and every board found can be read. */
export async function checkSite(
  address: string,
  { save }: { save?: string },
  settings: Settings,
): Promise<boolean> {
  const url = webUrl(address)?.href ?? normalizeHomepage(address);
  if (!url) {
    throw new Error(`"${address}" is not a web address.`);
  }
  const client = new SiteClient({ settings, clock: Date });
  return report(url, recording(client, save)).finally(() => client.close());
}
