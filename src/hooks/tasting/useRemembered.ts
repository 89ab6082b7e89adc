import { useEffect, useMemo } from 'react';
import type { Watch } from '../../api/watch';
import { useAccount } from '../../context/AccountContext';
import type { StoredValue } from '../../storage/storedValue';
import { userStore } from '../../storage/stores';
import type { Remote } from '../common/remote';
import { useLive } from '../common/useLive';
import { useStored } from '../common/useStored';

/** A live list that shows as last seen until the server answers, so it also opens in a cellar. */
export function useRemembered<Item>(
  watchOf: ((uid: string) => Watch<Item[]>) | undefined,
  stored: StoredValue<Item[]>,
): Remote<Item[]> {
  const { uid } = useAccount();
  const live = useLive(useMemo(() => watchOf?.(uid), [uid, watchOf]));
  const [lastSeen, remember] = useStored<Item[] | undefined>(userStore(uid), stored, undefined);

  useEffect(() => {
    if (live.value) void remember(() => live.value);
  }, [live.value, remember]);

  if (live.status === 'ready' || !lastSeen) return live;
  return { status: 'ready', value: lastSeen, stale: live.status !== 'loading', retry: live.retry };
}
