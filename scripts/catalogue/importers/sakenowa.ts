import { join } from 'node:path';
import { z } from 'zod';
import { withoutCompanyMark } from '../clean/japanese';
import { groupBy, mapDefined } from '../collections';
import { readJson } from '../files';
import type { DrinkRow, Importer } from '../rows';
import { openJapanesePlaces } from './japanMunicipalities';

const source = 'sakenowa';
const MANY_BREWERIES = 'たくさんの蔵元';
/** An id, a name and the parent's id. */
const rowSchema = z.tuple([z.number(), z.string(), z.number()]);
const tableSchema = z.object({ rows: z.array(rowSchema) });

const toDrink = ([id, name]: z.infer<typeof rowSchema>): DrinkRow => ({
  source,
  ref: `brand ${id}`,
  name: name.normalize('NFKC'),
  category: 'sake',
});

export const importSakenowa: Importer = (folder, report) => {
  const areas = readJson(join(folder, 'areas.json'), z.object({ rows: z.array(z.string()) })).rows;
  const breweries = readJson(join(folder, 'breweries.json'), tableSchema).rows;
  const brands = readJson(join(folder, 'brands.json'), tableSchema).rows;
  const brandsOf = groupBy(brands, ([, , breweryId]) => [breweryId]);
  const placeOf = openJapanesePlaces(folder);

  const breweryIds = new Set(breweries.map(([id]) => id));
  for (const brand of brands) {
    if (!breweryIds.has(brand[2])) report.leftOut(toDrink(brand), 'its brewery is not listed');
  }

  return {
    producers: mapDefined(breweries, ([id, name, areaId]) => {
      const ref = `brewery ${id}`;
      if (name.includes(MANY_BREWERIES))
        return report.leftOut({ source, ref, name }, 'not a producer');
      const place = placeOf(areas[areaId] ?? '');
      return {
        source,
        ref,
        key: `${source}:${id}`,
        name: withoutCompanyMark(name),
        kind: 'sake_brewery',
        // The area "other" holds breweries abroad, and does not say in which country.
        ...(place.state ? place : {}),
        drinks: brandsOf.get(id)?.map(toDrink),
      };
    }),
  };
};
