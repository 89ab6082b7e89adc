import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { haptics } from '../../platform/haptics';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  onPress: () => unknown;
  spokenLabel?: string;
  /** Given, the chip is a checkbox unless `role` says otherwise. */
  selected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  icon?: IconName;
  trailingIcon?: IconName;
  disabled?: boolean;
}

export function Chip({
  label,
  spokenLabel,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  trailingIcon,
  disabled,
}: Props) {
  const ink = selected ? 'white' : 'body';
  return (
    <Touchable
      label={spokenLabel ?? label}
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={styles.target}
    >
      <View style={[styles.pill, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={colors[ink]} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={colors[ink]} />}
      </View>
    </Touchable>
  );
}

/** Chips that wrap, or with `scroll` one line that runs to the screen's edges. */
export function ChipRow({
  children,
  scroll,
  style,
}: {
  children: ReactNode;
  scroll?: boolean;
  style?: StyleProp<ViewStyle>;
}) {
  if (!scroll) return <View style={[styles.wrapping, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={[styles.line, style]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: space.xs },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 7,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { flexShrink: 1 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  scroller: { flexGrow: 0, flexShrink: 0 },
  line: { gap: space.sm, paddingHorizontal: space.xl },
});
