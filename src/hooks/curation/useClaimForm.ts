import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { claimForm } from '../../../domain/curation/calls';
import { call } from '../../api/call';
import { useSubmission } from './useSubmission';

export function useClaimForm(producerId: string) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(claimForm),
    defaultValues: { role: '', contact: '', evidence: '' },
  });
  const submitting = useSubmission(form, {
    sentMessage: t('curation.sent'),
    send: (evidence, id) => call('claimProducer', { id, producerId, ...evidence }),
  });
  return { control: form.control, submitting };
}
