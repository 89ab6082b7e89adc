import { join } from 'node:path';
import { z } from 'zod';
import { groupBy, mapDefined } from '../collections';
import { tidy } from '../clean/text';
import { readJson } from '../files';
import { pointsOf } from '../places/geometry';
import type { Importer } from '../rows';

const source = 'eu-wine-pdo';
const slashList = z
  .string()
  .nullish()
  .transform((list) => mapDefined(list?.split('/') ?? [], tidy));
const appellationsSchema = z.array(
  z.object({
    country: z.string(),
    pdoid: z.string(),
    pdoname: slashList,
    varietiesOiv: slashList,
    munic: slashList,
  }),
);
const pointsSchema = z.object({
  features: z.array(
    z.object({
      properties: z.object({ PDOid: z.string() }),
      geometry: z.object({ coordinates: z.unknown() }),
    }),
  ),
});

const COLOUR_CODE = / (B|N|G|Rs|Rg|R)$/;
/** A longer list is every grape that the law allows, from A to Z, and says nothing of the place. */
const MOST_TELLING_GRAPES = 30;

export const importEuWinePdo: Importer = (folder) => {
  const points = groupBy(readJson(join(folder, 'pdo-points.json'), pointsSchema).features, (f) => [
    f.properties.PDOid,
  ]);
  return {
    regions: readJson(join(folder, 'PDO_EU_id.json'), appellationsSchema).map((row) => {
      const [name = '', ...aliases] = row.pdoname;
      const grapes = row.varietiesOiv.map((grape) => grape.replace(COLOUR_CODE, ''));
      return {
        source,
        ref: row.pdoid,
        key: `${source}:${row.pdoid}`,
        name,
        aliases,
        country: row.country,
        category: 'wine',
        grapes: grapes.length <= MOST_TELLING_GRAPES ? grapes : [],
        centre: pointsOf(points.get(row.pdoid)?.[0].geometry.coordinates)[0],
        towns: row.munic,
      };
    }),
  };
};
