import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recipients } from '../../../domain/friends/calls';
import type { CHALLENGE_DAYS } from '../../../domain/learn/challenges';
import type { ListedQuizId } from '../../../domain/learn/quizzes';
import { SECOND } from '../../../domain/time';
import { call } from '../../api/call';
import { watchChallenge, watchChallenges } from '../../api/learn';
import { useAccount } from '../../context/AccountContext';
import { useFeedback } from '../../context/FeedbackContext';
import { newId } from '../../platform/ids';
import { useAction } from '../common/useAction';
import { useFetched } from '../common/useFetched';
import { useLive } from '../common/useLive';
import { useNow } from '../common/useNow';
import { useOwn } from '../common/useOwn';

export const useChallenges = () => useOwn(watchChallenges);

export function useChallenge(challengeId: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { confirm } = useFeedback();
  const { uid } = useAccount();
  const now = useNow(10 * SECOND);
  const challenge = useLive(useMemo(() => watchChallenge(challengeId), [challengeId]));
  const { value } = challenge;

  // Asked again at each tick, in case this phone's clock runs ahead of the server's.
  const overdueAt = value?.state === 'open' && now >= value.deadline ? now : undefined;
  useFetched(
    useCallback(async () => {
      if (overdueAt) await call('settleChallenge', { challengeId });
    }, [challengeId, overdueAt]),
  );

  return {
    challenge,
    canPlay: value !== undefined && now < value.deadline && !value.finishedIds.includes(uid),
    leave: useAction(async () => {
      const sure = await confirm({
        title: t('learn.challenge.leaveQuestion'),
        confirmLabel: t('learn.leave'),
        danger: true,
      });
      if (!sure) return;
      await call('leaveChallenge', { challengeId });
      navigation.goBack();
    }),
  };
}

export function useNewChallenge() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [challengeId] = useState(newId);
  const [quizId, setQuizId] = useState<ListedQuizId>('mixed');
  const [days, setDays] = useState<(typeof CHALLENGE_DAYS)[number]>(3);
  const [sheet, setSheet] = useState<'quiz' | 'people'>();

  const send = useAction(
    async (recipients: Recipients) => {
      await call('createChallenge', {
        ...recipients,
        challengeId,
        quizId,
        days,
        title: t(`learn.titles.${quizId}`),
      });
      setSheet(undefined);
      navigation.dispatch(StackActions.replace('Challenge', { id: challengeId }));
    },
    { inline: true },
  );

  return { quizId, setQuizId, days, setDays, sheet, setSheet, send };
}
