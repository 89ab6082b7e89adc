import type { Query } from 'firebase-admin/firestore';
import { db } from './firebase';

const BATCH_SIZE = 400;

/** Deletes every document a query matches, but not their subcollections. */
export async function deleteMatches(query: Query): Promise<void> {
  for (;;) {
    const { docs } = await query.select().limit(BATCH_SIZE).get();
    if (docs.length === 0) return;
    const batch = db.batch();
    for (const { ref } of docs) batch.delete(ref);
    await batch.commit();
    if (docs.length < BATCH_SIZE) return;
  }
}
