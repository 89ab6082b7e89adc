import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PositionFailure } from '../../../domain/near_me/position';
import { space } from '../../theme';
import { Button, Card, Notice, Text } from '../common';

interface Props {
  state: PositionFailure | 'unasked';
  onAsk(): void;
  onOpenSettings(): void;
}

/** Says why the position is wanted before the system asks, or why there is none. */
export function PositionPrompt({ state, onAsk, onOpenSettings }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.prompt}>
      {state === 'unasked' ? (
        <Card>
          <Text role="heading" variant="title">
            {t('nearMe.position.title')}
          </Text>
          <Text>{t('nearMe.position.unasked')}</Text>
          <Button icon="navigate" label={t('nearMe.position.use')} onPress={onAsk} />
        </Card>
      ) : (
        <Notice
          message={t(`nearMe.position.${state}`)}
          action={
            state === 'blocked' || state === 'off'
              ? { label: t('common.openSettings'), onPress: onOpenSettings }
              : { label: t('common.retry'), onPress: onAsk }
          }
        />
      )}
      <Text role="heading" variant="heading">
        {t('nearMe.region.choose')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { gap: space.xxl, padding: space.xl, paddingBottom: space.xs },
});
