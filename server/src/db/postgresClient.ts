import pg from 'pg';

// Each holds memory in the database for as long as the connection lasts.
const MOST_PREPARED = 200;
const MOST_SEEN = 1000;
const LONGEST_PREPARED = 8000;

/** Prepares each statement that comes a second time, since planning ours costs more than running them. */
export class PreparingClient extends pg.Client {
  private readonly seen = new Set<string>();
  private readonly names = new Map<string, string>();

  override query(...call: unknown[]): never {
    const [text, values, ...rest] = call;
    const name =
      typeof text === 'string' && Array.isArray(values) && values.length > 0
        ? this.nameOf(text)
        : undefined;
    return Reflect.apply(
      super.query,
      this,
      name ? [{ name, text }, values, ...rest] : call,
    ) as never;
  }

  private nameOf(text: string): string | undefined {
    const { seen, names } = this;
    if (
      !names.has(text) &&
      names.size < MOST_PREPARED &&
      text.length <= LONGEST_PREPARED
    ) {
      if (seen.delete(text)) {
        names.set(text, `statement${names.size}`);
      } else if (seen.add(text).size > MOST_SEEN) {
        seen.clear();
      }
    }
    return names.get(text);
  }
}
