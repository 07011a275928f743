import {
  HOUR,
  listOf,
  pushSchema,
  pushSyncSchema,
  SECOND,
} from '@notice-board/contract';
import type { Context, Feature } from '../context';
import { Delivery } from './delivery';
import { purgeExpiredPushes } from './queue';

export function pushFeature(context: Context): Feature {
  const delivery = new Delivery(context);
  return {
    deviceRoutes: api => {
      api.post(
        '/push/sync',
        {
          config: { untimed: true },
          schema: {
            summary: 'Acknowledge pushes, and take or wait for the due ones',
            body: pushSyncSchema,
            response: { 200: listOf(pushSchema) },
          },
        },
        ({ device, body }, reply) =>
          delivery.sync(device.key, body, reply.raw).then(items => ({ items })),
      );
    },
    jobs: [
      {
        name: 'release-quiet-pushes',
        everyMs: SECOND,
        run: async () => delivery.room.wakeAfterQuietHours(context.clock.now()),
      },
      {
        name: 'audit-pushes',
        everyMs: 50 * SECOND,
        run: () => delivery.audit(),
      },
      {
        name: 'purge-pushes',
        everyMs: HOUR,
        run: () => purgeExpiredPushes(context),
      },
    ],
    stop: () => delivery.stop(),
  };
}
