import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import type { Play } from '../../../domain/learn/attempts';
import { useFormat } from '../../hooks/common/useFormat';
import { colors, space } from '../../theme';
import { Section, Text } from '../common';
import { Explanation } from './Explanation';

const SIZE = 148;
const STROKE = 12;
const RING = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE) / 2,
  strokeWidth: STROKE,
  fill: 'none',
};
const AROUND = 2 * Math.PI * RING.r;

function headlineFor({ marks, questions, score }: Play) {
  if (marks.length < questions.length) return 'timeUp';
  if (score >= 0.8 * questions.length) return 'great';
  return score >= 0.5 * questions.length ? 'good' : 'tryOn';
}

export function QuizSummary({ play }: { play: Play }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { questions, marks, score } = play;
  const share = score / questions.length;
  const missed = questions.flatMap((question, index) => {
    const mark = marks[index];
    return mark && mark.chosen !== mark.correctIndex ? [{ question, mark }] : [];
  });

  return (
    <>
      <View style={styles.result}>
        <View style={styles.dial}>
          <View aria-hidden style={styles.ring}>
            <Svg width={SIZE} height={SIZE}>
              <Circle {...RING} stroke={colors.divider} />
              {score > 0 && (
                <Circle
                  {...RING}
                  stroke={colors.accent}
                  strokeLinecap="round"
                  strokeDasharray={[share * AROUND, AROUND]}
                />
              )}
            </Svg>
          </View>
          <Text variant="display" maxFontSizeMultiplier={1.4}>
            {format.percent(Math.round(100 * share) / 100)}
          </Text>
        </View>
        <Text role="heading" variant="step" centered>
          {t(`learn.player.${headlineFor(play)}`)}
        </Text>
        <Text centered>{t('learn.score', { score, total: questions.length })}</Text>
      </View>
      {missed.length > 0 && (
        <Section title={t('learn.player.toReview')}>
          {missed.map(({ question, mark }) => (
            <Explanation key={question.id} recap question={question} solution={mark} />
          ))}
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  result: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.xs },
  dial: {
    width: SIZE,
    height: SIZE,
    marginVertical: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
