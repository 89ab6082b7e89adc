import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Remark } from '../../../domain/learn/feedback';
import { useAiFeature } from '../../hooks/account/useAiFeature';
import { useWrittenFeedback } from '../../hooks/learn/useInsights';
import { usePremium } from '../../hooks/subscription/usePremium';
import { Card, Loaded, Notice, Section, Text } from '../common';

function Advice() {
  const { t } = useTranslation();
  const word = (remark: Remark) =>
    remark.kind === 'weakSpot'
      ? t('learn.feedback.weakSpot', { category: t(`common.category.${remark.category}`) })
      : t(`learn.feedback.${remark.kind}`);

  return (
    <Section title={t('learn.insights.feedback')}>
      <Loaded from={useWrittenFeedback()}>
        {(feedback) =>
          feedback.map(({ topic, remarks }) => (
            <Card key={topic}>
              <Text variant="strong">{t(`learn.titles.${topic}`)}</Text>
              <Text>{remarks.map(word).join(' ')}</Text>
            </Card>
          ))
        }
      </Loaded>
    </Section>
  );
}

/** The feedback, or the way to get it. */
export function WrittenFeedback() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const premium = usePremium();
  if (useAiFeature('aiFeedbackOn')) return <Advice />;
  if (premium) return <Notice message={t('learn.insights.feedbackOff')} />;
  return (
    <Notice
      message={t('learn.insights.feedbackLocked')}
      action={{ label: t('learn.seePlans'), onPress: () => navigation.navigate('Paywall') }}
    />
  );
}
