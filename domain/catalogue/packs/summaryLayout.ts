import type { RecordType } from '../kinds';
import { fromDigits, toDigits, type RowCounts } from './rowTable';

/*
 * The cells of a summary row. `region`, `parent` and `producer` are ordinals; `drinks` and
 * `venues` are ordinal lists; `sort` is a kind's index followed by category indexes.
 *
 *   producer  id | name | region | sort     | town     | venues | drinks  | country | retired
 *   drink     id | name | region | producer | category | style  | country | retired
 *   venue     id | name | region | producer | town     | country | retired
 *   region    id | name | parent | country  | category | retired
 *
 * An empty cell of a drink or venue means "as its producer", and an empty country means "as its
 * region". A reference to a record that is not packed is `=` and its id.
 */
export const SUMMARY_DIRECTORY = 'summaries';
export const UNPACKED = '=';
/** A venue has no town although its producer has one. Towns are trimmed, so none is a space. */
export const NO_TOWN = ' ';

export interface SummaryDirectory {
  rows: Record<RecordType, RowCounts>;
  /** Hash tables from id to ordinal, a bucket a row. A record with its producer's id is in none. */
  buckets: Record<RecordType, RowCounts>;
  styles: RowCounts;
}

export const summaryTable = (type: RecordType) => `summaries-${type}`;
export const idTable = (type: RecordType) => `ids-${type}`;
export const STYLE_TABLE = 'summaries-style';

/** FNV-1a. */
export function bucketOf(id: string, buckets: number): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < id.length; at++) hash = Math.imul(hash ^ id.charCodeAt(at), 0x01000193);
  return (hash >>> 0) % buckets;
}

/** Ordinals side by side, each as wide as a table of `count` rows needs. */
export const writeOrdinals = (ordinals: number[], count: number) =>
  ordinals.map((ordinal) => toDigits(ordinal, toDigits(count).length)).join('');

export function readOrdinals(cell: string, count: number): number[] {
  const width = toDigits(count).length;
  const ordinals = [];
  for (let at = 0; at < cell.length; at += width) {
    ordinals.push(fromDigits(cell.slice(at, at + width)));
  }
  return ordinals;
}
