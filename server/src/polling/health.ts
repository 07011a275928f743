import { MINUTE, SECOND } from '@notice-board/contract';
import { sumBy } from 'es-toolkit';
import { z } from 'zod';
import type { Context } from '../context';
import type { BoardRow } from '../db/tables/notices';
import { intervals } from '../util/intervals';

const WORRYING_SHARE = 0.2;
// The most of a server's rate that other work leaves to polls.
const POLLS_SHARE = 0.85;

export const healthSchema = z.object({
  status: z.enum(['ok', 'stalled']),
  oldestOverdueBoard: z
    .object({ id: z.string(), overdueSeconds: z.int() })
    .nullable(),
  warnings: z.array(z.string()),
});
export type Health = z.infer<typeof healthSchema>;

/** A board is overdue from the time of its poll until that poll ends. */
export async function readPollingHealth(
  context: Context,
): Promise<Omit<Health, 'warnings'>> {
  const now = context.clock.now();
  const oldest = await context.db
    .selectFrom('boards')
    .select(['id', 'nextPollAt'])
    .where('nextPollAt', '<', now)
    .orderBy('nextPollAt')
    .limit(1)
    .executeTakeFirst();
  const overdue = now - (oldest?.nextPollAt ?? now);
  return {
    status:
      overdue > Math.max(intervals(context, 1), MINUTE) ? 'stalled' : 'ok',
    oldestOverdueBoard: oldest
      ? { id: oldest.id, overdueSeconds: Math.round(overdue / SECOND) }
      : null,
  };
}

export function countFollowedBoards({
  db,
}: Context): Promise<{ status: BoardRow['status']; count: number }[]> {
  return db
    .selectFrom('boards')
    .select(({ fn }) => ['status', fn.countAll<number>().as('count')])
    .where('unfollowedAt', 'is', null)
    .groupBy('status')
    .execute();
}

export async function warnOfFailures(context: Context): Promise<string[]> {
  const counts = await countFollowedBoards(context);
  const all = sumBy(counts, row => row.count);
  const failing = counts.find(row => row.status === 'unavailable')?.count ?? 0;
  return failing > all * WORRYING_SHARE
    ? [
        `${failing} of ${all} followed boards are failing. The status command names them.`,
      ]
    : [];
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
    .filter(([, count]) => count > POLLS_SHARE * rate * seconds)
    .map(
      ([server, count]) =>
        `${count} followed boards on ${server} cannot be polled every ${seconds} s at ${rate} requests a second. They need at least ${Math.ceil(count / seconds / POLLS_SHARE)}: raise SOURCE_REQUESTS_PER_SECOND or POLL_INTERVAL_SECONDS.`,
    );
}
