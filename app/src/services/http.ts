import {
  DEVICE_ID_HEADER,
  errorBodySchema,
  SECOND,
  type ErrorBody,
} from '@notice-board/contract';
import axios, { type AxiosRequestConfig } from 'axios';
import { currentLocale } from '../i18n';
import { BACKEND_URL } from './backendUrl';
import { deviceId } from './identity';

export const SLOW_CALL = 15 * SECOND;

// XMLHttpRequest, since on Android fetch resolves through a timer, and timers pause in the background.
export const httpClient = axios.create({
  baseURL: BACKEND_URL,
  timeout: SLOW_CALL,
  adapter: 'xhr',
});

export type Call = Pick<
  AxiosRequestConfig,
  'url' | 'method' | 'params' | 'data' | 'timeout' | 'signal'
>;

/** `offline` means no network, a timeout or a 5xx. Anything else is the server's refusal. */
export type Failure = { offline: boolean } & Partial<ErrorBody>;

export type Outcome<Data> =
  { data: Data; error?: undefined } | { error: Failure; data?: undefined };

export async function send<Data>(call: Call): Promise<Outcome<Data>> {
  try {
    const { data, status } = await httpClient.request<Data>({
      ...call,
      headers: {
        [DEVICE_ID_HEADER]: await deviceId(),
        'accept-language': currentLocale(),
      },
    });
    // A Wi-Fi sign-in page answers 200 too.
    return status === 204 || typeof data === 'object'
      ? { data }
      : { error: { offline: true } };
  } catch (error) {
    const response = axios.isAxiosError(error) ? error.response : undefined;
    const refusal =
      response && response.status < 500
        ? errorBodySchema.safeParse(response.data).data
        : undefined;
    return { error: { offline: !refusal, ...refusal } };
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
