import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { Filters } from '../../../domain/catalogue/search/openSearch';
import { CatalogueGate } from '../../components/catalogue/CatalogueGate';
import { SearchFilters } from '../../components/catalogue/search/SearchFilters';
import { SearchResults } from '../../components/catalogue/search/SearchResults';
import { SearchStart } from '../../components/catalogue/search/SearchStart';
import { Screen, SearchField } from '../../components/common';
import { useOpenRecord } from '../../hooks/catalogue/useOpenRecord';
import { useRecentSearches } from '../../hooks/catalogue/useRecentSearches';
import { useResults } from '../../hooks/catalogue/useSearch';
import type { ScreenProps } from '../../navigation/types';

export function SearchScreen({ navigation, route }: ScreenProps<'Search'>) {
  const { t } = useTranslation();
  const { query: firstText = '', ...firstFilters } = route.params ?? {};
  const [text, setText] = useState(firstText);
  const [filters, setFilters] = useState<Filters>(firstFilters);
  const { query, results } = useResults(text, filters);
  const recent = useRecentSearches();
  const open = useOpenRecord();
  const { category, regionId } = filters;
  const filtered = !!(category || regionId);

  function settleOn(chosen: string) {
    Keyboard.dismiss();
    recent.remember(chosen);
  }

  const field = (
    <SearchField
      autoFocus={!route.params}
      label={t('common.search')}
      placeholder={t('search.field')}
      value={text}
      onChangeText={setText}
      onSubmitEditing={() => settleOn(text)}
    />
  );

  return (
    <Screen layout="fixed" middle={field}>
      <CatalogueGate>
        {(tables) => (
          <>
            <SearchFilters
              filters={filters}
              region={regionId ? tables.summary('region', regionId) : undefined}
              onChange={setFilters}
            />
            {results && (query || filtered) ? (
              <SearchResults
                results={results}
                question={[category, regionId, query].join()}
                onOpen={(summary) => {
                  settleOn(query);
                  open(summary);
                }}
                onSuggest={(type) => navigation.navigate('Suggest', { type, name: query })}
                onNearMe={() => {
                  settleOn(query);
                  navigation.navigate('NearMe');
                }}
                onClearFilters={filtered ? () => setFilters({}) : undefined}
              />
            ) : (
              <SearchStart
                recentSearches={recent.queries}
                onSearch={(chosen) => {
                  setText(chosen);
                  settleOn(chosen);
                }}
                onForget={recent.forget}
              />
            )}
          </>
        )}
      </CatalogueGate>
    </Screen>
  );
}
