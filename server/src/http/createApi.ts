import rateLimit from '@fastify/rate-limit';
import { SECOND } from '@notice-board/contract';
import Fastify from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { Context, Feature } from '../context';
import { createAdmission } from './admission';
import { answerBrokenHttp, createErrorHandler } from './answerErrors';
import type { Api } from './api';
import { makeSavesDurable } from './durableSaves';
import { ApiError } from './errors';
import { speakJson } from './json';
import { timeRoutes } from './metrics';
import { describeAsDeviceRoutes, serveOpenApi } from './openApi';

// The largest valid body, a full batch of acknowledgements, is 52 KB.
const BODY_LIMIT = 64 * 1024;
const TIME_TO_SEND_REQUEST = 30 * SECOND;
const SHUTDOWN_GRACE = 10 * SECOND;
const IDLE_SWEEP_MS = 20;

/** Not yet `ready()`, so the caller can add to it. */
export async function createApi(
  context: Context,
  features: Feature[],
): Promise<Api> {
  const onError = createErrorHandler(context);
  const api: Api = Fastify({
    bodyLimit: BODY_LIMIT,
    requestTimeout: TIME_TO_SEND_REQUEST,
    trustProxy: context.settings.TRUSTED_PROXIES,
    return503OnClosing: false,
    frameworkErrors: onError,
    clientErrorHandler: answerBrokenHttp,
  }).withTypeProvider<ZodTypeProvider>();
  api.setErrorHandler(onError);
  api.setNotFoundHandler(request => {
    throw new ApiError('not_found', `no such ${request.method} route`);
  });
  speakJson(api);
  drainOnClose(api);
  timeRoutes(api, context.metrics);
  makeSavesDurable(api, context.upkeep);
  await serveOpenApi(api);
  await api.register(rateLimit, { global: false });
  api.decorateRequest('device');
  api.decorate('admit', createAdmission(api, context));

  features.forEach(feature => feature.publicRoutes?.(api));
  await api.register(async (scope: Api) => {
    describeAsDeviceRoutes(scope);
    scope.addHook('onRequest', api.admit.device);
    features.forEach(feature => feature.deviceRoutes?.(scope));
  });
  return api;
}

/** Node closes only the connections that are idle when closing starts, and waits for the rest. */
function drainOnClose(api: Api): void {
  api.addHook('preClose', async () => {
    const { server } = api;
    const timers = [
      setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS).unref(),
      setTimeout(() => server.closeAllConnections(), SHUTDOWN_GRACE).unref(),
    ];
    server.once('close', () => timers.forEach(clearTimeout));
  });
}
