import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { slotResults, type Flight } from '../../../domain/tasting/flights';
import { useCramped } from '../../hooks/common/useCramped';
import { useFormat } from '../../hooks/common/useFormat';
import { space } from '../../theme';
import { Card, ProgressBar, Text } from '../common';
import { DrinkLine } from './DrinkLine';
import { ScoreBadge } from './ScoreBadge';

/** Each drink with everyone's scores, the table's favourite first. */
export function ScoreTable({ flight }: { flight: Flight }) {
  const { t } = useTranslation();
  const cramped = useCramped();
  const format = useFormat();
  const ranked = slotResults(flight).sort((a, b) => (b.average ?? -1) - (a.average ?? -1));
  return ranked.map(
    ({ label, drink, writers, average }) =>
      drink && (
        <Card key={label} testID="score-card">
          <DrinkLine
            drink={drink}
            letter={label}
            trailing={
              average !== undefined && (
                <View style={styles.average}>
                  <ScoreBadge score={average} />
                  <Text variant="caption">{t('tasting.flight.average')}</Text>
                </View>
              )
            }
          >
            {average === undefined && <Text variant="caption">{t('tasting.flight.noScores')}</Text>}
          </DrinkLine>
          {writers.map(
            ({ uid, name, score }) =>
              score !== null && (
                <View key={uid} style={styles.line}>
                  <Text variant="secondary" style={styles.name}>
                    {name}
                  </Text>
                  {!cramped && (
                    <View style={styles.bar} aria-hidden>
                      <ProgressBar fraction={score / 100} label={name} />
                    </View>
                  )}
                  <Text variant="label" style={styles.score}>
                    {format.number(score)}
                  </Text>
                </View>
              ),
          )}
        </Card>
      ),
  );
}

const styles = StyleSheet.create({
  average: { alignItems: 'center', gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  name: { flex: 2 },
  bar: { flex: 3 },
  score: { minWidth: 28, textAlign: 'right' },
});
