import fastify, { type FastifyInstance } from 'fastify';
import { collectDefaultMetrics } from 'prom-client';
import type { Context } from '../context';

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
