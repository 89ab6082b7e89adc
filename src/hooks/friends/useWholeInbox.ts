import { useState } from 'react';
import { watchInbox } from '../../api/friends';
import { useAccount } from '../../context/AccountContext';
import { useFriends } from '../../context/FriendsContext';
import { useInbox } from './useInbox';

/** Opened items pile up, so they are read only once shown. The unopened stand in until then. */
export function useWholeInbox(shown: boolean) {
  const { requests, unopened } = useFriends();
  const [wanted, setWanted] = useState(shown);
  if (shown && !wanted) setWanted(true);
  const whole = useInbox(useAccount().uid, requests, wanted ? watchInbox : undefined);
  return !whole.value && whole.status !== 'error' && unopened.value?.length ? unopened : whole;
}
