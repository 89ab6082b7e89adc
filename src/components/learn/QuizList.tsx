import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Progress } from '../../../domain/learn/progress';
import {
  LISTED_QUIZ_IDS,
  QUIZ_TYPES,
  QUIZZES,
  type ListedQuizId,
} from '../../../domain/learn/quizzes';
import { Icon } from '../../platform/Icon';
import { colors } from '../../theme';
import { ListRow, Section } from '../common';
import { QuizArt } from './QuizArt';
import { describeQuiz, quizTitle } from './quizLooks';

interface Props {
  progress: Progress | undefined;
  isLocked: (id: ListedQuizId) => boolean;
  onOpen: (id: ListedQuizId) => void;
}

export function QuizList({ progress, isLocked, onOpen }: Props) {
  const { t } = useTranslation();

  function subtitleOf(id: ListedQuizId) {
    if (progress?.open[id]) return t('learn.inProgress');
    const score = progress?.best[id];
    return score === undefined
      ? describeQuiz(id, t)
      : `${describeQuiz(id, t)} · ${t('learn.best', { score })}`;
  }

  return QUIZ_TYPES.filter((type) => type !== 'daily').map((type) => (
    <Section key={type} title={t(`learn.types.${type}`)}>
      <View>
        {LISTED_QUIZ_IDS.filter((id) => QUIZZES[id].type === type).map((id) => (
          <ListRow
            key={id}
            inset
            leading={<QuizArt id={id} />}
            title={quizTitle(id, t)}
            subtitle={subtitleOf(id)}
            onPress={() => onOpen(id)}
            {...(isLocked(id) && lockedBadge(t('learn.premium')))}
          />
        ))}
      </View>
    </Section>
  ));
}

/** Marks a row as needing a subscription, for the eye and for a screen reader. */
export const lockedBadge = (label: string) => ({
  value: label,
  trailing: <Icon name="lock-closed" size={16} color={colors.warning} />,
});
