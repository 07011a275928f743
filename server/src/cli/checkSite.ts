import { appendFile, mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  followsClass,
  seoulDate,
  weekStart,
  type SchoolType,
} from '@notice-board/contract';
import { uniq } from 'es-toolkit';
import { describeExam, describeStep } from '../checkup/describe';
import { examine, type Exam, type Found } from '../checkup/examine';
import { causeOf, judge } from '../checkup/judge';
import { normalizeHomepage } from '../directory/homepage';
import { webUrl } from '../html/urls';
import type { Settings } from '../settings';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, SourceError } from '../sites/errors';
import { SiteClient } from '../sites/http/client';
import type { Fetch } from '../sites/http/types';
import { createSiteReader } from '../sites/siteReader';

const DEMAND: Demand = { lane: 'poll' };
const TYPES_BY_NAME: [SchoolType, RegExp][] = [
  ['elementary', /초등학교/],
  ['kindergarten', /유치원/],
  ['middle', /중학교/],
  ['high', /고등학교/],
  ['special', /[가-힣]{2}학교/],
];

interface Options {
  save?: string;
  type?: SchoolType;
}

/** Keeps a copy of each page when a folder is named. */
function recording(client: SiteClient, folder: string | undefined): Fetch {
  let count = 0;
  return async (request, maxBytes) => {
    const answer = await client.fetch(DEMAND, request, maxBytes);
    if (folder) {
      const file = `${String(++count).padStart(2, '0')}.html`;
      const list = count === 1 ? writeFile : appendFile;
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, file), answer.bytes);
      await list(join(folder, 'pages.tsv'), `${file}\t${answer.url}\n`);
    }
    return answer;
  };
}

async function examineAloud(
  client: SiteClient,
  url: string,
  options: Options,
): Promise<Found<Exam>> {
  const reader = createSiteReader(recording(client, options.save), Date);
  const site = await reader.openSite(url).catch(asSourceError);
  console.log(
    describeStep('Platform', site, home => [
      `${home.platform}, at ${home.url}`,
    ]),
  );
  if (site instanceof SourceError) {
    return site;
  }
  const named =
    options.type ?? TYPES_BY_NAME.find(([, name]) => name.test(site.name))?.[0];
  const classes =
    named && !followsClass(named)
      ? []
      : await site.listClasses().catch(asSourceError);
  const type =
    named ?? (classes instanceof SourceError ? 'middle' : 'elementary');
  console.log(
    `Type: ${type}${named ? '' : ', judging by its class pages. Give --type if that is wrong.'}`,
  );
  const sunday = weekStart(seoulDate(Date.now()));
  const exam = await examine(
    {
      reader,
      checkRobots: file => client.checkRobots(file, DEMAND),
      async readThisWeeksMeals() {
        const { meals } = await reader.readMeals(
          await site.findMealMenu(),
          sunday,
        );
        return meals.filter(({ date }) => weekStart(date) === sunday);
      },
    },
    type,
    {
      platform: site.platform,
      boards: await site.findSchoolBoards(),
      classes,
    },
  );
  console.log(describeExam(exam));
  return exam;
}

/** Passes when the site has the boards that its type of school needs, and every board found can be read. */
export async function checkSite(
  address: string,
  options: Options,
  settings: Settings,
): Promise<boolean> {
  const url = webUrl(address)?.href ?? normalizeHomepage(address);
  if (!url) {
    throw new Error(`"${address}" is not a web address.`);
  }
  const client = new SiteClient({ settings, clock: Date });
  const { verdict, problems } = judge(
    await examineAloud(client, url, options).finally(() => client.close()),
  );
  console.log(
    [`Verdict: ${verdict}`, ...uniq(problems.map(causeOf))].join('\n  '),
  );
  return problems.every(({ part }) => part === 'meals' || part === 'files');
}
