import { useTranslation } from 'react-i18next';
import { isHidden, type Flight } from '../../../domain/tasting/flights';
import { useFormat } from '../../hooks/common/useFormat';
import { ListRow } from '../common';
import { IconDisc } from '../friends/IconDisc';

export function FlightRow({ flight, onPress }: { flight: Flight; onPress: () => void }) {
  const { t } = useTranslation();
  const date = useFormat().date(flight.createdAt);
  return (
    <ListRow
      leading={<IconDisc icon={isHidden(flight) ? 'eye-off' : 'wine'} />}
      title={flight.name}
      subtitle={`${date} · ${t('tasting.flight.drinks', { count: flight.slots.length })}`}
      value={t(`tasting.flight.${flight.state}`)}
      onPress={onPress}
    />
  );
}
