import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recipients } from '../../../domain/friends/calls';
import type { Person } from '../../../domain/friends/friendship';
import { call } from '../../api/call';
import { watchGroup, watchGroups } from '../../api/friends';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { newId } from '../../platform/ids';
import { useAction } from '../common/useAction';
import { useLive } from '../common/useLive';

/** Gives a function that creates a group and opens it. */
export function useCreateGroup() {
  const navigation = useNavigation();
  // The same id on a retry, in case only the reply was lost.
  const unconfirmedId = useRef<string>(undefined);
  return async (name: string) => {
    const groupId = (unconfirmedId.current ??= newId());
    await call('createGroup', { groupId, name });
    unconfirmedId.current = undefined;
    navigation.navigate('Group', { id: groupId });
  };
}

export function useGroups() {
  const { uid } = useAccount();
  return useLive(useMemo(() => watchGroups(uid), [uid]));
}

export function useGroup(groupId: string) {
  const group = useLive(useMemo(() => watchGroup(groupId), [groupId]));
  // The rules refuse a deleted group just as they refuse one that the user was removed from.
  const isGone =
    (group.status === 'error' && group.reason === 'common.errors.notAllowed') ||
    (group.status === 'ready' && !group.value);
  return { group, isGone };
}

export function useGroupActions(groupId: string) {
  const { t } = useTranslation();
  const { confirm } = useFeedback();
  const navigation = useNavigation();

  return {
    rename: (name: string) => call('renameGroup', { groupId, name }),
    invite: useAction(
      ({ friendIds }: Recipients) => call('inviteToGroup', { groupId, friendIds }),
      { inline: true },
    ),
    remove: useAction(async ({ id: userId, name }: Person) => {
      const title = t('friends.group.removeQuestion', { name });
      if (await confirm({ title, confirmLabel: t('friends.group.removeMember'), danger: true }))
        await call('removeFromGroup', { groupId, userId });
    }),
    quit: useAction(async (how: 'leave' | 'delete') => {
      const title = t(`friends.group.${how}`);
      const message = t(`friends.group.${how}Warning`);
      if (!(await confirm({ title, message, confirmLabel: title, danger: true }))) return;
      await call(`${how}Group`, { groupId });
      navigation.goBack();
    }),
  };
}
