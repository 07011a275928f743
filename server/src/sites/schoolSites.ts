import { LRUCache } from 'lru-cache';
import type { Context } from '../context';
import { intervals } from '../util/intervals';
import type { Budget } from './budget/budget';
import type { Asker, Demand } from './budget/demand';
import { SharedWork } from './budget/sharedWork';
import { asSourceError, ignoreQueued } from './errors';
import { SiteClient } from './http/client';
import type { RobotsCheck } from './http/robots';
import { createSessions } from './session';
import { createSiteReader } from './siteReader';
import type { SiteReader } from './types';

export interface SchoolSites {
  /** Its methods also reject with a `QueuedError`, once nobody wants the work or the process is stopping. */
  reader(demand: Demand): SiteReader;
  /** One run for all who ask at once. Start the key with the kind of work, and read with the demand that `work` is given. */
  share: SharedWork['join'];
  /** Renews something stored while nobody waits. It is tried once in a poll interval, however the site answers. */
  renewBehind(
    key: string,
    log: Context['log'],
    work: (demand: Demand) => Promise<unknown>,
  ): void;
  /** Resolves once no shared work is under way. */
  settled(): Promise<void>;
  /** The key that the request rate is counted by. Hosts with one address share it. Never rejects. */
  serverOf(host: string): Promise<string>;
  /** The hosts at whose server the asker already has seconds of requests in line. */
  busyHosts(asker: Asker): string[];
  /** Rejects an address that robots.txt bars, without asking for it. */
  checkRobots: RobotsCheck;
  budget: Pick<Budget, 'rota' | 'pauses' | 'wants'>;
  /** Ends the requests in line and in flight. */
  close(): Promise<void>;
}

export function createSchoolSites({
  settings,
  clock,
}: Pick<Context, 'settings' | 'clock'>): SchoolSites {
  const client = new SiteClient({ settings, clock });
  const shared = new SharedWork();
  const sessions = createSessions();
  const renewedLately = new LRUCache<string, true>({
    max: 50_000,
    ttl: intervals({ settings }, 1) - 1,
    ttlResolution: 0,
    perf: clock,
  });
  const reader = (demand: Demand): SiteReader =>
    createSiteReader(client.fetch.bind(client, demand), clock, sessions);
  return {
    reader,
    share: (key, demand, work) => shared.join(key, demand, work),
    renewBehind: (key, log, work) => {
      if (!renewedLately.has(key)) {
        renewedLately.set(key, true);
        shared
          .join(
            `renewal ${key}`,
            { lane: 'background', purpose: 'renewals' },
            work,
          )
          .catch(asSourceError)
          .catch(ignoreQueued)
          .catch(error => log.error({ err: error, key }, 'a renewal failed'));
      }
    },
    checkRobots: client.checkRobots,
    budget: client.budget,
    settled: () => shared.settled(),
    serverOf: host => client.addresses.serverOf(host).catch(() => host),
    busyHosts: asker => client.budget.busyHosts(asker),
    close: () => client.close().then(() => shared.settled()),
  };
}
