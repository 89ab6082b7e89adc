import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_REPORT_LENGTH } from '../../../domain/friends/limits';
import { REPORT_REASONS } from '../../../domain/friends/report';
import {
  Button,
  ChoiceCard,
  FormField,
  Notice,
  Screen,
  Text,
  ToggleRow,
} from '../../components/common';
import { useReportForm } from '../../hooks/friends/useReportForm';
import type { ScreenProps } from '../../navigation/types';
import { space } from '../../theme';

export function ReportUserScreen({ route: { params: person } }: ScreenProps<'ReportUser'>) {
  const { t } = useTranslation();
  const { form, alsoBlock, setAlsoBlock, send } = useReportForm(person);
  const chosen = form.watch('reason');

  const footer = (
    <>
      <Notice kind="error" message={send.error} />
      <Button label={t('common.send')} disabled={!chosen} busy={send.busy} onPress={send.run} />
    </>
  );

  return (
    <Screen closes title={t('friends.report.title')} footer={footer}>
      <Text role="heading" variant="heading">
        {t('friends.report.question', { name: person.name })}
      </Text>
      <View role="radiogroup" style={styles.reasons}>
        {REPORT_REASONS.map((reason) => (
          <ChoiceCard
            key={reason}
            title={t(`friends.report.reason.${reason}`)}
            selected={reason === chosen}
            onPress={() => form.setValue('reason', reason)}
          />
        ))}
      </View>
      <FormField
        control={form.control}
        name="details"
        label={t('friends.report.details')}
        hint={t('friends.report.private')}
        maxLength={MAX_REPORT_LENGTH}
        multiline
      />
      <ToggleRow
        inset
        title={t('friends.report.alsoBlock')}
        value={alsoBlock}
        onChange={setAlsoBlock}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ reasons: { gap: space.sm } });
