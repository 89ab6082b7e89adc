import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, radius, space, type ColorName } from '../../theme';
import { Text } from './Text';

export function Tag({
  label,
  icon,
  color = 'body',
}: {
  label: string;
  icon?: IconName;
  color?: ColorName;
}) {
  return (
    <View style={styles.tag}>
      {icon && <Icon name={icon} size={12} color={colors[color]} />}
      <Text variant="caption" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flexShrink: 1 },
});
