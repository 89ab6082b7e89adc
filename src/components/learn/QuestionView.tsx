import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { inLanguage, type Asked } from '../../../domain/learn/questions';
import { space } from '../../theme';
import { ProgressBar, Text } from '../common';
import { Countdown } from './Countdown';
import { OptionCard, type OptionState } from './OptionCard';

interface Props {
  question: Asked;
  index: number;
  total: number;
  endsAt?: number;
  chosen?: number;
  correctIndex?: number;
  onChoose?: (option: number) => unknown;
}

export function QuestionView({
  question,
  index,
  total,
  endsAt,
  chosen,
  correctIndex,
  onChoose,
}: Props) {
  const { t, i18n } = useTranslation();
  const { text, options } = inLanguage(question.wording, i18n.language);
  const position = t('learn.player.position', { number: index + 1, total });

  function stateOf(option: number): OptionState {
    if (option === correctIndex) return 'right';
    if (option !== chosen) return 'plain';
    return correctIndex === undefined ? 'chosen' : 'wrong';
  }

  return (
    <>
      <View style={styles.stack}>
        <View style={styles.status}>
          <Text variant="label" color="accent">
            {position}
          </Text>
          {endsAt !== undefined && <Countdown to={endsAt} />}
        </View>
        <ProgressBar fraction={(index + 1) / total} label={position} />
        {!(i18n.language in question.wording) && (
          <Text variant="caption">{t('learn.inEnglish')}</Text>
        )}
      </View>
      <Text
        testID="question"
        role="heading"
        variant={question.kind === 'blind' ? 'heading' : 'step'}
        style={styles.question}
      >
        {text}
      </Text>
      <View style={styles.stack}>
        {options.map((option, place) => (
          <OptionCard
            key={option}
            text={option}
            state={stateOf(place)}
            onPress={onChoose && chosen === undefined ? () => onChoose(place) : undefined}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  status: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  question: { marginVertical: space.xs },
});
