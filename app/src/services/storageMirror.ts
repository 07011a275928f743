import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { oneAtATime } from '../utils/oneAtATime';
import { parseStored } from './storage';

export type Entry = [key: string, value: unknown];

/** Gives the sound values under a prefix, by the rest of their key. */
type Taker = <Value>(
  prefix: string,
  schema: z.ZodType<Value>,
) => Record<string, Value>;

/** Keeps a storage equal to a set of values, and writes only those whose identity changed. */
export class StorageMirror {
  private stored = new Map<string, unknown>();
  private readonly inTurn = oneAtATime();

  constructor(private readonly storage: AsyncStorage) {}

  async read(keys: string[]): Promise<Taker> {
    const texts = keys.length > 0 ? await this.storage.getMany(keys) : {};
    this.stored = new Map(keys.map(key => [key, undefined]));
    return (prefix, schema) =>
      Object.fromEntries(
        keys
          .filter(key => key.startsWith(prefix))
          .flatMap(key => {
            const value = parseStored(schema, texts[key]);
            this.stored.set(key, value);
            return value === undefined
              ? []
              : [[key.slice(prefix.length), value]];
          }),
      );
  }

  write(entriesNow: () => Entry[]): Promise<void> {
    return this.inTurn(async () => {
      const wanted = new Map(entriesNow());
      const changed = [...wanted].filter(
        ([key, value]) => this.stored.get(key) !== value,
      );
      const dropped = [...this.stored.keys()].filter(key => !wanted.has(key));
      if (dropped.length > 0) {
        await this.storage.removeMany(dropped);
      }
      if (changed.length > 0) {
        await this.storage.setMany(
          Object.fromEntries(
            changed.map(([key, value]) => [key, JSON.stringify(value)]),
          ),
        );
      }
      this.stored = wanted;
    });
  }
}
