import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isFiltered, type Filters } from '../../../domain/near_me/choices';
import { space, TOUCH_TARGET } from '../../theme';
import { Button, Text } from '../common';

interface Props {
  count: number;
  filters: Filters;
  note: string | undefined;
  onClear(): void;
}

export function ResultsCaption({ count, filters, note, onClear }: Props) {
  const { t } = useTranslation();
  return (
    <View style={styles.caption}>
      <Text aria-live="polite" variant="label" color="body">
        {t(filters.open === 'any' ? 'nearMe.count' : 'nearMe.openCount', { count })}
      </Text>
      {/* A remembered filter may be scrolled out of sight, so this says that one is on. */}
      {isFiltered(filters) ? (
        <Button
          compact
          variant="text"
          label={t('nearMe.filter.clear')}
          onPress={onClear}
          style={styles.clear}
        />
      ) : (
        <Text variant="secondary" color="muted">
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.xl,
  },
  clear: { paddingHorizontal: 0 },
});
