import { HOUR, SECOND } from '@notice-board/contract';
import type { Context, Feature } from '../context';
import { Delivery } from './delivery';
import { purgeExpiredPushes } from './queue';
import { pushRoutes } from './routes';

export function pushFeature(context: Context): Feature {
  const delivery = new Delivery(context);
  return {
    deviceRoutes: api => pushRoutes(api, delivery),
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
