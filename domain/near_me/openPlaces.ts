import type { CatalogueTables, Summary } from '../catalogue/tables';
import type { LatLng } from './geo';
import { nearestPlace } from './nearestPlace';
import { keyOf, openStrips, type Place, type Strip, type VenuePlace } from './placeStrips';
import { placesWithin } from './placesWithin';

const opened = new WeakMap<CatalogueTables, Strip[]>();

function stripsOf(tables: CatalogueTables): Strip[] {
  const strips = opened.get(tables) ?? openStrips(tables);
  opened.set(tables, strips);
  return strips;
}

/** The position index, with the edits laid over it. What it parses is kept with the tables. */
export function openPlaces(tables: CatalogueTables) {
  const strips = stripsOf(tables);
  return {
    within: (centre: LatLng, km: number) => placesWithin(strips, centre, km),
    nearest: (centre: LatLng, wanted: (place: Place) => boolean) =>
      nearestPlace(strips, centre, wanted),
  };
}

export function summaryOfPlace(tables: CatalogueTables, { key }: Place): Summary {
  const id = typeof key === 'number' ? tables.summaryAt('venue', key).id : key;
  return tables.summary('venue', id)!;
}

/** A venue's position and hours, for its page on a phone without the full download. */
export function venuePlace(tables: CatalogueTables, id: string): VenuePlace | undefined {
  const key = keyOf(tables, 'venue', id);
  for (const strip of stripsOf(tables)) {
    const place = strip.find(key);
    if (!place) continue;
    const { lat, lng, approximate, timeZone, hours, hoursSupplied } = place;
    return { lat, lng, approximate, timeZone, hours, hoursSupplied };
  }
  return undefined;
}
