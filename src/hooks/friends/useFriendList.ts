import { useMemo } from 'react';
import { listFriends, type Listed } from '../../../domain/friends/friendList';
import type { Names, Person } from '../../../domain/friends/friendship';
import { watchFriendList } from '../../api/friends';
import { storedFriendNames } from '../../storage/friends';
import type { Remote } from '../common/remote';
import { useLastSeen } from '../common/useLastSeen';
import { useLive } from '../common/useLive';

const NOBODY: Names = {};

/** Friends in name order. The list as last seen stands in until the server answers. */
export function useFriendList(uid: string): Remote<Listed<Person>[]> {
  const live = useLive(useMemo(() => watchFriendList(uid), [uid]));
  const confirmed = live.status === 'ready' ? (live.value?.names ?? NOBODY) : undefined;
  const names = useLastSeen(storedFriendNames, confirmed);
  const value = useMemo(() => listFriends(names ?? NOBODY), [names]);

  return useMemo(() => {
    if (live.status === 'ready') return { ...live, value };
    if (live.status === 'error' || !names) return live;
    return { status: 'ready', value, stale: live.status === 'offline', retry: live.retry };
  }, [live, names, value]);
}
