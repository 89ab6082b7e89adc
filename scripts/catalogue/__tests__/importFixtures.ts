import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const root = mkdtempSync(join(tmpdir(), 'catalogue-import-'));
afterAll(() => rmSync(root, { recursive: true }));

/** A new folder holding `files`. Anything but text and bytes is written as JSON. */
export function folderOf(files: Record<string, unknown> = {}): string {
  const folder = mkdtempSync(join(root, 'case-'));
  for (const [name, content] of Object.entries(files)) {
    const path = join(folder, name);
    const isRaw = typeof content === 'string' || Buffer.isBuffer(content);
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(path, isRaw ? content : JSON.stringify(content));
  }
  return folder;
}

export const fileOf = (content: unknown): string => join(folderOf({ input: content }), 'input');

export const pointFeature = (
  id: string | undefined,
  lat: number,
  lng: number,
  properties: object,
) => ({
  id,
  geometry: { type: 'Point', coordinates: [lng, lat] },
  properties,
});

const square = (south: number, west: number, size: number) => ({
  type: 'Polygon',
  coordinates: [
    [0, 1, 1, 0, 0].map((east, corner) => [
      west + east * size,
      south + (corner === 2 || corner === 3 ? size : 0),
    ]),
  ],
});

const winery = (id: number, lat: number, lng: number, tags: object) =>
  pointFeature(`node/${id}`, lat, lng, { tags: { craft: 'winery', ...tags } });

const lines = (...rows: string[]) => rows.join('\n');

