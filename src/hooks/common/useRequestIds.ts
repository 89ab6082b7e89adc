import { useRef } from 'react';
import { newId } from '../../platform/ids';

/**
 * The same request gets the same id, so trying again after a lost reply makes nothing twice.
 * A changed request gets a new one, so it is not taken for a repeat.
 */
export function useRequestIds() {
  const ids = useRef<Record<string, string>>({});
  return {
    idOf: (request: unknown) => (ids.current[JSON.stringify(request)] ??= newId()),
    forgetIds: () => void (ids.current = {}),
  };
}
