import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CodeTarget } from '../../../domain/links';
import { useInviteSharing } from '../../hooks/friends/useInviteSharing';
import { colors, radius, space } from '../../theme';
import { Button, IconButton, Text, Touchable } from '../common';
import { CodeText } from './CodeText';
import { LinkQr } from './LinkQr';
import { SendToFriendSheet } from './SendToFriendSheet';

/** A code with its QR and the ways to pass it on. `title` names the room or flight. */
export function InviteCard({ target, title }: { target: CodeTarget; title: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const qrSize = Math.min(140, useWindowDimensions().width - 215);
  const { copy, shareLink } = useInviteSharing(target, title);
  const [inviting, setInviting] = useState(false);
  const isMine = target.kind === 'friend';
  const showQr = () =>
    isMine ? navigation.navigate('MyCode') : navigation.navigate('InviteQr', { ...target, title });

  return (
    <View style={styles.card}>
      <View style={styles.top}>
        <View style={styles.words}>
          <Text variant="label">{t(isMine ? 'friends.code.mine' : 'friends.code.label')}</Text>
          <CodeText code={target.id} color="white" />
        </View>
        <Touchable label={t('friends.code.showQr')} onPress={showQr} style={styles.qr}>
          <LinkQr target={target} size={qrSize} />
        </Touchable>
      </View>
      <View style={styles.buttons}>
        <Button
          compact
          variant="light"
          label={t('friends.code.shareLink')}
          onPress={shareLink.run}
          style={styles.pill}
        />
        <View style={styles.together}>
          <Button
            compact
            label={t(isMine ? 'friends.code.showQr' : 'friends.send.invite')}
            onPress={isMine ? showQr : () => setInviting(true)}
            style={[styles.pill, styles.deep]}
          />
          <IconButton
            icon="copy-outline"
            label={t('common.copy')}
            onPress={copy.run}
            style={styles.deep}
          />
        </View>
      </View>
      <SendToFriendSheet
        visible={inviting}
        onClose={() => setInviting(false)}
        target={target}
        title={title}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.xl, borderRadius: radius.sheet, backgroundColor: colors.primary },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1, gap: space.xs },
  qr: { borderRadius: radius.button, overflow: 'hidden' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.lg },
  together: {
    flexGrow: 1,
    alignItems: 'center',
    maxWidth: '100%',
    flexDirection: 'row',
    gap: space.sm,
  },
  pill: { flexGrow: 1, flexShrink: 1, maxWidth: '100%', borderRadius: radius.round },
  deep: { borderRadius: radius.round, backgroundColor: colors.selected },
});
