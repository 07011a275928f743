// Far more than the pushes of the 7 days in which the server may send one again.
const MOST_IDS = 5000;

interface TextStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

/** Remembers, across restarts, the latest ids that were dealt with. */
export class SeenIds {
  private ids?: Set<string>;

  constructor(
    private readonly storage: TextStorage,
    private readonly key: string,
  ) {}

  async unknownAmong<Item extends { id: string }>(
    items: Item[],
  ): Promise<Item[]> {
    const ids = await this.read();
    return items.filter(item => !ids.has(item.id));
  }

  async add(items: { id: string }[]): Promise<void> {
    const latest = [
      ...(await this.read()),
      ...items.map(item => item.id),
    ].slice(-MOST_IDS);
    this.ids = new Set(latest);
    await this.storage.setItem(this.key, latest.join(' '));
  }

  private async read(): Promise<Set<string>> {
    this.ids ??= new Set((await this.storage.getItem(this.key))?.split(' '));
    return this.ids;
  }
}
