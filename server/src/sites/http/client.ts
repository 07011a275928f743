import { DAY, SECOND, type UnavailableReason } from '@notice-board/contract';
import { CookieJar } from 'tough-cookie';
import type { Context } from '../../context';
import { webUrl } from '../../html/urls';
import { Budget } from '../budget/budget';
import type { Demand } from '../budget/demand';
import { SourceError } from '../errors';
import type { Answer, PageRequest } from './types';
import { createAddresses, type Addresses } from './addresses';
import { Downloader, type Download } from './download';
import { createRobotsCheck } from './robots';

export const MOST_PAGE_BYTES = 20 * 1024 * 1024;
const MOST_REDIRECTS = 6;
const REDIRECTS = [301, 302, 303, 307, 308];
const REASON_BY_STATUS: Record<number, UnavailableReason> = {
  401: 'loginNeeded',
  403: 'loginNeeded',
  404: 'removed',
  410: 'removed',
};

/** The only way out to school sites. */
export class SiteClient {
  readonly budget: Budget;
  readonly addresses: Addresses;
  private readonly downloader: Downloader;
  private readonly checkRobots: (url: URL) => Promise<void>;
  private readonly retryAtByOrigin = new Map<string, number>();

  constructor(private readonly context: Pick<Context, 'settings' | 'clock'>) {
    const { settings } = context;
    this.budget = new Budget(settings.SOURCE_REQUESTS_PER_SECOND);
    this.addresses = createAddresses(settings.ALLOW_PRIVATE_SOURCES);
    this.downloader = new Downloader(
      this.addresses.lookup,
      settings.SOURCE_TIMEOUT_SECONDS,
    );
    this.checkRobots = createRobotsCheck(context, url =>
      this.follow({ url }, { lane: 'poll' }, MOST_PAGE_BYTES),
    );
  }

  async fetch(
    demand: Demand | 'parentWaiting',
    request: PageRequest,
    maxBytes = MOST_PAGE_BYTES,
  ): Promise<Answer> {
    const { url, status, headers, bytes } = await this.follow(
      request,
      demand === 'parentWaiting' ? { lane: 'poll' } : demand,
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
      validator: (headers.etag ?? headers['last-modified'])?.toString(),
      notModified,
    };
  }

  async close(): Promise<void> {
    this.budget.close();
    await this.downloader.close();
  }

  private async follow(
    request: PageRequest,
    demand: Demand,
    maxBytes: number,
    permit?: (url: URL) => Promise<void>,
  ): Promise<Download & { url: string }> {
    let url = webUrl(request.url);
    let { form, cookies } = request;
    for (let hop = 0; url && hop <= MOST_REDIRECTS; hop++) {
      const server = await this.addresses.serverOf(url.hostname);
      await permit?.(url);
      await this.budget.turn(server, url.hostname, demand);
      this.refuseBeforeRetryAfter(url);
      const cookie = cookies?.getCookieStringSync(url.href);
      const answer = await this.downloader.download(
        url,
        { form, headers: { ...request.headers, ...(cookie && { cookie }) } },
        maxBytes,
      );
      for (const line of [answer.headers['set-cookie'] ?? []].flat()) {
        (cookies ??= new CookieJar()).setCookieSync(line, url.href, {
          ignoreError: true,
        });
      }
      this.noteRetryAfter(url, answer);
      if (!REDIRECTS.includes(answer.status) || !answer.headers.location) {
        return { ...answer, url: url.href };
      }
      url = webUrl(answer.headers.location.toString(), url);
      form = answer.status >= 307 ? form : undefined;
    }
    throw new SourceError(
      'notUnderstood',
      `"${request.url}" does not lead to a web page.`,
    );
  }

  private noteRetryAfter(url: URL, { status, headers }: Download): void {
    const header = headers['retry-after']?.toString();
    if (header && status >= 400) {
      const now = this.context.clock.now();
      const named = /^\d+$/.test(header)
        ? now + Number(header) * SECOND
        : Date.parse(header);
      this.retryAtByOrigin.set(url.origin, Math.min(named, now + DAY));
      this.refuseBeforeRetryAfter(url);
    }
  }

  private refuseBeforeRetryAfter(url: URL): void {
    const retryAt = this.retryAtByOrigin.get(url.origin);
    if (retryAt && retryAt > this.context.clock.now()) {
      throw new SourceError(
        'siteDown',
        `${url.host} asked us to wait until ${new Date(retryAt).toISOString()}.`,
        { retryAt },
      );
    }
  }
}
