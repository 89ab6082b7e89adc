import { StyleSheet, View } from 'react-native';
import { haptics } from '../../platform/haptics';
import { Icon } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  selected: boolean;
  onPress: () => unknown;
}

export function ChoiceCard({ title, subtitle, selected, onPress }: Props) {
  return (
    <Touchable
      label={subtitle ? `${title}, ${subtitle}` : title}
      role="radio"
      aria-checked={selected}
      onPress={() => {
        haptics.select();
        onPress();
      }}
      style={[styles.card, selected && styles.selected]}
    >
      <View style={styles.words}>
        <Text variant="strong" color={selected ? 'onSelected' : 'title'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" color="body">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <Icon
        name={selected ? 'checkmark-circle' : 'ellipse-outline'}
        size={24}
        color={selected ? colors.onSelected : colors.inputBorder}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.selected },
  words: { flex: 1, gap: 2 },
});
