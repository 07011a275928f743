import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { attempt, sortBy } from 'es-toolkit';
import type { z } from 'zod';
import { oneAtATime } from '../utils/oneAtATime';
import { readTexts, removeKeys, writeTexts, type StoredText } from './batches';
import { FORMAT, migrate } from './migrations';

export type Entry = [name: string, value: unknown];

export interface StoredValues {
  /** The sound values whose names start with the prefix, by the rest of their name. */
  take<Value>(prefix: string, schema: z.ZodType<Value>): Record<string, Value>;
  /** The names of the values that could not be migrated or taken. */
  unreadable: string[];
}

interface MirrorOptions {
  keepsUnreadable: boolean;
  /** What to store in a value's place. It is asked only for values that changed. */
  fit?: (entry: Entry) => unknown;
}

const KEY = /^v(\d+)\/(.+)$/;
const UNWRITTEN = Symbol('unwritten');

const keyOf = (name: string): string => `v${FORMAT}/${name}`;

export function entriesUnder(prefix: string, values: object): Entry[] {
  return Object.entries(values).map(([name, value]) => [prefix + name, value]);
}

/**
 * Keeps a storage equal to a set of values, and writes only those whose identity changed. Only a
 * single value is written atomically, so nothing is removed before what replaces it is stored.
 */
export class StorageMirror {
  private stored = new Map<string, unknown>();
  private toSetAside: StoredText[] = [];
  private outdatedKeys: string[] = [];
  private readonly inTurn = oneAtATime();

  constructor(
    private readonly storage: AsyncStorage,
    private readonly options: MirrorOptions,
  ) {}

  /** Migrates in memory, so the app opens on a full disk too. The next write stores the result. */
  read(): Promise<StoredValues> {
    return this.inTurn(async () => {
      const found = await this.readKnownFormats();
      const unreadable: string[] = [];
      const setAside = (key: string, name: string, text: string): void => {
        unreadable.push(name);
        if (this.options.keepsUnreadable) {
          this.toSetAside.push([`unreadable/${Date.now()}/${key}`, text]);
        }
      };
      this.stored = new Map();
      this.toSetAside = [];
      this.outdatedKeys = found
        .filter(({ format }) => format < FORMAT)
        .map(({ key }) => key);

      // After a migration that was cut short, a value of the newer format wins.
      const current = new Map<string, { text: string; isWritten: boolean }>();
      for (const { key, format, name, text } of sortBy(found, ['format'])) {
        const [, migrated] = attempt(() => migrate(format, [name, text]));
        if (!migrated) {
          setAside(key, name, text);
        }
        migrated?.forEach(([newName, newText]) =>
          current.set(newName, { text: newText, isWritten: format === FORMAT }),
        );
      }

      const take: StoredValues['take'] = (prefix, schema) =>
        Object.fromEntries(
          [...current]
            .filter(([name]) => name.startsWith(prefix))
            .flatMap(([name, { text, isWritten }]) => {
              const [, value] = attempt(() => schema.parse(JSON.parse(text)));
              this.stored.set(name, isWritten ? value : UNWRITTEN);
              if (value === null) {
                setAside(keyOf(name), name, text);
              }
              return value === null ? [] : [[name.slice(prefix.length), value]];
            }),
        );
      return { take, unreadable };
    });
  }

  write(entriesNow: () => Entry[]): Promise<void> {
    return this.inTurn(async () => {
      const { storage, stored } = this;
      const { fit = ([, value]: Entry) => value } = this.options;
      const wanted = new Map(entriesNow());
      const changed = [...wanted].filter(
        ([name, value]) => stored.get(name) !== value,
      );
      const dropped = [...stored.keys()].filter(name => !wanted.has(name));
      // A write that fails may have stored any part of itself.
      [...dropped, ...changed.map(([name]) => name)].forEach(name =>
        stored.set(name, UNWRITTEN),
      );
      await writeTexts(storage, this.toSetAside);
      this.toSetAside = [];
      await writeTexts(
        storage,
        changed.map(entry => [keyOf(entry[0]), JSON.stringify(fit(entry))]),
      );
      await removeKeys(storage, [...dropped.map(keyOf), ...this.outdatedKeys]);
      this.outdatedKeys = [];
      this.stored = wanted;
    });
  }

  /** Also removes values set aside, and those of unknown names. It removes first, which a full disk allows. */
  async keepOnly(entriesNow: () => Entry[]): Promise<void> {
    await this.inTurn(async () => {
      const wanted = new Set(entriesNow().map(([name]) => keyOf(name)));
      const keys = await this.storage.getAllKeys();
      await removeKeys(
        this.storage,
        keys.filter(key => !wanted.has(key)),
      );
    });
    await this.write(entriesNow);
  }

  private async readKnownFormats(): Promise<
    { key: string; format: number; name: string; text: string }[]
  > {
    const keys = (await this.storage.getAllKeys()).filter(key => KEY.test(key));
    return (await readTexts(this.storage, keys))
      .map(([key, text]) => {
        const [, format, name = ''] = KEY.exec(key) ?? [];
        return { key, format: Number(format), name, text };
      })
      .filter(({ format }) => format <= FORMAT);
  }
}
