import { createReadStream, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { stringify } from 'csv-stringify';
import { countBy } from 'es-toolkit';
import { VERDICTS } from '../checkup/judge';
import { checkSchools } from '../checkup/province';
import {
  BETWEEN_CAUSES,
  REPORT_COLUMNS,
  type ReportRow,
} from '../checkup/reportRow';
import { clusterFeature } from '../cluster/feature';
import type { Context } from '../context';
import type { Settings } from '../settings';
import { withContext } from './openContext';
import { startTimers } from './timers';

const HEADER_BYTES = 200;

function totalsOf(rows: ReportRow[]): string {
  const verdicts = VERDICTS.map(
    verdict =>
      `${rows.filter(row => row.verdict === verdict).length} ${verdict}`,
  );
  const causes = rows.flatMap(({ cause }) =>
    cause ? cause.split(BETWEEN_CAUSES) : [],
  );
  return [
    `${rows.length} schools: ${verdicts.join(', ')}`,
    ...Object.entries(countBy(causes, cause => cause))
      .sort(([, a], [, b]) => b - a)
      .map(([cause, count]) => `${String(count).padStart(6)}  ${cause}`),
  ].join('\n');
}

async function* rowsWithProgress(context: Context): AsyncGenerator<ReportRow> {
  const rows: ReportRow[] = [];
  for await (const { row, total, isResumed } of checkSchools(context)) {
    rows.push(row);
    console.error(
      `${rows.length}/${total} ${row.name}: ${row.verdict}${isResumed ? ' (from the unfinished run)' : ''}`,
    );
    yield row;
  }
  console.error(totalsOf(rows));
}

/** The ministry's file and the overrides lie in the same folder, under like names. */
async function openReport(file: string): Promise<Writable> {
  const facts = statSync(file, { throwIfNoEntry: false });
  if (
    facts?.isFile() &&
    facts.size > 0 &&
    !(await text(createReadStream(file, { end: HEADER_BYTES }))).includes(
      'verdict',
    )
  ) {
    throw new Error(`${file} is not an earlier report. Name another file.`);
  }
  return (await open(file, 'w')).createWriteStream();
}

/** The report goes to the file or to standard output, and all else to standard error. */
export function checkProvince(
  { out }: { out?: string },
  settings: Settings,
): Promise<void> {
  // The log would go to standard output too.
  const LOG_LEVEL = out ? settings.LOG_LEVEL : 'silent';
  return withContext({ ...settings, LOG_LEVEL }, async context => {
    const target = out ? await openReport(out) : process.stdout;
    // A running server and this command spend one request budget.
    const cluster = clusterFeature(context);
    const stopTimers = startTimers(cluster.jobs, context.log);
    await pipeline(
      rowsWithProgress(context),
      stringify({
        header: true,
        columns: REPORT_COLUMNS,
        escape_formulas: true,
        bom: Boolean(out),
      }),
      target,
    ).finally(() => stopTimers().then(cluster.stop));
  });
}
