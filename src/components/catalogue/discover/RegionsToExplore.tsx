import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import type { RegionCount } from '../../../../domain/catalogue/search/browse';
import { useOpenRecord } from '../../../hooks/catalogue/useOpenRecord';
import { useFormat } from '../../../hooks/common/useFormat';
import { artOf, KindArt } from '../KindArt';
import { PictureCard } from './PictureCard';
import { Strip } from './Strip';

const CARD_WIDTH = 152;

export function RegionsToExplore({ regions }: { regions: RegionCount[] }) {
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpenRecord();
  const { fontScale } = useWindowDimensions();
  return (
    <Strip
      items={regions}
      keyOf={({ region }) => region.id}
      render={({ region, producers }) => (
        <PictureCard
          title={format.region(region)}
          lines={[format.country(region.country), t('search.producers', { count: producers })]}
          picture={<KindArt {...artOf(region)} />}
          pictureHeight={100}
          onPress={() => open(region)}
          style={{ width: CARD_WIDTH * fontScale }}
        />
      )}
    />
  );
}
