import { DAY, seoulDate, weekStart } from '@notice-board/contract';
import PQueue from 'p-queue';
import type { Context } from '../context';
import { NO_SCHOOLS } from '../directory/countSchools';
import type { Entry } from '../directory/entries';
import { siteOverridesOf } from '../directory/overrides';
import { readWeek } from '../meals/readWeek';
import { visitSchool } from '../menus/visit';
import type { Demand } from '../sites/budget/demand';
import { SourceError } from '../sites/errors';
import { shortHash } from '../util/shortHash';
import { examine, type Exam, type Found } from './examine';
import { reportRowOf, type ReportRow } from './reportRow';

const SCHOOLS_AT_ONCE = 8;
const DEMAND: Demand = { lane: 'background', purpose: 'check' };

export interface CheckedSchool {
  row: ReportRow;
  total: number;
  /** An unfinished run had done it. */
  isResumed: boolean;
}

/** What it finds of menus, classes and meals is stored for parents. */
async function examineSchool(
  context: Context,
  school: Entry,
  classNoticeLabel: string | undefined,
): Promise<Found<Exam>> {
  const { sites, clock, log } = context;
  const sunday = weekStart(seoulDate(clock.now()));
  try {
    return await examine(
      {
        reader: sites.reader(DEMAND),
        checkRobots: url => sites.checkRobots(url, DEMAND),
        readThisWeeksMeals: async () =>
          JSON.parse((await readWeek(context, school, sunday, DEMAND)).meals),
        classNoticeLabel,
      },
      school.type,
      await visitSchool(context, school, DEMAND),
    );
  } catch (error) {
    if (error instanceof SourceError) {
      return error;
    }
    // A fault of ours at one school would otherwise stop every run there.
    log.error({ err: error, schoolId: school.id }, 'could not check a school');
    return new SourceError(
      'notUnderstood',
      `The check itself failed: ${error}`,
    );
  }
}

async function checkOnce(
  context: Context,
  school: Entry,
): Promise<Omit<CheckedSchool, 'total'>> {
  const { db, clock } = context;
  const overrides = await siteOverridesOf(db, school.id);
  const key = {
    schoolId: school.id,
    source: shortHash(school.homepageUrl, ...Object.values(overrides).sort()),
  };
  const done = await db
    .selectFrom('checkups')
    .select('result')
    .where(eb => eb.and(key))
    .executeTakeFirst();
  if (done) {
    return { row: JSON.parse(done.result), isResumed: true };
  }
  const row = reportRowOf(
    school,
    await examineSchool(context, school, overrides.classNoticeLabel),
  );
  await db
    .insertInto('checkups')
    .values({ ...key, checkedAt: clock.now(), result: JSON.stringify(row) })
    .onConflict(conflict => conflict.doNothing())
    .execute();
  return { row, isResumed: false };
}

/** Every listed school, by code. It goes on where a run of the last day broke off. */
export async function* checkSchools(
  context: Context,
): AsyncGenerator<CheckedSchool> {
  const { db, clock } = context;
  await db
    .deleteFrom('checkups')
    .where('checkedAt', '<', clock.now() - DAY)
    .execute();
  const schools = await db
    .selectFrom('schools')
    .selectAll()
    .where('listed', '=', 1)
    .orderBy('id')
    .execute();
  if (schools.length === 0) {
    throw new Error(NO_SCHOOLS);
  }
  const queue = new PQueue({ concurrency: SCHOOLS_AT_ONCE });
  const checks = schools.map(school =>
    queue.add(() => checkOnce(context, school)),
  );
  // A failure is thrown when its school's turn comes.
  void Promise.allSettled(checks);
  try {
    for (const check of checks) {
      yield { ...(await check), total: schools.length };
    }
  } finally {
    queue.clear();
    await queue.onIdle();
  }
  await db.deleteFrom('checkups').execute();
}
