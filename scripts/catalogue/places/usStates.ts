import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection } from 'topojson-specification';
import { once } from '../../../domain/remember';
import { readText } from '../files';
import type { Point } from '../rows';
import { boxAround, inBox, inOutline, pointsOf } from './geometry';
import { stateCodeOf } from './states';

const states = once(() => {
  const atlas = JSON.parse(readText(require.resolve('us-atlas/states-10m.json')));
  const { features } = feature(
    atlas,
    atlas.objects.states as GeometryCollection,
  ) as FeatureCollection<Polygon | MultiPolygon, { name: string }>;
  return features.map(({ properties, geometry }) => {
    const outline =
      geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
    return { code: stateCodeOf('US', properties.name), outline, box: boxAround(pointsOf(outline)) };
  });
});

/** Undefined off the simplified coast, and outside the United States. */
export const usStateAt = (point: Point): string | undefined =>
  states().find(({ box, outline }) => inBox(point, box) && inOutline(point, outline))?.code;
