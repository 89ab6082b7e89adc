import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import L from 'leaflet';
import { feature } from 'topojson-client';
import fineUrl from 'world-atlas/countries-10m.json?url';
import coarseUrl from 'world-atlas/countries-50m.json?url';
import { nearestCopy } from '../../../domain/near_me/geo';
import { mapColors } from '../../theme/map';

const FINE_FROM_ZOOM = 6;
const LAND: L.PolylineOptions = {
  color: mapColors.border,
  weight: 1,
  fillColor: mapColors.land,
  fillOpacity: 1,
  interactive: false,
  pane: 'tilePane',
};

interface Land {
  rings: L.LatLngTuple[][];
  bounds: L.LatLngBounds;
}

/** A coast that crosses the 180th meridian carries on past it, instead of circling the world. */
function unbroken(ring: Position[]): L.LatLngTuple[] {
  let last = ring[0]![0]!;
  return ring.map((point) => [point[1]!, (last = nearestCopy(point[0]!, last))]);
}

async function readLands(url: string): Promise<Land[]> {
  const world = await (await fetch(url)).json();
  const countries = feature(world, 'countries') as unknown as FeatureCollection<
    Polygon | MultiPolygon
  >;
  return countries.features
    .flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates,
    )
    .map((polygon) => {
      const rings = polygon.map(unbroken);
      return { rings, bounds: L.latLngBounds(rings[0]!) };
    });
}

const landsByUrl: Record<string, Promise<Land[]>> = {};

/** The land in and around the map's view, from Natural Earth outlines that ship with the preview. */
export async function outlinesFor(map: L.Map): Promise<L.Polygon[]> {
  const url = map.getZoom() < FINE_FROM_ZOOM ? coarseUrl : fineUrl;
  const around = map.getBounds().pad(1);
  const lands = await (landsByUrl[url] ??= readLands(url).catch((error) => {
    delete landsByUrl[url];
    throw error;
  }));
  return lands.flatMap(({ rings, bounds }) => {
    const { lng } = bounds.getCenter();
    const shift = nearestCopy(lng, around.getCenter().lng) - lng;
    const shifted = L.latLngBounds(
      [bounds.getSouth(), bounds.getWest() + shift],
      [bounds.getNorth(), bounds.getEast() + shift],
    );
    if (!around.intersects(shifted)) return [];
    const moved = rings.map((ring) => ring.map((point) => L.latLng(point[0], point[1] + shift)));
    return [L.polygon(moved, LAND)];
  });
}

/** Faint lines, so that a map with no coast in sight is still seen to move. */
export class Grid extends L.GridLayer {
  protected override createTile() {
    const tile = document.createElement('div');
    tile.style.boxShadow = `inset 1px 1px ${mapColors.grid}`;
    return tile;
  }
}
