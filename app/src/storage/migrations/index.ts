import type { StoredText } from '../batches';
import { toOwnFormat } from './002-own-format';

/** Turns one value of the format before it into values of its own. Throws when it cannot be read. */
type Migration = (stored: StoredText) => StoredText[];

/** A released step is never edited. The first leads from format 1 to format 2. */
const MIGRATIONS: Migration[] = [toOwnFormat];

export const FORMAT = MIGRATIONS.length + 1;

export function migrate(format: number, stored: StoredText): StoredText[] {
  return MIGRATIONS.slice(format - 1).reduce(
    (texts, step) => texts.flatMap(step),
    [stored],
  );
}
