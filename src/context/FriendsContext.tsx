import { useMemo, type ReactNode } from 'react';
import type { Listed } from '../../domain/friends/friendList';
import {
  otherPerson,
  relationOf,
  type Block,
  type Friendship,
  type Person,
  type Standing,
} from '../../domain/friends/friendship';
import type { InboxEntry } from '../../domain/friends/inbox';
import { watchBlocks, watchRequests, watchUnopened } from '../api/friends';
import type { Remote } from '../hooks/common/remote';
import { useLive } from '../hooks/common/useLive';
import { useFriendList } from '../hooks/friends/useFriendList';
import { useInbox } from '../hooks/friends/useInbox';
import { useAccount } from './AccountContext';
import { requiredContext } from './requiredContext';

interface Friends {
  friends: Remote<Listed<Person>[]>;
  requests: Remote<Friendship[]>;
  blocks: Remote<Block[]>;
  /** The inbox entries that are unanswered or unopened, and how many they are. */
  unopened: Remote<InboxEntry[]>;
  waiting: number;
  /** People who have yet to answer this user's request. */
  asked: Person[];
  standingWith(userId: string): Standing;
}

const [Context, useFriends] = requiredContext<Friends>('Friends');
export { useFriends };

export function FriendsProvider({ children }: { children: ReactNode }) {
  const { uid } = useAccount();
  const friends = useFriendList(uid);
  const requests = useLive(useMemo(() => watchRequests(uid), [uid]));
  const blocks = useLive(useMemo(() => watchBlocks(uid), [uid]));
  const unopened = useInbox(uid, requests, watchUnopened);

  const value = useMemo((): Friends => {
    const pending = requests.value ?? [];
    const standings = new Map<string, Standing>();
    for (const request of pending)
      standings.set(otherPerson(request, uid).id, relationOf(request, uid));
    for (const { id } of friends.value ?? []) standings.set(id, 'friends');
    for (const { userId } of blocks.value ?? []) standings.set(userId, 'blocked');
    return {
      friends,
      requests,
      blocks,
      unopened,
      waiting: unopened.value?.length ?? 0,
      asked: pending
        .filter(({ requesterId }) => requesterId === uid)
        .map((request) => otherPerson(request, uid)),
      standingWith: (userId) => standings.get(userId) ?? 'none',
    };
  }, [blocks, friends, requests, uid, unopened]);

  return <Context value={value}>{children}</Context>;
}
