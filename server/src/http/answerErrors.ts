import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';
import { SECOND, type Locale } from '@notice-board/contract';
import { pick } from 'es-toolkit';
import type {
  ConnectionError,
  FastifyError,
  FastifyReply,
  FastifyRequest,
} from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { QueuedError, SourceError } from '../sites/errors';
import { ApiError } from './errors';
import { createRefusalCounter } from './metrics';

const CAUSES_NAMED = 3;

function asApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  if (error instanceof QueuedError) {
    return new ApiError('queued', undefined, { retryAfterSeconds: 1 });
  }
  if (error instanceof SourceError) {
    return new ApiError('source_unavailable', undefined, {
      reason: error.reason,
    });
  }
  if (error.validation) {
    const causes = error.validation
      .slice(0, CAUSES_NAMED)
      .map(
        ({ instancePath, message }) =>
          `${instancePath.slice(1) || error.validationContext}: ${message}`,
      );
    return new ApiError('invalid_request', causes.join('; '));
  }
  const status = error.statusCode ?? 500;
  if (status >= 400 && status < 500) {
    const code = status === 413 ? 'too_large' : 'invalid_request';
    return new ApiError(code, error.message, { status });
  }
  return new ApiError('internal');
}

function localeOf({ device, headers }: FastifyRequest): Locale {
  return (
    device?.locale ??
    (headers['accept-language']?.startsWith('en') ? 'en' : 'ko')
  );
}

export function createErrorHandler({
  log,
  metrics,
}: Context): (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) => void {
  const refusals = createRefusalCounter(metrics);
  // While the database is away, every phone in the province meets the same fault.
  const justLogged = new LRUCache<string, true>({ max: 100, ttl: SECOND });
  return (error, request, reply) => {
    const refusal = asApiError(error);
    refusals.inc({ code: refusal.code });
    if (refusal.code === 'internal' && !justLogged.has(error.message)) {
      justLogged.set(error.message, true);
      // A database error's other fields can quote a row, with a child's label in it.
      const cause = pick(error, ['code', 'message', 'stack']);
      log.error(
        { cause, method: request.method, route: request.routeOptions.url },
        'a request failed',
      );
    }
    if (refusal.particulars.retryAfterSeconds) {
      reply.header('retry-after', refusal.particulars.retryAfterSeconds);
    }
    reply
      .status(refusal.status)
      .type('application/json')
      .send(refusal.toBody(localeOf(request)));
  };
}

/** For what Node refuses before there is a request to reply to. */
export function answerBrokenHttp(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const refusal =
      error.code === 'HPE_HEADER_OVERFLOW'
        ? new ApiError('too_large', 'headers', { status: 431 })
        : new ApiError('invalid_request', error.message, {
            status: error.code === 'ERR_HTTP_REQUEST_TIMEOUT' ? 408 : 400,
          });
    const body = JSON.stringify(refusal.toBody('ko'));
    socket.write(
      [
        `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
        'Connection: close',
        'Content-Type: application/json; charset=utf-8',
        `Content-Length: ${Buffer.byteLength(body)}`,
        '',
        body,
      ].join('\r\n'),
    );
  }
  socket.destroy();
}
