import type { SourceId } from '../../domain/catalogue/sources';
import { importEuWinePdo } from './importers/euWinePdo';
import { importJapanMunicipalities } from './importers/japanMunicipalities';
import { importOpenBeerDatabase } from './importers/openBeerDatabase';
import { importOpenBreweryDb } from './importers/openBreweryDb';
import { importOsmBreweriesCanada } from './importers/osmBreweriesCanada';
import { importOsmDistilleries } from './importers/osmDistilleries';
import { importOsmWineries } from './importers/osmWineries';
import { importSakeDataset } from './importers/sakeDataset';
import { importSakenowa } from './importers/sakenowa';
import { importSakeOpenData } from './importers/sakeOpenData';
import { importUsAva } from './importers/usAva';
import { importXWines } from './importers/xWines';
import type { Importer } from './rows';

export interface PinnedFile {
  /** On GitHub: `owner/repository/commit/path`. */
  address: string;
  /** In the source's folder. */
  name: string;
}

const filesIn = (folder: string, ...names: string[]): PinnedFile[] =>
  names.map((name) => ({ address: `${folder}/${name}`, name }));

const WINE_COUNTRIES =
  'AL AM AR AT AU BA BG BR CA CH CL CN CY CZ DE ES GB GE GR HR HU IL IT JP LB LU MA MD ME MK MX NZ PT RO RS SI SK TN TR UA US UY ZA';

/** Each source's id is also the name of its folder. */
export const PINNED_SOURCES: { id: SourceId; read: Importer; files: PinnedFile[] }[] = [
  {
    id: 'osm-wineries',
    read: importOsmWineries,
    files: [
      ...filesIn(
        'openhistorymap/openwinemap/ad00357d309752d45dccf5d9ab0e41e5d6cdfd69/data/countries',
        ...WINE_COUNTRIES.split(' ').map((country) => `${country}.geojson`),
      ),
      ...filesIn(
        'openhistorymap/openwinemap/1b9bd34956f6f451f9ba35d00533cca311fbc878/data/countries',
        'FR.geojson',
      ),
    ],
  },
  {
    id: 'osm-distilleries',
    read: importOsmDistilleries,
    files: filesIn(
      'jfrobinson76/distillery-map/2403f26a1193295975bc55b9690e002415bcb6c8/public/data',
      'distilleries.geojson',
    ),
  },
  {
    id: 'osm-breweries-canada',
    read: importOsmBreweriesCanada,
    files: [
      {
        address:
          'piersondarren/brewmap/48cfdeb675377fe4a5a1b3171e5fe4e6cfbc82c4/data/na_breweries_combined.csv',
        name: 'breweries.tsv',
      },
    ],
  },
  {
    id: 'openbrewerydb',
    read: importOpenBreweryDb,
    files: filesIn(
      'openbrewerydb/openbrewerydb/7b65c4f7ea53824326ba7eafe8a1d580055913ec',
      'breweries.csv',
    ),
  },
  {
    id: 'open-beer-database',
    read: importOpenBeerDatabase,
    files: filesIn(
      'brewdega/open-beer-database-dumps/7e87b9ce06d62958a242607977c2698c6f66a942/dumps',
      'beers.csv',
      'breweries.csv',
      'geocodes.csv',
      'styles.csv',
    ),
  },
  {
    id: 'x-wines',
    read: importXWines,
    files: filesIn(
      'rogerioxavier/X-Wines/6082668ce552912497a8ec0836655497502e383f/Dataset/last',
      'XWines_Slim_1K_wines.csv',
    ),
  },
  {
    id: 'sakenowa',
    read: importSakenowa,
    files: filesIn(
      'one-shine/sake-record/35cb26147c960fde28d47ad705c03165bfc92f1f/public/data/sakenowa',
      'areas.json',
      'brands.json',
      'breweries.json',
    ),
  },
  {
    id: 'sake-open-data',
    read: importSakeOpenData,
    files: filesIn(
      'Code-for-SAKE/SAKEOpenData/282ee633a12ae78a893cacd247ddfd491a57066e/json',
      'breweries.json',
    ),
  },
  {
    id: 'sake-dataset',
    read: importSakeDataset,
    files: filesIn(
      'yoichi1484/sake_dataset/f4142094d99bbc00b98374aa66c85a5ec6cde52b/json',
      'sake_dataset_v1.json',
    ),
  },
  {
    id: 'japan-municipalities',
    read: importJapanMunicipalities,
    files: filesIn(
      'code4fukui/localgovjp/232edc3ae7b6e58d7cc931df6ee09dc7ce2c2257',
      'localgovjp-utf8.csv',
      'prefjp-utf8.csv',
    ),
  },
  {
    id: 'eu-wine-pdo',
    read: importEuWinePdo,
    files: filesIn(
      'Eurac-Research/winemap/cff3d27e9fcae79116d72c3875177f3f976b2233/src/app/data',
      'PDO_EU_id.json',
      'pdo-points.json',
    ),
  },
  {
    id: 'us-ava',
    read: importUsAva,
    files: filesIn(
      'UCDavisLibrary/ava/9afb4d9b48b920dec76f4c811275f6c9a2960697/avas_aggregated_files',
      'avas.geojson',
    ),
  },
];
