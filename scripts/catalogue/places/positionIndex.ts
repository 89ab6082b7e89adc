import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';
import type { Point } from '../rows';

export const kmBetween = (a: Point, b: Point): number => distance(a.lng, a.lat, b.lng, b.lat);

/** Gives a search for up to `count` items within `km` of a point, nearest first. */
export function indexByPosition<T>(items: T[], positionOf: (item: T) => Point) {
  const points = items.map(positionOf);
  const index = new KDBush(points.length, 16);
  for (const { lng, lat } of points) index.add(lng, lat);
  index.finish();
  return (at: Point, count: number, km: number): T[] =>
    points.length === 0 ? [] : around(index, at.lng, at.lat, count, km).map((i) => items[i]!);
}
