import type { Db } from '../db/database';

export const NO_SCHOOLS =
  'The database has no schools. Run import-schools with the same DATABASE_URL.';

/** Those that a parent can find. */
export async function countSchools(db: Db): Promise<number> {
  const { count } = await db
    .selectFrom('schools')
    .select(({ fn }) => fn.countAll<number>().as('count'))
    .where('listed', '=', 1)
    .executeTakeFirstOrThrow();
  return count;
}
