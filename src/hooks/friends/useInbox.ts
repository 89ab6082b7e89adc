import { useMemo } from 'react';
import type { Friendship } from '../../../domain/friends/friendship';
import { inboxEntries, type InboxEntry, type InboxItem } from '../../../domain/friends/inbox';
import type { Watch } from '../../api/watch';
import type { Remote } from '../common/remote';
import { useLive } from '../common/useLive';

/** Friend requests and delivered items as one list, ready once both are. */
export function useInbox(
  uid: string,
  requests: Remote<Friendship[]>,
  watchItems: ((uid: string) => Watch<InboxItem[]>) | undefined,
): Remote<InboxEntry[]> {
  const items = useLive(useMemo(() => watchItems?.(uid), [uid, watchItems]));

  return useMemo(() => {
    function retry() {
      requests.retry();
      items.retry();
    }
    if (requests.status !== 'ready') return { ...requests, retry };
    if (items.status !== 'ready') return { ...items, retry };
    return { ...items, value: inboxEntries(uid, requests.value, items.value), retry };
  }, [items, requests, uid]);
}
