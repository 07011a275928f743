import type { UnavailableReason } from '@notice-board/contract';
import { CookieJar } from 'tough-cookie';
import type { Clock, Context } from '../../context';
import { webUrl } from '../../html/urls';
import { Budget } from '../budget/budget';
import { JointDemand, type Demand } from '../budget/demand';
import { SourceError } from '../errors';
import { siteKeyOf } from '../platforms';
import { createAddresses, type Addresses } from './addresses';
import {
  Downloader,
  wasCutOff,
  type Download,
  type Exchange,
} from './download';
import { firstHeader, pauseEnd, redirectAddress } from './headers';
import { createRobotsCheck, type RobotsCheck } from './robots';
import type { Answer, PageRequest } from './types';

export const MOST_PAGE_BYTES = 20 * 1024 * 1024;
const MOST_REDIRECTS = 10;
const REDIRECTS = [301, 302, 303, 307, 308];
const REASON_BY_STATUS: Record<number, UnavailableReason> = {
  401: 'loginNeeded',
  403: 'loginNeeded',
  404: 'removed',
  410: 'removed',
};

function whileAtSite(
  demand: Demand,
  download: Promise<Download>,
): Promise<Download> {
  const ends: ((() => void) | undefined)[] = [];
  const stopWatching = JointDemand.watch(demand, asker =>
    ends.push(asker.onAtSite?.()),
  );
  return download.finally(() =>
    [stopWatching, ...ends].forEach(end => end?.()),
  );
}

/** The only way out to school sites. */
export class SiteClient {
  readonly budget: Budget;
  readonly addresses: Addresses;
  private readonly clock: Clock;
  private readonly downloader: Downloader;
  readonly checkRobots: RobotsCheck;

  constructor({ settings, clock }: Pick<Context, 'settings' | 'clock'>) {
    this.clock = clock;
    this.budget = new Budget(settings.SOURCE_REQUESTS_PER_SECOND, clock);
    this.addresses = createAddresses(settings.ALLOW_PRIVATE_SOURCES);
    this.downloader = new Downloader(
      this.addresses.lookup,
      settings.SOURCE_TIMEOUT_SECONDS,
    );
    this.checkRobots = createRobotsCheck({ settings, clock }, (url, demand) =>
      this.follow(demand, { url }, MOST_PAGE_BYTES),
    );
  }

  async fetch(
    demand: Demand,
    request: PageRequest,
    maxBytes = MOST_PAGE_BYTES,
  ): Promise<Answer> {
    const { url, status, headers, bytes } = await this.follow(
      demand,
      request,
      maxBytes,
      this.checkRobots,
    );
    const notModified = status === 304;
    if (status !== 200 && !notModified) {
      throw new SourceError(
        REASON_BY_STATUS[status] ?? 'siteDown',
        `${url} answered ${status}.`,
      );
    }
    return {
      url,
      bytes,
      contentType: headers['content-type']?.toString(),
      validator:
        firstHeader(headers, 'etag') ?? firstHeader(headers, 'last-modified'),
      notModified,
    };
  }

  async close(): Promise<void> {
    this.budget.close();
    await this.downloader.close();
  }

  private async follow(
    demand: Demand,
    request: PageRequest,
    maxBytes: number,
    permit?: RobotsCheck,
  ): Promise<Download & { url: string }> {
    let url = webUrl(request.url);
    let { form, cookies } = request;
    for (let hop = 0; url && hop <= MOST_REDIRECTS; hop++) {
      await permit?.(url, demand);
      const cookie = cookies?.getCookieStringSync(url.href);
      const headers = { ...request.headers, ...(cookie && { cookie }) };
      const exchange = { url, form, headers, maxBytes };
      // A server may close a kept-alive connection just as we use it again.
      const answer = await this.sendInTurn(demand, exchange).catch(error =>
        wasCutOff(error)
          ? this.sendInTurn(demand, exchange)
          : Promise.reject(error),
      );
      for (const line of [answer.headers['set-cookie'] ?? []].flat()) {
        cookies ??= new CookieJar();
        cookies.setCookieSync(line, url.href, { ignoreError: true });
      }
      const next =
        REDIRECTS.includes(answer.status) && redirectAddress(answer.headers);
      if (!next) {
        return { ...answer, url: url.href };
      }
      url = webUrl(next, url);
      form = answer.status >= 307 ? form : undefined;
    }
    throw new SourceError(
      'notUnderstood',
      `"${request.url}" does not lead to a web page.`,
    );
  }

  private async sendInTurn(
    demand: Demand,
    exchange: Exchange,
  ): Promise<Download> {
    const { url } = exchange;
    const site = siteKeyOf(url);
    const server = await this.addresses.serverOf(url.hostname);
    this.refuseWhilePaused(site);
    await this.budget.turn(server, url.hostname, demand);
    this.refuseWhilePaused(site);
    const answer = await whileAtSite(
      demand,
      this.downloader.download(exchange),
    );
    const until = pauseEnd(answer.status, answer.headers, this.clock.now());
    if (until) {
      this.budget.pauses.add({
        site,
        until,
        slowsServer: answer.status === 429 ? server : null,
      });
      this.refuseWhilePaused(site);
    }
    return answer;
  }

  private refuseWhilePaused(site: string): void {
    const retryAt = this.budget.pauses.endOf(site);
    if (retryAt) {
      throw new SourceError(
        'siteDown',
        `${site} asked us to wait until ${new Date(retryAt).toISOString()}.`,
        { retryAt },
      );
    }
  }
}
