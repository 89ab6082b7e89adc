import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/friends/calls';
import { call } from '../../api/call';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { useFriends } from '../../context/FriendsContext';
import { haptics } from '../../platform/haptics';
import { useAction } from '../common/useAction';

/** Asks every stranger here, and accepts those who asked first. */
export function useAddEveryone(place: Place, memberIds: readonly string[]) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const { uid } = useAccount();
  const { standingWith } = useFriends();
  // Someone who has blocked this user stays a stranger, which a lasting button would give away.
  const [tried, setTried] = useState<readonly string[]>([uid]);

  const add = useAction(async () => {
    await call('requestPeopleAt', { place });
    setTried(memberIds);
    haptics.success();
    toast(t('friends.add.requestsSent'));
  });
  const anyoneLeft = memberIds.some(
    (id) => standingWith(id) === 'received' || (standingWith(id) === 'none' && !tried.includes(id)),
  );

  return { anyoneLeft, add };
}
