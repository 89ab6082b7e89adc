import { z } from 'zod';
import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import { isWholeRecord } from '../../../domain/curation/fields';
import { readRecord } from '../catalogue/saveRecord';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { addRecord, changeRecord } from './editRecord';
import { requireSeat } from './team';

/** No import makes such an id, so a team cannot take one that a later import needs. */
const isFreshId = (id: string) => z.uuid().safeParse(id).success;

/** A team's edit to its own producer, or to one of its drinks or venues, which may be new. */
export function saveListing(
  { type, id, changes, seen }: CheckedInput<'saveListing'>,
  { uid, now }: CallContext,
) {
  const edit = { type, changes, by: 'producer', now } as const;
  return db.runTransaction(async (transaction) => {
    const stored = await readRecord(type, id, transaction);
    if (stored) {
      await requireSeat(transaction, uid, 'producerId' in stored ? stored.producerId : id);
      return changeRecord(transaction, stored, { ...edit, seen });
    }
    if (!changes.producerId || !isFreshId(id) || !isWholeRecord(type, changes))
      throw new Refusal('common.errors.badInput');
    await requireSeat(transaction, uid, changes.producerId);
    return addRecord(transaction, id, edit);
  });
}
