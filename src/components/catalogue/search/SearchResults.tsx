import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Results } from '../../../../domain/catalogue/search/openSearch';
import { TABS, tabToShow, type Tab } from '../../../../domain/catalogue/search/tabs';
import type { Summary } from '../../../../domain/catalogue/tables';
import { space } from '../../../theme';
import { Button, Text, UnderlineTabs, WordButton } from '../../common';
import { HitList } from './HitList';
import { NoMatches } from './NoMatches';
import { RegionMatches } from './RegionMatches';

interface Props {
  results: Results;
  /** The text and filters that the results answer. */
  question: string;
  onOpen: (summary: Summary) => void;
  onSuggest: (type: Tab) => void;
  onNearMe: () => void;
  onClearFilters?: () => void;
}

export function SearchResults({
  results,
  question,
  onOpen,
  onSuggest,
  onNearMe,
  onClearFilters,
}: Props) {
  const { t } = useTranslation();
  const [chosen, setChosen] = useState<{ tab: Tab; question?: string }>({ tab: 'producer' });
  const tab = chosen.question === question ? chosen.tab : tabToShow(results, chosen.tab);
  const closeMatches = (
    <View style={styles.note}>
      <Text variant="secondary" style={styles.words}>
        {t('search.closeMatches')}
      </Text>
      <WordButton
        icon="add-circle-outline"
        label={t('search.empty.suggest')}
        onPress={() => onSuggest(tab)}
      />
    </View>
  );

  return (
    <>
      {results.wantsNearMe && (
        <View style={styles.nearMe}>
          <Button icon="location" label={t('search.hero.action')} onPress={onNearMe} />
        </View>
      )}
      <RegionMatches hits={results.region} question={question} onPress={onOpen} />
      <UnderlineTabs
        tabs={TABS.map((key) => ({
          key,
          label: t(`common.types.${key}`),
          count: results[key].count(),
        }))}
        selected={tab}
        onSelect={(key) => setChosen({ tab: key, question })}
      />
      <HitList
        hits={results[tab]}
        question={tab + question}
        header={results.onlyClose() ? closeMatches : undefined}
        empty={<NoMatches onSuggest={() => onSuggest(tab)} onClearFilters={onClearFilters} />}
        onPress={onOpen}
      />
    </>
  );
}

const styles = StyleSheet.create({
  nearMe: { paddingHorizontal: space.xl, paddingVertical: space.xs },
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: space.xl,
    paddingEnd: space.sm,
    paddingTop: space.xs,
  },
  words: { flex: 1 },
});
