export function append<K, T>(groups: Map<K, T[]>, key: K, item: T): void {
  const group = groups.get(key);
  if (!group) groups.set(key, [item]);
  else if (group.at(-1) !== item) group.push(item);
}

/** Files each item under every one of its keys. */
export function groupBy<K, T>(items: Iterable<T>, keysOf: (item: T) => Iterable<K>) {
  const groups = new Map<K, T[]>();
  for (const item of items) for (const key of keysOf(item)) append(groups, key, item);
  return groups as Map<K, NonEmpty<T>>;
}

export type NonEmpty<T> = [T, ...T[]];

export const unique = <T>(items: Iterable<T>): T[] => [...new Set(items)];

/** Keeps the first item of each key. */
export const uniqueBy = <T>(items: T[], keyOf: (item: T) => string): T[] =>
  items.length < 2
    ? items
    : [...groupBy(items, (item) => [keyOf(item)]).values()].map(([first]) => first);

export const mapDefined = <T, R>(items: T[], map: (item: T, index: number) => R | undefined): R[] =>
  items.map(map).filter((result) => result !== undefined);

export const sole = <T>(items: T[]): T | undefined => (items.length === 1 ? items[0] : undefined);

/** By code unit, so that the order is the same on every machine. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

export function memoize<K, V>(compute: (key: K) => V): (key: K) => V {
  const known = new Map<K, V>();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as V;
  };
}

export function lazy<V>(compute: () => V): () => V {
  let value: V | undefined;
  return () => (value ??= compute());
}

/** Firestore refuses a field that is undefined. */
export function withoutUndefined<T extends object>(record: T): T {
  const kept = {} as T;
  for (const field in record) if (record[field] !== undefined) kept[field] = record[field];
  return kept;
}
