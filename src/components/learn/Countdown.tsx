import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SECOND } from '../../../domain/time';
import { useNow } from '../../hooks/common/useNow';
import { Icon } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { Text } from '../common';

const URGENT_SECONDS = 5;

/** Counts down to a time on this phone's clock. */
export function Countdown({ to }: { to: number }) {
  const { t } = useTranslation();
  const seconds = Math.max(0, Math.ceil((to - useNow(SECOND / 4)) / SECOND));
  const time = `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
  const ink = seconds <= URGENT_SECONDS ? 'danger' : 'title';
  return (
    <View
      accessible
      role="timer"
      aria-label={t('learn.player.timeLeft', { time })}
      style={styles.pill}
    >
      <Icon name="timer-outline" size={16} color={colors[ink]} />
      <Text variant="label" color={ink} style={styles.digits}>
        {time}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  digits: { fontVariant: ['tabular-nums'] },
});
