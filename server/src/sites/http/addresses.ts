import type { LookupAddress } from 'node:dns';
import { lookup } from 'node:dns/promises';
import type { LookupFunction } from 'node:net';
import { MINUTE } from '@notice-board/contract';
import ipaddr from 'ipaddr.js';
import { LRUCache } from 'lru-cache';
import { SourceError } from '../errors';

export function isPublicAddress(address: string): boolean {
  return ipaddr.process(address).range() === 'unicast';
}

export interface Addresses {
  /** One address that stands for the host's server. Rejects a host that we may not reach. */
  serverOf(host: string): Promise<string>;
  /** Connections use only addresses that passed the check, so DNS cannot swap in another. */
  lookup: LookupFunction;
}

export function createAddresses(allowPrivate: boolean): Addresses {
  const checked = new LRUCache<string, LookupAddress[]>({
    max: 10_000,
    ttl: 5 * MINUTE,
    ignoreFetchAbort: true,
    fetchMethod: async host => {
      const found = await lookup(host.replace(/^\[|\]$/g, ''), {
        all: true,
      }).catch(cause => {
        throw new SourceError('siteDown', `${host} has no address.`, { cause });
      });
      if (
        !allowPrivate &&
        !found.every(({ address }) => isPublicAddress(address))
      ) {
        throw new SourceError(
          'siteDown',
          `${host} is a private address. ALLOW_PRIVATE_SOURCES=1 permits it.`,
        );
      }
      return found.sort(
        (a, b) => a.family - b.family || a.address.localeCompare(b.address),
      );
    },
  });
  return {
    serverOf: async host =>
      (await checked.forceFetch(host))[0]?.address ?? host,
    lookup: (host, _options, done) => {
      checked.forceFetch(host).then(
        found => done(null, found),
        error => done(error, []),
      );
    },
  };
}
