import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View, type ViewProps } from 'react-native';
import { inLanguage, type Asked, type Solution } from '../../../domain/learn/questions';
import { haptics } from '../../platform/haptics';
import { Icon, type IconName } from '../../platform/Icon';
import { colors, space, type ColorName } from '../../theme';
import { Card, IconButton, Text } from '../common';

const VERDICTS = {
  correct: { icon: 'checkmark-circle', ink: 'success' },
  wrong: { icon: 'close-circle', ink: 'danger' },
  timeUp: { icon: 'timer', ink: 'warning' },
} satisfies Record<string, { icon: IconName; ink: ColorName }>;
type Verdict = keyof typeof VERDICTS;

export function verdictOn({ correctIndex }: Solution, chosen: number | undefined): Verdict {
  if (chosen === undefined) return 'timeUp';
  return chosen === correctIndex ? 'correct' : 'wrong';
}

function VerdictLine({ verdict }: { verdict: Verdict }) {
  const { t } = useTranslation();
  const { icon, ink } = VERDICTS[verdict];
  const words = t(`learn.player.${verdict}`);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(words);
    if (verdict === 'correct') haptics.success();
    else haptics.warning();
  }, [verdict, words]);

  return (
    <View style={styles.line}>
      <Icon name={icon} size={24} color={colors[ink]} />
      <Text variant="heading" color={ink} style={styles.fill}>
        {words}
      </Text>
    </View>
  );
}

interface Props extends Pick<ViewProps, 'onLayout'> {
  question: Asked;
  solution: Solution;
  /** For an answer that has just been marked. */
  verdict?: Verdict;
  /** Repeats the question and its answer, where the options are no longer on show. */
  recap?: boolean;
}

export function Explanation({ question, solution, verdict, recap, onLayout }: Props) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { text, options } = inLanguage(question.wording, i18n.language);
  const asked = recap && <Text variant="strong">{text}</Text>;
  return (
    <Card onLayout={onLayout} style={styles.card}>
      <View style={styles.head}>
        <View style={styles.fill}>{verdict ? <VerdictLine verdict={verdict} /> : asked}</View>
        <IconButton
          icon="flag-outline"
          color="muted"
          label={t('learn.player.flag')}
          onPress={() => navigation.navigate('Flag', { type: 'question', id: question.id })}
          style={styles.flag}
        />
      </View>
      {verdict && asked}
      {recap && (
        <Text variant="label" color="success">
          {t('learn.player.rightAnswer', { answer: options[solution.correctIndex] })}
        </Text>
      )}
      <Text variant={recap ? 'secondary' : 'body'} color="body">
        {inLanguage(solution.explanation, i18n.language)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm, backgroundColor: colors.panel },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  fill: { flex: 1 },
  flag: { margin: -10 },
});
