import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/common';
import { QuizPlayer } from '../../components/learn/QuizPlayer';
import { useFormat } from '../../hooks/common/useFormat';
import { useMistakes } from '../../hooks/learn/useMistakes';
import type { ScreenProps } from '../../navigation/types';

export function MistakesScreen({ navigation }: ScreenProps<'Mistakes'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { nextDueAt } = useMistakes();
  const empty = (
    <EmptyState
      icon="checkmark-done-outline"
      title={t('learn.review.none')}
      hint={
        nextDueAt
          ? t('learn.review.next', { when: format.dateTime(nextDueAt) })
          : t('learn.review.hint')
      }
      action={{ label: t('learn.chooseQuiz'), onPress: navigation.goBack }}
    />
  );
  return <QuizPlayer source={{ kind: 'review' }} title={t('learn.titles.review')} empty={empty} />;
}
