type Clear = () => Promise<unknown>;

const clears = new Set<Clear>();

/** Has "Clear cache" and "Delete my data" also empty a store that is kept outside the state. */
export function whenCacheIsCleared(clear: Clear): void {
  clears.add(clear);
}

export async function clearOtherCaches(): Promise<void> {
  await Promise.all([...clears].map(clear => clear()));
}
