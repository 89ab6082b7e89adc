import { DAY } from '../../../domain/time';
import { matchKey } from '../clean/text';
import { groupBy, unique, type NonEmpty } from '../collections';
import { indexByPosition } from '../places/positionIndex';
import type { PlacedRow } from '../rows';
import {
  differ,
  inSameTown,
  kmApart,
  MOST_COMPARED,
  SAME_DOOR_KM,
  SAME_PREMISES_KM,
  SAME_TOWN_KM,
} from './evidence';
import { byTrust } from './precedence';

/** An address this much older than another in the same town is taken to be where it moved from. */
const OUTDATED_AFTER_MS = 8 * 365 * DAY;

const streetOf = ({ address }: PlacedRow) => address && matchKey(address.split(',')[0]!);

function isAt(venue: PlacedRow, row: PlacedRow): boolean {
  const km = kmApart(venue, row);
  if (km > SAME_TOWN_KM) return false;
  const exact = !venue.approximate && !row.approximate;
  if (exact && km <= SAME_DOOR_KM) return true;
  if (row.address && streetOf(row) === streetOf(venue) && inSameTown(venue, row)) return true;
  if (row.source === venue.source) {
    if (differ(streetOf(row), streetOf(venue))) return false;
    return exact ? km <= SAME_PREMISES_KM : inSameTown(venue, row);
  }
  if (exact && km <= SAME_PREMISES_KM) return true;
  const vague = !exact || venue.updatedAt - row.updatedAt > OUTDATED_AFTER_MS;
  return vague && (inSameTown(venue, row) || !row.address || !venue.address);
}

export const hasVenue = ({ position, noVenue }: PlacedRow): boolean => !!position && !noVenue;

/** Gathers one producer's rows by place. The first row of each has the best position. */
export function groupVenues(rows: PlacedRow[]): NonEmpty<PlacedRow>[] {
  const vagueness = (row: PlacedRow) => (row.approximate ? (row.address ? 1 : 2) : 0);
  const located = rows
    .filter(hasVenue)
    .sort((a, b) => vagueness(a) - vagueness(b) || byTrust(a, b));
  if (located.length < 2) return located.map((row) => [row]);

  const spots = [
    ...groupBy(located, (row) => [JSON.stringify([row.position, streetOf(row)])]).values(),
  ];
  const nearest = indexByPosition(spots, ([row]) => row.position!);
  const venues = new Map<PlacedRow, NonEmpty<PlacedRow>>();
  for (const spot of spots) {
    const [row] = spot;
    const venue = nearest(row.position!, MOST_COMPARED, SAME_TOWN_KM)
      .map(([other]) => venues.get(other))
      .find((known) => known && isAt(known[0], row));
    venue?.push(...spot);
    venues.set(row, venue ?? spot);
  }
  return unique(venues.values());
}
