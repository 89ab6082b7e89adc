import { useTranslation } from 'react-i18next';
import type { RegionCount } from '../../../domain/catalogue/search/browse';
import { useRecordLabels } from '../../hooks/catalogue/useRecordLabels';
import { ListRow, type ListRowProps } from '../common';
import { artOf, KindArt } from './KindArt';

export function RegionCountRow({
  region,
  producers,
  ...row
}: RegionCount & Pick<ListRowProps, 'onPress' | 'inset'>) {
  const { t } = useTranslation();
  return (
    <ListRow
      {...row}
      leading={<KindArt {...artOf(region)} size={44} />}
      title={useRecordLabels()(region).name}
      subtitle={producers > 0 ? t('search.producers', { count: producers }) : undefined}
    />
  );
}
