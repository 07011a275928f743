import {
  DEVICE_ID_HEADER,
  SECOND,
  type ErrorBody,
} from '@notice-board/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import { z } from 'zod';
import { currentLocale } from '../i18n';
import { BACKEND_URL } from './backendUrl';

export const SLOW_CALL = 15 * SECOND;

// XMLHttpRequest, since on Android fetch resolves through a timer, and timers pause in the background.
export const httpClient = axios.create({
  baseURL: BACKEND_URL,
  timeout: SLOW_CALL,
  adapter: 'xhr',
});

export interface Call extends Pick<
  AxiosRequestConfig,
  | 'url'
  | 'method'
  | 'params'
  | 'data'
  | 'timeout'
  | 'signal'
  | 'onDownloadProgress'
  | 'transformResponse'
> {
  /** Getting no answer is this call's own failure, and does not put the app offline. */
  failsAlone?: boolean;
}

// A newer server may give a code or a reason that this app does not know.
const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  reason: z.string().optional().catch(undefined),
});

export interface Failure extends Partial<ErrorBody> {
  /** No network, a timeout or a 5xx. Anything else is the server's refusal. */
  offline: boolean;
  /** Missing when no answer came. */
  status?: number;
  retryAfterMs?: number;
}

export type Outcome<Data> =
  { data: Data; error?: undefined } | { error: Failure; data?: undefined };

export const NO_ANSWER: Outcome<never> = { error: { offline: true } };

export async function send<Data>(
  call: Call,
  deviceId: string,
): Promise<Outcome<Data>> {
  try {
    const { data, status } = await httpClient.request<Data>({
      ...call,
      headers: {
        [DEVICE_ID_HEADER]: deviceId,
        'accept-language': currentLocale(),
      },
    });
    // A Wi-Fi sign-in page answers 200 too.
    return status === 204 || typeof data === 'object' ? { data } : NO_ANSWER;
  } catch (error) {
    const response = axios.isAxiosError(error) ? error.response : undefined;
    if (!response) {
      return NO_ANSWER;
    }
    const { status, data, headers } = response;
    const body = errorBodySchema.safeParse(data).data as ErrorBody | undefined;
    return {
      error: {
        ...body,
        status,
        offline: !body || status >= 500,
        retryAfterMs: Number(headers['retry-after']) * SECOND || undefined,
      },
    };
  }
}

/** RTK Query's error is ours, or that of an exception. */
export function failureOf(error: unknown): Failure | undefined {
  if (!error) {
    return undefined;
  }
  return typeof error === 'object' && 'offline' in error
    ? (error as Failure)
    : { offline: true };
}

/** A query's failure, which gives way to loading while it is tried again. */
export function standingFailureOf(query: {
  error?: unknown;
  isFetching: boolean;
}): Failure | undefined {
  return query.isFetching ? undefined : failureOf(query.error);
}
