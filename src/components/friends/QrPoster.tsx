import { useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { CodeTarget } from '../../../domain/links';
import { useInviteSharing } from '../../hooks/friends/useInviteSharing';
import { colors, radius, space } from '../../theme';
import { Button, Text } from '../common';
import { CodeText } from './CodeText';
import { LinkQr } from './LinkQr';

interface Props {
  target: CodeTarget;
  title: string;
  /** Shown between the QR and its buttons. */
  children?: ReactNode;
}

/** A QR large enough to scan across a table, which is also the picture that is shared. */
export function QrPoster({ target, title, children }: Props) {
  const { t } = useTranslation();
  const { width, height } = useWindowDimensions();
  const picture = useRef<View>(null);
  const { shareLink, sharePicture } = useInviteSharing(target, title);

  return (
    <>
      <View style={styles.frame}>
        <View ref={picture} collapsable={false} style={styles.picture}>
          <Text variant="heading" color="onLight" centered style={styles.title}>
            {title}
          </Text>
          <LinkQr
            target={target}
            size={Math.floor(Math.min(width - 2 * space.xl, height * 0.38))}
          />
          <CodeText code={target.id} color="onLight" />
          <Text variant="label" color="primary">
            {t('common.appName')}
          </Text>
        </View>
      </View>
      {children}
      <View style={styles.buttons}>
        <Button
          compact
          variant="neutral"
          icon="link-outline"
          label={t('friends.code.shareLink')}
          onPress={shareLink.run}
          style={styles.button}
        />
        <Button
          compact
          variant="neutral"
          icon="image-outline"
          label={t('friends.code.sharePicture')}
          busy={sharePicture.busy}
          onPress={() => sharePicture.run(picture)}
          style={styles.button}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    margin: space.xl,
    marginBottom: space.sm,
    borderRadius: radius.sheet,
    overflow: 'hidden',
  },
  picture: { alignItems: 'center', paddingVertical: space.xl, backgroundColor: colors.white },
  title: { alignSelf: 'stretch', paddingHorizontal: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, padding: space.xl },
  button: { flexGrow: 1, maxWidth: '100%' },
});
