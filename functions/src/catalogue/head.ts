import type { Transaction } from 'firebase-admin/firestore';
import {
  HEAD_ID,
  headSchema,
  PACK_FORMAT,
  PACKS_COLLECTION,
  type Head,
} from '../../../domain/catalogue/packs/manifest';
import { db } from '../shared/firebase';

const UNPUBLISHED: Head = {
  format: PACK_FORMAT,
  edition: null,
  packedAt: 0,
  clock: 0,
  publishedFrom: null,
};

export const headRef = db.collection(PACKS_COLLECTION).doc(HEAD_ID);

export async function readHead(transaction?: Transaction): Promise<Head> {
  const snapshot = await (transaction ? transaction.get(headRef) : headRef.get());
  return snapshot.exists ? headSchema.parse(snapshot.data()) : UNPUBLISHED;
}

/**
 * Takes the next `ticks` times, the last of which is the returned `clock`. Every edit does this
 * in its transaction, so edits commit in `updatedAt` order and a phone's cursor skips none.
 */
export async function advanceClock(transaction: Transaction, now: number, ticks = 1) {
  const head = await readHead(transaction);
  const advanced = { ...head, clock: Math.max(now - 1, head.clock) + ticks };
  transaction.set(headRef, advanced);
  return advanced;
}

/** Every edit up to the returned `clock` is committed, and every later one is dated after it. */
export const beginPacking = (now: number) =>
  db.runTransaction((transaction) => advanceClock(transaction, now));
