import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../../platform/Icon';
import { colors, radius, space } from '../../../theme';
import { Text, Touchable } from '../../common';

/** Looks like the field that it opens. */
export function SearchButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable label={t('common.search')} onPress={onPress} style={styles.box}>
      <Icon name="search" size={20} color={colors.muted} />
      <Text color="muted" numberOfLines={1} style={styles.hint}>
        {t('search.field')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  hint: { flex: 1 },
});
