import { StyleSheet, View } from 'react-native';
import { Icon } from '../../platform/Icon';
import { colors, radius, space } from '../../theme';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  value: string;
  onPress: () => void;
  error?: string;
}

/** Looks like a text field, and opens a picker. */
export function SelectField({ label, value, onPress, error }: Props) {
  return (
    <View style={styles.field}>
      <Text variant="label" color="body">
        {label}
      </Text>
      <Touchable
        label={`${label}, ${value}`}
        onPress={onPress}
        style={[styles.box, !!error && styles.invalid]}
      >
        <Text color="title" style={styles.value}>
          {value}
        </Text>
        <Icon name="chevron-down" size={20} color={colors.muted} />
      </Touchable>
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.input,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1 },
});
