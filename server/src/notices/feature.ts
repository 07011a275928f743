import { HOUR, MINUTE, SECOND } from '@notice-board/contract';
import type { Context, Feature } from '../context';
import type { BoardRow } from '../db/tables/notices';
import { Classes } from './boards/classes';
import { BoardFinder } from './boards/lookUp';
import { purgeUnfollowedBoards } from './boards/purge';
import { claimBoards, claimNotices } from './polling/claims';
import { DueWork } from './polling/dueWork';
import {
  findCrowdedServers,
  healthSchema,
  readPollingHealth,
} from './polling/health';
import { createPollingMetrics } from './polling/metrics';
import { BoardPoller } from './polling/pollBoard';
import { recheckNotice } from './polling/recheck';
import { pollInterval } from './polling/schedule';
import { noticeRoutes } from './routes';

export function noticesFeature(context: Context): Feature {
  const stopping = new AbortController();
  const metrics = createPollingMetrics(context);
  const poller = new BoardPoller(
    context,
    new BoardFinder(context.sites.background, new Classes(context)),
    stopping.signal,
  );
  const polls = new DueWork<BoardRow>(context, stopping.signal, {
    claim: (count, exceptHosts) => claimBoards(context, count, exceptHosts),
    work: async (board, onIdle) =>
      metrics.polls.inc({ outcome: await poller.poll(board, onIdle) }),
  });
  const rechecks = new DueWork(context, stopping.signal, {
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
