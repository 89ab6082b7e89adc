import { join } from 'node:path';
import { joinParts } from '../clean/text';
import { groupBy } from '../collections';
import { readTable } from '../files';
import type { DrinkRow, Importer } from '../rows';
import { readPoint } from '../../../domain/catalogue/coordinates';
import { fromDashedPhone } from './internationalPhone';
import { kindByName } from './kindByName';
import { CATEGORY_OF_KIND, type Category } from '../../../domain/catalogue/kinds';

const source = 'open-beer-database';
const AT_THE_DOOR = ['ROOFTOP', 'RANGE_INTERPOLATED'];

/** What Windows-1252 shows for the bytes 0x80 to 0x9f. */
const HIGH_BYTES = '€\x81‚ƒ„…†‡ˆ‰Š‹Œ\x8dŽ\x8f\x90‘’“”•–—˜™š›œ\x9džŸ';
const TRAILING = `[\x80-\xbf${HIGH_BYTES}]`;
const TWICE_ENCODED = new RegExp(`[Â-Å]${TRAILING}|â${TRAILING}{2}`, 'g');

/** The dump holds UTF-8 that was once read as Windows-1252: "BrÃ¤u" for "Bräu". */
const repair = (text: string) =>
  text.replace(TWICE_ENCODED, (run) =>
    Buffer.from(
      [...run].map((c) =>
        HIGH_BYTES.includes(c) ? 0x80 + HIGH_BYTES.indexOf(c) : c.charCodeAt(0),
      ),
    ).toString(),
  );

const GERMAN_SPEAKING = ['Germany', 'Austria', 'Switzerland'];
/** Other names have lost their accented letters altogether. Only these words are beyond doubt. */
const restoreBrau = (name: string) => name.replace(/([Bb]r)u\b/g, '$1äu');
const restoreStrasse = (street: string) => street.replace(/([Ss]tra)e\b/g, '$1ße');

export const importOpenBeerDatabase: Importer = (folder, report) => {
  const breweries = readTable(join(folder, 'breweries.csv'), [
    'id',
    'name',
    'address1',
    'city',
    'state',
    'code',
    'country',
    'phone',
    'website',
  ]);
  const beers = readTable(join(folder, 'beers.csv'), [
    'id',
    'brewery_id',
    'name',
    'style_id',
    'abv',
  ]);
  const styles = groupBy(
    readTable(join(folder, 'styles.csv'), ['id', 'style_name']).filter(
      ({ style_name }) => style_name !== 'Out of Category',
    ),
    (s) => [s.id],
  );
  const geocodes = groupBy(
    readTable(join(folder, 'geocodes.csv'), ['brewery_id', 'latitude', 'longitude', 'accuracy']),
    (geocode) => [geocode.brewery_id],
  );
  const beersOf = groupBy(beers, (beer) => [beer.brewery_id]);

  const toDrink = (beer: (typeof beers)[number], category: Category = 'beer'): DrinkRow => ({
    source,
    ref: `beer ${beer.id.slice(0, 10)}`,
    name: repair(beer.name),
    category,
    style: category === 'beer' ? styles.get(beer.style_id)?.[0].style_name : undefined,
    abv: Number(beer.abv) || undefined,
  });

  const breweryIds = new Set(breweries.map(({ id }) => id));
  for (const beer of beers) {
    if (!breweryIds.has(beer.brewery_id))
      report.leftOut(toDrink(beer), 'its brewery is not listed');
  }

  return {
    producers: breweries.map((row) => {
      const geocode = geocodes.get(row.id)?.[0];
      const kind = kindByName(row.name, 'brewery');
      return {
        source,
        ref: `brewery ${row.id}`,
        key: `${source}:${row.id}`,
        name: GERMAN_SPEAKING.includes(row.country)
          ? restoreBrau(repair(row.name))
          : repair(row.name),
        kind,
        // Two countries now, so the position decides.
        country: row.country === 'Serbia and Montenegro' ? undefined : row.country,
        state: repair(row.state),
        town: repair(row.city),
        address:
          row.address1 &&
          joinParts([restoreStrasse(row.address1), row.city, row.state, row.code].map(repair)),
        position: geocode && readPoint(geocode.latitude, geocode.longitude),
        approximate: !AT_THE_DOOR.includes(geocode?.accuracy ?? ''),
        phone: fromDashedPhone(row.phone, row.country),
        website: row.website,
        drinks: beersOf.get(row.id)?.map((beer) => toDrink(beer, CATEGORY_OF_KIND[kind])),
      };
    }),
  };
};
