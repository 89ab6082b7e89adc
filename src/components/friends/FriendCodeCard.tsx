import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { formatCode } from '../../../domain/codes';
import type { CodeOwner } from '../../../domain/friends/calls';
import { useCodeOwner, useFriendRequest } from '../../hooks/friends/useFriendCode';
import { useOpenTarget } from '../../hooks/friends/useOpenTarget';
import { colors, space, TOUCH_TARGET, type ColorName } from '../../theme';
import { Avatar, Button, Card, IconButton, Notice, Text } from '../common';
import { IconDisc } from './IconDisc';
import { PersonSheet } from './PersonSheet';

/** Where a typed code, a link and a QR all lead: the person's name, before anything is sent. */
export function FriendCodeCard({ code }: { code: string }) {
  const { t } = useTranslation();
  const openTarget = useOpenTarget();
  const { owner, answered, flight, looking } = useCodeOwner(code);
  if (owner.status === 'ready') return <OwnerCard code={code} owner={owner.value} />;

  if (flight) {
    return (
      <Card>
        <Headline
          leading={<IconDisc icon="wine" />}
          title={flight.name}
          status={t('tasting.flight.hostedBy', { name: flight.hostName })}
        />
        <Button
          label={t('friends.code.open')}
          onPress={() => openTarget({ kind: 'flight', id: code })}
        />
      </Card>
    );
  }

  if (looking) {
    const spinner = <ActivityIndicator color={colors.accent} aria-hidden style={styles.spinner} />;
    return (
      <Card>
        <Headline leading={spinner} title={formatCode(code)} status={t('common.loading')} />
      </Card>
    );
  }

  const reason = owner.status === 'error' ? owner.reason : undefined;
  return (
    <Card>
      <Headline
        leading={<IconDisc icon={reason ? 'help' : 'cloud-offline-outline'} />}
        title={formatCode(code)}
        status={t(reason ?? 'common.errors.offline')}
        ink="warning"
      />
      {!answered && (
        <>
          <Text variant="secondary">{t('friends.add.kept')}</Text>
          <Button compact variant="outline" label={t('common.retry')} onPress={owner.retry} />
        </>
      )}
    </Card>
  );
}

function OwnerCard({ code, owner }: { code: string; owner: CodeOwner }) {
  const { t } = useTranslation();
  const { standing, request } = useFriendRequest(code, owner);
  const [showingMore, setShowingMore] = useState(false);
  const wereFriends = standing === 'friends' && owner.relation === 'friends';
  const label = t(standing === 'received' ? 'friends.person.accept' : 'friends.add.title');

  return (
    <Card testID="friend-card">
      <Headline
        leading={<Avatar name={owner.name} size={56} />}
        title={owner.name}
        status={t(`friends.relation.${wereFriends ? 'already' : standing}`)}
        ink={standing === 'friends' || standing === 'sent' ? 'success' : undefined}
      >
        <IconButton
          icon="ellipsis-horizontal"
          color="secondary"
          label={t('friends.person.more', { name: owner.name })}
          onPress={() => setShowingMore(true)}
        />
      </Headline>
      {(standing === 'none' || standing === 'received') && (
        <>
          <Notice kind="error" message={request.error} />
          <Button
            icon="person-add"
            label={label}
            spokenLabel={`${label}, ${owner.name}`}
            busy={request.busy}
            onPress={request.run}
          />
        </>
      )}
      <PersonSheet person={showingMore ? owner : undefined} onClose={() => setShowingMore(false)} />
    </Card>
  );
}

interface HeadlineProps {
  leading: ReactNode;
  title: string;
  status: string;
  ink?: ColorName;
  children?: ReactNode;
}

function Headline({ leading, title, status, ink, children }: HeadlineProps) {
  return (
    <View style={styles.headline}>
      {leading}
      <View aria-live="polite" style={styles.words}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="secondary" color={ink}>
          {status}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { flexDirection: 'row', alignItems: 'center', gap: space.md, minHeight: 56 },
  words: { flex: 1, gap: 2 },
  spinner: { width: TOUCH_TARGET },
});
