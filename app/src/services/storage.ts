import AsyncStorage, {
  createAsyncStorage,
} from '@react-native-async-storage/async-storage';
import { attempt } from 'es-toolkit';
import type { z } from 'zod';

/** What cannot be fetched again. Only this default storage is kept out of iCloud backups. */
export const durableStorage = AsyncStorage;

/** A database of its own, so that losing it costs nothing else. A new format takes a new key prefix. */
export const cacheStorage = createAsyncStorage('cache');

/** Undefined for a value that is missing or damaged. */
export function parseStored<Value>(
  schema: z.ZodType<Value>,
  text: string | null | undefined,
): Value | undefined {
  const [, value] = attempt(() => JSON.parse(text ?? ''));
  return schema.safeParse(value).data;
}
