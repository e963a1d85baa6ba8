export function sumBy<Item>(items: Iterable<Item>, getValue: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

export function indexBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item> {
  const index = new Map<Key, Item>();
  for (const item of items) index.set(getKey(item), item);
  return index;
}

export function groupBy<Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, [Item, ...Item[]]> {
  const groups = new Map<Key, [Item, ...Item[]]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns `items` in ascending, stable order. Calls `getSortKey` once per item. */
export function sortBy<Item, Key extends string | number>(
  items: Iterable<Item>,
  getSortKey: (item: Item) => Key,
): Item[] {
  return Array.from(items, (item) => ({ item, sortKey: getSortKey(item) }))
    .sort((x, y) => (x.sortKey < y.sortKey ? -1 : Number(x.sortKey > y.sortKey)))
    .map(({ item }) => item);
}

/** Returns `items` without `item` if it is present, and with it appended otherwise. */
export function toggleMembership<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

/** Caches `compute` by the identity of its argument, which must be immutable. */
export function memoizeByIdentity<Argument extends object, Result>(
  compute: (argument: Argument) => Result,
): (argument: Argument) => Result {
  const cache = new WeakMap<Argument, Result>();
  return (argument) => {
    let result = cache.get(argument);
    if (result === undefined) {
      result = compute(argument);
      cache.set(argument, result);
    }
    return result;
  };
}

/** Returns at most `maxCount` of `items`, taken at even intervals. */
export function sampleEvenly<Item>(items: readonly Item[], maxCount: number): Item[] {
  const count = Math.min(items.length, maxCount);
  return Array.from(
    { length: count },
    (_, index) => items[Math.floor((index * items.length) / count)],
  ).filter((item) => item !== undefined);
}
