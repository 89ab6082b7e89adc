import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Hits } from '../../../../domain/catalogue/search/query/hits';
import type { Summary } from '../../../../domain/catalogue/tables';
import { usePagedHits } from '../../../hooks/catalogue/usePagedHits';
import { useRecordLabels } from '../../../hooks/catalogue/useRecordLabels';
import { colors, radius, space } from '../../../theme';
import { Text, Touchable } from '../../common';
import { artOf, KindArt } from '../KindArt';

const PAGE_SIZE = 6;

interface Props {
  hits: Hits;
  question: string;
  onPress: (region: Summary) => unknown;
}

/** The matching regions, in one line above the tabs. */
export function RegionMatches({ hits, question, onPress }: Props) {
  const { t } = useTranslation();
  const labelsOf = useRecordLabels();
  const { rows, showMore } = usePagedHits(hits, question, PAGE_SIZE);
  if (rows.length === 0) return null;

  function renderRegion({ item }: { item: Summary }) {
    const { name, country } = labelsOf(item);
    const sort = t(country ? 'common.type.region' : 'common.country');
    return (
      <Touchable
        testID="region-match"
        label={[name, sort, country].filter(Boolean).join(', ')}
        onPress={() => onPress(item)}
        style={styles.card}
      >
        <KindArt {...artOf(item)} size={36} />
        <View style={styles.words}>
          <Text variant="label" numberOfLines={1}>
            {name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {country || sort}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <FlatList
      key={question}
      horizontal
      data={rows}
      renderItem={renderRegion}
      onEndReached={showMore}
      onEndReachedThreshold={0.5}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.line}
    />
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  line: { gap: space.sm, paddingHorizontal: space.xl, paddingTop: space.xs },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: 6,
    paddingEnd: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.panel,
  },
  words: { maxWidth: 200 },
});
