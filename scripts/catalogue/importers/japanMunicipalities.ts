import { join } from 'node:path';
import { plainRomaji } from '../clean/japanese';
import { groupBy } from '../collections';
import { readTable } from '../files';
import { nearestTowns, townKey } from '../places/gazetteer';
import type { Importer, Point, ProducerRow } from '../rows';
import { readPoint } from '../../../domain/catalogue/coordinates';

const source = 'japan-municipalities';

const readPrefectures = (folder: string) =>
  readTable(join(folder, 'prefjp-utf8.csv'), ['pref', 'prefshort', 'prefshortkana', 'pref_en']);

export const importJapanMunicipalities: Importer = (folder) => ({
  regions: readPrefectures(folder).map((row) => ({
    source,
    ref: row.pref,
    key: `${source}:${row.pref}`,
    name: row.pref_en,
    aliases: [row.pref, row.prefshort, row.prefshortkana],
    country: 'JP',
    state: row.pref_en,
    wholeState: true,
  })),
});

const comparable = (text: string) =>
  text.normalize('NFKC').replace(/\s/g, '').replaceAll('ヶ', 'ケ');
const soundOf = (name: string) =>
  townKey(name)
    .replace(/o[ou]/g, 'o')
    .replace(/uu/g, 'u')
    .replace(/m(?=[bmp])/g, 'n');

/** Kana cannot tell a long vowel from two short ones (Uonuma, Katsuura); the gazetteer can. */
function latinName(reading: string, at: Point | undefined): string {
  const [city = ''] = reading.split(' ');
  const name = plainRomaji(city.replace(/(し|く|ちょう|まち|むら|そん)$/, ''));
  const known = at && nearestTowns('JP', at, 5, 20).find((t) => soundOf(t.name) === soundOf(name));
  return known?.name ?? name;
}

type Place = Pick<ProducerRow, 'country' | 'state' | 'town' | 'position' | 'approximate'>;

/** Places Japanese addresses at their town hall, for the sake source in `sakeFolder`. */
export function openJapanesePlaces(sakeFolder: string) {
  const folder = join(sakeFolder, '..', source);
  const prefectures = groupBy(readPrefectures(folder), (row) => [row.pref, row.prefshort]);
  const towns = readTable(join(folder, 'localgovjp-utf8.csv'), [
    'pref',
    'city',
    'citykana',
    'lat',
    'lng',
  ])
    .map((town) => ({ ...town, city: comparable(town.city) }))
    // Longest first, so that a ward is found before its city.
    .sort((a, b) => b.city.length - a.city.length);
  const townsOf = groupBy(towns, (town) => [town.pref]);

  return (prefectureName: string, address = ''): Place => {
    const prefecture = prefectures.get(comparable(prefectureName))?.[0];
    if (!prefecture) return { country: 'JP' };
    const local = comparable(address)
      .replace(/^〒?[\d-]+/, '')
      .replace(prefecture.pref, '');
    const withoutDistrict = local.replace(/^.{1,5}?郡/, '');
    const town = townsOf
      .get(prefecture.pref)
      ?.find(({ city }) => local.startsWith(city) || withoutDistrict.startsWith(city));
    const position = town && readPoint(town.lat, town.lng);
    return {
      country: 'JP',
      state: prefecture.pref_en,
      town: town && latinName(town.citykana, position),
      position,
      approximate: true,
    };
  };
}
