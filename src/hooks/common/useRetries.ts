import { useEffect, useEffectEvent, useRef } from 'react';
import { SECOND } from '../../../domain/time';
import { useOnline } from '../../context/ConnectivityContext';

const FIRST_RETRY = 2 * SECOND;
const SLOWEST_RETRY = 30 * SECOND;

/** Tries again after each new `failure`, and less often while they follow one another. */
export function useRetries(failure: object | undefined, tryAgain: () => void): void {
  const online = useOnline();
  const wait = useRef(FIRST_RETRY);
  const retry = useEffectEvent(tryAgain);

  useEffect(() => {
    if (!failure) wait.current = FIRST_RETRY;
    if (!failure || !online) return;
    const timer = setTimeout(() => {
      wait.current = Math.min(2 * wait.current, SLOWEST_RETRY);
      retry();
    }, wait.current);
    return () => clearTimeout(timer);
  }, [failure, online]);
}
