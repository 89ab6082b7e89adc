import { join } from 'node:path';
import { groupBy } from '../collections';
import { readTable } from '../files';
import type { Importer } from '../rows';

const source = 'x-wines';
/** Labels for wine from anywhere in a country. */
const NO_PLACE =
  /^(Vin de (France|Pays|Table)|Vino (d'Italia|de España|da Tavola)|Wine of .*|Vinho de Portugal|Grappa .*)$/;
const POMACE_BRANDY = /\bGrappa\b|^Marc d/;

/** A Python list of strings. "Syrah/Shiraz" is one grape under two names, so the first is kept. */
const readGrapes = (list: string) =>
  [...list.matchAll(/(['"])(.*?)\1/g)].map(([, , grape = '']) => grape.replace(/\/.*/, ''));

/** A cru or a style of sherry belongs to its appellation. */
const readRegion = (name: string) =>
  NO_PLACE.test(name)
    ? undefined
    : name.replace(/ (\(|1er Cru|Premier Cru|Grand Cru).*$/, '').replace(/.* Sherry$/, 'Jerez');

export const importXWines: Importer = (folder) => {
  const table = readTable(join(folder, 'XWines_Slim_1K_wines.csv'), [
    'WineID',
    'WineName',
    'Type',
    'Grapes',
    'ABV',
    'Code',
    'RegionName',
    'WineryID',
    'WineryName',
    'Website',
  ]);
  const wineries = groupBy(table, (wine) => [`${wine.WineryID}:${wine.Code}`]);
  return {
    producers: [...wineries].map(([id, wines]) => ({
      source,
      ref: `winery ${wines[0].WineryID}`,
      key: `${source}:${id}`,
      name: wines[0].WineryName,
      kind: 'winery',
      country: wines[0].Code,
      website: wines[0].Website,
      drinks: wines.map((wine) => ({
        source,
        ref: `wine ${wine.WineID}`,
        name: wine.WineName,
        ...(POMACE_BRANDY.test(wine.WineName)
          ? { category: 'spirits' }
          : { category: 'wine', style: wine.Type.split('/').at(-1) }),
        grapes: readGrapes(wine.Grapes),
        abv: Number(wine.ABV) || undefined,
        region: readRegion(wine.RegionName),
      })),
    })),
  };
};
