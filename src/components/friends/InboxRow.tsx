import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Person } from '../../../domain/friends/friendship';
import { linkTargetOf, type InboxEntry, type InboxTarget } from '../../../domain/friends/inbox';
import { useCramped, USUAL_PHONE } from '../../hooks/common/useCramped';
import { useEntryActions } from '../../hooks/friends/useInboxActions';
import { describeEntry } from '../../i18n/inboxText';
import type { IconName } from '../../platform/Icon';
import { colors, radius } from '../../theme';
import { Avatar, Button, IconButton, ListRow } from '../common';
import { IconDisc } from './IconDisc';

const ICONS: Record<InboxTarget['kind'], IconName> = {
  friend: 'person-add',
  group: 'people',
  room: 'flash',
  flight: 'wine',
  challenge: 'trophy',
  quiz: 'school',
  producer: 'storefront',
  drink: 'wine',
  venue: 'location',
  region: 'map',
};

interface Props {
  entry: InboxEntry;
  onPerson: (person: Person) => void;
  onOpen?: () => void;
}

export function InboxRow({ entry, onPerson, onOpen }: Props) {
  const { t } = useTranslation();
  const cramped = useCramped(USUAL_PHONE);
  const { open, accept, dismiss } = useEntryActions(entry);
  const { title, body } = describeEntry(entry, t);
  const { kind } = entry.target;
  const showSender = () => onPerson(entry.from);
  const picture =
    kind === 'request' ? (
      <Avatar name={title} />
    ) : (
      <IconDisc icon={ICONS[kind]} bright={!entry.opened} />
    );
  const row = { title, subtitle: body, leading: !cramped && picture };
  const cross = (label: string) => (
    <IconButton
      icon="close"
      color="muted"
      label={`${label}, ${title}`}
      disabled={dismiss.busy || accept.busy}
      onPress={dismiss.run}
    />
  );

  if (linkTargetOf(entry)) {
    return (
      <ListRow
        {...row}
        subtitle={entry.opened ? body : `${t('friends.inbox.new')} · ${body}`}
        onPress={() => {
          onOpen?.();
          open();
        }}
        actions={
          <>
            <IconButton
              icon="ellipsis-horizontal"
              color="muted"
              label={t('friends.person.more', { name: entry.from.name })}
              onPress={showSender}
            />
            {cross(t('common.remove'))}
          </>
        }
      />
    );
  }

  const word = t('friends.person.accept');
  const spoken = `${word}, ${title}`;
  return (
    <ListRow
      {...row}
      onPress={showSender}
      actions={
        <>
          {!cramped ? (
            <Button
              compact
              label={word}
              spokenLabel={spoken}
              disabled={accept.busy}
              onPress={accept.run}
            />
          ) : (
            <IconButton
              icon="checkmark"
              label={spoken}
              disabled={accept.busy}
              onPress={accept.run}
              style={styles.tick}
            />
          )}
          {cross(t('friends.person.decline'))}
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  tick: { borderRadius: radius.button, backgroundColor: colors.primary },
});
