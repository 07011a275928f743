/** Cuts a list into runs, between each two neighbours that `isCut` parts. */
export function cutWhere<Item>(
  items: Item[],
  isCut: (before: Item, item: Item) => boolean,
): Item[][] {
  const runs: Item[][] = [];
  items.forEach((item, index) => {
    if (index === 0 || isCut(items[index - 1] as Item, item)) {
      runs.push([]);
    }
    runs.at(-1)?.push(item);
  });
  return runs;
}

/** Sorts stretches by their start, and cuts wherever one starts after all before it have ended. */
export function overlapping<Item>(
  items: Item[],
  startOf: (item: Item) => number,
  endOf: (item: Item) => number,
): Item[][] {
  let end = -Infinity;
  return cutWhere(
    items.toSorted((one, other) => startOf(one) - startOf(other)),
    (before, item) => startOf(item) >= (end = Math.max(end, endOf(before))),
  );
}
