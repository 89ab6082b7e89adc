import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CATEGORIES, type Category } from '../../../../domain/catalogue/kinds';
import { space } from '../../../theme';
import { KindArt } from '../KindArt';
import { PictureCard } from './PictureCard';

/** Below this width, in units of the user's text size, three long names do not fit side by side. */
const THREE_COLUMNS_FROM = 360;

export function CategoryGrid({ onPress }: { onPress: (category: Category) => void }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => (
        <PictureCard
          key={category}
          title={t(`common.category.${category}`)}
          picture={<KindArt category={category} />}
          pictureHeight={80}
          onPress={() => onPress(category)}
          style={width / fontScale < THREE_COLUMNS_FROM ? styles.half : styles.third}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  third: { flexGrow: 1, flexBasis: '28%' },
  half: { flexGrow: 1, flexBasis: '40%' },
});
