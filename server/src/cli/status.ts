import { groupBy } from 'es-toolkit';
import type { Context } from '../context';
import { MEGABYTE } from '../convert/limits';
import { countSchools, NO_SCHOOLS } from '../directory/countSchools';
import { FileStore } from '../files/fileStore';
import { listFailingBoards, type FailingBoard } from '../polling/failures';
import { countFollowedBoards, readPollingHealth } from '../polling/health';
import type { Settings } from '../settings';
import { databaseName } from './databaseName';
import { withContext } from './openContext';

interface Status {
  database: string;
  schools: number;
  followedBoards: number;
  /** How late the most overdue poll is, once polling has stalled. */
  stalledSeconds: number | null;
  failing: FailingBoard[];
  disk: { databaseBytes: number; filesBytes: number; filesQuotaBytes: number };
}

const inMegabytes = (bytes: number): string =>
  `${(bytes / MEGABYTE).toFixed(1)} MB`;

async function readStatus(context: Context): Promise<Status> {
  const { db, settings, upkeep } = context;
  const { status, oldestOverdueBoard } = await readPollingHealth(context);
  const counts = await countFollowedBoards(context);
  return {
    database: databaseName(settings),
    schools: await countSchools(db),
    followedBoards: counts.reduce((sum, { count }) => sum + count, 0),
    stalledSeconds:
      status === 'stalled'
        ? (oldestOverdueBoard?.overdueSeconds ?? null)
        : null,
    failing: await listFailingBoards(db),
    disk: {
      databaseBytes: await upkeep.sizeInBytes(),
      filesBytes: await new FileStore(settings).sizeInBytes(),
      filesQuotaBytes: settings.FILES_QUOTA_MB * MEGABYTE,
    },
  };
}

function linesOf({
  database,
  schools,
  followedBoards,
  stalledSeconds,
  failing,
  disk,
}: Status): string[] {
  const bySchool = groupBy(failing, row => `${row.school} (${row.schoolId})`);
  return [
    ...Object.entries(bySchool).flatMap(([school, boards]) => [
      school,
      ...boards.flatMap(({ board, reason, since, followers, cause, url }) => [
        `  ${board}: ${reason} since ${since ?? 'it was followed'}, followers: ${followers}`,
        `    ${cause ?? url}`,
      ]),
    ]),
    `${failing.length} of ${followedBoards} followed boards are failing.`,
    ...(stalledSeconds
      ? [
          `Polling has stalled: a board is ${stalledSeconds} s overdue. Is serve running?`,
        ]
      : []),
    ...(schools > 0 ? [] : [NO_SCHOOLS]),
    `Database: ${database}, with ${schools} schools.`,
    `Disk: database ${inMegabytes(disk.databaseBytes)}, pictures ${inMegabytes(disk.filesBytes)} of ${inMegabytes(disk.filesQuotaBytes)}.`,
  ];
}

/** Tells whether all is well. */
export async function printStatus(
  { json }: { json?: boolean },
  settings: Settings,
): Promise<boolean> {
  const status = await withContext(settings, readStatus);
  console.log(
    json
      ? JSON.stringify(status, null, 2)
      : // A cause can quote a school's page, which must not steer the terminal.
        linesOf(status)
          .map(line => line.replace(/\p{Cc}/gu, ' '))
          .join('\n'),
  );
  return (
    status.schools > 0 && status.failing.length === 0 && !status.stalledSeconds
  );
}
