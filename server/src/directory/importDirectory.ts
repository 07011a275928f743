import { chunk, isEqual, partition } from 'es-toolkit';
import type { Db } from '../db/database';
import { entriesOf, type Entry, type SkippedRow } from './entries';
import { joinHostAmong } from './hosts';
import { changeDirectory } from './overrides';
import { regionOf } from './regions';
import { readSheet, type SheetKind } from './sheet';

export interface ImportReport {
  kind: SheetKind;
  regionCode: string;
  entries: Entry[];
  added: Entry[];
  changed: Entry[];
  removed: Entry[];
  /** Gone from the file, but followed: hidden from search and still polled. */
  kept: Entry[];
  skipped: SkippedRow[];
}

const ROWS_PER_INSERT = 500;
const MOST_SHARE_REMOVED = 1 / 5;

/** Makes one province's schools, or its kindergartens, match the file. All or nothing. */
export async function importDirectory(
  db: Db,
  file: Buffer,
  regionCode: string,
  { allowRemovals = false } = {},
): Promise<ImportReport> {
  const region = regionOf(regionCode);
  const sheet = readSheet(file);
  return changeDirectory(db, async trx => {
    const stored = await trx.selectFrom('schools').selectAll().execute();
    const [kindergartens, schools] = partition(
      stored.filter(entry => entry.regionCode === region.code),
      entry => entry.type === 'kindergarten',
    );
    const { entries, skipped } = entriesOf(
      sheet,
      region,
      schools.filter(school => school.listed),
    );
    if (entries.length === 0) {
      throw new Error(
        `The file holds no ${sheet.kind} of ${region.code} among its ${sheet.rows.length} rows.`,
      );
    }

    const storedById = new Map(stored.map(entry => [entry.id, entry]));
    const [known, added] = partition(entries, entry =>
      storedById.has(entry.id),
    );
    const differs = (entry: Entry): boolean =>
      !isEqual(entry, { ...storedById.get(entry.id) });
    const changed = known.filter(differs);
    for (const rows of chunk(added, ROWS_PER_INSERT)) {
      await trx.insertInto('schools').values(rows).execute();
    }
    const attached =
      sheet.kind === 'schools'
        ? kindergartens.map(joinHostAmong(entries)).filter(differs)
        : [];
    for (const entry of [...changed, ...attached]) {
      await trx
        .updateTable('schools')
        .set(entry)
        .where('id', '=', entry.id)
        .execute();
    }

    const ids = new Set(entries.map(entry => entry.id));
    const vanished = { schools, kindergartens }[sheet.kind].filter(
      entry => !ids.has(entry.id),
    );
    const listed = { schools, kindergartens }[sheet.kind].filter(
      entry => entry.listed,
    );
    const leaving = vanished.filter(entry => entry.listed);
    if (!allowRemovals && leaving.length > listed.length * MOST_SHARE_REMOVED) {
      throw new Error(
        `The file lacks ${leaving.length} of the ${listed.length} ${sheet.kind} of ${region.code}, so nothing was changed. Give the whole official file, or --allow-removals to hide them from search. To mend one school, use import-overrides.`,
      );
    }
    return {
      kind: sheet.kind,
      regionCode: region.code,
      entries,
      added,
      changed,
      skipped,
      ...(await retire(trx, vanished)),
    };
  });
}

async function retire(
  trx: Db,
  vanished: Entry[],
): Promise<Pick<ImportReport, 'kept' | 'removed'>> {
  const followed = await trx
    .selectFrom('students')
    .select('schoolId')
    .distinct()
    .execute();
  const followedIds = new Set(followed.map(row => row.schoolId));
  for (const { id } of vanished) {
    await trx
      .updateTable('schools')
      .set({ listed: 0 })
      .where('id', '=', id)
      .execute();
  }
  const [kept, unfollowed] = partition(vanished, entry =>
    followedIds.has(entry.id),
  );
  return { kept, removed: unfollowed.filter(entry => entry.listed) };
}
