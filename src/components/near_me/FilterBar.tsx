import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORIES, type Category } from '../../../domain/catalogue/kinds';
import { RADII_KM, type Choices, type Filters } from '../../../domain/near_me/choices';
import { useDistanceText } from '../../hooks/near_me/useDistanceText';
import { useHoursText } from '../../hooks/near_me/useHoursText';
import { colors, space } from '../../theme';
import { Chip, ChipRow } from '../common';
import { VisitSheet } from './VisitSheet';

interface Props {
  choices: Choices;
  /** Days since 1970. */
  today: number;
  onRadius(km: Choices['km']): void;
  onFilter(changes: Partial<Filters>): void;
}

export function FilterBar({ choices, today, onRadius, onFilter }: Props) {
  const { t } = useTranslation();
  const { radius } = useDistanceText();
  const hoursText = useHoursText();
  const [planning, setPlanning] = useState(false);
  const { categories, saved, notVisited, open } = choices.filters;
  const visit = typeof open === 'string' ? undefined : open;
  const toggled = (category: Category) =>
    CATEGORIES.filter((each) => categories.includes(each) !== (each === category));

  return (
    <View style={styles.bar}>
      <ChipRow scroll>
        <Chip
          label={t('nearMe.filter.openNow')}
          selected={open === 'now'}
          onPress={() => onFilter({ open: open === 'now' ? 'any' : 'now' })}
        />
        <Chip
          role="button"
          label={
            visit
              ? t('nearMe.filter.visit', {
                  day: hoursText.day(visit.day),
                  time: hoursText.time(visit.time),
                })
              : t('nearMe.filter.openOn')
          }
          trailingIcon="chevron-down"
          selected={Boolean(visit)}
          onPress={() => setPlanning(true)}
        />
        <Chip
          label={t('nearMe.filter.saved')}
          selected={saved}
          onPress={() => onFilter({ saved: !saved })}
        />
        <Chip
          label={t('nearMe.filter.notVisited')}
          selected={notVisited}
          onPress={() => onFilter({ notVisited: !notVisited })}
        />
      </ChipRow>
      <ChipRow scroll>
        {RADII_KM.map((km) => (
          <Chip
            key={km}
            role="radio"
            label={radius(km)}
            selected={km === choices.km}
            onPress={() => onRadius(km)}
          />
        ))}
        <View style={styles.rule} />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={t(`common.category.${category}`)}
            selected={categories.includes(category)}
            onPress={() => onFilter({ categories: toggled(category) })}
          />
        ))}
      </ChipRow>
      {planning && (
        <VisitSheet
          today={today}
          visit={visit}
          onChoose={(chosen) => onFilter({ open: chosen ?? 'any' })}
          onClose={() => setPlanning(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: space.xs, borderBottomWidth: 1, borderBottomColor: colors.divider },
  rule: { width: 1, marginVertical: space.md, backgroundColor: colors.border },
});
