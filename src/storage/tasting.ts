import { z } from 'zod';
import { flightSchema, type Flight } from '../../domain/tasting/flights';
import { customGridSchema } from '../../domain/tasting/grids';
import { draftSchema } from '../../domain/tasting/noteForm';
import { storedValue, type StoredValue } from './storedValue';

const FLIGHTS_KEPT = 30;

/** By note id. */
export const storedDrafts = storedValue('noteDrafts', 1, z.record(z.string(), draftSchema));
export const storedGrids = storedValue('grids', 1, z.array(customGridSchema));

const flights = storedValue('flights', 1, z.array(flightSchema));
export const storedFlights: StoredValue<Flight[]> = {
  read: flights.read,
  write: (store, newestFirst) => flights.write(store, newestFirst?.slice(0, FLIGHTS_KEPT)),
};
