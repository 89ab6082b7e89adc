import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { matching } from '../../../domain/friends/friendList';
import type { Person } from '../../../domain/friends/friendship';
import type { InboxEntry } from '../../../domain/friends/inbox';
import {
  IconButton,
  Loaded,
  Notice,
  Screen,
  SearchField,
  UnderlineTabs,
  WordButton,
} from '../../components/common';
import { AcceptAllButton } from '../../components/friends/AcceptAllButton';
import { GroupsPane } from '../../components/friends/GroupsPane';
import { InboxFooter } from '../../components/friends/InboxFooter';
import { InboxRow } from '../../components/friends/InboxRow';
import { NoFriends } from '../../components/friends/NoFriends';
import { PersonRow } from '../../components/friends/PersonRow';
import { PersonSheet } from '../../components/friends/PersonSheet';
import { WaysToAdd } from '../../components/friends/WaysToAdd';
import { useFriends } from '../../context/FriendsContext';
import { useAskToNotify } from '../../hooks/friends/useAskToNotify';
import { useFriendsPane } from '../../hooks/friends/useFriendsPane';
import { useGroups } from '../../hooks/friends/useGroup';
import { useWholeInbox } from '../../hooks/friends/useWholeInbox';
import { space } from '../../theme';

type Row = Person | InboxEntry;

export function FriendsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { friends } = useFriends();
  const groups = useGroups();
  const { pane, waiting, query, choose, search } = useFriendsPane();
  const inbox = useWholeInbox(pane === 'inbox');
  const [person, setPerson] = useState<Person>();
  const found = useMemo(() => matching(friends.value ?? [], query ?? ''), [friends.value, query]);
  const rows: Row[] | undefined = { inbox: inbox.value, friends: found, groups: undefined }[pane];
  const isSearching = query !== undefined;
  useAskToNotify();

  const header = (
    <>
      {/* Makes way, so that the keyboard does not cover the results. */}
      {!isSearching && <WaysToAdd />}
      <UnderlineTabs
        selected={pane}
        onSelect={choose}
        tabs={[
          { key: 'inbox', label: t('friends.inbox.title'), count: waiting || undefined },
          {
            key: 'friends',
            label: t('common.tabs.friends'),
            count: friends.value?.length || undefined,
          },
          {
            key: 'groups',
            label: t('friends.group.title'),
            count: groups.value?.length || undefined,
          },
        ]}
      />
      {friends.status === 'ready' && friends.stale && !!rows?.length && (
        <Notice kind="offline" message={t('common.errors.offline')} style={styles.strip} />
      )}
      {pane === 'inbox' && <AcceptAllButton />}
      {pane === 'friends' && (isSearching || !!friends.value?.length) && (
        <View style={[styles.strip, styles.searchBar]}>
          <SearchField
            label={t('friends.list.search')}
            value={query ?? ''}
            onFocus={() => search(query ?? '')}
            onChangeText={search}
            style={styles.search}
          />
          {isSearching && (
            <WordButton
              icon="arrow-undo-outline"
              label={t('common.cancel')}
              onPress={() => choose('friends')}
            />
          )}
        </View>
      )}
    </>
  );

  const footer = {
    inbox: <InboxFooter inbox={inbox} onPerson={setPerson} />,
    friends: (
      <Loaded from={friends}>{() => found.length === 0 && <NoFriends searched={!!query} />}</Loaded>
    ),
    groups: <GroupsPane />,
  }[pane];

  return (
    <Screen
      root
      layout="fixed"
      title={t('common.tabs.friends')}
      action={
        <IconButton
          icon="shield-outline"
          label={t('friends.blocked.title')}
          onPress={() => navigation.navigate('Blocked')}
        />
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        getItemType={() => pane}
        renderItem={({ item }) =>
          'from' in item ? (
            // Keyed, or a recycled row would inherit another's progress.
            <InboxRow
              key={item.id}
              entry={item}
              onPerson={setPerson}
              onOpen={() => choose('inbox')}
            />
          ) : (
            <PersonRow person={item} onPress={() => setPerson(item)} />
          )
        }
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
      />
      <PersonSheet person={person} onClose={() => setPerson(undefined)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  strip: { marginHorizontal: space.xl, marginTop: space.md },
  searchBar: { flexDirection: 'row', marginBottom: space.xs },
  search: { flex: 1 },
});
