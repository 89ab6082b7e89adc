import type { Catalogue, Region } from '../catalogue/records';
import type { CatalogueTables, PackFiles } from '../catalogue/tables';
import { append } from '../collections';
import { meanOf, type LatLng } from './geo';

const REGIONS_PER_PACK = 20_000;
/** Guards against parents that form a loop. */
const MAX_DEPTH = 12;
/** About as wide as the usual radius. */
const CELL_DEGREES = 0.3;

type PackedCentres = ([lat: number, lng: number] | null)[];

const packOf = (ordinal: number) => `places-regions-${Math.floor(ordinal / REGIONS_PER_PACK)}`;

function busiestSpot(points: LatLng[]): LatLng {
  const cells = new Map<string, LatLng[]>();
  for (const point of points) {
    const cell = `${Math.floor(point.lat / CELL_DEGREES)},${Math.floor(point.lng / CELL_DEGREES)}`;
    append(cells, cell, point);
  }
  return meanOf([...cells.values()].reduce((a, b) => (b.length > a.length ? b : a)));
}

/**
 * Where to look from in each region. The middle of a state or country is often far from any
 * venue, so those start where their venues are thickest.
 */
export function buildRegionCentres({ regions, venues }: Catalogue): PackFiles {
  const parents = new Map(regions.map(({ id, parentId }) => [id, parentId]));
  const venuesIn = new Map<string, LatLng[]>();
  for (const venue of venues.filter(({ retired }) => !retired)) {
    let id: string | undefined = venue.regionId;
    for (let depth = 0; id && depth < MAX_DEPTH; depth++, id = parents.get(id)) {
      append(venuesIn, id, venue);
    }
  }

  function pack({ id, level, centre }: Region): PackedCentres[number] {
    const own = venuesIn.get(id);
    const at = own && !(centre && level === 'area') ? busiestSpot(own) : centre;
    return at ? [Number(at.lat.toFixed(3)), Number(at.lng.toFixed(3))] : null;
  }

  const files: PackFiles = {};
  for (let start = 0; start < regions.length; start += REGIONS_PER_PACK) {
    files[packOf(start)] = JSON.stringify(regions.slice(start, start + REGIONS_PER_PACK).map(pack));
  }
  return files;
}

function ownCentre(tables: CatalogueTables, id: string): LatLng | undefined {
  const edited = tables.edits.regions.find((region) => region.id === id)?.centre;
  const ordinal = tables.ordinalOf('region', id);
  if (edited || ordinal === undefined) return edited;
  const centres: PackedCentres = JSON.parse(tables.readPack(packOf(ordinal)));
  const packed = centres[ordinal % REGIONS_PER_PACK];
  return packed ? { lat: packed[0], lng: packed[1] } : undefined;
}

/** The region's centre. One that has none gives way to the nearest region around it that does. */
export function locateRegion(tables: CatalogueTables, wanted: string) {
  let region = tables.summary('region', wanted);
  for (let depth = 0; region && depth < MAX_DEPTH; depth++) {
    const centre = ownCentre(tables, region.id);
    if (centre) return { region, centre };
    region = region.regionId ? tables.summary('region', region.regionId) : undefined;
  }
  return undefined;
}
