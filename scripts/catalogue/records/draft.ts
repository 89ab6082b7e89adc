import { matchKey } from '../clean/text';
import { unique } from '../collections';
import { liesWithin } from '../regions/regionTree';
import type { PlacedRow } from '../rows';
import type { IdRequest } from './idBook';

/** A record that has no id yet, and the keys to find or make one by. */
export interface Draft<T> extends IdRequest {
  record: Omit<T, 'id'>;
}

export const firstKnown = <T, K extends keyof T>(rows: T[], field: K) =>
  rows.find((row) => row[field] !== undefined)?.[field];

export const provenance = (rows: PlacedRow[]) => ({
  source: unique(rows.map(({ source }) => source)),
  updatedAt: rows.reduce((newest, { updatedAt }) => Math.max(newest, updatedAt), 0),
});

/** The first row's region, or a smaller one inside it that another row supports. */
export const narrowestRegion = (rows: PlacedRow[]) =>
  rows
    .map(({ home }) => home)
    .reduce((best, home) => (best.level !== 'area' && liesWithin(home, best) ? home : best));

/** The rows' keys, then one that holds the place too, for when another record shares them. */
export function keysOf(rows: PlacedRow[]): string[] {
  const { key, address, position, home } = rows[0]!;
  const place = address ? matchKey(address) : position && `${position.lat},${position.lng}`;
  return [...rows.map((row) => row.key), `${key} ${place ?? home.id}`];
}
