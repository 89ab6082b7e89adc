import { useMemo } from 'react';
import type { Watch } from '../../api/watch';
import { useAccount } from '../../context/AccountContext';
import type { StoredValue } from '../../storage/storedValue';
import type { Remote } from '../common/remote';
import { useLastSeen } from '../common/useLastSeen';
import { useLive } from '../common/useLive';

/** A live list that shows as last seen until the server answers, so it also opens in a cellar. */
export function useRemembered<Item>(
  watchOf: ((uid: string) => Watch<Item[]>) | undefined,
  stored: StoredValue<Item[]>,
): Remote<Item[]> {
  const { uid } = useAccount();
  const live = useLive(useMemo(() => watchOf?.(uid), [uid, watchOf]));
  const lastSeen = useLastSeen(stored, live.value);

  if (live.status === 'ready' || !lastSeen) return live;
  return { status: 'ready', value: lastSeen, stale: live.status !== 'loading', retry: live.retry };
}
