import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import type { Play } from '../../../domain/learn/attempts';
import { useAttempt } from '../../hooks/learn/useAttempt';
import { Button, ButtonRow, Notice, Screen, Text } from '../common';
import type { HeaderProps } from '../common/Header';
import { Explanation, verdictOn } from './Explanation';
import { QuestionView } from './QuestionView';
import { QuizSummary } from './QuizSummary';

interface Props {
  started: Play;
  header: HeaderProps;
  onPlayAgain?: () => void;
}

/** One attempt, a question at a time and then its summary. */
export function AttemptView({ started, header, onPlayAgain }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const scroll = useRef<ScrollView>(null);
  const { play, index, question, mark, chosen, endsAt, timeUp, delivery, choose, next } =
    useAttempt(started);

  if (!question) {
    const ways = (
      <ButtonRow>
        {onPlayAgain && (
          <Button variant="neutral" label={t('learn.playAgain')} onPress={onPlayAgain} />
        )}
        <Button label={t('common.done')} onPress={navigation.goBack} />
      </ButtonRow>
    );
    return (
      <Screen {...header} footer={ways}>
        <QuizSummary play={play} />
      </Screen>
    );
  }

  const awaitsMark = chosen !== undefined && !mark;
  const footer = (
    <>
      {delivery.status === 'offline' && (
        <Notice kind="offline" message={t('common.errors.offline')} />
      )}
      {delivery.status === 'offline' && awaitsMark && (
        <Text variant="caption" centered>
          {t('learn.player.kept')}
        </Text>
      )}
      {delivery.status === 'error' && (
        <Notice
          kind="error"
          message={t(delivery.reason)}
          action={{ label: t('common.retry'), onPress: delivery.retry }}
        />
      )}
      <Button
        label={t(play.finished ? 'learn.results' : 'learn.player.next')}
        busy={awaitsMark && delivery.status === 'loading'}
        disabled={!mark}
        onPress={next}
      />
    </>
  );

  return (
    <Screen key={question.id} {...header} scrollRef={scroll} footer={footer}>
      <QuestionView
        question={question}
        index={index}
        total={play.questions.length}
        endsAt={endsAt}
        chosen={chosen}
        correctIndex={mark?.correctIndex}
        onChoose={timeUp ? undefined : choose}
      />
      {mark && (
        <Explanation
          question={question}
          solution={mark}
          verdict={verdictOn(mark, mark.chosen)}
          onLayout={({ nativeEvent }) => scroll.current?.scrollTo({ y: nativeEvent.layout.y })}
        />
      )}
    </Screen>
  );
}
