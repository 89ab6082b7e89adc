import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import type { CatalogueTables } from '../../../domain/catalogue/tables';
import { useRegionChoices } from '../../hooks/near_me/useRegionChoices';
import { space } from '../../theme';
import { RecordRow } from '../catalogue/RecordRow';
import { EmptyState, ListRow, SearchField } from '../common';

interface Props {
  tables: CatalogueTables;
  lastId: string | undefined;
  /** Shown above the field, until typing needs the room. */
  children?: ReactNode;
  onPick(regionId: string): void;
  onFindMe?(): void;
}

export function RegionPicker({ tables, lastId, children, onPick, onFindMe }: Props) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const regions = useRegionChoices(tables, typed, lastId);
  const blank = typed === '';

  return (
    <FlatList
      testID="region-picker"
      data={regions}
      keyboardShouldPersistTaps="handled"
      renderItem={({ item }) => <RecordRow summary={item} onPress={({ id }) => onPick(id)} />}
      ListHeaderComponent={
        <>
          {blank && children}
          <SearchField
            label={t('nearMe.region.search')}
            value={typed}
            onChangeText={setTyped}
            style={styles.field}
          />
          {blank && onFindMe && (
            <ListRow icon="navigate" title={t('nearMe.position.use')} onPress={onFindMe} />
          )}
        </>
      }
      ListEmptyComponent={
        blank ? null : (
          <EmptyState
            icon="search"
            title={t('common.noMatches')}
            hint={t('nearMe.region.noMatchHint')}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  field: { marginHorizontal: space.xl, marginVertical: space.sm },
});
