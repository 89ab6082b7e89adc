import { useMemo } from 'react';
import { watchMyClaims, watchMySeats, watchMySuggestions } from '../../api/curation';
import type { Watch } from '../../api/watch';
import { useAccount } from '../../context/AccountContext';
import { useLive } from '../common/useLive';

function useMine<Value>(watchFor: (uid: string) => Watch<Value>) {
  const { uid } = useAccount();
  return useLive(useMemo(() => watchFor(uid), [watchFor, uid]));
}

export const useMySuggestions = () => useMine(watchMySuggestions);
export const useMyClaims = () => useMine(watchMyClaims);
export const useMySeats = () => useMine(watchMySeats);
