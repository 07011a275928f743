import { SECOND } from '@notice-board/contract';
import type { Context, Feature } from '../context';
import { PLAN_TRUSTED_MS } from '../sites/budget/rota';
import { sharePauses } from './pauses';
import { PlanLog } from './plans';

/** Makes the processes on one database spend one request budget. */
export function clusterFeature(
  context: Pick<Context, 'db' | 'clock' | 'sites'>,
): Required<Pick<Feature, 'jobs' | 'stop'>> {
  const plans = new PlanLog(context.db, context.sites.budget);
  return {
    jobs: [
      {
        name: 'share-rate',
        everyMs: PLAN_TRUSTED_MS / 3,
        run: () => plans.attend(),
      },
      {
        name: 'share-pauses',
        everyMs: SECOND,
        run: () => sharePauses(context),
      },
    ],
    stop: () => plans.leave(),
  };
}
