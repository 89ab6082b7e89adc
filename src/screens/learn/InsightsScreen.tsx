import { useTranslation } from 'react-i18next';
import { masteryOf, type Mastery } from '../../../domain/learn/mastery';
import type { QuizId } from '../../../domain/learn/quizzes';
import { EmptyState, Loaded, Screen, Section, Text } from '../../components/common';
import { MasteryRadar } from '../../components/learn/MasteryRadar';
import { TopicGauge } from '../../components/learn/TopicGauge';
import { WrittenFeedback } from '../../components/learn/WrittenFeedback';
import { useHistory } from '../../hooks/learn/useInsights';
import type { ScreenProps } from '../../navigation/types';

const LISTS = [
  ['practise', 'learn.insights.practiseNext'],
  ['strong', 'learn.insights.strong'],
  ['learning', 'learn.insights.learning'],
] as const;

export function InsightsScreen({ navigation }: ScreenProps<'Insights'>) {
  const { t } = useTranslation();
  const history = useHistory();
  const play = (id: QuizId) => navigation.navigate('Quiz', { id });

  const insights = (mastery: Mastery[]) => (
    <>
      <MasteryRadar mastery={mastery} />
      <Text variant="caption" centered>
        {t('learn.insights.basis')}
      </Text>
      {LISTS.map(([standing, title]) => {
        const topics = mastery.filter((each) => each.standing === standing);
        return (
          topics.length > 0 && (
            <Section key={standing} title={t(title)}>
              {topics.map((each) => (
                <TopicGauge key={each.topic} mastery={each} onPractise={() => play(each.topic)} />
              ))}
            </Section>
          )
        );
      })}
      <WrittenFeedback />
    </>
  );

  const empty = (
    <EmptyState
      icon="analytics-outline"
      title={t('learn.insights.empty')}
      hint={t('learn.insights.emptyHint')}
      action={{ label: t('learn.titles.daily'), onPress: () => play('daily') }}
    />
  );

  return (
    <Screen title={t('learn.insights.title')}>
      <Loaded from={history}>
        {(answers) => (answers ? insights(masteryOf(answers)) : empty)}
      </Loaded>
    </Screen>
  );
}
