import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { QUIZZES, type QuizId } from '../../../domain/learn/quizzes';
import { REVIEW_LENGTH } from '../../../domain/learn/review';
import { Hero, Notice, Screen, Text, Tile, TileRow } from '../../components/common';
import { PlayTogether } from '../../components/learn/PlayTogether';
import { QuizList } from '../../components/learn/QuizList';
import { quizTitle } from '../../components/learn/quizLooks';
import { useLearnHome } from '../../hooks/learn/useLearnHome';
import { usePremium } from '../../hooks/subscription/usePremium';

export function LearnScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const premium = usePremium();
  const { progress, todaysScore, mistakesDue, runningRooms } = useLearnHome();
  const playedToday = todaysScore !== undefined;

  const isLocked = (id: QuizId) => QUIZZES[id].premium && !premium;
  const open = (id: QuizId) =>
    isLocked(id) ? navigation.navigate('Paywall') : navigation.navigate('Quiz', { id });

  function describeMistakes(count: number) {
    if (count === 0) return t('learn.review.none');
    return count > REVIEW_LENGTH
      ? t('learn.review.dueMany', { most: REVIEW_LENGTH })
      : t('learn.review.due', { count });
  }

  return (
    <Screen root title={t('common.tabs.learn')}>
      {runningRooms.map(({ id, quizId }) => (
        <Notice
          key={id}
          message={t('learn.room.stillIn', { quiz: quizTitle(quizId, t) })}
          action={{
            label: t('learn.room.rejoin'),
            onPress: () => navigation.navigate('Room', { id }),
          }}
        />
      ))}
      <Hero
        title={t('learn.titles.daily')}
        subtitle={
          playedToday
            ? t('learn.daily.done', { score: todaysScore, total: QUIZZES.daily.length })
            : t('learn.daily.hint')
        }
        glyph="head-lightbulb-outline"
        action={{
          label: t(playedToday ? 'learn.results' : 'learn.play'),
          onPress: () => open('daily'),
        }}
      />
      <TileRow>
        <Tile
          glyph="history"
          title={t('learn.titles.review')}
          subtitle={mistakesDue === undefined ? undefined : describeMistakes(mistakesDue)}
          onPress={() => navigation.navigate('Mistakes')}
        />
        <Tile
          glyph="radar"
          title={t('learn.insights.title')}
          subtitle={t('learn.insights.tile')}
          onPress={() => navigation.navigate('Insights')}
        />
      </TileRow>
      <PlayTogether canHost={premium} />
      <QuizList progress={progress} isLocked={isLocked} onOpen={open} />
      <Text variant="caption">{t('learn.independent')}</Text>
    </Screen>
  );
}
