import { HOUR, SECOND } from '@notice-board/contract';
import { LRUCache } from 'lru-cache';
import robotsParser from 'robots-parser';
import type { Context } from '../../context';
import { SourceError } from '../errors';
import { ROBOT_NAME, type Download } from './download';

// An hour at the usual interval.
const POLLS_PER_READING = 6;

/** Gives a check that rejects the addresses that robots.txt bars, following RFC 9309. */
export function createRobotsCheck(
  { settings, clock }: Pick<Context, 'settings' | 'clock'>,
  download: (url: string) => Promise<Download>,
): (url: URL) => Promise<void> {
  const rulesByOrigin = new LRUCache<string, ReturnType<typeof robotsParser>>({
    max: 10_000,
    ttl: Math.ceil(
      Math.min(
        POLLS_PER_READING * settings.POLL_INTERVAL_SECONDS * SECOND,
        24 * HOUR,
      ),
    ),
    ttlResolution: 0,
    perf: clock,
    ignoreFetchAbort: true,
    fetchMethod: async origin => {
      const url = `${origin}/robots.txt`;
      const { status, bytes } = await download(url);
      if (status >= 500) {
        throw new SourceError('siteDown', `${url} answered ${status}.`);
      }
      return robotsParser(url, status === 200 ? bytes.toString() : '');
    },
  });
  return async url => {
    if (settings.ROBOTS_EXEMPT_HOSTS.includes(url.hostname)) {
      return;
    }
    if (
      (await rulesByOrigin.forceFetch(url.origin)).isDisallowed(
        url.href,
        ROBOT_NAME,
      )
    ) {
      throw new SourceError(
        'robots',
        `robots.txt of ${url.host} bars ${url.pathname}.`,
      );
    }
  };
}
