import { useTranslation } from 'react-i18next';
import type { RecordType } from '../../../domain/catalogue/kinds';
import type { AnyRecord } from '../../../domain/catalogue/packs/catalogues';
import { MAX_COMMENT_LENGTH } from '../../../domain/curation/submissions';
import { Card, FormField, Text } from '../../components/common';
import { RecordSections } from '../../components/curation/form/RecordSections';
import { AwaitedForm, FormScreen } from '../../components/curation/FormScreen';
import { OwnRecordNotice } from '../../components/curation/OwnRecordNotice';
import { Subject } from '../../components/curation/Subject';
import { useQuestionFlagForm, useRecordFlagForm } from '../../hooks/curation/useFlagForm';
import { useLiveRecord } from '../../hooks/curation/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';

const COMMENT = { name: 'comment', multiline: true, maxLength: MAX_COMMENT_LENGTH } as const;

export function FlagScreen({
  route: {
    params: { type, id },
  },
}: ScreenProps<'Flag'>) {
  return type === 'question' ? <QuestionForm id={id} /> : <RecordFlag {...{ type, id }} />;
}

function RecordFlag({ type, id }: { type: RecordType; id: string }) {
  const { t } = useTranslation();
  const record = useLiveRecord(type, id);
  return record.value ? (
    <RecordForm type={type} record={record.value} />
  ) : (
    <AwaitedForm title={t('catalogue.page.flag')} from={record} />
  );
}

function RecordForm({ type, record }: { type: RecordType; record: AnyRecord }) {
  const { t } = useTranslation();
  const form = useRecordFlagForm(type, record);
  return (
    <FormScreen title={t('catalogue.page.flag')} submitting={form.submitting}>
      <Card>
        <Subject type={type} id={record.id} name={record.name} caption={t('curation.flag.hint')} />
      </Card>
      <OwnRecordNotice type={type} record={record} />
      <RecordSections form={form} />
      <FormField
        {...COMMENT}
        control={form.control}
        label={t('curation.flag.comment')}
        hint={t('curation.suggest.hint')}
      />
    </FormScreen>
  );
}

function QuestionForm({ id }: { id: string }) {
  const { t } = useTranslation();
  const { control, submitting } = useQuestionFlagForm(id);
  return (
    <FormScreen title={t('catalogue.page.flag')} submitting={submitting}>
      <Text>{t('curation.flag.questionHint')}</Text>
      <FormField
        {...COMMENT}
        autoFocus
        control={control}
        label={t('curation.flag.comment')}
        hint={t('curation.suggest.hint')}
      />
    </FormScreen>
  );
}
