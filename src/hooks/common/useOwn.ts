import { useMemo } from 'react';
import type { Watch } from '../../api/watch';
import { useAccount } from '../../context/AccountContext';
import { useLive } from './useLive';

/** Follows something that belongs to the signed-in account. */
export function useOwn<Value>(watchOf: (uid: string) => Watch<Value>) {
  const { uid } = useAccount();
  return useLive(useMemo(() => watchOf(uid), [uid, watchOf]));
}
