import { CATEGORY_OF_KIND, type ProducerKind, type RecordType } from '../../kinds';
import { aDrink, aProducer, aRegion, aVenue } from '../../packs/__tests__/samples';
import { tablesFor } from '../../packs/__tests__/tablesFor';
import type { Catalogue, Drink, Producer, Region } from '../../records';
import { openSearch, type Filters } from '../openSearch';

function country(code: string, name: string, ...areas: [string, string, Partial<Region>?][]) {
  const id = code.toLowerCase();
  return [
    aRegion(id, { name, country: code, level: 'country' }),
    ...areas.map(([area, title, rest]) =>
      aRegion(area, { name: title, country: code, parentId: id, ...rest }),
    ),
  ];
}

const regions = [
  ...country(
    'FR',
    'France',
    ['bordeaux', 'Bordeaux', { featured: true, category: 'wine' }],
    ['emilion', 'Saint-Émilion', { parentId: 'bordeaux' }],
    ['lussac', 'Lussac Saint-Émilion', { parentId: 'bordeaux' }],
    ['bourgogne', 'Bourgogne', { aliases: ['Burgundy'] }],
  ),
  ...country('DE', 'Germany', ['mosel', 'Mosel', { grapes: ['Riesling'] }]),
  ...country('AU', 'Australia', [
    'barossa',
    'Barossa Valley',
    { featured: true, category: 'wine' },
  ]),
  ...country('JP', 'Japan', [
    'niigata',
    'Niigata',
    { aliases: ['新潟'], featured: true, category: 'sake' },
  ]),
  ...country(
    'US',
    'United States',
    ['nm', 'New Mexico'],
    ['indiana', 'Indiana'],
    ['us-or', 'Oregon'],
  ),
  ...country('BE', 'Belgium'),
  ...country('MX', 'Mexico'),
  ...country('IN', 'India'),
  ...country('NZ', 'New Zealand'),
];
const countryOf = (regionId: string) => regions.find(({ id }) => id === regionId)!.country;

export const maker = (
  id: string,
  name: string,
  kind: ProducerKind,
  regionId: string,
  rest?: Partial<Producer>,
) =>
  aProducer(id, {
    name,
    kind,
    categories: [CATEGORY_OF_KIND[kind]!],
    regionId,
    country: countryOf(regionId),
    ...rest,
  });

const producers = [
  maker('gate', "Miller's Gate", 'winery', 'nz'),
  maker('gatehouse', 'Abbey Millers Gatehouse', 'winery', 'nz'),
  maker('grossbach', 'Weingut Großbach', 'winery', 'mosel', { town: 'St. Aldegund' }),
  maker('muhle', 'Mühlenbräu', 'brewery', 'de', { town: 'Bad Tölz' }),
  maker('mueller', 'Mueller & Soehne', 'distillery', 'de'),
  maker('anvil', 'Oak & Anvil', 'distillery', 'us'),
  maker('anvil2', 'Anvil and Oak Road', 'distillery', 'us'),
  maker('north', 'Ørsø Łąka Cœur Kırmızı', 'meadery', 'de'),
  maker('ridge', 'Barossa Ridge Cellars', 'winery', 'barossa'),
  maker('riddle', 'Adam Riddle', 'winery', 'barossa'),
  ...Array.from({ length: 30 }, (_, n) =>
    maker(`b${n}`, `Barossa Block ${n}`, 'winery', 'barossa'),
  ),
  maker('aomine', '株式会社青嶺酒造', 'sake_brewery', 'niigata', { aliases: ['あおみね'] }),
  maker('beer', '北國ビール', 'brewery', 'jp'),
  maker('heel', 'ヒール蒸留所', 'distillery', 'jp'),
  maker('kumo', 'Kumoi', 'sake_brewery', 'jp'),
  maker('arc', "Château d'Arcy", 'winery', 'emilion'),
  maker('lune', 'Clos de Lune', 'winery', 'bourgogne'),
  maker('vos', 'Brouwerij Vos', 'brewery', 'be', { town: 'Wall' }),
  maker('hole', 'Hole in the Wall', 'cidery', 'us-or', { town: 'Salem' }),
  maker('newbel', 'New Belgium Brewing', 'brewery', 'us'),
  maker('ohara', "J.J. O'Hara HopYard", 'brewery', 'indiana', { town: 'Salem' }),
  maker('sol', 'Cerro Sol', 'brewery', 'mx'),
  maker('mesa', 'Mesa Alta', 'brewery', 'nm'),
];
export const producer = (id: string) => producers.find((record) => record.id === id)!;

export function drinkOf(producerId: string, id: string, name: string, rest?: Partial<Drink>) {
  const { regionId, country, categories } = producer(producerId);
  return aDrink(id, producerId, {
    name,
    regionId,
    country,
    category: categories[0]!,
    grapes: [],
    ...rest,
  });
}

export const SAMPLE: Catalogue = {
  regions,
  producers,
  drinks: [
    drinkOf('grossbach', 'kabinett', 'Sonnenhang Kabinett', {
      grapes: ['Riesling'],
      style: 'White',
    }),
    drinkOf('gate', 'dry', 'Dry Riesling', { grapes: ['Riesling'], style: 'White' }),
    drinkOf('gate', 'misspelt', 'Zany Reisling'),
    drinkOf('ridge', 'old', 'Old Vine', { grapes: ['Syrah'], style: 'Red' }),
    drinkOf('lune', 'nuit', 'Nuit Claire', { grapes: ['Pinot Noir'], style: 'Red' }),
    drinkOf('aomine', 'yuki', '雪の舞 純米吟醸', { style: 'Junmai Ginjo' }),
    drinkOf('newbel', 'ranger', 'Trail Ranger', { style: 'Double IPA' }),
    drinkOf('newbel', 'abbey', 'Cloister', { style: 'Belgian Ale' }),
    drinkOf('vos', 'nacht', 'Nacht', { style: 'Imperial Stout' }),
  ],
  venues: [
    ...producers.map(({ id, name, regionId, country, town }) =>
      aVenue(`at-${id}`, id, { name, regionId, country, town }),
    ),
    aVenue('tap', 'vos', { name: 'Foxhole Taproom', regionId: 'be', country: 'BE', town: 'Gent' }),
  ],
};

export function searchOf(catalogue: Catalogue, edits?: Partial<Catalogue>) {
  const search = openSearch(tablesFor(catalogue, edits));
  const names = (type: RecordType, query: string, filters?: Filters) =>
    search
      .find(query, filters)
      [type].top(Infinity)
      .map(({ name }) => name);
  return { ...search, names };
}
