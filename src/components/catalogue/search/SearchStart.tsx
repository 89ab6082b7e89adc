import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Icon } from '../../../platform/Icon';
import { colors, radius, space } from '../../../theme';
import { Chip, ChipRow, Section, Text, Touchable } from '../../common';
import { RecentlyViewed } from '../discover/RecentlyViewed';

const EXAMPLES = ['kind', 'grape', 'category'] as const;

interface Props {
  recentSearches: string[];
  onSearch: (query: string) => void;
  onForget: (query: string) => void;
}

/** What Search shows before anything is typed. */
export function SearchStart({ recentSearches, onSearch, onForget }: Props) {
  const { t } = useTranslation();
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.page}>
      {recentSearches.length > 0 && (
        <Section title={t('search.recentSearches')}>
          <ChipRow style={styles.pills}>
            {recentSearches.map((query) => (
              <View key={query} style={styles.pill}>
                <Touchable label={query} onPress={() => onSearch(query)} style={styles.query}>
                  <Text variant="label" color="body">
                    {query}
                  </Text>
                </Touchable>
                <Touchable
                  label={t('search.remove', { name: query })}
                  onPress={() => onForget(query)}
                  style={styles.cross}
                >
                  <Icon name="close" size={16} color={colors.muted} />
                </Touchable>
              </View>
            ))}
          </ChipRow>
        </Section>
      )}
      <RecentlyViewed />
      <Section title={t('search.tryThese')}>
        <ChipRow>
          {EXAMPLES.map((example) => t(`search.examples.${example}`)).map((query) => (
            <Chip key={query} icon="search" label={query} onPress={() => onSearch(query)} />
          ))}
        </ChipRow>
      </Section>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    paddingHorizontal: space.xl,
    paddingTop: space.sm,
    paddingBottom: space.section,
    gap: space.lg,
  },
  pills: { rowGap: space.sm },
  pill: {
    flexDirection: 'row',
    maxWidth: '100%',
    borderRadius: radius.round,
    backgroundColor: colors.card,
  },
  query: { flexShrink: 1, justifyContent: 'center', paddingStart: space.lg },
  cross: { alignItems: 'center', justifyContent: 'center' },
});
