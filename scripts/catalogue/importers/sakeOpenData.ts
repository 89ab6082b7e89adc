import { join } from 'node:path';
import { z } from 'zod';
import { readingAliases, withoutCompanyMark } from '../clean/japanese';
import { readJson } from '../files';
import type { Importer } from '../rows';
import { openJapanesePlaces } from './japanMunicipalities';

const source = 'sake-open-data';
const text = z.string().default('');
const rowSchema = z
  .object({ 蔵元: text, カナ: text, 都道府県: text, 住所: text, tel: text, url: text })
  .transform((row) => ({
    name: withoutCompanyMark(row.蔵元),
    aliases: readingAliases(row.カナ),
    prefecture: row.都道府県,
    address: row.住所.normalize('NFKC'),
    phone: row.tel,
    website: row.url,
  }));

export const importSakeOpenData: Importer = (folder) => {
  const rows = readJson(join(folder, 'breweries.json'), z.array(rowSchema));
  const placeOf = openJapanesePlaces(folder);
  return {
    producers: rows.map(({ prefecture, ...row }, index) => ({
      ...row,
      ...placeOf(prefecture, row.address),
      source,
      ref: `row ${index + 1}`,
      key: `${source}:${prefecture}:${row.name}`,
      kind: 'sake_brewery',
    })),
  };
};
