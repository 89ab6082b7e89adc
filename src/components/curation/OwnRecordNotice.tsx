import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { RecordType } from '../../../domain/catalogue/kinds';
import type { AnyRecord } from '../../../domain/catalogue/packs/catalogues';
import { useMySeats } from '../../hooks/curation/useMine';
import { Notice } from '../common';

/** Spares a producer's team the wait for a moderator, when the mistake is on their own page. */
export function OwnRecordNotice({ type, record }: { type: RecordType; record: AnyRecord }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const producerId = 'producerId' in record ? record.producerId : record.id;
  const isOwn = useMySeats().value?.some((seat) => seat.producerId === producerId);
  if (!isOwn || type === 'region') return null;
  const edit = () =>
    navigation.dispatch(StackActions.replace('EditListing', { type, id: record.id }));
  return (
    <Notice
      message={t('curation.claim.yours')}
      action={{ label: t('common.edit'), onPress: edit }}
    />
  );
}
