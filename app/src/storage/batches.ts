import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { chunk } from 'es-toolkit';

// Each key is an SQL variable, and SQLite on Android 11 and older allows 999.
const KEYS_AT_ONCE = 500;

/** In UTF-16 units, of at most 3 bytes each. Android cannot read back a value of 2 MB. */
export const MOST_VALUE_LENGTH = 300_000;

export type StoredText = [key: string, text: string];

/** Leaves out the keys that hold nothing. */
export async function readTexts(
  storage: AsyncStorage,
  keys: string[],
): Promise<StoredText[]> {
  const texts: [string, string | null][] = [];
  for (const batch of chunk(keys, KEYS_AT_ONCE)) {
    texts.push(...Object.entries(await storage.getMany(batch)));
  }
  return texts.filter((entry): entry is StoredText => entry[1] !== null);
}

export async function writeTexts(
  storage: AsyncStorage,
  texts: StoredText[],
): Promise<void> {
  for (const batch of chunk(texts, KEYS_AT_ONCE)) {
    await storage.setMany(Object.fromEntries(batch));
  }
}

export async function removeKeys(
  storage: AsyncStorage,
  keys: string[],
): Promise<void> {
  for (const batch of chunk(keys, KEYS_AT_ONCE)) {
    await storage.removeMany(batch);
  }
}
