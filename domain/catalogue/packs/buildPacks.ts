import { buildPlaceIndex } from '../../near_me/buildPlaceIndex';
import type { Catalogue } from '../records';
import { buildSearchIndex } from '../search/buildSearchIndex';
import type { PackFiles } from '../tables';
import { byId, catalogueFrom, recordsOf } from './catalogues';
import { inNameOrder } from './nameOrder';
import { writeRecords } from './recordPacks';
import { writeSummaries } from './writeSummaries';

/** Puts each record at its ordinal. Retired records keep a place, so that their links open. */
export const orderCatalogue = (catalogue: Catalogue) =>
  catalogueFrom((type) => {
    const records = recordsOf(catalogue, type);
    const unseen = byId(records);
    const repeated = records.find(({ id }) => !unseen.delete(id));
    if (repeated) throw new Error(`Two ${type}s have the id ${repeated.id}`);
    return inNameOrder(records);
  });

/** The same records give the same packs, in whatever order they come. */
export function buildPacks(catalogue: Catalogue): PackFiles {
  const ordered = orderCatalogue(catalogue);
  return {
    ...writeSummaries(ordered),
    ...buildSearchIndex(ordered),
    ...buildPlaceIndex(ordered),
    ...writeRecords(ordered),
  };
}
