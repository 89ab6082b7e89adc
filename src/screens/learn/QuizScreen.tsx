import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { QuizSource } from '../../../domain/learn/calls';
import { utcOffsetAt } from '../../../domain/learn/draw';
import { isQuizId, QUIZZES, type QuizId } from '../../../domain/learn/quizzes';
import { Button, Notice, Screen, Text } from '../../components/common';
import { Gone } from '../../components/learn/MembersOnly';
import { QuizHeading } from '../../components/learn/QuizArt';
import { quizTitle } from '../../components/learn/quizLooks';
import { QuizPlayer } from '../../components/learn/QuizPlayer';
import { SendQuizButton } from '../../components/learn/SendQuizButton';
import { useProgress } from '../../hooks/learn/useProgress';
import { usePremium } from '../../hooks/subscription/usePremium';
import type { ScreenProps } from '../../navigation/types';

const sourceOf = (quizId: QuizId): QuizSource =>
  quizId === 'daily'
    ? { kind: 'daily', utcOffset: utcOffsetAt(Date.now()) }
    : { kind: 'quiz', quizId };

export function QuizScreen({ route, navigation }: ScreenProps<'Quiz'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const premium = usePremium();
  const progress = useProgress();
  const [sittings, setSittings] = useState(0);
  const sit = () => setSittings(sittings + 1);

  if (!isQuizId(id))
    return (
      <Screen title={t('learn.quiz')}>
        <Gone title={t('learn.errors.quizUnavailable')} />
      </Screen>
    );

  const send = <SendQuizButton id={id} />;
  const locked = QUIZZES[id].premium && !premium;
  // An exam's clock must not start by a stray tap on a link.
  if (locked || (QUIZZES[id].timeLimitSec && sittings === 0)) {
    const button = locked ? (
      <Button
        icon="lock-closed"
        label={t('learn.seePlans')}
        onPress={() => navigation.navigate('Paywall')}
      />
    ) : (
      <Button
        label={t(progress?.open[id] ? 'common.continue' : 'learn.player.start')}
        onPress={sit}
      />
    );
    return (
      <Screen closes action={send} footer={button}>
        <QuizHeading id={id} />
        <Notice message={t(locked ? 'learn.player.lockedHint' : 'learn.player.examHint')} />
        <Text variant="caption">{t('learn.independent')}</Text>
      </Screen>
    );
  }

  return (
    <QuizPlayer
      key={sittings}
      source={sourceOf(id)}
      title={quizTitle(id, t)}
      action={send}
      onPlayAgain={id === 'daily' ? undefined : sit}
    />
  );
}
