import type { UnavailableReason } from '@notice-board/contract';

/** Every failure to read a school site is one of these. */
export class SourceError extends Error {
  /** The instant that the site's Retry-After named. No request reaches it before then. */
  readonly retryAt?: number;
  /** The answer is past one of our limits, so asking again is of no use. */
  readonly tooLarge: boolean;

  constructor(
    readonly reason: UnavailableReason,
    message: string,
    options?: ErrorOptions & { retryAt?: number; tooLarge?: boolean },
  ) {
    super(message, options);
    this.retryAt = options?.retryAt;
    this.tooLarge = options?.tooLarge ?? false;
  }
}

/** A request has not had its turn in our own queue. That says nothing of the site. */
export class QueuedError extends Error {
  constructor() {
    super('The request has not had its turn.');
  }
}

/** For a `catch` of work that is simply done later when it loses its place in line. */
export function ignoreQueued(error: unknown): undefined {
  if (error instanceof QueuedError) {
    return undefined;
  }
  throw error;
}

/** For a `catch` that expects a site's failure. Our own faults pass through. */
export function asSourceError(error: unknown): SourceError {
  if (error instanceof SourceError) {
    return error;
  }
  throw error;
}
