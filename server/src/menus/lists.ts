import { schoolYearAt, seoulDate } from '@notice-board/contract';
import type { Context } from '../context';
import type { Entry } from '../directory/entries';
import type { Demand } from '../sites/budget/demand';
import { asSourceError, SourceError } from '../sites/errors';
import { intervals } from '../util/intervals';
import { readMenu, type Menus } from './store';
import { visitSchool, type Findings } from './visit';

interface MenuList<Part extends keyof Menus> {
  part: Part;
  among(findings: Findings): Menus[Part] | SourceError;
  /** Asked of a list that is over an interval old. Otherwise the caller waits for the site, and the stale list only stands in when that fails. */
  servesWhenStale(list: Menus[Part]): boolean;
}

/** At the usual interval a day, or an hour while schools are making the new year's class pages. */
function intervalsBetweenRenewals(now: number): number {
  const day = seoulDate(now).slice('YYYY-'.length);
  return day >= '02-20' && day <= '03-31' ? 6 : 144;
}

/** The stored list, at once. A stale one is renewed behind the answer. */
export async function listFromMenus<Part extends 'classes' | 'boards'>(
  context: Context,
  school: Entry,
  demand: Demand,
  { part, among, servesWhenStale }: MenuList<Part>,
): Promise<Menus[Part]> {
  const { clock, sites, log } = context;
  const stored = await readMenu(context, school, part);
  const now = clock.now();
  const isThisYears =
    stored && schoolYearAt(now - stored.age) === schoolYearAt(now);
  if (isThisYears && stored.age < intervals(context, 1)) {
    return stored.found;
  }
  if (isThisYears && servesWhenStale(stored.found)) {
    if (stored.age >= intervals(context, intervalsBetweenRenewals(now))) {
      sites.renewBehind(`menus ${school.id}`, log, behind =>
        visitSchool(context, school, behind),
      );
    }
    return stored.found;
  }
  const list = await visitSchool(context, school, demand).then(
    among,
    asSourceError,
  );
  return list instanceof SourceError
    ? (stored?.found ?? Promise.reject(list))
    : list;
}
