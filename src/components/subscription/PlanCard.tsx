import { StyleSheet, View } from 'react-native';
import { Icon } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { Text, Touchable } from '../common';

export function PlanCard({
  title,
  subtitle,
  onPress,
}: {
  title: string;
  subtitle: string;
  onPress(): void;
}) {
  return (
    <Touchable label={`${title}, ${subtitle}`} onPress={onPress} style={styles.card}>
      <Icon name="ribbon" size={26} color={colors.onSelected} />
      <View style={styles.words}>
        <Text variant="strong">{title}</Text>
        <Text variant="secondary" color="onSelected">
          {subtitle}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} color={colors.onSelected} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.selected,
  },
  words: { flex: 1, gap: 2 },
});
