import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { inNameOrder } from '../../../../domain/catalogue/packs/nameOrder';
import { summarise } from '../../../../domain/catalogue/packs/summarise';
import type { Producer } from '../../../../domain/catalogue/records';
import type { OwnedType } from '../../../../domain/catalogue/tables';
import { useFieldText } from '../../../hooks/curation/useFieldText';
import { useLiveOwned } from '../../../hooks/curation/useLiveRecord';
import { RecordRow } from '../../catalogue/RecordRow';
import { EmptyState, Loaded } from '../../common';

interface Props {
  type: OwnedType;
  producer: Producer;
  onEdit: (id: string) => void;
}

/** A producer's drinks or venues, with the retired ones last. */
export function OwnedPane({ type, producer: { id: producerId, kind }, onEdit }: Props) {
  const { t } = useTranslation();
  const { label } = useFieldText(type);
  const owned = useLiveOwned(type, producerId);
  const rows = useMemo(
    () =>
      inNameOrder(owned.value ?? [])
        .sort((a, b) => Number(!!a.retired) - Number(!!b.retired))
        .map((record) => ({ ...summarise(type, record), kind })),
    [owned.value, type, kind],
  );

  return (
    <Loaded from={owned}>
      {() =>
        rows.length === 0 ? (
          <EmptyState
            icon={type === 'drink' ? 'wine-outline' : 'location-outline'}
            title={t(`catalogue.page.none.${type}`)}
          />
        ) : (
          <FlashList
            data={rows}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            renderItem={({ item }) => (
              <RecordRow
                summary={item}
                value={item.retired ? label('retired') : undefined}
                onPress={({ id }) => onEdit(id)}
              />
            )}
          />
        )
      }
    </Loaded>
  );
}
