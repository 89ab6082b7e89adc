import type { CheckedInput } from '../../../domain/calls';
import { Refusal } from '../../../domain/calls/refusal';
import { GRID_LIMITS } from '../../../domain/tasting/grids';
import type { CallContext } from '../shared/feature';
import { db } from '../shared/firebase';
import { holdAccount, userRef } from '../shared/users';

export const gridsOf = (uid: string) => userRef(uid).collection('grids');

export function saveGrid(grid: CheckedInput<'saveGrid'>, { uid }: CallContext): Promise<void> {
  return db.runTransaction(async (transaction) => {
    await holdAccount(transaction, uid);
    const { docs } = await transaction.get(gridsOf(uid).select());
    const others = docs.filter(({ id }) => id !== grid.id);
    if (others.length >= GRID_LIMITS.perAccount) throw new Refusal('tasting.errors.tooManyGrids');
    transaction.set(gridsOf(uid).doc(grid.id), { ...grid, version: 1 });
  });
}

export async function deleteGrid(
  { id }: CheckedInput<'deleteGrid'>,
  { uid }: CallContext,
): Promise<void> {
  await gridsOf(uid).doc(id).delete();
}
