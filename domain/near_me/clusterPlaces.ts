import Supercluster from 'supercluster';
import { distanceKm, type LatLng } from './geo';
import type { Place } from './placeStrips';
import { isInView, MAX_ZOOM, offsetFrom, WORLD_POINTS, type Viewport } from './viewport';

export interface Pin extends LatLng {
  /** Differs whenever the pin stands for other places. */
  id: string;
  places: Place[];
}

/** Each marker is a native view and a bitmap, and more than this makes a phone's map stutter. */
export const MAX_PINS = 150;
const CLUSTER_POINTS = 44;
const PIN_POINTS = 34;
/** Pins just off the screen are ready when the map is dragged. */
const OFF_SCREEN = 0.25;
/** Places this close still overlap at the closest zoom. */
const ONE_SPOT_KM = 0.03;

/** Pins regroup at every half zoom. */
export const clusterZoom = (zoom: number) =>
  Math.max(0, Math.min(MAX_ZOOM, Math.floor(zoom * 2 + 0.1) / 2));

/** Groups the places for one zoom. The other zooms cost nothing until they are shown. */
export function clusterPlaces(places: Place[], exactZoom: number): Pin[] {
  const zoom = Math.floor(exactZoom);
  const clusters = new Supercluster<Place>({
    minZoom: zoom,
    maxZoom: zoom,
    radius: CLUSTER_POINTS / 2 ** (exactZoom - zoom),
    extent: WORLD_POINTS,
  }).load(
    places.map((place) => ({
      type: 'Feature',
      properties: place,
      geometry: { type: 'Point', coordinates: [place.lng, place.lat] },
    })),
  );
  return clusters.getClusters([-180, -90, 180, 90], zoom).map(({ properties, geometry }): Pin => {
    if (!('cluster_id' in properties)) {
      const { key, lat, lng } = properties;
      const id = `${typeof key}:${key}`;
      return { id, lat, lng, places: [properties] };
    }
    const [lng = 0, lat = 0] = geometry.coordinates;
    const members = clusters
      .getLeaves(properties.cluster_id, Infinity)
      .map((leaf) => leaf.properties);
    return { id: `${members.length}@${lat},${lng}`, lat, lng, places: members };
  });
}

/** A cluster stands amid its places, which can bring it onto another. The larger takes both. */
function mergeOverlaps(pins: Pin[], view: Viewport): Pin[] {
  const kept: { pin: Pin; x: number; y: number }[] = [];
  for (const pin of [...pins].sort((a, b) => b.places.length - a.places.length)) {
    const { x, y } = offsetFrom(view, pin);
    const under = kept.find((other) => Math.hypot(other.x - x, other.y - y) < PIN_POINTS);
    if (under) {
      const { id, places } = under.pin;
      under.pin = { ...under.pin, id: `${id}+${pin.id}`, places: places.concat(pin.places) };
    } else {
      kept.push({ pin, x, y });
    }
  }
  return kept.map(({ pin }) => pin);
}

/** The pins to draw: those in or near the view, and of too many, the most central. */
export function pinsInView(pins: Pin[], view: Viewport): Pin[] {
  const near = pins.filter((pin) => isInView(view, pin, OFF_SCREEN));
  if (near.length > MAX_PINS) near.sort((a, b) => distanceKm(view, a) - distanceKm(view, b));
  return mergeOverlaps(near.slice(0, MAX_PINS), view);
}

/** Zooming in would not part these, so tapping their pin lists them. */
export const isOneSpot = (pin: Pin, zoom: number) =>
  clusterZoom(zoom) === MAX_ZOOM ||
  pin.places.every((place) => distanceKm(pin, place) <= ONE_SPOT_KM);
