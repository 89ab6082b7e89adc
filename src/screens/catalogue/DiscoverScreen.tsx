import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { openSearch } from '../../../domain/catalogue/search/openSearch';
import { CatalogueGate } from '../../components/catalogue/CatalogueGate';
import { CategoryGrid } from '../../components/catalogue/discover/CategoryGrid';
import { RecentlyViewed } from '../../components/catalogue/discover/RecentlyViewed';
import { RegionsToExplore } from '../../components/catalogue/discover/RegionsToExplore';
import { SearchButton } from '../../components/catalogue/discover/SearchButton';
import { DownloadOffer } from '../../components/catalogue/DownloadOffer';
import { Button, Hero, Screen, Section } from '../../components/common';
import { useAccount } from '../../context/AccountContext';

export function DiscoverScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { country } = useAccount().account;
  return (
    <Screen root title={t('common.tabs.discover')}>
      <SearchButton onPress={() => navigation.navigate('Search')} />
      <Hero
        title={t('search.hero.title')}
        subtitle={t('search.hero.subtitle')}
        glyph="map-marker-radius"
        action={{ label: t('search.hero.action'), onPress: () => navigation.navigate('NearMe') }}
      />
      <DownloadOffer />
      <Section title={t('search.categories')}>
        <CategoryGrid onPress={(category) => navigation.navigate('Search', { category })} />
      </Section>
      <Section title={t('search.explore')}>
        <CatalogueGate>
          {(tables) => (
            <>
              <RegionsToExplore regions={openSearch(tables).regionsToExplore(country)} />
              <Button
                variant="neutral"
                icon="earth"
                label={t('search.browse')}
                onPress={() => navigation.navigate('Browse')}
              />
            </>
          )}
        </CatalogueGate>
      </Section>
      <RecentlyViewed />
    </Screen>
  );
}
