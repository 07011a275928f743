import type { IncomingHttpHeaders } from 'node:http';
import type { LookupFunction } from 'node:net';
import { gunzipSync } from 'node:zlib';
import { SECOND } from '@notice-board/contract';
import { Semaphore } from 'es-toolkit';
import { Agent, type Dispatcher } from 'undici';
import manifest from '../../../../package.json' with { type: 'json' };
import { SourceError } from '../errors';
import type { PageRequest } from './types';

export const ROBOT_NAME = 'SchoolNoticeBoard';
const HEADERS = {
  'user-agent': `Mozilla/5.0 (compatible; ${ROBOT_NAME}/${manifest.version})`,
  'accept-encoding': 'gzip',
  'accept-language': 'ko',
  accept: '*/*',
};
const FORM_HEADERS = {
  ...HEADERS,
  'content-type': 'application/x-www-form-urlencoded',
};
// Only a few answers at a time may grow large, so many endless ones cannot fill the memory.
const LARGE_BYTES = 512 * 1024;
const LARGE_AT_ONCE = 3;

type Message = Pick<PageRequest, 'form' | 'headers'>;

export interface Download {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
}

/** One exchange with a server, within a deadline and a size. */
export class Downloader {
  private readonly agent: Agent;
  private readonly largeAnswers = new Semaphore(LARGE_AT_ONCE);

  constructor(
    lookup: LookupFunction,
    private readonly timeoutSeconds: number,
  ) {
    this.agent = new Agent({ connect: { lookup, autoSelectFamily: true } });
  }

  async download(url: URL, sent: Message, maxBytes: number): Promise<Download> {
    const deadline = performance.now() + this.timeoutSeconds * SECOND;
    const attempt = (): Promise<Download> =>
      this.exchange(url, sent, maxBytes, deadline);
    try {
      // A server may close a kept-alive connection just as we use it again.
      const answer = await attempt().catch(error =>
        ['UND_ERR_SOCKET', 'ECONNRESET'].includes(error.code)
          ? attempt()
          : Promise.reject(error),
      );
      return answer.headers['content-encoding'] === 'gzip' &&
        answer.bytes.length > 0
        ? {
            ...answer,
            bytes: gunzipSync(answer.bytes, { maxOutputLength: maxBytes }),
          }
        : answer;
    } catch (cause) {
      const { code, message } = cause as NodeJS.ErrnoException;
      throw cause instanceof SourceError
        ? cause
        : new SourceError(
            'siteDown',
            `${url.host} failed: ${message || code}`,
            { cause },
          );
    }
  }

  close(): Promise<void> {
    return this.agent.destroy();
  }

  private exchange(
    url: URL,
    { form, headers: extraHeaders }: Message,
    maxBytes: number,
    deadline: number,
  ): Promise<Download> {
    let timer: NodeJS.Timeout;
    let largeSlot: Promise<void> | undefined;
    return new Promise<Download>((resolve, reject) => {
      const chunks: Buffer[] = [];
      let size = 0;
      let head = { status: 0, headers: {} };
      let request: Dispatcher.DispatchController | undefined;
      let refusal: SourceError | undefined;
      const giveUp = (error: SourceError): void => {
        refusal = error;
        chunks.length = 0;
        reject(error);
        request?.abort(error);
      };
      timer = setTimeout(
        () =>
          giveUp(
            new SourceError(
              'siteDown',
              `${url.host} did not answer within ${this.timeoutSeconds} s.`,
            ),
          ),
        Math.ceil(deadline - performance.now()),
      );
      this.agent.dispatch(
        {
          origin: url.origin,
          path: url.pathname + url.search,
          method: form ? 'POST' : 'GET',
          headers: { ...(form ? FORM_HEADERS : HEADERS), ...extraHeaders },
          body: form && new URLSearchParams(form).toString(),
        },
        {
          onRequestStart: controller => {
            request = controller;
            if (refusal) {
              controller.abort(refusal);
            }
          },
          onResponseStart: (_controller, status, headers) => {
            head = { status, headers };
          },
          onResponseData: (controller, chunk) => {
            chunks.push(chunk);
            size += chunk.length;
            if (size > maxBytes) {
              giveUp(
                new SourceError(
                  'notUnderstood',
                  `The answer is over ${maxBytes} bytes.`,
                  { tooLarge: true },
                ),
              );
            } else if (size > LARGE_BYTES && !largeSlot) {
              controller.pause();
              largeSlot = this.largeAnswers
                .acquire()
                .then(() => (refusal ? undefined : controller.resume()));
            }
          },
          onResponseEnd: () =>
            resolve({ ...head, bytes: Buffer.concat(chunks, size) }),
          onResponseError: (_controller, error) => reject(error),
        },
      );
    }).finally(() => {
      clearTimeout(timer);
      void largeSlot?.then(() => this.largeAnswers.release());
    });
  }
}
