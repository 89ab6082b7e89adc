export type NonEmpty<T> = [T, ...T[]];

/** Adds to a key's list, unless the item is already its last. */
export function append<K, T>(groups: Map<K, T[]>, key: K, item: T): void {
  const group = groups.get(key);
  if (!group) groups.set(key, [item]);
  else if (group[group.length - 1] !== item) group.push(item);
}

/** Files each item under every one of its keys. */
export function groupBy<K, T>(items: Iterable<T>, keysOf: (item: T) => Iterable<K>) {
  const groups = new Map<K, T[]>();
  for (const item of items) for (const key of keysOf(item)) append(groups, key, item);
  return groups as Map<K, NonEmpty<T>>;
}

/** In order, `size` at a time. */
export const slices = <T>(items: T[], size: number): T[][] =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, at) =>
    items.slice(at * size, (at + 1) * size),
  );

/** Without the item if it is there, and otherwise with it at the end. */
export const toggled = <T>(items: readonly T[], item: T): T[] =>
  items.includes(item) ? items.filter((each) => each !== item) : [...items, item];

/** By code unit, so that the order is the same on every machine. */
export const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

/** Firestore refuses a field that is undefined. */
export function withoutUndefined<T extends object>(record: T): T {
  const kept = {} as T;
  for (const field in record) if (record[field] !== undefined) kept[field] = record[field];
  return kept;
}
