import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Person } from '../../../domain/friends/friendship';
import { isQuizId, QUIZZES } from '../../../domain/learn/quizzes';
import { Button, IconButton, Screen, Text } from '../../components/common';
import { PersonSheet } from '../../components/friends';
import { ChallengePlayers } from '../../components/learn/ChallengePlayers';
import { MembersOnly } from '../../components/learn/MembersOnly';
import { QuizHeading } from '../../components/learn/QuizArt';
import { useFormat } from '../../hooks/common/useFormat';
import { useChallenge } from '../../hooks/learn/useChallenge';
import type { ScreenProps } from '../../navigation/types';

const isTimed = (quizId = '') => isQuizId(quizId) && QUIZZES[quizId].timeLimitSec !== undefined;

export function ChallengeScreen({ route, navigation }: ScreenProps<'Challenge'>) {
  const { id } = route.params;
  const { t } = useTranslation();
  const format = useFormat();
  const { challenge, canPlay, leave } = useChallenge(id);
  const [person, setPerson] = useState<Person>();

  const footer = canPlay && (
    <>
      {isTimed(challenge.value?.quizId) && (
        <Text variant="caption" centered>
          {t('learn.player.examHint')}
        </Text>
      )}
      <Button
        label={t('learn.play')}
        onPress={() => navigation.navigate('PlayChallenge', { id })}
      />
    </>
  );

  return (
    <Screen
      title={t('learn.challenge.title')}
      action={
        challenge.value && (
          <IconButton icon="exit-outline" label={t('learn.leave')} onPress={leave.run} />
        )
      }
      footer={footer}
    >
      <MembersOnly from={challenge} notFound={t('learn.errors.challengeNotFound')}>
        {(current) => (
          <>
            <QuizHeading
              id={current.quizId}
              detail={
                current.state === 'open'
                  ? t('learn.challenge.ends', { when: format.dateTime(current.deadline) })
                  : format.date(current.createdAt)
              }
            />
            <ChallengePlayers challenge={current} onOpen={setPerson} />
          </>
        )}
      </MembersOnly>
      <PersonSheet person={person} onClose={() => setPerson(undefined)} />
    </Screen>
  );
}
