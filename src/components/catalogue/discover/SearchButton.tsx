import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCramped } from '../../../hooks/common/useCramped';
import { Icon } from '../../../platform/Icon';
import { colors, radius, space } from '../../../theme';
import { Text, Touchable } from '../../common';

/** Looks like the field that it opens. */
export function SearchButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const cramped = useCramped();
  return (
    <Touchable label={t('common.search')} onPress={onPress} style={styles.box}>
      <Icon name="search" size={20} color={colors.muted} />
      <Text color="muted" style={styles.hint}>
        {t(cramped ? 'common.search' : 'search.field')}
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
    paddingVertical: space.xs,
    borderRadius: radius.button,
    backgroundColor: colors.card,
  },
  hint: { flex: 1, fontSize: 15 },
});
