import { useEffect } from 'react';
import type { StoredValue } from '../../storage/storedValue';
import { useOwnStored } from './useOwnStored';

/** Keeps what the server has confirmed on the phone, and gives that while there is nothing newer. */
export function useLastSeen<Value>(
  stored: StoredValue<Value>,
  confirmed: Value | undefined,
): Value | undefined {
  const [lastSeen, keep] = useOwnStored<Value | undefined>(stored, undefined);
  useEffect(() => {
    if (confirmed) void keep(() => confirmed);
  }, [confirmed, keep]);
  return confirmed ?? lastSeen;
}
