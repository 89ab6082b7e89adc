import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SCALE, type Answer } from '../../../domain/tasting/notes';
import { useTastingWords } from '../../hooks/tasting/useTastingWords';
import { colors, radius, space } from '../../theme';
import { Text } from '../common';

/** An answer to read, not to change. */
export function AnswerView({ label, answer }: { label: string; answer: Answer }) {
  const { t } = useTranslation();
  return (
    <View style={styles.answer}>
      <Text variant="label" color="body">
        {label}
      </Text>
      {Array.isArray(answer) && <AromaTags ids={answer} />}
      {typeof answer === 'string' && (
        <Text color="title" selectable>
          {answer}
        </Text>
      )}
      {typeof answer === 'number' && (
        <View
          accessible
          role="img"
          aria-label={t('tasting.note.level', { name: label, level: answer })}
          style={styles.gauge}
        >
          {SCALE.map((step) => (
            <View key={step} style={[styles.segment, step <= answer && styles.filled]} />
          ))}
        </View>
      )}
    </View>
  );
}

export function AromaTags({ ids }: { ids: string[] }) {
  const words = useTastingWords();
  return (
    <View style={styles.tags}>
      {ids.map((id) => (
        <View key={id} testID="aroma-tag" style={styles.tag}>
          <Text variant="label" color="onSelected">
            {words.aroma(id)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.sm },
  gauge: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, height: 8, borderRadius: radius.tag, backgroundColor: colors.border },
  filled: { backgroundColor: colors.accent },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tag: {
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.sheet,
    backgroundColor: colors.selected,
  },
});
