import { SECOND } from '@notice-board/contract';
import type { onResponseHookHandler } from 'fastify';
import { Counter, Histogram, type Registry } from 'prom-client';
import type { Api } from './api';

/** Times the routes that are added after it, by their pattern, so that no id or search reaches a label. A held request's time says nothing. */
export function timeRoutes(api: Api, registry: Registry): void {
  const durations = new Histogram({
    name: 'http_request_duration_seconds',
    help: 'Time to answer a call',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.005, 0.01, 0.025, 0.05, 0.1, 0.5, 2, 15],
    registers: [registry],
  });
  api.addHook('onRoute', route => {
    const observe: onResponseHookHandler = ({ method }, reply, done) => {
      durations.observe(
        { method, route: route.url, status: reply.statusCode },
        reply.elapsedTime / SECOND,
      );
      done();
    };
    if (!route.config?.isHeld) {
      route.onResponse = [route.onResponse ?? [], observe].flat();
    }
  });
}

export function createRefusalCounter(registry: Registry): Counter<'code'> {
  return new Counter({
    name: 'http_errors_total',
    help: 'Calls answered with an error',
    labelNames: ['code'],
    registers: [registry],
  });
}
