import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { FIELD_TYPES, GRID_LIMITS, type Grid } from '../../../domain/tasting/grids';
import { colors, space } from '../../theme';
import { Card, Chip, ChipRow, FormField, IconButton } from '../common';

interface Props {
  control: Control<Grid>;
  index: number;
  count: number;
  onMove: (from: number, to: number) => void;
  onRemove: (index: number) => void;
}

export function GridFieldCard({ control, index, count, onMove, onRemove }: Props) {
  const { t } = useTranslation();
  const type = useController({ control, name: `fields.${index}.type` }).field;
  const name = t('tasting.grids.field', { place: index + 1 });
  return (
    <Card style={styles.card}>
      <FormField
        control={control}
        name={`fields.${index}.label`}
        label={name}
        maxLength={GRID_LIMITS.label}
      />
      <ChipRow>
        {FIELD_TYPES.map((each) => (
          <Chip
            key={each}
            role="radio"
            label={t(`tasting.grids.${each}`)}
            selected={each === type.value}
            onPress={() => type.onChange(each)}
          />
        ))}
      </ChipRow>
      {count > 1 && (
        <View style={styles.tools}>
          <IconButton
            icon="arrow-up"
            color="secondary"
            label={t('tasting.grids.moveUp', { name })}
            disabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="arrow-down"
            color="secondary"
            label={t('tasting.grids.moveDown', { name })}
            disabled={index === count - 1}
            onPress={() => onMove(index, index + 1)}
          />
          <IconButton
            icon="trash-outline"
            color="danger"
            label={t('tasting.flight.removeOne', { name })}
            onPress={() => onRemove(index)}
            style={styles.last}
          />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    paddingBottom: space.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  tools: { flexDirection: 'row' },
  last: { marginStart: 'auto' },
});
