import { groupBy } from 'es-toolkit';
import type { Logger } from 'pino';
import { openDatabase } from '../db/open';
import {
  importDirectory,
  type ImportReport,
} from '../directory/importDirectory';
import type { Settings } from '../settings';
import { databaseName } from './databaseName';
import { MOST_CSV_BYTES, readGivenFile } from './readGivenFile';

const NAMES_SHOWN = 10;

function counted(heading: string, rows: { name: string }[]): string[] {
  const names = rows
    .slice(0, NAMES_SHOWN)
    .map(row => row.name)
    .join(', ');
  return rows.length > 0
    ? [
        `${heading}: ${rows.length} (${names}${rows.length > NAMES_SHOWN ? ', …' : ''})`,
      ]
    : [];
}

function describe({
  kind,
  regionCode,
  entries,
  added,
  changed,
  removed,
  kept,
  skipped,
}: ImportReport): string {
  const unchanged = entries.length - added.length - changed.length;
  return [
    `Imported ${entries.length} ${kind} for ${regionCode}: ${added.length} added, ${changed.length} changed, ${unchanged} unchanged.`,
    ...counted('Changed', changed),
    ...counted('No longer in the file, removed from search', removed),
    ...counted('No longer in the file but followed, so still polled', kept),
    ...Object.entries(groupBy(skipped, row => row.reason)).flatMap(
      ([reason, rows]) => counted(`Skipped, ${reason}`, rows),
    ),
    ...counted(
      'Imported with no usable phone',
      entries.filter(entry => !entry.phone),
    ),
    ...counted(
      'Imported with no usable homepage',
      entries.filter(entry => !entry.homepageUrl),
    ),
    ...counted(
      'Attached to a school that is not in the directory',
      entries.filter(
        entry => entry.name.endsWith('병설유치원') && !entry.hostSchoolId,
      ),
    ),
  ].join('\n');
}

export async function importSchools(
  file: string,
  { region, ...options }: { region: string; allowRemovals?: boolean },
  settings: Settings,
  log: Logger,
): Promise<string> {
  const bytes = await readGivenFile(file, MOST_CSV_BYTES);
  const database = await openDatabase(settings.DATABASE_URL, log);
  const report = await importDirectory(
    database.db,
    bytes,
    region,
    options,
  ).finally(database.close);
  return `${describe(report)}\nDatabase: ${databaseName(settings)}`;
}
