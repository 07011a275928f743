import { constants as tls } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';
import type { LookupFunction } from 'node:net';
import { promisify } from 'node:util';
import { unzip, constants as zlib } from 'node:zlib';
import { SECOND } from '@notice-board/contract';
import { Semaphore } from 'es-toolkit';
import { Agent, type Dispatcher } from 'undici';
import manifest from '../../../../package.json' with { type: 'json' };
import { QueuedError, SourceError } from '../errors';
import { describeFailure } from './causes';
import { firstHeader } from './headers';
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
// As much as Chromium takes.
const MOST_HEADER_BYTES = 256 * 1024;
// Only a few answers at a time may grow large, so many endless ones cannot fill the memory.
const LARGE_BYTES = 512 * 1024;
const LARGE_AT_ONCE = 3;

export interface Exchange extends Pick<PageRequest, 'form' | 'headers'> {
  url: URL;
  maxBytes: number;
}

export interface Download {
  status: number;
  headers: IncomingHttpHeaders;
  bytes: Buffer;
}

export function wasCutOff({ cause }: { cause?: { code?: string } }): boolean {
  return ['UND_ERR_SOCKET', 'ECONNRESET'].includes(cause?.code ?? '');
}

function tooLarge(maxBytes: number): SourceError {
  return new SourceError(
    'notUnderstood',
    `The answer is larger than ${maxBytes} bytes.`,
    { tooLarge: true },
  );
}

async function unpack(
  { headers, bytes }: Download,
  maxBytes: number,
): Promise<Buffer> {
  return /gzip|deflate/i.test(firstHeader(headers, 'content-encoding') ?? '')
    ? promisify(unzip)(bytes, {
        maxOutputLength: maxBytes,
        finishFlush: zlib.Z_SYNC_FLUSH,
      }).catch(error =>
        Promise.reject(
          error.code === 'ERR_BUFFER_TOO_LARGE' ? tooLarge(maxBytes) : error,
        ),
      )
    : bytes;
}

/** One exchange with a server, within a deadline and a size. */
export class Downloader {
  private readonly agent: Agent;
  private readonly largeAnswers = new Semaphore(LARGE_AT_ONCE);

  constructor(
    lookup: LookupFunction,
    private readonly timeoutSeconds: number,
  ) {
    this.agent = new Agent({
      maxHeaderSize: MOST_HEADER_BYTES,
      connect: {
        lookup,
        autoSelectFamily: true,
        rejectUnauthorized: true,
        // Like browsers, accept a server that predates RFC 5746.
        secureOptions: tls.SSL_OP_LEGACY_SERVER_CONNECT,
      },
    });
  }

  async download(exchange: Exchange): Promise<Download> {
    try {
      const answer = await this.receive(exchange);
      return { ...answer, bytes: await unpack(answer, exchange.maxBytes) };
    } catch (cause) {
      // A request that our own shutdown cut off says nothing of the site.
      if (this.agent.destroyed) {
        throw new QueuedError();
      }
      throw cause instanceof SourceError
        ? cause
        : new SourceError(
            'siteDown',
            `${exchange.url.host} failed: ${describeFailure(cause as Error)}`,
            { cause },
          );
    }
  }

  close(): Promise<void> {
    return this.agent.destroy();
  }

  private receive({
    url,
    form,
    headers: extraHeaders,
    maxBytes,
  }: Exchange): Promise<Download> {
    let timer: NodeJS.Timeout;
    let largeSlot: Promise<void> | undefined;
    let ended = false;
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
      const timeOut = (): void =>
        giveUp(
          new SourceError(
            'siteDown',
            `${url.host} did not answer within ${this.timeoutSeconds} s.`,
          ),
        );
      const deadline = performance.now() + this.timeoutSeconds * SECOND;
      timer = setTimeout(timeOut, this.timeoutSeconds * SECOND);
      /** The wait is our own, so the site's time stands still. */
      const waitForLargeSlot = async (): Promise<void> => {
        const timeLeft = deadline - performance.now();
        clearTimeout(timer);
        request?.pause();
        await this.largeAnswers.acquire();
        if (!ended) {
          timer = setTimeout(timeOut, timeLeft);
          request?.resume();
        }
      };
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
          onResponseData: (_controller, chunk) => {
            chunks.push(chunk);
            size += chunk.length;
            if (size > maxBytes) {
              giveUp(tooLarge(maxBytes));
            } else if (size > LARGE_BYTES) {
              largeSlot ??= waitForLargeSlot();
            }
          },
          onResponseEnd: () =>
            resolve({ ...head, bytes: Buffer.concat(chunks, size) }),
          onResponseError: (_controller, error) => reject(error),
        },
      );
    }).finally(() => {
      ended = true;
      clearTimeout(timer);
      void largeSlot?.then(() => this.largeAnswers.release());
    });
  }
}
