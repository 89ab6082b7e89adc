import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCramped, USUAL_PHONE } from '../../hooks/common/useCramped';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  icon?: IconName;
  leading?: ReactNode;
  /** Muted text at the end. */
  value?: string;
  /** Takes the chevron's place. Not for controls: they go in `actions`. */
  trailing?: ReactNode;
  /** Controls beside the row, outside its own touch area. */
  actions?: ReactNode;
  onPress?: () => unknown;
  danger?: boolean;
  /** Drops the row's own gutters, inside a card or a padded screen. */
  inset?: boolean;
  role?: 'button' | 'link' | 'radio' | 'checkbox' | 'switch';
  checked?: boolean;
}

export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  value,
  trailing,
  actions,
  onPress,
  danger,
  inset,
  role,
  checked,
}: ListRowProps) {
  const cramped = useCramped(USUAL_PHONE);
  const chevron = onPress && !actions && (
    <Icon name="chevron-forward" size={18} color={colors.muted} />
  );
  const content = (
    <>
      {leading ??
        (icon && <Icon name={icon} size={22} color={danger ? colors.danger : colors.secondary} />)}
      <View style={styles.words}>
        <Text color={danger ? 'danger' : 'title'}>{title}</Text>
        {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
        {value && cramped ? <Text variant="secondary">{value}</Text> : null}
      </View>
      {value && !cramped ? (
        <Text variant="secondary" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing === undefined ? chevron : trailing}
    </>
  );
  return (
    <View style={[styles.row, !inset && styles.gutters]}>
      {onPress ? (
        <Touchable
          label={[title, subtitle, value].filter(Boolean).join(', ')}
          role={role}
          aria-checked={checked}
          onPress={onPress}
          style={styles.body}
        >
          {content}
        </Touchable>
      ) : (
        <View style={styles.body}>{content}</View>
      )}
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  gutters: { paddingHorizontal: space.xl },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingVertical: space.md,
  },
  words: { flex: 1, gap: 2 },
  value: { maxWidth: '40%', textAlign: 'right' },
});
