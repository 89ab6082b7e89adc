import { CATEGORY_OF_KIND } from '../catalogue/kinds';
import type { CatalogueTables } from '../catalogue/tables';
import { MINUTE } from '../time';
import type { Filters } from './choices';
import { distanceKm, type LatLng } from './geo';
import { clockOn, zoneClocks, type ZoneClocks } from './localClock';
import { isMarked, type Marks } from './marks';
import { openPlaces } from './openPlaces';
import { CLOSES_SOON_MINUTES, describeStatus, openState } from './openStatus';
import type { Place, VenuePlace } from './placeStrips';

export interface NearbyQuery {
  centre: LatLng;
  km: number;
  /** Where "nearest" is measured from, when the user searches an area away from themselves. */
  from?: LatLng;
  filters: Filters;
  now: number;
  saved?: Marks;
  visited?: Marks;
}

export interface Nearby {
  /** Nearest first. Under an open filter, only those known to be open. */
  matches: Place[];
  /** Under an open filter, those that may be open. Most venues give no hours. */
  unknown: Place[];
  /** When nothing is in range, the nearest place that passes the filters. */
  nearestBeyond?: Place;
}

const nearestFirst = (places: Place[], from: LatLng) =>
  places
    .map((place) => ({ place, km: distanceKm(from, place) }))
    .sort((a, b) => a.km - b.km)
    .map(({ place }) => place);

/** A place known only by its town counts as a kilometre off at least, even from the town square. */
function doorsFirst(places: Place[], from: LatLng): Place[] {
  const beyond = places.findIndex((place) => distanceKm(from, place) > 1);
  const close = beyond < 0 ? places : places.slice(0, beyond);
  const vague = close.filter((place) => place.approximate);
  const reordered = close.filter((place) => !place.approximate).concat(vague);
  // In place, since copying the rest would cost more than finding it.
  reordered.forEach((place, at) => (places[at] = place));
  return places;
}

function clocksFor(open: Filters['open'], now: number): ZoneClocks {
  if (typeof open === 'string') return zoneClocks(now);
  const planned = clockOn(open.day, open.time);
  return () => planned;
}

/** Describes venues as they are now, or as they will be for a planned visit. */
export function statusReader(now: number, open: Filters['open'] = 'now') {
  const clocks = clocksFor(open, now);
  const soon =
    typeof open === 'string' ? zoneClocks(now + CLOSES_SOON_MINUTES * MINUTE) : undefined;
  return ({ hours, timeZone }: Pick<VenuePlace, 'hours' | 'timeZone'>) =>
    describeStatus(hours, clocks(timeZone), soon?.(timeZone));
}

export function findNearby(tables: CatalogueTables, query: NearbyQuery): Nearby {
  const { categories, saved, notVisited, open } = query.filters;
  const clocks = clocksFor(open, query.now);
  const isWanted = (place: Place) =>
    (categories.length === 0 ||
      categories.some(
        (category) =>
          CATEGORY_OF_KIND[place.kind] === category || place.categories.includes(category),
      )) &&
    (!saved || isMarked(query.saved, place)) &&
    (!notVisited || !isMarked(query.visited, place));
  const stateOf = (place: Place) =>
    place.hours ? openState(place.hours, clocks(place.timeZone)) : 'unknown';

  const places = openPlaces(tables);
  const { centre, from = centre } = query;
  const all = places.within(centre, query.km);
  const wanted = categories.length > 0 || saved || notVisited ? all.filter(isWanted) : all;
  const inRange = doorsFirst(from === centre ? wanted : nearestFirst(wanted, from), from);
  const nearby: Nearby = { matches: open === 'any' ? inRange : [], unknown: [] };
  for (const place of open === 'any' ? [] : inRange) {
    const state = stateOf(place);
    if (state === 'open') nearby.matches.push(place);
    else if (state === 'unknown') nearby.unknown.push(place);
  }

  const nothingSaved = saved && !query.saved?.venue.size && !query.saved?.producer.size;
  if (nearby.matches.length + nearby.unknown.length === 0 && !nothingSaved) {
    nearby.nearestBeyond = places.nearest(
      centre,
      (place) => isWanted(place) && (open === 'any' || stateOf(place) !== 'closed'),
    );
  }
  return nearby;
}
