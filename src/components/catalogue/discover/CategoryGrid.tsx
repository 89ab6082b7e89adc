import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES, type Category } from '../../../../domain/catalogue/kinds';
import { useCramped, USUAL_PHONE } from '../../../hooks/common/useCramped';
import { space } from '../../../theme';
import { KindArt } from '../KindArt';
import { PictureCard } from './PictureCard';

export function CategoryGrid({ onPress }: { onPress: (category: Category) => void }) {
  const { t } = useTranslation();
  const cramped = useCramped(USUAL_PHONE);
  return (
    <View style={styles.grid}>
      {CATEGORIES.map((category) => (
        <PictureCard
          key={category}
          title={t(`common.category.${category}`)}
          picture={<KindArt category={category} />}
          pictureHeight={80}
          onPress={() => onPress(category)}
          style={cramped ? styles.half : styles.third}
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
