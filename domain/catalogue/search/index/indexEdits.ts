import { RECORD_TYPES, type RecordType } from '../../kinds';
import { perType, recordsOf } from '../../packs/catalogues';
import type { CatalogueTables } from '../../tables';
import { createIndexWriter, entryOf, type Entry } from './indexWriter';
import type { RegionKeyOf } from './layout';

type Ref = Pick<Entry, 'type' | 'id'>;
const keyOf = ({ type, id }: Ref) => `${type}/${id}`;

/** The edited records, and the venues of edited producers, whose categories follow theirs. */
function changedEntries(tables: CatalogueTables): Map<string, Entry> {
  const venues = tables.edits.producers.flatMap(({ id }) => tables.ownedBy('venue', id));
  const edited = RECORD_TYPES.flatMap((type) =>
    recordsOf(tables.edits, type).map((record) =>
      entryOf(tables.summary(type, record.id)!, record),
    ),
  );
  return new Map([...venues, ...edited].map((entry) => [keyOf(entry), entry]));
}

/**
 * Indexes the edits as further shards. Each changed record becomes a new document, from `firstDoc`
 * on, and its relatives gain its words.
 */
export function indexEdits(
  tables: CatalogueTables,
  firstDoc: number,
  packedDocOf: (type: RecordType, id: string) => number | undefined,
  regionKeyOf: RegionKeyOf,
) {
  const changed = changedEntries(tables);
  const entries = [...changed.values()];
  const newDocs = new Map(entries.map((entry, index) => [keyOf(entry), firstDoc + index]));
  const docOf = (ref: Ref) => newDocs.get(keyOf(ref)) ?? packedDocOf(ref.type, ref.id);
  const writer = createIndexWriter(regionKeyOf);
  const replaced = perType((): number[] => []);
  /** A new document keeps what its packed self had from relatives, which summaries do not hold. */
  const heirs: { from: number; to: number; ofDrinks: boolean }[] = [];

  function lend(entry: Entry | undefined, relatives: Ref[]) {
    if (!entry) return;
    for (const relative of relatives) {
      const doc = docOf(relative);
      if (doc !== undefined) writer.addRelative(doc, relative.type, entry);
    }
  }

  function relate(entry: Entry) {
    const producer: Ref = { type: 'producer', id: entry.producerId ?? entry.id };
    const owned = (type: 'drink' | 'venue') => tables.ownedBy(type, producer.id);
    if (entry.type === 'producer') return lend(entry, [...owned('drink'), ...owned('venue')]);
    lend(changed.get(keyOf(producer)) ?? tables.summary('producer', producer.id), [entry]);
    if (entry.type === 'drink') lend(entry, [producer, ...owned('venue')]);
    else for (const drink of owned('drink')) lend(drink, [entry]);
  }

  entries.forEach((entry, index) => {
    const { type, id, retired } = entry;
    const doc = firstDoc + index;
    const packed = packedDocOf(type, id);
    if (packed !== undefined) {
      replaced[type].push(packed);
      heirs.push({ from: packed, to: doc, ofDrinks: type === 'producer' || type === 'venue' });
    }
    if (retired) return;
    writer.addRecord(doc, entry);
    if (type !== 'region') relate(entry);
  });

  return { entries, shards: writer.finish(), replaced, heirs, docOf };
}
