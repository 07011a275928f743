import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import type { ClassRow } from '../db/tables/classes';
import type { Entry } from '../directory/entries';
import { shortHash } from '../util/shortHash';
import { SourceError } from '../sites/errors';
import type { SiteClass } from '../sites/types';
import { pollInterval } from '../polling/schedule';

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

export class Classes {
  private readonly lists: LRUCache<string, ClassRow[], Entry>;

  constructor(private readonly context: Context) {
    this.lists = new LRUCache({
      max: 2000,
      ttl: pollInterval(context),
      ttlResolution: 0,
      perf: context.clock,
      ignoreFetchAbort: true,
      fetchMethod: (_key, _stale, { context: school }) => this.read(school),
    });
  }

  /** The classes on the school's site, read at most once in a poll interval. */
  list(school: Entry): Promise<ClassRow[]> {
    return this.lists.forceFetch(`${school.id} ${school.homepageUrl}`, {
      context: school,
    });
  }

  /** A class that has left the site is still found, so its students can be edited. */
  async find(school: Entry, id: string): Promise<ClassRow | undefined> {
    const stored = await this.context.db
      .selectFrom('classes')
      .selectAll()
      .where('id', '=', id)
      .where('schoolId', '=', school.id)
      .executeTakeFirst();
    return stored ?? (await this.list(school)).find(listed => listed.id === id);
  }

  private async read(school: Entry): Promise<ClassRow[]> {
    const { db, sites } = this.context;
    const rows = (await sites.listClasses(school.homepageUrl))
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
}
