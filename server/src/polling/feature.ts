import { HOUR, MINUTE, SECOND } from '@notice-board/contract';
import { requestEarlyPoll } from '../boards/store';
import type { Context, Feature } from '../context';
import { noticeRoutes } from '../notices/routes';
import { intervals } from '../util/intervals';
import { LeasedJobRunner } from '../util/leasedJobRunner';
import { duePages, duePolls, dueSweeps } from './dueWork';
import {
  findCrowdedServers,
  healthSchema,
  readPollingHealth,
  warnOfFailures,
} from './health';
import { pollerOf, pollNow } from './poller';
import { eraseWithdrawnNotices, purgeUnfollowedBoards } from './purge';

export function pollingFeature(context: Context): Feature {
  const stopping = new AbortController();
  const { signal } = stopping;
  const poll = pollerOf(context);
  const polls = new LeasedJobRunner(context, signal, duePolls(context, poll));
  const sweeps = new LeasedJobRunner(context, signal, dueSweeps(context));
  const bodies = new LeasedJobRunner(
    context,
    signal,
    duePages(context, 'bodies'),
  );
  const rereads = new LeasedJobRunner(
    context,
    signal,
    duePages(context, 'rereads'),
  );
  let crowded: string[] = [];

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
          const warnings = [...crowded, ...(await warnOfFailures(context))];
          return reply
            .status(health.status === 'ok' ? 200 : 503)
            .send({ ...health, warnings });
        },
      );
    },
    deviceRoutes: api => {
      noticeRoutes(api, context, poll);
      api.post(
        '/boards/refresh',
        { schema: { summary: 'Poll the device’s boards now' } },
        async ({ device }, reply) => {
          const boards = await requestEarlyPoll(context, device.key);
          await pollNow(
            context,
            device.key,
            boards.map(board => board.id),
          );
          return reply.status(204).send();
        },
      );
    },
    jobs: [
      {
        name: 'poll',
        everyMs: SECOND / 4,
        overlaps: true,
        run: () => polls.run(),
      },
      {
        name: 'sweep',
        everyMs: SECOND,
        overlaps: true,
        run: () => sweeps.run(),
      },
      {
        name: 'recheck',
        everyMs: SECOND,
        overlaps: true,
        run: async () =>
          void (await Promise.all([bodies.run(), rereads.run()])),
      },
      {
        name: 'check-capacity',
        everyMs: Math.min(intervals(context, 5), 10 * MINUTE),
        run: async () => {
          crowded = await findCrowdedServers(context);
          crowded.forEach(warning => context.log.warn(warning));
        },
      },
      {
        name: 'purge-notices',
        everyMs: HOUR,
        run: async () => {
          await purgeUnfollowedBoards(context);
          await eraseWithdrawnNotices(context);
        },
      },
    ],
    stop: () => stopping.abort(),
  };
}
