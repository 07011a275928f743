import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import type { Clock, Context } from '../context';
import { Converter } from '../convert/converter';
import { openDatabase, refuseMissingDatabase } from '../db/open';
import type { Settings } from '../settings';
import { createSchoolSites } from '../sites/schoolSites';
import { createLog } from './log';

export interface OpenContext {
  context: Context;
  /** Ends the requests and conversions under way. */
  interrupt(): Promise<unknown>;
  closeDatabase(): Promise<void>;
}

export async function openContext(
  settings: Settings,
  clock: Clock,
  log: Logger,
): Promise<OpenContext> {
  const { close: closeDatabase, ...database } = await openDatabase(
    settings.DATABASE_URL,
    log,
  );
  const sites = createSchoolSites({ settings, clock });
  const converter = new Converter();
  return {
    context: {
      ...database,
      clock,
      converter,
      log,
      metrics: new Registry(),
      settings,
      sites,
    },
    interrupt: () => Promise.allSettled([sites.close(), converter.close()]),
    closeDatabase,
  };
}

/** For a command that works on the server's database. */
export async function withContext<Result>(
  settings: Settings,
  work: (context: Context) => Promise<Result>,
): Promise<Result> {
  refuseMissingDatabase(settings.DATABASE_URL);
  const { context, interrupt, closeDatabase } = await openContext(
    settings,
    Date,
    createLog(settings),
  );
  return work(context).finally(() => interrupt().then(closeDatabase));
}
