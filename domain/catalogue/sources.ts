export interface Source {
  id: string;
  name: string;
  /** The wording that the licence asks for. Shown as it is, in every language. */
  credit: string;
  licence: string;
  url?: string;
  /** The year the data describes. Absent where each record carries its own date. */
  year?: number;
}

const OSM = {
  credit: '© OpenStreetMap contributors',
  licence: 'ODbL 1.0',
  url: 'https://www.openstreetmap.org/copyright',
};

/** The ODbL is share-alike, so the merged catalogue is offered under it too. */
export const CATALOGUE_LICENCE = {
  name: 'ODbL 1.0',
  url: 'https://opendatacommons.org/licenses/odbl/1-0/',
};

const DETAILS = {
  starter: {
    name: 'Starter catalogue (model-written)',
    credit: 'Wine Beer Guide',
    licence: CATALOGUE_LICENCE.name,
    year: 2026,
  },
  'osm-wineries': { ...OSM, name: 'OpenStreetMap wineries (OpenWineMap)', year: 2026 },
  'osm-distilleries': {
    ...OSM,
    name: 'OpenStreetMap and Wikidata distilleries',
    licence: 'ODbL 1.0, CC0 1.0',
    year: 2026,
  },
  'osm-breweries-canada': { ...OSM, name: 'OpenStreetMap breweries of Canada', year: 2025 },
  openbrewerydb: {
    name: 'Open Brewery DB',
    credit: '© Open Brewery DB',
    licence: 'MIT',
    url: 'https://github.com/openbrewerydb/openbrewerydb',
    year: 2026,
  },
  'open-beer-database': {
    name: 'Open Beer Database',
    credit: 'Open Beer Database',
    licence: 'ODbL 1.0',
    url: 'https://github.com/brewdega/open-beer-database-dumps',
    year: 2012,
  },
  'x-wines': {
    name: 'X-Wines',
    credit: 'de Azambuja, Morais and Filipe (2023), doi:10.3390/bdcc7010020',
    licence: 'CC0 1.0',
    url: 'https://github.com/rogerioxavier/X-Wines',
    year: 2022,
  },
  sakenowa: {
    name: 'Sakenowa',
    credit: 'Sakenowa Data (さけのわデータ)',
    licence: 'Sakenowa terms of use',
    url: 'https://sakenowa.com',
    year: 2026,
  },
  'sake-open-data': {
    name: 'SAKE Open Data',
    credit: '© Code for SAKE',
    licence: 'MIT',
    url: 'https://github.com/Code-for-SAKE/SAKEOpenData',
    year: 2020,
  },
  'sake-dataset': {
    name: 'Sake Dataset',
    credit: '© yoichi1484',
    licence: 'MIT',
    url: 'https://github.com/yoichi1484/sake_dataset',
    year: 2021,
  },
  'japan-municipalities': {
    name: 'Japanese municipalities (localgovjp)',
    credit: 'Code for FUKUI',
    licence: 'CC0 1.0',
    url: 'https://github.com/code4fukui/localgovjp',
  },
  'eu-wine-pdo': {
    name: 'European wine appellations (PDO)',
    credit: 'Candiago et al. (2022), doi:10.1038/s41597-022-01513-0',
    licence: 'MIT',
    url: 'https://github.com/Eurac-Research/winemap',
    year: 2022,
  },
  'us-ava': {
    name: 'American Viticultural Areas',
    credit: 'UC Davis Library',
    licence: 'CC0 1.0',
    url: 'https://github.com/UCDavisLibrary/ava',
    year: 2024,
  },
  geonames: {
    name: 'GeoNames',
    credit: 'Towns and states from GeoNames',
    licence: 'CC BY 4.0',
    url: 'https://www.geonames.org',
    year: 2026,
  },
  osm: { ...OSM, name: 'OpenStreetMap' },
  csv: { name: 'Wine Beer Guide', credit: 'Wine Beer Guide', licence: CATALOGUE_LICENCE.name },
  producer: { name: 'The producer', credit: 'The producer', licence: CATALOGUE_LICENCE.name },
  moderator: { name: 'A moderator', credit: 'Wine Beer Guide', licence: CATALOGUE_LICENCE.name },
} satisfies Record<string, Omit<Source, 'id'>>;

export type SourceId = keyof typeof DETAILS;

export const SOURCES: Source[] = Object.entries(DETAILS).map(([id, details]) => ({
  id,
  ...details,
}));

/** Takes any string, since a newer catalogue may name a source that this app does not know. */
export const sourceById = (id: string): Source | undefined =>
  SOURCES.find((source) => source.id === id);
