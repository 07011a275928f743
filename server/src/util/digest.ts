import { webcrypto } from 'node:crypto';

/** Computed off the main thread, since a file may have tens of megabytes. */
export async function digestOf(bytes: Uint8Array): Promise<string> {
  const digest = await webcrypto.subtle.digest('SHA-256', bytes);
  return Buffer.from(digest).toString('base64url');
}
