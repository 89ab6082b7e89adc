import { useTranslation } from 'react-i18next';
import { CHALLENGE_DAYS } from '../../../domain/learn/challenges';
import {
  Button,
  Chip,
  ChipRow,
  Notice,
  Screen,
  Section,
  SelectField,
} from '../../components/common';
import { RecipientPicker } from '../../components/friends';
import { quizTitle } from '../../components/learn/quizLooks';
import { QuizPicker } from '../../components/learn/QuizPicker';
import { useNewChallenge } from '../../hooks/learn/useChallenge';

export function NewChallengeScreen() {
  const { t } = useTranslation();
  const { quizId, setQuizId, days, setDays, sheet, setSheet, send } = useNewChallenge();

  function closeSheet() {
    setSheet(undefined);
    send.clearError();
  }

  return (
    <Screen
      closes
      title={t('learn.challenge.new')}
      footer={<Button label={t('friends.send.invite')} onPress={() => setSheet('people')} />}
    >
      <SelectField
        label={t('learn.quiz')}
        value={quizTitle(quizId, t)}
        onPress={() => setSheet('quiz')}
      />
      <Section title={t('learn.challenge.duration')}>
        <ChipRow>
          {CHALLENGE_DAYS.map((count) => (
            <Chip
              key={count}
              role="radio"
              label={t('learn.challenge.days', { count })}
              selected={count === days}
              onPress={() => setDays(count)}
            />
          ))}
        </ChipRow>
      </Section>
      <Notice message={t('learn.challenge.rules')} />
      <QuizPicker
        visible={sheet === 'quiz'}
        selected={quizId}
        onSelect={setQuizId}
        onClose={closeSheet}
      />
      <RecipientPicker
        visible={sheet === 'people'}
        title={t('friends.send.invite')}
        confirmLabel={t('learn.challenge.send')}
        busy={send.busy}
        error={send.error}
        onConfirm={send.run}
        onClose={closeSheet}
      />
    </Screen>
  );
}
