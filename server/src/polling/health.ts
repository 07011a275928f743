import { MINUTE, SECOND } from '@notice-board/contract';
import { z } from 'zod';
import type { Context } from '../context';
import { pollInterval } from './schedule';

export const healthSchema = z.object({
  status: z.enum(['ok', 'stalled']),
  oldestOverdueBoard: z
    .object({ id: z.string(), overdueSeconds: z.int() })
    .nullable(),
  warnings: z.array(z.string()),
});
export type Health = z.infer<typeof healthSchema>;

/** A board is late when its turn has passed, or when its polls keep being leased and never end. */
export async function readPollingHealth(
  context: Context,
): Promise<Omit<Health, 'warnings'>> {
  const interval = pollInterval(context);
  const followed = context.db
    .selectFrom('boards')
    .select('id')
    .where('nextPollAt', 'is not', null)
    .limit(1);
  const waiting = await followed
    .select('nextPollAt as at')
    .orderBy('nextPollAt')
    .execute();
  const unread = await followed
    .select('lastPolledAt as at')
    .where('status', '=', 'ok')
    .orderBy('lastPolledAt')
    .execute();
  const [oldest] = [
    ...waiting,
    ...unread.map(({ id, at }) => ({ id, at: Number(at) + interval })),
  ].sort((a, b) => Number(a.at) - Number(b.at));
  const overdue = oldest ? context.clock.now() - Number(oldest.at) : 0;
  return {
    status: overdue > Math.max(interval, MINUTE) ? 'stalled' : 'ok',
    oldestOverdueBoard:
      oldest && overdue > 0
        ? { id: oldest.id, overdueSeconds: Math.round(overdue / SECOND) }
        : null,
  };
}

/** Names each school server whose followed boards cannot all be polled in one interval. */
export async function findCrowdedServers({
  db,
  sites,
  settings,
}: Context): Promise<string[]> {
  const { POLL_INTERVAL_SECONDS: seconds, SOURCE_REQUESTS_PER_SECOND: rate } =
    settings;
  const hosts = await db
    .selectFrom('boards')
    .select(({ fn }) => ['host', fn.countAll<number>().as('count')])
    .where('nextPollAt', 'is not', null)
    .where('host', '!=', '')
    .groupBy('host')
    .execute();
  const counts = new Map<string, number>();
  for (const { host, count } of hosts) {
    const server = await sites.serverOf(host);
    counts.set(server, (counts.get(server) ?? 0) + count);
  }
  return [...counts]
    .filter(([, count]) => count > rate * seconds)
    .map(
      ([server, count]) =>
        `${count} followed boards on ${server} cannot be polled every ${seconds} s at ${rate} requests a second. They need at least ${Math.ceil(count / seconds)}: raise SOURCE_REQUESTS_PER_SECOND or POLL_INTERVAL_SECONDS.`,
    );
}
