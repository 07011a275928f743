import { DAY } from '@notice-board/contract';
import { LRUCache } from 'lru-cache';
import robotsParser from 'robots-parser';
import type { Context } from '../../context';
import { intervals } from '../../util/intervals';
import type { Demand } from '../budget/demand';
import { SharedWork } from '../budget/sharedWork';
import { SourceError } from '../errors';
import { ROBOT_NAME, type Download } from './download';

// An hour at the usual interval.
const POLLS_PER_READING = 6;

type Rules = ReturnType<typeof robotsParser>;
export type RobotsCheck = (url: URL, demand: Demand) => Promise<void>;

/** `*.example.kr` stands for every host below example.kr. */
export function isListedHost(hostname: string, listed: string[]): boolean {
  return listed.some(entry =>
    entry.startsWith('*.')
      ? hostname.endsWith(entry.slice(1))
      : hostname === entry,
  );
}

/** Gives a check that rejects the addresses that robots.txt bars, following RFC 9309. */
export function createRobotsCheck(
  { settings, clock }: Pick<Context, 'settings' | 'clock'>,
  download: (url: string, demand: Demand) => Promise<Download>,
): RobotsCheck {
  const readings = new SharedWork();
  const rulesByOrigin = new LRUCache<string, Rules>({
    max: 10_000,
    ttl: Math.min(intervals({ settings }, POLLS_PER_READING), DAY),
    ttlResolution: 0,
    perf: clock,
  });

  async function readRules(origin: string, demand: Demand): Promise<Rules> {
    const url = `${origin}/robots.txt`;
    const { status, bytes } = await download(url, demand);
    if (status >= 500) {
      throw new SourceError('siteDown', `${url} answered ${status}.`);
    }
    const rules = robotsParser(url, status === 200 ? bytes.toString() : '');
    rulesByOrigin.set(origin, rules);
    return rules;
  }

  return async ({ origin, host, hostname, href, pathname }, demand) => {
    if (isListedHost(hostname, settings.ROBOTS_EXEMPT_HOSTS)) {
      return;
    }
    const rules =
      rulesByOrigin.get(origin) ??
      (await readings.join(origin, demand, joint => readRules(origin, joint)));
    if (rules.isDisallowed(href, ROBOT_NAME)) {
      throw new SourceError(
        'robots',
        `robots.txt of ${host} bars ${pathname}.`,
      );
    }
  };
}
