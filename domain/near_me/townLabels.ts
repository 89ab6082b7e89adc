import type { CatalogueTables } from '../catalogue/tables';
import { distanceKm, meanOf, type LatLng } from './geo';
import { openPlaces, summaryOfPlace } from './openPlaces';
import { isInView, kmPerPoint, type Viewport } from './viewport';

export interface TownLabel extends LatLng {
  name: string;
}

const MAX_PLACES_READ = 800;
const MAX_REACH_KM = 1500;
/** Further apart than this, two venues' towns only share a name. */
const ONE_TOWN_KM = 20;

/** Towns in view, each amid its venues and the busiest first, for a map with no labels of its own. */
export function townLabels(tables: CatalogueTables, view: Viewport): TownLabel[] {
  const km = Math.min(MAX_REACH_KM, (kmPerPoint(view) * Math.hypot(view.width, view.height)) / 2);
  const places = openPlaces(tables)
    .within(view, km)
    .filter((place) => isInView(view, place));
  const towns: { name: string; venues: LatLng[] }[] = [];
  const step = Math.ceil(places.length / MAX_PLACES_READ);
  for (let at = 0; at < places.length; at += step) {
    const place = places[at]!;
    const name = summaryOfPlace(tables, place).town;
    if (!name) continue;
    const town = towns.find(
      (known) => known.name === name && distanceKm(known.venues[0]!, place) < ONE_TOWN_KM,
    );
    if (town) town.venues.push(place);
    else towns.push({ name, venues: [place] });
  }
  return towns
    .sort((a, b) => b.venues.length - a.venues.length)
    .map(({ name, venues }) => ({ name, ...meanOf(venues) }));
}
