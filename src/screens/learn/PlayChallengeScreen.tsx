import { useTranslation } from 'react-i18next';
import { QuizPlayer } from '../../components/learn/QuizPlayer';
import type { ScreenProps } from '../../navigation/types';

export function PlayChallengeScreen({ route }: ScreenProps<'PlayChallenge'>) {
  const { t } = useTranslation();
  return (
    <QuizPlayer
      source={{ kind: 'challenge', challengeId: route.params.id }}
      title={t('learn.challenge.title')}
    />
  );
}
