import { randomUUID } from 'node:crypto';
import { SECOND } from '@notice-board/contract';
import type { Context, Feature } from '../context';

const HEARTBEAT = 5 * SECOND;

/** Counts the live `serve` processes, so that together they keep to each school server's request rate. */
export function clusterFeature({ db, clock }: Context): Feature {
  const id = randomUUID();
  const beat = async (): Promise<void> => {
    const seenAt = clock.now();
    await db
      .insertInto('processes')
      .values({ id, seenAt })
      .onConflict(conflict => conflict.column('id').doUpdateSet({ seenAt }))
      .execute();
    await db
      .deleteFrom('processes')
      .where('seenAt', '<', seenAt - 3 * HEARTBEAT)
      .execute();
  };
  return {
    jobs: [{ name: 'heartbeat', everyMs: HEARTBEAT, run: beat }],
    stop: async () => {
      await db.deleteFrom('processes').where('id', '=', id).execute();
    },
  };
}
