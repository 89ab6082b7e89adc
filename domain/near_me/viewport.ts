import { distanceKm, KM_PER_DEGREE, RADIANS, wrapLongitude, type LatLng } from './geo';

/** Google's map and Leaflet count zoom alike. */
export interface Camera extends LatLng {
  zoom: number;
}

/** In points. */
export interface Size {
  width: number;
  height: number;
}

export type Viewport = Camera & Size;

/** The width of the world at zoom 0, in points. */
export const WORLD_POINTS = 256;
export const MIN_ZOOM = 3;
export const MAX_ZOOM = 18;
/** Web maps end here. */
const MAX_LATITUDE = 85;
const RING_MARGIN = 1.08;
const PIN_MARGIN = 1.3;

const clamp = (value: number, least: number, most: number) =>
  Math.max(least, Math.min(most, value));
const onTheMap = (lat: number) => clamp(lat, -MAX_LATITUDE, MAX_LATITUDE);
/** Latitude as the map stretches it, so that a degree of it is as long as one of longitude. */
const stretched = (lat: number) => Math.asinh(Math.tan(onTheMap(lat) * RADIANS)) / RADIANS;
const pointsPerDegree = (zoom: number) => (WORLD_POINTS * 2 ** zoom) / 360;

export const kmPerPoint = ({ lat, zoom }: Camera) =>
  (KM_PER_DEGREE * Math.cos(lat * RADIANS)) / pointsPerDegree(zoom);

/** Fits a circle. A centre and a zoom, unlike two corners, stay local across the 180th meridian. */
export function cameraAround(centre: LatLng, km: number, { width, height }: Size): Camera {
  const world = { lat: onTheMap(centre.lat), lng: centre.lng, zoom: 0 };
  const zoom = Math.log2((Math.min(width, height) * kmPerPoint(world)) / (2 * km * RING_MARGIN));
  return { ...world, zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM) };
}

/** Closes in on a cluster's places, by at least one zoom so that every tap makes headway. */
export function cameraInto(centre: LatLng, places: LatLng[], view: Viewport): Camera {
  const km = places.reduce((far, place) => Math.max(far, distanceKm(centre, place)), 0);
  const camera = cameraAround(centre, km * PIN_MARGIN, view);
  return { ...camera, zoom: Math.min(MAX_ZOOM, Math.max(camera.zoom, view.zoom + 1)) };
}

/** The camera of a map that reports the middle of its edges, and the degrees between them. */
export function cameraOfSpan(middle: LatLng, span: LatLng, width: number): Camera {
  const centre = (stretched(middle.lat + span.lat / 2) + stretched(middle.lat - span.lat / 2)) / 2;
  // Android's span is negative across the 180th meridian.
  const degreesWide = span.lng > 0 ? span.lng : span.lng + 360;
  return {
    lat: Math.atan(Math.sinh(centre * RADIANS)) / RADIANS,
    lng: wrapLongitude(middle.lng),
    zoom: Math.log2(width / degreesWide / pointsPerDegree(0)),
  };
}

/** Points to the right of and below the middle of the map. */
export function offsetFrom(camera: Camera, { lat, lng }: LatLng) {
  const scale = pointsPerDegree(camera.zoom);
  return {
    x: wrapLongitude(lng - camera.lng) * scale,
    y: (stretched(camera.lat) - stretched(lat)) * scale,
  };
}

/** Whether a point is in the view, widened by `extra` of its size on every side. */
export function isInView(view: Viewport, point: LatLng, extra = 0): boolean {
  const { x, y } = offsetFrom(view, point);
  return Math.abs(x) <= view.width * (0.5 + extra) && Math.abs(y) <= view.height * (0.5 + extra);
}

/** Whether the map was moved to ground that the search did not cover. */
export function hasLeftCircle(view: Viewport, centre: LatLng, km: number): boolean {
  const moved = distanceKm(view, centre);
  return moved > km / 4 && moved + (kmPerPoint(view) * view.width) / 2 > km;
}
