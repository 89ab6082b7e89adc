import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useRecordLabels } from '../../hooks/catalogue/useRecordLabels';
import type { Origin } from '../../hooks/near_me/useOrigin';
import { Icon } from '../../platform/Icon';
import { colors, space } from '../../theme';
import { Text, Touchable } from '../common';

/** The screen's title, which says where it looks from and opens the region picker. */
export function OriginButton({ origin, onPress }: { origin: Origin; onPress(): void }) {
  const { t } = useTranslation();
  const labelsOf = useRecordLabels();
  const home = origin.region ? labelsOf(origin.region).name : t('nearMe.title');
  const place = origin.centre === origin.home ? home : t('nearMe.mapArea');
  return (
    <Touchable label={t('nearMe.changePlace', { place })} onPress={onPress} style={styles.button}>
      <Text variant="heading" numberOfLines={2} maxFontSizeMultiplier={1.15} style={styles.name}>
        {place}
      </Text>
      <Icon name="chevron-down" size={18} color={colors.accent} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  name: { flexShrink: 1 },
});
