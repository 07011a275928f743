export interface PageRequest {
  url: string;
  /** Makes it a POST of these fields. */
  form?: Record<string, string>;
}

export interface Answer {
  /** After redirects. */
  url: string;
  bytes: Buffer;
  contentType?: string;
}

export type Fetch = (
  request: PageRequest,
  maxBytes?: number,
) => Promise<Answer>;
