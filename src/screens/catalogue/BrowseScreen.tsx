import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { RegionCount } from '../../../domain/catalogue/search/browse';
import { CatalogueGate } from '../../components/catalogue/CatalogueGate';
import { RegionCountRow } from '../../components/catalogue/RegionCountRow';
import { HitList } from '../../components/catalogue/search/HitList';
import { NoMatches } from '../../components/catalogue/search/NoMatches';
import { IconButton, Screen, UnderlineTabs } from '../../components/common';
import { useCatalogue } from '../../context/CatalogueContext';
import { useOpenRecord } from '../../hooks/catalogue/useOpenRecord';
import { useRecordLabels } from '../../hooks/catalogue/useRecordLabels';
import { useResults, useSearch } from '../../hooks/catalogue/useSearch';
import type { ScreenProps } from '../../navigation/types';

/** The countries or, given a region, its subregions and producers. */
export function BrowseScreen({ navigation, route }: ScreenProps<'Browse'>) {
  const { t } = useTranslation();
  const regionId = route.params?.regionId;
  const { tables } = useCatalogue();
  const search = useSearch();
  const producers = useResults('', { regionId }).results?.producer;
  const labelsOf = useRecordLabels();
  const open = useOpenRecord();
  const [chosen, setChosen] = useState<'region' | 'producer'>('region');

  const region = regionId ? tables?.summary('region', regionId) : undefined;
  const regions = (regionId ? search?.subregionsOf(regionId) : search?.countries()) ?? [];
  const title = region ? labelsOf(region).name : t('search.browse');
  const tab = regions.length > 0 ? chosen : 'producer';

  const enter = (item: RegionCount) =>
    item.producers > 0
      ? navigation.push('Browse', { regionId: item.region.id })
      : open(item.region);

  const actions = (
    <>
      {region && (
        <IconButton
          icon="information-circle-outline"
          label={t('search.about', { name: title })}
          onPress={() => open(region)}
        />
      )}
      <IconButton
        icon="search"
        label={t('common.search')}
        onPress={() => navigation.push('Search', route.params)}
      />
    </>
  );

  return (
    <Screen layout="fixed" title={title} action={actions}>
      <CatalogueGate>
        {() => (
          <>
            {region && (
              <UnderlineTabs
                tabs={[
                  {
                    key: 'region' as const,
                    label: t('common.types.region'),
                    count: regions.length,
                  },
                  {
                    key: 'producer' as const,
                    label: t('common.types.producer'),
                    count: producers?.count(),
                  },
                ].filter(({ count }) => count)}
                selected={tab}
                onSelect={setChosen}
              />
            )}
            {tab === 'producer' && producers ? (
              <HitList
                hits={producers}
                question={title}
                empty={
                  <NoMatches onSuggest={() => navigation.navigate('Suggest', { type: tab })} />
                }
              />
            ) : (
              <FlashList
                data={regions}
                keyExtractor={(item) => item.region.id}
                renderItem={({ item }) => <RegionCountRow {...item} onPress={() => enter(item)} />}
              />
            )}
          </>
        )}
      </CatalogueGate>
    </Screen>
  );
}
