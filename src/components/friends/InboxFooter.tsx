import { useTranslation } from 'react-i18next';
import { formatCode } from '../../../domain/codes';
import type { Person } from '../../../domain/friends/friendship';
import type { InboxEntry } from '../../../domain/friends/inbox';
import { useFriends } from '../../context/FriendsContext';
import type { Remote } from '../../hooks/common/remote';
import { useKeptCodes } from '../../hooks/friends/useKeptCodes';
import { useOpenTarget } from '../../hooks/friends/useOpenTarget';
import { EmptyState, GroupCaption, IconButton, ListRow, Loaded } from '../common';
import { IconDisc } from './IconDisc';
import { PersonRow } from './PersonRow';

const KEPT = {
  friend: { action: 'friends.add.title', icon: 'person-add' },
  flight: { action: 'tasting.flight.join', icon: 'wine' },
  room: { action: 'learn.room.join', icon: 'school' },
} as const;

interface Props {
  inbox: Remote<InboxEntry[]>;
  onPerson(person: Person): void;
}

/** Below what has arrived: what the user has started, and the inbox's empty or failed state. */
export function InboxFooter({ inbox, onPerson }: Props) {
  const { t } = useTranslation();
  const open = useOpenTarget();
  const { asked } = useFriends();
  const { codes, forget } = useKeptCodes();

  return (
    <>
      {codes.length > 0 && <GroupCaption title={t('friends.inbox.kept')} />}
      {codes.map(({ kind, id }) => (
        <ListRow
          key={kind + id}
          title={formatCode(id)}
          subtitle={t(KEPT[kind].action)}
          leading={<IconDisc icon={KEPT[kind].icon} />}
          onPress={() => open({ kind, id })}
          actions={
            <IconButton
              icon="close"
              color="muted"
              label={`${t('common.remove')}, ${formatCode(id)}`}
              onPress={() => forget(kind, id)}
            />
          }
        />
      ))}
      {asked.length > 0 && <GroupCaption title={t('friends.add.requestsSent')} />}
      {asked.map((person) => (
        <PersonRow key={person.id} person={person} onPress={() => onPerson(person)} />
      ))}
      <Loaded from={inbox}>
        {(entries) =>
          entries.length + codes.length + asked.length === 0 && (
            <EmptyState
              icon="mail-open-outline"
              title={t('friends.inbox.empty')}
              hint={t('friends.inbox.emptyHint')}
            />
          )
        }
      </Loaded>
    </>
  );
}
