import { useEffect } from 'react';
import { SECOND } from '../../../domain/time';
import { useOnline } from '../../context/ConnectivityContext';
import { useFetched } from '../common/useFetched';

const RETRY_AFTER = 3 * SECOND;

/** Runs `send` until it reaches the server, also through a signal too weak to count as offline. Memoise it. */
export function useDelivery(send: () => Promise<void>) {
  const online = useOnline();
  const delivery = useFetched(send);
  const { status, retry } = delivery;
  useEffect(() => {
    if (status !== 'offline' || !online) return;
    const timer = setTimeout(retry, RETRY_AFTER);
    return () => clearTimeout(timer);
  }, [online, retry, status]);
  return delivery;
}
