import { CATEGORIES, collectionOf, RECORD_TYPES } from '../../../domain/catalogue/kinds';
import { recordSchemas } from '../../../domain/catalogue/records';
import grapes from '../../../content/catalogue/grapes.json';
import styles from '../../../content/catalogue/styles.json';
import { distanceKm } from '../../../domain/near_me/geo';
import { countCatalogue } from '../counts';
import { importOsmExport } from '../importers/osmExport';
import { importStarter } from '../importers/starter';
import { PINNED_SOURCES } from '../pinnedSources';
import { readSources } from '../readInputs';
import { Report } from '../report';
import { STARTER_FOLDER } from '../starter/readStarter';
import { buildFrom } from './buildFrom';
import { fileOf, folderOf, INVENTED_SOURCES, pointFeature } from './importFixtures';

const folder = folderOf(INVENTED_SOURCES);
const starter = importStarter(STARTER_FOLDER, new Report());
const alone = buildFrom(() => [starter]);
const { catalogue, producersNamed, venuesOf, drinksOf, regionsOf, pathOf, reasonsFor } = buildFrom(
  (report) => [starter, ...readSources(folder, report, () => {})],
);

describe('the starter catalogue', () => {
  it('covers every category in 30 countries, with no row mended or left out', () => {
    const { producers, drinks, countries } = countCatalogue(alone.catalogue);
    expect(producers).toBeGreaterThanOrEqual(400);
    expect(drinks).toBeGreaterThanOrEqual(1000);
    expect(countries).toBeGreaterThanOrEqual(30);
    expect(new Set(alone.catalogue.drinks.map((d) => d.category))).toEqual(new Set(CATEGORIES));
    expect(alone.report.entries).toEqual([]);
  });

  it('places every venue and region, marks positions approximate and gives no visiting details', () => {
    const { venues, regions } = alone.catalogue;
    expect(venues).toHaveLength(starter.producers!.filter(({ noVenue }) => !noVenue).length);
    expect(venues.filter((v) => !v.approximate || v.hours || v.phone || v.address)).toEqual([]);
    expect(regions.filter(({ centre }) => !centre)).toEqual([]);
  });

  it('places a producer in its own village', () => {
    const [ardbeg, bowmore] = ['Ardbeg', 'Bowmore'].flatMap(alone.venuesOf);
    expect(distanceKm(ardbeg!, bowmore!)).toBeGreaterThan(12);
  });

  it("keeps a drink's name in its own script", () => {
    expect(alone.drinksOf('Asahi Shuzo').flatMap(({ aliases }) => aliases)).toContain(
      '久保田 萬寿',
    );
  });

  it('hangs a region under its state, so that a search of the state takes it in', () => {
    expect(alone.regionsOf('Paulaner')).toEqual(['Upper Bavaria', 'Bavaria', 'Germany']);
    expect(alone.pathOf('ca-okanagan-valley')).toEqual([
      'Okanagan Valley',
      'British Columbia',
      'Canada',
    ]);
  });

  it('uses only the grapes and styles that it lists', () => {
    const listed = new Set([...grapes, ...styles].map(({ name }) => name));
    const used = alone.catalogue.drinks.flatMap((drink) => [drink.style!, ...drink.grapes]);
    expect(used.filter((name) => !listed.has(name))).toEqual([]);
  });

  it.each(RECORD_TYPES)('keeps its %s ids when the sources are added', (type) => {
    const names = new Map(catalogue[collectionOf(type)].map(({ id, name }) => [id, name]));
    expect(
      alone.catalogue[collectionOf(type)].filter(({ id, name }) => names.get(id) !== name),
    ).toEqual([]);
  });
});

