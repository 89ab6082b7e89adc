import type { CatalogueTables, Summary } from '../catalogue/tables';
import { FARTHEST_KM, type LatLng } from './geo';
import { keyOf, openStrips, type Place, type Strip, type VenuePlace } from './placeStrips';
import { placesWithin } from './placesWithin';

const FIRST_RING_KM = 50;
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

    /** The nearest wanted place at any distance. */
    nearest(centre: LatLng, wanted: (place: Place) => boolean): Place | undefined {
      for (let km = FIRST_RING_KM; ; km *= 2) {
        const place = placesWithin(strips, centre, km).find(wanted);
        if (place || km >= FARTHEST_KM) return place;
      }
    },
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
