import { followsClass } from '@notice-board/contract';
import { pick } from 'es-toolkit';
import type { Context } from '../context';
import type { ClassRow } from '../db/tables/classes';
import type { Entry } from '../directory/entries';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, SourceError } from '../sites/errors';
import { isPassing } from '../sites/pages/refusal';
import type {
  MealLocation,
  PlatformName,
  SchoolBoards,
  SchoolSite,
  SiteClass,
} from '../sites/types';
import { shortHash } from '../util/shortHash';
import { storeMenus, type MenuBoard, type Menus } from './store';

export interface Findings {
  platform: PlatformName;
  /** Empty when they were not looked for. */
  classes: ClassRow[] | SourceError;
  boards: SchoolBoards;
  mealMenu: MealLocation | SourceError;
}

/** An attached kindergarten shares its school's site, and each offers only its own classes. */
function belongsTo(school: Entry, { kindergarten }: SiteClass): boolean {
  if (
    school.type === 'kindergarten' &&
    (school.hostSchoolId || school.name.includes('병설'))
  ) {
    return kindergarten !== false;
  }
  return school.type !== 'elementary' || !kindergarten;
}

async function readClasses(
  site: SchoolSite,
  school: Entry,
): Promise<ClassRow[]> {
  const own = (await site.listClasses()).filter(found =>
    belongsTo(school, found),
  );
  if (own.length === 0) {
    throw new SourceError(
      'notUnderstood',
      `The site has no class pages of ${school.name}.`,
    );
  }
  return own.map(found => ({
    id: shortHash(school.id, found.sourceId),
    schoolId: school.id,
    ...pick(found, ['name', 'grade', 'classNo', 'schoolYear', 'homeUrl']),
  }));
}

export function boardsAmong({
  schoolNotice,
  homeLetter,
  weeklyPlans,
}: SchoolBoards): MenuBoard[] {
  const byKind = [
    ['schoolNotice', schoolNotice],
    ['homeLetter', homeLetter],
    ['weeklyPlan', weeklyPlans],
  ] as const;
  return byKind.flatMap(([kind, found]) =>
    found instanceof SourceError
      ? []
      : [found].flat().map(board => ({ ...board, kind })),
  );
}

/** A page that failed to load says nothing of what the site has. */
function worthKeeping({ classes, boards, mealMenu }: Findings): Partial<Menus> {
  const isDown = (found: unknown): boolean =>
    found instanceof SourceError && isPassing(found);
  const meals =
    mealMenu instanceof SourceError
      ? pick(mealMenu, ['reason', 'message'])
      : mealMenu;
  return {
    classes:
      classes instanceof SourceError || classes.length === 0
        ? undefined
        : classes,
    boards: Object.values(boards).some(isDown)
      ? undefined
      : boardsAmong(boards),
    mealMenu: isDown(mealMenu) ? undefined : meals,
  };
}

/** Opens the school's home page once, and stores all that its menus lead to. Rejects when the home page cannot be read. */
export function visitSchool(
  context: Pick<Context, 'db' | 'clock' | 'sites'>,
  school: Entry,
  demand: Demand,
  { withClasses } = { withClasses: followsClass(school.type) },
): Promise<Findings> {
  const { sites } = context;
  return sites.share(
    `visit ${school.id} ${school.homepageUrl} ${withClasses}`,
    demand,
    async joint => {
      const site = await sites.reader(joint).openSite(school.homepageUrl);
      const [classes, boards, mealMenu] = await Promise.all([
        withClasses ? readClasses(site, school).catch(asSourceError) : [],
        site.findSchoolBoards(),
        site.findMealMenu().catch(asSourceError),
      ]);
      const findings = { platform: site.platform, classes, boards, mealMenu };
      await storeMenus(context, school, worthKeeping(findings));
      return findings;
    },
  );
}
