import type { Position } from 'geojson';
import type { Point } from '../rows';

export interface Box {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** Every point of a GeoJSON geometry's coordinates, whatever its type. */
export function pointsOf(coordinates: unknown, depth = 0): Point[] {
  if (!Array.isArray(coordinates) || depth > 3) return [];
  const [lng, lat] = coordinates;
  if (typeof lng === 'number' && typeof lat === 'number') return [{ lat, lng }];
  return coordinates.flatMap((part) => pointsOf(part, depth + 1));
}

export function boxAround(points: Point[]): Box {
  const box = { south: Infinity, north: -Infinity, west: Infinity, east: -Infinity };
  for (const { lat, lng } of points) {
    box.south = Math.min(box.south, lat);
    box.north = Math.max(box.north, lat);
    box.west = Math.min(box.west, lng);
    box.east = Math.max(box.east, lng);
  }
  return box;
}

export const centreOf = ({ south, north, west, east }: Box): Point => ({
  lat: (south + north) / 2,
  lng: (west + east) / 2,
});

/** In square degrees, which is enough to tell which of two neighbours is the smaller. */
export const sizeOf = ({ south, north, west, east }: Box): number =>
  (north - south) * (east - west);

export const inBox = ({ lat, lng }: Point, box: Box): boolean =>
  lat >= box.south && lat <= box.north && lng >= box.west && lng <= box.east;

/** Inside the ellipse that touches the box's sides, so away from its corners. */
export function wellInsideBox(point: Point, box: Box): boolean {
  const centre = centreOf(box);
  const across = (point.lng - centre.lng) / (box.east - centre.lng);
  const up = (point.lat - centre.lat) / (box.north - centre.lat);
  return Math.hypot(across, up) <= 1;
}

/** By the even-odd rule, which handles holes and separate parts alike. */
export function inOutline({ lat, lng }: Point, rings: Position[][]): boolean {
  let inside = false;
  for (const ring of rings) {
    for (let i = 1; i < ring.length; i++) {
      const [x1 = 0, y1 = 0] = ring[i - 1]!;
      const [x2 = 0, y2 = 0] = ring[i]!;
      if (y1 > lat !== y2 > lat && lng < x1 + ((lat - y1) * (x2 - x1)) / (y2 - y1))
        inside = !inside;
    }
  }
  return inside;
}

/** The median, so that far-off islands do not pull it out to sea. */
export function middleOf(points: Point[]): Point | undefined {
  if (points.length === 0) return undefined;
  const median = (axis: keyof Point) =>
    Float64Array.from(points, (point) => point[axis]).sort()[points.length >> 1]!;
  return { lat: median('lat'), lng: median('lng') };
}

/** Five decimals are about a metre. */
export const rounded = ({ lat, lng }: Point): Point => ({
  lat: Math.round(lat * 1e5) / 1e5,
  lng: Math.round(lng * 1e5) / 1e5,
});
