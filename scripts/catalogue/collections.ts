import { groupBy } from '../../domain/collections';

export { compareText, groupBy, withoutUndefined, type NonEmpty } from '../../domain/collections';

export const unique = <T>(items: Iterable<T>): T[] => [...new Set(items)];

/** Keeps the first item of each key. */
export const uniqueBy = <T>(items: T[], keyOf: (item: T) => string): T[] =>
  items.length < 2
    ? items
    : [...groupBy(items, (item) => [keyOf(item)]).values()].map(([first]) => first);

export const mapDefined = <T, R>(items: T[], map: (item: T, index: number) => R | undefined): R[] =>
  items.map(map).filter((result) => result !== undefined);

export const sole = <T>(items: T[]): T | undefined => (items.length === 1 ? items[0] : undefined);

export function memoize<K, V>(compute: (key: K) => V): (key: K) => V {
  const known = new Map<K, V>();
  return (key) => {
    if (!known.has(key)) known.set(key, compute(key));
    return known.get(key) as V;
  };
}
