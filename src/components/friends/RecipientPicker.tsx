import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { toggled } from '../../../domain/collections';
import type { Recipients } from '../../../domain/friends/calls';
import { listByName, matching } from '../../../domain/friends/friendList';
import type { Person } from '../../../domain/friends/friendship';
import type { Group } from '../../../domain/friends/group';
import { useFriends } from '../../context/FriendsContext';
import { useGroups } from '../../hooks/friends/useGroup';
import { haptics } from '../../platform/haptics';
import { Icon } from '../../platform/Icon';
import { colors, space } from '../../theme';
import { Button, Loaded, Notice, SearchField, Sheet } from '../common';
import { GroupRow } from './GroupRow';
import { NoFriends } from './NoFriends';
import { PersonRow } from './PersonRow';

interface Props {
  title: string;
  confirmLabel: string;
  /** The picker stays open: close it once the work is done. */
  onConfirm: (recipients: Recipients) => unknown;
  onClose: () => void;
  busy?: boolean;
  error?: string;
  friendsOnly?: boolean;
  /** Friends who cannot be chosen, as they are in already. */
  alreadyIn?: readonly string[];
}

const NOBODY: Recipients = { friendIds: [], groupIds: [] };

/** The one picker of friends and groups. */
export function RecipientPicker({ visible, ...props }: Props & { visible: boolean }) {
  return visible ? <OpenPicker {...props} /> : null;
}

function OpenPicker({
  title,
  confirmLabel,
  onConfirm,
  onClose,
  busy,
  error,
  friendsOnly,
  alreadyIn,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { friends } = useFriends();
  const groups = useGroups();
  const [query, setQuery] = useState('');
  const [chosen, setChosen] = useState(NOBODY);
  const groupList = useMemo(
    () => listByName((!friendsOnly && groups.value) || []),
    [friendsOnly, groups.value],
  );

  function renderRow({ item }: { item: Group | Person }) {
    if (alreadyIn?.includes(item.id)) {
      return (
        <PersonRow
          person={item}
          trailing={<Icon name="checkmark" size={24} color={colors.muted} />}
        />
      );
    }
    const field = 'memberIds' in item ? 'groupIds' : 'friendIds';
    const ids = chosen[field];
    const checked = ids.includes(item.id);
    const checkbox = {
      role: 'checkbox',
      checked,
      trailing: (
        <Icon
          name={checked ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={checked ? colors.accent : colors.inputBorder}
        />
      ),
      onPress() {
        haptics.select();
        setChosen({
          ...chosen,
          [field]: toggled(ids, item.id),
        });
      },
    } as const;
    return 'memberIds' in item ? (
      <GroupRow group={item} {...checkbox} />
    ) : (
      <PersonRow person={item} {...checkbox} />
    );
  }

  function addFriend() {
    onClose();
    navigation.navigate('AddFriend');
  }

  const isOffline = friends.status === 'ready' && friends.stale;
  const footer = (
    <>
      <Notice
        kind={isOffline ? 'offline' : 'error'}
        message={isOffline ? t('common.errors.offline') : error}
      />
      <Button
        label={confirmLabel}
        busy={busy}
        disabled={chosen.friendIds.length + chosen.groupIds.length === 0}
        onPress={() => onConfirm(chosen)}
      />
    </>
  );

  return (
    <Sheet visible layout="fixed" title={title} onClose={onClose} footer={footer}>
      <SearchField
        label={t('friends.list.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <Loaded from={friends}>
        {(people) => (
          <FlashList
            data={matching<Group | Person>([...groupList, ...people], query)}
            renderItem={renderRow}
            keyExtractor={({ id }) => id}
            keyboardShouldPersistTaps="handled"
            maintainVisibleContentPosition={{ disabled: true }}
            ListEmptyComponent={
              <NoFriends
                searched={query !== ''}
                action={{ label: t('friends.add.title'), onPress: addFriend }}
              />
            }
          />
        )}
      </Loaded>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.xl, marginBottom: space.sm },
});
