import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Claim, Suggestion } from '../../../domain/curation/submissions';
import { space } from '../../theme';
import { Card, Tag } from '../common';
import { Fact, FieldFacts } from './Fact';
import { SubmissionHead } from './SubmissionHead';

const LOOKS = {
  pending: { icon: 'time-outline', color: 'warning' },
  approved: { icon: 'checkmark-circle-outline', color: 'success' },
  rejected: { icon: 'close-circle-outline', color: 'danger' },
} as const;

/** What became of something the user filed. */
export function OutcomeCard({ filed }: { filed: Suggestion | Claim }) {
  const { t } = useTranslation();
  return (
    <Card testID="outcome">
      <SubmissionHead filed={filed} />
      <View style={styles.tags}>
        <Tag {...LOOKS[filed.state]} label={t(`curation.state.${filed.state}`)} />
        <Tag label={t(`curation.kind.${filed.kind}`)} />
      </View>
      {filed.kind === 'flag' && filed.targetType !== 'question' && (
        <FieldFacts type={filed.targetType} fields={filed.payload} />
      )}
      {filed.kind === 'flag' && <Fact label={t('curation.flag.comment')} value={filed.comment} />}
      <Fact label={t('curation.mine.reply')} value={filed.reply} />
    </Card>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
