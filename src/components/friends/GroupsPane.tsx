import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listByName } from '../../../domain/friends/friendList';
import { useCreateGroup, useGroups } from '../../hooks/friends/useGroup';
import { EmptyState, ListRow, Loaded } from '../common';
import { GroupNameSheet } from './GroupNameSheet';
import { GroupRow } from './GroupRow';
import { IconDisc } from './IconDisc';

export function GroupsPane() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const groups = useGroups();
  const createGroup = useCreateGroup();
  const [naming, setNaming] = useState(false);

  return (
    <>
      <ListRow
        title={t('friends.group.new')}
        leading={<IconDisc icon="add" />}
        trailing={null}
        onPress={() => setNaming(true)}
      />
      <Loaded from={groups}>
        {(list) =>
          list.length === 0 ? (
            <EmptyState
              icon="school-outline"
              title={t('friends.group.empty')}
              hint={t('friends.group.emptyHint')}
            />
          ) : (
            listByName(list).map((group) => (
              <GroupRow
                key={group.id}
                group={group}
                onPress={() => navigation.navigate('Group', { id: group.id })}
              />
            ))
          )
        }
      </Loaded>
      <GroupNameSheet visible={naming} onSave={createGroup} onClose={() => setNaming(false)} />
    </>
  );
}
