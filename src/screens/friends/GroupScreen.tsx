import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { personIn, type Person } from '../../../domain/friends/friendship';
import type { Group } from '../../../domain/friends/group';
import {
  Button,
  EmptyState,
  GroupCaption,
  IconButton,
  Loaded,
  OptionRow,
  OptionSheet,
  Screen,
} from '../../components/common';
import { AddEveryoneButton } from '../../components/friends/AddEveryoneButton';
import { GroupNameSheet } from '../../components/friends/GroupNameSheet';
import { PersonRow } from '../../components/friends/PersonRow';
import { PersonSheet } from '../../components/friends/PersonSheet';
import { RecipientPicker } from '../../components/friends/RecipientPicker';
import { useAccount } from '../../context/AccountContext';
import { useFriends } from '../../context/FriendsContext';
import { useGroup, useGroupActions } from '../../hooks/friends/useGroup';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

const MENU = [
  { key: 'rename', icon: 'pencil-outline', danger: false },
  { key: 'leave', icon: 'exit-outline', danger: false },
  { key: 'delete', icon: 'trash-outline', danger: true },
] as const;

export function GroupScreen({ navigation, route }: ScreenProps<'Group'>) {
  const { t } = useTranslation();
  const { group, isGone } = useGroup(route.params.id);
  if (group.value) return <OpenGroup group={group.value} />;
  return (
    <Screen>
      {isGone ? (
        <EmptyState
          icon="people-outline"
          title={t('friends.group.gone')}
          action={{ label: t('common.close'), onPress: navigation.goBack }}
        />
      ) : (
        <Loaded from={group}>{() => null}</Loaded>
      )}
    </Screen>
  );
}

function OpenGroup({ group }: { group: Group }) {
  const { t } = useTranslation();
  const { uid } = useAccount();
  const { standingWith } = useFriends();
  const { rename, invite, remove, quit } = useGroupActions(group.id);
  const [sheet, setSheet] = useState<'menu' | 'rename' | 'invite'>();
  const [person, setPerson] = useState<Person>();
  const close = () => setSheet(undefined);
  const place = { kind: 'group', id: group.id } as const;
  const isOwner = group.ownerId === uid;
  const mayRemove =
    isOwner || group.invites.some(({ userId, byId }) => userId === person?.id && byId === uid);

  function rowOf(id: string) {
    const member = personIn(group.names, id);
    const value = id === group.ownerId ? t('friends.group.owner') : undefined;
    if (id === uid) return <PersonRow key={id} person={member} value={value} />;
    return (
      <PersonRow
        key={id}
        person={member}
        value={value}
        subtitle={t(`friends.relation.${standingWith(id)}`)}
        onPress={() => setPerson(member)}
      />
    );
  }

  return (
    <Screen
      layout="flush"
      title={group.name}
      action={
        <IconButton
          icon="ellipsis-horizontal"
          label={t('friends.group.options')}
          onPress={() => setSheet('menu')}
        />
      }
    >
      <View style={styles.buttons}>
        <Button
          icon="person-add"
          label={t('friends.send.invite')}
          onPress={() => setSheet('invite')}
        />
        <AddEveryoneButton place={place} memberIds={group.memberIds} />
      </View>
      <GroupCaption title={t('friends.group.members', { count: group.memberIds.length })} />
      {group.memberIds.map(rowOf)}
      {group.invites.length > 0 && <GroupCaption title={t('friends.group.invited')} />}
      {group.invites.map(({ userId }) => rowOf(userId))}

      <OptionSheet
        visible={sheet === 'menu'}
        title={group.name}
        options={MENU.filter(({ key }) => isOwner || key === 'leave').map((option) => ({
          ...option,
          title: t(`friends.group.${option.key}`),
        }))}
        onSelect={(key) => (key === 'rename' ? setSheet('rename') : quit.run(key))}
        onClose={close}
      />
      <GroupNameSheet
        visible={sheet === 'rename'}
        name={group.name}
        onSave={rename}
        onClose={close}
      />
      <RecipientPicker
        visible={sheet === 'invite'}
        friendsOnly
        alreadyIn={group.peopleIds}
        title={t('friends.send.invite')}
        confirmLabel={t('common.send')}
        busy={invite.busy}
        error={invite.error}
        onConfirm={async (recipients) => (await invite.run(recipients)) && close()}
        onClose={() => {
          invite.clearError();
          close();
        }}
      />
      <PersonSheet
        person={person}
        place={person && group.memberIds.includes(person.id) ? place : undefined}
        onClose={() => setPerson(undefined)}
      >
        {person && mayRemove && (
          <OptionRow
            danger
            icon="remove-circle-outline"
            title={t('friends.group.removeMember')}
            onPress={() => {
              setPerson(undefined);
              remove.run(person);
            }}
          />
        )}
      </PersonSheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.xl },
});
