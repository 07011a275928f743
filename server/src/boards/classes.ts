import type { Context } from '../context';
import type { ClassRow } from '../db/tables/classes';
import type { Entry } from '../directory/entries';
import { shortHash } from '../util/shortHash';
import { SourceError } from '../sites/errors';
import type { SiteClass } from '../sites/types';
import type { Demand } from '../sites/budget/demand';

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

/** The classes on the school's site. */
export function listClasses(
  context: Context,
  school: Entry,
  demand: Demand,
): Promise<ClassRow[]> {
  return context.sites.share(`classes ${school.id}`, demand, joint =>
    readClasses(context, school, joint),
  );
}

/** A class that has left the site is still found, so its students can be edited. */
export async function findClass(
  context: Context,
  school: Entry,
  id: string,
  demand: Demand,
): Promise<ClassRow | undefined> {
  const stored = await context.db
    .selectFrom('classes')
    .selectAll()
    .where('id', '=', id)
    .where('schoolId', '=', school.id)
    .executeTakeFirst();
  return (
    stored ??
    (await listClasses(context, school, demand)).find(
      listed => listed.id === id,
    )
  );
}

/** @deprecated */
export class Classes {
  constructor(readonly context: Context) {}
  list(school: Entry): Promise<ClassRow[]> {
    return listClasses(this.context, school, { lane: 'poll' });
  }
  find(school: Entry, id: string): Promise<ClassRow | undefined> {
    return findClass(this.context, school, id, { lane: 'poll' });
  }
}

async function readClasses(
  { db, sites }: Context,
  school: Entry,
  demand: Demand,
): Promise<ClassRow[]> {
  const rows = (await sites.reader(demand).listClasses(school.homepageUrl))
    .filter(found => belongsTo(school, found))
    .map(({ sourceId, name, grade, classNo, schoolYear, homeUrl }) => ({
      id: shortHash(school.id, sourceId),
      schoolId: school.id,
      name,
      grade,
      classNo,
      schoolYear,
      homeUrl,
    }));
  if (rows.length === 0) {
    throw new SourceError(
      'notUnderstood',
      `The site has no class pages of ${school.name}.`,
    );
  }
  await db
    .insertInto('classes')
    .values(rows)
    .onConflict(conflict =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        name: ref('excluded.name'),
        grade: ref('excluded.grade'),
        classNo: ref('excluded.classNo'),
        homeUrl: ref('excluded.homeUrl'),
      })),
    )
    .execute();
  return rows;
}
