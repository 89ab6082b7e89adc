import { distanceKm, RADIANS, reachInDegrees, wrapLongitude, type LatLng } from './geo';

/** What a map shows: its centre, and the degrees from edge to edge. */
export interface Viewport extends LatLng {
  latSpan: number;
  lngSpan: number;
}

/** Web maps end here. */
const MAX_LATITUDE = 85;
/** The width of the world at zoom 0, in points. */
export const WORLD_POINTS = 256;
const MARGIN = 1.08;

/** A view of a circle. It is given by its centre, so it stays local across the 180th meridian. */
export function viewportAround(centre: LatLng, km: number): Viewport {
  const latSpan = 2 * MARGIN * reachInDegrees(centre, km).lat;
  const limit = MAX_LATITUDE - latSpan / 2;
  const lat = Math.max(-limit, Math.min(limit, centre.lat));
  return { lat, lng: centre.lng, latSpan, lngSpan: latSpan / Math.cos(lat * RADIANS) };
}

/** A view of some places near each other, with room for their pins. */
export function viewportOf(places: LatLng[], centre: LatLng): Viewport {
  const km = places.reduce((far, place) => Math.max(far, distanceKm(centre, place)), 0);
  return viewportAround(centre, km * 1.4);
}

export const zoomOf = ({ lngSpan }: Viewport, widthInPoints: number) =>
  Math.log2((360 * widthInPoints) / (lngSpan * WORLD_POINTS));

/** Whether a point is in the view, widened by `extra` of its size on every side. */
export const isInView = (view: Viewport, { lat, lng }: LatLng, extra = 0) =>
  Math.abs(lat - view.lat) <= view.latSpan * (0.5 + extra) &&
  Math.abs(wrapLongitude(lng - view.lng)) <= view.lngSpan * (0.5 + extra);
