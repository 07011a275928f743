import type { Logger } from 'pino';
import { Registry } from 'prom-client';
import { clusterFeature } from '../cluster/feature';
import type { Clock, Context, Job } from '../context';
import { Converter } from '../convert/converter';
import { openDatabase } from '../db/open';
import { directoryFeature } from '../directory/feature';
import { followingFeature } from '../following/feature';
import type { Api } from '../http/api';
import { createApi } from '../http/createApi';
import { mealsFeature } from '../meals/feature';
import { pollingFeature } from '../polling/feature';
import { attachmentsFeature } from '../attachments/feature';
import { pushFeature } from '../push/feature';
import { createSchoolSites } from '../sites/schoolSites';
import type { Settings } from '../settings';
import { startTimers } from './timers';

const FEATURES = [
  clusterFeature,
  directoryFeature,
  followingFeature,
  pollingFeature,
  attachmentsFeature,
  pushFeature,
  mealsFeature,
];

export interface Service {
  context: Context;
  api: Api;
  jobs: Job[];
  startJobs(): void;
  close(): Promise<void>;
}

/** The whole server, wired together but neither listening nor on timers. */
export async function createService(
  settings: Settings,
  clock: Clock,
  log: Logger,
): Promise<Service> {
  const { close: closeDatabase, ...database } = await openDatabase(
    settings.DATABASE_URL,
    log,
  );
  const sites = createSchoolSites({ settings, clock });
  const context: Context = {
    ...database,
    clock,
    converter: new Converter(),
    log,
    metrics: new Registry(),
    settings,
    sites,
  };
  const features = FEATURES.map(createFeature => createFeature(context));
  const api = await createApi(context, features);
  const jobs = features.flatMap(feature => feature.jobs ?? []);
  let stopJobs: (() => Promise<void>) | undefined;
  return {
    context,
    api,
    jobs,
    startJobs: () => {
      stopJobs = startTimers(jobs, log);
    },
    close: async () => {
      // Together, since a pass that waits on a site ends only when its request does.
      await Promise.allSettled([
        stopJobs?.(),
        ...features.map(feature => feature.stop?.()),
        sites.close(),
        context.converter.close(),
      ]);
      await api.close();
      await closeDatabase();
    },
  };
}
