import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listByName } from '../../../domain/friends/friendList';
import type { Person } from '../../../domain/friends/friendship';
import { EmptyState, Loaded, Screen, WordButton } from '../../components/common';
import { PersonRow } from '../../components/friends/PersonRow';
import { PersonSheet } from '../../components/friends/PersonSheet';
import { useFriends } from '../../context/FriendsContext';
import { usePersonActions } from '../../hooks/friends/usePersonActions';

export function BlockedScreen() {
  const { t } = useTranslation();
  const { blocks } = useFriends();
  const [person, setPerson] = useState<Person>();

  return (
    <Screen layout="fixed" title={t('friends.blocked.title')}>
      <Loaded from={blocks}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon="shield-checkmark-outline"
              title={t('friends.blocked.empty')}
              hint={t('friends.blocked.emptyHint')}
            />
          ) : (
            <FlashList
              data={listByName(list.map(({ userId, name }) => ({ id: userId, name })))}
              keyExtractor={({ id }) => id}
              renderItem={({ item }) => (
                <PersonRow
                  person={item}
                  onPress={() => setPerson(item)}
                  actions={<UnblockButton key={item.id} person={item} />}
                />
              )}
            />
          )
        }
      </Loaded>
      <PersonSheet person={person} onClose={() => setPerson(undefined)} />
    </Screen>
  );
}

function UnblockButton({ person }: { person: Person }) {
  const { t } = useTranslation();
  const { perform } = usePersonActions(person);
  const label = t('friends.person.unblock');
  return (
    <WordButton
      icon="lock-open-outline"
      variant="neutral"
      label={label}
      spokenLabel={`${label}, ${person.name}`}
      disabled={perform.busy}
      onPress={() => perform.run('unblock')}
    />
  );
}
