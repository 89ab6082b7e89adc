import { matchKey } from '../clean/text';
import type { NonEmpty } from '../collections';
import type { PlacedRow } from '../rows';
import {
  differ,
  inSameTown,
  kmApart,
  SAME_DOOR_KM,
  SAME_PREMISES_KM,
  SAME_TOWN_KM,
} from './evidence';
import { byTrust } from './precedence';

const KM_PER_DEGREE = 111;
/** An address this much older than another in the same town is taken to be where it moved from. */
const OUTDATED_AFTER_MS = 8 * 365 * 86_400_000;

const streetOf = ({ address }: PlacedRow) => address && matchKey(address.split(',')[0]!);

function isAt(venue: PlacedRow, row: PlacedRow): boolean {
  // A cheap first test, since a chain's branches are compared pair by pair.
  if (Math.abs(venue.position!.lat - row.position!.lat) * KM_PER_DEGREE > SAME_TOWN_KM)
    return false;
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
  const venues: NonEmpty<PlacedRow>[] = [];
  for (const row of located) {
    const [nearest] = venues
      .filter(([venue]) => isAt(venue, row))
      .sort(([a], [b]) => kmApart(a, row) - kmApart(b, row));
    if (nearest) nearest.push(row);
    else venues.push([row]);
  }
  return venues;
}