/** Invented rows in the shape of each pinned source, dirt included. */
export const INVENTED_SOURCES = {
  'osm-wineries/FR.geojson': {
    features: [
      winery(1, 45.199, -0.75, {
        name: 'Château Brumaille',
        website: 'brumaille.example',
        opening_hours: 'Mo-Fr 09:00-17:00',
        email: 'secret@brumaille.example',
        operator: 'Secret Person',
        description: 'Secret prose',
      }),
      winery(2, 45.199, -0.752, { name: 'Chateau Brumaille' }),
      winery(3, 45.1, -0.8, {}),
      winery(4, 45.1, -0.8, { name: 'Cave coopérative' }),
      winery(5, 45.1, -0.8, { name: 'Clos Perdu', disused: 'yes' }),
      pointFeature('node/6', 45.1, -0.8, { tags: { shop: 'wine', name: 'Le Bouchon' } }),
    ],
  },
  'osm-wineries/US.geojson': {
    features: [
      {
        id: 'way/7',
        geometry: square(38.299, -122.291, 0.002),
        properties: { tags: { craft: 'winery', name: 'Skep Meadery' } },
      },
      winery(8, 38.25, -122.04, { name: 'Wrenfield Cellars' }),
    ],
  },
  'osm-distilleries/distilleries.geojson': {
    features: [
      pointFeature(undefined, 57.445, -3.128, { name: 'Glen Quillan', source: 'osm' }),
      pointFeature(undefined, 57.4, -3.1, { name: 'Q123', source: 'wikidata' }),
      pointFeature(undefined, 57.3, -3.1, { name: 'Glen Gone', source: 'wikidata' }),
      pointFeature(undefined, 57.2, -3.1, { name: 'Secret Still', source: 'directory' }),
    ],
  },
  'osm-breweries-canada/breweries.tsv': lines(
    'id,name,address_1,city,state,postal_code,country,latitude,longitude,phone,website_url',
    'osm:node:9,Loonwater Brewing,1 Dock St,Calgary,Alberta,,Canada,51.04,-114.07,,',
    'osm:node:19,Puck Sports Bar,,Calgary,Alberta,,Canada,51.06,-114.09,,',
    'dir:1,Secret Brewing,,Calgary,Alberta,,Canada,51.05,-114.08,,',
  ).replaceAll(',', '\t'),
  'openbrewerydb/breweries.csv': lines(
    'id,name,brewery_type,address_1,address_2,city,state_province,postal_code,country,phone,website_url,longitude,latitude',
    'a,Tarnwick Brewing Co,micro,1 Quay,,San Diego,California,,United States,,http://tarnwick.example,-117.16,32.72',
    'b,Tarnwick Brewing Co - Loop,brewpub,2 Elm,,Chicago,Illinois,,United States,,http://tarnwick.example,-87.65,41.85',
    'c,Birra Sottosopra,micro,Via Alta 1,,Merano,,,Italy,,,46.67,11.16',
    'd,Shut Brewing,closed,,,Denver,Colorado,,United States,,,,',
    'e,Soon Brewing,planning,,,Denver,Colorado,,United States,,,,',
    'f,Fenmoor Ales,micro,,,Norwich,Norfolk,,England,,,,',
  ),
  'open-beer-database/breweries.csv': lines(
    'id,name,address1,city,state,code,country,phone,website',
    '1,Tarnwick Brewing,1 Quay,San Diego,California,,United States,,',
    '2,NebelbrÃ¤u,,MÃ¼nchen,Bayern,,Germany,,',
  ),
  'open-beer-database/beers.csv': lines(
    'id,brewery_id,name,style_id,abv,descript',
    '1,1,Slack Tide,1,5.599999,"Secret\nprose"',
    '2,2,Dunst,-1,0,',
    '3,2,Starkbier,-1,99.99,',
    '4,99,Orphan,1,5,',
  ),
  'open-beer-database/styles.csv': lines('id,style_name', '1,Porter'),
  'open-beer-database/geocodes.csv': lines(
    'brewery_id,latitude,longitude,accuracy',
    '2,40.1,-88.2,ROOFTOP',
  ),
  'x-wines/XWines_Slim_1K_wines.csv': lines(
    'WineID,WineName,Type,Grapes,ABV,Code,RegionName,WineryID,WineryName,Website',
    `1,Grand Vin,Red,"['Syrah/Shiraz', 'Merlot']",13.5,FR,Pauillac,1,Château Brumaille,`,
    '2,Rouge,Red,[],13,FR,Alsace,2,Domaine Brumaille,',
  ),
  'sakenowa/areas.json': { rows: ['その他', '新潟県', '高知県'] },
  'sakenowa/breweries.json': {
    rows: [
      [1, '青嶺酒造', 1],
      [2, '青嶺酒造', 2],
      [3, '', 1],
    ],
  },
  'sakenowa/brands.json': {
    rows: [
      [1, '青嶺', 1],
      [2, '無主', 3],
    ],
  },
  'sake-open-data/breweries.json': [
    { 蔵元: '(有)青嶺酒造', カナ: 'ｱｵﾐﾈｼｭｿﾞｳ', 都道府県: '新潟県', 住所: '長岡市青嶺1-1' },
  ],
  'sake-dataset/sake_dataset_v1.json': {
    dataset: [
      {
        brand: '青嶺',
        name: '雪',
        brewer: '青嶺酒造株式会社',
        prefecture: '新潟県',
        city: '長岡市',
        sake_class: '純米吟醸',
        alcohol_rate: { mean: '15.5' },
      },
    ],
  },
  'japan-municipalities/prefjp-utf8.csv': lines(
    '\ufeffpref,prefshort,prefshortkana,pref_en',
    '新潟県,新潟,にいがた,Niigata',
    '高知県,高知,こうち,Kochi',
  ),
  'japan-municipalities/localgovjp-utf8.csv': lines(
    '\ufeffpref,city,citykana,lat,lng',
    '新潟県,長岡市,ながおかし,37.45,138.85',
  ),
  'eu-wine-pdo/PDO_EU_id.json': [
    {
      country: 'FR',
      pdoid: 'P1',
      pdoname: 'Côte Brumeuse / Brumeuse',
      varietiesOiv: 'Merlot N',
      munic: 'Limoges',
    },
  ],
  'eu-wine-pdo/pdo-points.json': {
    features: [pointFeature(undefined, 45.8, 1.3, { PDOid: 'P1' })],
  },
  'us-ava/avas.geojson': {
    features: [
      { name: 'Heron Coast', geometry: square(37.8, -122.5, 1) },
      { name: 'Heron Flat', within: 'Heron Coast |Nowhere', geometry: square(38.15, -122.14, 0.2) },
      { name: 'Old Heron', valid_end: '1990-01-01', geometry: square(38.15, -122.14, 0.2) },
    ].map(({ geometry, ...area }) => ({
      geometry,
      properties: { state: 'CA', county: 'Solano', ...area },
    })),
  },
};
