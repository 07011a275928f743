import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import { range, sortBy, sumBy } from 'es-toolkit';
import { oneAtATime } from '../utils/oneAtATime';
import { MOST_VALUE_LENGTH, removeKeys } from './batches';

const KEY = /^v1 (\d+) (\d+) 0 (\S+) (.+)$/;

interface Item {
  owner: string;
  name: string;
  length: number;
  serial: number;
}

const idOf = (owner: string, name: string): string =>
  `${encodeURIComponent(owner)} ${name}`;

// The keys describe their items, so there is no index that a kill could leave wrong.
const keysOf = ({ owner, name, length, serial }: Item): string[] =>
  range(Math.ceil(length / MOST_VALUE_LENGTH)).map(
    part => `v1 ${serial} ${length} ${part} ${idOf(owner, name)}`,
  );

/** Large texts under a limit on their total length. What was used longest ago makes room. */
export class Shelf {
  private readonly inTurn = oneAtATime();
  /** Least recently used first. */
  private known: Map<string, Item> | undefined;
  private serial = 0;
  private clearings = 0;

  constructor(
    private readonly storage: AsyncStorage,
    readonly mostLength: number,
  ) {}

  /** Counts as a use. Undefined when it is not here. */
  lengthOf(owner: string, name: string): Promise<number | undefined> {
    return this.inTurn(async () => (await this.use(owner, name))?.length);
  }

  read(owner: string, name: string): Promise<string | undefined> {
    return this.inTurn(async () => {
      const item = await this.use(owner, name);
      if (!item) {
        return undefined;
      }
      const parts = await this.storage.getMany(keysOf(item));
      const text = keysOf(item)
        .map(key => parts[key])
        .join('');
      return text.length === item.length ? text : undefined;
    });
  }

  /** Take it before a download starts: it writes nothing once the shelf has been cleared. */
  writerFor(owner: string, name: string): (text: string) => Promise<void> {
    const { clearings } = this;
    return text =>
      this.inTurn(async () => {
        if (clearings === this.clearings && text.length <= this.mostLength) {
          await this.write(owner, name, text);
        }
      });
  }

  removeOwners(isGone: (owner: string) => boolean): Promise<void> {
    return this.inTurn(async () =>
      this.remove(
        [...(await this.items()).values()].filter(item => isGone(item.owner)),
      ),
    );
  }

  clear(): Promise<void> {
    this.clearings += 1;
    return this.inTurn(() => {
      this.known = undefined;
      return this.storage.clear();
    });
  }

  private async write(
    owner: string,
    name: string,
    text: string,
  ): Promise<void> {
    const items = await this.items();
    const replaced = items.get(idOf(owner, name));
    const others = [...items.values()].filter(item => item !== replaced);
    let excess =
      sumBy(others, item => item.length) + text.length - this.mostLength;
    const evicted = others.filter(
      item => (excess -= item.length) + item.length > 0,
    );
    await this.remove(replaced ? [replaced, ...evicted] : evicted);
    const item = { owner, name, length: text.length, serial: ++this.serial };
    await this.storage.setMany(
      Object.fromEntries(
        keysOf(item).map((key, part) => [
          key,
          text.slice(part * MOST_VALUE_LENGTH, (part + 1) * MOST_VALUE_LENGTH),
        ]),
      ),
    );
    items.set(idOf(owner, name), item);
  }

  private async remove(items: Item[]): Promise<void> {
    await removeKeys(this.storage, items.flatMap(keysOf));
    items.forEach(({ owner, name }) => this.known?.delete(idOf(owner, name)));
  }

  private async use(owner: string, name: string): Promise<Item | undefined> {
    const [items, id] = [await this.items(), idOf(owner, name)];
    const item = items.get(id);
    if (item) {
      items.delete(id);
      items.set(id, item);
    }
    return item;
  }

  private async items(): Promise<Map<string, Item>> {
    if (!this.known) {
      const found = (await this.storage.getAllKeys()).flatMap((key): Item[] => {
        const [, serial, length, owner, name] = KEY.exec(key) ?? [];
        return owner && name
          ? [
              {
                owner: decodeURIComponent(owner),
                name,
                length: Number(length),
                serial: Number(serial),
              },
            ]
          : [];
      });
      const oldestFirst = sortBy(found, ['serial']);
      this.serial = oldestFirst.at(-1)?.serial ?? 0;
      this.known = new Map(
        oldestFirst.map(item => [idOf(item.owner, item.name), item]),
      );
    }
    return this.known;
  }
}
