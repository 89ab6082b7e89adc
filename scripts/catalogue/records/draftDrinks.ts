import type { Drink, Producer } from '../../../domain/catalogue/records';
import { matchKey, otherNames } from '../clean/text';
import { groupBy } from '../collections';
import { partsOf } from '../merge/names';
import { byTrust } from '../merge/precedence';
import type { Report } from '../report';
import type { PlacedRow } from '../rows';
import { firstKnown, provenance, type Draft } from './draft';

export function draftDrinks(
  group: PlacedRow[],
  producer: Producer,
  report: Report,
): Draft<Drink>[] {
  const listed = group.flatMap((row) => row.drinks.map((drink) => ({ ...drink, row })));
  // "Anvil Pale Ale" and "Pale Ale" are one drink of Anvil Brewing.
  const brand = partsOf(producer.name).core;
  const withoutBrand = (key: string) => (key.startsWith(brand) ? key.slice(brand.length) : key);
  const namesakes = groupBy(listed, ({ name }) => [withoutBrand(matchKey(name))]);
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
          drinks.flatMap((drink) => [drink.name, ...(drink.aliases ?? [])]),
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
