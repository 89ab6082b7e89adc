import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { QuizId } from '../../../domain/learn/quizzes';
import { Glyph } from '../../platform/Icon';
import { colors, space } from '../../theme';
import { Text } from '../common';
import { describeQuiz, quizLook, quizTitle } from './quizLooks';

export function QuizArt({ id, size = 48 }: { id: QuizId; size?: number }) {
  const [glyph, color] = quizLook(id);
  return (
    <View style={[styles.art, { width: size, height: size, borderRadius: size / 4 }]}>
      <Glyph name={glyph} size={size * 0.55} color={color} />
    </View>
  );
}

/** Heads a page that is about one quiz. */
export function QuizHeading({ id, detail }: { id: QuizId; detail?: string }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <QuizArt id={id} size={88} />
      <Text role="heading" variant="display" centered style={styles.title}>
        {quizTitle(id, t)}
      </Text>
      <Text variant="secondary" centered>
        {detail ?? describeQuiz(id, t)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  art: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.card },
  heading: { alignItems: 'center', gap: space.xs, paddingVertical: space.sm },
  title: { alignSelf: 'stretch', marginTop: space.md },
});
