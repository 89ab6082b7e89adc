import { useMemo } from 'react';
import type { Flight } from '../../../domain/tasting/flights';
import { watchFlight, watchFlights } from '../../api/tasting';
import { storedFlights } from '../../storage/tasting';
import type { Remote } from '../common/remote';
import { useLive } from '../common/useLive';
import { useRemembered } from './useRemembered';

export const useFlights = () => useRemembered<Flight>(watchFlights, storedFlights);

/** Ready with no value: the flight was deleted, or the member is no longer in it. */
export function useFlight(flightId: string | undefined): Remote<Flight | undefined> {
  const live = useLive(useMemo(() => (flightId ? watchFlight(flightId) : undefined), [flightId]));
  const flights = useRemembered<Flight>(flightId ? watchFlights : undefined, storedFlights);
  const listed = flights.value?.find(({ id }) => id === flightId);
  const { retry } = live;

  if (!flightId || (live.status === 'error' && live.reason === 'common.errors.notAllowed'))
    return { status: 'ready', value: undefined, stale: false, retry };
  if (listed && (live.status === 'loading' || live.status === 'offline'))
    return { status: 'ready', value: listed, stale: live.status === 'offline', retry };
  return live;
}
