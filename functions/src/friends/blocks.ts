import type { Transaction } from 'firebase-admin/firestore';
import { db } from '../shared/firebase';
import { blocksOf } from './refs';

export interface BlockState {
  byMe: boolean;
  byThem: boolean;
}

/** The one block check. In a transaction, a block cannot slip in before the write it guards. */
export async function readBlocks(
  uid: string,
  otherIds: readonly string[],
  transaction?: Transaction,
): Promise<BlockState[]> {
  if (otherIds.length === 0) return [];
  const refs = otherIds.flatMap((otherId) => [
    blocksOf(uid).doc(otherId),
    blocksOf(otherId).doc(uid),
  ]);
  const blocks = await (transaction ? transaction.getAll(...refs) : db.getAll(...refs));
  return otherIds.map((_, index) => ({
    byMe: blocks[2 * index]?.exists === true,
    byThem: blocks[2 * index + 1]?.exists === true,
  }));
}

/** Those of `otherIds` with no block to or from `uid`. */
export async function withoutBlocked(
  uid: string,
  otherIds: readonly string[],
  transaction?: Transaction,
): Promise<string[]> {
  const states = await readBlocks(uid, otherIds, transaction);
  return otherIds.filter((_, index) => !states[index]?.byMe && !states[index]?.byThem);
}

/** Whether either has blocked the other. */
export async function isBlocked(
  uid: string,
  otherId: string,
  transaction?: Transaction,
): Promise<boolean> {
  return (await withoutBlocked(uid, [otherId], transaction)).length === 0;
}
