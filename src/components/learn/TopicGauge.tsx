import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Mastery } from '../../../domain/learn/mastery';
import { useFormat } from '../../hooks/common/useFormat';
import { colors, radius, space } from '../../theme';
import { Button, Card, Text } from '../common';

const SEGMENT = 20;
const SEGMENT_STARTS = [0, 20, 40, 60, 80];
const FILLS = { strong: colors.success, learning: colors.accent, practise: colors.warning };

export function TopicGauge({ mastery, onPractise }: { mastery: Mastery; onPractise: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { topic, percent, correct, answered, standing } = mastery;
  const name = t(`learn.titles.${topic}`);

  return (
    <Card>
      <View style={styles.line}>
        <Text variant="strong">{name}</Text>
        {answered > 0 && <Text variant="heading">{format.percent(percent / 100)}</Text>}
      </View>
      <View aria-hidden style={styles.gauge}>
        {SEGMENT_STARTS.map((start) => (
          <View key={start} style={styles.segment}>
            <View
              style={{
                width: `${100 * Math.min(1, Math.max(0, (percent - start) / SEGMENT))}%`,
                backgroundColor: FILLS[standing],
              }}
            />
          </View>
        ))}
      </View>
      <View style={styles.line}>
        <Text variant="secondary">
          {answered > 0
            ? t('learn.score', { score: correct, total: answered })
            : t('learn.insights.empty')}
        </Text>
        <Button
          compact
          variant={standing === 'practise' ? 'primary' : 'outline'}
          label={t('learn.insights.practise')}
          spokenLabel={`${t('learn.insights.practise')}, ${name}`}
          onPress={onPractise}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  gauge: { flexDirection: 'row', gap: space.xs },
  segment: {
    flex: 1,
    flexDirection: 'row',
    height: 8,
    borderRadius: radius.tag,
    backgroundColor: colors.border,
    overflow: 'hidden',
  },
});
