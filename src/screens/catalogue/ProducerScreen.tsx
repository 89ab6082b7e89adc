import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnedType } from '../../../domain/catalogue/tables';
import { PageBody } from '../../components/catalogue/page/PageBody';
import { ProducerOverview } from '../../components/catalogue/page/ProducerOverview';
import { RecordPage, type BodyProps } from '../../components/catalogue/page/RecordPage';
import { RecordRows } from '../../components/catalogue/page/RecordRows';
import { RecordSection } from '../../components/catalogue/page/RecordSection';
import { EmptyState, UnderlineTabs } from '../../components/common';
import type { ScreenProps } from '../../navigation/types';

const OWNED_TYPES = ['drink', 'venue'] as const;
const IN_OVERVIEW = 3;

export function ProducerScreen({ route }: ScreenProps<'Producer'>) {
  return <RecordPage type="producer" id={route.params.id} Body={ProducerBody} />;
}

function ProducerBody(props: BodyProps<'producer'>) {
  const { tables, summary } = props;
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const [tab, setTab] = useState<'overview' | OwnedType>('overview');
  const owned = useMemo(
    () => ({
      drink: tables.ownedBy('drink', summary.id),
      venue: tables.ownedBy('venue', summary.id),
    }),
    [tables, summary.id],
  );

  const listOf = (type: OwnedType) =>
    owned[type].length > 0 ? (
      <RecordRows key={type} records={owned[type]} />
    ) : (
      <EmptyState
        icon={type === 'drink' ? 'wine-outline' : 'location-outline'}
        title={t(`catalogue.page.none.${type}`)}
        action={{
          label: t('catalogue.page.suggest'),
          variant: 'neutral',
          onPress: () => navigate('Suggest', { type, producerId: summary.id }),
        }}
      />
    );

  return (
    <>
      <UnderlineTabs
        tabs={[
          { key: 'overview', label: t('catalogue.page.overview') },
          ...OWNED_TYPES.map((key) => ({
            key,
            label: t(`common.types.${key}`),
            count: owned[key].length,
          })),
        ]}
        selected={tab}
        onSelect={setTab}
      />
      <PageBody>
        {tab === 'overview' ? (
          <ProducerOverview venues={owned.venue} {...props}>
            {OWNED_TYPES.map(
              (type) =>
                (type === 'drink' || owned.venue.length > 1) && (
                  <RecordSection
                    key={type}
                    title={t(`common.types.${type}`)}
                    records={owned[type].slice(0, IN_OVERVIEW)}
                    onSeeAll={owned[type].length > IN_OVERVIEW ? () => setTab(type) : undefined}
                  />
                ),
            )}
          </ProducerOverview>
        ) : (
          listOf(tab)
        )}
      </PageBody>
    </>
  );
}
