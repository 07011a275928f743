import { BOARD_KIND_NAMES, followsClass } from '@notice-board/contract';
import { pick } from 'es-toolkit';
import type { Context } from '../context';
import type { Db } from '../db/database';
import type { ClassRow } from '../db/tables/classes';
import type { Entry } from '../directory/entries';
import { siteOverridesOf } from '../directory/overrides';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, SourceError } from '../sites/errors';
import { isPassing } from '../sites/pages/refusal';
import { boardAtAddress } from '../sites/platforms';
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
  /** A middle or high school needs none. */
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

/** The boards whose address the operator has given. They need no menu. */
export async function overriddenBoards(
  db: Db,
  school: Entry,
): Promise<Partial<SchoolBoards>> {
  const overrides = await siteOverridesOf(db, school.id);
  const boards: Partial<SchoolBoards> = {};
  for (const kind of ['schoolNotice', 'homeLetter'] as const) {
    const address = overrides[kind];
    if (address) {
      boards[kind] = boardAtAddress(address, BOARD_KIND_NAMES.ko[kind]);
    }
  }
  return boards;
}

export function boardsAmong({
  schoolNotice,
  homeLetter,
  weeklyPlans,
}: Partial<SchoolBoards>): MenuBoard[] {
  const byKind = [
    ['schoolNotice', schoolNotice],
    ['homeLetter', homeLetter],
    ['weeklyPlan', weeklyPlans],
  ] as const;
  return byKind.flatMap(([kind, found]) =>
    !found || found instanceof SourceError
      ? []
      : [found].flat().map(board => ({ ...board, kind })),
  );
}

/** A page that failed to load says nothing of what the site has. */
function worthKeeping({
  classes,
  boards,
  mealMenu,
}: Partial<Findings>): Partial<Menus> {
  const isDown = (found: unknown): boolean =>
    found instanceof SourceError && isPassing(found);
  const menus: Partial<Menus> = {};
  if (Array.isArray(classes) && classes.length > 0) {
    menus.classes = classes;
  }
  if (boards && !Object.values(boards).some(isDown)) {
    menus.boards = boardsAmong(boards);
  }
  if (mealMenu && !isDown(mealMenu)) {
    menus.mealMenu =
      mealMenu instanceof SourceError
        ? pick(mealMenu, ['reason', 'message'])
        : mealMenu;
  }
  return menus;
}

/** Rejects when the home page cannot be read. */
type Visit<Found> = (
  context: Pick<Context, 'db' | 'clock' | 'sites'>,
  school: Entry,
  demand: Demand,
) => Promise<Found>;

/** A visit opens the school's home page once, and stores what it finds from there. */
function visitFor<Found extends Partial<Findings>>(
  name: string,
  find: (site: SchoolSite, school: Entry) => Promise<Found>,
): Visit<Found> {
  return (context, school, demand) =>
    context.sites.share(
      `${name} ${school.id} ${school.homepageUrl}`,
      demand,
      async joint => {
        const site = await context.sites
          .reader(joint)
          .openSite(school.homepageUrl);
        const found = await find(site, school);
        found.boards &&= {
          ...found.boards,
          ...(await overriddenBoards(context.db, school)),
        };
        await storeMenus(context, school, worthKeeping(found));
        return found;
      },
    );
}

export const visitSchool = visitFor<Findings>('menus', async (site, school) => {
  const [classes, boards, mealMenu] = await Promise.all([
    followsClass(school.type)
      ? readClasses(site, school).catch(asSourceError)
      : [],
    site.findSchoolBoards(),
    site.findMealMenu().catch(asSourceError),
  ]);
  return { platform: site.platform, classes, boards, mealMenu };
});

export const visitForBoards = visitFor('boards', async site => ({
  boards: await site.findSchoolBoards(),
}));

export const visitForMeals = visitFor('meal menu', async site => ({
  mealMenu: await site.findMealMenu().catch(asSourceError),
}));
