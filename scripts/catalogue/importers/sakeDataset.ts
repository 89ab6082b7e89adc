import { join } from 'node:path';
import { z } from 'zod';
import styles from '../../../content/catalogue/styles.json';
import { withoutCompanyMark } from '../clean/japanese';
import { joinParts } from '../clean/text';
import { groupBy } from '../collections';
import { readJson } from '../files';
import type { Importer } from '../rows';
import { openJapanesePlaces } from './japanMunicipalities';

const source = 'sake-dataset';
const text = z.string().normalize('NFKC').default('');
const fileSchema = z.object({
  dataset: z.array(
    z.object({
      brand: text,
      name: text,
      brewer: text,
      prefecture: text,
      city: text,
      sake_class: text,
      // The lowest and highest are often swapped. The mean holds either way.
      alcohol_rate: z.object({ mean: text }),
    }),
  ),
});

export const importSakeDataset: Importer = (folder) => {
  const sakes = readJson(join(folder, 'sake_dataset_v1.json'), fileSchema).dataset.map(
    (sake, index) => ({
      ...sake,
      brewer: withoutCompanyMark(sake.brewer),
      ref: `row ${index + 1}`,
    }),
  );
  const brewers = groupBy(sakes, (sake) => [`${sake.prefecture}:${sake.city}:${sake.brewer}`]);
  const placeOf = openJapanesePlaces(folder);
  return {
    producers: [...brewers].map(([key, rows]) => ({
      ...placeOf(rows[0].prefecture, rows[0].city),
      source,
      ref: rows[0].ref,
      key: `${source}:${key}`,
      name: rows[0].brewer,
      kind: 'sake_brewery',
      drinks: rows.map(({ ref, brand, name, sake_class, alcohol_rate }) => ({
        source,
        ref,
        name: name.includes(brand) ? name : joinParts([brand, name], ' '),
        category: 'sake',
        style: styles.find(({ synonyms }) => synonyms.includes(sake_class))?.name,
        abv: Number(alcohol_rate.mean) || undefined,
      })),
    })),
  };
};
