import { distance } from 'geokdbush';

export interface LatLng {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371;
export const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;
export const FARTHEST_KM = 180 * KM_PER_DEGREE;

export const distanceKm = (from: LatLng, to: LatLng) =>
  distance(from.lng, from.lat, to.lng, to.lat);

/** The same meridian, named between -180 and 180. */
export const wrapLongitude = (lng: number) => lng - 360 * Math.round(lng / 360);

/** The same meridian, named within 180° of another. */
export const nearestCopy = (lng: number, other: number) =>
  lng - 360 * Math.round((lng - other) / 360);

/** How far a circle reaches from its centre, in degrees. Around a pole it takes every longitude. */
export function reachInDegrees(centre: LatLng, km: number): LatLng {
  const lat = km / KM_PER_DEGREE;
  if (Math.abs(centre.lat) + lat >= 90) return { lat, lng: 180 };
  const sine = Math.sin(lat * RADIANS) / Math.cos(centre.lat * RADIANS);
  return { lat, lng: Math.asin(Math.min(1, sine)) / RADIANS };
}

/** A point on the unit sphere, where distances compare without trigonometry. */
export function unitVector({ lat, lng }: LatLng) {
  const ring = Math.cos(lat * RADIANS);
  return {
    x: ring * Math.cos(lng * RADIANS),
    y: ring * Math.sin(lng * RADIANS),
    z: Math.sin(lat * RADIANS),
  };
}

/** The middle of some points that lie near each other, on either side of the 180th meridian. */
export function meanOf(points: LatLng[]): LatLng {
  const { lng } = points[0]!;
  const mean = (part: (point: LatLng) => number) =>
    points.reduce((sum, point) => sum + part(point), 0) / points.length;
  return {
    lat: mean((point) => point.lat),
    lng: wrapLongitude(lng + mean((point) => wrapLongitude(point.lng - lng))),
  };
}
