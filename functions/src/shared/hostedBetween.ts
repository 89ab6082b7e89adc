import type { CollectionReference } from 'firebase-admin/firestore';

/** The flights, rooms or Challenges in which one of two people is the other's guest. */
export async function hostedBetween(all: CollectionReference, one: string, other: string) {
  async function hostedBy(hostId: string, guestId: string) {
    const hosted = all.where('hostId', '==', hostId).where('memberIds', 'array-contains', guestId);
    return (await hosted.select().get()).docs.map(({ id }) => ({ id, guestId }));
  }
  return (await Promise.all([hostedBy(one, other), hostedBy(other, one)])).flat();
}
