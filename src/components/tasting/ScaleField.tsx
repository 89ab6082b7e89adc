import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCALE } from '../../../domain/tasting/notes';
import { haptics } from '../../platform/haptics';
import { colors, radius, space } from '../../theme';
import { Text, Touchable } from '../common';

interface Props {
  label: string;
  level: number | undefined;
  onChange: (level: number | undefined) => void;
}

/** Tapping the chosen level again clears it, since no field is required. */
export function ScaleField({ label, level, onChange }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.field}>
      <Text variant="label" color="body">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.spread}>
        <View style={styles.track} />
        {SCALE.map((step) => (
          <Touchable
            key={step}
            role="radio"
            aria-checked={step === level}
            label={t('tasting.note.level', { name: label, level: step })}
            onPress={() => {
              haptics.select();
              onChange(step === level ? undefined : step);
            }}
            style={[
              styles.step,
              step < (level ?? 0) && styles.passed,
              step === level && styles.chosen,
            ]}
          >
            <Text
              variant="strong"
              color={step === level ? 'white' : 'secondary'}
              maxFontSizeMultiplier={1.5}
            >
              {step}
            </Text>
          </Touchable>
        ))}
      </View>
      <View style={styles.spread} aria-hidden>
        {(['low', 'high'] as const).map((end) => (
          <Text key={end} variant="caption" centered style={styles.end}>
            {t(`tasting.note.${end}`)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const STEP = 48;

const styles = StyleSheet.create({
  field: { gap: space.sm },
  spread: { flexDirection: 'row', justifyContent: 'space-between' },
  track: {
    position: 'absolute',
    top: STEP / 2 - 1,
    start: 0,
    end: 0,
    height: 2,
    backgroundColor: colors.card,
  },
  step: {
    width: STEP,
    height: STEP,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  passed: { backgroundColor: colors.selected },
  chosen: { backgroundColor: colors.primary },
  end: { minWidth: STEP },
});
