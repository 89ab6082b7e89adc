import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Refusal } from '../../../domain/calls/refusal';
import type { RecordType } from '../../../domain/catalogue/kinds';
import type { AnyRecord } from '../../../domain/catalogue/packs/catalogues';
import { questionFlagForm } from '../../../domain/curation/calls';
import { namesIn } from '../../../domain/curation/fields';
import { call } from '../../api/call';
import { useRecordForm } from './useRecordForm';
import { useSubmission } from './useSubmission';

export function useRecordFlagForm(type: RecordType, record: AnyRecord) {
  const { t } = useTranslation();
  return useRecordForm({
    type,
    record,
    sentMessage: t('curation.sent'),
    async send({ changes, comment }, id) {
      if (!comment && namesIn(changes).length === 0)
        throw new Refusal('curation.errors.nothingChanged');
      await call('flagRecord', { id, type, recordId: record.id, changes, comment });
    },
  });
}

export function useQuestionFlagForm(questionId: string) {
  const { t } = useTranslation();
  const form = useForm({ resolver: zodResolver(questionFlagForm), defaultValues: { comment: '' } });
  const submitting = useSubmission(form, {
    sentMessage: t('curation.sent'),
    send: ({ comment }, id) => call('flagQuestion', { id, questionId, comment }),
  });
  return { control: form.control, submitting };
}
