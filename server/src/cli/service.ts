import { SECOND } from '@notice-board/contract';
import type { Logger } from 'pino';
import { clusterFeature } from '../cluster/feature';
import type { Clock, Context, Feature, Job } from '../context';
import { directoryFeature } from '../directory/feature';
import { followingFeature } from '../following/feature';
import type { Api } from '../http/api';
import { createApi } from '../http/createApi';
import { mealsFeature } from '../meals/feature';
import { pollingFeature } from '../polling/feature';
import { attachmentsFeature } from '../attachments/feature';
import { pushFeature } from '../push/feature';
import type { Settings } from '../settings';
import { openContext } from './openContext';
import { startTimers } from './timers';

const upkeepFeature = ({ upkeep }: Context): Feature => ({
  jobs: [{ name: 'checkpoint', everyMs: SECOND, run: upkeep.checkpoint }],
});

const FEATURES = [
  upkeepFeature,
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
  const { context, interrupt, closeDatabase } = await openContext(
    settings,
    clock,
    log,
  );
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
        interrupt(),
      ]);
      await api.close();
      await closeDatabase();
    },
  };
}
