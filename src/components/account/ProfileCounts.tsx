import { StyleSheet, View } from 'react-native';
import { useCramped } from '../../hooks/common/useCramped';
import { useFormat } from '../../hooks/common/useFormat';
import { colors, radius, space } from '../../theme';
import { Text, Touchable } from '../common';

export function ProfileCounts({
  counts,
}: {
  counts: { label: string; count: number | undefined; onPress(): void }[];
}) {
  const format = useFormat();
  const cramped = useCramped();
  return (
    <View style={styles.card}>
      {counts.map(({ label, count, onPress }) => {
        const figure = count === undefined ? '–' : format.number(count);
        return (
          <Touchable
            key={label}
            label={`${label}, ${figure}`}
            onPress={onPress}
            style={[styles.count, cramped && styles.half]}
          >
            <Text variant="title">{figure}</Text>
            <Text variant="caption">{label}</Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.divider,
  },
  half: { width: '50%' },
  count: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
