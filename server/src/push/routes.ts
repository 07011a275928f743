import {
  listOf,
  pushSchema,
  pushSyncSchema,
  type Push,
} from '@notice-board/contract';
import type { FastifyReply } from 'fastify';
import type { Api } from '../http/api';
import type { Delivery } from './delivery';

const EVENTS = 'text/event-stream';
// A proxy that gathers or compresses the answer would hold each push back until the stream ends.
const STREAM_HEADERS = {
  'content-type': `${EVENTS}; charset=utf-8`,
  'cache-control': 'no-store, no-transform',
  // Caddy 2.6 goes by this one alone, and nginx by the next.
  'content-encoding': 'identity',
  'x-accel-buffering': 'no',
};

const pushesSchema = listOf(pushSchema);
const eventOf = (items: Push[]): string =>
  `data: ${JSON.stringify({ items })}\n\n`;

/** Until its first event, a stream can still be refused like any call. */
function streamOf(reply: FastifyReply): FastifyReply['raw'] {
  return reply.sent
    ? reply.raw
    : reply.hijack().raw.writeHead(200, STREAM_HEADERS);
}

export function pushRoutes(api: Api, delivery: Delivery): void {
  api.post(
    '/push/sync',
    {
      config: { isHeld: true },
      schema: {
        summary: 'Acknowledge pushes, and take or wait for the due ones',
        body: pushSyncSchema,
        response: { 200: pushesSchema },
      },
    },
    async ({ device, body }, reply) => {
      const items: Push[] = [];
      await delivery.sync(device.key, body, {
        response: reply.raw,
        takesMore: false,
        take: pushes => items.push(...pushes),
      });
      return { items };
    },
  );
  api.post(
    '/push/stream',
    {
      config: { isHeld: true },
      schema: {
        summary: 'Acknowledge pushes, and take each due one during the wait',
        body: pushSyncSchema,
        response: { 200: { content: { [EVENTS]: { schema: pushesSchema } } } },
      },
    },
    async ({ device, body }, reply) => {
      try {
        await delivery.sync(device.key, body, {
          response: reply.raw,
          takesMore: true,
          take: pushes => streamOf(reply).write(eventOf(pushes)),
        });
      } catch (error) {
        // Once the stream has begun, it is the phone's next call that meets the fault.
        if (!reply.sent) {
          throw error;
        }
      }
      streamOf(reply).end(eventOf([]));
    },
  );
}
