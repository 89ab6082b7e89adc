import { isDeepStrictEqual } from 'node:util';
import { RECORD_TYPES, type RecordType } from '../../../domain/catalogue/kinds';
import {
  byId,
  catalogueFrom,
  countRecords,
  layOver,
  perType,
  recordsOf,
  type AnyRecord,
} from '../../../domain/catalogue/packs/catalogues';
import { summarise } from '../../../domain/catalogue/packs/summarise';
import type { Catalogue } from '../../../domain/catalogue/records';

/** Losing more than both of these looks like a build that was given too few sources. */
const USUAL_LOSS = { records: 100, share: 0.1 };

interface Catalogues {
  incoming: Catalogue;
  published: Catalogue;
  /** The records that a producer or moderator has edited, as they stand now. */
  edited: Catalogue;
}

/** The records of `after` that `before` lacks or holds otherwise. */
export const changesFrom = (before: Catalogue, after: Catalogue) =>
  catalogueFrom((type) => {
    const old = byId(recordsOf(before, type));
    return recordsOf(after, type).filter(
      (record) => !isDeepStrictEqual(old.get(record.id), record),
    );
  });

/** The producers and regions that live edited records lead to, and those records themselves. */
function neededBy(edited: Catalogue, everything: Catalogue) {
  const known = perType((type) => byId(recordsOf(everything, type)));
  const needed = perType(() => new Set<string>());
  function follow(type: RecordType, id: string | undefined) {
    const record = id !== undefined && !needed[type].has(id) && known[type].get(id);
    if (!record) return;
    needed[type].add(record.id);
    if (record.retired) return;
    const { producerId, regionId } = summarise(type, record);
    follow('producer', producerId);
    follow('region', regionId);
  }
  for (const type of RECORD_TYPES) recordsOf(edited, type).forEach(({ id }) => follow(type, id));
  return needed;
}

/** What the catalogue should hold after a publish at `packedAt`. */
export function reconcile(
  { incoming, published, edited }: Catalogues,
  { packedAt, retireMissing }: { packedAt: number; retireMissing: boolean },
) {
  const dated = catalogueFrom((type) => {
    const before = byId(recordsOf(published, type));
    return recordsOf(incoming, type).map((record): AnyRecord => {
      const old = before.get(record.id);
      if (old && isDeepStrictEqual(old, { ...record, updatedAt: old.updatedAt })) return old;
      // A later date would make every phone read the record as an edit.
      return record.updatedAt > packedAt ? { ...record, updatedAt: packedAt } : record;
    });
  });
  const everything = layOver(layOver(published, dated), edited);

  const needed = neededBy(edited, everything);
  const vanished = catalogueFrom((type) => {
    const offered = byId(recordsOf(incoming, type));
    return recordsOf(published, type)
      .filter(({ id, retired }) => !retired && !offered.has(id) && !needed[type].has(id))
      .map((record) => ({ ...record, retired: true, updatedAt: packedAt }));
  });
  const missing = countRecords(vanished);
  const usual = missing <= Math.max(USUAL_LOSS.records, USUAL_LOSS.share * countRecords(published));

  return usual || retireMissing
    ? { catalogue: layOver(everything, vanished), retired: missing, spared: 0 }
    : { catalogue: everything, retired: 0, spared: missing };
}
