import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { CATEGORIES } from '../../../../domain/catalogue/kinds';
import type { Filters } from '../../../../domain/catalogue/search/openSearch';
import type { Summary } from '../../../../domain/catalogue/tables';
import { useRecordLabels } from '../../../hooks/catalogue/useRecordLabels';
import { space } from '../../../theme';
import { Chip, ChipRow } from '../../common';
import { RecordPicker } from '../RecordPicker';

interface Props {
  filters: Filters;
  /** The region that `filters` names. */
  region?: Summary;
  onChange: (filters: Filters) => void;
}

export function SearchFilters({ filters, region, onChange }: Props) {
  const { t } = useTranslation();
  const labelsOf = useRecordLabels();
  const [picking, setPicking] = useState(false);
  // The category that the screen opens with comes first, or it could lie beyond the edge.
  const [categories] = useState(() =>
    [...CATEGORIES].sort((a, b) => Number(b === filters.category) - Number(a === filters.category)),
  );
  const place = region ? labelsOf(region).name : t('search.anywhere');

  return (
    <>
      <ChipRow scroll style={styles.chips}>
        <Chip
          role="button"
          icon="location-outline"
          trailingIcon={region ? 'close' : 'chevron-down'}
          label={place}
          spokenLabel={t(region ? 'search.remove' : 'search.regionFilter', { name: place })}
          selected={!!region}
          onPress={() =>
            region ? onChange({ ...filters, regionId: undefined }) : setPicking(true)
          }
        />
        {categories.map((category) => {
          const selected = category === filters.category;
          return (
            <Chip
              key={category}
              label={t(`common.category.${category}`)}
              selected={selected}
              onPress={() => onChange({ ...filters, category: selected ? undefined : category })}
            />
          );
        })}
      </ChipRow>
      <RecordPicker
        visible={picking}
        type="region"
        title={t('common.type.region')}
        onClose={() => setPicking(false)}
        onPick={({ id }) => onChange({ ...filters, regionId: id })}
      />
    </>
  );
}

const styles = StyleSheet.create({ chips: { paddingVertical: space.xs } });
