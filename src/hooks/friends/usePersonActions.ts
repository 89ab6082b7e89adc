import { useTranslation } from 'react-i18next';
import type { Place } from '../../../domain/friends/calls';
import type { Person, Standing } from '../../../domain/friends/friendship';
import { call } from '../../api/call';
import { useFeedback } from '../../context/FeedbackContext';
import { useFriends } from '../../context/FriendsContext';
import { useAction } from '../common/useAction';

export type PersonAction = 'add' | 'accept' | 'decline' | 'cancel' | 'remove' | 'block' | 'unblock';

const OFFERED: Record<Standing, PersonAction[]> = {
  none: ['add', 'block'],
  sent: ['cancel', 'block'],
  received: ['accept', 'decline', 'block'],
  friends: ['remove', 'block'],
  blocked: ['unblock'],
};

/** What can be done about someone. Without their code, only a shared `place` allows a request. */
export function usePersonActions({ id: userId, name }: Person, place?: Place, onDone?: () => void) {
  const { t } = useTranslation();
  const { confirm, toast } = useFeedback();
  const standing = useFriends().standingWith(userId);

  const calls: Record<PersonAction, () => Promise<void> | undefined> = {
    add: () => place && call('requestPeopleAt', { place, only: userId }),
    accept: () => call('acceptFriend', { userId }),
    decline: () => call('dropFriendRequest', { userId }),
    cancel: () => call('dropFriendRequest', { userId }),
    remove: () => call('removeFriend', { userId }),
    block: () => call('blockUser', { userId, knownAs: name }),
    unblock: () => call('unblockUser', { userId }),
  };
  const questions: Partial<Record<PersonAction, Parameters<typeof confirm>[0]>> = {
    remove: {
      title: t('friends.person.removeQuestion', { name }),
      confirmLabel: t('common.remove'),
    },
    block: {
      title: t('friends.person.blockQuestion', { name }),
      message: t('friends.person.blockWarning'),
      confirmLabel: t('friends.person.block'),
    },
  };
  const outcomes: Partial<Record<PersonAction, string>> = {
    add: t('friends.relation.sent'),
    accept: t('friends.person.nowFriends', { name }),
    block: t('friends.relation.blocked'),
  };

  const perform = useAction(async (action: PersonAction) => {
    const [question, outcome] = [questions[action], outcomes[action]];
    if (question && !(await confirm({ ...question, danger: true }))) return;
    await calls[action]();
    onDone?.();
    if (outcome) toast(outcome);
  });

  return {
    standing,
    offered: OFFERED[standing].filter((action) => action !== 'add' || place),
    perform,
  };
}
