import { SECOND } from '@notice-board/contract';
import type { Logger } from 'pino';
import { copyRows, tablesWithData, type Progress } from '../db/copy';
import { connect, migrate, openExistingDatabase } from '../db/open';

function printProgress(): Progress {
  let printedAt = performance.now();
  return (table, copied, total) => {
    if (copied === total || performance.now() - printedAt > 2 * SECOND) {
      printedAt = performance.now();
      console.log(`${table}: ${copied} of ${total} rows`);
    }
  };
}

export async function copyDatabase(
  sourceUrl: string,
  targetUrl: string,
  log: Logger,
): Promise<void> {
  const source = await openExistingDatabase(sourceUrl, log);
  const target = await connect(targetUrl, log);
  try {
    const filled = await tablesWithData(target);
    if (filled.length > 0) {
      throw new Error(
        `The target holds data, in ${filled.join(', ')}. Name an empty database.`,
      );
    }
    await migrate(target.db);
    await copyRows(source, target, printProgress());
    console.log(
      'Copied, and every table’s row count matches. Set DATABASE_URL to the copy and start the server.',
    );
  } finally {
    await Promise.all([source.close(), target.close()]);
  }
}
