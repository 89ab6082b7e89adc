import { useCallback, useState } from 'react';
import { reasonOf, Refusal, type Reason } from '../../../domain/calls/refusal';
import type { CodeOwner } from '../../../domain/friends/calls';
import { call } from '../../api/call';
import { useAccount } from '../../context/AccountContext';
import { useFriends } from '../../context/FriendsContext';
import { haptics } from '../../platform/haptics';
import { useAction } from '../common/useAction';
import { useFetched } from '../common/useFetched';
import { useKeptCodes, useKeptUntilAnswered } from './useKeptCodes';

/** Whether trying the same code again cannot help. */
const isFinal = (reason: Reason) =>
  reason === 'friends.errors.ownCode' || reason === 'friends.errors.unknownCode';

export function useCodeOwner(code: string) {
  const isOwn = useAccount().account.friendCode === code;
  const owner = useFetched(
    useCallback(async () => {
      if (isOwn) throw new Refusal('friends.errors.ownCode');
      return call('lookUpFriendCode', { code });
    }, [code, isOwn]),
  );

  const answered =
    isOwn || owner.status === 'ready' || (owner.status === 'error' && isFinal(owner.reason));
  useKeptUntilAnswered('friend', code, answered);

  // A flight's code looks just like a friend's, and a newcomer types it into the first field they find.
  const isUnknown = owner.status === 'error' && owner.reason === 'friends.errors.unknownCode';
  const flight = useFetched(
    useCallback(
      async () => (isUnknown ? call('previewFlight', { code }) : undefined),
      [code, isUnknown],
    ),
  );

  return {
    owner,
    answered,
    flight: flight.value,
    looking: owner.status === 'loading' || (isUnknown && flight.status === 'loading'),
  };
}

/** Sends the request, and follows what becomes of it. */
export function useFriendRequest(code: string, owner: CodeOwner) {
  const { keep, forget } = useKeptCodes();

  // A call's reply and the listeners come in either order: whichever changed last is shown.
  const live = useFriends().standingWith(owner.id);
  const [standing, setStanding] = useState(owner.relation);
  const [lastLive, setLastLive] = useState(live);
  if (live !== lastLive) {
    setLastLive(live);
    setStanding(live);
  }

  const request = useAction(
    async () => {
      keep('friend', code);
      const relation = await call('requestFriend', { code }).catch((error: unknown) => {
        if (isFinal(reasonOf(error))) forget('friend', code);
        throw error;
      });
      forget('friend', code);
      haptics.success();
      setStanding((current) => (current === standing ? relation : current));
    },
    { inline: true },
  );

  return { standing, request };
}
