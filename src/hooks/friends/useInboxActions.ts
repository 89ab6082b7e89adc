import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { linkTargetOf, type InboxEntry } from '../../../domain/friends/inbox';
import { call } from '../../api/call';
import { useFeedback } from '../../context/FeedbackContext';
import { useFriends } from '../../context/FriendsContext';
import { haptics } from '../../platform/haptics';
import { explain } from '../common/remote';
import { useAction } from '../common/useAction';
import { useOpenTarget } from './useOpenTarget';

/** Opening does not wait for this. If it fails, the entry simply stays new. */
export function markOpened({ id, opened }: InboxEntry): void {
  if (!opened) call('openInboxItem', { itemId: id }).catch(explain);
}

export function useEntryActions(entry: InboxEntry) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const openTarget = useOpenTarget();
  const { kind, id } = entry.target;

  return {
    open() {
      const target = linkTargetOf(entry);
      if (target) openTarget(target);
      markOpened(entry);
    },
    accept: useAction(async () => {
      if (kind === 'group') {
        await call('joinGroup', { groupId: id });
        navigation.navigate('Group', { id });
      } else {
        await call('acceptFriend', { userId: id });
        toast(t('friends.person.nowFriends', { name: entry.from.name }));
      }
      haptics.success();
    }),
    dismiss: useAction(() => {
      if (kind === 'request') return call('dropFriendRequest', { userId: id });
      if (kind === 'group') return call('leaveGroup', { groupId: id });
      return call('dismissInboxItem', { itemId: entry.id });
    }),
  };
}

/** The friend requests that wait for this user's answer. */
export function useRequests() {
  const requests =
    useFriends().unopened.value?.filter(({ target }) => target.kind === 'request') ?? [];
  const acceptAll = useAction(async () => {
    await Promise.all(requests.map(({ from }) => call('acceptFriend', { userId: from.id })));
    haptics.success();
  });
  return { requests, acceptAll };
}
