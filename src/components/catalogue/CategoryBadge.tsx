import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  CATEGORY_OF_KIND,
  type Category,
  type ProducerKind,
} from '../../../domain/catalogue/kinds';
import { categoryColors, fonts, radius } from '../../theme';
import { Text } from '../common';

/** A category, or a producer's kind, on its colour. */
export function CategoryBadge(props: { category: Category } | { kind: ProducerKind }) {
  const { t } = useTranslation();
  const category = 'kind' in props ? CATEGORY_OF_KIND[props.kind] : props.category;
  return (
    <View style={[styles.badge, { backgroundColor: categoryColors[category ?? 'other'] }]}>
      <Text variant="caption" color="onLight" style={styles.label}>
        {'kind' in props ? t(`common.kind.${props.kind}`) : t(`common.category.${props.category}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: radius.tag,
  },
  label: { fontFamily: fonts.bold },
});
