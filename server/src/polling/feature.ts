import { HOUR, MINUTE, SECOND } from '@notice-board/contract';
import type { Context, Feature } from '../context';
import type { BoardRow } from '../db/tables/notices';
import { Classes } from '../boards/classes';
import { BoardFinder } from '../boards/lookUp';
import { purgeUnfollowedBoards } from './purge';
import { claimBoards, claimNotices } from './claims';
import { LeasedJobRunner } from '../util/leasedJobRunner';
import { findCrowdedServers, healthSchema, readPollingHealth } from './health';
import { createPollingMetrics } from './metrics';
import { BoardPoller } from './pollBoard';
import { recheckNotice } from './recheck';
import { pollInterval } from './schedule';
import { noticeRoutes } from '../notices/routes';

export function pollingFeature(context: Context): Feature {
  const stopping = new AbortController();
  const metrics = createPollingMetrics(context);
  const poller = new BoardPoller(
    context,
    new BoardFinder(context.sites.background, new Classes(context)),
    stopping.signal,
  );
  const polls = new LeasedJobRunner<BoardRow>(context, stopping.signal, {
    claim: (count, exceptHosts) => claimBoards(context, count, exceptHosts),
    work: async (board, onIdle) =>
      metrics.polls.inc({ outcome: await poller.poll(board, onIdle) }),
  });
  const rechecks = new LeasedJobRunner(context, stopping.signal, {
    claim: (count, exceptHosts) => claimNotices(context, count, exceptHosts),
    work: ({ id }) => recheckNotice(context, id),
  });
  let warnings: string[] = [];
  const checkCapacity = async (): Promise<void> => {
    warnings = await findCrowdedServers(context);
    warnings.forEach(warning => context.log.warn(warning));
  };

  return {
    publicRoutes: api => {
      api.get(
        '/health',
        {
          schema: {
            summary: 'Fails when polling has stalled',
            response: { 200: healthSchema, 503: healthSchema },
          },
        },
        async (_request, reply) => {
          const health = await readPollingHealth(context);
          return reply
            .status(health.status === 'ok' ? 200 : 503)
            .send({ ...health, warnings });
        },
      );
    },
    deviceRoutes: api =>
      noticeRoutes(api, context, board => polls.start(board)),
    jobs: [
      {
        name: 'poll',
        everyMs: SECOND / 4,
        overlaps: true,
        run: () => polls.run(),
      },
      {
        name: 'recheck',
        everyMs: SECOND,
        overlaps: true,
        run: () => rechecks.run(),
      },
      {
        name: 'check-capacity',
        everyMs: Math.min(5 * pollInterval(context), 10 * MINUTE),
        run: checkCapacity,
      },
      {
        name: 'purge-notices',
        everyMs: HOUR,
        run: () => purgeUnfollowedBoards(context),
      },
    ],
    stop: () => stopping.abort(),
  };
}
