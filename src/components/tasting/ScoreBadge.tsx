import { StyleSheet, View } from 'react-native';
import { useFormat } from '../../hooks/common/useFormat';
import { colors, radius, space } from '../../theme';
import { Text } from '../common';

export function ScoreBadge({ score }: { score: number }) {
  return (
    <View style={styles.badge}>
      <Text variant="strong" color="onSelected" centered>
        {useFormat().number(score)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 44,
    padding: space.sm,
    borderRadius: radius.button,
    backgroundColor: colors.selected,
  },
});
