import { readAll } from '../shared/readAll';
import { flightsOf } from './flightStore';
import { gridsOf } from './grids';

/** A flight is given without its other tasters, whose names and scores are theirs. */
export async function exportTasting(uid: string) {
  const [grids, flights] = await Promise.all([readAll(gridsOf(uid)), flightsOf(uid)]);
  return {
    grids,
    flights: flights.map(({ hostId, memberIds: _memberIds, tasters: _tasters, ...flight }) => ({
      ...flight,
      hosted: hostId === uid,
    })),
  };
}
