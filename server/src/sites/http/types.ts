import type { CookieJar } from 'tough-cookie';

export interface PageRequest {
  url: string;
  /** Makes it a POST of these fields. */
  form?: Record<string, string>;
  /** With names in lower case, such as `referer`. */
  headers?: Record<string, string>;
  /** A visitor's session. Without one, cookies last for this request's redirects. */
  cookies?: CookieJar;
}

export interface Answer {
  /** After redirects. */
  url: string;
  bytes: Buffer;
  contentType?: string;
  /** The ETag, or else Last-Modified. */
  validator?: string;
  /** A conditional request got a 304, and no bytes. */
  notModified?: boolean;
}

export type Fetch = (
  request: PageRequest,
  maxBytes?: number,
) => Promise<Answer>;
