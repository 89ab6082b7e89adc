import { StyleSheet, View } from 'react-native';
import { CATEGORY_OF_KIND } from '../../../../domain/catalogue/kinds';
import type { Summary } from '../../../../domain/catalogue/tables';
import { space } from '../../../theme';
import { CategoryBadge } from '../CategoryBadge';

/** A producer's kind and what else it makes, or a drink's or region's category. */
export function RecordBadges({ summary }: { summary: Summary }) {
  const kind = summary.type === 'drink' ? undefined : summary.kind;
  const others = summary.categories.filter((each) => each !== (kind && CATEGORY_OF_KIND[kind]));
  if (!kind && others.length === 0) return null;
  return (
    <View style={styles.row}>
      {kind && <CategoryBadge kind={kind} />}
      {others.map((category) => (
        <CategoryBadge key={category} category={category} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
