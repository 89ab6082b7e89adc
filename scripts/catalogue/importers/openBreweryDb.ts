import { join } from 'node:path';
import { joinParts } from '../clean/text';
import { groupBy, mapDefined, unique } from '../collections';
import { readTable } from '../files';
import { namesATrade } from '../merge/names';
import type { Importer } from '../rows';
import { readPoint } from '../../../domain/catalogue/coordinates';
import { fromNumericPhone } from './internationalPhone';
import { kindByName } from './kindByName';
import { faultInName } from './mappedName';

const source = 'openbrewerydb';
const FAULT_OF_TYPE = new Map([
  ['closed', 'closed'],
  ['planning', 'only planned'],
  ['bar', 'not a producer'],
]);

/** "Anvil Brewing Co - Harbour" is a branch of "Anvil Brewing Co". */
function companyOf(name: string): string {
  const [company = name] = name.split(/ ?[-–—] | [-/|@] ?| \(/);
  return namesATrade(company) ? company : name;
}

export const importOpenBreweryDb: Importer = (folder, report) => {
  const table = readTable(join(folder, 'breweries.csv'), [
    'id',
    'name',
    'brewery_type',
    'address_1',
    'address_2',
    'city',
    'state_province',
    'postal_code',
    'country',
    'phone',
    'website_url',
    'latitude',
    'longitude',
  ]);
  const pointKey = (row: (typeof table)[number]) => `${row.latitude},${row.longitude}`;
  const rowsAt = groupBy(table, (row) => (row.latitude ? [pointKey(row)] : []));

  return {
    producers: mapDefined(table, (row) => {
      const origin = { source, ref: row.id, name: row.name } as const;
      const fault = FAULT_OF_TYPE.get(row.brewery_type) ?? faultInName(row.name, row.website_url);
      if (fault) return report.leftOut(origin, fault);
      const street = joinParts([row.address_1, row.address_2]);
      const streetsAtPoint = unique(rowsAt.get(pointKey(row))?.map((r) => r.address_1) ?? []);
      return {
        ...origin,
        key: `${source}:${row.id}`,
        name: companyOf(row.name),
        venueName: row.name,
        kind: row.brewery_type === 'cidery' ? 'cidery' : kindByName(row.name, 'brewery'),
        country: row.country,
        state: row.state_province,
        town: row.city,
        address: street && joinParts([street, row.city, row.state_province, row.postal_code]),
        position: readPoint(row.latitude, row.longitude),
        // A geocoder that finds no street falls back on the middle of the town.
        approximate: !street || streetsAtPoint.length > 1,
        // A contract brewer's address is an office or a home.
        noVenue: row.brewery_type === 'contract',
        phone: fromNumericPhone(row.phone, row.country),
        website: row.website_url,
      };
    }),
  };
};
