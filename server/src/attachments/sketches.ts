import { clamp } from 'es-toolkit';
import { sql, type RawBuilder, type SqlBool } from 'kysely';
import type { Db } from '../db/database';
import { isSqlite } from '../db/prepared';

// A sketch is a Bloom filter of a text's characters and pairs of characters, which SQL can test.
// Sketches are stored, so a change to how bits are chosen needs a migration.

const BITS_PER_GRAM = 3;
// SQLite can read a byte as a number only while it is ASCII.
const BITS_PER_BYTE = 7;
// A longer row would spill out of SQLite's B-tree.
const MOST_BYTES = 900;
const MOST_GRAMS_TESTED = 6;

/** Pairs first, since they rule out more. */
function gramsOf(forms: string[]): number[] {
  const [pairs, singles] = [new Set<number>(), new Set<number>()];
  for (const form of forms) {
    for (let at = 0; at < form.length; at++) {
      singles.add(form.charCodeAt(at));
      if (at > 0) {
        pairs.add((form.charCodeAt(at - 1) << 16) | form.charCodeAt(at));
      }
    }
  }
  return [...pairs, ...singles];
}

function forEachBit(
  grams: number[],
  visit: (place: number, mask: number) => void,
): void {
  for (let hash of grams) {
    for (let count = 0; count < BITS_PER_GRAM; count++) {
      hash = Math.imul(hash ^ (hash >>> 15), 0x9e3779b1) >>> 0;
      visit(hash >>> 12, 1 << (hash % BITS_PER_BYTE));
    }
  }
}

/** Takes texts in their search form. */
export function sketchOf(forms: string[]): Buffer {
  const grams = gramsOf(forms);
  // At one length, a word whose bits fall on common ones would slip through every long text.
  const most = MOST_BYTES - (grams.length % 50);
  const sketch = Buffer.alloc(clamp(grams.length, 1, most));
  forEachBit(grams, (place, mask) => {
    const at = place % sketch.length;
    sketch[at] = (sketch[at] ?? 0) | mask;
  });
  return sketch;
}

/** For a query on `noticeSketches`: true for every text with all the words, and for few others. */
export function mayHoldWords(db: Db, words: string[]): RawBuilder<SqlBool> {
  const tests = [sql`true`];
  forEachBit(gramsOf(words).slice(0, MOST_GRAMS_TESTED), (place, mask) => {
    const byte = isSqlite(db)
      ? sql`unicode(substr(sketch, ${place} % length(sketch) + 1, 1))`
      : sql`get_byte(sketch, ${place} % length(sketch))`;
    tests.push(sql`(${byte} & ${mask}) > 0`);
  });
  return sql`${sql.join(tests, sql` and `)}`;
}
