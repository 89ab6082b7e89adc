import { useTranslation } from 'react-i18next';
import { stateAt, type Challenge } from '../../../domain/learn/challenges';
import { MINUTE } from '../../../domain/time';
import type { WithId } from '../../api/watch';
import { Button, EmptyState, ListRow, Loaded, Screen } from '../../components/common';
import { QuizArt } from '../../components/learn/QuizArt';
import { quizTitle } from '../../components/learn/quizLooks';
import { useAccount } from '../../context/AccountContext';
import { useFormat } from '../../hooks/common/useFormat';
import { useNow } from '../../hooks/common/useNow';
import { useChallenges } from '../../hooks/learn/useChallenge';
import { usePremium } from '../../hooks/subscription/usePremium';
import type { ScreenProps } from '../../navigation/types';

export function ChallengesScreen({ navigation }: ScreenProps<'Challenges'>) {
  const { t } = useTranslation();
  const format = useFormat();
  const { uid } = useAccount();
  const premium = usePremium();
  const now = useNow(MINUTE);
  const challenges = useChallenges();

  function statusOf(challenge: Challenge) {
    if (stateAt(challenge, now) !== 'open') return t('learn.challenge.results');
    return t(
      challenge.finishedIds.includes(uid) ? 'learn.challenge.waiting' : 'learn.challenge.yourTurn',
    );
  }

  const row = (challenge: WithId<Challenge>) => (
    <ListRow
      key={challenge.id}
      leading={<QuizArt id={challenge.quizId} />}
      title={quizTitle(challenge.quizId, t)}
      subtitle={`${t('learn.room.players', { count: challenge.memberIds.length })} · ${format.date(challenge.createdAt)}`}
      value={statusOf(challenge)}
      onPress={() => navigation.navigate('Challenge', { id: challenge.id })}
    />
  );

  const create = (
    <Button
      icon={premium ? 'add' : 'lock-closed'}
      label={t('learn.challenge.new')}
      onPress={() => navigation.navigate(premium ? 'NewChallenge' : 'Paywall')}
    />
  );

  return (
    <Screen layout="flush" title={t('learn.challenge.list')} footer={create}>
      <Loaded from={challenges}>
        {(all) =>
          all.length > 0 ? (
            all.map(row)
          ) : (
            <EmptyState
              icon="trophy-outline"
              title={t('learn.challenge.empty')}
              hint={t('learn.challenge.hint')}
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
