import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { Context } from '../context';

// Each of these walks over every open connection, and all calls would wait for that.
const COSTLY_METRICS = [
  'process_open_fds',
  'nodejs_active_handles',
  'nodejs_active_handles_total',
  'nodejs_active_resources',
  'nodejs_active_resources_total',
];

/** On a port of its own, so that the public proxy never exposes it. */
export async function listenForMetrics({
  metrics,
  settings,
  log,
}: Context): Promise<Pick<FastifyInstance, 'close'> | undefined> {
  if (settings.METRICS_PORT === undefined) {
    return undefined;
  }
  collectDefaultMetrics({ register: metrics });
  COSTLY_METRICS.forEach(name => metrics.removeSingleMetric(name));
  const server = fastify();
  server.get('/metrics', async (_request, reply) =>
    reply.type(metrics.contentType).send(await metrics.metrics()),
  );
  const metricsUrl = await server.listen({
    host: settings.METRICS_HOST,
    port: settings.METRICS_PORT,
  });
  log.info({ metricsUrl }, 'serving metrics');
  return server;
}
