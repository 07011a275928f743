import { hash } from 'node:crypto';

/** An id that comes out the same for the same thing, so that it outlives a purge or a lost database. */
export function shortHash(...parts: string[]): string {
  return hash('sha256', parts.join('\n'), 'base64url').slice(0, 16);
}
