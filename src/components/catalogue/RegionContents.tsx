import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenRecord } from '../../hooks/catalogue/useOpenRecord';
import { useResults, useSearch } from '../../hooks/catalogue/useSearch';
import { Button, Section } from '../common';
import { RecordRow } from './RecordRow';
import { RegionCountRow } from './RegionCountRow';
import { SakenowaCredit } from './SakenowaCredit';

const ROWS_SHOWN = 5;

/** The first of a region's subregions and producers, each with a way to the rest. */
export function RegionContents({ regionId }: { regionId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOpenRecord();
  const subregions = useSearch()?.subregionsOf(regionId) ?? [];
  const hits = useResults('', { regionId }).results?.producer;
  if (!hits) return null;
  const producers = hits.top(ROWS_SHOWN);

  const seeAll = (screen: 'Browse' | 'Search', what: string, count: number) =>
    count > ROWS_SHOWN && (
      <Button
        compact
        variant="text"
        label={t('search.seeAll')}
        spokenLabel={`${t('search.seeAll')}, ${what}`}
        onPress={() => navigation.dispatch(StackActions.push(screen, { regionId }))}
      />
    );

  return (
    <>
      {subregions.length > 0 && (
        <Section
          title={t('common.types.region')}
          action={seeAll('Browse', t('common.types.region'), subregions.length)}
        >
          <View>
            {subregions.slice(0, ROWS_SHOWN).map((item) => (
              <RegionCountRow
                key={item.region.id}
                {...item}
                inset
                onPress={() => open(item.region)}
              />
            ))}
          </View>
        </Section>
      )}
      <Section
        title={t('search.producers', { count: hits.count() })}
        action={seeAll('Search', t('common.types.producer'), hits.count())}
      >
        <View>
          {producers.map((producer) => (
            <RecordRow key={producer.id} summary={producer} inset />
          ))}
          <SakenowaCredit shown={producers} />
          {producers.length === 0 && (
            <Button
              variant="outline"
              label={t('search.suggestProducer')}
              onPress={() => navigation.navigate('Suggest', { type: 'producer' })}
            />
          )}
        </View>
      </Section>
    </>
  );
}
