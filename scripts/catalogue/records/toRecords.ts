import timeZoneAt from '@photostructure/tz-lookup';
import { CATEGORY_OF_KIND } from '../../../domain/catalogue/kinds';
import type { Drink, Producer, Venue } from '../../../domain/catalogue/records';
import { matchKey, otherNames } from '../clean/text';
import { groupBy, unique, withoutUndefined, type NonEmpty } from '../collections';
import { kmApart, SAME_PREMISES_KM } from '../merge/evidence';
import { groupVenues } from '../merge/groupVenues';
import { partsOf } from '../merge/names';
import { bySeniority, byTrust } from '../merge/precedence';
import { liesWithin } from '../regions/regionTree';
import type { Report } from '../report';
import type { PlacedRow } from '../rows';
import type { IdBook } from './idBook';

/** A record that has no id yet, and the keys to find or make one by. */
interface Draft<T> {
  keys: string[];
  record: Omit<T, 'id'>;
}

const firstKnown = <T, K extends keyof T>(rows: T[], field: K) =>
  rows.find((row) => row[field] !== undefined)?.[field];

const provenance = (rows: PlacedRow[]) => ({
  source: unique(rows.map(({ source }) => source)),
  updatedAt: rows.reduce((newest, { updatedAt }) => Math.max(newest, updatedAt), 0),
});

/** The first row's region, or a smaller one inside it that another row supports. */
const narrowestRegion = (rows: PlacedRow[]) =>
  rows
    .map(({ home }) => home)
    .reduce((best, home) => (best.level !== 'area' && liesWithin(home, best) ? home : best));

const isBranch = ({ name, venueName = name }: PlacedRow) => Number(venueName !== name);

function draftProducer(group: NonEmpty<PlacedRow>): Draft<Producer> {
  const rows = [...group].sort(
    (a, b) =>
      byTrust(a, b) ||
      isBranch(a) - isBranch(b) ||
      partsOf(a.name).words.length - partsOf(b.name).words.length,
  );
  const { name, kind, country } = rows[0]!;
  const seat = rows.find(({ town }) => town) ?? rows[0]!;
  const categories = rows.flatMap((row) => [
    CATEGORY_OF_KIND[row.kind],
    ...row.drinks.map(({ category }) => category),
  ]);
  return {
    keys: group.map(({ key }) => key),
    record: {
      name,
      aliases: otherNames(
        name,
        rows.flatMap((row) => [row.name, ...row.aliases]),
      ),
      country,
      kind,
      categories: unique(categories).filter((category) => category !== undefined),
      regionId: narrowestRegion([
        seat,
        ...rows.filter((row) => kmApart(seat, row) <= SAME_PREMISES_KM),
      ]).id,
      town: seat.town,
      description: firstKnown(rows, 'description'),
      website: firstKnown(rows, 'website'),
      ...provenance(rows),
    },
  };
}

function draftVenue(group: NonEmpty<PlacedRow>, producer: Producer): Draft<Venue> {
  const [placed] = group;
  const { lat, lng } = placed.position!;
  const rows = [...group].sort(byTrust);
  // A row with a door of its own elsewhere tells of former premises.
  const here = rows.filter((row) => row.approximate || kmApart(placed, row) <= SAME_PREMISES_KM);
  const withHours = here.find(({ hours }) => hours);
  const names = rows.map((row) => row.venueName ?? row.name);
  const keys = [...group].sort(bySeniority).map(({ key }) => key);
  return {
    // One key may cover two addresses in a town, which the place then tells apart.
    keys: [...keys, `${keys[0]} ${placed.address ? matchKey(placed.address) : `${lat},${lng}`}`],
    record: {
      name: names[0]!,
      aliases: otherNames(names[0]!, [...names, ...rows.flatMap(({ aliases }) => aliases)]),
      country: placed.country,
      producerId: producer.id,
      regionId: narrowestRegion(rows).id,
      lat,
      lng,
      approximate: placed.approximate || undefined,
      timeZone: timeZoneAt(lat, lng),
      town:
        firstKnown(
          here.filter(({ townInferred }) => !townInferred),
          'town',
        ) ?? placed.town,
      address: firstKnown(here, 'address'),
      phone: firstKnown(here, 'phone'),
      website: firstKnown(rows, 'website'),
      hours: withHours?.hours,
      hoursSupplied: withHours && { by: withHours.source, at: withHours.updatedAt },
      ...provenance(rows),
    },
  };
}

function draftDrinks(group: PlacedRow[], producer: Producer, report: Report): Draft<Drink>[] {
  const listed = group.flatMap((row) => row.drinks.map((drink) => ({ ...drink, row })));
  // "Anvil Pale Ale" and "Pale Ale" are one drink of Anvil Brewing.
  const brand = new RegExp(`^${partsOf(producer.name).core}(?=.)`);
  const namesakes = groupBy(listed, ({ name }) => [matchKey(name).replace(brand, '')]);
  return [...namesakes.values()].map((senior) => {
    const drinks = [...senior].sort((a, b) => byTrust(a.row, b.row));
    const { name, category } = drinks[0]!;
    for (const drink of drinks.slice(1)) report.merged(drink, 'same drink as another row', name);
    return {
      keys: senior.map((drink) => `${drink.row.key} ${matchKey(drink.name)}`),
      record: {
        name,
        aliases: otherNames(
          name,
          drinks.map((drink) => drink.name),
        ),
        country: producer.country,
        producerId: producer.id,
        regionId: firstKnown(drinks, 'home')?.id ?? producer.regionId,
        category,
        style: firstKnown(drinks, 'style'),
        grapes: drinks.find(({ grapes }) => grapes?.length)?.grapes ?? [],
        abv: firstKnown(drinks, 'abv'),
        ...provenance(drinks.map(({ row }) => row)),
      },
    };
  });
}

/** Makes each group of rows one producer, with its venues and drinks. */
export function toRecords(groups: NonEmpty<PlacedRow>[], book: IdBook, report: Report) {
  function withIds<T>(type: string, drafts: Draft<T>[]) {
    const ids = book.assign(
      type,
      drafts.map(({ keys }) => keys),
    );
    return drafts.map(({ record }, at) => withoutUndefined({ id: ids[at]!, ...record }));
  }
  const producers: Producer[] = withIds('producer', groups.map(draftProducer));
  const venues: Venue[] = withIds(
    'venue',
    groups.flatMap((rows, at) =>
      groupVenues(rows).map((venue) => draftVenue(venue, producers[at]!)),
    ),
  );
  const drinks: Drink[] = withIds(
    'drink',
    groups.flatMap((rows, at) => draftDrinks(rows, producers[at]!, report)),
  );
  return { producers, venues, drinks };
}
