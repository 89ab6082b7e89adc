import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ListingType } from '../../../domain/curation/calls';
import { call } from '../../api/call';
import type { CurationParams } from '../../navigation/routes/curation';
import { useRecordForm } from './useRecordForm';

export function useSuggestForm({
  type: firstType = 'drink',
  ...prefilled
}: CurationParams['Suggest'] = {}) {
  const { t } = useTranslation();
  const [type, setType] = useState(firstType);
  const form = useRecordForm({
    type,
    prefilled,
    sentMessage: t('curation.sent'),
    send: ({ changes, comment }, id) => call('suggestRecord', { id, type, changes, comment }),
  });

  function chooseType(next: ListingType) {
    setType(next);
    form.clearErrors();
    form.setOpen('basics');
  }
  return { form, type, chooseType };
}
