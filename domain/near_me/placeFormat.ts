import type { Category, ProducerKind } from '../catalogue/kinds';
import type { Venue } from '../catalogue/records';
import type { Hours, Span } from './hours';

export const PLACES_VERSION = 1;
export const PLACES_DIRECTORY = 'places-directory';
export const placesPackName = (file: number) => `places-${file}`;

/** Positions are kept to five decimals, about a metre. */
export const STEPS_PER_DEGREE = 1e5;
export const SOUTH_POLE = -90 * STEPS_PER_DEGREE;

/** Venues lie in strips from pole to pole, and each pack holds a few neighbouring strips. */
export interface PlacesDirectory {
  version: number;
  strips: { west: number; east: number; file: number; at: number }[];
  traits: Traits[];
  suppliers: NonNullable<Venue['hoursSupplied']>[];
}

/** What many venues have in common, stored once. */
export interface Traits {
  kind: ProducerKind;
  categories: Category[];
  timeZone: string;
  approximate?: boolean;
  retired?: boolean;
  producerRetired?: boolean;
}

/** Number columns with a row a venue, from south to north. */
export interface PackedStrip {
  /** Steps north of the south pole. */
  lat: string;
  /** Steps east of the strip's western edge. */
  lng: string;
  venue: string;
  /** One more than its ordinal, or 0 where it is not packed. */
  producer: string;
  traits: string;
  hours: PackedHours[];
}

/** Equal spans on several weekdays, which are the bits of `days`. */
type PackedSpans = [days: number, open: string, close: string, rest?: Partial<Span>];

export type PackedHours = [
  row: number,
  supplier: number,
  spans: PackedSpans[],
  rest?: Omit<Hours, 'spans'>,
];

const unlessEmpty = <T extends object>(rest: T): [T] | [] =>
  Object.keys(rest).length > 0 ? [rest] : [];

export function packHours(row: number, supplier: number, { spans, ...rest }: Hours): PackedHours {
  const groups = new Map<string, PackedSpans>();
  for (const { day, open, close, ...more } of spans) {
    const key = JSON.stringify([open, close, more]);
    const group = groups.get(key) ?? [0, open, close, ...unlessEmpty(more)];
    group[0] |= 1 << day;
    groups.set(key, group);
  }
  return [row, supplier, [...groups.values()], ...unlessEmpty(rest)];
}

export function unpackHours(packed: PackedHours): Hours {
  const spans: Span[] = [];
  for (const group of packed[2]) {
    for (let day = 0; day < 7; day++) {
      if (!(group[0] & (1 << day))) continue;
      const span = { day, open: group[1], close: group[2] };
      spans.push(group[3] ? { ...span, ...group[3] } : span);
    }
  }
  return { spans, ...packed[3] };
}
