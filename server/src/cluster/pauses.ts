import type { Context } from '../context';

/** A Retry-After that one process was given binds the others too, and outlives a restart. */
export async function sharePauses({
  db,
  clock,
  sites,
}: Pick<Context, 'db' | 'clock' | 'sites'>): Promise<void> {
  const { pauses } = sites.budget;
  const stored = await db.selectFrom('sitePauses').selectAll().execute();
  stored.forEach(pause => pauses.add(pause));
  const storedEnds = new Map(stored.map(({ site, until }) => [site, until]));
  for (const pause of pauses.all()) {
    if (pause.until !== storedEnds.get(pause.site)) {
      await db
        .insertInto('sitePauses')
        .values(pause)
        .onConflict(conflict => conflict.column('site').doUpdateSet(pause))
        .execute();
    }
  }
  if (stored.some(({ until }) => until <= clock.now())) {
    await db
      .deleteFrom('sitePauses')
      .where('until', '<=', clock.now())
      .execute();
  }
}
