import { userRef } from '../shared/users';
import { flightsOf } from './flightStore';

async function readOwn(uid: string, collection: string) {
  const { docs } = await userRef(uid).collection(collection).get();
  return docs.flatMap((snapshot) => {
    const { deleted, syncedAt: _syncedAt, ...fields } = snapshot.data();
    return deleted ? [] : [{ id: snapshot.id, ...fields }];
  });
}

/** A flight is given without its other tasters, whose names and scores are theirs. */
export async function exportTasting(uid: string) {
  const [notes, saves, grids, flights] = await Promise.all([
    readOwn(uid, 'notes'),
    readOwn(uid, 'saves'),
    readOwn(uid, 'grids'),
    flightsOf(uid),
  ]);
  return {
    notes,
    saves,
    grids,
    flights: flights.map(({ hostId, memberIds: _memberIds, tasters: _tasters, ...flight }) => ({
      ...flight,
      hosted: hostId === uid,
    })),
  };
}
