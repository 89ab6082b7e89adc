import { useTranslation } from 'react-i18next';
import type { Group } from '../../../domain/friends/group';
import { ListRow, type ListRowProps } from '../common';
import { IconDisc } from './IconDisc';

export function GroupRow({ group, ...row }: { group: Group } & Omit<ListRowProps, 'title'>) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...row}
      title={group.name}
      subtitle={t('friends.group.members', { count: group.memberIds.length })}
      leading={<IconDisc icon="people" />}
    />
  );
}
