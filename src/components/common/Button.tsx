import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { useCramped } from '../../hooks/common/useCramped';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, radius, space, type ColorName } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LOOKS = {
  primary: { ink: 'white', frame: { backgroundColor: colors.primary } },
  neutral: { ink: 'white', frame: { backgroundColor: colors.divider } },
  light: { ink: 'onLight', frame: { backgroundColor: colors.white } },
  danger: { ink: 'onLight', frame: { backgroundColor: colors.danger } },
  outline: { ink: 'title', frame: { borderWidth: 1, borderColor: colors.inputBorder } },
  text: { ink: 'accent', frame: {} },
} satisfies Record<string, { ink: ColorName; frame: ViewStyle }>;

export interface ButtonProps {
  label: string;
  onPress: () => unknown;
  /** A fuller accessible name, where several buttons share a label. */
  spokenLabel?: string;
  variant?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  compact?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  spokenLabel,
  onPress,
  variant = 'primary',
  icon,
  busy,
  disabled,
  compact,
  style,
}: ButtonProps) {
  const cramped = useCramped();
  const { ink, frame } = LOOKS[variant];
  return (
    <Touchable
      label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={busy ? undefined : onPress}
      style={[styles.button, !compact && styles.full, frame, style]}
    >
      {busy ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && !cramped && <Icon name={icon} size={20} color={colors[ink]} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  full: { minHeight: 52, paddingHorizontal: space.lg },
  label: { flexShrink: 1 },
});
