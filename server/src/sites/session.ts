import { LRUCache } from 'lru-cache';
import { CookieJar } from 'tough-cookie';
import { yieldToEventLoop } from '../util/waiting';
import type { Answer, Fetch, PageRequest } from './http/types';
import { parsePage, type Page } from './pages/page';
import { cookiesSetBy, forwardsOf } from './pages/stubs';

const MOST_SESSIONS = 30_000;
const LONGEST_STUB = 4096;

/** The form on a board's page, on a site where its list and posts are asked for with it. */
export interface BoardForm {
  url: string;
  inputs: Record<string, string>;
}

/** What a visitor's browser holds between requests. */
interface Session {
  cookies: CookieJar;
  boardForm?: BoardForm;
}

export type Sessions = LRUCache<string, Session>;

/** One for each board, by its locator: a site may remember which board its visitor opened last. */
export function createSessions(): Sessions {
  return new LRUCache({ max: MOST_SESSIONS, memoMethod: newSession });
}

function newSession(): Session {
  return { cookies: new CookieJar() };
}

/** Lets waiting calls go first, since a page takes milliseconds to parse. */
export async function parseInTurn(answer: Answer): Promise<Page> {
  await yieldToEventLoop();
  return parsePage(answer);
}

/** Requests that are made in one session. */
export class Visit {
  constructor(
    private readonly send: Fetch,
    readonly now: number,
    readonly session = newSession(),
  ) {}

  /** A site that checks for cookies gives one, and sends its visitor back to the same address. */
  async fetch(request: PageRequest, maxBytes?: number): Promise<Answer> {
    const { cookies } = this.session;
    const answer = await this.send({ ...request, cookies }, maxBytes);
    if (
      answer.bytes.length > LONGEST_STUB ||
      !/location|refresh/i.test(answer.bytes.toString('latin1'))
    ) {
      return answer;
    }
    const stub = parsePage(answer);
    for (const cookie of cookiesSetBy(stub)) {
      cookies.setCookieSync(cookie, answer.url, { ignoreError: true });
    }
    return forwardsOf(stub)[0]?.href === answer.url &&
      cookies.getCookieStringSync(answer.url)
      ? this.send({ ...request, cookies }, maxBytes)
      : answer;
  }

  open(request: PageRequest): Promise<Page> {
    return this.fetch(request).then(parseInTurn);
  }
}
