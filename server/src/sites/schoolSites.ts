import type { Context } from '../context';
import { SiteClient } from './http/client';
import { createSiteReader } from './siteReader';
import type { SchoolSites } from './types';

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
