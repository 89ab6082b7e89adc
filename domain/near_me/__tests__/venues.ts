import { emptyCatalogue } from '../../catalogue/packs/catalogues';
import { readerOf } from '../../catalogue/packs/manifest';
import { openTables } from '../../catalogue/packs/openTables';
import { writeSummaries } from '../../catalogue/packs/writeSummaries';
import type { Catalogue, Producer, Region, Venue } from '../../catalogue/records';
import { buildPlaceIndex } from '../buildPlaceIndex';
import type { Span } from '../hours';

const common = (id: string) => ({
  id,
  name: id,
  aliases: [],
  country: 'FR',
  source: ['csv'],
  updatedAt: 0,
});

export const region = (id: string, more: Partial<Region> = {}): Region => ({
  ...common(id),
  level: 'area',
  ...more,
});

export const producer = (id: string, more: Partial<Producer> = {}): Producer => ({
  ...common(id),
  kind: 'winery',
  categories: ['wine'],
  regionId: 'fr',
  ...more,
});

export const venue = (id: string, lat: number, lng: number, more: Partial<Venue> = {}): Venue => ({
  ...common(id),
  producerId: 'maker',
  regionId: 'fr',
  lat,
  lng,
  timeZone: 'UTC',
  ...more,
});

export const daily = (open: string, close: string, more: Partial<Span> = {}): Span[] =>
  Array.from({ length: 7 }, (_, day) => ({ day, open, close, ...more }));

/** Packs only what Near me reads, which keeps the property tests quick. */
export function tablesOf(records: Partial<Catalogue>, edits: Partial<Catalogue> = {}) {
  const catalogue = {
    ...emptyCatalogue(),
    regions: [region('fr')],
    producers: [producer('maker')],
    ...records,
  };
  const files = { ...writeSummaries(catalogue), ...buildPlaceIndex(catalogue) };
  return openTables(readerOf(files), { ...emptyCatalogue(), ...edits });
}
