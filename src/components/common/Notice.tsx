import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useAnnouncement } from '../../hooks/common/useAnnouncement';
import { useCramped } from '../../hooks/common/useCramped';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

const LOOKS = {
  info: { icon: 'information-circle-outline', color: colors.accent },
  offline: { icon: 'cloud-offline-outline', color: colors.warning },
  error: { icon: 'alert-circle-outline', color: colors.danger },
  success: { icon: 'checkmark-circle-outline', color: colors.success },
} satisfies Record<string, { icon: IconName; color: string }>;

interface Props {
  /** Nothing shows without one. */
  message: string | undefined;
  kind?: keyof typeof LOOKS;
  action?: ButtonProps;
  style?: StyleProp<ViewStyle>;
}

export function Notice({ message, kind = 'info', action, style }: Props) {
  useAnnouncement(kind === 'info' ? undefined : message);
  const cramped = useCramped();
  if (!message) return null;
  const { icon, color } = LOOKS[kind];
  return (
    <View style={[styles.notice, cramped && styles.wrapping, style]}>
      <Icon name={icon} size={20} color={color} />
      <Text
        role={kind === 'error' ? 'alert' : undefined}
        aria-live="polite"
        variant="secondary"
        color="body"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button
          compact
          variant="text"
          style={cramped ? styles.actionBelow : styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.panel,
  },
  message: { flex: 1, minWidth: 0, paddingVertical: space.md },
  wrapping: { flexWrap: 'wrap', rowGap: 0 },
  actionBelow: { width: '100%', marginTop: -space.sm },
  action: { maxWidth: '45%', paddingHorizontal: space.xs },
});