describe('the pinned sources', () => {
  it('are read from exactly the files that fetch downloads', () => {
    const fetched = PINNED_SOURCES.flatMap(({ id, files }) =>
      files.map(({ name }) => `${id}/${name}`),
    );
    const otherCountries = /^osm-wineries\/(?!FR|US)/;
    expect(fetched.filter((name) => !otherCountries.test(name)).sort()).toEqual(
      Object.keys(INVENTED_SOURCES).sort(),
    );
  });

  it.each(RECORD_TYPES)('give valid %s records with distinct ids', (type) => {
    const records = catalogue[collectionOf(type)];
    expect(records.filter((record) => !recordSchemas[type].safeParse(record).success)).toEqual([]);
    expect(new Set(records.map(({ id }) => id)).size).toBe(records.length);
  });

  it('never give e-mail addresses, operators, prose or rows without an open licence', () => {
    const imported = Object.values(catalogue)
      .flat()
      .filter((r) => !r.source.includes('starter'));
    expect(JSON.stringify(imported)).not.toMatch(/secret/i);
  });

  it.each([
    ['', 'no name'],
    ['Cave coopérative', 'named only by its trade'],
    ['Clos Perdu', 'closed'],
    ['Le Bouchon', 'not a producer'],
    ['Puck Sports Bar', 'a bar or restaurant with no sign of brewing'],
    ['Q123', 'named only by a Wikidata id'],
    ['Glen Gone', 'nothing shows that it is still open'],
    ['Shut Brewing', 'closed'],
    ['Soon Brewing', 'only planned'],
    ['Orphan', 'its brewery is not listed'],
    ['無主', 'its producer was left out'],
    ['Old Heron', 'superseded'],
  ])('leave out "%s" and say why: %s', (name, reason) => {
    expect(reasonsFor(name)).toContain(reason);
    expect(
      Object.values(catalogue)
        .flat()
        .filter((record) => record.name === name),
    ).toEqual([]);
  });

  it('make one producer of a mapped winery and its wines, apart from its namesake', () => {
    const name = 'Château Brumaille';
    expect(producersNamed(name)).toMatchObject([
      {
        town: 'Pauillac',
        website: 'https://brumaille.example',
        source: ['osm-wineries', 'x-wines'],
      },
    ]);
    expect(regionsOf(name)).toEqual(['Pauillac', 'Médoc', 'Bordeaux', 'France']);
    expect(venuesOf(name)).toMatchObject([
      { timeZone: 'Europe/Paris', hoursSupplied: { by: 'osm-wineries' } },
    ]);
    expect(drinksOf(name)).toMatchObject([{ grapes: ['Syrah', 'Merlot'], abv: 13.5 }]);
    expect(regionsOf('Domaine Brumaille')).toEqual(['Alsace', 'France']);
  });

  it('make one producer of a company, with a venue for each branch', () => {
    expect(venuesOf('Tarnwick Brewing Co').map(({ town }) => town)).toEqual([
      'San Diego',
      'Chicago',
    ]);
    expect(drinksOf('Tarnwick Brewing Co')).toMatchObject([{ style: 'Porter', abv: 5.6 }]);
  });

  it('mend swapped coordinates, and fall back on the town for a missing or foreign position', () => {
    expect(venuesOf('Birra Sottosopra')).toMatchObject([{ lat: 46.67, lng: 11.16 }]);
    expect(venuesOf('Fenmoor Ales')).toMatchObject([{ country: 'GB', approximate: true }]);
    expect(venuesOf('Nebelbräu')).toMatchObject([{ timeZone: 'Europe/Berlin', approximate: true }]);
  });

  it('date a venue by its source, and state no unknown or impossible strength', () => {
    expect(new Date(venuesOf('Nebelbräu')[0]!.updatedAt).getFullYear()).toBe(2012);
    expect(drinksOf('Nebelbräu').map(({ abv }) => abv)).toEqual([undefined, undefined]);
  });

  it('match sake breweries within their prefecture', () => {
    const [niigata, kochi] = producersNamed('青嶺酒造');
    expect(niigata).toMatchObject({
      town: 'Nagaoka',
      aliases: expect.arrayContaining(['Aomine Shuzo']),
    });
    expect(drinksOf('青嶺酒造')).toMatchObject([
      { name: '青嶺' },
      { name: '青嶺 雪', style: 'Junmai Ginjo', abv: 15.5 },
    ]);
    expect(pathOf(kochi?.regionId)).toEqual(['Kochi', 'Japan']);
  });

  it('state an area only for the trade that it is known for', () => {
    expect(regionsOf('Wrenfield Cellars')).toEqual([
      'Heron Flat',
      'Heron Coast',
      'California',
      'United States',
    ]);
    expect(regionsOf('Skep Meadery')).toEqual(['California', 'United States']);
    expect(regionsOf('Glen Quillan')[0]).toBe('Speyside');
    expect(regionsOf('Loonwater Brewing')).toEqual(['Alberta', 'Canada']);
  });

  it('hang an appellation under the state of its towns', () => {
    const region = catalogue.regions.find(({ name }) => name === 'Côte Brumeuse');
    expect(region).toMatchObject({ aliases: ['Brumeuse'], grapes: ['Merlot'] });
    expect(pathOf(region?.parentId)).toEqual(['Nouvelle-Aquitaine', 'France']);
  });

  it('name the folder or file that cannot be used', () => {
    const read = (files: Record<string, string>) => () =>
      readSources(folderOf(files), new Report(), () => {});
    expect(read({})).toThrow(/holds no sources.*fetch/);
    expect(read({ 'openbrewerydb/breweries.csv': 'id,name' })).toThrow(/breweries\.csv.*no column/);
  });
});

describe('an Overpass export', () => {
  it('gives producers of any kind', () => {
    const features = [
      { craft: 'brewery' },
      { industrial: 'distillery' },
      { craft: 'cider' },
      { craft: 'brewery', product: 'sake' },
      { amenity: 'pub' },
    ].map((tags, at) =>
      pointFeature(undefined, 50, 8, { '@id': `node/${at}`, name: 'Anvil', ...tags }),
    );
    const rows = importOsmExport(fileOf({ features }), new Report());
    expect(rows.map(({ kind }) => kind)).toEqual([
      'brewery',
      'distillery',
      'cidery',
      'sake_brewery',
    ]);
  });

  it('must be GeoJSON', () => {
    expect(() => importOsmExport(fileOf({ elements: [] }), new Report())).toThrow(
      /choose Export, then GeoJSON/,
    );
  });
});
