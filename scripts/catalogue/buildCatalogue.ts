import type { Catalogue } from '../../domain/catalogue/records';
import { cleanRow } from './clean/cleanRow';
import { mapDefined } from './collections';
import { groupProducers } from './merge/groupProducers';
import { bySeniority } from './merge/precedence';
import { shareRegions } from './merge/shareRegions';
import type { IdBook } from './records/idBook';
import { toRecords } from './records/toRecords';
import { buildRegionTree } from './regions/buildRegionTree';
import { placeInRegions } from './regions/placeInRegions';
import type { Report } from './report';
import type { Imported, Progress } from './rows';

const ROWS_BETWEEN_PROGRESS = 10_000;

interface Tools {
  ids: IdBook;
  report: Report;
  progress: Progress;
}

/** The one clean-and-merge step. The order of the inputs and of their rows makes no difference. */
export function buildCatalogue(inputs: Imported[], { ids, report, progress }: Tools): Catalogue {
  const rows = inputs.flatMap(({ producers = [] }) => producers);
  const cleaned = mapDefined(rows, (row, index) => {
    if (index % ROWS_BETWEEN_PROGRESS === 0)
      progress(`Cleaning row ${index + 1} of ${rows.length}`);
    return cleanRow(row, report);
  }).sort(bySeniority);

  progress('Finding regions');
  const tree = buildRegionTree(
    inputs.flatMap(({ regions = [] }) => regions).sort(bySeniority),
    report,
  );
  const placed = placeInRegions(cleaned, tree);

  progress('Merging producers');
  const { producers, drinks, venues } = toRecords(
    groupProducers(placed, report).map(shareRegions),
    ids,
    report,
  );
  const inUse = [...producers, ...drinks, ...venues].map(({ regionId }) => regionId);
  return { producers, drinks, venues, regions: tree.toRecords(new Set(inUse)) };
}
