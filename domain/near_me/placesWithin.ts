import {
  EARTH_RADIUS_KM,
  FARTHEST_KM,
  reachInDegrees,
  unitVector,
  wrapLongitude,
  type LatLng,
} from './geo';
import type { Place, Strip } from './placeStrips';

/** A sort key is one double: the chord to 6 mm in its high bits, the find's number in its low. */
const CHORD_STEPS = 2 ** 30;
const MAX_FINDS = 2 ** 21;
/** Keeps a venue that lies exactly on the edge from being lost to rounding. */
const ROUNDING = 1e-12;

function firstNorthOf(places: Place[], lat: number): number {
  let low = 0;
  let high = places.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (places[middle]!.lat < lat) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The places within `km` of the centre, nearest first. */
export function placesWithin(strips: Strip[], centre: LatLng, km: number): Place[] {
  const reach = reachInDegrees(centre, km);
  const { x, y, z } = unitVector(centre);
  const limit = (2 * Math.sin(Math.min(km, FARTHEST_KM) / EARTH_RADIUS_KM / 2) + ROUNDING) ** 2;
  const found: Place[] = [];
  const keys: number[] = [];
  const { sqrt } = Math;
  let count = 0;

  for (const strip of strips) {
    if (Math.abs(wrapLongitude(strip.middle - centre.lng)) > strip.halfWidth + reach.lng) continue;
    const places = strip.listed();
    const end = firstNorthOf(places, centre.lat + reach.lat + ROUNDING);
    for (let row = firstNorthOf(places, centre.lat - reach.lat - ROUNDING); row < end; row++) {
      const place = places[row]!;
      const dx = place.x - x;
      const dy = place.y - y;
      const dz = place.z - z;
      const squared = dx * dx + dy * dy + dz * dz;
      if (squared > limit) continue;
      keys[count] = ((sqrt(squared) * CHORD_STEPS) >>> 0) * MAX_FINDS + count;
      found[count++] = place;
    }
  }

  // A plain loop, since Hermes pays dearly for each callback and iterator step.
  const sorted = new Float64Array(keys).sort();
  const nearestFirst: Place[] = [];
  for (let at = 0; at < count; at++) nearestFirst[at] = found[sorted[at]! & (MAX_FINDS - 1)]!;
  return nearestFirst;
}
