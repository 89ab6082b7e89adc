import { useCallback, useState } from 'react';
import { placeBottle, type Flight } from '../../../domain/tasting/flights';
import { call } from '../../api/call';
import { haptics } from '../../platform/haptics';
import { useAction } from '../common/useAction';
import { useFetched } from '../common/useFetched';

/** The host's bottles, fetched only now and never stored, and which was under each letter. */
export function useReveal({ id: flightId, slots }: Flight) {
  const bottles = useFetched(
    useCallback(() => call('listFlightBottles', { flightId }), [flightId]),
  );
  const [order, setOrder] = useState(() => slots.map((_, index) => index));
  const reveal = useAction(
    async () => {
      await call('revealFlight', { flightId, order });
      haptics.success();
    },
    { inline: true },
  );
  const place = (position: number, bottle: number) =>
    setOrder(placeBottle(order, position, bottle));
  return { bottles, order, place, reveal };
}
