import { schoolYearAt } from '@notice-board/contract';
import type { Context } from '../context';
import type { ClassRow } from '../db/tables/classes';
import type { Entry } from '../directory/entries';
import { listFromMenus } from '../menus/lists';
import type { Demand } from '../sites/budget/demand';

export function listClasses(
  context: Context,
  school: Entry,
  demand: Demand,
): Promise<ClassRow[]> {
  const thisYear = schoolYearAt(context.clock.now());
  return listFromMenus(context, school, demand, {
    part: 'classes',
    among: findings => findings.classes,
    // A parent who picked from last year's list would follow a board that nobody writes on.
    servesWhenStale: classes =>
      classes.some(({ schoolYear }) => schoolYear >= thisYear),
  });
}

/** No older than a poll interval, unless the site fails. */
export function listFreshClasses(
  context: Context,
  school: Entry,
  demand: Demand,
): Promise<ClassRow[]> {
  return listFromMenus(context, school, demand, {
    part: 'classes',
    among: findings => findings.classes,
    servesWhenStale: () => false,
  });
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
