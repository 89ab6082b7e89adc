import { join } from 'node:path';
import { foldText } from '../../../domain/text';
import { joinParts } from '../clean/text';
import { mapDefined } from '../collections';
import { readTable } from '../files';
import type { Importer } from '../rows';
import { readPoint } from '../../../domain/catalogue/coordinates';
import { kindByName } from './kindByName';
import { faultInName } from './mappedName';

const SERVES =
  /\b(pub|bar|lounge|grill|bistro|cafe|restaurant|tavern|saloon|club|roadhouse|steakhouse|cantina|diner|donuts|pizza|pizzeria|sushi|cuisine|bbq|eatery|billiards)\b/;
const MAKES = /brew|brass|broue|brau|beer|biere|\bales?\b|cid[er]|distil|mead/;

/** The list takes in bars that only name the beers they pour, and does not mark them. */
const onlyServes = (name: string, website: string) =>
  SERVES.test(foldText(name)) && !MAKES.test(foldText(`${name} ${website}`));

export const importOsmBreweriesCanada: Importer = (folder, report) => {
  const table = readTable(
    join(folder, 'breweries.tsv'),
    [
      'id',
      'name',
      'address_1',
      'city',
      'state',
      'postal_code',
      'country',
      'latitude',
      'longitude',
      'phone',
      'website_url',
    ],
    { delimiter: '\t', relax_quotes: true },
  );
  return {
    producers: mapDefined(table, (row) => {
      const origin = { source: 'osm-breweries-canada', ref: row.id, name: row.name } as const;
      const fault = row.id.startsWith('osm:')
        ? faultInName(row.name, row.website_url)
        : 'not from OpenStreetMap';
      if (fault) return report.leftOut(origin, fault);
      if (onlyServes(row.name, row.website_url))
        return report.leftOut(origin, 'a bar or restaurant with no sign of brewing');
      return {
        ...origin,
        key: row.id.replace(/:(?=\d)/, '/'),
        kind: kindByName(row.name, 'brewery'),
        country: row.country,
        state: row.state,
        town: row.city,
        address: row.address_1 && joinParts([row.address_1, row.city, row.state, row.postal_code]),
        position: readPoint(row.latitude, row.longitude),
        phone: row.phone,
        website: row.website_url,
      };
    }),
  };
};
