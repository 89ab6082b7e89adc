import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Person } from '../../../domain/friends/friendship';
import { Button, Screen, Text } from '../../components/common';
import { AcceptAllButton } from '../../components/friends/AcceptAllButton';
import { InboxRow } from '../../components/friends/InboxRow';
import { PersonSheet } from '../../components/friends/PersonSheet';
import { QrPoster } from '../../components/friends/QrPoster';
import { useAccount } from '../../context/AccountContext';
import { useRequests } from '../../hooks/friends/useInboxActions';
import { useResetCode } from '../../hooks/friends/useResetCode';
import { space } from '../../theme';

/** Requests arrive under the QR, so that accepting one is a single tap and the QR stays up. */
export function MyCodeScreen() {
  const { t } = useTranslation();
  const { account, displayName } = useAccount();
  const { requests } = useRequests();
  const reset = useResetCode();
  const [person, setPerson] = useState<Person>();

  return (
    <Screen layout="flush" title={t('friends.code.mine')}>
      <QrPoster target={{ kind: 'friend', id: account.friendCode }} title={displayName}>
        {requests.length === 0 && (
          <Text variant="secondary" centered style={styles.hint}>
            {t('friends.code.showHint')}
          </Text>
        )}
        <AcceptAllButton />
        {requests.map((request) => (
          <InboxRow key={request.id} entry={request} onPerson={setPerson} />
        ))}
      </QrPoster>
      <Button
        compact
        variant="text"
        label={t('friends.code.reset')}
        busy={reset.busy}
        onPress={reset.run}
      />
      <PersonSheet person={person} onClose={() => setPerson(undefined)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: space.xl, paddingTop: space.sm } });
