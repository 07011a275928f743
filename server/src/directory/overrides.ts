import { groupBy } from 'es-toolkit';
import type { Db } from '../db/database';
import type { OverrideRow } from '../db/tables/directory';

/** These are written into the school's own row, so that every reader has them. */
const CONTACT_COLUMNS = { homepage: 'homepageUrl', phone: 'phone' } as const;
type Contact = keyof typeof CONTACT_COLUMNS;

export type SiteOverrides = Partial<
  Record<Exclude<OverrideRow['field'], Contact>, string>
>;

export async function siteOverridesOf(
  db: Db,
  schoolId: string,
): Promise<SiteOverrides> {
  const rows = await db
    .selectFrom('overrides')
    .select(['field', 'value'])
    .where('schoolId', '=', schoolId)
    .execute();
  return Object.fromEntries(rows.map(row => [row.field, row.value]));
}

/** Gives each school its overridden contacts, or its own back. */
async function writeContacts(
  trx: Db,
  from: 'value' | 'replaced',
): Promise<void> {
  const attached = await trx
    .selectFrom('schools')
    .select(['id', 'hostSchoolId'])
    .where('hostSchoolId', 'is not', null)
    .execute();
  for (const field of Object.keys(CONTACT_COLUMNS) as Contact[]) {
    const column = CONTACT_COLUMNS[field];
    const rows = await trx
      .selectFrom('overrides')
      .innerJoin('schools', 'schools.id', 'overrides.schoolId')
      .select(['schoolId', 'value', 'replaced', `${column} as present`])
      .where('field', '=', field)
      .execute();
    const overridden = new Set(rows.map(row => row.schoolId));
    const guestsByHost = groupBy(
      attached.filter(({ id }) => field === 'homepage' && !overridden.has(id)),
      ({ hostSchoolId }) => String(hostSchoolId),
    );
    for (const { schoolId, present, ...row } of rows) {
      const update = trx.updateTable('schools').set({ [column]: row[from] });
      await update.where('id', '=', schoolId).execute();
      for (const { id } of guestsByHost[schoolId] ?? []) {
        await update
          .where('id', '=', id)
          .where('homepageUrl', '=', present)
          .execute();
      }
      await trx
        .updateTable('overrides')
        .set({ replaced: present })
        .where('schoolId', '=', schoolId)
        .where('field', '=', field)
        .execute();
    }
  }
}

/** Runs a change on the directory as the official files have it, and lays the overrides over the result. All or nothing. */
export function changeDirectory<Result>(
  db: Db,
  change: (trx: Db) => Promise<Result>,
): Promise<Result> {
  return db.transaction().execute(async trx => {
    // First, as its row lock also makes two imports take turns.
    await trx
      .updateTable('directory')
      .set(eb => ({ revision: eb('revision', '+', 1) }))
      .execute();
    await writeContacts(trx, 'replaced');
    const result = await change(trx);
    await writeContacts(trx, 'value');
    return result;
  });
}
