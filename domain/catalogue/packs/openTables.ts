import type { RecordType } from '../kinds';
import type { Catalogue, Producer } from '../records';
import type { CatalogueTables, OwnedType, Summary } from '../tables';
import { byId, emptyCatalogue, perType, recordsOf } from './catalogues';
import { inNameOrder } from './nameOrder';
import { readSummaries } from './readSummaries';
import type { ReadPack } from './rowTable';
import { summarise, withProducer } from './summarise';

/** The core packs with `edits` laid over them. Opening reads no pack. */
export function openTables(
  readPack: ReadPack,
  edits: Catalogue = emptyCatalogue(),
): CatalogueTables {
  const packed = readSummaries(readPack);
  const edited = perType((type) => byId(recordsOf(edits, type)));

  function summaryAt(type: RecordType, ordinal: number): Summary {
    const found = packed.summaryAt(type, ordinal);
    if (!found.producerId) return found;
    return withProducer(found, edited.producer.get(found.producerId) as Producer | undefined);
  }

  function summary(type: RecordType, id: string): Summary | undefined {
    const record = edited[type].get(id);
    if (record) {
      const own = summarise(type, record);
      return own.producerId ? withProducer(own, summary('producer', own.producerId)) : own;
    }
    const ordinal = packed.ordinalOf(type, id);
    return ordinal === undefined ? undefined : summaryAt(type, ordinal);
  }

  function ownedBy(type: OwnedType, producerId: string): Summary[] {
    const producer = packed.ordinalOf('producer', producerId);
    const unchanged = (producer === undefined ? [] : packed.ownedOrdinals(type, producer))
      .map((ordinal) => summaryAt(type, ordinal))
      .filter(({ id }) => !edited[type].has(id));
    const changed = recordsOf(edits, type)
      .filter((record) => record.producerId === producerId)
      .map(({ id }) => summary(type, id)!);
    return inNameOrder([...unchanged, ...changed].filter(({ retired }) => !retired));
  }

  const { count, ordinalOf } = packed;
  return { readPack, edits, count, ordinalOf, summaryAt, summary, ownedBy };
}
