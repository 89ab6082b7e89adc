import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { reportForm } from '../../../domain/friends/calls';
import type { Person } from '../../../domain/friends/friendship';
import { call } from '../../api/call';
import { useFeedback } from '../../context/FeedbackContext';
import { newId } from '../../platform/ids';
import { useAction } from '../common/useAction';
import { useDiscardGuard } from '../common/useDiscardGuard';

export function useReportForm({ id: userId, name }: Person) {
  const { t } = useTranslation();
  const { toast } = useFeedback();
  const navigation = useNavigation();
  const [reportId] = useState(newId);
  const [alsoBlock, setAlsoBlock] = useState(false);
  const form = useForm({ resolver: zodResolver(reportForm), defaultValues: { details: '' } });
  const release = useDiscardGuard(form.watch('details') !== '');

  const send = useAction(
    form.handleSubmit(async (report) => {
      await call('reportUser', { ...report, reportId, userId });
      if (alsoBlock) await call('blockUser', { userId, knownAs: name });
      toast(t('friends.report.sent'));
      release();
      navigation.goBack();
    }),
    { inline: true },
  );

  return { form, alsoBlock, setAlsoBlock, send };
}
