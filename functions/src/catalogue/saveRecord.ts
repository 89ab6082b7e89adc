import type { Transaction } from 'firebase-admin/firestore';
import { Refusal } from '../../../domain/calls/refusal';
import type { Editor } from '../../../domain/catalogue/editors';
import { collectionOf, type RecordType } from '../../../domain/catalogue/kinds';
import { recordSchemas, type RecordOf } from '../../../domain/catalogue/records';
import { db } from '../shared/firebase';
import { advanceClock } from './head';

/** A whole record as it should now stand. A new one needs no `source`. */
export type RecordChange = {
  [Type in RecordType]: {
    type: Type;
    record: Omit<RecordOf[Type], 'updatedAt' | 'source'> & { source?: string[] };
  };
}[RecordType];

export const recordRef = (type: RecordType, id: string) =>
  db.collection(collectionOf(type)).doc(id);

export async function readRecord<Type extends RecordType>(
  type: Type,
  id: string,
  transaction?: Transaction,
) {
  const ref = recordRef(type, id);
  const snapshot = await (transaction ? transaction.get(ref) : ref.get());
  return snapshot.data() as RecordOf[Type] | undefined;
}

/**
 * Writes records so that phones see them and no import replaces them. It reads before it writes:
 * call it once, after the transaction's other reads and before its other writes.
 * Records are never deleted; save one with `retired: true`.
 */
export async function saveRecord(
  transaction: Transaction,
  { by, now }: { by: Editor; now: number },
  ...changes: RecordChange[]
): Promise<void> {
  const { clock } = await advanceClock(transaction, now, changes.length);
  changes.forEach(({ type, record }, index) => {
    const checked = recordSchemas[type].safeParse({
      ...record,
      source: [...new Set([...(record.source ?? []), by])],
      updatedAt: clock - index,
    });
    if (!checked.success) throw new Refusal('common.errors.badInput');
    transaction.set(recordRef(type, record.id), checked.data);
  });
}
