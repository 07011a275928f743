import { resolve } from 'node:path';
import { isPostgresUrl, type Settings } from '../settings';

/** Shows which database a command used, without its password. */
export function databaseName({ DATABASE_URL }: Settings): string {
  const { host = '', pathname = '' } = URL.parse(DATABASE_URL) ?? {};
  return isPostgresUrl(DATABASE_URL)
    ? `postgres://${host}${pathname}`
    : resolve(DATABASE_URL);
}
