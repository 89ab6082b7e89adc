import { isDeepStrictEqual } from 'node:util';
import {
  FieldPath,
  FieldValue,
  GrpcStatus,
  type CollectionReference,
} from 'firebase-admin/firestore';
import { isEdited } from '../../../domain/catalogue/editors';
import { collectionOf, RECORD_TYPES, type RecordType } from '../../../domain/catalogue/kinds';
import { byId, recordsOf, type AnyRecord } from '../../../domain/catalogue/packs/catalogues';
import type { Catalogue } from '../../../domain/catalogue/records';
import { compareText, slices } from '../../../domain/collections';
import { inParallel } from '../../../domain/inParallel';
import { db } from '../../../functions/src/shared/firebase';

const RECORDS_PER_READ = 10_000;
const MOST_READ_BY_ID = 2000;
const WRITES_PER_BATCH = 500;
const BATCHES_AT_ONCE = 2;
const MAX_ATTEMPTS = 5;
const LOST_A_RACE: unknown[] = [GrpcStatus.ALREADY_EXISTS, GrpcStatus.FAILED_PRECONDITION];

/** A range is quicker, but also reads whatever lies between the records. */
async function readStored(collection: CollectionReference, records: AnyRecord[]) {
  if (records.length <= MOST_READ_BY_ID) {
    const snapshots = await db.getAll(...records.map(({ id }) => collection.doc(id)));
    return snapshots.filter(({ exists }) => exists);
  }
  const inIdOrder = collection.orderBy(FieldPath.documentId());
  return (await inIdOrder.startAt(records[0]!.id).endAt(records.at(-1)!.id).get()).docs;
}

/** Each write holds only if its document is still as it was read, so no edit is overwritten. */
async function writeRange(
  type: RecordType,
  records: AnyRecord[],
  onWritten: (count: number) => void,
) {
  const collection = db.collection(collectionOf(type));
  const stored = byId(await readStored(collection, records));
  const changed = records.filter((record) => {
    const old = stored.get(record.id)?.data() as AnyRecord | undefined;
    return !old || !(isEdited(old) || isDeepStrictEqual(old, record));
  });

  await inParallel(slices(changed, WRITES_PER_BATCH), BATCHES_AT_ONCE, async (slice) => {
    const batch = db.batch();
    for (const record of slice) {
      const old = stored.get(record.id);
      if (old) {
        const cleared = Object.keys(old.data()!).map((field) => [field, FieldValue.delete()]);
        batch.update(
          old.ref,
          { ...Object.fromEntries(cleared), ...record },
          { lastUpdateTime: old.updateTime },
        );
      } else {
        batch.create(collection.doc(record.id), record);
      }
    }
    await batch.commit();
    onWritten(slice.length);
  });
}

/** Brings the one-document-a-record collections into line, and says how many it wrote. */
export async function writeDocuments(
  catalogue: Catalogue,
  report: (line: string) => void,
): Promise<number> {
  let written = 0;
  for (const type of RECORD_TYPES) {
    const records = [...recordsOf(catalogue, type)].sort((a, b) => compareText(a.id, b.id));
    let checked = 0;
    for (const range of slices(records, RECORDS_PER_READ)) {
      for (let attempt = 1; ; attempt++) {
        try {
          await writeRange(type, range, (count) => (written += count));
          break;
        } catch (error) {
          const { code } = error as { code?: unknown };
          if (attempt === MAX_ATTEMPTS || !LOST_A_RACE.includes(code)) throw error;
        }
      }
      checked += range.length;
      report(`${collectionOf(type)}: ${checked} of ${records.length}`);
    }
  }
  return written;
}
