import { useTranslation } from 'react-i18next';
import type { ListingType } from '../../../domain/curation/calls';
import { RecordSections } from '../../components/curation/form/RecordSections';
import { AwaitedForm, FormScreen } from '../../components/curation/FormScreen';
import { useListingForm, type Listing } from '../../hooks/curation/useListingForm';
import { useLiveRecord } from '../../hooks/curation/useLiveRecord';
import type { ScreenProps } from '../../navigation/types';

export function EditListingScreen({ route: { params } }: ScreenProps<'EditListing'>) {
  const { t } = useTranslation();
  if ('id' in params) return <StoredListing {...params} />;
  return <ListingForm {...params} title={t(`curation.console.add.${params.type}`)} />;
}

function StoredListing({ type, id }: { type: ListingType; id: string }) {
  const { t } = useTranslation();
  const record = useLiveRecord(type, id);
  if (!record.value) return <AwaitedForm title={t('common.edit')} from={record} />;
  return <ListingForm type={type} record={record.value} title={record.value.name} />;
}

function ListingForm({ title, ...listing }: Listing & { title: string }) {
  const { t } = useTranslation();
  const form = useListingForm(listing);
  return (
    <FormScreen title={title} submitLabel={t('common.save')} submitting={form.submitting}>
      <RecordSections form={form} />
    </FormScreen>
  );
}
