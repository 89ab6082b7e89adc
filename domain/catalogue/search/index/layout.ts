import { isCountry, type Category, type ProducerKind, type RecordType } from '../../kinds';
import { fromDigits, toDigits } from '../../packs/rowTable';

/*
 * A document is a record, or a producer together with the venue that only repeats it. Documents
 * are numbered in name order, so a list of them is already sorted. There are three term tables:
 *   words    a word of a name, or a town → documents, by field
 *   sets     a key, such as a kind, a grape or a region → documents
 *   phrases  what people call a key, in any language → keys
 */
export const TABLES = ['words', 'sets', 'phrases'] as const;
export type TableName = (typeof TABLES)[number];
export type Shards = Record<TableName, string[]>;

export const SEARCH_DIRECTORY = 'search';
export const shardName = (table: TableName, part: number) => `${SEARCH_DIRECTORY}-${table}-${part}`;

export interface SearchDirectory {
  docs: number;
  /** How many shards each of `TABLES` has. */
  shards: number[];
}

export const FIELD = {
  firstWord: 0,
  laterWord: 1,
  /** The producer's name on a drink or venue, and its drinks' names on a producer or venue. */
  related: 2,
  town: 3,
} as const;

export const KEY_SEPARATOR = ',';
const REGION = 'r';
const GRAPE = 'g';
const STYLE = 's';
const STEP = '/';
const UNPACKED = '+';
const LONGEST_NAME = 9;

export const KEY = {
  retired: 'x',
  featured: 'f',
  countries: 'w',
  type: (type: RecordType) => `t${type}`,
  kind: (kind: ProducerKind) => `k${kind}`,
  category: (category: Category) => `c${category}`,
  grape: (phrase: string) => GRAPE + phrase,
  style: (phrase: string, category = '') => STYLE + category.slice(0, 2) + phrase,
  fullLength: (length: number) => `n${Math.min(length, LONGEST_NAME)}`,
  coreLength: (length: number) => `m${Math.min(length, LONGEST_NAME)}`,
  /** A region's key is its path from the country, so one prefix finds all that lies below it. */
  country: (code: string) => REGION + code + STEP,
};

export const isRegionKey = (key: string) => key[0] === REGION;
export const isDrinkKey = (key: string) => key[0] === GRAPE || key[0] === STYLE;

export interface RegionLink {
  country: string;
  parentId?: string;
  /** Undefined for a region that the packs do not hold yet. */
  ordinal?: number;
}

export type RegionKeyOf = (id: string | undefined) => string | undefined;

export function regionKeys(linkOf: (id: string) => RegionLink | undefined): RegionKeyOf {
  const keys = new Map<string, string | undefined>();
  return function keyOf(id): string | undefined {
    if (id === undefined) return undefined;
    if (keys.has(id)) return keys.get(id);
    // Marked first, so that a region among its own ancestors ends the path.
    keys.set(id, undefined);
    const link = linkOf(id);
    if (!link) return undefined;
    const { country, parentId, ordinal } = link;
    const step = ordinal === undefined ? UNPACKED + id : toDigits(ordinal);
    const root = KEY.country(country);
    keys.set(id, isCountry({ id, country }) ? root : (keyOf(parentId) ?? root) + step + STEP);
    return keys.get(id);
  };
}

/** The id or the ordinal of the region that a key leads to. */
export function regionOfKey(key: string): string | number {
  const steps = key.slice(1, -1).split(STEP);
  const last = steps[steps.length - 1]!;
  if (steps.length === 1) return last.toLowerCase();
  return last[0] === UNPACKED ? last.slice(1) : fromDigits(last);
}
