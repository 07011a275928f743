import type { IncomingHttpHeaders } from 'node:http';
import { DAY, MINUTE, SECOND } from '@notice-board/contract';

const USUAL_PAUSE = MINUTE;

/** Of a repeated header, browsers take the first. */
export function firstHeader(
  headers: IncomingHttpHeaders,
  name: string,
): string | undefined {
  const value = headers[name];
  return Array.isArray(value) ? value[0] : value;
}

/** Headers arrive as Latin-1, so raw Hangul in any encoding goes back as the bytes that it came in. */
export function redirectAddress(
  headers: IncomingHttpHeaders,
): string | undefined {
  return firstHeader(headers, 'location')?.replace(
    /[\x80-\xff]/g,
    byte => `%${byte.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** The instant until which a refusal asks us to stay away. */
export function pauseEnd(
  status: number,
  headers: IncomingHttpHeaders,
  now: number,
): number | undefined {
  const header =
    (status >= 400 && firstHeader(headers, 'retry-after')?.trim()) || '';
  const named = /^\d+$/.test(header)
    ? now + Number(header) * SECOND
    : Date.parse(header);
  if (named > now) {
    return Math.min(named, now + DAY);
  }
  return status === 429 ? now + USUAL_PAUSE : undefined;
}
