import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { AnyRecord } from '../../../domain/catalogue/packs/catalogues';
import type { ListingType } from '../../../domain/curation/calls';
import { call } from '../../api/call';
import { newId } from '../../platform/ids';
import { useRecordForm } from './useRecordForm';

export interface Listing {
  type: ListingType;
  record?: AnyRecord;
  /** Whose new drink or venue it is. */
  producerId?: string;
}

export function useListingForm({ type, record, producerId }: Listing) {
  const { t } = useTranslation();
  const [id] = useState(() => record?.id ?? newId());
  return useRecordForm({
    type,
    record,
    prefilled: record ? undefined : { producerId },
    sentMessage: t('curation.console.saved'),
    send: ({ changes, seen }) => call('saveListing', { type, id, changes, seen }),
  });
}
