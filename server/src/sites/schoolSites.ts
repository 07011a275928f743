import type { Context } from '../context';
import { SiteClient } from './http/client';
import { createSiteReader } from './siteReader';
import type { SiteReader } from './types';

/** Its own methods are for a parent who waits: their requests go first. */
export interface SchoolSites extends SiteReader {
  /** The same methods for polling and other work that nobody waits on. */
  background: SiteReader;
  /** The key that the request rate is counted by. Hosts with one address share it. Never rejects. */
  serverOf(host: string): Promise<string>;
  /** The hosts whose server already has seconds of requests waiting for their turn. */
  busyHosts(): string[];
  /** Keeps this process to its share of each server's request rate. */
  shareRateAmong(processCount: number): void;
  /** Ends the requests in flight. */
  close(): Promise<void>;
}

export function createSchoolSites({
  settings,
  clock,
}: Pick<Context, 'settings' | 'clock'>): SchoolSites {
  const client = new SiteClient({ settings, clock });
  return {
    ...createSiteReader(client.fetch.bind(client, 'parentWaiting'), clock),
    background: createSiteReader(
      client.fetch.bind(client, 'background'),
      clock,
    ),
    serverOf: host => client.addresses.serverOf(host).catch(() => host),
    busyHosts: () => client.pacer.busyHosts(),
    shareRateAmong: processCount => {
      client.pacer.requestsPerSecond =
        settings.SOURCE_REQUESTS_PER_SECOND / processCount;
    },
    close: () => client.close(),
  };
}
