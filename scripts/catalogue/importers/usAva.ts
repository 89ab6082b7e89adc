import { join } from 'node:path';
import type { Position } from 'geojson';
import { z } from 'zod';
import { matchKey, tidy } from '../clean/text';
import { groupBy, mapDefined, sole } from '../collections';
import { readJson } from '../files';
import { boxAround, centreOf, inBox, pointsOf, sizeOf } from '../places/geometry';
import type { Importer } from '../rows';

const source = 'us-ava';
const barList = z
  .string()
  .nullish()
  .transform((list) => mapDefined(list?.split('|') ?? [], tidy));
const rings = z.custom<Position[][]>(Array.isArray);
const fileSchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({
        ava_id: z.string().nullish(),
        name: z.string(),
        state: barList,
        county: barList,
        within: barList,
        valid_end: z.string().nullish(),
      }),
      geometry: z.union([
        z.object({ type: z.literal('Polygon'), coordinates: rings }),
        z.object({
          type: z.literal('MultiPolygon'),
          coordinates: z.array(rings).transform((polygons) => polygons.flat()),
        }),
      ]),
    }),
  ),
});

export const importUsAva: Importer = (folder, report) => {
  const { features } = readJson(join(folder, 'avas.geojson'), fileSchema);
  const areas = mapDefined(features, ({ properties, geometry: { coordinates } }) => {
    const origin = {
      source,
      ref: properties.ava_id ?? properties.name,
      name: properties.name,
    } as const;
    if (properties.valid_end) return report.leftOut(origin, 'superseded');
    return { ...properties, origin, outline: coordinates, box: boxAround(pointsOf(coordinates)) };
  });
  const areasByName = groupBy(areas, ({ name }) => [matchKey(name)]);

  return {
    regions: areas.map(({ origin, name, state, county, within, outline, box }) => {
      const centre = centreOf(box);
      const enclosing = mapDefined(
        within,
        (parent) =>
          areasByName.get(matchKey(parent))?.[0] ??
          report.mended(origin, 'dropped an unknown parent', parent),
      )
        .filter((parent) => sizeOf(parent.box) > sizeOf(box) && inBox(centre, parent.box))
        // An area in one state stays under it, though its parent may cross the state line.
        .filter((parent) => state.length > 1 || parent.state.length === 1)
        .sort((a, b) => sizeOf(a.box) - sizeOf(b.box));
      return {
        ...origin,
        key: `${source}:${matchKey(name)}`,
        country: 'US',
        category: 'wine',
        state: sole(state),
        parents: [
          ...enclosing.filter((parent) => sole(parent.county)).map((parent) => parent.name),
          ...(sole(county) ? [`${county[0]} County`] : []),
          ...enclosing.map((parent) => parent.name),
        ],
        within,
        counties: county,
        centre,
        outline,
      };
    }),
  };
};
